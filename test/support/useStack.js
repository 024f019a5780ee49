import { after, afterEach, before } from 'node:test';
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

  /** The ride's transactions once jobs have run, as "status amount" in the order they were made. */
  stack.money = async (ride) => {
    await stack.drain();
    const ledger = await stack.ledger(ride);
    return ledger.map(
      ({ status, amount }) => `${/^(submitted|settl)/.test(status) ? 'captured' : status} ${amount}`,
    );
  };
  return stack;
}

export const dollars = (cents) => (cents / 100).toFixed(2);
