import fastifySwagger from '@fastify/swagger';

/**
 * Moves each object that has a `title` into `components`, and leaves a reference to it. The routes themselves keep
 * whole schemas, since a reference can be made nullable only by a union, which is slow to serialize.
 * @template T
 * @param {T} part
 * @param {Record<string, object>} components
 * @returns {T}
 */
function withReferences(part, components) {
  const json = JSON.stringify(part, (_key, value) => {
    if (typeof value?.title !== 'string') return value;
    const { title, description, type, ...keywords } = value;
    components[title] ??= { title, type: 'object', ...withReferences(keywords, components) };
    const reference = { $ref: `#/components/schemas/${title}` };
    return { ...(type === 'object' ? reference : { anyOf: [reference, { type: 'null' }] }), description };
  });
  return JSON.parse(json);
}

/**
 * Describes every route that declares its replies, in the document that `app.swagger()` gives.
 * @param {import('fastify').FastifyInstance} app
 * @param {{ title: string, version: string, description: string }} info
 */
export const describeRoutes = (app, info) =>
  app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info,
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: { ...schema, security: route.config?.public ? [] : [{ token: [] }], hide: !schema?.response },
    }),
    transformObject(document) {
      const { paths, ...rest } = /** @type {{ openapiObject: Record<string, any> }} */ (document)
        .openapiObject;
      /** @type {Record<string, object>} */
      const schemas = {};
      return { ...rest, components: { ...rest.components, schemas }, paths: withReferences(paths, schemas) };
    },
  });
