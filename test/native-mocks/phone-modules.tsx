/** Mocks of every native module that platform/ calls. Import this file before the code under test. */
export {};

process.env.EXPO_PUBLIC_MAP_HOST = 'https://maps.example/';

jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system'));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
    randomUUID,
  };
});

jest.mock('expo-sqlite', () => {
  const { Database } = jest.requireActual('node-sqlite3-wasm');
  return {
    async openDatabaseAsync(name, _options, directoryUri) {
      const database = new Database(`${directoryUri.replace('file://', '')}/${name}`);
      return {
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, parameters) => database.run(sql, parameters),
        prepareAsync: async (sql) => ({
          executeAsync: async (parameters) => ({ getAllAsync: async () => database.all(sql, parameters) }),
        }),
        closeAsync: async () => database.close(),
      };
    },
  };
});

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(async () => ({ type: 'WIFI', isConnected: true })),
  addNetworkStateListener: jest.fn(),
}));

jest.mock('expo-location', () => {
  const getGrantedResponse = async () => ({ status: 'granted' });
  const createSubscription = async () => ({ remove: jest.fn() });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(getGrantedResponse),
    getBackgroundPermissionsAsync: jest.fn(getGrantedResponse),
    requestForegroundPermissionsAsync: jest.fn(getGrantedResponse),
    hasServicesEnabledAsync: jest.fn(async () => true),
    getLastKnownPositionAsync: jest.fn(async () => null),
    watchPositionAsync: jest.fn(createSubscription),
    watchHeadingAsync: jest.fn(createSubscription),
    hasStartedLocationUpdatesAsync: jest.fn(async () => false),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
  };
});

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const nativeMethods = { setStop: jest.fn(), queryRenderedFeatures: jest.fn(async () => []) };

  function createNativeComponent(testID) {
    return function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => nativeMethods);
      return createElement('View', { ...props, testID });
    };
  }

  return {
    nativeMethods,
    LogManager: { onLog: jest.fn() },
    Map: createNativeComponent('native-map'),
    Camera: createNativeComponent('native-camera'),
    GeoJSONSource: createNativeComponent('native-source'),
    Layer: createNativeComponent('native-layer'),
  };
});
