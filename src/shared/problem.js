/** @import { Problem } from './types.js' */
import { isProblemCode } from './rules/messages.js';
import { i18n } from './text/i18n.js';

/**
 * @param {string | undefined} code
 * @returns {code is Problem['code']}
 */
const isKnown = (code) => code === 'OFFLINE' || code === 'ABORTED' || isProblemCode(code);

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

/**
 * The sentence for a failed call or a rule's code, and nothing when there is no problem.
 * @param {{ code?: string } | string | null | undefined} problem
 */
export function problemText(problem) {
  if (!problem) return undefined;
  return i18n.t(`problems.${asProblem(typeof problem === 'string' ? { code: problem } : problem).code}`);
}
