import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { openSandbox, temporaryFolder, until } from './support.js';

const NO_EVENTS = Object.fromEntries(
  'arrival cancelled departure diverted filed out off on in hold_start hold_end'
    .split(' ')
    .map((name) => [name, false]),
);
const EVENTS = { ...NO_EVENTS, departure: true, arrival: true, cancelled: true, diverted: true };
const BA178 = { ident: 'BA178', destination: 'LHR', scheduledIn: '2031-03-11T07:30:00Z' };
const TONIGHT = 'ident_type=designator&start=2031-03-10T12:00:00Z&end=2031-03-11T12:00:00Z';

/** A sandbox at noon on 10 March 2031. */
async function openAeroApi(t, options) {
  const sandbox = await openSandbox(t, options);
  const key = { 'x-apikey': sandbox.settings.aeroapi.AEROAPI_KEY };
  const travelTo = (time) => sandbox.call('POST', '/clock', { offsetMs: Date.parse(time) - Date.now() });
  await travelTo('2031-03-10T12:00:00Z');
  const ask = (method, path, body) => sandbox.call(method, `/aeroapi${path}`, body, key);
  return {
    ...sandbox,
    ask,
    travelTo,
    tonight: async (ident) => (await ask('GET', `/flights/${ident}?${TONIGHT}`)).body.flights,
    tell: (news) => sandbox.call('POST', '/flights', { ...BA178, ...news }),
    fault: (rule) => sandbox.call('POST', '/faults', { service: 'aeroapi', times: 1, ...rule }),
  };
}

async function openReceiver(t) {
  const heard = [];
  const app = Fastify({ forceCloseConnections: true });
  app.post('/alerts', async ({ body }) => heard.push(`${body.alert_id} ${body.event_code}`));
  t.after(() => app.close());
  return { heard, url: `${await app.listen({ host: '127.0.0.1', port: 0 })}/alerts` };
}

test('an overnight flight is found by any of its numbers and by its id, and lands with the clock', async (t) => {
  const { ask, tonight, travelTo } = await openAeroApi(t);
  const [flight, ...others] = await tonight('BA178');
  assert.deepEqual(
    [others, flight.ident, flight.origin.code_iata, flight.terminal_destination, flight.actual_in],
    [[], 'BAW178', 'JFK', '5', null],
  );
  assert.deepEqual([flight.scheduled_out, flight.scheduled_in], ['2031-03-11T00:30:00Z', BA178.scheduledIn]);
  for (const ident of ['BAW178', 'AA6140', 'AAL6140']) assert.deepEqual(await tonight(ident), [flight]);
  assert.equal((await ask('GET', `/operators/${flight.operator}`)).body.shortname, 'British Airways');
  assert.deepEqual(await tonight('BA9999'), []);
  assert.deepEqual((await ask('GET', '/flights/BA178')).body.flights, [], 'read as a tail number');

  await travelTo('2031-03-11T07:31:00Z');
  const { body } = await ask('GET', `/flights/${flight.fa_flight_id}?ident_type=fa_flight_id`);
  assert.equal(body.flights[0].actual_in, BA178.scheduledIn);
});

test('one flight is always late, one cancelled, and one diverted under a single id', async (t) => {
  const { tonight } = await openAeroApi(t);
  assert.equal((await tonight('IB3166'))[0].arrival_delay, 3000);
  assert.equal((await tonight('LH920'))[0].cancelled, true);
  const [leg, original] = await tonight('AF1280');
  assert.deepEqual(
    [leg.destination.code_iata, leg.diverted, original.destination.code_iata, original.diverted],
    ['MAN', false, 'LHR', true],
  );
  assert.equal(leg.fa_flight_id, original.fa_flight_id);
});

test('schedules keep local times for a year, 15 a page, with no id until the flight is near', async (t) => {
  const { ask } = await openAeroApi(t);
  const { body } = await ask('GET', '/schedules/2031-03-11/2031-04-01?airline=AAL&flight_number=6140');
  const rest = (await ask('GET', body.links.next)).body;
  const [first, last] = [body.scheduled[0], rest.scheduled.at(-1)];
  assert.deepEqual([body.scheduled.length, rest.scheduled.length, rest.links], [15, 7, null]);
  assert.deepEqual([first.ident_iata, first.actual_ident, first.destination], ['AA6140', 'BAW178', 'EGLL']);
  assert.match(first.fa_flight_id, /^BAW178-/);
  assert.deepEqual([last.scheduled_in, last.fa_flight_id], ['2031-04-01T06:30:00Z', null]);

  const nextYear = '/schedules/2032-03-09/2032-03-10?origin=LHR&destination=RJTT';
  const identsOf = async (path) => (await ask('GET', path)).body.scheduled.map((row) => row.ident_iata);
  assert.deepEqual(await identsOf(nextYear), ['JL44', 'BA4603']);
  assert.deepEqual(await identsOf(`${nextYear}&include_codeshares=false`), ['JL44']);
});

