import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { ok } from '../../support/clients.js';
import { deskBrowser, signInAtDesk, STAFF } from '../../support/desk.js';
import { HANEDA, JFK, PLAZA, TOKYO_STATION } from '../../support/places.js';
import { seedPastRides } from '../../support/seed.js';
import { useStack } from '../../support/useStack.js';

const TOKYO = { pickup: TOKYO_STATION, dropoff: HANEDA };

describe("the desk's pages", () => {
  const stack = useStack({ env: { DESK_STAFF: ' Desk@Example.com; colleague@example.com' } });
  const day = (offset, zone = 'UTC') => wallClockAt(stack.now() + offset, zone).slice(0, 10);

  test('the export equals the ledger in each currency, through voids, refunds and erasure, and holds no formula', async () => {
    const hostile = await stack.signUp({ profile: { firstName: '=HYPERLINK("x")', lastName: null } });
    const guest = { passengerName: '＠me;=1+1', passengerPhone: '+447400123456' };
    const [toll, yen] = [
      await hostile.book({}, guest),
      await hostile.book(TOKYO, { ...guest, passengerName: '007' }),
    ];
    await stack.drive(toll, { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 900 }] });
    await stack.drive(toll, { extras: [{ kind: 'TOLL', amount: 600 }] });
    await stack.drive(yen, 'COMPLETED');
    const erased = await stack.booked();
    await ok(erased.rider.api('POST', '/me/deletion', { expectedFees: { [erased.ride.id]: erased.base } }));
    await stack.drain();
    await stack.advance(DAY + MINUTE);
    const desk = await signInAtDesk(stack);
    await desk.act(yen, 'refund', { amount: '1000' });
    await stack.drain();

    const ledger = (await ok(stack.sandbox('GET', '/transactions'))).filter(({ status }) =>
      /^(submitted|settl)/.test(status),
    );
    const period = `from=${day(-3 * DAY)}&to=${day(DAY)}&zone=UTC`;
    for (const currency of ['USD', 'JPY']) {
      const { html, headers } = await desk.open(`/desk/export.csv?${period}&currency=${currency}`);
      assert.match(headers.get('content-disposition'), /^attachment/);
      const rows = html
        .trim()
        .split('\r\n')
        .slice(1)
        .map((line) => line.split(','));
      assert.deepEqual(
        rows.map((row) => [row[5], Number(row.at(-5)) - Number(row.at(-1))]).sort(),
        ledger
          .filter(({ merchantAccountId }) => merchantAccountId.endsWith(currency.toLowerCase()))
          .map(({ id, type, amount }) => [id, type === 'sale' ? Number(amount) : -amount])
          .sort(),
      );
    }
    const { html } = await desk.open(`/desk/export.csv?${period}`);
    const { gratuity, taxesFees, total } = toll.fare;
    const amounts = [total, gratuity, taxesFees, taxesFees - 275, 0].map((amount) =>
      (amount / 100).toFixed(2),
    );
    assert.ok(html.includes(`,"'=HYPERLINK(""x"")","'＠me;=1+1",${amounts.join()}\r\n`), html);
    assert.match(html, /\r\n\d{4}-\d\d-\d\d \d\d:\d\d,JPY,tokyo,.*,'007,/);
    assert.match((await desk.open(`/desk/export?${period}`)).text, /JPY.*Refunds ¥1,000.*USD/);
    assert.match(
      (await desk.open(`/desk/export?from=${day(-9 * DAY)}&to=${day(-8 * DAY)}`)).text,
      /No money moved/,
    );
  });

  test('a long export misses and repeats nothing between its batches', async () => {
    const rider = await stack.signUp();
    await seedPastRides(stack.db, rider.user.id, 1100);
    const desk = await signInAtDesk(stack);
    const { html } = await desk.open(`/desk/export.csv?from=2020-01-01&to=${day(DAY)}`);
    const ids = html
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => line.split(',')[5].replace(/^'/, ''));
    const entries = await stack.db
      .selectFrom('entries')
      .select('transactionId')
      .where('isInLedger', '=', true)
      .execute();
    assert.ok(ids.length >= 1100);
    assert.deepEqual(ids.sort(), entries.map(({ transactionId }) => transactionId).sort());
  });

  test('only staff get a code; it opens a working day, and signing out ends that', async () => {
    const stranger = deskBrowser(stack);
    const asked = await stranger.submit(await stranger.open('/desk'), { email: 'stranger@example.com' });
    assert.deepEqual([asked.status, await stack.mail('stranger@example.com')], [200, []]);
    await ok(stack.api('POST', '/auth/code', { body: { email: STAFF[1] } }));
    const withRidersCode = await stranger.submit(asked, {
      email: STAFF[1],
      code: await stack.lastCode(STAFF[1]),
    });
    assert.equal(withRidersCode.status, 422);

    const [leaving, staying] = [await signInAtDesk(stack, STAFF[1]), await signInAtDesk(stack, STAFF[1])];
    const cookie = leaving.cookies.get('desk');
    await leaving.open('/desk/sign-out', (await leaving.open('/desk/sign-in-limit')).fields);
    leaving.cookies.set('desk', cookie);
    assert.equal((await leaving.open('/desk')).url, '/desk/sign-in');
    await stack.advance(11 * HOUR);
    const { url, headers } = await staying.open('/desk');
    assert.deepEqual([url, headers.get('cache-control')], ['/desk', 'no-store']);
    assert.match(headers.get('content-security-policy'), /default-src 'none'.*frame-ancestors 'none'/);
    await stack.advance(HOUR + MINUTE);
    assert.equal((await staying.open('/desk')).url, '/desk/sign-in');
  });

  test('a ride is found by its reference, and by the name, email or phone of its rider or guest, as people type them', async () => {
    const profile = { firstName: 'José-María', lastName: "O'Núñez", phoneE164: '+447400987654' };
    const rider = await stack.signUp({ email: 'jm.travels@example.com', profile });
    const ride = await rider.book({}, { passengerName: 'Zoë Quist', passengerPhone: '+12125550177' });
    const taro = await stack.signUp({ profile: { firstName: '太郎', lastName: '山田' } });
    const other = await taro.book();
    const desk = await signInAtDesk(stack);
    const foundBy = async (typed) => {
      const { text } = await desk.open(`/desk/find?q=${encodeURIComponent(typed)}`);
      return [ride, other].filter(({ reference }) => text.includes(`Rides ${reference}`));
    };
    const spoken = ride.reference.toLowerCase().replace('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
    for (const typed of [
      ride.reference,
      spoken,
      ride.charge.receiptNumber,
      ride.id,
      'jose onunez',
      'O’NÚÑ',
      'maría',
      'jm.trav',
      'José <JM.Travels@example.com> ',
      '07400 987654',
      '+44 (0)7400-987654',
      '００４４７４００９８７６５４',
      'quist zoe',
      '(212) 555-0177',
    ])
      assert.deepEqual(await foundBy(typed), [ride], typed);
    for (const typed of ['山田太郎', '山田　太郎']) assert.deepEqual(await foundBy(typed), [other], typed);
    for (const typed of ['jose smith', '07401 987654', '%%', "' or 1=1 --", '..'])
      assert.deepEqual(await foundBy(typed), [], typed);
  });

  test("a day's rides are those of its market, by that market's clock", async () => {
    const rider = await stack.signUp();
    const tomorrow = day(2 * DAY, 'Asia/Tokyo');
    const at = (clock) => new Date(`${tomorrow}T${clock}+09:00`).toISOString();
    const [first, last] = [
      await rider.book({ ...TOKYO, pickupAt: at('00:00') }),
      await rider.book({ ...TOKYO, pickupAt: at('23:59') }),
    ];
    await rider.book({ ...TOKYO, pickupAt: at('24:00') });
    await rider.book({ pickupAt: at('12:00') });
    await ok(rider.cancel(last));
    const { text } = await (await signInAtDesk(stack)).open(`/desk/today?market=tokyo&day=${tomorrow}`);
    assert.match(text, new RegExp(`2 rides ${first.reference}.*${last.reference}.*Cancelled`));
  });

  test("a day's rides show class, chauffeur and flight, and stay when their market is renamed or closed", async (t) => {
    const rider = await stack.signUp();
    const pickupAt = stack.ahead(5 * DAY);
    const [renamed, closed] = [
      await rider.book(
        { pickup: JFK, dropoff: PLAZA, pickupAt, classCode: 'SUV' },
        { flightNumber: 'ZZ999' },
      ),
      await rider.book({ ...TOKYO, pickupAt }),
    ];
    await stack.drive(renamed, {
      status: 'ASSIGNED',
      assignment: { chauffeurFirstName: 'Rafael', plate: 'T167994C' },
    });
    const desk = await signInAtDesk(stack);
    const today = async (market) =>
      (await desk.open(`/desk/today?market=${market}&day=${renamed.pickupLocal.slice(0, 10)}`)).text;
    const text = await today('new-york');
    assert.match(text, /New York Los Angeles .*1 ride .*ZZ999.*SUV · Rafael, T167994C/);
    assert.match((await desk.open(`/desk/rides/${renamed.id}`)).text, /Market New York/);

    const { markets } = stack.context;
    const original = [...markets];
    t.after(() => markets.splice(0, Infinity, ...original));
    const [newYork, losAngeles] = original;
    markets.splice(0, Infinity, losAngeles, { ...newYork, id: 'nyc', name: 'Greater New York' });
    assert.match(await today('nyc'), new RegExp(`Greater New York .*1 ride ${renamed.reference}`));
    const day = wallClockAt(pickupAt, losAngeles.timezone).slice(0, 10);
    const first = await desk.open(`/desk/today?day=${day}`);
    assert.match(first.text, new RegExp(`1 ride ${closed.reference}`));
  });

  test('every step of an act has an address, which says what is so when Back leads to it', async () => {
    const { ride } = await stack.booked();
    const [desk, colleague] = [await signInAtDesk(stack), await signInAtDesk(stack, STAFF[1])];
    const form = await desk.open(`/desk/rides/${ride.id}/cancel?seen=0`);
    const refused = await desk.submit(form, { reason: '' });
    const confirmation = await desk.submit(refused, { reason: 'The rider rang' });
    assert.equal((await desk.open(refused.url)).status, 422);
    const again = await desk.open(confirmation.url);
    assert.deepEqual(
      [again.text, again.fields.confirmation],
      [confirmation.text, confirmation.fields.confirmation],
    );
    assert.doesNotMatch((await colleague.open(confirmation.url)).text, /The rider rang/);

    await desk.submit(confirmation);
    const back = [await desk.open(confirmation.url), await desk.open(refused.url), await desk.open(form.url)];
    assert.match(back[0].text, /Done: Cancel free/);
    for (const page of back.slice(1)) assert.match(page.text, /This form is out of date/);
    for (const page of back) assert.deepEqual(page.fields, {});
    assert.deepEqual(
      await stack.db.selectFrom('deskSteps').select('id').where('path', 'like', `%${ride.id}%`).execute(),
      [],
    );
  });

  test('an unknown address under the desk or the deletion page gets a page', async () => {
    const [desk, stranger] = [await signInAtDesk(stack), deskBrowser(stack)];
    for (const path of ['/desk/nowhere', '/desk/today/', '/desk/rides/x/y/z', '/desk/sign-out']) {
      const { status, text } = await desk.open(path);
      assert.deepEqual([status, /There is no such page.*Back to the desk/.test(text)], [404, true], path);
      assert.equal((await stranger.open(path)).url.split('?')[0], '/desk/sign-in');
    }
    for (const [path, form] of [['/delete-account/'], ['/delete-account/code'], ['/delete-account/x', {}]]) {
      const { status, text } = await stranger.open(`${path}?language=es`, form);
      assert.deepEqual([status, /Esa página no existe.*Enviar/.test(text)], [404, true], text);
    }
  });

  test("a ride's page has its timeline, messages and gateway calls, with everyone's words as text", async () => {
    const rider = await stack.signUp();
    const ride = await rider.book({}, { note: '<img src=x>' });
    await stack.drive(ride, 'ASSIGNED', { message: '<script>hello</script>' }, 'COMPLETED');
    const { text, html } = await (await signInAtDesk(stack)).open(`/desk/rides/${ride.id}`);
    assert.match(
      text,
      /Timeline Requested.*Assigned.*Completed.*Messages Chauffeur.*hello.*Gateway calls Hold \$[\d.]+ · done.*Capture/,
    );
    assert.doesNotMatch(html, /<script|<img/);
  });
});
