import { screen } from '@testing-library/react-native';
import { suggestAirports } from '../../src/shared/airportSuggestions.js';
import { problemText } from '../../src/shared/problem.js';
import { localeFor } from '../../src/shared/text/locale.js';
import {
  button,
  search,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  pickDay,
  pickTime,
  tap,
  type,
  wait,
} from './support/app.js';
import {
  aFinishedRide,
  aLaterRide,
  AMEX,
  aRide,
  CHAUFFEUR,
  CHICAGO,
  DUBAI,
  forGuest,
  GRACE,
  JFK,
  minutesFromNow,
  PLAZA,
  VISA,
} from './support/examples.js';
import { aFlight, booked, enterFlight, found, LOOKUP, markets, scheduleArrival } from './support/flights.js';
import { refusal } from './support/replies.js';

/** Reservations opens on whichever list has the ride. */
async function openRideTo(destination, ride) {
  const api = await launchSignedIn({
    markets,
    rides: [ride],
    routes: { [LOOKUP]: () => refusal(503, 'FLIGHTS_UNAVAILABLE') },
  });
  await tap(/^Reservations/);
  await tap(destination);
  return api;
}

test('an airport pickup that was the drop-off asks for a new drop-off', async () => {
  await launchSignedIn({ markets });
  for (const end of [/^Drop-off:/, /^Pickup:/]) {
    await tap(end);
    await type('Address or place', 'lga');
    await tap('LaGuardia (LGA)');
  }
  await tap(/^Airport/);
  expectText('LaGuardia (LGA) to JFK Airport');
});

test.each([
  ['', 'en', ['LaGuardia (LGA)', 'Kennedy (JFK)']],
  ['k', 'en', ['Kennedy (JFK)', 'Kennedy Terminal 5 (JFK)', 'Kennedy Terminal 8 (JFK)']],
  ['ｌｇａ', 'en', ['LaGuardia (LGA)']],
  ['T5', 'en', ['Kennedy Terminal 5 (JFK)']],
  ['jfk terminal 8', 'en', ['Kennedy Terminal 8 (JFK)']],
  ['第５ターミナル', 'ja', ['Kennedy Terminal 5 (JFK)']],
  ['aeropuerto de la', 'es', ['LaGuardia (LGA)']],
  ["o'hare aero", 'en', ['O’Hare Aéroport (ORD)']],
  ['おへあ', 'ja', ['O’Hare Aéroport (ORD)']],
  ['chicago', 'en', ['O’Hare Aéroport (ORD)']],
  ['ennedy', 'en', []],
])('"%s" in %s suggests %j', (typed, language, addresses) => {
  const places = suggestAirports(localeFor(language, language), markets, typed, PLAZA);
  expect(places.map(({ address }) => address)).toEqual(addresses);
});

test('Search keeps the suggestions, with or without results of its own', async () => {
  await launchSignedIn({ markets });
  await search('Pickup', 'JFK Terminal 5');
  expectNoText(/^Nothing found/);
  await tap('Kennedy Terminal 5 (JFK)');
  await search(null, 'JFK');
  expectText('JFK Airport');
  expectText('Kennedy Terminal 8 (JFK)');
});

