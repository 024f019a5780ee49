import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { extraKindShape } from '../../../src/shared/rules/shapes/charge.js';
import { count, flag, oneOf, orNull, typed, withOptions } from '../../../src/shared/rules/shapes/parts.js';
import { STATUSES } from '../../../src/shared/rules/status.js';
import { idInput, instantInput, matching, pointInput, withDefault } from '../../platform/http/fields.js';
import { isObject } from '../../platform/http/validation.js';

const shortText = typed(TEXT_RULES.name);

const assignment = Type.Object({
  chauffeurFirstName: shortText,
  chauffeurPhotoUrl: withDefault(
    orNull(matching(/^(https:\/\/|data:image\/)[ -~]+$/, { maxLength: 8000 })),
    null,
  ),
  backgroundCheckVerified: flag,
  vehicleMake: shortText,
  vehicleModel: shortText,
  vehicleColor: shortText,
  plate: shortText,
});

const position = Type.Object({
  ...pointInput.properties,
  heading: Type.Optional(orNull(Type.Number({ minimum: 0, maximum: 360 }))),
  etaMinutes: Type.Optional(orNull(Type.Number({ minimum: 0, maximum: 100_000 }))),
});

const relay = Type.Object({
  phone: withDefault(orNull(matching(/^\+[1-9]\d{6,14}$/)), null),
  messages: withDefault(flag, false),
});

const extra = Type.Object({
  kind: extraKindShape,
  amount: Type.Integer({ minimum: 0, maximum: 10_000_000 }),
});

export const eventInput = Type.Object(
  {
    reservationId: idInput,
    sequence: withOptions(count, { minimum: 1 }),
    occurredAt: instantInput,
    status: Type.Optional(oneOf(STATUSES.filter((status) => status !== 'REQUESTED'))),
    assignment: Type.Optional(orNull(assignment)),
    pickupAt: Type.Optional(instantInput),
    cancelNote: Type.Optional(orNull(typed(TEXT_RULES.note))),
    position: Type.Optional(position),
    relay: Type.Optional(relay),
    message: Type.Optional(Type.Object({ text: typed(TEXT_RULES.message) })),
    extras: Type.Optional(Type.Array(extra, { maxItems: 50 })),
  },
  { title: 'DispatchEvent' },
);

/** @typedef {import('typebox').Static<typeof eventInput>} DispatchEvent */

/**
 * The paths of the fields that a schema does not know.
 * @param {{ items?: object, properties?: Record<string, object> }} schema
 * @param {unknown} value
 * @param {string} [path]
 * @returns {string[]}
 */
export function unknownFields({ items, properties }, value, path = '') {
  if (items && Array.isArray(value))
    return value.flatMap((item, index) => unknownFields(items, item, `${path}[${index}]`));
  if (!properties || !isObject(value)) return [];
  return Object.entries(value).flatMap(([name, inner]) => {
    const innerPath = path ? `${path}.${name}` : name;
    return Object.hasOwn(properties, name) ? unknownFields(properties[name], inner, innerPath) : [innerPath];
  });
}
