/** @import { Environment } from '../server/platform/settings/read.js' */

/**
 * Points each service at its stand-in, unless the environment has any setting of its own for it.
 * @param {Environment} env
 * @param {Record<string, Record<string, string>>} standIns The sandbox's settings, by service.
 * @returns {Environment}
 */
export function withStandIns(env, standIns) {
  const untouched = Object.values(standIns).filter((service) =>
    Object.keys(service).every((name) => !env[name]?.trim()),
  );
  return Object.assign({}, env, ...untouched);
}
