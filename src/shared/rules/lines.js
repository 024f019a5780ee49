/** @import { ChargeLine, Fare, LineKind } from './types.js' */
import { LINE_LABELS } from './messages.js';

export const EXTRA_KINDS = /** @type {const} */ (['TOLL', 'WAITING', 'STOP']);

/** @param {LineKind} kind */
export const isExtra = (kind) => EXTRA_KINDS.some((extra) => extra === kind);

/**
 * @param {LineKind} kind
 * @param {number} amount
 * @returns {ChargeLine}
 */
export const chargeLine = (kind, amount) => ({ kind, label: LINE_LABELS[kind], amount });

/**
 * In the operator's own words, if it has any for it.
 * @param {NonNullable<Fare['taxLines']>[number]} line
 * @returns {ChargeLine}
 */
const taxLine = ({ name, ...line }) =>
  name ? { kind: 'TAXES_FEES', label: name, name, ...line } : chargeLine('TAXES_FEES', line.amount);

/** @param {Fare} fare */
function journeyLines({ basis, baseFare, distanceFare }) {
  if (basis) return [chargeLine(basis, baseFare + distanceFare)];
  return [chargeLine('BASE_FARE', baseFare), chargeLine('DISTANCE', distanceFare)];
}

/** @param {Fare} fare */
export const fareLines = (fare) => [
  ...journeyLines(fare),
  chargeLine('GRATUITY', fare.gratuity),
  ...(fare.taxLines ?? [{ name: null, amount: fare.taxesFees }]).map(taxLine),
];
