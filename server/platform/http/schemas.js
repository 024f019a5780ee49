// Requests are declared in yup, so that a form and a route can share a field. Replies are declared in
// JSON Schema, from which Fastify builds a serializer that writes nothing else.
/** @import { Schema, SchemaFieldDescription } from 'yup' */
import fastifySwagger from '@fastify/swagger';
import { parse } from './input.js';

/** @typedef {{ type?: string | string[], [keyword: string]: unknown }} JsonSchema */

export const text = { type: 'string' };
export const instant = { type: 'string', format: 'date-time' };
export const integer = { type: 'integer' };
export const decimal = { type: 'number' };
export const flag = { type: 'boolean' };
export const nothing = { type: 'null', description: 'No body' };

/** @param {readonly string[]} values */
export const oneOf = (values) => ({ type: 'string', enum: values });

/** @param {JsonSchema} items */
export const listOf = (items) => ({ type: 'array', items });

/**
 * @param {Record<string, JsonSchema>} properties
 * @param {Record<string, JsonSchema>} [optional]
 */
export const shape = (properties, optional) => ({
  type: 'object',
  properties: { ...properties, ...optional },
  required: Object.keys(properties),
  additionalProperties: false,
});

/**
 * @param {JsonSchema} schema
 * @returns {JsonSchema}
 */
export const orNull = ({ $id, ...schema }) => ({
  ...schema,
  type: [String(schema.type), 'null'],
  ...(Array.isArray(schema.enum) && { enum: [...schema.enum, null] }),
});

/** @param {{ $id: string }} schema One that the app has been given with `addSchema`. */
export const named = ({ $id }) => ({ $ref: `${$id}#` });

/** @type {Record<string, Record<string, string> | undefined>} */
const BOUNDS = {
  number: { min: 'minimum', max: 'maximum' },
  string: { min: 'minLength', max: 'maxLength' },
  array: { min: 'minItems', max: 'maxItems' },
};

/**
 * @param {SchemaFieldDescription} description
 * @returns {JsonSchema}
 */
function fromYup(description) {
  const field =
    /** @type {import('yup').SchemaObjectDescription & { innerType?: SchemaFieldDescription }} */ (
      description
    );
  const { type, tests, nullable, meta, fields, innerType } = field;
  const bounds = tests.flatMap(({ name = '', params }) => {
    const keyword = BOUNDS[type]?.[name];
    return keyword && typeof params?.[name] === 'number' ? [[keyword, params[name]]] : [];
  });
  const entries = Object.entries(fields ?? {});
  const schema = {
    type: tests.some(({ name }) => name === 'integer') ? 'integer' : type,
    ...Object.fromEntries(bounds),
    ...(field.oneOf.length > 0 && { enum: field.oneOf }),
    ...(innerType && { items: fromYup(innerType) }),
    ...(fields && {
      properties: Object.fromEntries(entries.map(([name, inner]) => [name, fromYup(inner)])),
      required: entries.filter(([, inner]) => !Object(inner).optional).map(([name]) => name),
    }),
    ...meta,
  };
  return nullable ? orNull(schema) : schema;
}

/**
 * For a reply that gives a request's fields back.
 * @param {Record<string, Schema>} fields
 */
export const describedBy = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, fromYup(field.describe())]));

/**
 * Makes routes' schemas check their requests, and describe them in the OpenAPI document.
 * @param {import('fastify').FastifyInstance} app
 * @param {{ title: string, version: string }} info
 */
export async function useSchemas(app, info) {
  app.setValidatorCompiler(({ schema }) => (input) => {
    try {
      return { value: parse(/** @type {Schema} */ (schema), input) };
    } catch (error) {
      return { error: /** @type {Error} */ (error) };
    }
  });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info,
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform({ schema, url, route }) {
      const inputs = /** @type {const} */ (['params', 'querystring', 'body']).flatMap((part) =>
        schema?.[part] ? [[part, fromYup(/** @type {Schema} */ (schema[part]).describe({}))]] : [],
      );
      const security = route.config?.public ? [] : [{ token: [] }];
      return { url, schema: { ...schema, ...Object.fromEntries(inputs), security, hide: !schema?.response } };
    },
  });
}
