// One ride's life, as its rider and dispatch live it. The story notes only what they were told and
// agreed to, so that the audit does not take the server's word for anything.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR } from '../../src/shared/rules/limits.js';
import { CLASS_CODES } from '../../src/shared/rules/vehicleClasses.js';
import { GRAND_CENTRAL, HANEDA, HEATHROW, JFK, PLAZA, SAVOY, TOKYO_STATION } from '../support/places.js';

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

/** When each request that got no answer was sent. */
export const unanswered = [];

/** The reply, or null if it leaves the outcome unknown. */
async function attempt(send) {
  const sentAt = Date.now();
  const reply = await send().catch(() => null);
  assert.notEqual(reply?.status, 500, 'the server failed');
  if (reply && reply.status !== 502 && reply.body.code !== 'UNAVAILABLE') return reply;
  unanswered.push(sentAt);
  return null;
}

export async function persist(send) {
  for (let tries = 0; tries < 600; tries += 1) {
    const reply = await attempt(send);
    if (reply && reply.status !== 429) return reply;
    await sleep(200);
  }
  throw new Error('the server did not come back');
}

export function createStory(world, rider, dice) {
  const pick = (options) => options[Math.floor(dice() * options.length)];
  const pause = () => sleep(dice() * 40);
  const lead = pick([null, null, null, 3 * HOUR, DISTANT]);
  const story = {
    rider,
    id: null,
    booked: false,
    distant: lead === DISTANT,
    prices: [],
    extras: 0,
    agreedFee: 0,
    cancelled: false,
    cursed: dice() < 0.02,
  };
  let sequence = 0;

  async function newQuote() {
    const [pickup, dropoff] = pick(TRIPS);
    const pickupAt = lead && new Date(world.startedAt + lead).toISOString();
    const { body } = await persist(() => rider.api('POST', '/quotes', { pickup, dropoff, pickupAt }));
    return body.quotes[CLASS_CODES.indexOf(pick(CLASS_CODES))];
  }

  async function book() {
    const quote = await newQuote();
    Object.assign(story, { id: quote.id, prices: [quote] });
    const confirm = () => attempt(() => rider.confirm(quote, { paymentMethodId: pick(rider.cards).id }));
    const replies = await Promise.all(dice() < 0.2 ? [confirm(), confirm(), confirm()] : [confirm()]);
    if (replies.some((reply) => reply?.status === 200)) return true;
    if (replies.every(Boolean)) return false;
    return (await persist(() => rider.api('POST', `/quotes/${quote.id}/withdraw`))).body.reservation !== null;
  }

  async function edit() {
    const quote = dice() < 0.6 ? await newQuote() : undefined;
    const { version } = (await persist(() => rider.api('GET', `/reservations/${story.id}`))).body;
    const changes = { version, quoteId: quote?.id, paymentMethodId: pick(rider.cards).id };
    const reply = await attempt(() => rider.api('PATCH', `/reservations/${story.id}`, changes));
    if (quote && !reply) story.prices.push(quote);
    if (quote && reply?.status === 200) story.prices = [quote];
  }

  async function cancel() {
    let reply = await persist(() => rider.cancel(story, 0));
    if (reply.body.code === 'FEE_CHANGED' && dice() < 0.8) {
      story.agreedFee = reply.body.fee;
      reply = await persist(() => rider.cancel(story, story.agreedFee));
    }
    story.cancelled = reply.status === 200;
  }

  /** Dispatch repeats some events, and lets some overtake the ones before. */
  async function drive(statuses) {
    const events = statuses.map((status) => ({ status, sequence: (sequence += 1) }));
    if (statuses.at(-1) === 'COMPLETED' && (story.cursed || dice() < 0.4)) {
      Object.assign(events.at(-1), tollOf(100 + Math.floor(dice() * 1500)));
      if (dice() < 0.25) events.push(correction());
    }
    await send(events);
  }

  function tollOf(amount) {
    story.extras = amount;
    return { extras: [{ kind: 'TOLL', amount }] };
  }

  const correction = () => ({ ...tollOf(Math.floor(story.extras * dice())), sequence: (sequence += 1) });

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

  return Object.assign(story, {
    async begin() {
      story.booked = await book();
      if (!story.booked) return;
      if (story.cursed) await world.curse(story, pick(CURSES));
      const riderActs = [dice() < 0.45 && edit, dice() < 0.15 && edit, dice() < 0.3 && cancel].filter(
        Boolean,
      );
      const statuses = story.distant ? ['CONFIRMED'] : pick(ENDINGS);
      await Promise.all([
        sleep(dice() * 150).then(() => drive(statuses)),
        (async () => {
          for (const act of riderActs)
            await pause()
              .then(() => sleep(dice() * 150))
              .then(act);
        })(),
      ]);
    },
    /** By now the toll has settled, so a correction takes a refund. */
    correctLate: () => story.extras > 0 && dice() < 0.3 && send([correction()]),
    finish: () => drive(TO_THE_END.slice(1)),
  });
}
