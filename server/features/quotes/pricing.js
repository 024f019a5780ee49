/** @import { ClassCode, Fare, Point } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
import { isWithin } from '../../../src/shared/rules/markets.js';
import { fromDecimal, minorDigits, sumOf } from '../../../src/shared/rules/money.js';

/** @typedef {Fare & { tax?: number }} TaxedFare `tax` is for the operator's books. 0.1.0 did not keep it apart from fees. */

const MILLION = 1_000_000;
const METERS_A_MILE = 1609.344;

/**
 * `whole × rate ÷ per`, rounded half up. Done in integers because floats put 1.005 below the half.
 * @param {number} whole
 * @param {number} rate Read to six decimals.
 * @param {number} per
 */
function share(whole, rate, per) {
  const divisor = BigInt(Math.round(per * MILLION));
  return Number((BigInt(whole) * BigInt(Math.round(rate * MILLION)) + divisor / 2n) / divisor);
}

/**
 * The class's price, before gratuity and tax, under the first flat fare that joins the trip's ends.
 * @param {Market} market
 * @param {ClassCode} classCode
 * @param {{ pickup: Point, dropoff: Point }} trip
 */
export function flatPriceFor({ flatFares, airports }, classCode, { pickup, dropoff }) {
  /** @type {(end: Market['flatFares'][number]['between'][number], point: Point) => boolean} */
  function holds(end, point) {
    const area = typeof end === 'string' ? airports.find(({ code }) => code === end)?.area : end;
    return area !== undefined && isWithin(area, point);
  }
  return flatFares.find(
    ({ between: [one, other], prices }) =>
      prices[classCode] &&
      ((holds(one, pickup) && holds(other, dropoff)) || (holds(other, pickup) && holds(one, dropoff))),
  )?.prices[classCode];
}

/**
 * A flat fare below the base fare lowers it, since that is also the fee for cancelling.
 * @param {Market} market
 * @param {NonNullable<Market['rates'][ClassCode]>} rate
 * @param {number} distanceMeters
 * @param {number} [flatPrice]
 * @returns {Pick<Fare, 'baseFare' | 'distanceFare' | 'basis'>}
 */
function journeyFare({ currency }, { base, perKm = 0, perMile, minimum = 0 }, distanceMeters, flatPrice) {
  const baseFare = fromDecimal(Math.min(base, flatPrice ?? base), currency);
  if (flatPrice)
    return { baseFare, distanceFare: fromDecimal(flatPrice, currency) - baseFare, basis: 'FLAT_FARE' };
  const scaled = distanceMeters * 10 ** minorDigits(currency);
  const distanceFare =
    perMile === undefined ? share(scaled, perKm, 1000) : share(scaled, perMile, METERS_A_MILE);
  const least = fromDecimal(minimum, currency) - baseFare;
  return distanceFare < least
    ? { baseFare, distanceFare: least, basis: 'MINIMUM_FARE' }
    : { baseFare, distanceFare };
}

/**
 * The parts of "Taxes and fees". Those that the market does not name stay together.
 * @param {Market} market
 * @param {number} tax
 */
function taxLinesOf({ currency, taxLine, fees }, tax) {
  const named = [
    ...(taxLine ? [{ ...taxLine, amount: tax }] : []),
    ...(Array.isArray(fees) ? fees : []).map((fee) => ({
      ...fee,
      amount: fromDecimal(fee.amount, currency),
    })),
  ];
  const rest = (taxLine ? 0 : tax) + (Array.isArray(fees) ? 0 : fromDecimal(fees, currency));
  return rest > 0 ? [{ name: null, amount: rest }, ...named] : named;
}

/**
 * Neither time nor demand is an input, so there can be no surge.
 * @param {Market} market
 * @param {ClassCode} classCode One that the market offers.
 * @param {number} distanceMeters
 * @param {number} [flatPrice]
 * @returns {TaxedFare}
 */
export function fareFor(market, classCode, distanceMeters, flatPrice) {
  const rate = /** @type {NonNullable<Market['rates'][ClassCode]>} */ (market.rates[classCode]);
  const { baseFare, distanceFare, basis } = journeyFare(market, rate, distanceMeters, flatPrice);
  const net = baseFare + distanceFare;
  const gratuity = share(net, rate.gratuityPercent, 100);
  const tax = share(net, market.taxPercent, 100);
  const taxLines = taxLinesOf(market, tax);
  const taxesFees = sumOf(taxLines);
  return {
    baseFare,
    distanceFare,
    gratuity,
    taxesFees,
    total: net + gratuity + taxesFees,
    currency: market.currency,
    tax,
    ...(basis && { basis }),
    ...(taxLines.some(({ name }) => name) && { taxLines }),
  };
}
