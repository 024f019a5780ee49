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

test('results come in the language asked for, whichever they were typed in', async (t) => {
  const sandbox = await openSandbox(t);
  for (const [q, language, expected] of [
    ['haneda', 'ja', '羽田空港, 〒144-0041 東京都大田区, 日本'],
    ['羽田空港', 'en', 'Haneda Airport, Ōta, Tokyo 144-0041, Japan'],
    ['パークハイアット東京', 'ja-JP', 'パーク ハイアット 東京, 〒163-1055 東京都新宿区西新宿3-7-1-2, 日本'],
    ['東京', 'ja', '東京, 日本'],
    ['35.69,139.80', 'ja', '浅草寺付近, 東京, 日本'],
    ['aeropuerto de heathrow', 'es-US', 'Aeropuerto de Heathrow, London TW6 1EW, Reino Unido'],
    ['savoy', 'es', 'The Savoy, Strand, London WC2R 0EZ, Reino Unido'],
    ['savoy', 'fr', 'The Savoy, Strand, London WC2R 0EZ, United Kingdom'],
  ]) {
    assert.equal((await geocode(sandbox, { q, language })).body.results[0].formatted, expected);
  }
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
