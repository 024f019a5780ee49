// Firebase's messaging, and the system's permission for it, as each phone presents them.
import { Linking, PermissionsAndroid, Platform } from 'react-native';

const STATUSES = { unasked: -1, denied: 0, allowed: 1 };

/**
 * `hasFiles` is whether the build has the owner's Firebase files. `answer` resolves to what the rider
 * tells the system's question, and `launchedBy` is the push whose tap started the app.
 */
export const mockPush = {};

const listeners = { arrival: new Set(), tap: new Set(), token: new Set() };

const listenFor = (event) => (_messaging, listener) => {
  listeners[event].add(listener);
  return () => listeners[event].delete(listener);
};

export const emitPush = (event, detail) => listeners[event].forEach((listener) => listener(detail));

async function ask() {
  if (mockPush.permission !== 'unasked') return false;
  mockPush.questions += 1;
  mockPush.permission = await mockPush.answer;
  return true;
}

export const firebaseApp = { getApps: () => (mockPush.hasFiles ? [{}] : []) };

export const firebaseMessaging = {
  AuthorizationStatus: { NOT_DETERMINED: STATUSES.unasked, DENIED: STATUSES.denied },
  getMessaging() {
    if (!mockPush.hasFiles) throw new Error("No Firebase App '[DEFAULT]' has been created");
    return {};
  },
  // Android says only whether notifications are on.
  hasPermission: async () => Math.max(STATUSES[mockPush.permission], Platform.OS === 'ios' ? -1 : 0),
  requestPermission: () => Platform.OS === 'ios' && ask(),
  async getToken() {
    if (!mockPush.token) throw new Error('SERVICE_NOT_AVAILABLE');
    return mockPush.token;
  },
  async getInitialNotification() {
    const { launchedBy } = mockPush;
    mockPush.launchedBy = null;
    return launchedBy;
  },
  onMessage: listenFor('arrival'),
  onNotificationOpenedApp: listenFor('tap'),
  onTokenRefresh: listenFor('token'),
  setBackgroundMessageHandler: jest.fn(),
};

export function resetPush() {
  Object.assign(mockPush, {
    hasFiles: false,
    permission: 'unasked',
    answer: 'allowed',
    questions: 0,
    token: 'fcm-1',
    launchedBy: null,
  });
  Linking.openSettings = jest.fn(async () => {});
  if (Platform.OS !== 'android') return;
  Object.defineProperty(Platform, 'Version', { value: 35, configurable: true });
  PermissionsAndroid.request = async () => {
    const asked = await ask();
    if (mockPush.permission === 'allowed') return 'granted';
    return asked ? 'denied' : 'never_ask_again';
  };
}
