import { fromDecimal, sumOf } from '../../src/shared/rules/money.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { ok } from '../support/clients.js';
import { runSql } from '../support/database.js';
import { inParallel } from '../support/processes.js';
import { flightFaults } from './auditFlights.js';
import { namesOf } from './faults.js';
import { persist } from './requests.js';

export const TAKEN = ['submitted_for_settlement', 'settling', 'settled'];
const MOST_CALLS = 60;
/** A ride that fails for good gets a try and its searches each minute, and each time that the clock jumps. */
const CALLS_A_ROUND = 8;
export const currencyOf = ({ merchantAccountId }) => merchantAccountId.slice(-3).toUpperCase();
export const amountOf = (transaction) =>
  fromDecimal(transaction.amount, currencyOf(transaction)) * (transaction.type === 'credit' ? -1 : 1);

export const netOf = (transactions) =>
  transactions.filter(({ status }) => TAKEN.includes(status)).reduce((sum, each) => sum + amountOf(each), 0);

function chargeFaults(story, ride, transactions, isStuck) {
  const { charge, fare, status } = ride;
  const holds = transactions.filter((transaction) => transaction.status === 'authorized');
  const taken = transactions.filter((transaction) => TAKEN.includes(transaction.status));
  const paid = netOf(transactions);
  // Goodwill that has paid for a later extra, and a waiver, are the receipt's adjustment.
  const billed = sumOf(charge.lines.filter(({ kind }) => kind !== 'ADJUSTMENT'));
  const heldForRide = isOpen(status) && charge.paymentStatus === 'AUTHORIZED' ? [fare.total] : [];
  const agreed =
    status === 'COMPLETED'
      ? billed === fare.total + story.extras + story.stop
      : charge.total <= story.agreedFee;
  const always = {
    'price never agreed to': !story.prices.some(
      ({ total, currency }) => total === fare.total && currency === fare.currency,
    ),
    'receipt is not what was agreed': !isOpen(status) && !agreed,
    'extras are not where the desk left them':
      story.extrasInReview !== null &&
      charge.extrasInReview !== (status === 'COMPLETED' && story.extrasInReview),
    'charged in another currency': taken.some((transaction) => currencyOf(transaction) !== charge.currency),
  };
  const owed = isOpen(status) || story.isFeeWaived ? 0 : Math.max(0, billed - story.refunded - story.waived);
  // Each try of the rider's own may leave a hold, which this gateway will not void.
  if (isStuck) return { ...always, 'holds piled up': holds.length > 4 + story.bankAnswers };
  return {
    ...always,
    'holds do not match the ride': String(holds.map(amountOf)) !== String(heldForRide),
    'charged other than the receipt': paid !== owed,
    'refund still pending': charge.refundPending > 0,
    'refunded but not shown so': paid === 0 && story.refunded > 0 && charge.paymentStatus !== 'REFUNDED',
    'payments shown are not the ledger': paid !== sumOf(charge.payments) - sumOf(charge.refunds),
    'paid but not shown so': paid > 0 && charge.paymentStatus !== 'CAPTURED',
  };
}

function authenticationFaults(transactions) {
  const approved = transactions.filter(
    ({ type, authorizationExpiresAt }) => type === 'sale' && authorizationExpiresAt !== null,
  );
  const hasPassed = ({ threeDSecure }) => threeDSecure === 'authenticate_successful';
  return {
    'held though the bank did not confirm': approved.some((sale) => sale.threeDSecure && !hasPassed(sale)),
    'held in London without 3-D Secure': approved.some(
      (sale) => currencyOf(sale) === 'GBP' && sale.transactionSource === null && !hasPassed(sale),
    ),
  };
}

function passengerFaults(story, ride, atDispatch) {
  const isRides = ({ passengerName, passengerPhone }) =>
    passengerName === ride.passengerName && passengerPhone === ride.passengerPhone;
  const told = atDispatch?.ride;
  return {
    'passenger never chosen': !story.passengers.some(isRides),
    'dispatch has another passenger':
      isOpen(ride.status) &&
      (ride.passengerName === null ? told?.forGuest !== false : !told?.forGuest || !isRides(told)),
  };
}

async function threadFaults({ id, rider, written, answers }, atDispatch) {
  const differ = (messages, texts) => String(messages.map(({ text }) => text)) !== String(texts);
  const atDispatchFault = {
    'messages lost, doubled or reordered at dispatch': differ(atDispatch?.messages ?? [], written),
  };
  if (written.length + answers.length === 0) return atDispatchFault;
  const { messages } = (await persist(() => rider.api('GET', `/reservations/${id}/messages`))).body;
  const from = (sender) => messages.filter((message) => message.from === sender);
  return {
    ...atDispatchFault,
    'thread is not what the rider wrote': differ(from('RIDER'), written),
    'message not shown as sent': messages.some(({ state }) => state !== 'SENT'),
    // The chauffeur's events overtake each other, so their order is not judged.
    'answers lost or doubled':
      String(
        from('CHAUFFEUR')
          .map(({ text }) => text)
          .sort(),
      ) !== String(answers.toSorted()),
  };
}

async function faultsOf(story, ride, transactions, atDispatch, isStuck) {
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
    ...authenticationFaults(transactions),
    ...passengerFaults(story, ride, atDispatch),
    ...flightFaults(story, ride, atDispatch),
    ...(await threadFaults(story, atDispatch)),
  };
}

function particulars({ extras, refunded, cursed, flight }, ride, transactions) {
  const { total, payments, refunds, paymentStatus } = ride?.charge ?? {};
  const ledger = transactions.map(({ type, status, amount }) => `${type} ${status} ${amount}`);
  return JSON.stringify({
    extras,
    refunded,
    cursed,
    flight: flight?.fate,
    status: ride?.status,
    paymentStatus,
    total,
    payments,
    refunds,
    ledger,
  });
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
    const transactions = byRide.get(story.id);
    const found = await faultsOf(story, ride, transactions, atDispatch.get(story.id), world.isCursed(story));
    for (const fault of namesOf(found))
      faults.push(`${fault}: ${story.id} ${particulars(story, ride, transactions)}`);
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
