// One ride's life, as its rider and dispatch live it. The story notes only what they were told and
// agreed to, so that the audit does not take the server's word for anything.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { dayAt } from '../../src/shared/rules/localTime.js';
import { CLASS_CODES } from '../../src/shared/rules/vehicleClasses.js';
import { GRAND_CENTRAL, HANEDA, HEATHROW, JFK, PLAZA, SAVOY, TOKYO_STATION } from '../support/places.js';
import { throughBank } from './bank.js';
import { converse } from './conversation.js';
import { attempt, persist } from './requests.js';
import { staffFor } from './staff.js';

export const DISTANT = 30 * DAY;
const TRIPS = [
  [PLAZA, JFK],
  [JFK, GRAND_CENTRAL],
  [SAVOY, HEATHROW],
  [TOKYO_STATION, HANEDA],
];
const TO_THE_END = ['CONFIRMED', 'ASSIGNED', 'EN_ROUTE', 'ARRIVED', 'ON_BOARD', 'COMPLETED'];
const ENDINGS = [
  TO_THE_END,
  TO_THE_END,
  TO_THE_END,
  TO_THE_END,
  ['CONFIRMED', 'ASSIGNED', 'ARRIVED', 'NO_SHOW'],
  ['CONFIRMED', 'CANCELLED'],
];

/** Ways in which the gateway fails one ride for good. */
const CURSES = [
  ['sale', 'capture', 'void'].map((operation) => ({ operation, mode: 'refuse' })),
  [{ operation: 'sale', mode: 'refuse', status: 500 }],
  [{ operation: 'sale', mode: 'decline', code: '91514' }],
  [{ operation: 'capture', mode: 'refuse', status: 500 }],
  [
    { operation: 'sale', mode: 'lose' },
    { operation: 'void', mode: 'refuse' },
  ],
].map((faults) => faults.map((fault) => ({ service: 'braintree', ...fault })));

const ME = { passengerName: null, passengerPhone: null };
const PASSENGERS = [
  ME,
  ME,
  { passengerName: 'Grace Hopper', passengerPhone: '+12125550177' },
  { passengerName: '山田 花子', passengerPhone: '+13125550188' },
];
const MOST_TOLL = 1600;
const STOP = 500;
/** More than any ride's total, in any currency. */
const MISTYPED_TOLL = 694_000;
const AT_A_CHALLENGE = [...Array(6).fill('approve'), 'reject', 'abandon'];

