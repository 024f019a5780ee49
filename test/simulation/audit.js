import { fromDecimal, sumOf } from '../../src/shared/rules/money.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { ok } from '../support/clients.js';
import { runSql } from '../support/database.js';
import { inParallel } from '../support/processes.js';
import { persist } from './story.js';

const TAKEN = ['submitted_for_settlement', 'settling', 'settled'];
const MOST_CALLS = 60;
/** A ride that fails for good gets a try and its searches each minute, and each time that the clock jumps. */
const CALLS_A_ROUND = 8;
const currencyOf = ({ merchantAccountId }) => merchantAccountId.slice(-3).toUpperCase();
const amountOf = (transaction) =>
  fromDecimal(transaction.amount, currencyOf(transaction)) * (transaction.type === 'credit' ? -1 : 1);

function chargeFaults(story, ride, transactions, isStuck) {
  const { charge, fare, status } = ride;
  const holds = transactions.filter((transaction) => transaction.status === 'authorized');
  const taken = transactions.filter((transaction) => TAKEN.includes(transaction.status));
  const paid = taken.reduce((sum, transaction) => sum + amountOf(transaction), 0);
  const heldForRide = isOpen(status) && charge.paymentStatus === 'AUTHORIZED' ? [fare.total] : [];
  const agreed =
    status === 'COMPLETED' ? charge.total === fare.total + story.extras : charge.total <= story.agreedFee;
  const always = {
    'price never agreed to': !story.prices.some(
      ({ total, currency }) => total === fare.total && currency === fare.currency,
    ),
    'receipt is not what was agreed': !isOpen(status) && !agreed,
    'charged in another currency': taken.some((transaction) => currencyOf(transaction) !== charge.currency),
  };
  if (isStuck) return { ...always, 'holds piled up': holds.length > 4 };
  return {
    ...always,
    'holds do not match the ride': String(holds.map(amountOf)) !== String(heldForRide),
    'charged other than the receipt': paid !== (isOpen(status) ? 0 : charge.total),
    'payments shown are not the ledger': paid !== sumOf(charge.payments) - sumOf(charge.refunds),
    'paid but not shown so': paid > 0 && charge.paymentStatus !== 'CAPTURED',
  };
}

function faultsOf(story, ride, transactions, atDispatch, isStuck) {
  if (!ride) {
    return {
      'acknowledged ride lost': story.booked,
      'hold or charge without a ride': transactions.some(
        ({ status }) => status === 'authorized' || TAKEN.includes(status),
      ),
      'dispatch has a ride that does not exist': atDispatch !== undefined,
    };
  }
  return {
    'ride exists though its rider was told not': !story.booked,
    'cancelled ride revived': story.cancelled && ride.status !== 'CANCELLED',
    'dispatch disagrees on the status': atDispatch?.status !== ride.status,
    'dispatch has an old version':
      isOpen(ride.status) &&
      (atDispatch?.ride?.classCode !== ride.classCode ||
        atDispatch.ride.pickup.address !== ride.pickup.address),
    ...chargeFaults(story, ride, transactions, isStuck),
  };
}

/** Compares what riders were told with the API, the gateway's ledger and dispatch's own records. */
export async function audit(world, stories) {
  const ledger = await ok(world.sandbox('GET', '/transactions'));
  const byRide = new Map(stories.map(({ id }) => [id, []]));
  const faults = [];
  for (const transaction of ledger) {
    const transactions = byRide.get(transaction.orderId.slice(0, 36));
    if (transactions) transactions.push(transaction);
    else faults.push(`transaction for no known booking: ${transaction.orderId}`);
  }
  const atDispatch = new Map(
    (await ok(world.sandbox('GET', '/dispatch'))).map((view) => [view.reservationId, view]),
  );

  const rides = await inParallel(stories.length, 16, async (index) => {
    const story = stories[index];
    const reply = await persist(() => story.rider.api('GET', `/reservations/${story.id}`));
    const ride = reply.status === 200 ? reply.body : null;
    for (const [fault, found] of Object.entries(
      faultsOf(story, ride, byRide.get(story.id), atDispatch.get(story.id), world.isCursed(story)),
    )) {
      if (found) faults.push(`${fault}: ${story.id} ${JSON.stringify(ride?.charge.lines ?? [])}`);
    }
    return ride;
  }).then((all) => all.filter(Boolean));

  const calls = await ok(world.sandbox('GET', '/calls'));
  const mostCalls = { usual: 0, cursed: 0 };
  for (const story of stories) {
    const made = Object.values(calls[story.id] ?? {}).reduce((sum, count) => sum + count, 0);
    const kind = story.cursed ? 'cursed' : 'usual';
    mostCalls[kind] = Math.max(mostCalls[kind], made);
    if (made > MOST_CALLS + (story.cursed ? CALLS_A_ROUND * world.rounds() : 0))
      faults.push(`too many gateway calls: ${story.id}`);
  }

  for (const { rideId, kind } of await runSql(world.databaseUrl, 'select "rideId", kind from differences'))
    faults.push(`reconciliation found ${kind}: ${rideId}`);
  const [{ count }] = await runSql(world.databaseUrl, 'select count(*)::int from rides');
  if (count !== rides.length) faults.push(`ride doubled: ${count} stored for ${rides.length} booked`);
  return { faults, rides, ledger, mostCalls };
}
