import { after, afterEach, before } from 'node:test';
import { eventually } from './clients.js';
import { startStack } from './stack.js';

/** One stack for the tests of a `describe`. Faults and a frozen clock end with each test. */
export function useStack(options) {
  const stack = {};
  before(async () => Object.assign(stack, await startStack(options)));
  afterEach(async () => {
    await stack.heal();
    await stack.advance(0);
  });
  after(() => stack.close());

  /** Sends dispatch events in turn; a string is a status. */
  stack.drive = async (ride, ...events) => {
    for (const event of events) {
      const { status, body } = await stack.dispatch(
        ride,
        typeof event === 'string' ? { status: event } : event,
      );
      if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`);
    }
    await stack.drain();
  };

  /** Resolves once a call for the ride is with the gateway. */
  stack.atGateway = ({ id }) =>
    eventually(() =>
      stack.db
        .selectFrom('gatewayCalls')
        .select('id')
        .where('rideId', '=', id)
        .where('state', '=', 'sent')
        .executeTakeFirstOrThrow(),
    );

  /** A new rider's ride, `lead` ahead or on demand, once dispatch has sent `events`. */
  stack.booked = async ({ lead, nonce, events = ['ASSIGNED'] } = {}) => {
    const rider = await stack.signUp({ nonce });
    const ride = await rider.book({ pickupAt: lead ? stack.ahead(lead) : null });
    await stack.drive(ride, ...events);
    return {
      rider,
      ride,
      total: dollars(ride.fare.total),
      base: ride.fare.baseFare,
      pickup: Date.parse(ride.pickupAt),
    };
  };

  /** The ride's transactions once jobs have run, as "status amount" in the order they were made. */
  stack.money = async (ride) => {
    await stack.drain();
    const ledger = await stack.ledger(ride);
    return ledger.map(
      ({ type, status, amount }) =>
        `${/^(submitted|settled)/.test(status) ? (type === 'credit' ? 'refunded' : 'captured') : status} ${amount}`,
    );
  };
  return stack;
}

export const dollars = (cents) => (cents / 100).toFixed(2);
