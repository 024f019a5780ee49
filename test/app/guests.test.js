import { screen } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  reachConfirm,
  restart,
  tap,
  type,
  wait,
} from './support/app.js';
import {
  aFinishedRide,
  ALAN,
  aLaterRide,
  aRide,
  forGuest,
  GRACE,
  minutesFromNow,
} from './support/examples.js';
import { mockPhone } from './support/phone.js';
import { refusal } from './support/replies.js';

const OWN_LOCATION = 'The pickup is your own location, The Plaza. Check that Grace Hopper will be there.';
const sentEdit = (api) => api.callsTo('PATCH /reservations/:id').at(-1).body;

async function chooseRecent(name) {
  await tap(/^Passenger: /);
  await tap(new RegExp(`^${name}`), 'radio');
}

describe('on Confirm', () => {
  test("a new guest is tidied and sent, and the next ride is the rider's own again", async () => {
    const api = await reachConfirm();
    await tap('Passenger: Me');
    await tap('New guest');
    await type('Guest’s name', '  Grace \u200b  Hopper ');
    await type('Guest’s mobile number', '(212) 555-０１４７');
    await tap('Use this guest');
    expectText('+1 212 555 0147');
    await tap('Confirm');
    expect(api.rides).toMatchObject([forGuest(GRACE)]);
    expectText('For Grace Hopper');

    await tap('Back');
    await tap('Airport');
    await tap('Book Now');
    expect(button('Passenger: Me')).toBeOnTheScreen();
  });

  test('a guest needs a name and a whole number, and closing the form loses neither', async () => {
    await reachConfirm();
    await tap('Passenger: Me');
    await tap('New guest');
    await type('Guest’s mobile number', '212 555');
    await tap('Use this guest');
    expectText('A guest needs both a name and a mobile number');
    expectText(/too short/);

    await tap('Close');
    await tap('Passenger: Me');
    await tap('New guest');
    expect(screen.getByDisplayValue('212 555')).toBeOnTheScreen();
  });

  test('a recent guest is one tap, and one that is forgotten elsewhere leaves too', async () => {
    const api = await reachConfirm({ guests: [GRACE, ALAN] });
    await chooseRecent('Alan Turing');
    await tap(/^Passenger: Alan Turing/);
    await tap('Forget a guest');
    api.guests = [ALAN];
    api.routes['DELETE /me/guests/:id'] = () => refusal(404, 'NOT_FOUND');
    await tap('Forget Grace Hopper');
    expectNoText('Grace Hopper');
    expect(screen.queryByText(/could not|not found/i)).toBeNull();

    api.routes = api.usual;
    await tap('Forget Alan Turing');
    expect(api.guests).toEqual([]);
    await tap('Done');
    expect(button(/^Alan Turing/, 'radio')).toBeChecked();
  });

  test("the booker's own position is named as such, until a pickup is chosen", async () => {
    await reachConfirm({ guests: [GRACE] });
    await chooseRecent('Grace Hopper');
    expectText(OWN_LOCATION);
    await tap('Back');
    await choosePlace('Pickup', '11 Wall Street');
    await tap('Book Now');
    expectText('For Grace Hopper');
    expectNoText(/will be there/);
  });

  test("so is the booker's last pickup, when there is no position", async () => {
    await reachConfirm({ guests: [GRACE] });
    await tap('Confirm');
    mockPhone.permission = null;
    await restart();
    await tap('Airport');
    await tap('Book Now');
    await chooseRecent('Grace Hopper');
    expectText(/^The pickup is your last one, The Plaza/);
  });

  test('a second ride at the same time is a warning only for the same passenger, and stops nothing', async () => {
    const rides = [aLaterRide(20, forGuest(GRACE)), aLaterRide(34, { id: 'just-after' })];
    const api = await reachConfirm({ guests: [GRACE, ALAN], rides });
    expectNoText(/already ha/);
    await chooseRecent('Alan Turing');
    expectNoText(/already ha/);
    await chooseRecent('Grace Hopper');
    expectText(/^Grace Hopper already has a ride at 10:20 AM/);
    await tap('Confirm');
    expect(api.rides).toHaveLength(3);
    expectNoText(/already ha/);
  });

  test('a ride whose car is late still counts as now', async () => {
    await reachConfirm({ rides: [aRide({ pickupAt: minutesFromNow(-50) })] });
    expectText(/^You already have a ride at 9:10 AM/);
  });
});

describe('on Edit', () => {
  test('a ride passes to a guest beside a word on its pickup, and back', async () => {
    const api = await openWith(aLaterRide(600), { guests: [GRACE] });
    await tap('Edit');
    await chooseRecent('Grace Hopper');
    expectText('The pickup is still The Plaza. Check that Grace Hopper will be there.');
    await tap('Save');
    expect(sentEdit(api)).toEqual({ version: 1, ...forGuest(GRACE) });

    await tap('Edit');
    await chooseRecent('Me');
    await tap('Save');
    expect(sentEdit(api)).toEqual({ version: 2, passengerName: null, passengerPhone: null });
  });

  test('a new number goes with its name', async () => {
    const renumbered = { ...GRACE, phone: ALAN.phone };
    const api = await openWith(aLaterRide(600, forGuest(GRACE)), { guests: [renumbered] });
    await tap('Edit');
    await tap(/^Passenger: /);
    await tap(/\+44/, 'radio');
    await tap('Save');
    expect(sentEdit(api)).toEqual({ version: 1, ...forGuest(renumbered) });
  });
});

describe('Reservations', () => {
  const shown = () => screen.queryAllByRole('button', { name: /JFK Airport/ }).length;

  test('has no filter for a rider who never booked for a guest', async () => {
    await launchSignedIn({ rides: [aRide()] });
    await tap(/^Reservations/);
    expect(shown()).toBe(1);
    expectNoText('Everyone');
  });

  test("names each ride's guest and is filtered by passenger, offline too", async () => {
    const api = await launchSignedIn({
      rides: [
        aLaterRide(100, { id: 'own' }),
        aLaterRide(100, { id: 'for-grace', ...forGuest(GRACE) }),
        aLaterRide(100, { id: 'for-alan', ...forGuest(ALAN) }),
        aFinishedRide({ id: 'past-own' }),
        aFinishedRide({ id: 'past-grace', ...forGuest(GRACE) }),
      ],
    });
    api.reachable = false;
    await restart();
    await tap(/^Reservations/);
    expect(shown()).toBe(3);
    await tap('Me', 'radio');
    expect(shown()).toBe(1);
    expectNoText(/^For /);
    await tap('Grace Hopper', 'radio');
    await tap('Past', 'tab');
    expect(button(/Completed/)).toHaveTextContent(/For Grace Hopper/);
  });

  test("finds a guest's rides beyond those that the phone holds, and says when there are none", async () => {
    const own = Array.from({ length: 90 }, (_, index) => aFinishedRide({ id: `own-${index}` }));
    const old = aFinishedRide({
      id: 'old',
      timeline: { COMPLETED: minutesFromNow(-9000) },
      ...forGuest(GRACE),
    });
    await launchSignedIn({ rides: [...own, old], guests: [GRACE, ALAN] });
    await tap(/^Reservations/);
    await tap('Past', 'tab');
    await tap('Alan Turing', 'radio');
    expectText('No rides for Alan Turing here');
    await tap('Grace Hopper', 'radio');
    await tap(/For Grace Hopper/);
    await wait();
    await tap('Share PDF');
    expectText('Grace Hopper');
    expect(generatePDF.mock.lastCall[0].html).toContain('Grace Hopper');
  });
});
