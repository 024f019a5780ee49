// The server as a forked child, with a clock to move and ways to make it die or misbehave. They are
// wrapped around it from here, so the product has no switches of its own for tests.
import { readSettings } from '../../server/platform/settings/read.js';
import { startServer } from '../../server/start.js';

let offsetMs = Number(process.env.CLOCK_OFFSET_MS ?? 0);
let deathPoint = null;

const server = await startServer(readSettings(process.env), { now: () => Date.now() + offsetMs });
const { gateway, jobs } = server.context;

function dieAround(owner, method) {
  const original = owner[method];
  const pass = (point) => point === deathPoint && process.kill(process.pid, 'SIGKILL');
  owner[method] = async (...args) => {
    pass(`before ${method}`);
    const result = await original(...args);
    pass(`after ${method}`);
    return result;
  };
}

if (process.env.BREAK_RECOVERY) gateway.findByOrder = async () => [];
if (process.env.MORTAL) {
  for (const method of ['authorize', 'capture', 'release', 'findByOrder']) dieAround(gateway, method);
  dieAround(jobs, 'commitWith');
}

process.on('disconnect', () => process.exit());
process.on('message', (message) => {
  offsetMs = message.offsetMs ?? offsetMs;
  deathPoint = message.dieAt ?? deathPoint;
  process.send({ peakMemoryMb: process.resourceUsage().maxRSS / 1024 });
});
process.send({ url: server.url, routeTable: server.routeTable });
