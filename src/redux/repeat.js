import { SECOND } from '../shared/rules/limits.js';

const RETRY_DELAY = 3 * SECOND;

/**
 * Makes one call after another, pausing after a failure, until the function it returns is called.
 * @param {() => Promise<{ error?: unknown }> & { abort: () => void }} call
 */
export function repeat(call) {
  let stopped = false;
  let stopWaiting = () => {};
  async function run() {
    const request = call();
    stopWaiting = request.abort;
    const { error } = await request;
    if (stopped) return;
    const timer = setTimeout(run, error ? RETRY_DELAY : 0);
    stopWaiting = () => clearTimeout(timer);
  }
  run();
  return () => {
    stopped = true;
    stopWaiting();
  };
}
