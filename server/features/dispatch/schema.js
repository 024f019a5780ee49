import { array, ArraySchema, boolean, lazy, number, object, ObjectSchema } from 'yup';
import { messageField, nameField, noteField } from '../../../src/shared/rules/inputs.js';
import { JOURNEY } from '../../../src/shared/rules/status.js';
import { countField, idField, instantField, pointFields, textField } from '../../platform/http/input.js';
import { EXTRA_KINDS } from '../rides/charge.js';

const shortText = nameField.required();

export const eventSchema = object({
  reservationId: idField.required(),
  sequence: countField.min(1).required(),
  occurredAt: instantField.required(),
  status: textField.oneOf([
    ...JOURNEY.slice(1),
    /** @type {const} */ ('CANCELLED'),
    /** @type {const} */ ('NO_SHOW'),
  ]),
  assignment: object({
    chauffeurFirstName: shortText,
    chauffeurPhotoUrl: textField
      .max(8000)
      .matches(/^(https:\/\/|data:image\/)[ -~]+$/)
      .nullable()
      .default(null),
    backgroundCheckVerified: boolean().strict().required(),
    vehicleMake: shortText,
    vehicleModel: shortText,
    vehicleColor: shortText,
    plate: shortText,
  })
    .default(undefined)
    .nullable()
    .optional(),
  pickupAt: instantField,
  cancelNote: noteField.nullable(),
  position: object({
    ...pointFields,
    heading: number().strict().min(0).max(360).nullable(),
    etaMinutes: number().strict().min(0).max(100_000).nullable(),
  })
    .default(undefined)
    .optional(),
  relay: object({
    phone: textField
      .matches(/^\+[1-9]\d{6,14}$/)
      .nullable()
      .default(null),
    messages: boolean().strict().default(false),
  })
    .default(undefined)
    .optional(),
  message: object({ text: messageField }).default(undefined).optional(),
  extras: array(
    object({ kind: textField.oneOf(EXTRA_KINDS).required(), amount: countField.max(10_000_000).required() }),
  ).max(50),
});

/** @typedef {import('yup').InferType<typeof eventSchema>} DispatchEvent */

const PARTS = Object.keys(eventSchema.fields).filter(
  (name) => Object(eventSchema.fields)[name].spec.optional,
);
/** @type {Map<string, typeof eventSchema>} */
const narrowed = new Map();

/** An event has few of its parts, and yup takes as long over one that is absent as over one that is there. */
export const eventBody = lazy((event) => {
  if (!event) return eventSchema;
  const absent = PARTS.filter((name) => event[name] === undefined);
  const schema = narrowed.get(String(absent)) ?? eventSchema.omit(/** @type {[]} */ (absent));
  narrowed.set(String(absent), schema);
  return schema;
});

/**
 * The paths of the fields that a schema does not know.
 * @param {unknown} schema
 * @param {unknown} value One that the schema accepts.
 * @param {string} [path]
 * @returns {string[]}
 */
export function unknownFields(schema, value, path = '') {
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.flatMap((item, index) => unknownFields(schema.innerType, item, `${path}[${index}]`));
  }
  if (!(schema instanceof ObjectSchema)) return [];
  return Object.entries(value ?? {}).flatMap(([name, inner]) => {
    const innerPath = path ? `${path}.${name}` : name;
    return Object.hasOwn(schema.fields, name)
      ? unknownFields(schema.fields[name], inner, innerPath)
      : [innerPath];
  });
}
