import assert from 'node:assert/strict';
import { test } from 'node:test';
import polyline from '@mapbox/polyline';
import { metersBetween } from '../../../sandbox/geometry.js';
import { openSandbox } from './support.js';

const PLAZA = { lat: 40.7646, lng: -73.9743 };
const JFK = { lat: 40.6413, lng: -73.7781 };

const geocode = ({ call, settings }, query) =>
  call('GET', `/geocode/v1/json?${new URLSearchParams({ key: settings.opencage.OPENCAGE_KEY, ...query })}`);

function route({ call, settings }, from, to, headers) {
  const waypoint = ({ lat, lng }) => ({ location: { latLng: { latitude: lat, longitude: lng } } });
  return call(
    'POST',
    '/directions/v2:computeRoutes',
    { origin: waypoint(from), destination: waypoint(to) },
    {
      'x-goog-api-key': settings.routes.GOOGLE_ROUTES_KEY,
      'x-goog-fieldmask': 'routes.distanceMeters,routes.polyline.encodedPolyline',
      ...headers,
    },
  );
}

test('search forgives case, accents, order and punctuation, and knows codes and local names', async (t) => {
  const sandbox = await openSandbox(t);
  for (const [q, expected] of [
    ['jfk', /^John F. Kennedy/],
    ['HOTEL, plaza!', /^The Plaza/],
    ['cafe royal', /^Hotel Café Royal/],
    ['ohare', /^O'Hare/],
    ['350 5th Ave', /^Empire State/],
    ['東京駅', /^Tokyo Station/],
    ['tokyo station', /^Tokyo Station/],
    ['برج خليفة', /^Burj Khalifa/],
    ['1 Infinite Loop', /^1 Infinite Loop, Cupertino, CA 95014, United States of America$/],
  ]) {
    assert.match((await geocode(sandbox, { q })).body.results[0].formatted, expected);
  }
  assert.deepEqual((await geocode(sandbox, { q: 'heathr' })).body.results, []);
});

test('search prefers what is near, and keeps to the limit', async (t) => {
  const { body } = await geocode(await openSandbox(t), {
    q: 'union station',
    proximity: '41.88,-87.63',
    limit: 1,
  });
  assert.deepEqual(
    body.results.map(({ annotations }) => annotations.timezone.name),
    ['America/Chicago'],
  );
});

test('reverse look-up names any point', async (t) => {
  const sandbox = await openSandbox(t);
  const at = async (q) => (await geocode(sandbox, { q })).body.results[0];
  assert.match((await at('40.7646,-73.9743')).formatted, /^The Plaza/);
  assert.match((await at('40.70,-73.80')).formatted, /^Near /);
  assert.equal((await at('0,0')).components.country_code, undefined);
});

test('a bad key or query is refused', async (t) => {
  const sandbox = await openSandbox(t);
  assert.equal((await geocode(sandbox, { q: 'jfk', key: 'wrong' })).status, 401);
  assert.equal((await geocode(sandbox, { q: 'j' })).status, 400);
  assert.equal((await route(sandbox, PLAZA, JFK, { 'x-goog-api-key': 'wrong' })).status, 403);
  assert.equal((await route(sandbox, PLAZA, JFK, { 'x-goog-fieldmask': '' })).status, 400);
});

test('a route joins its ends by a longer way than the straight line, the same each time', async (t) => {
  const sandbox = await openSandbox(t);
  const { body } = await route(sandbox, PLAZA, JFK);
  const [found] = body.routes;
  const points = polyline.decode(found.polyline.encodedPolyline);
  assert.deepEqual(
    [points[0], points.at(-1)],
    [
      [PLAZA.lat, PLAZA.lng],
      [JFK.lat, JFK.lng],
    ],
  );
  const detour = found.distanceMeters / metersBetween(PLAZA, JFK);
  assert.ok(detour > 1.05 && detour < 1.5, `detour of ${detour}`);
  assert.equal(found.duration, undefined, 'the field mask did not ask for it');
  assert.deepEqual((await route(sandbox, PLAZA, JFK)).body, body);
});

test('no road crosses an ocean', async (t) => {
  assert.deepEqual((await route(await openSandbox(t), PLAZA, { lat: 51.47, lng: -0.45 })).body, {});
});
