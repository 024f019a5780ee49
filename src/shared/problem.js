/** @import { Problem } from './types.js' */
import { en } from './text/en.js';
import { i18n } from './text/i18n.js';

/**
 * @param {string | undefined} code
 * @returns {code is Problem['code']}
 */
const isKnown = (code) => code !== undefined && Object.hasOwn(en.problems, code);

/**
 * Narrows whatever a call rejected with; a thrown exception becomes INTERNAL.
 * @param {{ code?: string }} error
 * @returns {Problem}
 */
export const asProblem = (error) => ({ ...error, code: isKnown(error.code) ? error.code : 'INTERNAL' });

/**
 * The API may or may not have acted on the call.
 * @param {{ code?: string }} error
 */
export const isOutcomeUnknown = (error) => ['OFFLINE', 'INTERNAL'].includes(asProblem(error).code);

/** @param {Partial<Problem> | undefined} problem */
export const isCardMissing = (problem) =>
  problem?.code === 'NOT_FOUND' && problem.field === 'paymentMethodId';

/**
 * Another card might do.
 * @param {Partial<Problem> | undefined} problem
 */
export const isCardRefusal = (problem) =>
  ['CARD_DECLINED', 'CARD_NOT_SUPPORTED', 'CARD_GONE'].includes(problem?.code ?? '') ||
  isCardMissing(problem);

/**
 * The sentence for a failed call or a rule's code, and nothing when there is no problem.
 * @param {{ code?: string } | string | null | undefined} problem
 */
export function problemText(problem) {
  if (!problem) return undefined;
  return i18n.t(`problems.${asProblem(typeof problem === 'string' ? { code: problem } : problem).code}`);
}
