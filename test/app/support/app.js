// Drives the whole app, from its real store and navigator, as a rider would.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../../App.js';
import { startSession } from '../../../src/redux/session.js';
import { createStore } from '../../../src/redux/store.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { startFakeApi } from './fakeApi.js';
import { layOut } from './layout.js';

/** Lets that much time pass, and whatever it started come to rest. */
export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  for (let round = 0; round < 3; round++) {
    await act(async () => {
      layOut();
      await jest.advanceTimersByTimeAsync(40);
    });
  }
}

/** Starts the app on whatever the disk and the keychain hold. */
export async function launch() {
  const store = createStore();
  await jest.advanceTimersByTimeAsync(10);
  render(<App store={store} />);
  await wait();
  return store;
}

export async function restart() {
  await wait();
  screen.unmount();
  jest.clearAllTimers();
  return launch();
}

/** Launches as a rider who signed in earlier, and returns the API that answers them. */
export async function launchSignedIn(state) {
  const api = startFakeApi(state);
  const earlier = createStore();
  await jest.advanceTimersByTimeAsync(10);
  await earlier.dispatch(startSession({ token: `token-${api.user.id}`, user: api.user }));
  await launch();
  return api;
}

export const button = (name, role = 'button') => screen.getByRole(role, { name });

/** Taps as an unhurried rider would: a button that is guarded gets its half second. */
export async function tap(name, role) {
  if (button(name, role).props.accessibilityState?.disabled) await wait(500);
  const control = button(name, role);
  expect(control).toBeEnabled();
  fireEvent.press(control);
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();

export const storedText = async () => (await AsyncStorage.getItem('persist:saved')) ?? '';

/** Launches signed in, and goes as far as Confirm for a ride to the saved airport. */
export async function reachConfirm(state) {
  const api = await launchSignedIn(state);
  await tap('Airport');
  await tap('Book Now');
  return api;
}

/** Launches signed in with this ride, and opens it. */
export async function openWith(ride, state) {
  const api = await launchSignedIn({ rides: [ride], ...state });
  await openRide(isOpen(ride.status) ? 'Upcoming' : 'Past');
  return api;
}

export async function enterCard(nonce = 'good') {
  const nativeEvent = { url: 'http://localhost:3000', data: JSON.stringify({ type: 'nonce', nonce }) };
  fireEvent(screen.getByLabelText('Card details'), 'message', { nativeEvent });
  await wait();
}

export async function signIn(email) {
  await type('Email', email);
  await tap('Send code');
  await type('Code', '123456');
}

/** Searches for one end of the trip or, with none named, on the search screen that is open. */
export async function search(end, text) {
  if (end) await tap(new RegExp(`^${end}:`));
  await type('Address or place', text);
  await tap('Search');
}

export async function choosePlace(end, name) {
  await search(end, name);
  await tap(name);
}

export async function pickTime(time) {
  if (Platform.OS === 'android' || screen.queryByText('Set the time')) await tap(/^Time,/);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.timeZoneName).toBe('UTC');
  await act(async () => picker.onValueChange({}, new Date(`2000-01-01T${time}:00Z`)));
}

export async function pickDay(day, monthsAhead) {
  const next = button('Next month');
  for (let month = 0; month < monthsAhead; month++) fireEvent.press(next);
  await tap(new RegExp(` ${day},`));
}

export async function openRide(tab = 'Upcoming', destination = 'JFK Airport') {
  await tap(/^Reservations/);
  await tap(tab, 'tab');
  await tap(destination);
}
