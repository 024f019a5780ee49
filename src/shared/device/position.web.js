/** @import { Fix, NoFix } from '../fix.js' */
import { FIX_TIMEOUT, fixOf, noFixOf } from '../fix.js';

let wasRefused = false;

const isAllowed = async () =>
  (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';

/**
 * Reads the position afresh. After a refusal it prompts no more, yet notices permission given since.
 * @returns {Promise<Fix | NoFix>}
 */
export async function currentPosition() {
  if (wasRefused && !(await isAllowed())) return 'off';
  /** @type {Fix | NoFix} */
  const answer = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(fixOf(coords, 0)),
      (error) => resolve(noFixOf(error)),
      { enableHighAccuracy: true, timeout: FIX_TIMEOUT, maximumAge: 0 },
    ),
  );
  wasRefused = answer === 'off';
  return answer;
}
