import { ValidationError } from 'yup';
import { isWithin } from '../../../src/shared/rules/markets.js';
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';
import { SetupError } from '../../platform/problem.js';
import { readYaml } from './readYaml.js';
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

/** @param {Market} market */
const flatFareFaults = ({ flatFares, airports, rates }) =>
  flatFares.flatMap(({ between, prices }, index) => [
    ...between
      .filter((end) => typeof end === 'string' && !airports.some(({ code }) => code === end))
      .map((code) => `flatFares[${index}].between names ${code}, which is not among its airports`),
    ...CLASS_CODES.filter((code) => prices[code] && !rates[code]).map(
      (code) => `flatFares[${index}].prices names ${code}, which has no rates`,
    ),
  ]);

/** @param {Market} market */
const terminalFaults = ({ airports }) =>
  airports.flatMap(({ code, area, terminals }) =>
    terminals.flatMap((terminal) => [
      ...(isWithin(area, terminal) ? [] : [`${terminal.name} lies outside the area of ${code}`]),
      ...(terminals.find((other) => other.code === terminal.code) === terminal
        ? []
        : [`${code} has two terminals with the code ${terminal.code}`]),
    ]),
  );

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
  const entries = readEntries(path);
  if (!Array.isArray(entries) || entries.length === 0) {
    throw new SetupError(`MARKETS_FILE ${path} must be a list of markets, saved as UTF-8`);
  }
  /** @type {string[]} */
  const faults = [];
  const markets = entries.flatMap((entry, index) => readMarket(entry, index, faults));
  for (const market of markets) {
    if (markets.find(({ id }) => id === market.id) !== market)
      faults.push(`market ${market.id}: id is used twice`);
    for (const fault of [...flatFareFaults(market), ...terminalFaults(market)])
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