test('what the service refuses is refused in its words', async (t) => {
  const { ask, call, fault } = await openAeroApi(t);
  for (const [status, method, path, body] of [
    [400, 'GET', '/flights/BA178?ident_type=designator&end=2031-03-13'],
    [400, 'GET', '/flights/BA178?ident_type=designator&start=2031-02-28'],
    [400, 'GET', '/flights/BA178?ident_type=designator&start=soon'],
    [400, 'GET', '/flights/BA178?ident_type=designator&max_pages=0'],
    [400, 'GET', '/flights/BA178?ident_type=fa_flight_id'],
    [400, 'GET', '/schedules/2032-03-10/2032-03-11'],
    [400, 'GET', '/schedules/2030-12-01/2030-12-02'],
    [400, 'GET', '/schedules/2031-04-01/2031-04-23'],
    [400, 'GET', '/schedules/2031-04-01/2031-04-02?flight_number=178A'],
    [400, 'POST', '/alerts', { ident: 'BA178', events: EVENTS }],
    [400, 'PUT', '/alerts/endpoint', { url: 'nowhere' }],
    [404, 'GET', '/operators/ZZ'],
    [404, 'DELETE', '/alerts/1'],
  ]) {
    const reply = await ask(method, path, body);
    assert.deepEqual([reply.status, reply.body.status], [status, status], path);
    assert.deepEqual(Object.keys(reply.body), ['title', 'reason', 'detail', 'status']);
  }
  assert.equal((await call('GET', `/aeroapi/flights/BA178?${TONIGHT}`)).status, 401);
  await fault({ mode: 'refuse', status: 429 });
  assert.equal((await ask('GET', `/flights/BA178?${TONIGHT}`)).body.reason, 'TOO_MANY_REQUESTS');
});

test("a change keeps the flight's id and details, and takes the place of that day's flight", async (t) => {
  const { ask, tell, tonight } = await openAeroApi(t);
  const [before] = await tonight('BA178');
  await tell({ ident: 'AA6140', estimatedIn: '2031-03-11T09:00:00Z' });
  await tell({ scheduledIn: '2031-03-11T08:00:00Z', estimatedIn: '2031-03-11T09:10:00Z', terminal: '3' });
  assert.deepEqual(
    (await tonight('AA6140')).map((each) => [
      each.fa_flight_id,
      each.estimated_in,
      each.terminal_destination,
    ]),
    [[before.fa_flight_id, '2031-03-11T09:10:00Z', '3']],
  );

  await tell({ scheduledIn: '2031-03-20T22:00:00Z' });
  const { body } = await ask('GET', '/schedules/2031-03-20/2031-03-22?airline=BA&flight_number=178');
  assert.deepEqual(
    body.scheduled.map((row) => row.scheduled_in),
    ['2031-03-20T22:00:00Z'],
  );
});

test('alerts tell of the flights and events that they ask for, until deleted', async (t) => {
  const { ask, tell, travelTo, fault } = await openAeroApi(t);
  const { heard, url } = await openReceiver(t);
  await ask('PUT', '/alerts/endpoint', { url });
  // It leaves New York on the evening of the 10th.
  const alert = {
    ident: 'BAW178',
    destination: 'LHR',
    start: '2031-03-10',
    end: '2031-03-10',
    events: EVENTS,
  };
  for (const changes of [
    { target_url: url },
    { events: { ...NO_EVENTS, cancelled: true } },
    { start: '2031-03-11', end: '2031-03-11' },
    { destination: 'LGW' },
    { ident: 'ZZ1' },
  ])
    assert.equal((await ask('POST', '/alerts', { ...alert, ...changes })).status, 201);

  await tell({ cancelled: true });
  assert.deepEqual(heard.splice(0).sort(), ['1 cancelled', '2 cancelled']);
  await fault({ operation: 'callback', mode: 'lose' });
  await tell({ diverted: true });
  await tell({ estimatedIn: '2031-03-11T08:00:00Z' });
  await tell({ ident: 'ZZ1', scheduledOut: '2031-03-10T20:00:00Z' });
  assert.deepEqual(heard.splice(0), ['1 change', '5 change']);

  assert.equal((await ask('DELETE', '/alerts/5')).status, 204);
  await travelTo('2031-03-11T08:00:00Z');
  await until(() => heard.length > 0);
  assert.deepEqual(heard, ['1 arrival']);
});

test('flights, alerts and the count of calls outlive a restart, lost replies included', async (t) => {
  const dataDir = temporaryFolder(t);
  const { heard, url } = await openReceiver(t);
  const first = await openAeroApi(t, { dataDir });
  await first.tell({ terminal: '3' });
  await first.ask('PUT', '/alerts/endpoint', { url });
  await first.fault({ operation: 'alerts', mode: 'lose' });
  await assert.rejects(first.ask('POST', '/alerts', { ident: 'BA178', events: EVENTS }));
  await first.close();

  const { ask, tell, tonight, read } = await openAeroApi(t, { dataDir });
  const [flight] = await tonight('AA6140');
  assert.equal(flight.terminal_destination, '3');
  await tell({ cancelled: true });
  assert.deepEqual(heard, ['1 cancelled']);

  await ask('GET', `/flights/${flight.fa_flight_id}?ident_type=fa_flight_id`);
  await ask('GET', '/schedules/2031-04-01/2031-04-02?airline=BA&flight_number=178');
  await ask('DELETE', '/alerts/1');
  await tonight('VS4');
  assert.deepEqual(
    (await read('/flights/calls?ident=BA178')).map(({ method }) => method),
    ['POST', 'GET', 'GET', 'GET', 'DELETE'],
  );
  assert.equal((await read('/flights/calls')).length, 7);
});
