import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppState, NetworkType, ReadonlyStore } from '@/core/adapters';

/** iOS is `inactive` behind a permission prompt or Control Centre, while the app is still visible. */
function convertAppState(status: AppStateStatus): AppState {
  return status === 'background' ? 'background' : 'active';
}

/** A connection of unknown cost, such as a VPN, counts as cellular, so that large downloads ask first. */
function convertNetworkState({ isConnected, type }: NetworkState): NetworkType {
  if (!isConnected) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export function createAppStateStore(): ReadonlyStore<AppState> {
  const store = createStore(() => convertAppState(NativeAppState.currentState));
  NativeAppState.addEventListener('change', (status) => store.setState(convertAppState(status)));
  return store;
}

export function createNetworkTypeStore(appState: ReadonlyStore<AppState>): ReadonlyStore<NetworkType> {
  const store = createStore<NetworkType>(() => 'none');

  function setNetworkState(state: NetworkState): void {
    store.setState(convertNetworkState(state));
  }

  function refreshNetworkState(): void {
    void getNetworkStateAsync().then(setNetworkState);
  }

  addNetworkStateListener(setNetworkState);
  // A suspended app misses change events.
  appState.subscribe(refreshNetworkState);
  refreshNetworkState();
  return store;
}
