import '@/test/native-mocks/phone-modules';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createAppStateStore, createNetworkTypeStore } from './system-state';

test.each([
  ['WIFI', true, 'wifi'],
  ['CELLULAR', true, 'cellular'],
  ['VPN', true, 'cellular'],
  ['NONE', false, 'none'],
])('converts network %s (connected: %s) to %s', (type, isConnected, expected) => {
  const store = createNetworkTypeStore(createAppStateStore());
  addNetworkStateListener.mock.lastCall[0]({ type, isConnected });
  expect(store.getState()).toBe(expected);
});

test.each([
  ['inactive', 'active'],
  ['background', 'background'],
])('converts app state %s to %s', (status, expected) => {
  const store = createAppStateStore();
  AppState.addEventListener.mock.lastCall[1](status);
  expect(store.getState()).toBe(expected);
});
