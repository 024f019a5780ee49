// Runs a command with DATABASE_URL naming a temporary PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres();
// The command gets the interrupt too; this process stays to remove the server.
process.on('SIGINT', () => {});
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, DATABASE_URL: postgres.url },
});
postgres.remove();
process.exit(status ?? 1);
