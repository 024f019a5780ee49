/** @import { Amounts, CHARGE_PARTS, Statement, StatementRide } from '../../../src/shared/rules/statement.js' */
/** @import { Charge, LineKind } from '../../../src/shared/rules/types.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Rider } from '../riders/riders.js' */
/** @import { Ride } from '../rides/record.js' */
import { AMOUNTS } from '../../../src/shared/rules/statement.js';
import { inEveryLanguage, translated } from '../../../src/shared/rules/translations.js';
import { customerOf } from '../riders/riders.js';
import { balanceOf } from '../rides/bill/balance.js';
import { chargeOf } from '../rides/bill/charge.js';
import { referenceOf } from '../rides/reference.js';
import { ridesIn } from './months.js';

/** @type {Record<LineKind, (typeof CHARGE_PARTS)[number]>} */
const PART_OF = {
  BASE_FARE: 'fare',
  DISTANCE: 'fare',
  MINIMUM_FARE: 'fare',
  FLAT_FARE: 'fare',
  GRATUITY: 'gratuity',
  TAXES_FEES: 'taxesFees',
  TOLL: 'extras',
  WAITING: 'extras',
  STOP: 'extras',
  CANCEL_FEE: 'cancellationFees',
  NO_SHOW_FEE: 'cancellationFees',
  ADJUSTMENT: 'adjustments',
};

/** @param {string} currency */
const nothingIn = (currency) =>
  /** @type {Amounts} */ ({ currency, ...Object.fromEntries(AMOUNTS.map((name) => [name, 0])) });

/**
 * A correction has already lowered the total, so only goodwill comes off it.
 * @param {Ride} ride
 * @param {Charge} charge
 * @returns {Amounts}
 */
function amountsOf(ride, { currency, lines, total, refundPending, due }) {
  const { owed, paid } = balanceOf(ride);
  const amounts = nothingIn(currency);
  for (const { kind, amount } of lines) amounts[PART_OF[kind]] += amount;
  return {
    ...amounts,
    total,
    refunds: owed - total,
    notYetRefunded: refundPending,
    unpaid: -due,
    paid,
  };
}

/**
 * @param {Ride} ride
 * @returns {StatementRide}
 */
export function statementRideOf(ride) {
  const charge = chargeOf(ride);
  const cards = new Map(charge.payments.map(({ brand, last4 }) => [brand + last4, { brand, last4 }]));
  return {
    id: ride.id,
    reference: referenceOf(ride.id),
    receiptNumber: charge.receiptNumber,
    expenseReference: charge.expenseReference,
    status: ride.status,
    pickupLocal: ride.schedule.pickupLocal,
    pickupTimezone: ride.schedule.timezone,
    ...inEveryLanguage((reader) => ({
      pickup: translated(reader, ride.itinerary.pickup).address,
      dropoff: translated(reader, ride.itinerary.dropoff).address,
    })),
    classCode: ride.classCode,
    passengerName: ride.details.passengerName,
    operator: charge.operator,
    cards: [...cards.values()],
    ...amountsOf(ride, charge),
  };
}

/**
 * @param {StatementRide[]} rides
 * @returns {Statement['totals']}
 */
const totalsOf = (rides) =>
  [...new Set(rides.map(({ currency }) => currency))].sort().map((currency) => {
    const own = rides.filter((ride) => ride.currency === currency);
    const totals = nothingIn(currency);
    for (const ride of own) for (const name of AMOUNTS) totals[name] += ride[name];
    return { ...totals, rides: own.length };
  });

/**
 * @param {Database} db
 * @param {Rider} rider
 * @param {string} month
 * @returns {Promise<Statement>}
 */
export async function statementOf(db, rider, month) {
  const rides = [];
  for await (const ride of ridesIn(db, rider.id, month)) rides.push(statementRideOf(ride));
  return {
    month,
    customer: customerOf(rider),
    rides,
    totals: totalsOf(rides),
  };
}
