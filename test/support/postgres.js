import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const freePort = () =>
  new Promise((resolve) => {
    const server = createServer().listen(0, '127.0.0.1', () => {
      const { port } = server.address();
      server.close(() => resolve(port));
    });
  });

export const postgresProgram = (name) =>
  join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);

/**
 * A PostgreSQL server of its own, with default settings, in a temporary folder and on a free port.
 * `pg_config` says where its programs are.
 */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'premium-postgres-'));
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);

  const run = (program, ...args) =>
    execFileSync(postgresProgram(program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...owner,
    });
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`);
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      crash();
      rmSync(folder, { recursive: true });
    },
  };
}
