import assert from 'node:assert/strict';
import { eventually, ok } from '../../test/support/clients.js';
import { JFK, PLAZA } from '../../test/support/places.js';
import { addAuthenticator, passkeyOrigin } from './passkeys.js';
import { wordsFor } from './words.js';

const PATIENCE_MS = 20_000;

/** Runs in the page, whose own timer keeps the taps 250 ms apart: the second lands on whatever is there by then. */
async function clickTwice(button) {
  const { x, y, width, height } = button.getBoundingClientRect();
  const gap = new Promise((resolve) => setTimeout(resolve, 250));
  button.click();
  await gap;
  const there = document.elementFromPoint(x + width / 2, y + height / 2);
  // A drawing has no `click` of its own.
  there?.closest(':not(svg, svg *)').click();
}

/** Runs in the page. */
function isFootInView(element) {
  const { left, width, bottom } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(left + width / 2, bottom - 2));
}

/** A rider with a profile, a default card and JFK saved as "Airport". */
export async function returningRider(stack, options) {
  const rider = await stack.signUp(options);
  await ok(rider.api('POST', '/me/places', { label: 'Airport', ...JFK }));
  return rider;
}

/**
 * A fresh install, on a phone at The Plaza that keeps New York time. A null `location` denies it.
 * With `passkeys` it can make and use them.
 * Its helpers take words as they are shown, and `t` gives those in the phone's language.
 */
export async function openPhone(browser, stack, options) {
  const { width = 390, height = 844, location = PLAZA, locale = 'en-US', passkeys = false } = options ?? {};
  const words = wordsFor(locale);
  const { t, starting } = words;
  const context = await browser.newContext({
    viewport: { width, height },
    isMobile: true,
    hasTouch: true,
    locale,
    timezoneId: 'America/New_York',
    permissions: location ? ['geolocation'] : [],
    geolocation: location ? { latitude: location.lat, longitude: location.lng } : undefined,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.stack));
  const authenticator = passkeys && (await addAuthenticator(context, page));
  await page.goto(passkeys ? passkeyOrigin(stack) : stack.apiUrl);

  const find = (role, name) => page.getByRole(role, { name, exact: true });
  const text = (shown) => page.getByText(shown, { exact: true }).filter({ visible: true });

  const zone = t('time.zone', { city: '' }).trim();

  const phone = {
    ...words,
    page,
    context,
    crashes,
    authenticator,
    find,
    text,
    tap: (name, role = 'button') => find(role, name).tap(),
    async tapTwice(name, role = 'button') {
      await find(role, name).tap({ trial: true });
      await find(role, name).evaluate(clickTwice);
    },
    moveTo: ({ lat, lng }, accuracy = 10) =>
      context.setGeolocation({ latitude: lat, longitude: lng, accuracy }),
    token: () => page.evaluate(() => localStorage.getItem('rider-token')),
    type: (label, value) => find('textbox', label).fill(value),
    isOn: (heading) => find('heading', heading).waitFor(),
    async sees(...texts) {
      for (const shown of texts) await text(shown).first().waitFor();
    },
    seesNo: (shown) => text(shown).first().waitFor({ state: 'hidden' }),
    /** Waits until the element's last line is on screen, under nothing else. */
    seesUnscrolled: (locator) =>
      eventually(async () => assert.ok(await locator.evaluate(isFootInView), 'below the fold'), PATIENCE_MS),
    seesDisabled: (name) => page.getByRole('button', { name, exact: true, disabled: true }).waitFor(),
    seesEnabled: (name) => page.getByRole('button', { name, exact: true, disabled: false }).waitFor(),

    /** Waits for a label with this value beside it, as on a line of a receipt. */
    seesLine: (label, value) =>
      eventually(async () => {
        const lines = await text(label).locator('..').allTextContents();
        assert.ok(lines.includes(label + value), `No "${label} ${value}" among: ${lines}`);
      }, PATIENCE_MS),

    async enterCode(email) {
      await phone.isOn(t('signIn.codeTitle'));
      await phone.type(t('signIn.code'), await stack.lastCode(email));
    },
    async signIn(email) {
      await phone.type(t('signIn.email'), email);
      await phone.tap(t('signIn.send'));
      await phone.enterCode(email);
    },

    /** Fills in the card form, and returns its button. */
    async fillCard(number, { cvv = '123', expiry = '12/45' } = {}) {
      const form = page.getByTitle(t('cards.form')).contentFrame();
      await form.getByRole('textbox', { name: t('cardPage.number') }).fill(number);
      await form.getByRole('textbox', { name: t('cardPage.expirationDate') }).fill(expiry);
      await form.getByRole('textbox', { name: t('cardPage.cvv') }).fill(cvv);
      return form.getByRole('button', { name: t('cardPage.add') });
    },

    async search(query) {
      await phone.type(t('search.field'), query);
      await phone.tap(t('search.submit'));
    },
    /** Sets "Pickup" or "Drop-off" to the search result whose address starts with `name`. */
    async choose(end, name) {
      await phone.tap(new RegExp(`^${end}[:：]`));
      await phone.search(name);
      await phone.isOn(t('search.results'));
      await phone.tap(new RegExp(`^${name}`));
      await find('button', new RegExp(`^${end}[:：] ?${name}`)).waitFor();
    },

    /** On the Schedule picker. `day` is as the calendar words it, and is not before the month shown. */
    async pickTime({ day, time }) {
      await phone.isOn(t('schedule.title'));
      const button = find('button', new RegExp(`(^|\\D)${day}(?!\\d)`));
      while ((await button.count()) === 0) await phone.tap(t('schedule.nextMonth'));
      await button.tap();
      await phone.type(t('schedule.time'), time);
    },

    /** From Home to Confirm, for a ride to the saved airport. */
    async startBooking() {
      await phone.tap('Airport');
      await phone.tap(t('home.bookNow'));
      await phone.isOn(t('confirm.title'));
    },

    async openList(tab) {
      await phone.tap(starting(t('reservations.title')));
      await phone.tap(tab, 'tab');
    },
    /** The rows of the open list that have this status. */
    rows: (status) => find('button', new RegExp(`${zone}.*${status}`)),
    async openRide(tab, status) {
      await phone.openList(tab);
      await phone.rows(status).tap();
    },
  };
  return phone;
}

/** A phone on Home, signed in as `rider`. */
export async function signedInPhone(browser, stack, rider, options) {
  const phone = await openPhone(browser, stack, options);
  await phone.signIn(rider.email);
  await phone.isOn(phone.t('home.title'));
  return phone;
}
