// Runs both halves of `npm test` at once, so that the screens' tests use the time that the server's spend waiting.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const run = (script, stdio) => spawn(`npm run ${script}`, { shell: true, stdio });
const [node, app] = [run('test:node', 'inherit'), run('test:app -- --selectProjects ios', 'pipe')];

// Held back, so that the two reports are not mixed.
const appReport = [];
for (const stream of [app.stdout, app.stderr]) stream.on('data', (chunk) => appReport.push(chunk));

const endings = await Promise.all([once(node, 'close'), once(app, 'close')]);
process.stdout.write(Buffer.concat(appReport));
process.exitCode = endings.every(([code]) => code === 0) ? 0 : 1;
