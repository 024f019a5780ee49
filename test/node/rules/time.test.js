import fc from 'fast-check';
import moment from 'moment-timezone';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../src/shared/rules/limits.js';
import { instantsAt, wallClockAt } from '../../../src/shared/rules/localTime.js';
import {
  distanceKm,
  distanceProblem,
  isQuoteExpired,
  pickupTimeProblem,
} from '../../../src/shared/rules/trip.js';
import { forAll } from '../../support/property.js';

const NOW = Date.parse('2027-01-05T12:00:00Z');
const ahead = (ms) => new Date(NOW + ms).toISOString();

test('a Tokyo time is stored in UTC and shown as it was chosen', () => {
  assert.deepEqual(instantsAt('2027-02-12T08:00', 'Asia/Tokyo'), ['2027-02-11T23:00:00.000Z']);
  assert.equal(wallClockAt('2027-02-11T23:00:00Z', 'Asia/Tokyo'), '2027-02-12T08:00');
});

test('a skipped time has no instant, and a repeated one has two', () => {
  assert.deepEqual(instantsAt('2027-03-14T02:30', 'America/New_York'), []);
  assert.deepEqual(instantsAt('2027-10-31T01:30', 'Europe/London'), [
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ]);
  assert.deepEqual(instantsAt('2027-02-30T08:00', 'Asia/Tokyo'), []);
});

test('an unknown zone is an error, not UTC', () => {
  assert.throws(() => instantsAt('2027-02-12T08:00', 'Asia/Tokio'), /Asia\/Tokio/);
  assert.throws(() => wallClockAt(NOW, 'Asia/Tokio'), /Asia\/Tokio/);
});

test('every instant is found again from its wall clock, around clock changes too', () => {
  const zones = fc.constantFrom('America/New_York', 'Europe/London', 'Asia/Tokyo', 'Australia/Lord_Howe');
  const changes = fc.constantFrom(
    '2027-03-14T07:00Z',
    '2027-11-07T06:00Z',
    '2027-10-31T01:00Z',
    '2027-04-03T15:00Z',
  );
  forAll(zones, changes, fc.integer({ min: -200, max: 200 }), (zone, change, minutes) => {
    const instant = new Date(Date.parse(change) + minutes * MINUTE).toISOString();
    const wallClock = wallClockAt(instant, zone);
    assert.equal(wallClock, moment.tz(instant, zone).format('YYYY-MM-DDTHH:mm'));
    assert.ok(instantsAt(wallClock, zone).includes(instant));
  });
});

test('a pickup may be from exactly 60 minutes to exactly 365 days ahead', () => {
  const leads = [60 * MINUTE - 1, 60 * MINUTE, 365 * DAY, 365 * DAY + 1];
  assert.deepEqual(
    leads.map((lead) => pickupTimeProblem(ahead(lead), NOW)),
    ['PICKUP_TOO_SOON', null, null, 'PICKUP_TOO_FAR'],
  );
  assert.equal(pickupTimeProblem(null, NOW), null);
});

test('a quote holds until its last instant', () => {
  assert.equal(isQuoteExpired({ expiresAt: ahead(0) }, NOW), false);
  assert.equal(isQuoteExpired({ expiresAt: ahead(-1) }, NOW), true);
});

test('places under 0.3 km apart are refused, across the date line too', () => {
  assert.equal(distanceProblem({ lat: 40, lng: -74 }, { lat: 40.00269, lng: -74 }), 'TOO_CLOSE');
  assert.equal(distanceProblem({ lat: 40, lng: -74 }, { lat: 40.00271, lng: -74 }), null);
  assert.equal(distanceProblem({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }), 'TOO_CLOSE');
  assert.equal(Math.round(distanceKm({ lat: 40.6413, lng: -73.7781 }, { lat: 51.47, lng: -0.4543 })), 5540);
});