describe('a flight on Schedule', () => {
  test('that lands twice in a day waits for the rider to choose', async () => {
    const api = await scheduleArrival(() =>
      found(aFlight(300), aFlight(120, { scheduledAt: minutesFromNow(-660) })),
    );
    await enterFlight('BA117');
    expect(button('Continue')).toBeDisabled();
    await tap(/^12:00 PM, was due .*11:00 PM/, 'radio');
    expectText(/ · 13\sh late$/);
    await tap('Continue');
    await tap('Confirm');
    expect(booked(api)).toMatchObject({ flightId: 'BA117-120', minutesAfterLanding: 45 });
  });

  test('that lands at another airport offers the pickup there, and is said to be left behind by a later one', async () => {
    await scheduleArrival(({ params }) =>
      params.airport === 'LGA'
        ? found(aFlight(300, { airport: 'LGA', terminal: null }))
        : refusal(422, 'FLIGHT_ELSEWHERE', { airport: 'LGA' }),
    );
    await enterFlight('BA117');
    await tap('Pick up at LGA');
    await wait(1000);
    await tap('Continue');
    for (const text of ['LaGuardia (LGA)', /^The pickup follows your flight/]) expectText(text);
    await tap('Back');
    await tap('Swap pickup and drop-off');
    expectText(/^Without flight BA117/);
    await tap(/^Book for /);
    expect(button('Confirm')).toBeOnTheScreen();
    expectText('This ride no longer follows a flight. Check its time.');
  });

  test('whose origin has no known zone asks the rider to check their ticket', async () => {
    await scheduleArrival(() => found(aFlight(300, { origin: { code: 'LHR', name: null, timezone: null } })));
    await enterFlight('BA117');
    expectText('Leaves 8 h earlier. Check that your ticket lands on this day.');
  });

  test('sets the time and the terminal, with one lookup and no search', async () => {
    const api = await scheduleArrival(() => found(aFlight(21 * 60, { departsAt: minutesFromNow(8 * 60) })));
    await pickDay('January 6', 0);
    for (const typed of ['AA6', 'AA61', 'AA613']) await type('Flight number', typed);
    await enterFlight('aa 6131');
    expect(api.callsTo(LOOKUP)).toMatchObject([
      { id: 'AA6131', params: { airport: 'JFK', date: '2027-01-06' } },
    ]);
    expectText('Lands Wednesday, January 6 at 7:00 AM');
    expectText('British Airways · Operated as BA117 From London · Terminal 8');
    expectText('Leaves Tuesday, January 5 at 11:00 PM, London time');
    expectText(/^The pickup moves to Kennedy Terminal 8/);
    await tap('30 min', 'radio');
    await tap('Continue');
    for (const text of [
      /waiting beyond 60 minutes/,
      /^Kennedy Terminal 8/,
      /^Leaves Tuesday/,
      /until your flight has landed/,
    ])
      expectText(text);
    await tap('Confirm');
    expect(booked(api)).toMatchObject({
      flightNumber: 'AA6131',
      flightId: 'BA117-1260',
      minutesAfterLanding: 30,
    });
    expect(api.callsTo('POST /quotes').at(-1).body).toMatchObject({
      pickup: { address: 'Kennedy (JFK)' },
      pickupAt: minutesFromNow(21 * 60 + 30),
    });
    expect(api.callsTo('GET /places/search')).toHaveLength(1);
  });

  test('that is answered late, for a number since changed, sets nothing', async () => {
    const answers = {};
    await scheduleArrival(({ id }) => new Promise((resolve) => (answers[id] = resolve)));
    await enterFlight('BA11');
    expect(button('Continue')).toBeDisabled();
    await enterFlight('BA117');
    answers.BA117(found(aFlight(300)));
    await wait();
    answers.BA11(found(aFlight(600)));
    await wait();
    expectText('Tuesday, January 5 at 3:45 PM, New York time');
    await pickDay('January 7', 0);
    expectNoText(/3:45 PM/);
    expect(button('Continue')).toBeDisabled();
  });

  test('that cannot be followed says why, and the ride is booked for the time that the rider sets', async () => {
    const cases = [
      [refusal(404, 'FLIGHT_UNKNOWN'), /^We found no flight BA1 on that day/],
      [refusal(422, 'FLIGHT_ELSEWHERE', { airport: 'EWR' }), /^BA2 lands at EWR, not JFK/],
      [found(aFlight(300, { state: 'CANCELLED' })), /^This flight is cancelled/],
      [found(aFlight(-240, { state: 'LANDED' })), /^This flight landed hours ago/],
      [refusal(503, 'FLIGHTS_UNAVAILABLE'), /^We cannot look up flights just now/],
    ];
    const api = await scheduleArrival(({ id }) => cases[id.slice(2) - 1][0]);
    for (const [index, [, reason]] of cases.entries()) {
      await enterFlight(`BA${index + 1}`);
      expectText(reason);
      expect(button('Continue')).toBeDisabled();
    }
    await pickTime('18:00');
    await tap('Continue');
    expectText(/^We cannot look up flights just now. We are not following this flight/);
    await tap('Confirm');
    expect(booked(api)).not.toHaveProperty('minutesAfterLanding');
    expect(api.rides).toMatchObject([{ flightNumber: 'BA5', pickupAt: minutesFromNow(480) }]);
  });

  test('that lands too soon puts the pickup back, or gives way to a ride now', async () => {
    const api = await scheduleArrival(() => found(aFlight(3)));
    await enterFlight('BA117');
    expectText(/needs 60 minutes’ notice, so yours is 65 min after landing/);
    expect(screen.queryByRole('radio', { name: '45 min' })).toBeNull();
    await tap('Ride now instead');
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ type: 'ON_DEMAND', flightNumber: null }]);
  });
});

