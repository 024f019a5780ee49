// Which limits a code, or a guess at one, is paid from. docs/rules.md has the sum behind them.
/** @import { Context } from '../../context.js' */
/** @import { Subject, Tab } from '../../platform/limits.js' */
/** @import { Caller, Claim } from './codes.js' */
import { networkOf, siteOf } from '../../platform/limits.js';
import { findDevice } from './knownDevices.js';

/**
 * @typedef {object} Allowance
 * @property {string} holder A network, or a known device.
 * @property {(tab: Tab) => Promise<unknown>} payForCode
 * @property {(tab: Tab) => Promise<unknown>} payToGuess Before any code is looked at.
 * @property {(tab: Tab, codes: number) => Promise<unknown>} payToCompare
 * @property {() => Promise<unknown>} noteUnknownAddress
 * @property {() => Promise<unknown>} renew After a right code.
 */

/** @type {(claim: Claim) => 'app' | 'desk'} The two share no limit. */
const doorOf = ({ purpose }) => (purpose === 'desk' ? 'desk' : 'app');

/**
 * What anyone has.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @returns {Allowance}
 */
export function networkAllowance({ limits }, claim, { ip }) {
  const [door, network] = [doorOf(claim), networkOf(ip)];
  const address = door === 'desk' ? `desk ${network}` : network;
  /** @type {Subject} */
  const email = [claim.email, door];
  /** @type {Subject[]} */
  const [pair, site] = [
    [...email, network],
    [...email, siteOf(network)],
  ];
  return {
    holder: network,
    async payForCode(tab) {
      await tab.spend('codesPerAddress', address);
      await tab.spend('codesPerPair', pair);
      await tab.spend('codesPerPairDaily', pair);
      const earlier = await tab.spend('codesPerSiteDaily', site);
      await tab.spend(earlier === 0 ? 'firstCodesPerEmail' : 'laterCodesPerEmail', email);
    },
    payToGuess: (tab) => tab.spend('guessesPerAddress', address),
    async payToCompare(tab, codes) {
      await tab.spend('guessesPerPairDaily', pair, codes);
      const earlier = await tab.spend('guessesPerSiteDaily', site, codes);
      await tab.spend(earlier === 0 ? 'firstGuessesPerEmail' : 'laterGuessesPerEmail', email, codes);
    },
    noteUnknownAddress: () => limits.note('codesPerAddress', address),
    renew: () =>
      Promise.all([
        limits.forget('codesPerPairDaily', pair),
        limits.forget('guessesPerPairDaily', pair),
        limits.forget('codesPerSiteDaily', site),
        limits.forget('guessesPerSiteDaily', site),
      ]),
  };
}

/**
 * What a device has that has signed in with this address before. It draws on nothing that a stranger can spend,
 * not even one on its own network.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @returns {Promise<Allowance | null>}
 */
export async function deviceAllowance(context, claim, { deviceKey }) {
  const [{ email }, door] = [claim, doorOf(claim)];
  const device = deviceKey && (await findDevice(context, { email, door }, deviceKey));
  if (!device) return null;
  /** @type {Subject} */
  const pair = [email, door, device.keyHash];
  return {
    holder: device.keyHash,
    async payForCode(tab) {
      await tab.spend('codesPerPair', pair);
      await tab.spend('codesPerPairDaily', pair);
    },
    payToGuess: async () => {},
    payToCompare: (tab, codes) => tab.spend('knownGuessesPerEmail', [email, door], codes),
    noteUnknownAddress: async () => {},
    renew: () => context.limits.forget('codesPerPairDaily', pair),
  };
}
