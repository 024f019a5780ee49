/** @import { Environment } from '../server/settings/read.js' */
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { lockDataFolder } from './folderLock.js';
import { SetupError } from '../server/problem.js';
import { readSettings } from '../server/settings/read.js';
import { startServer } from '../server/start.js';
import { withStandIns } from './sandboxed.js';

const BUILT_APP = fileURLToPath(new URL('../dist/web', import.meta.url));

/** @param {Environment} env */
export async function launchProduction(env) {
  const server = await startServer(readSettings(env));
  server.context.log.info({ url: server.url }, 'listening');
  return server.close;
}

/**
 * @param {Environment} env
 * @param {string} dataDir
 */
async function launchStandIns(env, dataDir) {
  const dispatch = env.SANDBOX_DISPATCH?.trim() || 'auto';
  if (dispatch !== 'auto' && dispatch !== 'manual')
    throw new SetupError('SANDBOX_DISPATCH must be "auto" or "manual"');
  const { startSandbox } = await import('../sandbox/start.js');
  return startSandbox({
    // Beside the API's port, so that one setting moves both.
    port: Number(env.SANDBOX_PORT?.trim() || (env.PORT === '0' ? 0 : Number(env.PORT || 3000) + 1)),
    dataDir: join(dataDir, 'sandbox'),
    dispatch,
    onMail: ({ text }) => console.log(`Mail     ${text.split('\n')[0]}`),
  }).catch((error) => {
    if (error.code !== 'EADDRINUSE' && error.code !== 'ERR_SOCKET_BAD_PORT') throw error;
    throw new SetupError(`SANDBOX_PORT (by default PORT + 1) cannot be used: ${error.message}`);
  });
}

/**
 * @param {Environment} env
 * @param {boolean} withApp
 */
export async function launchSandboxed(env, withApp) {
  const dataDir = resolve(env.DATA_DIR?.trim() || '.data');
  const webDir = withApp ? BUILT_APP : undefined;
  if (webDir && !existsSync(webDir))
    throw new SetupError('The app has not been built: run "npm run build:web"');

  const unlock = await lockDataFolder(dataDir);
  const sandbox = await launchStandIns(env, dataDir);
  const settings = readSettings({ ...withStandIns(env, sandbox.settings), DATA_DIR: dataDir });
  const server = await startServer(settings, { webDir });
  sandbox.setApiUrl(server.url);

  if (webDir) console.log(`App      ${server.url}`);
  console.log(`API      ${server.url}\nSandbox  ${sandbox.url}\nData     ${dataDir}`);
  console.log('Sign-in codes are printed here. The test card is 4111 1111 1111 1111.');
  return async () => {
    await server.close();
    await sandbox.close();
    await unlock();
  };
}
