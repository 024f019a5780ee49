/** @import { Environment } from '../server/platform/settings/read.js' */
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { assemble } from '../server/assemble.js';
import { DIFFERENCES, reconcileNow } from '../server/features/payments/reconcile.js';
import { endRestoredAccess } from '../server/features/payments/restore.js';
import { waitTurn } from '../server/platform/leases.js';
import { createLog } from '../server/platform/log.js';
import { Problem, SetupError } from '../server/platform/problem.js';
import { readSettings } from '../server/platform/settings/read.js';
import { startServer } from '../server/start.js';
import { HOUR, SECOND } from '../src/shared/rules/limits.js';
import { withStandIns } from './sandboxed.js';
import { openStandIns } from './standIns.js';

const BUILT_APP = fileURLToPath(new URL('../dist/web', import.meta.url));
const SANDBOX_STAFF = 'desk@example.com';
/** Long enough for a proxy that checks /health every second to stop sending requests. */
const LINGER = 2 * SECOND;

/** @param {Environment} env */
async function surroundings(env) {
  if (env.NODE_ENV === 'production') return { settings: readSettings(env), sandbox: null };
  const sandbox = await openStandIns(env);
  return {
    settings: readSettings({
      ...withStandIns(env, { ...sandbox.settings, desk: { DESK_STAFF: SANDBOX_STAFF } }),
      DATA_DIR: sandbox.dataDir,
    }),
    sandbox,
  };
}

/**
 * Gives the function that stops it.
 * @param {Environment} env
 * @param {boolean} wantsApp
 */
export async function serve(env, wantsApp) {
  const webDir = wantsApp && env.NODE_ENV !== 'production' ? BUILT_APP : undefined;
  if (webDir && !existsSync(webDir))
    throw new SetupError('The app has not been built: run "npm run build:web"');
  const { settings, sandbox } = await surroundings(env);
  const server = await startServer(settings, { webDir });

  if (sandbox) {
    await sandbox.addApiUrl(server.url);
    // A passkey belongs to a domain name, which 127.0.0.1 is not.
    if (webDir) console.log(`App      ${server.url.replace('127.0.0.1', 'localhost')}`);
    console.log(`Desk     ${server.url}/desk (sign in as ${settings.deskStaff[0]})`);
    console.log(`API      ${server.url}\nSandbox  ${sandbox.url}`);
    if (server.metricsUrl) console.log(`Metrics  ${server.metricsUrl}/metrics`);
    if (sandbox.dataDir) {
      console.log(
        `Data     ${sandbox.dataDir}\nSign-in codes are printed here. The test card is 4111 1111 1111 1111.`,
      );
    }
  } else server.context.log.info({ url: server.url }, 'listening');

  return async () => {
    await server.close(settings.databaseUrl ? LINGER : 0);
    await sandbox?.close();
  };
}

/**
 * Gives the exit code.
 * @param {Environment} env
 * @param {boolean} isRestored
 */
export async function reconcile(env, isRestored) {
  // Nothing serves dispatch's events meanwhile.
  const { settings, sandbox } = await surroundings({ ...env, SANDBOX_DISPATCH: 'manual' });
  const { context, close } = await assemble(settings, { log: createLog(process.stderr) });
  try {
    // Those who were signed out must not get back in just because the gateway is down.
    const { adopted, differences } = await waitTurn(HOUR, () =>
      reconcileNow(context, { isRestored }),
    ).finally(async () => {
      if (await endRestoredAccess(context))
        console.log('The database was restored: earlier sign-ins and share links have ended');
    });
    for (const rideId of adopted) console.log(`Adopted    ${rideId}`);
    for (const { rideId, kind } of differences) console.log(`Unsettled  ${rideId}: ${DIFFERENCES[kind]}`);
    console.log(`${adopted.length} adopted from the gateway's ledger, ${differences.length} left unsettled`);
    return differences.length > 0 ? 1 : 0;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    console.error(
      `Not finished: the ${error.code === 'UNAVAILABLE' ? 'database' : 'gateway'} did not answer. Run it again.`,
    );
    return 1;
  } finally {
    await close();
    await sandbox?.close();
  }
}
