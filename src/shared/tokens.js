// What the keychain holds: the rider's token, tokens that the API has yet to revoke, and this device's key.
import { clearSecret, readSecret, writeSecret } from './device/keychain';

const TOKEN = 'rider-token';
const RETIRED = 'retired-tokens';
const DEVICE_KEY = 'device-key';

/** 0.1.0's item cannot be read on a locked phone, and writing over an item does not change that. */
const FIRST_RELEASE_TOKEN = 'session-token';

/** @param {string} token */
export async function writeToken(token) {
  await writeSecret(TOKEN, token);
  await clearSecret(FIRST_RELEASE_TOKEN);
}

export async function readToken() {
  const token = await readSecret(TOKEN);
  if (token) return token;
  const older = await readSecret(FIRST_RELEASE_TOKEN);
  if (older) await writeToken(older);
  return older;
}

export const clearToken = () => Promise.all([TOKEN, FIRST_RELEASE_TOKEN].map(clearSecret));

/** @returns {Promise<string[]>} */
export const readRetiredTokens = async () => JSON.parse((await readSecret(RETIRED)) ?? '[]');

/** @param {string[]} tokens */
const writeRetiredTokens = (tokens) =>
  tokens.length > 0 ? writeSecret(RETIRED, JSON.stringify(tokens)) : clearSecret(RETIRED);

/** @param {string} token */
export const retireToken = async (token) => writeRetiredTokens([...(await readRetiredTokens()), token]);

/** @param {string} token */
export const forgetRetiredToken = async (token) =>
  writeRetiredTokens((await readRetiredTokens()).filter((other) => other !== token));

/**
 * The key shows the API that this device has signed in before, and so stays after signing out. It opens nothing, and
 * signing in works without it.
 */
export const readDeviceKey = async () => (await readSecret(DEVICE_KEY).catch(() => null)) ?? undefined;

/** @param {string} key */
export const writeDeviceKey = (key) => writeSecret(DEVICE_KEY, key).catch(() => {});
