import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { SetupError } from '../server/platform/problem.js';

/**
 * Two processes on one folder would silently lose data, the database's and the sandbox's alike.
 * The wait outlasts the lock of a killed server.
 * @param {string} dataDir
 */
export async function lockDataFolder(dataDir) {
  await mkdir(dataDir, { recursive: true });
  return lockfile
    .lock(dataDir, {
      lockfilePath: join(dataDir, 'server.lock'),
      stale: 8000,
      update: 1000,
      retries: { retries: 20, factor: 1, minTimeout: 500 },
    })
    .catch((error) => {
      if (error.code !== 'ELOCKED') throw error;
      throw new SetupError(`DATA_DIR is in use by another server: ${dataDir}`);
    });
}
