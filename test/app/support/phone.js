import { AppState, BackHandler, PermissionsAndroid, Platform } from 'react-native';
import { PLAZA } from './examples.js';

/**
 * `permission` is 'precise', 'approximate' or null. A `position` of null never answers. `accessible`
 * notes how each keychain item was first written, which on iOS is how it stays.
 */
export const mockPhone = { keychain: new Map(), accessible: new Map() };

const appStateListeners = new Set();
const backListeners = new Set();
const awaitingPosition = new Set();

export const fixAt = ({ lat, lng }, accuracy = 10) => ({ latitude: lat, longitude: lng, accuracy });

function readPosition(found, failed) {
  if (!mockPhone.permission) failed({ code: 1 });
  else if (mockPhone.position)
    found({ coords: mockPhone.position, timestamp: Date.now() - mockPhone.fixAge });
  else awaitingPosition.add(found);
}

export function deliverPosition(position) {
  mockPhone.position = position;
  for (const found of awaitingPosition) readPosition(found);
  awaitingPosition.clear();
}

export const geolocation = {
  setRNConfiguration: (configuration) => (mockPhone.locationConfiguration = configuration),
  getCurrentPosition: jest.fn(readPosition),
  watchPosition: jest.fn(readPosition),
  clearWatch: jest.fn(),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  async getItemAsync(key) {
    if (mockPhone.keychainFails) throw new Error('User interaction is not allowed');
    return mockPhone.keychain.get(key) ?? null;
  },
  async setItemAsync(key, value, { keychainAccessible }) {
    if (!mockPhone.keychain.has(key)) mockPhone.accessible.set(key, keychainAccessible);
    mockPhone.keychain.set(key, value);
  },
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
};

export const localization = {
  getLocales: () =>
    mockPhone.languages.map((tag) => ({
      languageCode: tag.split('-')[0],
      regionCode: tag.split('-')[1] ?? null,
    })),
  getCalendars: () => [{ uses24hourClock: mockPhone.uses24hourClock }],
};

/** `passkeyError` is how the system's sheet fails, in the library's words. */
const passkeySheet = () =>
  jest.fn(async ({ challenge }) => {
    if (mockPhone.passkeyError) throw { error: mockPhone.passkeyError };
    return { id: 'credential', response: { clientDataJSON: challenge } };
  });

export const Passkey = {
  isSupported: () => mockPhone.hasPasskeys,
  create: passkeySheet(),
  get: passkeySheet(),
  signalUnknownCredential: jest.fn(async () => {}),
};

const listenIn = (listeners) => (_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function resetPhone() {
  mockPhone.keychain.clear();
  mockPhone.accessible.clear();
  awaitingPosition.clear();
  Object.assign(mockPhone, {
    position: fixAt(PLAZA),
    fixAge: 0,
    permission: 'precise',
    keychainFails: false,
    languages: ['en-US'],
    uses24hourClock: false,
    hasPasskeys: true,
    passkeyError: null,
  });
  Object.defineProperty(Platform, 'constants', {
    value: { ...Platform.constants, Model: 'Pixel' },
    configurable: true,
  });
  AppState.currentState = 'active';
  AppState.addEventListener = listenIn(appStateListeners);
  BackHandler.addEventListener = listenIn(backListeners);
  PermissionsAndroid.check = async (name) =>
    name.includes('FINE') ? mockPhone.permission === 'precise' : mockPhone.permission !== null;
  PermissionsAndroid.requestMultiple = jest.fn(async () => ({}));
}

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
}

/** Presses Android's Back button. False means that the app let it close the app. */
export const pressSystemBack = () => [...backListeners].reverse().some((listener) => listener());
