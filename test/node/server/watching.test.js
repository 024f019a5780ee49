import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { call, eventually, ok, refused } from '../../support/clients.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { useStack } from '../../support/useStack.js';

describe('watching it', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF.join(), METRICS_PORT: '0' } });
  const alertsAbout = async (pattern, to = STAFF[1]) =>
    (await stack.mail(to)).filter(({ subject }) => pattern.test(subject));
  const subjectsAbout = async (pattern) => (await alertsAbout(pattern)).map(({ subject }) => subject);
  async function metric(name) {
    const lines = (await ok(call(`${stack.server.metricsUrl}/metrics`, 'GET'))).split('\n');
    return Number(
      lines
        .find((line) => line.startsWith(`${name} `))
        ?.split(' ')
        .at(-1),
    );
  }
  /** Lets time pass while jobs may be failing, and gives the timers their turn. */
  async function pass(ms) {
    await stack.runTimers();
    stack.setClock(stack.now() + ms);
    await stack.runTimers();
  }

  test('metrics are served on their own port alone, by route and not by id', async () => {
    const { rider, ride } = await stack.booked({ events: ['COMPLETED'] });
    await rider.ride(ride);
    await eventually(async () =>
      assert.equal(
        await metric('http_request_seconds_count{method="GET",route="/reservations/:id",status="200"}'),
        1,
      ),
    );
    assert.ok((await metric('service_call_seconds_count{service="braintree"}')) >= 3);
    assert.deepEqual(
      [await metric('database_up'), await metric('service_failures_total{service="mail"}')],
      [1, 0],
    );
    await refused(stack.api('GET', '/metrics'), 404, 'NOT_FOUND');
  });

  test('dispatch going down is mailed once, shown and measured, and so is its recovery', async () => {
    const [desk, rider] = [await signInAtDesk(stack), await stack.signUp()];
    await stack.fault({ service: 'dispatch', mode: 'refuse' });
    for (let each = 0; each < 3; each += 1) await rider.book({ pickupAt: stack.ahead(300 * MINUTE) });
    await eventually(async () =>
      assert.ok((await metric('service_failures_total{service="dispatch"}')) >= 3),
    );
    await eventually(async () => {
      await pass(11 * SECOND);
      assert.equal(await metric('service_down{service="dispatch"}'), 1);
    });
    await pass(11 * SECOND);
    assert.match((await desk.open('/desk')).text, /Services that are down · 1 Dispatch has failed since/);
    assert.ok((await metric('oldest_job_age_seconds{queue="dispatch"}')) > 0);

    await stack.heal();
    await stack.drain();
    await stack.advance(11 * SECOND);
    assert.deepEqual(await subjectsAbout(/^Dispatch/), ['Dispatch is down', 'Dispatch is working again']);
    assert.deepEqual(
      [
        (await alertsAbout(/^Dispatch/, STAFF[0])).length,
        await metric('needs_attention{matter="service_down"}'),
      ],
      [2, 0],
    );
    for (const ride of (await ok(rider.api('GET', '/reservations?scope=upcoming'))).reservations)
      await ok(rider.cancel(ride));
  });

  test('word that mail was down goes once it is back; a blip and a declined card are no outage', async () => {
    const ask = () => stack.api('POST', '/auth/code', { body: { email: 'rider@example.com' } });
    const rider = await stack.signUp({ nonce: 'fake-declines-on-sale-nonce' });
    for (let each = 0; each < 3; each += 1)
      await refused(rider.confirm(await rider.quote()), 402, 'CARD_DECLINED');
    await stack.fault({ service: 'smtp', mode: 'refuse', times: 2 });
    for (let each = 0; each < 2; each += 1) await refused(ask(), 503, 'MAIL_UNAVAILABLE');
    await pass(MINUTE);
    await stack.drain();
    assert.deepEqual(await subjectsAbout(/^(Mail|Braintree)/), []);

    await stack.fault({ service: 'smtp', mode: 'refuse' });
    await refused(ask(), 503, 'MAIL_UNAVAILABLE');
    await eventually(async () => {
      await stack.runTimers();
      assert.equal(await metric('service_down{service="mail"}'), 1);
    });
    await stack.heal();
    await stack.drain();
    await stack.advance(11 * SECOND);
    assert.deepEqual(await subjectsAbout(/^(Mail|Braintree)/), ['Mail is down', 'Mail is working again']);
  });

  test('rides that are about to lapse are mailed once, and once more if they are saved', async () => {
    const [saved, lost] = [await stack.booked({ events: [] }), await stack.booked({ events: [] })];
    const named = async () =>
      (await alertsAbout(/lapse/))
        .map(({ subject, text }) => [
          subject,
          [saved, lost].filter(({ ride }) => text.includes(ride.reference)).length,
        ])
        .filter(([, count]) => count > 0);
    await stack.advance(MINUTE);
    assert.deepEqual(await named(), []);
    await stack.advance(1.5 * MINUTE);
    assert.equal(await metric('needs_attention{matter="unaccepted"}'), 2);
    await stack.drive(saved.ride, 'ASSIGNED');
    await stack.advance(10 * MINUTE);
    assert.deepEqual(await named(), [
      ['2 rides are about to lapse', 2],
      ['A ride is no longer about to lapse', 1],
    ]);
  });
});
