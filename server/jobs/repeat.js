/**
 * Runs `task` now and then after each pause, never twice at once. `wake` cuts a pause short.
 * @param {number} pauseMs
 * @param {() => Promise<void>} task
 * @param {(error: unknown) => void} onError
 */
export function repeat(pauseMs, task, onError) {
  let stopped = false;
  let woken = false;
  let endPause = () => {};

  const loop = (async () => {
    while (!stopped) {
      woken = false;
      await Promise.resolve().then(task).catch(onError);
      if (woken) continue;
      await new Promise((resolve) => {
        const timer = setTimeout(resolve, pauseMs);
        endPause = () => resolve(clearTimeout(timer));
      });
    }
  })();

  function wake() {
    woken = true;
    endPause();
  }

  return {
    wake,
    stop() {
      stopped = true;
      wake();
      return loop;
    },
  };
}
