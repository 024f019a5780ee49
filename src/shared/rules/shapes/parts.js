// What shapes are built from. A shape is a TypeBox schema, and the one declaration of something that the app and the
// API exchange: it gives the validation, the reply's serializer, the type and the OpenAPI document.
// The app imports only their types, through ../types.js, which keeps TypeBox out of its bundles.
/** @import { Static, TObjectOptions, TProperties, TSchema, TSchemaOptions, TStringOptions, TUnsafe } from 'typebox' */
/** @import { TextRule } from '../inputs.js' */
import Type from 'typebox';

export const text = Type.String();
export const instant = Type.String({ format: 'date-time' });
export const integer = Type.Integer();
export const decimal = Type.Number();
export const flag = Type.Boolean();
export const count = Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER });

/**
 * An object of a reply, which is sent with these fields and no others. A `title` makes it a named component of the
 * OpenAPI document.
 * @template {TProperties} Fields
 * @param {Fields} fields
 * @param {TObjectOptions} [options]
 */
export const shape = (fields, options) => Type.Object(fields, { additionalProperties: false, ...options });

/**
 * @template {string} const Value
 * @param {readonly Value[]} values
 * @returns {TUnsafe<Value>}
 */
export const oneOf = (values) => Type.Unsafe({ type: 'string', enum: values });

/**
 * A second type, and not a union: Fastify would validate each reply to choose a union's branch.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @returns {TUnsafe<Static<Schema> | null>}
 */
export function orNull(schema) {
  const { type, enum: values } = /** @type {{ type?: string, enum?: string[] }} */ (schema);
  return Type.Unsafe({ ...schema, type: [type, 'null'], ...(values && { enum: [...values, null] }) });
}

/**
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @param {TSchemaOptions} options
 */
export const withOptions = (schema, options) => /** @type {Schema} */ (Type.With(schema, options));

/**
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @param {string} description
 */
export const described = (schema, description) => withOptions(schema, { description });

/**
 * A field of one kind for each name.
 * @template {string} Name
 * @template {TSchema} Schema
 * @param {readonly Name[]} names
 * @param {Schema} schema
 */
export const fieldsNamed = (names, schema) =>
  /** @type {Record<Name, Schema>} */ (Object.fromEntries(names.map((name) => [name, schema])));

/**
 * A `tidy` that leaves anything but a string to be refused.
 * @param {(text: string) => unknown} tidy
 */
export const ifText = (tidy) => (/** @type {unknown} */ given) =>
  typeof given === 'string' ? tidy(given) : given;

/**
 * Text that a person typed, which a request tidies and checks as the app's forms do.
 * @param {TextRule} rule
 * @param {TStringOptions} [options]
 */
export const typed = ({ tidy, check, missing }, options) =>
  Type.String({
    tidy: ifText(tidy),
    check,
    ...(missing && { 'x-problems': { required: missing } }),
    ...options,
  });
