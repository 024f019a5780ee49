import assert from 'node:assert/strict';
import { eventually, ok } from '../../test/support/clients.js';
import { JFK, PLAZA } from '../../test/support/places.js';

const PATIENCE_MS = 20_000;

/** A rider with a profile, a default card and JFK saved as "Airport". */
export async function returningRider(stack, options) {
  const rider = await stack.signUp(options);
  await ok(rider.api('POST', '/me/places', { label: 'Airport', ...JFK }));
  return rider;
}

/** A fresh install, on a phone at The Plaza that keeps New York time. A null `location` denies it. */
export async function openPhone(browser, stack, { width = 390, height = 844, location = PLAZA } = {}) {
  const context = await browser.newContext({
    viewport: { width, height },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: location ? ['geolocation'] : [],
    geolocation: location ? { latitude: location.lat, longitude: location.lng } : undefined,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.stack));
  await page.goto(stack.apiUrl);

  const find = (role, name) => page.getByRole(role, { name, exact: true });
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });

  const phone = {
    page,
    context,
    crashes,
    find,
    text,
    tap: (name, role = 'button') => find(role, name).tap(),
    type: (label, value) => find('textbox', label).fill(value),
    isOn: (heading) => find('heading', heading).waitFor(),
    async sees(...texts) {
      for (const words of texts) await text(words).first().waitFor();
    },
    seesDisabled: (name) => page.getByRole('button', { name, exact: true, disabled: true }).waitFor(),
    seesEnabled: (name) => page.getByRole('button', { name, exact: true, disabled: false }).waitFor(),

    /** Waits for a label with this value beside it, as on a line of a receipt. */
    seesLine: (label, value) =>
      eventually(async () => {
        const lines = await text(label).locator('..').allTextContents();
        assert.ok(lines.includes(label + value), `No "${label} ${value}" among: ${lines}`);
      }, PATIENCE_MS),

    async enterCode(email) {
      await phone.isOn('Check your email');
      await phone.type('Code', await stack.lastCode(email));
    },
    async signIn(email) {
      await phone.type('Email', email);
      await phone.tap('Send code');
      await phone.enterCode(email);
    },

    async search(query) {
      await phone.type('Address or place', query);
      await phone.tap('Search');
    },
    /** Sets "Pickup" or "Drop-off" to the search result whose address starts with `name`. */
    async choose(end, name) {
      await phone.tap(new RegExp(`^${end}: `));
      await phone.search(name);
      await phone.isOn('Results');
      await phone.tap(new RegExp(`^${name}`));
      await find('button', new RegExp(`^${end}: ${name}`)).waitFor();
    },

    /** On the Schedule picker. `day` reads "12 February 2027", and is not before the month shown. */
    async pickTime({ day, time }) {
      await phone.isOn('Pickup time');
      const button = find('button', new RegExp(` ${day}$`));
      while ((await button.count()) === 0) await phone.tap('Next month');
      await button.tap();
      await phone.type('Time', time);
    },

    /** From Home to Confirm, for a ride to the saved airport. */
    async startBooking() {
      await phone.tap('Airport');
      await phone.tap('Book Now');
      await phone.isOn('Your ride');
    },

    async openList(tab) {
      await phone.tap(/^Reservations/);
      await phone.tap(tab, 'tab');
    },
    /** The rows of the open list that have this status. */
    rows: (status) => find('button', new RegExp(` time\\b.* ${status}\\b`)),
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
  await phone.isOn('Where to?');
  return phone;
}
