import { describe } from 'node:test';
import { signInAtDesk, STAFF } from '../test/support/desk.js';
import { OFFLINE_BANNER } from './support/expected.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

describe('help', () => {
  const { stack, check } = useApp({ env: { DESK_STAFF: STAFF[0] } });

  check('a question from a receipt reaches the desk, and its answer comes back', async ({ signInAs }) => {
    const rider = await returningRider(stack);
    const ride = await rider.book();
    await stack.drive(ride, 'ON_BOARD', 'COMPLETED');
    const phone = await signInAs(rider);
    await phone.openRide('Past', 'Completed');
    await phone.tap('Help');
    await phone.sees(ride.reference);
    await phone.tap('Question this charge');
    await phone.type('What looks wrong?', 'We took no toll road');
    await phone.tap('Send to our team');
    await phone.sees('Waiting for an answer');

    await (await signInAtDesk(stack)).act(ride, 'answer', { answer: 'No toll was charged.' });
    await phone.page.reload();
    await phone.sees('We took no toll road', 'No toll was charged.');
  });

  check("signed out and offline, it still has the operator's number", async ({ install }) => {
    const phone = await install();
    await phone.page.waitForFunction(() => localStorage.getItem('persist:saved')?.includes('+12125550100'));
    await phone.page.route(/\/(markets|health)$/, (route) => route.abort());
    await phone.page.reload();
    await phone.tap('Help');
    await phone.sees(OFFLINE_BANNER, '+1 212 555 0100', 'help@example.com');
  });
});
