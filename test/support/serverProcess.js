// The server as a forked child, with a clock to move and ways to make it die, freeze or misbehave. They are
// wrapped around it from here, so the product has no switches of its own for tests.
import { readSettings } from '../../server/platform/settings/read.js';
import { startServer } from '../../server/start.js';

let offsetMs = Number(process.env.CLOCK_OFFSET_MS ?? 0);
let doom = null;

const server = await startServer(readSettings(process.env), {
  now: () => Date.now() + offsetMs,
  steadyNow: () => performance.now() + offsetMs,
});
const { gateway, jobs } = server.context;

function strikeAround(owner, method) {
  const original = owner[method];
  function pass(point) {
    if (point !== doom?.point) return;
    const { signal } = doom;
    doom = null;
    process.send({ struck: point });
    process.kill(process.pid, signal);
  }
  owner[method] = async (...args) => {
    pass(`before ${method}`);
    const result = await original(...args);
    pass(`after ${method}`);
    return result;
  };
}

if (process.env.BREAK_RECOVERY) gateway.findByOrder = async () => [];
if (process.env.MORTAL) {
  for (const method of ['hold', 'capture', 'void', 'refund', 'findByOrder']) strikeAround(gateway, method);
  strikeAround(jobs, 'commitWith');
}

process.on('disconnect', () => process.exit());
process.on('SIGTERM', () => server.close(2000).then(() => process.exit()));
process.on('message', (message) => {
  if (message.doom) return ({ doom } = message);
  offsetMs = message.offsetMs ?? offsetMs;
  process.send({
    memoryMb: process.memoryUsage.rss() / 2 ** 20,
    peakMemoryMb: process.resourceUsage().maxRSS / 1024,
  });
});
process.send({ url: server.url, routeTable: server.routeTable });
