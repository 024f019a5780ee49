import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { DAY, MINUTE } from '../src/shared/rules/limits.js';
import { eventually, ok } from '../test/support/clients.js';
import { OFFLINE_BANNER } from './support/expected.js';
import { returningRider } from './support/phone.js';
import { atDispatch, writeMessage } from './support/riding.js';
import { useApp } from './support/useApp.js';

const UNREAD = 'Message, with a new reply';

/** Taps the button, and gives the address that the page hands to the system. */
async function dialled({ context, page, tap }, button) {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.enable');
  const navigation = new Promise((resolve) => devTools.once('Page.frameRequestedNavigation', resolve));
  await tap(button);
  return (await navigation).url;
}

describe('reaching the chauffeur', () => {
  const { stack, check } = useApp();

  async function assignedRide(signInAs, event) {
    const rider = await returningRider(stack);
    const ride = await rider.book();
    await stack.drive(ride, { status: 'ASSIGNED', ...event });
    const phone = await signInAs(rider, { width: 320, height: 568 });
    await phone.openRide('Upcoming', 'Assigned');
    return { rider, ride, phone };
  }

  const dispatchGets = (ride, texts) =>
    eventually(async () => {
      await stack.drain();
      assert.deepEqual(
        (await atDispatch(stack, ride)).messages.map(({ text }) => text),
        texts,
      );
    });

  check('Call and Message lead once there is a chauffeur, and Call dials the relay', async ({ signInAs }) => {
    const { phone } = await assignedRide(signInAs, { relay: { phone: '+12125550188', messages: true } });
    for (const name of ['Call', 'Message']) await phone.seesUnscrolled(phone.find('button', name));
    await phone.seesDisabled('Edit');
    assert.equal(await dialled(phone, 'Call'), 'tel:+12125550188');
  });

  check('with a dispatch system that has no relay, Call dials the operator', async ({ signInAs }) => {
    const { phone } = await assignedRide(signInAs, { relay: false });
    await phone.seesEnabled('Call dispatch');
    assert.equal(await phone.find('button', 'Message').count(), 0);
    assert.equal(await dialled(phone, 'Call dispatch'), 'tel:+12125550100');
  });

  check('a reply is marked unread, and comes at once into an open thread', async ({ signInAs }) => {
    const { ride, phone } = await assignedRide(signInAs);
    await phone.seesEnabled('Message');
    await ok(stack.dispatch(ride, { message: 'Which entrance?' }));
    await phone.tap(UNREAD);
    await phone.sees('Which entrance?');
    await writeMessage(phone, 'Fifth Avenue');
    await phone.sees(/ · Sent$/);
    await dispatchGets(ride, ['Fifth Avenue']);
    for (const message of ['Thank you.', 'Traffic is light.', 'Two minutes.'])
      await ok(stack.dispatch(ride, { message }));
    await phone.seesUnscrolled(phone.text('Two minutes.'));
    await phone.tap('Back');
    await phone.seesEnabled('Message');
  });

  check(
    'messages written offline outlive the app, then an outage at dispatch, and go once and in order',
    async ({ signInAs }) => {
      const { ride, phone } = await assignedRide(signInAs);
      const texts = ['One', 'Two', 'Three'];
      await phone.tap('Message');
      await phone.context.setOffline(true);
      for (const text of texts) await writeMessage(phone, text);
      await phone.sees(OFFLINE_BANNER, /Will be sent when you are back online$/);
      await phone.page.waitForFunction(() => localStorage.getItem('persist:saved').includes('Three'));

      const thread = phone.page.url();
      await phone.page.goto('about:blank');
      await stack.fault({ service: 'dispatch', mode: 'refuse' });
      await phone.context.setOffline(false);
      await phone.page.goto(thread);
      await eventually(async () => assert.equal(await phone.text(/ · Sending…$/).count(), 3));
      await stack.heal();
      await dispatchGets(ride, texts);
      await eventually(async () => assert.equal(await phone.text(/ · Sent$/).count(), 3));
    },
  );

  check('the receipt leads to the thread for 24 hours', async ({ signInAs }) => {
    const { ride, phone } = await assignedRide(signInAs);
    await stack.drive(ride, 'ON_BOARD', 'COMPLETED');
    await phone.isOn('Receipt');
    await phone.tap('Message');
    await phone.tap('I left something in the car');
    await dispatchGets(ride, ['I left something in the car']);

    await stack.advance(DAY + MINUTE);
    await writeMessage(phone, 'A black umbrella');
    await phone.sees(
      'A black umbrella',
      / · Not delivered$/,
      'Messages close 24 hours after the ride. Call instead',
    );
  });
});
