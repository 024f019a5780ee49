import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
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
