/** @import { Problem } from '../../shared/types.js' */
/** @import { State } from '../store.js' */
import { useHasLasted } from '../../shared/hooks/useHasLasted.js';
import { SECOND } from '../../shared/rules/limits.js';
import { useAppSelector } from './useStore.js';

/** A connection can be back before the rider has read that it was away. */
const READING_TIME = 5 * SECOND;

/** @type {Problem} */
const TRY_AGAIN = { code: 'TRY_AGAIN' };

/**
 * How long after this moment the problem is over, or null while nothing says that it will be.
 * @param {State} state
 * @param {Problem | undefined} problem
 */
function timeLeft({ connection }, problem) {
  if (problem?.code === 'OFFLINE') return connection.online ? READING_TIME : null;
  if (problem?.code === 'PAYMENTS_UNAVAILABLE') return connection.paymentsDown ? null : READING_TIME;
  return problem?.code === 'RATE_LIMITED' && problem.retryAfter ? problem.retryAfter * SECOND : null;
}

/**
 * The problem, until its outage or its wait is over. What is then still true is that the rider has to try again.
 * @param {Problem | undefined} problem
 */
export function useStandingProblem(problem) {
  const left = useAppSelector((state) => timeLeft(state, problem));
  return useHasLasted(left !== null || null, left ?? 0) ? TRY_AGAIN : problem;
}