describe('a booked arrival', () => {
  const followed = (changes) => ({
    ...aFlight(555),
    minutesAfterLanding: 45,
    freeToCancel: false,
    isCurrent: true,
    ...changes,
  });
  const anArrival = (changes) =>
    aLaterRide(600, {
      pickup: JFK,
      dropoff: PLAZA,
      flightNumber: 'BA117',
      flight: followed({ terminal: null }),
      meeting: {
        airport: 'JFK',
        terminal: 'Terminal 8',
        terminalFrom: 'RIDER',
        instructions: 'By the escalator.',
        signName: 'Eleanor Vance',
      },
      deadlines: { freeWaitingUntil: minutesFromNow(660) },
      ...changes,
    });

  test('says where to meet, follows a delay, and is free to cancel with its flight', async () => {
    const api = await openRideTo('The Plaza', anArrival({ status: 'ASSIGNED', assignment: CHAUFFEUR }));
    for (const text of [
      'JFK · Terminal 8',
      'By the escalator.',
      'Eleanor Vance',
      'Free waiting until 9:00 PM',
    ])
      expectText(text);

    api.change('ride', {
      pickupAt: minutesFromNow(640),
      movedFrom: minutesFromNow(600),
      movedBy: 'FLIGHT',
      flight: followed({ arrivalAt: minutesFromNow(595) }),
    });
    await wait();
    expectText('Lands 7:55 PM · 40 min late');
    expectText(/^This pickup follows your flight, and has moved from 8:00 PM/);

    const deadlines = { ...api.rides[0].deadlines, changeUntil: minutesFromNow(-1) };
    api.change('ride', { deadlines, flight: followed({ state: 'CANCELLED', freeToCancel: true }) });
    await wait();
    expectText(/^Flight BA117 is cancelled. Your ride is still booked/);
    expectNoText(/^Free waiting/);
    await tap('Cancel');
    expectText('Cancelling now is free.');
    await tap('Keep ride');
    await tap('Back');
    await tap('Back');
    expect(button('Open ride')).toBeEnabled();
    expectText(/^Flight BA117 is cancelled/);
  });

  test('says when dispatch moved it, and when its flight or terminal is not known', async () => {
    const api = await openRideTo(
      'The Plaza',
      anArrival({ movedFrom: minutesFromNow(590), movedBy: 'DISPATCH' }),
    );
    expectNoText(/^This pickup follows your flight/);
    api.change('ride', { flight: followed({ isCurrent: false }) });
    await wait();
    expectText(/^We cannot get news of this flight just now/);
    api.change('ride', {
      flight: null,
      meeting: { ...api.rides[0].meeting, terminal: null, terminalFrom: null },
    });
    await wait();
    expectText(/^We are not following this flight/);
    expectText('JFK · Terminal not known');
    expectNoText(/^Free waiting/);
  });

  test('keeps a pickup after midnight when its flight is cleared on Edit', async () => {
    const landing = followed(aFlight(820));
    const api = await openRideTo('The Plaza', anArrival({ pickupAt: minutesFromNow(865), flight: landing }));
    await tap('Edit');
    await tap(/^Flight BA117/);
    await enterFlight('');
    expectText('Wednesday, January 6 at 12:25 AM, New York time');
    await tap('Confirm time');
    await tap('Save');
    expect(api.callsTo('PATCH /reservations/:id').map(({ body }) => body)).toEqual([
      { version: 1, flightNumber: null },
    ]);
  });

  test('keeps its flight through Now and back, and saves a class chosen before a delay', async () => {
    const api = await openRideTo('The Plaza', anArrival());
    await tap('Edit');
    await tap(/^SUV/, 'radio');
    api.change('ride', {
      pickupAt: minutesFromNow(640),
      movedFrom: minutesFromNow(600),
      movedBy: 'FLIGHT',
      flight: followed({ arrivalAt: minutesFromNow(595) }),
    });
    await wait();
    await tap('Now', 'radio');
    await tap('Schedule', 'radio');
    await tap('Confirm time');
    await wait(1000);
    await tap(/^Accept/);
    expect(api.rides[0]).toMatchObject({
      classCode: 'SUV',
      flightNumber: 'BA117',
      pickupAt: minutesFromNow(640),
    });
  });

  test('takes other minutes on Edit, even if the lookup fails', async () => {
    const api = await openRideTo('The Plaza', anArrival());
    await tap('Edit');
    await tap(/^Flight BA117/);
    await tap('Confirm time');
    expect(button('Save')).toBeDisabled();
    await tap(/^Flight BA117/);
    await tap('90 min', 'radio');
    await tap('Confirm time');
    await tap('Save');
    expect(api.callsTo('PATCH /reservations/:id')).toMatchObject([
      { body: { flightNumber: 'BA117', flightId: 'BA117-555', minutesAfterLanding: 90 } },
    ]);
    expect(api.rides[0].pickupAt).toBe(minutesFromNow(645));
  });
});

