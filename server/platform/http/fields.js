// The parts that several routes' requests share.
/** @import { Static, TSchema } from 'typebox' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { timezoneNamed } from '../../../src/shared/rules/localTime.js';
import {
  flag,
  ifText,
  instant,
  orNull,
  text,
  typed,
  withOptions,
} from '../../../src/shared/rules/shapes/parts.js';
import { UUID } from '../ids.js';

/** @type {import('typebox').TUnsafe<undefined>} The reply of a route that has none to give. */
export const noBody = Type.Unsafe({ type: 'null', description: 'No body' });

/**
 * @param {RegExp} pattern One without flags.
 * @param {import('typebox').TStringOptions} [options]
 */
export const matching = (pattern, options) => Type.String({ pattern: pattern.source, ...options });

/**
 * Optional for the caller, and always there for the handler.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @param {Static<Schema>} value
 */
export const withDefault = (schema, value) =>
  /** @type {Schema} */ (/** @type {TSchema} */ (Type.Optional(withOptions(schema, { default: value }))));

/** An id that could not exist is as missing as one that does not. */
export const idInput = matching(UUID, { 'x-problems': { pattern: 'NOT_FOUND' } });
export const idInPath = Type.Object({ id: idInput });

/** One that the caller makes, so that a repeat is known. An iPhone writes it in capitals. */
export const ownIdInput = Type.String({
  tidy: ifText((id) => id.toLowerCase()),
  check: (/** @type {string} */ id) => (UUID.test(id) ? null : 'INVALID'),
  description: 'A UUID of your making.',
});

export const instantInput = withOptions(instant, { 'x-problems': { format: 'TIME_INVALID' } });

export const pointInput = Type.Object({
  lat: Type.Number({ minimum: -90, maximum: 90 }),
  lng: Type.Number({ minimum: -180, maximum: 180 }),
});

/**
 * Text that helps if it makes sense, and is otherwise null.
 * @param {(text: string) => string | null} read
 */
const hint = (read) =>
  withDefault(
    withOptions(orNull(text), {
      tidy: (/** @type {unknown} */ given) => (typeof given === 'string' ? read(given) : null),
    }),
    null,
  );

export const placeInput = Type.Object({
  address: typed(TEXT_RULES.address, { minLength: 1 }),
  ...pointInput.properties,
  timezone: hint(timezoneNamed),
  countryCode: hint((code) => (/^[a-z]{2}$/i.test(code) ? code.toLowerCase() : null)),
});

/**
 * A query holds only text, and a list of it where a name is repeated. The first number counts, and blank is not 0.
 * @template {TSchema} Schema
 * @param {Schema} schema
 */
export const numberInQuery = (schema) =>
  withOptions(schema, {
    tidy: (/** @type {unknown} */ given) => Number(String([given].flat()[0]).replace(/\s/g, '') || NaN),
  });

export const flagInQuery = withOptions(flag, {
  tidy: ifText((given) => (/^(true|false|1|0)$/i.test(given) ? /^[t1]/i.test(given) : given)),
});
