import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { ValidationError } from 'yup';
import { SetupError } from '../../platform/problem.js';
import { marketSchema } from './schema.js';

/** @typedef {import('yup').InferType<typeof marketSchema>} Market */

/**
 * @param {unknown} entry
 * @param {number} index
 * @param {string[]} faults
 */
function readMarket(entry, index, faults) {
  try {
    return [marketSchema.validateSync(entry, { abortEarly: false })];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const market = Reflect.get(Object(entry), 'id') ?? `number ${index + 1}`;
    for (const { path, message } of error.inner) faults.push(`market ${market}: ${path || 'it'} ${message}`);
    return [];
  }
}

/**
 * @param {string} path
 * @returns {unknown}
 */
function readYaml(path) {
  try {
    // Every value is read as the text it was typed as, so that 16.000 is not 16 before it is checked.
    return parse(readFileSync(path, 'utf8'), { schema: 'failsafe', customTags: ['null'], merge: true });
  } catch (error) {
    throw new SetupError(`MARKETS_FILE ${path} cannot be read: ${/** @type {Error} */ (error).message}`);
  }
}

/**
 * @param {string} path A YAML file; JSON is YAML too.
 * @returns {Market[]}
 */
export function loadMarkets(path) {
  const entries = readYaml(path);
  if (!Array.isArray(entries) || entries.length === 0) {
    throw new SetupError(`MARKETS_FILE ${path} must be a list of markets, saved as UTF-8`);
  }
  /** @type {string[]} */
  const faults = [];
  const markets = entries.flatMap((entry, index) => readMarket(entry, index, faults));
  for (const market of markets) {
    if (markets.find(({ id }) => id === market.id) !== market)
      faults.push(`market ${market.id}: id is used twice`);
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
