import { v7 as newId } from 'uuid';
import { loadMarkets } from '../../server/markets/load.js';
import { captured } from '../../server/payments/plan.js';
import { fareFor } from '../../server/quotes/pricing.js';
import { newRide } from '../../server/rides/book.js';
import { rowFor } from '../../server/rides/consequences.js';
import { movedTo } from '../../server/rides/lifecycle.js';
import { HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { JOURNEY } from '../../src/shared/rules/status.js';
import { CLASS_CODES } from '../../src/shared/rules/vehicleClasses.js';
import { GRAND_CENTRAL, JFK, PLAZA } from './places.js';

const [market] = loadMarkets(new URL('../../server/markets/markets.yaml', import.meta.url));
const STOPS = [PLAZA, JFK, GRAND_CENTRAL].map((place) => ({
  ...place,
  timezone: market.timezone,
  countryCode: 'us',
}));

/** A ride as the server would have made it at `bookedAt`. `variety` picks its stops and class. */
export function bookedRide({ userId = newId(), bookedAt, pickupAt = null, variety = 0 }) {
  const id = newId({ msecs: bookedAt });
  const classCode = CLASS_CODES[variety % CLASS_CODES.length];
  const distanceMeters = 20_000 + (variety % 97) * 100;
  const trip = {
    id,
    classCode,
    pickupAt,
    pickup: STOPS[variety % 3],
    dropoff: STOPS[(variety + 1) % 3],
    pickupTimezone: market.timezone,
    route: { distanceMeters, durationSeconds: 1800, polyline: '' },
    market: { id: market.id, merchantAccountId: market.merchantAccountId, operator: market.operator },
    fare: fareFor(market, classCode, distanceMeters),
  };
  const hold = {
    orderId: `${id}-seeded`,
    transactionId: id.slice(-8),
    amount: trip.fare.total,
    card: { brand: 'Visa', last4: '1111' },
    placedAt: new Date(bookedAt).toISOString(),
    expiresAt: new Date(bookedAt + 8 * 24 * HOUR).toISOString(),
  };
  return newRide(
    { userId, paymentMethodId: newId(), passengers: 1, bags: 0, note: '' },
    trip,
    hold,
    bookedAt,
  );
}

/** The same ride, driven to its end and paid. */
export function completedRide(options) {
  const ride = JOURNEY.slice(1).reduce(
    (current, status, step) => movedTo(current, status, options.bookedAt + step * 8 * MINUTE),
    bookedRide(options),
  );
  return { ...captured(ride, ride.payment.hold, ride.fare.total, options.bookedAt + HOUR), version: 8 };
}

/** Gives a rider `count` completed rides, three hours apart and ending yesterday. */
export async function seedPastRides(db, userId, count) {
  const rows = Array.from({ length: count }, (_, index) =>
    rowFor(
      completedRide({ userId, bookedAt: Date.now() - (24 + 3 * index) * HOUR, variety: index }),
      Date.now(),
    ),
  );
  while (rows.length > 0) await db.insertInto('rides').values(rows.splice(0, 1000)).execute();
}
