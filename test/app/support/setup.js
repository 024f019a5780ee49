// Stand-ins for everything that needs a phone.
import 'react-native-gesture-handler/jestSetup';
// It adds hooks as it loads, so it cannot wait to be first used.
import '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import './layout.js';
import { contractFaults } from './contract.js';
import { NOW } from './examples.js';
import { resetPush } from './firebase.js';
import { resetPhone } from './phone.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const window = () => ({ x: 0, y: 0, width: 390, height: 700 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ ...window(), height: 140 }),
  };
});
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: () => null }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ fileName }) => ({ filePath: `/cache/${fileName}.pdf` })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  MarkerAnimated: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@react-native-community/geolocation', () => require('./phone.js').geolocation);
jest.mock('expo-localization', () => require('./phone.js').localization);
jest.mock('react-native-passkey', () => ({ Passkey: require('./phone.js').Passkey }));
jest.mock('@react-native-firebase/app', () => require('./firebase.js').firebaseApp);
jest.mock('@react-native-firebase/messaging', () => require('./firebase.js').firebaseMessaging);
jest.mock('expo-secure-store', () => require('./phone.js').secureStore);

// Every test runs with no more of Intl than Hermes has on both phones.
for (const part of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(part))
    delete Intl[part];
}
for (const format of [Intl.DateTimeFormat.prototype, Intl.NumberFormat.prototype]) {
  for (const method of ['formatToParts', 'formatRange', 'formatRangeToParts']) delete format[method];
}

// React Navigation's stack reads this deprecated module as it loads, which prints a warning in every file.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetPhone();
  resetPush();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
  expect([...new Set(contractFaults.splice(0))]).toEqual([]);
});
