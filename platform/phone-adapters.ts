import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '@/core/adapters';
import { crypto } from './crypto';
import { device } from './device';
import { fileSystem } from './file-system';
import { httpClient } from './http-client';
import { locationProvider } from './location-provider';
import { permissions } from './permissions';
import { sqlDriver } from './sql-driver';
import { createAppStateStore, createNetworkTypeStore } from './system-state';

export function createPhoneAdapters(): Adapters {
  const mapHost = process.env.EXPO_PUBLIC_MAP_HOST;
  if (!mapHost) throw new Error('EXPO_PUBLIC_MAP_HOST is not set; see docs/phone-builds.md');
  const appState = createAppStateStore();

  return {
    mapHostUrl: mapHost.replace(/\/+$/, ''),
    fileSystem,
    http: httpClient,
    sql: sqlDriver,
    keyValueStore: AsyncStorage,
    crypto,
    clock: { getTimeMs: () => Date.now() },
    locationProvider,
    permissions,
    device,
    appState,
    networkType: createNetworkTypeStore(appState),
  };
}
