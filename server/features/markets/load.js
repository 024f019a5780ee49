import { ValidationError } from 'yup';
import { SetupError } from '../../platform/problem.js';
import { airportFaults, flatFareFaults } from './geography.js';
import { readYaml } from './readYaml.js';
import { marketSchema } from './schema.js';
import { withWordsApart } from './words.js';

/** @typedef {ReturnType<typeof withWordsApart>} Market */

/**
 * @param {unknown} entry
 * @param {number} index
 * @param {string[]} faults
 * @param {(keys: string[]) => number} lineOf
 */
function readMarket(entry, index, faults, lineOf) {
  try {
    return [withWordsApart(marketSchema.validateSync(entry, { abortEarly: false }))];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const market = Reflect.get(Object(entry), 'id') ?? `number ${index + 1}`;
    for (const { path, message } of error.inner) {
      const line = lineOf([String(index), ...(path?.match(/\w+/g) ?? [])]);
      faults.push(`market ${market}: ${path || 'it'} ${message} (line ${line})`);
    }
    return [];
  }
}

/** @param {string} path */
function readEntries(path) {
  try {
    return readYaml(path);
  } catch (error) {
    throw new SetupError(`MARKETS_FILE ${path} cannot be read: ${/** @type {Error} */ (error).message}`);
  }
}

/**
 * @param {string} path A YAML file; JSON is YAML too.
 * @returns {Market[]}
 */
export function loadMarkets(path) {
  const { contents: entries, lineOf } = readEntries(path);
  if (!Array.isArray(entries) || entries.length === 0) {
    throw new SetupError(`MARKETS_FILE ${path} must be a list of markets, saved as UTF-8`);
  }
  /** @type {string[]} */
  const faults = [];
  const markets = entries.flatMap((entry, index) => readMarket(entry, index, faults, lineOf));
  for (const market of markets) {
    if (markets.find(({ id }) => id === market.id) !== market)
      faults.push(`market ${market.id}: id is used twice`);
    for (const fault of [...airportFaults(market, markets), ...flatFareFaults(market)])
      faults.push(`market ${market.id}: ${fault}`);
    // The gateway takes the currency from the account, so a mix-up would charge 18,500 yen as dollars.
    const sharer = markets.find(({ merchantAccountId }) => merchantAccountId === market.merchantAccountId);
    if (sharer && sharer.currency !== market.currency) {
      faults.push(
        `market ${market.id}: merchantAccountId is also used for ${sharer.currency}, by ${sharer.id}`,
      );
    }
  }
  if (faults.length > 0) throw new SetupError(faults.map((fault) => `MARKETS_FILE, ${fault}`).join('\n'));
  return markets;
}
