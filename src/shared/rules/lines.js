/** @import { ChargeLine, Fare, LineKind } from './types.js' */
import { LINE_LABELS } from './messages.js';

export const EXTRA_KINDS = /** @type {const} */ (['TOLL', 'WAITING', 'STOP']);

/** @param {LineKind} kind */
export const isExtra = (kind) => EXTRA_KINDS.some((extra) => extra === kind);

/**
 * @param {LineKind} kind
 * @param {number} amount
 * @param {string | null} [name] The operator's own words for it.
 * @returns {ChargeLine}
 */
export const chargeLine = (kind, amount, name) =>
  name ? { kind, label: name, name, amount } : { kind, label: LINE_LABELS[kind], amount };

/** @param {Fare} fare */
function journeyLines({ basis, baseFare, distanceFare }) {
  if (basis) return [chargeLine(basis, baseFare + distanceFare)];
  return [chargeLine('BASE_FARE', baseFare), chargeLine('DISTANCE', distanceFare)];
}

/** @param {Fare} fare */
export const fareLines = (fare) => [
  ...journeyLines(fare),
  chargeLine('GRATUITY', fare.gratuity),
  ...(fare.taxLines ?? [{ name: null, amount: fare.taxesFees }]).map(({ name, amount }) =>
    chargeLine('TAXES_FEES', amount, name),
  ),
];
