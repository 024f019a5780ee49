/** @import { Problem } from './types.js' */
import { currentLocale } from './hooks/useLocale.js';
import { MIN_TRIP_KM } from './rules/trip.js';
import { en } from './text/en.js';
import { formatDistance, METRES_IN } from './text/format.js';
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
  [
    'CARD_DECLINED',
    'CARD_NOT_SUPPORTED',
    'CARD_GONE',
    'AUTHENTICATION_FAILED',
    'AUTHENTICATION_CANCELLED',
  ].includes(problem?.code ?? '') || isCardMissing(problem);

/**
 * No typing cures a card's decline, and a conflict is there to be read while the form is put right.
 * @param {Problem} problem
 */
export const outlastsInput = (problem) =>
  (isCardRefusal(problem) && problem.code !== 'CARD_GONE') || problem.code === 'VERSION_STALE';

/**
 * Rounds up, so that a rider who waits as long as they are told is let in.
 * @param {number} seconds
 */
function waitText(seconds) {
  const minutes = Math.ceil(seconds / 60);
  if (seconds < 60) return i18n.t('wait.seconds', { count: Math.ceil(seconds) });
  if (minutes < 120) return i18n.t('wait.minutes', { count: minutes });
  return i18n.t('wait.hours', { count: Math.ceil(minutes / 60) });
}

function tooCloseText() {
  const locale = currentLocale();
  const unit = locale.usesMiles ? 'miles' : 'kilometres';
  const least = (MIN_TRIP_KM * METRES_IN.kilometres) / METRES_IN[unit];
  return locale.t('trip.tooClose', { distance: formatDistance(locale, least, unit) });
}

/**
 * The sentence for a failed call or a rule's code, and nothing when there is no problem.
 * @param {{ code?: string } | string | null | undefined} problem
 */
export function problemText(problem) {
  if (!problem) return undefined;
  const { code, retryAfter } = asProblem(typeof problem === 'string' ? { code: problem } : problem);
  if (code === 'TOO_CLOSE') return tooCloseText();
  return code === 'RATE_LIMITED' && retryAfter ? waitText(retryAfter) : i18n.t(`problems.${code}`);
}