test('in the street, free waiting shows once the car is there, and then that it has ended', async () => {
  const deadlines = { freeWaitingUntil: minutesFromNow(0.2) };
  await openWith(aRide({ status: 'ARRIVED', assignment: CHAUFFEUR, deadlines }));
  expectText('Free waiting until 10:00 AM');
  await wait(16_000);
  expectText('Free waiting ended at 10:00 AM');
});

describe('a ride booked from another', () => {
  const details = { ...forGuest(GRACE), passengers: 4, bags: 3, paymentMethodId: AMEX.id };

  test('keeps the class, passenger, card and counts', async () => {
    const ride = aFinishedRide({ ...details, classCode: 'SUV', note: 'Gate code 12', flightNumber: 'BA117' });
    const api = await openWith(ride, { cards: [VISA, AMEX] });
    await tap('Book the return');
    await pickDay('February 9', 1);
    await tap('Continue');
    await tap('Confirm');
    expect(api.rides[1]).toMatchObject({
      ...details,
      classCode: 'SUV',
      note: '',
      flightNumber: null,
      pickup: ride.dropoff,
      dropoff: ride.pickup,
    });
  });

  test('asks for another card and class where those are gone', async () => {
    await openRideTo(
      'Willis Tower',
      aFinishedRide({ paymentMethodId: AMEX.id, dropoff: { ...CHICAGO, timezone: null } }),
    );
    await tap('Book the return');
    expect(screen.queryByText('Ride now instead')).toBeNull();
    await tap('Continue');
    expectText(/^That class is not offered at this pickup/);
    await tap('Change class');
    await tap(/^SUV/, 'radio');
    await tap(/^Book for /);
    expectText(/^That card has been removed/);
  });

  test('says on Home that the return starts where nobody is served, and can be swapped back', async () => {
    const api = await openRideTo('برج خليفة', aFinishedRide({ dropoff: DUBAI }));
    api.routes['POST /quotes'] = (call) =>
      call.body.pickup.lat === DUBAI.lat ? refusal(422, 'NO_MARKET') : api.usual['POST /quotes'](call);
    await tap('Book the return');
    expectText(problemText('NO_MARKET'));
    await tap('Swap pickup and drop-off');
    expect(button(/^Pickup: The Plaza/)).toBeEnabled();
    expect(button('Book Now')).toBeEnabled();
  });
});
