import Type from 'typebox';

export const deviceKeyInput = Type.Optional(
  Type.String({ maxLength: 100, description: 'From the last Session that this phone or browser was given.' }),
);
