import assert from 'node:assert/strict';
import { eventually, ok } from '../../test/support/clients.js';
import { JFK, PLAZA } from '../../test/support/places.js';

const PATIENCE_MS = 20_000;

/** Runs in the page, whose own timer keeps the taps 250 ms apart: the second lands on whatever is there by then. */
async function clickTwice(button) {
  const { x, y, width, height } = button.getBoundingClientRect();
  const gap = new Promise((resolve) => setTimeout(resolve, 250));
  button.click();
  await gap;
  document.elementFromPoint(x + width / 2, y + height / 2)?.click();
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
    async tapTwice(name) {
      await find('button', name).tap({ trial: true });
      await find('button', name).evaluate(clickTwice);
    },
    moveTo: ({ lat, lng }, accuracy = 10) =>
      context.setGeolocation({ latitude: lat, longitude: lng, accuracy }),
    token: () => page.evaluate(() => localStorage.getItem('rider-token')),
    type: (label, value) => find('textbox', label).fill(value),
    isOn: (heading) => find('heading', heading).waitFor(),
    async sees(...texts) {
      for (const words of texts) await text(words).first().waitFor();
    },
    seesNo: (words) => text(words).first().waitFor({ state: 'hidden' }),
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
      await phone.isOn('Check your email');
      await phone.type('Code', await stack.lastCode(email));
    },
    async signIn(email) {
      await phone.type('Email', email);
      await phone.tap('Send code');
      await phone.enterCode(email);
    },

    /** Fills in the card form, and returns its button. */
    async fillCard(number, { cvv = '123', expiry = '12/45' } = {}) {
      const form = page.getByTitle('Card details').contentFrame();
      await form.getByRole('textbox', { name: 'Card number' }).fill(number);
      await form.getByRole('textbox', { name: 'Expiry date' }).fill(expiry);
      await form.getByRole('textbox', { name: 'CVV' }).fill(cvv);
      return form.getByRole('button', { name: 'Add card' });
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
