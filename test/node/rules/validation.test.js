import assert from 'node:assert/strict';
import { test } from 'node:test';
import Type from 'typebox';
import { eventInput, unknownFields } from '../../../server/features/dispatch/schema.js';
import { flagInQuery, numberInQuery, placeInput } from '../../../server/platform/http/fields.js';
import { parserFor, validatorFor } from '../../../server/platform/http/validation.js';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { typed } from '../../../src/shared/rules/shapes/parts.js';
import { rideDetailsShape } from '../../../src/shared/rules/shapes/reservation.js';

const EVENT = { reservationId: crypto.randomUUID(), sequence: 1, occurredAt: '2027-02-11T23:00:00Z' };
const PLACE = { address: 'The Plaza', lat: 40.76, lng: -73.97 };

/** "CODE field", or undefined if the input is accepted. */
function refusal(schema, input) {
  const { error } = validatorFor(schema)(input);
  return error && `${error.code} ${error.details.field}`;
}

test('a request is tidied, gains its defaults and loses what is unknown', () => {
  const given = {
    ...PLACE,
    address: ' The\nPlaza ',
    timezone: 'america/new_york',
    countryCode: 7,
    served: true,
  };
  assert.deepEqual(parserFor(placeInput)(given), {
    ...PLACE,
    timezone: 'America/New_York',
    countryCode: null,
  });
  assert.equal(given.served, true);
});

test('nothing in a body is made from another type', () => {
  for (const lat of [null, '40', true, [40], undefined])
    assert.equal(refusal(placeInput, { ...PLACE, lat }), 'INVALID lat');
  for (const address of [null, 7, {}, ['The Plaza'], ' '])
    assert.equal(refusal(placeInput, { ...PLACE, address }), 'INVALID address');
  for (const body of [[], 'text', 7]) assert.equal(refusal(placeInput, body), 'INVALID undefined');
});

test("a query's numbers and flags are read from its text, and a blank is not 0", () => {
  const query = Type.Partial(Type.Object({ after: numberInQuery(Type.Integer()), own: flagInQuery }));
  assert.deepEqual(parserFor(query)({ after: '12', own: 'TRUE' }), { after: 12, own: true });
  assert.deepEqual(parserFor(query)({ own: '0' }), { own: false });
  for (const after of ['', ' ', 'x', '1.5', '1e999'])
    assert.equal(refusal(query, { after }), 'INVALID after');
  assert.equal(refusal(query, { own: 'yes' }), 'INVALID own');
});

test("a refusal has its rule's own code, if there is one", () => {
  const signIn = Type.Object({ email: typed(TEXT_RULES.email) });
  for (const email of [undefined, null, '', 'rider'])
    assert.equal(refusal(signIn, { email }), 'EMAIL_INVALID email');
  const details = Type.Partial(rideDetailsShape);
  assert.equal(refusal(details, { passengers: 0 }), 'TOO_FEW_PASSENGERS passengers');
  assert.equal(refusal(details, { passengers: 0.5 }), 'INVALID passengers');
  assert.equal(refusal(eventInput, { ...EVENT, reservationId: 'x' }), 'NOT_FOUND reservationId');
  assert.equal(refusal(eventInput, { ...EVENT, occurredAt: '2027-02-30T00:00Z' }), 'TIME_INVALID occurredAt');
});

test("of several faults, an object's last and a list's first is named", () => {
  assert.equal(refusal(placeInput, { lat: 91 }), 'INVALID lng');
  const extras = [{ kind: 'TOLL', amount: 1 }, { kind: 'TIP', amount: -1 }, null];
  assert.equal(refusal(eventInput, { extras }), 'INVALID extras[1].amount');
});

test("what dispatch leaves out of an event's part has its default, and what it adds is listed", () => {
  const event = { ...EVENT, eta: 3, relay: { sms: true }, extras: [{ kind: 'TOLL', amount: 1, note: '' }] };
  assert.deepEqual(parserFor(eventInput)(event).relay, { phone: null, messages: false });
  assert.deepEqual(unknownFields(eventInput, event), ['eta', 'relay.sms', 'extras[0].note']);
});
