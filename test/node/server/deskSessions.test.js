import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { startSandbox } from '../../../sandbox/start.js';
import { ok } from '../../support/clients.js';
import { scratchDatabase } from '../../support/database.js';
import { deskBrowser, signInAtDesk, STAFF } from '../../support/desk.js';
import { scratchDataDir } from '../../support/embedded.js';
import { startStack } from '../../support/stack.js';
import { spendAllOf } from '../../support/strangers.js';
import { useStack } from '../../support/useStack.js';

const SIGN_IN = '/desk/sign-in';
const pathOf = ({ url }) => url.split('?')[0];
const landsOn = async (desk, path) => pathOf(await desk.open(path));

describe('a sign-in at the desk', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF.join() } });

  test('is refused after 12 hours, before it has been swept away', async () => {
    const { rider, ride } = await stack.booked({ lead: 48 * HOUR, events: ['CONFIRMED'] });
    stack.setClock(stack.now(), true);
    const expiry = stack.now() + 12 * HOUR;
    const desk = await signInAtDesk(stack);
    const confirmation = await desk.review(ride, 'cancel');

    // The sweeper takes only what expired before now, so at this instant the session is still stored.
    stack.setClock(expiry, true);
    assert.equal(await landsOn(desk, `/desk/rides/${ride.id}`), SIGN_IN);
    assert.equal(pathOf(await desk.submit(confirmation)), SIGN_IN);
    assert.equal((await rider.ride(ride)).status, 'CONFIRMED');

    stack.setClock(expiry - 1, true);
    assert.equal(await landsOn(desk, '/desk'), '/desk');
  });

  /** From a sign-in form, with one slip on the way. */
  async function signInFrom(desk, form) {
    await stack.advance(DAY + 1);
    const asked = await desk.submit(form, { email: STAFF[0] });
    return desk.submit(await desk.submit(asked, { code: '1' }), { code: await stack.lastCode(STAFF[0]) });
  }

  test('answers each form with a page that can be fetched again, and has no address in its URL', async () => {
    const desk = deskBrowser(stack);
    let page = await desk.open(SIGN_IN);
    for (const typed of [{ email: 'あ'.repeat(5000) }, { email: STAFF[0] }, { code: '1' }]) {
      page = await desk.submit(page, typed);
      const again = await desk.open(page.url);
      assert.deepEqual([again.status, again.text], [page.status, page.text]);
      assert.doesNotMatch(page.url, /example/);
      assert.ok([...desk.cookies.values()].every(({ length }) => length < 4000));
    }
    assert.doesNotMatch((await desk.open(SIGN_IN)).html, /desk@example/);
    await desk.submit(page, { code: await stack.lastCode(STAFF[0]) });
    const back = await desk.open(page.url);
    assert.deepEqual([back.status, back.fields.email], [200, '']);
    assert.match(back.text, /You are signed in/);
  });

  test('leads back to the page that was asked for, and never out of the desk', async () => {
    const { ride } = await stack.booked({ lead: 48 * HOUR });
    for (const path of [`/desk/rides/${ride.id}`, '/desk/find?q=a%26b']) {
      const desk = deskBrowser(stack);
      assert.equal((await signInFrom(desk, await desk.open(path))).url, path);
    }
    const desk = deskBrowser(stack);
    assert.equal((await desk.open('/desk/documents.csv?to=1')).fields.next, '/desk/export?to=1');
    const form = await desk.open(SIGN_IN);
    for (const next of [
      '//localhost/desk/today',
      '/desk/../health',
      '/desktop',
      '/desk/sign-out',
      'http://',
    ]) {
      const page = await signInFrom(desk, { ...form, fields: { ...form.fields, next } });
      assert.equal(page.url, '/desk', next);
    }
  });

  test('that has ended says that a confirmed act was not done, and then leads to its ride', async () => {
    const { rider, ride } = await stack.booked({ lead: 96 * HOUR, events: ['CONFIRMED'] });
    const desk = await signInAtDesk(stack);
    const confirmation = await desk.review(ride, 'cancel');
    await stack.advance(13 * HOUR);
    const form = await desk.submit(confirmation);
    assert.match(form.text, /Nothing was done/);
    assert.equal((await signInFrom(desk, form)).url, `/desk/rides/${ride.id}`);
    assert.equal((await rider.ride(ride)).status, 'CONFIRMED');
    await stack.advance(DAY + 1);
    assert.doesNotMatch((await desk.open('/desk/sign-out', {})).text, /Nothing was done/);
  });

  /** What a stranger reads on asking for codes and guessing at them until refused, less the address itself. */
  async function probe(email) {
    const desk = deskBrowser(stack);
    const form = await desk.open(SIGN_IN);
    const pages = [await desk.submit(form, { email, code: '000000' })];
    for (let round = 0; round < 6; round += 1) {
      pages.push(await desk.submit(form, { email }));
      for (let guess = 0; guess < (round === 0 ? 6 : 1); guess += 1)
        pages.push(await desk.submit(form, { email, code: '000000' }));
    }
    return pages.map(({ status, url, text }) => `${status} ${url} ${text.replace(email, '')}`);
  }

  for (const [when, fault] of [
    ['mail works', null],
    ['mail is down', { mode: 'refuse' }],
    ['the address is refused', { mode: 'refuse', status: 550 }],
  ]) {
    test(`reads the same for staff and for anyone else while ${when}`, async () => {
      // With the clock stopped, mail cannot come to count as down between the two.
      stack.setClock(stack.now(), true);
      if (fault) await stack.fault({ service: 'smtp', ...fault });
      const [ofStaff, ofOther] = [await probe(STAFF[1]), await probe('visitor@example.com')];
      assert.deepEqual(ofOther, ofStaff);
      assert.match(ofOther.join('\n'), /^422 .*not right[^]*^429 /m);
      assert.deepEqual(await stack.mail('visitor@example.com'), []);
      await stack.heal();
      await stack.advance(DAY + 1);
    });
  }

  test('tells everyone alike that mail is down', async () => {
    await stack.fault({ service: 'smtp', mode: 'refuse' });
    const desk = deskBrowser(stack);
    const ask = async (email) => (await desk.submit(await desk.open(SIGN_IN), { email })).text;
    for (let tries = 0; tries < 3; tries += 1) await ask(STAFF[1]);
    await stack.runTimers();
    stack.setClock(stack.now() + 11_000);
    await stack.runTimers();
    for (const email of [STAFF[1], 'visitor@example.com']) assert.match(await ask(email), /Mail is down/);
  });

  test('takes as long for anyone else as mail has been taking', async () => {
    await stack.fault({ service: 'smtp', mode: 'stall', ms: 300 });
    await Promise.all(Array.from({ length: 8 }, () => stack.signIn()));
    const desk = deskBrowser(stack);
    const form = await desk.open(SIGN_IN);
    const askedAt = performance.now();
    await desk.submit(form, { email: 'visitor@example.com' });
    assert.ok(performance.now() - askedAt >= 300);
  });

  test("is not held up by what strangers spend at the rider's sign-in, nor the other way round", async () => {
    const email = STAFF[0];
    const post = (path, body) => (headers) => stack.api('POST', path, { body, headers });
    await ok(post('/auth/code', { email })());
    await spendAllOf(post('/auth/token', { email, code: '000000' }));
    await signInAtDesk(stack, email);
    await stack.advance(DAY + 1);

    await besiege(email);
    await stack.signIn(email);
    await stack.advance(DAY + 1);
  });

  /** Spends every guess that strangers have at the desk. */
  async function besiege(email) {
    async function post(form) {
      const desk = deskBrowser(stack);
      return desk.submit(await desk.open(SIGN_IN), form);
    }
    await post({ email });
    await spendAllOf(() => post({ email, code: '000000' }));
  }

  test('is open to a browser that has signed in before, whatever strangers have spent', async () => {
    const [email, colleague] = STAFF;
    const desk = await signInAtDesk(stack, email);
    async function signInAgain(browser, who) {
      const { _csrf } = (await browser.open(SIGN_IN)).fields;
      await browser.open('/desk/sign-out', { _csrf });
      const asked = await browser.submit(await browser.open(SIGN_IN), { email: who });
      return pathOf(await browser.submit(asked, { code: await stack.lastCode(who) }));
    }
    assert.equal(await signInAgain(desk, colleague), '/desk');
    await besiege(email);
    assert.equal(await signInAgain(deskBrowser(stack), email), SIGN_IN);
    assert.equal(await signInAgain(desk, email), '/desk');
  });
});

