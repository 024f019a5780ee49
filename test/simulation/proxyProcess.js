// An ordinary round-robin proxy. It watches /health, and passes a request on to the next server only
// if the connection was refused, so any request that a server drops is seen to fail.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Agent, request } from 'undici';

const PASSED_BACK = ['content-type', 'location', 'set-cookie'];
const dispatcher = new Agent();
const servers = process.env.SERVERS.split(',').map((url) => ({ url, isUp: true }));
let turn = 0;

setInterval(() => {
  for (const server of servers) {
    request(`${server.url}/health`, { dispatcher, signal: AbortSignal.timeout(1000) })
      .then(({ statusCode, body }) => body.dump().then(() => statusCode === 200))
      .catch(() => false)
      .then((isUp) => (server.isUp = isUp));
  }
}, 250);

async function forward({ method, url, headers: { host, connection, ...headers } }, body) {
  turn += 1;
  const inTurn = servers.map((_, index) => servers[(turn + index) % servers.length]);
  for (const server of inTurn.sort((a, b) => b.isUp - a.isUp)) {
    try {
      const reply = await request(server.url + url, {
        dispatcher,
        method,
        headers,
        body: body.length > 0 ? body : null,
      });
      const passed = Object.entries(reply.headers).filter(([name]) => PASSED_BACK.includes(name));
      return { status: reply.statusCode, headers: Object.fromEntries(passed), text: await reply.body.text() };
    } catch (error) {
      if (error.code !== 'ECONNREFUSED') break;
    }
  }
  return { status: 502, text: '' };
}

const proxy = createServer({ keepAliveTimeout: 60_000 }, async (incoming, response) => {
  const { status, headers, text } = await forward(incoming, await buffer(incoming));
  response.writeHead(status, headers).end(text);
});
await once(proxy.listen(0, '127.0.0.1'), 'listening');
process.on('disconnect', () => process.exit());
process.send({ url: `http://127.0.0.1:${proxy.address().port}` });
