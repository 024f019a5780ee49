/** @import { Schema } from 'yup' */
import { number, object, string, ValidationError } from 'yup';
import { addressField } from '../../../src/shared/rules/inputs.js';
import { timezoneNamed } from '../../../src/shared/rules/localTime.js';
import { isProblemCode } from '../../../src/shared/rules/messages.js';
import { Problem } from '../problem.js';

export const ID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const UUID = new RegExp(`^${ID_PATTERN}$`);
const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/**
 * @template T
 * @param {Schema<T>} schema
 * @param {unknown} input
 * @returns {T}
 */
export function parse(schema, input) {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw new Problem('INVALID');
    const field = error.path || undefined;
    if (isProblemCode(error.message)) throw new Problem(error.message, { field });
    throw new Problem('INVALID', { field, message: `${field ?? 'The body'} is missing or not valid` });
  }
}

/**
 * `Date.parse` alone would turn 30 February into 2 March.
 * @param {string} text
 */
function isInstant(text) {
  const day = INSTANT.exec(text)?.[1];
  return day !== undefined && !Number.isNaN(Date.parse(text)) && new Date(day).toISOString().startsWith(day);
}

export const textField = string().strict();
/** An id that could not exist is as missing as one that does not. */
export const idField = textField.test('id', 'NOT_FOUND', (id) => id === undefined || UUID.test(id));
export const idParams = object({ id: idField.required() });
/** One that the caller makes, so that a repeat is known. An iPhone writes it in capitals. */
export const ownIdField = string().lowercase().required().matches(UUID);
export const countField = number().strict().integer().min(0).max(Number.MAX_SAFE_INTEGER);
export const instantField = textField
  .meta({ format: 'date-time' })
  .test('instant', 'TIME_INVALID', (text) => text == null || isInstant(text));
export const dayField = textField
  .meta({ format: 'date' })
  .test('day', 'INVALID', (text) => text == null || isInstant(`${text}T00:00Z`));
export const latField = number().min(-90).max(90);
export const lngField = number().min(-180).max(180);
export const pointFields = { lat: latField.strict().required(), lng: lngField.strict().required() };

export const placeSchema = object({
  address: addressField,
  ...pointFields,
  timezone: string()
    .nullable()
    .default(null)
    .transform((name) => (typeof name === 'string' ? timezoneNamed(name) : null)),
  countryCode: string()
    .nullable()
    .default(null)
    .transform((code) => (typeof code === 'string' && /^[a-z]{2}$/i.test(code) ? code.toLowerCase() : null)),
});