/** Gives a function that starts the server again, on the same database, with another list of staff. */
async function restartable(t) {
  const { DATABASE_URL } = process.env;
  const { url, path, drop } = await (DATABASE_URL ? scratchDatabase(DATABASE_URL) : scratchDataDir());
  const sandbox = await startSandbox({ dispatch: 'manual' });
  let running;
  t.after(async () => {
    await running?.close();
    await sandbox.close();
    await drop();
  });
  return async (staff) => {
    await running?.close();
    running = await startStack({
      sandbox,
      env: { DATABASE_URL: url, DATA_DIR: path, DESK_STAFF: staff.join() },
    });
    return running;
  };
}

/** The same browser, at the restarted server's address. */
function carriedOver(desk, stack) {
  const browser = deskBrowser(stack);
  for (const [name, value] of desk.cookies) browser.cookies.set(name, value);
  return browser;
}

test('someone taken off DESK_STAFF loses their sign-in and gets no other, while a colleague keeps theirs', async (t) => {
  const [stays, leaves] = STAFF;
  const startWith = await restartable(t);
  const before = await startWith([stays, leaves]);
  const rider = await before.signUp();
  const ride = await rider.book({ pickupAt: before.ahead(48 * HOUR) });
  const signedIn = [await signInAtDesk(before, stays), await signInAtDesk(before, leaves)];
  const confirmation = await signedIn[1].review(ride, 'cancel');

  const after = await startWith([stays]);
  const [colleague, removed] = signedIn.map((desk) => carriedOver(desk, after));
  const page = `/desk/rides/${ride.id}`;
  assert.deepEqual([await landsOn(colleague, page), await landsOn(removed, page)], [page, SIGN_IN]);
  assert.equal(pathOf(await removed.submit(confirmation)), SIGN_IN);
  assert.equal((await after.asRider({ token: rider.token }).ride(ride)).status, 'REQUESTED');

  const mailed = await after.mail(leaves);
  await removed.submit(await removed.open(SIGN_IN), { email: leaves });
  await after.drain();
  assert.deepEqual(await after.mail(leaves), mailed);
});
