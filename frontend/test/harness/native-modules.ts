import 'intl-pluralrules';
import 'react-native-gesture-handler/jestSetup';
import {
  device as mockDevice,
  networkWatchers as mockNetworkWatchers,
  phoneFetch,
  PhoneFormData,
  PhoneSocket,
} from './device';

// Only what needs a phone is replaced. All other code, and the backend, is real.

Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneSocket, FormData: PhoneFormData });

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItem: async (key) => mockDevice.database.get(key) ?? null,
    setItem: async (key, value) => void mockDevice.database.set(key, value),
    removeItem: async (key) => void mockDevice.database.delete(key),
    getAllKeys: async () => [...mockDevice.database.keys()],
    multiRemove: async (keys) => keys.forEach((key) => mockDevice.database.delete(key)),
  },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(watcher) {
    mockNetworkWatchers.add(watcher);
    watcher({ isConnected: mockDevice.connected });
    return () => mockNetworkWatchers.delete(watcher);
  },
}));

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../notification-centre').expoNotifications,
);

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
