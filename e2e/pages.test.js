// The pages that the server renders: the desk, deletion on the web and a shared ride.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe } from 'node:test';
import { LANGUAGES } from '../src/shared/rules/languages.js';
import { DAY, HOUR, MINUTE } from '../src/shared/rules/limits.js';
import { i18n } from '../src/shared/text/i18n.js';
import { fromNewNetwork, ok } from '../test/support/clients.js';
import { STAFF } from '../test/support/desk.js';
import { JFK, PLAZA } from '../test/support/places.js';
import { dollars } from '../test/support/useStack.js';
import { violations } from './support/audit.js';
import { useApp } from './support/useApp.js';

/** A browser window, whose `look` checks the page with axe and for sideways overflow. */
async function openWindow(browser, name, options) {
  // The pages allow no script but their own, which would keep axe out too.
  const context = await browser.newContext({
    bypassCSP: true,
    extraHTTPHeaders: fromNewNetwork(),
    ...options,
  });
  const page = await context.newPage();
  return {
    page,
    type: (label, text) => page.getByLabel(label, { exact: true }).fill(text),
    press: (label) => page.getByRole('button', { name: label, exact: true }).click(),
    follow: (label) => page.getByRole('link', { name: label, exact: true }).first().click(),
    sees: (text) => page.getByText(text).first().waitFor(),
    async look(step) {
      await page.waitForLoadState();
      const overflow = await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
      assert.deepEqual([await violations(page), overflow <= 0], [[], true], step);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${step}.png`, fullPage: true });
    },
  };
}

describe('deletion on the web', () => {
  const { stack, check } = useApp();

  for (const language of LANGUAGES) {
    check(
      `a rider without the app proves their address, sees what follows and asks, in ${language}`,
      async ({ browser }) => {
        const t = i18n.getFixedT(language);
        const { rider, ride } = await stack.booked();
        await rider.book({ pickupAt: stack.ahead(30 * HOUR) });
        const { page, type, press, sees, look } = await openWindow(browser, `deletion-${language}`, {
          locale: `${language}-US`,
          viewport: { width: 320, height: 568 },
        });
        await page.goto(`${stack.apiUrl}/delete-account/nowhere`);
        await sees(t('deletionPage.noSuchPage'));
        await look('no-page');
        await press(t('signIn.send'));
        await sees(t('problems.EMAIL_INVALID'));
        await look('email');
        await type(t('signIn.email'), ` ${rider.email.toUpperCase()}`);
        await press(t('signIn.send'));
        await sees(t('signIn.codeTitle'));
        await look('code');
        await type(t('signIn.code'), await stack.lastCode(rider.email));
        await press(t('deletionPage.continue'));
        await sees(t('deletion.cancelledFor', { fee: '$35.00' }));
        await sees(t('deletion.cancelledFree'));
        await look('review');
        await press(t('deletion.submit'));
        await sees(t('deletionPage.done'));
        await look('done');
        assert.deepEqual(
          [(await rider.api('GET', '/me')).status, await stack.money(ride)],
          [401, ['captured 35.00']],
        );
      },
    );
  }
});

for (const width of [1280, 320]) {
  describe(`the desk, ${width} wide`, () => {
    const { stack, check } = useApp({ env: { DESK_STAFF: STAFF[0] } });
    const toll = (amount) => ({ status: 'COMPLETED', extras: [{ kind: 'TOLL', amount }] });

    /** A morning's worth of trouble. */
    async function arrange() {
      const rider = await stack.signUp({ profile: { firstName: 'José', lastName: 'Núñez' } });
      const guest = { passengerName: 'Grace Hopper', passengerPhone: '+447400123456', flightNumber: 'BA117' };
      const asked = await rider.book({ pickup: JFK, dropoff: PLAZA }, { ...guest, note: 'Two large cases' });
      await stack.drive(asked, 'CONFIRMED', 'ASSIGNED', { message: 'I am at door 3' }, 'ON_BOARD', toll(694));
      const question = {
        id: crypto.randomUUID(),
        kind: 'CHARGE',
        text: 'The car was 20 minutes late. Is that price right?',
      };
      await ok(rider.api('POST', `/reservations/${asked.id}/questions`, question));
      const rides = { asked, rider };
      for (const [name, events] of Object.entries({
        stuck: ['ASSIGNED', 'ON_BOARD'],
        mistyped: [toll(69400)],
        large: [toll(20000)],
      }))
        rides[name] = (await stack.booked({ events })).ride;
      const late = await stack.booked();
      rides.fee = await ok(late.rider.cancel(late.ride, late.base));
      await stack.drain();
      await stack.advance(DAY + MINUTE);
      rides.unaccepted = (await stack.booked({ events: [] })).ride;
      // With the clock stopped, it cannot lapse before the walk reaches it.
      await stack.travelTo(stack.now() + 3 * MINUTE, { freeze: true });
      return rides;
    }

    check('every job can be done, and every page passes axe and fits', async ({ browser }) => {
      const rides = await arrange();
      const { page, type, press, follow, sees, look } = await openWindow(browser, `desk-${width}`, {
        viewport: { width, height: 800 },
      });
      async function open({ reference }) {
        await type('Reference, name, email or phone', reference.toLowerCase());
        await press('Find');
        await page.getByRole('heading', { name: 'Find' }).waitFor();
        await follow(reference);
      }
      async function act(title, button, typed = {}) {
        await follow(title);
        for (const [label, text] of Object.entries({ ...typed, Reason: 'The rider rang' }))
          await type(label, text);
        await press('Review');
        await press(button);
        await sees(`Done: ${title}`);
      }

      await page.goto(`${stack.apiUrl}/desk`);
      await look('sign-in');
      await type('Email', STAFF[0]);
      await press('Send code');
      await sees('Check your email');
      await look('code');
      await type('Code', await stack.lastCode(STAFF[0]));
      await press('Sign in');
      await sees('Not accepted by dispatch · 1');
      await page.goBack();
      await sees(`You are signed in as ${STAFF[0]}. Open the desk.`);
      await look('signed-in');
      await follow('Open the desk');
      for (const heading of [
        'Not accepted by dispatch · 1',
        'Stuck under way · 1',
        'Extras to review · 2',
        "Riders' questions · 1",
      ])
        await sees(heading);
      await look('attention');

      await follow(rides.asked.reference);
      await follow('Refund');
      await page.getByLabel('What it is for').selectOption('GOODWILL');
      await type('Amount (USD)', '2000');
      await type('Reason', 'The car was late');
      await press('Review');
      await sees('is left to refund');
      await look('refund-refused');
      await type('Amount (USD)', '$20');
      await press('Review');
      await sees('goes back to the card');
      await look('refund-confirmation');
      await page.getByRole('button', { name: 'Refund $20.00' }).dblclick();
      await sees('Done: Refund, $20.00');
      await page.goBack();
      await sees('Done: Refund, $20.00');
      await look('refund-done');
      for (let steps = 0; steps < 2; steps += 1) {
        await page.goBack();
        await sees('This form is out of date');
      }
      await look('refund-outdated');
      await follow('Open the ride again');
      assert.deepEqual((await stack.money(rides.asked)).slice(2), ['refunded 20.00']);
      await follow('Answer by email');
      await type('Answer', 'We are sorry, and have refunded $20.');
      await look('answer');
      await press('Review');
      await press('Send the answer');
      await sees('Done: Answer by email');
      await look('ride');

      const total = `$${dollars(rides.stuck.fare.total)}`;
      for (const [ride, ...steps] of [
        [rides.stuck, 'Close as completed', `Close, and charge ${total}`],
        [rides.mistyped, 'Correct extras', 'Set extras to $6.94', { 'Tolls (USD)': '6.94' }],
        [rides.large, 'Approve extras', 'Approve extras of $200.00'],
        [rides.fee, 'Waive the fee', 'Waive $35.00'],
        [rides.unaccepted, 'Cancel free', `Cancel, and charge none of ${total}`],
      ]) {
        await open(ride);
        await act(...steps);
      }
      await follow('Needs attention');
      await sees('Nothing needs you now');
      await look('calm');

      await type('Reference, name, email or phone', 'jose nunez');
      await press('Find');
      await sees(rides.asked.reference);
      await look('find');
      await follow('José Núñez');
      await sees("Lift this rider's sign-in limit");
      await look('rider');
      await follow("Lift this rider's sign-in limit");
      await type('Reason', 'He rang');
      await press('Review');
      await press('Lift the limit');
      await sees('Done: Lift a sign-in limit');
      await look('audit');

      await follow('Today');
      await type('Day', rides.unaccepted.pickupLocal.slice(0, 10));
      await press('Show');
      await sees(rides.unaccepted.reference);
      await look('today');

      await stack.drain();
      await follow('Export');
      await type('First day', rides.asked.pickupLocal.slice(0, 10));
      await press('Show');
      await page.waitForURL(/from=/);
      await look('export');
      const [download] = await Promise.all([page.waitForEvent('download'), follow('Download USD as CSV')]);
      assert.ok((await readFile(await download.path(), 'utf8')).includes(`${rides.asked.reference},`));

      await page.goto(`${stack.apiUrl}/desk/rides/${crypto.randomUUID()}`);
      await look('missing');
      await page.goto(`${stack.apiUrl}/desk/nowhere`);
      await sees('There is no such page');
      await look('no-page');
      await press('Sign out');
      await sees('Send code');
    });
  });
}

describe('a shared ride', () => {
  const { stack, check } = useApp();
  const TERMINAL_4 = {
    address: 'John F. Kennedy International Terminal 4 (JFK)',
    lat: 40.6441,
    lng: -73.7823,
  };
  const CAR = { chauffeurFirstName: 'Rafael', plate: 'T167994C' };
  const position = (lat, etaMinutes) => ({ lat, lng: -73.81, heading: 140, etaMinutes });

  async function sharedRide() {
    const rider = await stack.signUp();
    const ride = await rider.book({ pickup: TERMINAL_4, dropoff: PLAZA });
    const path = `/reservations/${ride.id}/share`;
    return { ride, url: (await ok(rider.api('POST', path))).url, stop: () => ok(rider.api('DELETE', path)) };
  }

  for (const language of LANGUAGES) {
    check(`is followed from its request until sharing stops, in ${language}`, async ({ browser }) => {
      const t = i18n.getFixedT(language);
      const { ride, url, stop } = await sharedRide();
      const { page, sees, look } = await openWindow(browser, `shared-${language}`, {
        locale: `${language}-US`,
        viewport: { width: 320, height: 568 },
      });
      await page.goto(url);
      await sees(t('sharedRide.hints.REQUESTED'));
      await look('requested');
      await stack.drive(ride, { status: 'EN_ROUTE', assignment: CAR, position: position(40.67, 12) });
      await sees(t('ride.eta', { minutes: 12 }));
      await sees(CAR.plate);
      await look('en-route');
      await stack.advance(MINUTE);
      await stack.drive(ride, 'ON_BOARD');
      await sees(t('ride.lastUpdated', { time: '' }).trim());
      await sees(t('sharedRide.hints.ON_BOARD'));
      await look('on-board');
      await stop();
      await sees(t('sharedRide.ended.title'));
      assert.equal(await page.getByText(CAR.plate).count(), 0);
      await look('ended');
    });
  }

  check('under its own policy, asks only its server, and says when it is behind', async ({ browser }) => {
    const { ride, url } = await sharedRide();
    const { page, sees, follow } = await openWindow(browser, 'shared', { bypassCSP: false });
    const [origins, faults] = [new Set(), []];
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('pageerror', ({ message }) => faults.push(message));
    page.on('console', (message) => /Security Policy/.test(message.text()) && faults.push(message.text()));
    await page.goto(url);
    await stack.drive(ride, { status: 'EN_ROUTE', assignment: CAR, position: position(40.67, 12) });
    await sees('12 min');

    await page.route('**/live?*', (route) => route.abort());
    await stack.drive(ride, { position: position(40.669, 11) });
    await sees('This page is not up to date');
    assert.equal(await page.getByText(/^\d+ min$/).count(), 0);
    await stack.drive(ride, { position: position(40.668, 10) });
    await page.unroute('**/live?*');
    await sees('10 min');
    await page.getByText('This page is not up to date').waitFor({ state: 'hidden' });

    await follow('Español');
    await stack.drive(ride, 'ARRIVED');
    await sees('El chófer espera en el punto de recogida.');
    assert.deepEqual([[...origins], faults], [[stack.apiUrl], []]);
  });

  check('has its facts without script', async ({ browser }) => {
    const { ride, url } = await sharedRide();
    await stack.drive(ride, { status: 'EN_ROUTE', assignment: CAR, position: position(40.67, 12) });
    const { page, sees } = await openWindow(browser, 'shared', { javaScriptEnabled: false });
    await page.goto(url);
    for (const text of ['12 min', 'Rafael', CAR.plate, 'beside the Welcome Center']) await sees(text);
  });
});
