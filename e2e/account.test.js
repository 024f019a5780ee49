import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { eventually, ok } from '../test/support/clients.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';
import { wordsFor } from './support/words.js';

const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

async function askForCode(phone, email) {
  await phone.type('Email', email);
  await phone.tap('Send code');
}

/** As a paste or a keyboard gives it: wherever the focus is, after whatever is there. */
const insert = ({ page }, text) => page.keyboard.insertText(text);

describe("a rider's account", () => {
  const { stack, check } = useApp();

  check('a wrong code clears its cells, and the pasted email then signs in', async ({ install }) => {
    const { email } = await returningRider(stack);
    const phone = await install();
    await askForCode(phone, email);
    await phone.isOn('Check your email');
    const code = await stack.lastCode(email);
    await phone.type('Code', code === '000000' ? '111111' : '000000');
    await phone.sees(/^That code is not right/);
    await phone.page.locator('input:focus:not([readonly])').waitFor();
    assert.equal(await phone.find('textbox', 'Code').inputValue(), '');
    await insert(phone, (await stack.mail(email)).at(-1).text);
    await phone.isOn('Where to?');
  });

  check(
    'a curly apostrophe, Arabic-Indic digits and the earlier of two codes sign in',
    async ({ install }) => {
      const { email } = await returningRider(stack, { email: "d'arcy.test@example.com" });
      const phone = await install();
      await askForCode(phone, 'd’arcy.test@example.com');
      await phone.isOn('Check your email');
      const first = await stack.lastCode(email);
      await phone.tap('Send a new code');
      await phone.sees('A new code is on its way');
      await phone.type(
        'Code',
        first.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
      );
      await phone.sees('Airport');
    },
  );

  check('a refused address is to be checked, and a limit says how long it lasts', async ({ install }) => {
    const phone = await install();
    await stack.fault({ service: 'smtp', mode: 'refuse', status: 550 });
    await askForCode(phone, 'nobody@example.com');
    await phone.sees('That address does not accept mail. Check the address');
    assert.equal(await phone.find('textbox', 'Email').getAttribute('aria-invalid'), 'true');
    await stack.heal();

    const email = 'impatient@example.com';
    while ((await stack.api('POST', '/auth/code', { body: { email } })).status === 204);
    await askForCode(phone, email);
    await phone.sees(/^Too many tries\. Try again in 1\d minutes$/);
  });

  check('a change of email keeps the rides, and signs the other phone out', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    await rider.book();
    const [phone, other] = [await signInAs(rider), await signInAs(rider)];
    const email = `new-${rider.email}`;
    await phone.tap('Profile');
    await phone.tap(`Email ${rider.email}`);
    await phone.type('New email', rider.email);
    await phone.tap('Send code');
    await phone.sees('That is already your address');
    await phone.type('New email', email);
    await phone.tap('Send code');
    // With no passkey to keep, the address holds an empty choice.
    await phone.isOn('Check your email');
    await phone.page.reload();
    await phone.enterCode(email);
    await phone.sees(`Your email is now ${email}`);
    await phone.isOn('Profile');
    await eventually(async () =>
      assert.match(JSON.stringify(await stack.mail(rider.email)), /address has changed/),
    );

    await other.page.reload();
    await other.sees(/^You have been signed out/);
    await other.signIn(email);
    await other.sees('Reservations · Requested');
  });

  check("the language is the phone's, and then the rider's choice on any phone", async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const phone = await signInAs(rider, { locale: 'ja-JP' });
    assert.match((await stack.mail(rider.email)).at(-1).subject, JAPANESE);
    await eventually(async () => assert.equal((await ok(rider.api('GET', '/me'))).language, 'ja'));
    await phone.tap(phone.like('trip.labels.dropoff'));
    await phone.search('LaGuardia');
    await phone.sees('ラガーディア空港');
    await phone.tap(phone.t('common.back'));

    const spanish = wordsFor('es').t;
    await phone.tap(phone.t('profile.title'));
    await phone.tap(phone.starting(phone.t('language.title')));
    await phone.tap('Español', 'radio');
    await phone.isOn(spanish('language.title'));
    assert.equal(await phone.page.getAttribute('html', 'lang'), 'es');

    await phone.tap(spanish('common.back'));
    await phone.tap(spanish('profile.signOut'));
    await phone.signIn(rider.email);
    await phone.isOn(spanish('home.title'));
  });

  check('a kind of notification that is switched off is not pushed', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const token = `token-${rider.user.id}`;
    await ok(rider.api('POST', '/me/devices', { token, platform: 'ios' }));
    const phone = await signInAs(rider);
    await phone.tap('Profile');
    await phone.tap('Notifications');
    await phone.sees(/^To get notifications, sign in to the phone app/);
    await phone.tap('A ride is confirmed', 'switch');
    await phone.page.getByRole('switch', { checked: false, disabled: false }).waitFor();

    const ride = await rider.book();
    await stack.drive(ride, 'CONFIRMED');
    await stack.drive(ride, 'ASSIGNED');
    const pushes = await ok(stack.sandbox('GET', `/pushes?token=${token}`));
    assert.deepEqual(
      pushes.map(({ data }) => data),
      [{ reservationId: ride.id, status: 'ASSIGNED' }],
    );
  });
});
