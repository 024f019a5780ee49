/** @import { Schema } from 'yup' */
import { object, string, ValidationError } from 'yup';
import { isProblemCode } from '../../../src/shared/rules/messages.js';
import { Problem } from '../problem.js';

export const ID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const UUID = new RegExp(`^${ID_PATTERN}$`);

/**
 * Reads the desk's forms, which are declared in yup.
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

/** An id that could not exist is as missing as one that does not. */
export const idField = string()
  .strict()
  .test('id', 'NOT_FOUND', (id) => id === undefined || UUID.test(id));
export const idParams = object({ id: idField.required() });