/** `isRecent` makes it a ride now, which the gateway treats like any other. */
export function createStory(world, timetable, rider, dice, { isRecent = false } = {}) {
  const pick = (options) => options[Math.floor(dice() * options.length)];
  const pause = () => sleep(dice() * 40);
  const lead = isRecent ? null : pick([null, null, null, 4 * HOUR, DISTANT]);
  const flight = lead && dice() < 0.4 ? timetable.next(lead) : null;
  const story = {
    rider,
    flight,
    gaps: [],
    bankAnswers: 0,
    wasAskedFee: false,
    id: null,
    booked: false,
    distant: lead === DISTANT,
    prices: [],
    passengers: [],
    written: [],
    answers: [],
    extras: 0,
    stop: 0,
    /** Null where a race decides it. */
    extrasInReview: false,
    refunded: 0,
    waived: 0,
    agreedFee: 0,
    isFeeWaived: false,
    cancelled: false,
    cursed: !isRecent && dice() < 0.02,
  };
  const staff = staffFor(world, story, dice);
  let [claim, isFinished] = [0, false];
  const sent = [];
  function numbered(event) {
    sent.push({ ...event, sequence: sent.length + 1 });
    return sent.at(-1);
  }
  const read = async () => (await persist(() => rider.api('GET', `/reservations/${story.id}`))).body;

  /** The reply, or null if it leaves the outcome unknown. */
  const pay = (occasion, send, decide = () => pick(AT_A_CHALLENGE)) =>
    throughBank(world, { occasion, decide }, (proof) => attempt(() => send(proof)));
  const change = (changes) => (proof) =>
    rider.api('PATCH', `/reservations/${story.id}`, { ...changes, ...proof });

  /** When the lookup fails, the rider goes by their ticket and gives the number alone. */
  async function planByFlight() {
    await flight.listed;
    const [flightNumber, minutes] = [pick(flight.numbers), pick([30, 45])];
    const query = `airport=${flight.destination}&date=${dayAt(flight.landing, flight.timezone)}`;
    const { status, body } = await persist(() => rider.api('GET', `/flights/${flightNumber}?${query}`));
    assert.ok(status === 200 || body.code === 'FLIGHTS_UNAVAILABLE', `${flightNumber} gave ${body.code}`);
    const [arrival, gap] = status === 200 ? [Date.parse(body.arrivalAt), minutes] : [flight.landing, null];
    story.gaps.push(gap);
    return {
      trip: flight.trip,
      time: arrival + minutes * MINUTE,
      details: { flightNumber, minutesAfterLanding: gap },
    };
  }

  /** Gives a quote, and the details that go with it. */
  async function newQuote() {
    const { trip, time, details } = flight
      ? await planByFlight()
      : { trip: pick(TRIPS), time: lead && world.startedAt + lead };
    const [pickup, dropoff] = trip;
    const pickupAt = time && new Date(time).toISOString();
    const { body } = await persist(() => rider.api('POST', '/quotes', { pickup, dropoff, pickupAt }));
    return [body.quotes[CLASS_CODES.indexOf(pick(CLASS_CODES))], details];
  }

  async function book() {
    const [quote, quoted] = await newQuote();
    const passenger = pick(PASSENGERS);
    Object.assign(story, { id: quote.id, prices: [quote], passengers: [passenger] });
    function confirm() {
      const details = { paymentMethodId: pick(rider.cards).id, ...passenger, ...quoted };
      return pay('booking', (proof) => rider.confirm(quote, { ...details, ...proof }));
    }
    const replies = await Promise.all(dice() < 0.2 ? [confirm(), confirm(), confirm()] : [confirm()]);
    if (replies.some((reply) => reply?.status === 200)) return true;
    if (replies.every(Boolean)) return false;
    return (await persist(() => rider.api('POST', `/quotes/${quote.id}/withdraw`))).body.reservation !== null;
  }

  async function edit() {
    const [quote, quoted] = dice() < 0.6 ? await newQuote() : [];
    const passenger = dice() < 0.3 ? pick(PASSENGERS) : undefined;
    const { version } = await read();
    const changes = {
      version,
      quoteId: quote?.id,
      paymentMethodId: pick(rider.cards).id,
      ...passenger,
      ...quoted,
    };
    const reply = await pay('edit', change(changes));
    for (const [field, chosen] of Object.entries({ prices: quote, passengers: passenger })) {
      if (chosen && !reply) story[field].push(chosen);
      if (chosen && reply?.status === 200) story[field] = [chosen];
    }
  }

  async function cancel() {
    let reply = await persist(() => rider.cancel(story, 0));
    if (reply.body.code === 'FEE_CHANGED' && dice() < 0.8) {
      story.agreedFee = reply.body.fee;
      reply = await persist(() => rider.cancel(story, story.agreedFee));
    }
    story.cancelled = reply.status === 200;
  }

  /** A distant flight only slips for now, and meets its fate on the day. */
  const changeFlight = () =>
    story.distant || dice() < 0.5 ? flight.slip(Math.floor(dice() * 25)) : flight.meetFate();

  /** Dispatch repeats some events, and lets some overtake the ones before. */
  async function drive(statuses) {
    const events = statuses.map((status) => numbered({ status }));
    if (statuses.at(-1) === 'COMPLETED' && (story.cursed || dice() < 0.4)) {
      Object.assign(events.at(-1), tollOf(dice() < 0.2 ? MISTYPED_TOLL : usualToll()));
      if (dice() < 0.25) events.push(correction());
    }
    await send(events);
  }

  const usualToll = () => 100 + Math.floor(dice() * (MOST_TOLL - 100));

  function tollOf(amount) {
    claim = amount;
    story.extrasInReview = amount === MISTYPED_TOLL;
    story.extras = story.extrasInReview ? 0 : amount;
    return { extras: [{ kind: 'TOLL', amount }] };
  }

  const correction = () =>
    numbered(tollOf(Math.floor(Math.min(story.extras || Infinity, MOST_TOLL) * dice())));

  /** The desk lowers the toll while dispatch lowers it too, or restates it, perhaps beside a new stop. */
  async function raceOverToll({ mayAdd }) {
    const { status, fare } = await read();
    if (status !== 'COMPLETED' || story.extras === 0 || claim === MISTYPED_TOLL) return;
    story.currency = fare.currency;
    const isLowered = dice() < 0.6;
    if (isLowered) claim = Math.floor(claim * dice());
    if (mayAdd && dice() < 0.4) story.stop = STOP;
    const extras = [
      { kind: 'TOLL', amount: claim },
      ...(story.stop > 0 ? [{ kind: 'STOP', amount: STOP }] : []),
    ];
    const [figure] = await Promise.all([
      staff.lowerToll(story.extras),
      sleep(dice() * 150).then(() => send([numbered({ extras })])),
    ]);
    story.extras = Math.min(story.extras, claim, figure ?? Infinity);
    // A new claim above the desk's figure waits for review, unless the desk had seen it.
    if (claim <= story.extras) story.extrasInReview = false;
    else if (isLowered || story.extrasInReview === null) story.extrasInReview = null;
  }

  /** Some extras are left waiting for good. */
  async function callDesk() {
    const { status, fare } = await read();
    story.currency = fare.currency;
    if (status !== 'COMPLETED') return story.agreedFee > 0 && staff.waiveFee();
    if (story.extrasInReview && dice() < 0.8) await staff.reviewExtras(usualToll());
    else await staff.refund();
  }

  async function send(events) {
    const deliveries = [];
    for (const event of events) {
      const deliver = async (delay) => {
        await sleep(delay);
        assert.equal((await persist(() => world.dispatch(story, event))).status, 200, `${story.id} was lost`);
      };
      if (dice() < 0.15) deliveries.push(deliver(dice() * 100));
      if (dice() < 0.15) deliveries.push(deliver(60));
      else await deliver(dice() * 40);
    }
    await Promise.all(deliveries);
  }

  /** Accepting the ride opens the relay, and the two talk through the rest of it. */
  async function driveAndTalk([accepted, ...rest]) {
    await drive([accepted]);
    await Promise.all([drive(rest), converse(story, dice, (events) => send(events.map(numbered)))]);
  }

  async function finish(ending = () => drive(TO_THE_END.slice(1))) {
    if (isFinished) return;
    isFinished = true;
    await ending();
  }

  return Object.assign(story, {
    read,
    drive,
    finish,
    async begin() {
      story.booked = await book();
      if (!story.booked) return;
      if (story.cursed) await world.curse(story, pick(CURSES));
      const riderActs = [
        flight && dice() < 0.4 && changeFlight,
        dice() < 0.45 && edit,
        dice() < 0.15 && edit,
        dice() < 0.3 && cancel,
      ].filter(Boolean);
      const statuses = story.distant ? ['CONFIRMED'] : pick(ENDINGS);
      const acted = (async () => {
        for (const act of riderActs)
          await pause()
            .then(() => sleep(dice() * 150))
            .then(act);
      })();
      // A visit to the bank outlasts a quick dispatcher, whose first event would end most edits as stale.
      const dispatchLooks = dice() < 0.25 ? acted : sleep(dice() * 150);
      await Promise.all([acted, dispatchLooks.then(() => (dice() < 0.25 ? driveAndTalk : drive)(statuses))]);
      if (!story.distant && dice() < 0.5) await raceOverToll({ mayAdd: true });
      if (!story.distant && (story.extrasInReview || dice() < (story.agreedFee > 0 ? 0.6 : 0.1)))
        await callDesk();
    },
    /** The bank has refused a hold made without the rider. One who is `determined` sees its challenge through. */
    async answerBank({ determined = false } = {}) {
      const { version, paymentMethodId } = await read();
      story.bankAnswers += 1;
      await pay('later hold', change({ version, paymentMethodId }), determined ? () => 'approve' : undefined);
    },
    /** By now the ride's sales have settled, so a corrected toll takes a refund, and the desk's need not wait. */
    async correctLate() {
      if (story.extras > 0 && dice() < 0.4)
        await (dice() < 0.5 ? send([correction()]) : raceOverToll({ mayAdd: false }));
      if (story.booked && !story.distant && !story.isFeeWaived && dice() < 0.08) await callDesk();
    },
    async beginBeforeBackup(ends) {
      story.booked = await book();
      if (!story.booked) return;
      await drive(TO_THE_END.slice(0, -1));
      if (ends) await finish(() => drive(['COMPLETED']));
    },
    /** What a restore of that backup will lose. */
    async goOnAfterBackup() {
      story.currency = (await read()).fare.currency;
      if (!isFinished && dice() < 0.3) {
        await world.fault({ service: 'braintree', operation: 'capture', mode: 'decline', ride: story.id });
        await send([numbered({ status: 'COMPLETED' })]);
        return staff.waiveDebt();
      }
      await finish(() => drive(['COMPLETED']));
      await raceOverToll({ mayAdd: true });
      if (story.extrasInReview || dice() < 0.3) await callDesk();
    },
    resendAll: () => send(sent),
    async cancelForFree() {
      const { status, body } = await persist(() => rider.cancel(story, 0));
      Object.assign(story, { cancelled: status === 200, wasAskedFee: body.code === 'FEE_CHANGED' });
    },
    /** Dispatch charges for the time since its car came. */
    finishAfterWaiting: () =>
      finish(() =>
        send(
          [{ status: 'ON_BOARD' }, { status: 'COMPLETED', extras: [{ kind: 'WAITING', amount: 1500 }] }].map(
            numbered,
          ),
        ),
      ),
  });
}
