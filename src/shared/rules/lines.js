/** @import { ChargeLine, Fare, LineKind } from './types.js' */
import { LINE_LABELS } from './messages.js';

/**
 * @param {LineKind} kind
 * @param {number} amount
 * @returns {ChargeLine}
 */
export const chargeLine = (kind, amount) => ({ kind, label: LINE_LABELS[kind], amount });

/** @param {Fare} fare */
export const fareLines = (fare) => [
  chargeLine('BASE_FARE', fare.baseFare),
  chargeLine('DISTANCE', fare.distanceFare),
  chargeLine('GRATUITY', fare.gratuity),
  chargeLine('TAXES_FEES', fare.taxesFees),
];
