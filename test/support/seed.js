import { v7 as newId } from 'uuid';
import { NO_FLIGHT } from '../../server/features/booking/flightChoice.js';
import { keptOf } from '../../server/features/markets/coverage.js';
import { loadMarkets } from '../../server/features/markets/load.js';
import { fareFor } from '../../server/features/quotes/pricing.js';
import { partsToCharge } from '../../server/features/rides/bill/allocation.js';
import { entriesOf } from '../../server/features/rides/bill/entries.js';
import { numbered, withSale } from '../../server/features/rides/bill/facts.js';
import { withReceiptsQueued } from '../../server/features/rides/bill/receipts.js';
import { rowFor } from '../../server/features/rides/consequences.js';
import { movedTo, newRide } from '../../server/features/rides/lifecycle.js';
import { withCard, withoutHold } from '../../server/features/rides/payment.js';
import { FREE_WAITING_MINUTES } from '../../src/shared/rules/changes.js';
import { HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { USUAL_DETAILS } from '../../src/shared/rules/rideDetails.js';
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
export function bookedRide({ userId = newId(), bookedAt, pickupAt = null, variety = 0, details }) {
  const id = newId({ msecs: bookedAt });
  const classCode = CLASS_CODES[variety % CLASS_CODES.length];
  const distanceMeters = 20_000 + (variety % 97) * 100;
  const trip = {
    pickupAt,
    pickup: STOPS[variety % 3],
    dropoff: STOPS[(variety + 1) % 3],
    pickupTimezone: market.timezone,
    route: { distanceMeters, durationSeconds: 1800, polyline: '' },
    market: keptOf(market),
  };
  const fare = fareFor(market, classCode, distanceMeters);
  const quote = {
    id,
    userId,
    classCode,
    trip,
    fare,
    expiresAt: new Date(bookedAt + 10 * MINUTE).toISOString(),
  };
  const card = { id: newId(), brand: 'Visa', last4: '1111', expMonth: 12, expYear: 2099 };
  const hold = {
    orderId: `${id}-seeded`,
    transactionId: id.slice(-12),
    amount: fare.total,
    card: { brand: 'Visa', last4: '1111' },
    placedAt: new Date(bookedAt).toISOString(),
    expiresAt: new Date(bookedAt + 8 * 24 * HOUR).toISOString(),
  };
  const plan = {
    where: { pickup: trip.pickup, chosenPickup: null, meeting: null },
    arrival: { freeWaitingMinutes: FREE_WAITING_MINUTES, ...NO_FLIGHT },
  };
  const [customer, booker] = [
    { name: null, billingDetails: null },
    { name: null, phone: null },
  ];
  return newRide(
    { quote, card, details: { ...USUAL_DETAILS, ...details }, hold, plan, customer, booker },
    bookedAt,
  );
}

/** The same ride, driven to its end and paid. */
export function completedRide(options) {
  const ride = JOURNEY.slice(1).reduce(
    (current, status, step) => movedTo(current, status, options.bookedAt + step * 8 * MINUTE),
    bookedRide(options),
  );
  const { transactionId, amount, card } = ride.payment.hold;
  const sale = { transactionId, amount, card, at: ride.closedAt };
  const paid = withReceiptsQueued(withoutHold(withSale(ride, sale, partsToCharge(ride, amount))), Date.now());
  return { ...numbered(paid, { invoice: () => `INV-SEED-${transactionId}` }), version: 8 };
}

/** Gives a rider `count` accepted rides, an hour apart from `firstAt`, which is too far off for a hold. */
export async function seedUpcomingRides(db, { user, card }, count, firstAt) {
  const rows = Array.from({ length: count }, (_, index) => {
    const ride = bookedRide({
      userId: user.id,
      bookedAt: Date.now(),
      pickupAt: new Date(firstAt + index * HOUR).toISOString(),
    });
    return rowFor(withoutHold(withCard(movedTo(ride, 'CONFIRMED', Date.now()), card)), Date.now());
  });
  await db.insertInto('rides').values(rows).execute();
}

/** Gives a rider `count` completed rides, three hours apart and ending yesterday. */
export async function seedPastRides(db, userId, count) {
  const rows = Array.from({ length: count }, (_, index) =>
    rowFor(
      completedRide({ userId, bookedAt: Date.now() - (24 + 3 * index) * HOUR, variety: index }),
      Date.now(),
    ),
  );
  while (rows.length > 0) {
    const batch = rows.splice(0, 1000);
    await db.insertInto('rides').values(batch).execute();
    await db
      .insertInto('entries')
      .values(batch.flatMap(({ record }) => entriesOf(record)))
      .execute();
  }
}
