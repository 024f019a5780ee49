import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { Webhook } from 'standardwebhooks';
import { nextOrder } from '../../../sandbox/dispatch/itinerary.js';
import { metersBetween } from '../../../sandbox/geometry.js';
import { openSandbox, temporaryFolder, until } from './support.js';

const ID = '01a1f3c2-7b10-7c55-9e02-5d1f0c9b44a0';
const RIDE = {
  type: 'ON_DEMAND',
  market: 'new-york',
  classCode: 'SUV',
  pickup: { lat: 40.7646, lng: -73.9743 },
  dropoff: { lat: 40.6413, lng: -73.7781 },
  pickupAt: '2027-02-12T13:00:00.000Z',
};

const AIRPORT_RIDE = {
  ...RIDE,
  type: 'PRE_ARRANGED',
  flight: { number: 'BA117', state: 'EXPECTED' },
  meeting: { terminal: 'Terminal 8', instructions: 'By the café.', signName: 'Grace Hopper' },
};

/** Plays the API: keeps each correctly signed event, and answers as `api.reply` says. */
async function playApi(t, sandbox) {
  const webhook = new Webhook(sandbox.settings.dispatch.DISPATCH_SECRET);
  const api = { events: [], reply: [200, { status: 'REQUESTED' }] };
  const server = createServer(async (request, response) => {
    api.events.push({
      id: request.headers['webhook-id'],
      ...webhook.verify(await text(request), request.headers),
    });
    response.writeHead(api.reply[0]).end(JSON.stringify(api.reply[1]));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  sandbox.addApiUrl(`http://127.0.0.1:${server.address().port}`);
  return api;
}

function tell({ call, settings }, message, sentAt = new Date()) {
  const body = JSON.stringify({
    type: 'ride.requested',
    reservationId: ID,
    sequence: 1,
    ride: RIDE,
    ...message,
  });
  return call('POST', new URL(settings.dispatch.DISPATCH_URL).pathname, body, {
    'webhook-id': 'message',
    'webhook-timestamp': String(Math.floor(sentAt / 1000)),
    'webhook-signature': new Webhook(settings.dispatch.DISPATCH_SECRET).sign('message', sentAt, body),
  });
}

test('unsigned and stale messages are refused', async (t) => {
  const sandbox = await openSandbox(t);
  assert.equal((await sandbox.call('POST', '/dispatch-messages', { reservationId: ID })).status, 401);
  assert.equal((await tell(sandbox, {}, new Date(Date.now() - 600_000))).status, 401);
  assert.deepEqual(await sandbox.read('/dispatch'), []);
});

test('the highest message wins, and a cancellation is final', async (t) => {
  const sandbox = await openSandbox(t);
  const edited = { ...RIDE, classCode: 'VAN' };
  await tell(sandbox, { type: 'ride.updated', sequence: 2, ride: edited });
  await tell(sandbox, { type: 'ride.cancelled', sequence: 3, ride: undefined, reason: 'RIDER' });
  await tell(sandbox, {});
  assert.deepEqual(await sandbox.read(`/dispatch/${ID}`), {
    reservationId: ID,
    status: 'CANCELLED',
    sequence: 3,
    ride: edited,
    reason: 'RIDER',
    messages: [],
    texts: [],
  });
});

test("an order becomes one signed event, and returns the API's answer", async (t) => {
  const sandbox = await openSandbox(t);
  const order = (body) => sandbox.call('POST', `/dispatch/${ID}`, body);
  const status = async () => (await sandbox.read(`/dispatch/${ID}`)).status;
  assert.equal((await order({ sequence: 1 })).status, 502);
  const api = await playApi(t, sandbox);
  await tell(sandbox, {});

  await order({ status: 'ASSIGNED', assignment: { plate: 'MINE' } });
  const { sequence, assignment } = api.events[0];
  assert.deepEqual([sequence, assignment.plate, assignment.backgroundCheckVerified], [2, 'MINE', true]);
  assert.match(assignment.vehicleModel, /Escalade|Navigator/);
  assert.ok(assignment.chauffeurPhotoUrl.length < 8000);

  await order({ status: 'CONFIRMED', backgroundCheckVerified: false });
  assert.equal(api.events[1].assignment.backgroundCheckVerified, false);
  api.reply = [422, { code: 'INVALID' }];
  assert.deepEqual(await order({ status: 'COMPLETED' }), { status: 422, body: { code: 'INVALID' } });
  assert.equal(await status(), 'ASSIGNED');
  api.reply = [200, { status: 'CANCELLED' }];
  await order({ status: 'EN_ROUTE' });
  assert.equal(await status(), 'CANCELLED');
});

test('the autopilot repeats an event until it is acknowledged, across a restart', async (t) => {
  const options = { dispatch: 'auto', dataDir: temporaryFolder(t) };
  const first = await openSandbox(t, options);
  const failing = await playApi(t, first);
  failing.reply = [503, {}];
  await tell(first, {});
  await until(() => failing.events.length > 0);
  await first.close();

  const second = await openSandbox(t, options);
  const api = await playApi(t, second);
  await until(async () => (await second.read(`/dispatch/${ID}`)).status === 'CONFIRMED');
  assert.deepEqual(api.events[0], failing.events[0]);
});

test('accepting or assigning a ride opens its relay, unless told not to', async (t) => {
  const sandbox = await openSandbox(t);
  const api = await playApi(t, sandbox);
  async function eventFor(order) {
    await sandbox.call('POST', `/dispatch/${ID}`, order);
    return api.events.at(-1);
  }
  for (const [index, market] of ['new-york', 'los-angeles', 'chicago', 'london', 'tokyo'].entries()) {
    await tell(sandbox, { sequence: index + 1, ride: { ...RIDE, market } });
    const { relay } = await eventFor({ status: 'CONFIRMED' });
    assert.deepEqual([isValidPhoneNumber(relay.phone), relay.messages], [true, true], market);
  }
  assert.equal((await eventFor({ status: 'ASSIGNED' })).relay.messages, true);
  assert.equal('relay' in (await eventFor({ status: 'ASSIGNED', relay: false })), false);
  assert.equal('relay' in (await eventFor({ status: 'EN_ROUTE' })), false);
  assert.deepEqual((await eventFor({ relay: { phone: null } })).relay, { phone: null });
  assert.deepEqual((await eventFor({ message: 'At door 4' })).message, { text: 'At door 4' });
});

test('the dispatcher follows its own second thoughts, and a ride that the desk has ended', async (t) => {
  const sandbox = await openSandbox(t);
  const api = await playApi(t, sandbox);
  async function after(order) {
    await sandbox.call('POST', `/dispatch/${ID}`, order);
    return sandbox.read(`/dispatch/${ID}`);
  }
  await tell(sandbox, {});
  await after({ status: 'ASSIGNED' });
  assert.equal((await after({ assignment: null })).status, 'CONFIRMED');
  assert.equal(api.events.at(-1).assignment, null);

  const pickupAt = '2027-02-12T13:20:00.000Z';
  assert.equal((await after({ pickupAt })).ride.pickupAt, pickupAt);
  assert.equal(api.events.at(-1).pickupAt, pickupAt);

  api.reply = [200, { status: 'COMPLETED' }];
  assert.equal((await after({ position: RIDE.pickup })).status, 'COMPLETED');
  assert.deepEqual(api.events.at(-1).position, RIDE.pickup);
});

const write = (sandbox, id, text) =>
  tell(sandbox, { type: 'ride.message', sequence: undefined, ride: undefined, message: { id, text } });

test("a rider's message is kept once, and leaves the ride's sequence alone", async (t) => {
  const sandbox = await openSandbox(t);
  await tell(sandbox, {});
  for (const id of ['first', 'second', 'first']) await write(sandbox, id, `My ${id}`);
  const { messages, sequence } = await sandbox.read(`/dispatch/${ID}`);
  assert.deepEqual([messages, sequence], [[{ text: 'My first' }, { text: 'My second' }], 1]);
});

test('the automatic chauffeur answers a message until acknowledged, across a restart', async (t) => {
  const options = { dispatch: 'auto', dataDir: temporaryFolder(t) };
  const first = await openSandbox(t, options);
  const failing = await playApi(t, first);
  failing.reply = [503, {}];
  await write(first, 'only', 'I left my umbrella');
  await until(() => failing.events.length > 0);
  await first.close();

  const api = await playApi(t, await openSandbox(t, options));
  await until(() => api.events.length > 0);
  assert.match(api.events[0].message.text, /^Thank you/);
  assert.deepEqual(api.events[0], failing.events[0]);
});

test('a guest is texted at each step, and a rider who travels is not', async (t) => {
  const printed = [];
  const sandbox = await openSandbox(t, { onText: (each) => printed.push(each) });
  await playApi(t, sandbox);
  const order = (body) => sandbox.call('POST', `/dispatch/${ID}`, body);
  const [GRACE, ALAN] = ['+12125550177', '+12125550188'];
  const own = {
    ...RIDE,
    type: 'PRE_ARRANGED',
    pickup: { ...RIDE.pickup, address: 'The Plaza' },
    dropoff: { ...RIDE.dropoff, address: 'JFK' },
    pickupTimezone: 'America/New_York',
    booker: { name: 'Ada' },
    passengerPhone: '+12125550123',
  };
  const later = { ...own, forGuest: true, pickupAt: '2027-02-12T14:00:00.000Z' };
  await tell(sandbox, { ride: own });
  await order({ status: 'CONFIRMED' });
  await tell(sandbox, { sequence: 2, ride: { ...own, forGuest: true, passengerPhone: GRACE } });
  await tell(sandbox, { sequence: 3, ride: { ...later, passengerPhone: GRACE } });
  await tell(sandbox, { sequence: 4, ride: { ...later, passengerPhone: ALAN } });
  await order({ status: 'ASSIGNED', backgroundCheckVerified: false });
  const assignment = { chauffeurFirstName: 'Marcus', vehicleMake: 'Audi', vehicleModel: 'A8', plate: 'T1' };
  await order({ status: 'ARRIVED', assignment, extras: [{ kind: 'TOLL', amount: 694 }] });
  const cancellation = { type: 'ride.cancelled', sequence: 5, ride: undefined, reason: 'RIDER' };
  await tell(sandbox, cancellation);
  await tell(sandbox, cancellation);

  assert.deepEqual(
    printed.map(({ to, text }) => [to, text]),
    [
      [GRACE, 'Ada has booked you a car on Fri 12 Feb at 08:00, from The Plaza to JFK.'],
      [GRACE, 'Your ride has changed. The car comes on Fri 12 Feb at 09:00, from The Plaza to JFK.'],
      [GRACE, 'The car that Ada booked is no longer for you.'],
      [ALAN, 'Ada has booked you a car on Fri 12 Feb at 09:00, from The Plaza to JFK.'],
      [ALAN, 'You have a chauffeur.'],
      [ALAN, 'Your car is waiting at The Plaza. Look for Marcus in the Audi A8, plate T1.'],
      [ALAN, 'The car that Ada booked for you is cancelled.'],
    ],
  );
  assert.deepEqual((await sandbox.read(`/dispatch/${ID}`)).texts, printed);
});

test("a guest's texts carry their link and where to meet, and follow the flight", async (t) => {
  const sandbox = await openSandbox(t);
  await playApi(t, sandbox);
  const ride = {
    ...AIRPORT_RIDE,
    pickup: { ...RIDE.pickup, address: 'JFK' },
    dropoff: { ...RIDE.dropoff, address: 'The Plaza' },
    pickupTimezone: 'America/New_York',
    booker: { name: 'Ada' },
    forGuest: true,
    passengerPhone: '+12125550177',
    shareUrl: 'https://cars.example/r/one',
  };
  const late = { ...ride, pickupAt: '2027-02-12T14:00:00.000Z', shareUrl: null };
  await tell(sandbox, { ride });
  await sandbox.call('POST', `/dispatch/${ID}`, { status: 'CONFIRMED' });
  await tell(sandbox, { sequence: 2, ride: { ...ride, flight: { number: 'BA117', state: 'LANDED' } } });
  await tell(sandbox, { sequence: 3, ride: late });
  await tell(sandbox, { sequence: 4, ride: { ...late, shareUrl: 'https://cars.example/r/two' } });

  const where = 'from JFK to The Plaza. Meet at Terminal 8. By the café. The sign says Grace Hopper.';
  assert.deepEqual(
    (await sandbox.read(`/dispatch/${ID}`)).texts.map(({ text }) => text),
    [
      `Ada has booked you a car on Fri 12 Feb at 08:00, ${where} Follow the car at https://cars.example/r/one`,
      `Your ride has changed. The car comes on Fri 12 Feb at 09:00, ${where}`,
      'Your ride has a new link. Follow the car at https://cars.example/r/two',
    ],
  );
});

/** Every order of a ride, stepped through in two-second ticks. */
function itineraryOf(ride, start) {
  const orders = [];
  const state = { reservationId: ID, status: 'REQUESTED', ride, since: start };
  for (let now = start; state.status !== 'COMPLETED'; now += 2000) {
    const order = nextOrder(state, now - state.since, now);
    if (order) orders.push({ ...order, now });
    if (order?.status) Object.assign(state, { status: order.status, since: now });
  }
  return orders;
}

test('an on-demand ride is driven to its pickup and drop-off within three minutes', () => {
  const orders = itineraryOf(RIDE, 0);
  assert.deepEqual(
    orders.flatMap(({ status }) => status ?? []),
    ['CONFIRMED', 'ASSIGNED', 'EN_ROUTE', 'ARRIVED', 'ON_BOARD', 'COMPLETED'],
  );
  const { position } = orders.find(({ status }) => status === 'ARRIVED');
  assert.ok(metersBetween(position, RIDE.pickup) < 2);
  assert.equal(position.etaMinutes, 0);
  assert.ok(metersBetween(orders.at(-2).position, RIDE.dropoff) < 1000);
  assert.ok(orders.at(-1).now <= 180_000);
});

test('a pre-arranged ride is confirmed at once, and its car arrives on time', () => {
  const pickupAt = Date.parse(RIDE.pickupAt);
  const start = pickupAt - 2 * 3_600_000;
  const orders = itineraryOf({ ...RIDE, type: 'PRE_ARRANGED' }, start);
  const timeOf = (wanted) => orders.find(({ status }) => status === wanted).now;
  assert.equal(timeOf('CONFIRMED'), start + 2000);
  assert.equal(timeOf('ARRIVED'), pickupAt);
});

test('at an airport the chauffeur says where to meet, and goes by the flight', () => {
  const pickupAt = Date.parse(RIDE.pickupAt);
  const after = (status, state, now = pickupAt) =>
    nextOrder({ reservationId: ID, status, ride: { ...AIRPORT_RIDE, flight: { state } } }, 60_000, now);
  assert.equal(after('ASSIGNED', 'EXPECTED').status, 'EN_ROUTE');
  assert.equal(after('ASSIGNED', 'CANCELLED').status, undefined);
  assert.match(after('EN_ROUTE', 'LANDED').message, /Terminal 8, with a sign for Grace Hopper/);
  assert.equal(after('ARRIVED', 'EXPECTED').status, undefined);
  assert.equal(after('ARRIVED', 'LANDED', pickupAt - 60_000).status, undefined);
  assert.equal(after('ARRIVED', 'LANDED').status, 'ON_BOARD');
});
