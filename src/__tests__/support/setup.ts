import 'react-native-gesture-handler/jestSetup';
import { cleanup } from '@testing-library/react-native';
import { AppState, Appearance, I18nManager } from 'react-native';
import { NOW, STORES } from '../../../server/__tests__/support/stores';
import { quit } from './app';
import { device as mockDevice, server as mockServer } from './device';

// With an empty cache, a file's first test also compiles React Native, which takes minutes on a busy machine.
jest.setTimeout(300_000);

// The preset's clock is a mock, which would remember each of the scheduler's many looks at it.
performance.now = performance.now.getMockImplementation();

jest.mock('../../state/api', () => ({ api: jest.requireActual('./device').server.client }));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain[key] ?? null,
  setItemAsync: async (key, value) => {
    if (mockDevice.keychainDelay)
      await new Promise((resolve) => setTimeout(resolve, mockDevice.keychainDelay));
    mockDevice.keychain[key] = value;
  },
  deleteItemAsync: async (key) => void delete mockDevice.keychain[key],
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockDevice.storage[key] ?? null,
  setItem: async (key, value) => {
    if (mockDevice.storageBroken) throw new Error('The disk is full');
    mockDevice.storage[key] = value;
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: (settings) => (mockDevice.netInfoSettings = settings),
  addEventListener: (listener) => {
    listener({ isConnected: mockDevice.connected });
    return mockDevice.listen('network', listener);
  },
}));

jest.mock('expo-localization', () => ({
  getLocales: () => mockDevice.languages.map((languageTag) => ({ languageTag })),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ hide: () => void (mockDevice.splashShown = false) }));
jest.mock('expo-system-ui', () => ({
  setBackgroundColorAsync: async (color) => (mockDevice.rootBackground = color),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('../../../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  setStyle: (style) => (mockDevice.navigationButtons = style),
  setHidden: () => {},
}));

jest.mock('expo-updates', () => ({
  reloadAsync: async () => {
    if (mockDevice.development) throw new Error('Not in development');
    mockDevice.reloads.push({ ...mockDevice.storage });
  },
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: async () => mockDevice.reloads.push({ ...mockDevice.storage }),
}));

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () =>
    jest.requireActual('react').useSyncExternalStore(
      (listener) => mockDevice.listen('scheme', listener),
      () => mockDevice.reportedScheme,
    ),
}));

Appearance.setColorScheme = (scheme) => {
  mockDevice.schemeOverride = scheme;
  setTimeout(() => mockDevice.reportScheme());
};
AppState.addEventListener = (_, listener) => ({ remove: mockDevice.listen('appState', listener) });
I18nManager.allowRTL = (allowed) => (mockDevice.rightToLeft.allowed = allowed);
I18nManager.forceRTL = (forced) => (mockDevice.rightToLeft.forced = forced);

// A warning fails its test, bar this one, which the dropdown picker causes.
const KNOWN_WARNING = /^SafeAreaView has been deprecated/;
let warnings = [];
for (const level of ['warn', 'error'])
  jest.spyOn(console, level).mockImplementation((...words) => warnings.push(words.join(' ')));

beforeEach(() => {
  warnings = [];
  jest.useFakeTimers({ now: Date.parse(NOW) });
  mockDevice.wipe();
  mockServer.reset(STORES);
});

afterEach(async () => {
  cleanup();
  await quit();
  jest.clearAllTimers();
  expect(warnings.filter((warning) => !KNOWN_WARNING.test(warning))).toEqual([]);
});
