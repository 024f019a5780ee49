import Ajv from 'ajv/dist/2020.js';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { findRide } from '../../../server/features/rides/store.js';
import { reservationOf } from '../../../server/features/rides/view.js';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { ok } from '../../support/clients.js';
import { JFK, PLAZA } from '../../support/places.js';
import { useStack } from '../../support/useStack.js';

const COPY = new URL('../../../docs/openapi.json', import.meta.url);

describe('the OpenAPI document', () => {
  const stack = useStack();
  const document = () => ok(stack.api('GET', '/openapi.json'));

  test('is what docs/openapi.json holds; UPDATE_OPENAPI=1 rewrites that', async () => {
    if (process.env.UPDATE_OPENAPI) writeFileSync(COPY, `${JSON.stringify(await document(), null, 2)}\n`);
    assert.deepEqual(JSON.parse(readFileSync(COPY, 'utf8')), await document());
  });

  test('has every route but pages, files and itself, with its replies and who may call it', async () => {
    const { paths } = await document();
    const routes = stack.server.routeTable.filter(
      ({ method, url }) =>
        method !== 'HEAD' && !/^\/(card-form|pages|r\/|delete-account|desk|\.well-known|openapi)/.test(url),
    );
    for (const { method, url, isPublic } of routes) {
      const { responses, security } = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
      assert.ok(responses.default && Object.keys(responses).length > 1, url);
      assert.equal(security.length === 0, isPublic, url);
    }
  });

  test('gives every operation an id of its own', async () => {
    const ids = Object.entries((await document()).paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, { operationId }]) => {
        assert.match(operationId ?? '', /^[a-z][A-Za-z]+$/, `${method} ${path}`);
        return operationId;
      }),
    );
    assert.deepEqual(ids, [...new Set(ids)]);
  });

  test('names the main shapes, and refers to them even where they may be null', async () => {
    const { schemas } = (await document()).components;
    for (const name of [
      'Reservation',
      'Charge',
      'Quote',
      'Place',
      'User',
      'Statement',
      'DispatchEvent',
      'Problem',
    ])
      assert.equal(schemas[name]?.type, 'object', name);
    const { charge, route } = schemas.Reservation.properties;
    assert.deepEqual(charge, { $ref: '#/components/schemas/Charge' });
    assert.deepEqual(route.anyOf, [{ $ref: '#/components/schemas/Route' }, { type: 'null' }]);
  });

  // tsc compares only the fields that are written out, and not those that come by a spread or inside a stored object.
  test('a reservation is sent with all that the server makes of its ride, at every stage', async () => {
    const rider = await stack.signUp();
    async function assertWhole({ id }) {
      const made = JSON.parse(JSON.stringify(reservationOf(await findRide(stack.db, id))));
      // The tax apart from the fees is for the operator's books.
      delete made.fare.tax;
      assert.deepEqual(await rider.ride({ id }), made);
      return made;
    }

    const landing = new Date(Math.ceil(stack.now() / HOUR) * HOUR + 5 * HOUR).toISOString();
    await ok(
      stack.sandbox('POST', '/flights', {
        ident: 'DL7001',
        destination: 'JFK',
        scheduledIn: landing,
        estimatedIn: landing,
      }),
    );
    const ride = await rider.book(
      { pickup: JFK, dropoff: PLAZA, pickupAt: landing },
      {
        flightNumber: 'DL7001',
        minutesAfterLanding: 0,
        passengerName: 'Grace Hopper',
        passengerPhone: '+12125550199',
      },
    );
    await stack.drive(ride, 'ASSIGNED');
    const { flight, meeting, assignment, route } = await assertWhole(ride);
    assert.ok(flight && meeting && assignment && route);

    const toll = (amount) => ({ extras: [{ kind: 'TOLL', amount }] });
    await stack.travelTo(Date.parse(landing));
    await stack.drive(ride, 'ARRIVED', { status: 'COMPLETED', ...toll(2000) });
    await assertWhole(ride);
    await stack.advance(2 * HOUR);
    await stack.drive(ride, toll(500));
    await stack.advance(2 * DAY);
    const { charge } = await assertWhole(ride);
    assert.ok(charge.payments.length > 0 && charge.refunds.length > 0);

    const cancelled = await rider.book({ pickupAt: stack.ahead(DAY) });
    await ok(rider.cancel(cancelled));
    await stack.drain();
    await assertWhole(cancelled);
  });

  test('describes real replies, refusals included', async () => {
    const { rider, ride } = await stack.booked();
    const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(await document(), 'api');
    const fits = (name, value) =>
      assert.ok(ajv.validate(`api#/components/schemas/${name}`, value), ajv.errorsText());
    fits('Reservation', await rider.ride(ride));
    fits('Problem', (await rider.cancel(ride)).body);
    assert.ok(!ajv.validate('api#/components/schemas/Reservation', { ...ride, extra: 1 }));
  });

  test('a reply holds only declared fields, whatever is stored', async () => {
    const { rider, ride } = await stack.booked();
    await sql`alter table users add secret text default 'hidden'`.execute(stack.db);
    await sql`update rides set record = jsonb_set(record::jsonb, '{itinerary,pickup,secret}', '"hidden"')::json`.execute(
      stack.db,
    );
    const again = await stack.signIn(rider.email);
    const replies = [
      again.user,
      await ok(rider.api('GET', '/me')),
      await ok(rider.api('PATCH', '/me', {})),
      await rider.ride(ride),
    ];
    assert.doesNotMatch(JSON.stringify(replies), /hidden|switchedOff/);
  });
});
