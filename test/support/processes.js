import { fork } from 'node:child_process';
import { once } from 'node:events';
import { withStandIns } from '../../bin/sandboxed.js';

/** Forks a module and waits for its first message. The child ends when this process does. */
export async function forkReady(moduleUrl, env, execArgv = []) {
  const child = fork(moduleUrl, { env, execArgv, stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  const exited = once(child, 'exit');
  const died = exited.then(([code]) => Promise.reject(new Error(`${moduleUrl} ended with ${code}`)));
  died.catch(() => {});
  const nextMessage = async () => (await Promise.race([once(child, 'message'), died]))[0];
  return {
    ...(await nextMessage()),
    exited,
    nextMessage,
    signal: (name) => child.kill(name),
    tell: (message) => child.send(message),
    ask: (message) => (child.send(message), nextMessage()),
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

export const forkSandbox = () =>
  forkReady(new URL('sandboxProcess.js', import.meta.url), { SANDBOX_DISPATCH: 'manual' });

export function forkServer(sandbox, env, execArgv) {
  const settings = { ...withStandIns({}, sandbox.settings), PORT: '0', TRUSTED_PROXY: '127.0.0.1', ...env };
  return forkReady(new URL('serverProcess.js', import.meta.url), settings, execArgv);
}

/** Runs `task(index)` for each index below `count`, `width` at a time. */
export async function inParallel(count, width, task) {
  let next = 0;
  const results = [];
  async function lane() {
    while (next < count) {
      const index = next++;
      results[index] = await task(index);
    }
  }
  await Promise.all(Array.from({ length: width }, lane));
  return results;
}
