import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noShowFee } from '../../../server/features/rides/deadlines.js';
import { cancellationFee, deadlinesFor, editProblem } from '../../../src/shared/rules/changes.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { canMove, isOpen, JOURNEY } from '../../../src/shared/rules/status.js';
import { forAll } from '../../support/property.js';

const PICKUP = '2027-02-12T13:00:00.000Z';
const BASE = 3500;
const at = (minutes, ms = 0) => Date.parse(PICKUP) + minutes * MINUTE + ms;
const ride = (type, status, { arrived, assignment = {} } = {}) => ({
  type,
  status,
  assignment,
  flightNumber: null,
  details: { flightNumber: null },
  schedule: { pickupAt: PICKUP, waitsFrom: PICKUP, freeWaitingMinutes: 15, awaited: null },
  dispatch: { assignment },
  bill: { fare: { baseFare: BASE } },
  deadlines: deadlinesFor(type, PICKUP),
  timeline: arrived === undefined ? {} : { ARRIVED: new Date(at(arrived)).toISOString() },
  fare: { baseFare: BASE },
});

for (const [situation, terms, now, fee] of [
  ['exactly 60 minutes ahead', ride('PRE_ARRANGED', 'ASSIGNED'), at(-60), 0],
  ['just inside 60 minutes', ride('PRE_ARRANGED', 'CONFIRMED'), at(-60, 1), BASE],
  ['still REQUESTED', ride('PRE_ARRANGED', 'REQUESTED'), at(-40), 0],
  ['a car almost 15 minutes late', ride('PRE_ARRANGED', 'EN_ROUTE'), at(15, -1), BASE],
  ['a car 15 minutes late', ride('PRE_ARRANGED', 'EN_ROUTE'), at(15), 0],
  ['a car that came 20 minutes late', ride('PRE_ARRANGED', 'ARRIVED', { arrived: 20 }), at(25), 0],
  [
    'a punctual car that has waited 20 minutes',
    ride('PRE_ARRANGED', 'ARRIVED', { arrived: 0 }),
    at(20),
    BASE,
  ],
  ['on demand before a chauffeur', ride('ON_DEMAND', 'CONFIRMED'), at(3), 0],
  ['on demand with a chauffeur', ride('ON_DEMAND', 'ASSIGNED'), at(3), BASE],
  ['on demand with the assignment pending', ride('ON_DEMAND', 'EN_ROUTE', { assignment: null }), at(3), 0],
]) {
  test(`cancelling ${situation} costs ${fee}`, () => assert.equal(cancellationFee(terms, now), fee));
}

test('a no-show costs the base fare after 15 minutes from the later of arrival and the booked time', () => {
  const early = ride('PRE_ARRANGED', 'ARRIVED', { arrived: -30 });
  assert.deepEqual([noShowFee(early, at(15, -1)), noShowFee(early, at(15))], [0, BASE]);
  const later = ride('ON_DEMAND', 'ARRIVED', { arrived: 10 });
  assert.deepEqual([noShowFee(later, at(25, -1)), noShowFee(later, at(25))], [0, BASE]);
  assert.equal(noShowFee(ride('ON_DEMAND', 'EN_ROUTE'), at(60)), 0);
  assert.equal(noShowFee(ride('PRE_ARRANGED', 'ARRIVED', { arrived: 0, assignment: null }), at(60)), 0);
});

test('edits end with the assignment, or after 60 minutes before pickup', () => {
  assert.equal(editProblem(ride('PRE_ARRANGED', 'CONFIRMED'), at(-60)), null);
  assert.equal(editProblem(ride('PRE_ARRANGED', 'CONFIRMED'), at(-60, 1)), 'EDIT_TOO_LATE');
  assert.equal(editProblem(ride('ON_DEMAND', 'CONFIRMED'), at(2)), null);
  assert.equal(editProblem(ride('PRE_ARRANGED', 'ASSIGNED'), at(-600)), 'EDIT_LOCKED');
});

test('no run of statuses goes back, repeats or leaves a closed ride', () => {
  forAll(fc.array(fc.constantFrom(...JOURNEY, 'CANCELLED', 'NO_SHOW')), (reports) => {
    const path = reports.reduce(
      (seen, to) => (canMove(seen.at(-1), to) ? [...seen, to] : seen),
      ['REQUESTED'],
    );
    const steps = path.filter((status) => JOURNEY.includes(status));
    assert.deepEqual(
      steps,
      JOURNEY.filter((status) => steps.includes(status)),
    );
    assert.ok(path.slice(0, -1).every(isOpen));
    assert.ok(!(path.includes('ON_BOARD') && path.includes('NO_SHOW')));
  });
});
