/** @import { ClassCode, Fare } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
import { fromDecimal, minorDigits } from '../../../src/shared/rules/money.js';

const MILLION = 1_000_000;

/**
 * `whole × rate ÷ per`, rounded half up. Done in integers because floats put 1.005 below the half.
 * @param {number} whole
 * @param {number} rate Read to six decimals.
 * @param {number} per
 */
function share(whole, rate, per) {
  const divisor = BigInt(per * MILLION);
  return Number((BigInt(whole) * BigInt(Math.round(rate * MILLION)) + divisor / 2n) / divisor);
}

/**
 * Neither time nor demand is an input, so there can be no surge.
 * @param {Pick<Market, 'currency' | 'rates' | 'taxPercent' | 'fees'>} market
 * @param {ClassCode} classCode
 * @param {number} distanceMeters
 * @returns {Fare}
 */
export function fareFor({ currency, rates, taxPercent, fees }, classCode, distanceMeters) {
  const { base, perKm, gratuityPercent } = rates[classCode];
  const baseFare = fromDecimal(base, currency);
  const distanceFare = share(distanceMeters * 10 ** minorDigits(currency), perKm, 1000);
  const gratuity = share(baseFare + distanceFare, gratuityPercent, 100);
  const taxesFees = share(baseFare + distanceFare, taxPercent, 100) + fromDecimal(fees, currency);
  const total = baseFare + distanceFare + gratuity + taxesFees;
  return { baseFare, distanceFare, gratuity, taxesFees, total, currency };
}
