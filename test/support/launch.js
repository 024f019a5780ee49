import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { clientsFor } from './clients.js';

export const COMMAND = [
  process.execPath,
  fileURLToPath(new URL('../../bin/premium-car-booking.js', import.meta.url)),
  '--api-only',
];

/** Starts the command as a user would. Rejects with its output if it ends before printing its addresses. */
export function launch(env, { command: [program, ...args] = COMMAND, cwd } = {}) {
  const child = spawn(program, args, {
    cwd,
    detached: true,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  return new Promise((resolve, reject) => {
    closed.then(([code]) => reject(new Error(`Exit code ${code}\n${output}`)));
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const [, apiUrl, sandboxUrl] = /API +(\S+)\nSandbox +(\S+)\n/.exec(output) ?? [];
        if (!apiUrl) return;
        resolve({
          ...clientsFor(apiUrl, sandboxUrl),
          output: () => output,
          /** Signals the whole group, as a terminal does, and resolves to the exit code. */
          async stop(signal = 'SIGTERM') {
            if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, signal);
            return (await closed)[0];
          },
        });
      });
    }
  });
}
