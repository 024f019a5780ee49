import { fromDecimal } from '../../src/shared/rules/money.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { ok } from '../support/clients.js';
import { runSql } from '../support/database.js';
import { inParallel } from '../support/processes.js';
import { persist } from './story.js';

const TAKEN = ['submitted_for_settlement', 'settling', 'settled'];
const currencyOf = ({ merchantAccountId }) => merchantAccountId.slice(-3).toUpperCase();
const amountOf = (transaction) => fromDecimal(transaction.amount, currencyOf(transaction));

function chargeFaults(story, ride, transactions) {
  const { charge, fare, status } = ride;
  const holds = transactions.filter((transaction) => transaction.status === 'authorized');
  const taken = transactions.filter((transaction) => TAKEN.includes(transaction.status));
  const paid = taken.reduce((sum, transaction) => sum + amountOf(transaction), 0);
  const heldForRide = isOpen(status) && charge.paymentStatus === 'AUTHORIZED' ? [fare.total] : [];
  const agreed =
    status === 'COMPLETED' ? charge.total === fare.total + story.extras : charge.total <= story.agreedFee;
  return {
    'price never agreed to': !story.prices.some(
      ({ total, currency }) => total === fare.total && currency === fare.currency,
    ),
    'holds do not match the ride': String(holds.map(amountOf)) !== String(heldForRide),
    'receipt is not what was agreed': !isOpen(status) && !agreed,
    'charged other than the receipt': paid !== (isOpen(status) ? 0 : charge.total),
    'charged in another currency': taken.some((transaction) => currencyOf(transaction) !== charge.currency),
    'paid but not shown so': paid > 0 && charge.paymentStatus !== 'CAPTURED',
  };
}

function faultsOf(story, ride, transactions, atDispatch) {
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
    ...chargeFaults(story, ride, transactions),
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
      faultsOf(story, ride, byRide.get(story.id), atDispatch.get(story.id)),
    )) {
      if (found) faults.push(`${fault}: ${story.id}`);
    }
    return ride;
  }).then((all) => all.filter(Boolean));

  const [{ count }] = await runSql(world.databaseUrl, 'select count(*)::int from rides');
  if (count !== rides.length) faults.push(`ride doubled: ${count} stored for ${rides.length} booked`);
  return { faults, rides, ledger };
}
