// The words of emails that are about no ride.
/** @import { Letter } from './topic.js' */

/** @type {Letter} */
export const code = ({ t }, { purpose, code, minutes }) => ({
  title: t(`mail.codes.${purpose}.subject`),
  sentences: [t(`mail.codes.${purpose}.lead`, { code }), t('mail.codes.terms', { minutes })],
});

/** @type {(name: string) => Letter} */
export const aboutAccount =
  (name) =>
  ({ t }, { email }) => ({
    title: t(`mail.letters.${name}.subject`),
    sentences: t(`mail.letters.${name}.text`, { email }).split('\n\n'),
  });

/** @type {Letter} */
export const toStaff = (_locale, { subject = '', text = '' }) => ({ title: subject, sentences: [text] });
