// Holds the fake API, and the app's calls to it, to the document that the real routes' schemas make.
import Ajv from 'ajv/dist/2020';
import document from '../../../docs/openapi.json';

const ajv = new Ajv({
  strict: false,
  inlineRefs: false,
  validateSchema: false,
  code: { optimize: false },
  formats: { date: /^\d{4}-\d\d-\d\d$/, 'date-time': /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/ },
});
// The fake's ids and cursors are readable names, where the real ones are UUIDs.
ajv.removeKeyword('pattern');
const validators = new Map();

function faultsOf(part, name, schema, value) {
  const key = `${name} ${part}`;
  if (!validators.has(key)) validators.set(key, ajv.compile({ ...schema, components: document.components }));
  const validate = validators.get(key);
  if (validate(value)) return [];
  return validate.errors.map(
    ({ instancePath, message, params }) => `${key}: ${instancePath} ${message} ${JSON.stringify(params)}`,
  );
}

function operationOf(route) {
  const [method, path] = route.split(' ');
  return document.paths[path.replace(/:(\w+)/, '{$1}')]?.[method.toLowerCase()];
}

const schemaOf = (message) => Object.values(message?.content ?? {})[0]?.schema;

/** The API ignores a field that it does not know, so one that the app sends is a mistake. */
const closed = (schema) => ({ additionalProperties: false, ...schema });

/** How a call departs from the document. */
export function requestFaults({ route, params = {}, body = {}, token }) {
  const operation = operationOf(route);
  if (!operation) return [`${route} is not in the document`];
  const query = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const querySchema = {
    properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
    required: query.filter(({ required }) => required).map(({ name }) => name),
  };
  const sentParams = Object.fromEntries(Object.entries(params).filter(([, value]) => value != null));
  return [
    ...(operation.security.length > 0 && !token ? [`${route} needs a token`] : []),
    ...faultsOf('query', route, closed(querySchema), sentParams),
    ...faultsOf('body', route, closed(schemaOf(operation.requestBody)), body),
  ];
}

/** How a reply departs from the document. */
export function replyFaults(route, { status, data }) {
  const { responses } = operationOf(route);
  const response = responses[status] ?? (status >= 400 && responses.default);
  if (!response) return [`${route} never answers ${status}`];
  return faultsOf(status, route, schemaOf(response) ?? { const: '' }, data);
}

/** What the fake has met in this test. A fault thrown at the app would only look like being offline. */
export const contractFaults = [];
