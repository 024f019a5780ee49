/** @import { ProblemCode } from '../../src/shared/rules/messages.js' */
import { PROBLEM_MESSAGES } from '../../src/shared/rules/messages.js';

/**
 * Every other code is a broken rule, 422.
 * @type {Partial<Record<ProblemCode, number>>}
 */
const STATUSES = {
  BAD_REQUEST: 400,
  UNAUTHENTICATED: 401,
  BAD_SIGNATURE: 401,
  CARD_DECLINED: 402,
  CARD_NOT_ACCEPTED: 402,
  CARD_NOT_SUPPORTED: 402,
  AUTHENTICATION_REQUIRED: 402,
  AUTHENTICATION_FAILED: 402,
  HTTPS_REQUIRED: 403,
  NOT_FOUND: 404,
  FLIGHT_UNKNOWN: 404,
  SHARE_ENDED: 409,
  QUOTE_EXPIRED: 409,
  QUOTE_USED: 409,
  VERSION_STALE: 409,
  FEE_CHANGED: 409,
  CARD_IN_USE: 409,
  EMAIL_TAKEN: 409,
  TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
  SEARCH_UNAVAILABLE: 503,
  FLIGHTS_UNAVAILABLE: 503,
  ROUTES_UNAVAILABLE: 503,
  PAYMENTS_UNAVAILABLE: 503,
  DISPATCH_UNAVAILABLE: 503,
};

/** A refusal that the caller is told about. */
export class Problem extends Error {
  /**
   * @param {ProblemCode} code
   * @param {Record<string, unknown>} [details] Sent along with the code and message.
   * @param {unknown} [cause]
   */
  constructor(code, details = {}, cause = undefined) {
    super(PROBLEM_MESSAGES[code], { cause });
    this.code = code;
    this.status = STATUSES[code] ?? 422;
    this.details = details;
  }
}

/** @param {ProblemCode | null} code What a rule returned. */
export function refuseIf(code) {
  if (code) throw new Problem(code);
}

/**
 * @template T
 * @param {T | null | undefined} value
 */
export function found(value) {
  if (value == null) throw new Problem('NOT_FOUND');
  return value;
}

/**
 * What is someone else's is as missing as what does not exist.
 * @template {{ userId: string }} T
 * @param {T | null | undefined} thing
 * @param {string} userId
 */
export const ownedBy = (thing, userId) => found(thing?.userId === userId ? thing : null);

/**
 * A rejection handler that reports any failure as the named service being down.
 * @param {ProblemCode} code
 * @returns {(cause: unknown) => never}
 */
export const outage = (code) => (cause) => {
  throw new Problem(code, {}, cause);
};

/**
 * An outside service's own code for a failure, as a cause for the log.
 * @param {string | number} code
 */
export const coded = (code) => Object.assign(new Error('Refused'), { code });

/** A mistake in the operator's set-up. Its message is printed without a stack. */
export class SetupError extends Error {}
