import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { ridesApi } from '../../src/redux/api/ridesApi.js';
import { signedIn } from '../../src/redux/events.js';
import { createStore } from '../../src/redux/store.js';
import stored from './fixtures/storage-0.1.0.json';
import storedLater from './fixtures/storage-0.2.0.json';
import { expectText, launch, launchSignedIn, openRide, restart, storedText } from './support/app.js';
import { aFinishedRide, aLaterRide, aRide, minutesFromNow, RIDER } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { mockPhone } from './support/phone.js';

async function signedInStore() {
  await AsyncStorage.clear();
  const store = createStore();
  await jest.advanceTimersByTimeAsync(10);
  store.dispatch(signedIn({ token: 'token', user: RIDER }));
  return store;
}

function deliver(store, reservations) {
  startFakeApi({ routes: { 'GET /reservations': () => ({ reservations, nextCursor: null }) } });
  return store.dispatch(ridesApi.endpoints.pastRides.initiate(null, { forceRefetch: true }));
}

test('what 0.1.0 stored opens whole, without the API', async () => {
  startFakeApi({ reachable: false });
  await AsyncStorage.multiSet(Object.entries(stored));
  mockPhone.keychain.set('session-token', 'token');
  const store = await launch();

  const { _persist, ...written } = JSON.parse(stored['persist:saved']);
  const fields = Object.entries(written).map(([key, value]) => [key, JSON.parse(value)]);
  expect(store.getState().saved).toMatchObject(Object.fromEntries(fields));
  for (const ride of Object.values(store.getState().saved.rides))
    expect(ride).toMatchObject({
      cardExpiresFirst: false,
      passengerName: null,
      relay: { takesMessages: false },
      flight: null,
      meeting: null,
      deadlines: { freeWaitingUntil: null },
      charge: { due: 0, refunds: [], customer: { name: null } },
    });
  await openRide('Past', 'John F. Kennedy International Airport');
  expectText('$192.24');
});

test('what 0.2.0 stored opens whole, without the API', async () => {
  startFakeApi({ reachable: false });
  await AsyncStorage.multiSet(Object.entries(storedLater));
  mockPhone.keychain.set('session-token', 'token');
  const store = await launch();

  const { _persist, lastDay, ...written } = JSON.parse(storedLater['persist:saved']);
  expect(store.getState().saved).not.toHaveProperty('lastDay');
  const fields = Object.entries(written).map(([key, value]) => [key, JSON.parse(value)]);
  expect(store.getState().saved).toMatchObject(Object.fromEntries(fields));
  await openRide('Upcoming', 'The Savoy');
  expectText(/Meeting Point South/);
});

test("the API's copy of a ride replaces the stored one at the same version", async () => {
  const api = await launchSignedIn({ rides: [aLaterRide(600)] });
  api.rides = [aLaterRide(600, { cardExpiresFirst: true })];
  await restart();
  await openRide();
  expectText(/expires before this ride/);
});

test("no route's line stays on the disk, not even one that 0.1.0 put there", async () => {
  const LINE = /polyline\\":\\"[^\\]/;
  expect(stored['persist:saved']).toMatch(LINE);
  const user = { ...RIDER, id: JSON.parse(JSON.parse(stored['persist:saved']).owner).id };
  const api = startFakeApi({ user, reachable: false });
  await AsyncStorage.multiSet(Object.entries(stored));
  mockPhone.keychain.set('session-token', 'token');
  await launch();
  expect(await storedText()).toContain('Grand Central');
  expect(await storedText()).not.toMatch(LINE);

  Object.assign(api, { reachable: true, rides: [aRide({ id: 'fresh', userId: user.id })] });
  await restart();
  expect(await storedText()).toContain('fresh');
  expect(await storedText()).not.toMatch(LINE);
});

test('the disk keeps every upcoming ride and the latest 200 past ones', async () => {
  const store = await signedInStore();
  const past = Array.from({ length: 1000 }, (_, index) =>
    aFinishedRide({ id: `past-${index}`, timeline: { COMPLETED: minutesFromNow(-index) } }),
  );
  await deliver(store, [...past.reverse(), aLaterRide(-5000, { id: 'open' })]);
  await jest.advanceTimersByTimeAsync(100);

  const text = await storedText();
  const ids = Object.keys(JSON.parse(JSON.parse(text).rides));
  expect(ids).toEqual(['open', ...Array.from({ length: 200 }, (_, index) => `past-${index}`)]);
  expect(text.length).toBeLessThan(500_000);
});

test("in whatever order copies of rides arrive, the owner's highest versions are kept", async () => {
  const copy = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    version: fc.integer({ min: 1, max: 6 }),
    userId: fc.constantFrom(RIDER.id, 'someone-else'),
  });
  const property = fc.asyncProperty(
    fc.array(fc.array(copy, { maxLength: 4 }), { maxLength: 6 }),
    async (replies) => {
      const store = await signedInStore();
      for (const copies of replies) await deliver(store, copies.map(aRide));

      const own = replies
        .flat()
        .filter(({ userId }) => userId === RIDER.id)
        .sort((a, b) => a.version - b.version);
      expect(store.getState().saved.rides).toEqual(
        Object.fromEntries(own.map((each) => [each.id, aRide(each)])),
      );
    },
  );
  await fc.assert(property, { seed: 20270105, numRuns: 100 });
});
