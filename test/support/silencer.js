import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay to a database whose open connections can be made to swallow everything, as after a failover. New ones work. */
export async function startSilencer(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const links = [];
  const server = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    for (const socket of [near, far]) socket.on('error', () => {});
    near.pipe(far).pipe(near);
    links.push([near, far]);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    silence() {
      for (const socket of links.flat()) socket.unpipe().resume();
    },
    close() {
      server.close();
      for (const socket of links.flat()) socket.destroy();
    },
  };
}
