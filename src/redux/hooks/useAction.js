/** @import { ActionName, ActionState, Problem } from '../../shared/types.js' */
/** @import { Action } from '../actions/perform.js' */
/** @import { State } from '../store.js' */
import { useCallback, useEffect, useRef, useState } from 'react';
import { useHasLasted } from '../../shared/hooks/useHasLasted.js';
import { outlastsInput } from '../../shared/problem.js';
import { SECOND } from '../../shared/rules/limits.js';
import { perform, refused } from '../actions/perform.js';
import { selectOnline } from '../selectors.js';
import { useStandingProblem } from './useStandingProblem.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/** How long an unknown outcome keeps the rider on the screen. */
const PATIENCE = 15 * SECOND;

/** @typedef {{ phase: ActionState['phase'], name?: ActionName, problem?: Problem, finish?: () => void }} Progress */

/** @type {Progress} */
const IDLE = { phase: 'idle' };

/**
 * Runs a screen's actions, one at a time. Give the result to the `Screen` or `Dialog` that shows them.
 * @param {(state: State) => string | number | undefined} [selectSubject] The state of what they act on. A refusal goes
 *   when that changes. It is a selector since a prop can be a frame behind the reply that changed it.
 */
export function useAction(selectSubject = () => undefined) {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const [{ phase, name, problem: refusal, finish }, setProgress] = useState(IDLE);
  const running = useRef(/** @type {AbortController | null} */ (null));
  const overdue = useHasLasted(phase === 'checking' || null, PATIENCE);
  const problem = useStandingProblem(refusal);

  // A refusal may itself bring news of the subject, so only a later change counts.
  const subject = useAppSelector(selectSubject);
  const [shown, setShown] = useState({ refusal, subject });
  if (shown.refusal !== refusal) setShown({ refusal, subject });
  else if (refusal && shown.subject !== subject) setProgress(IDLE);

  const onInput = useCallback(() => {
    if (refusal && !outlastsInput(refusal))
      setProgress((progress) => (progress.problem === refusal ? IDLE : progress));
  }, [refusal]);

  useEffect(() => () => running.current?.abort(), []);

  // Only once the screen has been drawn as done does it let itself be left.
  useEffect(() => {
    if (!finish) return;
    running.current = null;
    finish();
    setProgress(IDLE);
  }, [finish]);

  /**
   * @template Result
   * @param {Action<Result>} action
   * @param {{ onDone?: (result: Result) => void, onRefused?: (problem: Problem) => void }} [handlers]
   */
  async function run(action, { onDone, onRefused } = {}) {
    if (running.current && !overdue) return;
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (/** @type {Progress} */ progress) => setProgress({ name: action.name, ...progress });
    show({ phase: 'sending' });
    const outcome =
      online || action.worksOffline
        ? await dispatch(perform(action, { signal, inDoubt: () => show({ phase: 'checking' }) }))
        : refused('OFFLINE');
    if (signal.aborted) return;
    if (!outcome.problem) return show({ phase: 'done', finish: () => onDone?.(outcome.result) });
    running.current = null;
    show({ phase: 'idle', problem: outcome.problem });
    onRefused?.(outcome.problem);
  }

  return {
    phase: overdue ? /** @type {const} */ ('overdue') : phase,
    name,
    problem,
    online,
    run,
    onInput,
    /** For when the rider has acted on a refusal. */
    dismiss: () => setProgress((progress) => (progress.problem ? IDLE : progress)),
  };
}
