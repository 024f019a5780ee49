// Whatever changes something on the server is an Action, and is sent by `perform`.
/** @import { ActionName, Problem } from '../../shared/types.js' */
/** @import { AppStore, Disk, State, Thunk } from '../store.js' */
import { asProblem, isOutcomeUnknown } from '../../shared/problem.js';
import { AFRESH } from '../api/baseApi.js';
import { abortWith, pause, retryDelay } from '../repeat.js';

/**
 * @template Result
 * @typedef {{ result: Result, problem?: undefined } | { result?: undefined, problem: Problem }} Outcome
 */

/**
 * An RTK Query endpoint.
 * @template Argument, Reply
 * @typedef {{
 *   initiate: (argument: Argument, options: any) => any,
 *   Types: { QueryArg: Argument, ResultType: Reply },
 * }} Endpoint
 */

/**
 * @typedef {<Argument, Reply>(endpoint: Endpoint<Argument, Reply>, argument: NoInfer<Argument>) => Promise<Outcome<Reply>>} Call
 *
 * @typedef {object} Tools
 * @property {Call} once Makes the call, and may end in an unknown outcome.
 * @property {Call} untilAnswered Repeats the call until the API says how it ended, so a repeat must do no harm.
 * @property {() => void} inDoubt Tells the screen that an outcome is unknown.
 * @property {AppStore['dispatch']} dispatch
 * @property {() => State} getState
 * @property {Disk} disk
 */

/**
 * @template Result
 * @typedef {object} Action
 * @property {ActionName} name
 * @property {boolean} [worksOffline]
 * @property {(tools: Tools) => Promise<Outcome<Result>>} send
 */

const UNTRACKED = { ...AFRESH, track: false };

/**
 * @param {Promise<{ data?: any, error?: { code?: string } }>} request
 * @returns {Promise<Outcome<any>>}
 */
async function outcomeOf(request) {
  const { data, error } = await request;
  return error ? { problem: asProblem(error) } : { result: data };
}

/** @param {Problem['code']} code */
export const refused = (code) => ({ problem: { code } });

/**
 * @template Result
 * @param {Action<Result>} action
 * @param {{ signal: AbortSignal, inDoubt?: () => void }} watcher Once `signal` aborts, nothing more is repeated.
 * @returns {Thunk<Outcome<Result>>}
 */
export const perform =
  (action, { signal, inDoubt = () => {} }) =>
  (dispatch, getState, disk) => {
    /** @type {Call} */
    const once = (endpoint, argument) => outcomeOf(dispatch(endpoint.initiate(argument, UNTRACKED)));

    /** @type {Call} */
    async function untilAnswered(endpoint, argument) {
      for (let failures = 0; !signal.aborted; failures++) {
        const outcome = await outcomeOf(abortWith(signal, dispatch(endpoint.initiate(argument, UNTRACKED))));
        const { problem } = outcome;
        // A repeat that is turned away says nothing of the call that it repeats.
        const turnedAway = failures > 0 && problem?.code === 'RATE_LIMITED';
        if (!problem || !(isOutcomeUnknown(problem) || turnedAway)) return outcome;
        inDoubt();
        await pause(retryDelay(failures), signal);
      }
      return refused('ABORTED');
    }

    return action.send({ once, untilAnswered, inDoubt, dispatch, getState, disk });
  };
