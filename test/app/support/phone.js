import { AppState } from 'react-native';
import { PLAZA } from './examples.js';

export const mockPhone = { keychain: new Map(), position: null };

const appStateListeners = new Set();

export function resetPhone() {
  mockPhone.keychain.clear();
  mockPhone.position = { latitude: PLAZA.lat, longitude: PLAZA.lng };
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
}
