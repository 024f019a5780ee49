// A request is tidied into a copy that has only its schema's fields, and Ajv's compiled code checks the copy. Nothing
// is coerced. Beside JSON Schema's own keywords, a schema may have:
//   tidy        a function of whatever was given, if anything was, whose result takes its place
//   check       a function of the tidied string or object, which gives a problem's code or null
//   x-problems  the problem's code for each keyword that has its own; any other fault is INVALID
/** @import { ErrorObject } from 'ajv' */
/** @import { Static, TSchema } from 'typebox' */
/** @import { ProblemCode } from '../../../src/shared/rules/messages.js' */
import { Ajv } from 'ajv';
import { Problem } from '../problem.js';

/**
 * @typedef {object} Keywords
 * @property {Record<string, Keywords>} [properties]
 * @property {string[]} [required]
 * @property {Keywords} [items]
 * @property {unknown} [default]
 * @property {(given: unknown) => unknown} [tidy]
 *
 * @typedef {ErrorObject & { path: string[] }} Fault
 */

const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const INDEX = /^\d+$/;

/**
 * `Date.parse` alone would turn 30 February into 2 March.
 * @param {string} text
 */
function isInstant(text) {
  const day = INSTANT.exec(text)?.[1];
  return day !== undefined && !Number.isNaN(Date.parse(text)) && new Date(day).toISOString().startsWith(day);
}

const ajv = new Ajv({
  allErrors: true,
  verbose: true,
  formats: { 'date-time': isInstant, date: (text) => isInstant(`${text}T00:00Z`) },
  keywords: [
    'tidy',
    'x-problems',
    {
      keyword: 'check',
      type: ['string', 'object'],
      errors: false,
      compile:
        (check, { type }) =>
        (value) =>
          !type.includes(typeof value) || check(value) === null,
    },
  ],
});

/**
 * @param {unknown} value
 * @returns {value is Record<string, unknown>}
 */
export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * @param {Keywords} schema
 * @returns {(given: unknown) => unknown}
 */
function copierFor({ properties, required, items }) {
  if (items) {
    const tidyItem = tidierFor(items);
    return (given) => (Array.isArray(given) ? given.map(tidyItem) : given);
  }
  if (!properties) return (given) => given;
  const fields = Object.entries(properties).map(([name, field]) => {
    // A required field that is missing stands as an empty one, so that its fault comes in its turn among the others.
    const empty = field.properties ? {} : null;
    return { name, tidy: tidierFor(field), absent: required?.includes(name) ? empty : field.default };
  });
  return (given) => {
    if (!isObject(given)) return given;
    /** @type {Record<string, unknown>} */
    const copy = {};
    for (const { name, tidy, absent } of fields) {
      const value = tidy(given[name] === undefined ? absent : given[name]);
      if (value !== undefined) copy[name] = value;
    }
    return copy;
  };
}

/**
 * @param {Keywords} schema
 * @returns {(given: unknown) => unknown}
 */
function tidierFor(schema) {
  const { tidy } = schema;
  const copy = copierFor(schema);
  return tidy ? (given) => (given === undefined ? given : copy(tidy(given))) : copy;
}

/**
 * A reply names one fault: a value's own before its parts', an object's last field, and a list's first item.
 * @param {Fault[]} faults In the schema's order.
 * @returns {Fault}
 */
function faultToName(faults, depth = 0) {
  const own = faults.find(({ path }) => path.length === depth);
  if (own) return own;
  const steps = faults.map(({ path }) => path[depth]);
  const step = steps.at(INDEX.test(steps[0]) ? 0 : -1);
  return faultToName(
    faults.filter(({ path }) => path[depth] === step),
    depth + 1,
  );
}

/** @param {ErrorObject[]} errors */
function problemOf(errors) {
  const faults = errors.map((error) => ({ ...error, path: error.instancePath.split('/').slice(1) }));
  const { path, keyword, data, parentSchema } = faultToName(faults);
  const field = path.join('.').replace(/\.(\d+)/g, '[$1]') || undefined;
  /** @type {ProblemCode | undefined} */
  const code =
    keyword === 'check'
      ? parentSchema?.check(data)
      : parentSchema?.['x-problems']?.[data === null ? 'required' : keyword];
  return code && code !== 'INVALID'
    ? new Problem(code, { field })
    : new Problem('INVALID', { field, message: `${field ?? 'The body'} is missing or not valid` });
}

/**
 * Compiles a schema into a function that gives the tidied input, or else the problem with it.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @returns {(input: unknown) => { value: Static<Schema>, error?: undefined } | { value?: undefined, error: Problem }}
 */
export function validatorFor(schema) {
  const tidy = tidierFor(schema);
  const isValid = ajv.compile(schema);
  return (input) => {
    try {
      const value = /** @type {Static<Schema>} */ (tidy(input ?? {}));
      return isValid(value) ? { value } : { error: problemOf(isValid.errors ?? []) };
    } catch (error) {
      // What cannot even be tidied is the caller's fault too.
      return { error: error instanceof Problem ? error : new Problem('INVALID', {}, error) };
    }
  };
}

/**
 * The same, for input that no route's schema covers. It throws the problem.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @returns {(input: unknown) => Static<Schema>}
 */
export function parserFor(schema) {
  const validate = validatorFor(schema);
  return (input) => {
    const { value, error } = validate(input);
    if (error) throw error;
    return value;
  };
}
