import type { AppState, Clock, Crypto, Device, KeyValueStore, NetworkType, ReadonlyStore } from './device';
import type { FileSystem } from './file-system';
import type { HttpClient } from './http';
import type { LocationProvider, Permissions } from './location';
import type { SqlDriver } from './sql';

export type * from './device';
export type * from './file-system';
export type * from './http';
export type * from './location';
export type * from './sql';

/** The low-level interfaces to the operating system. Each entry point supplies its own implementations. */
export interface Adapters {
  /** Base URL of the static host that serves map packages, without a trailing slash. */
  mapHostUrl: string;
  fileSystem: FileSystem;
  http: HttpClient;
  sql: SqlDriver;
  keyValueStore: KeyValueStore;
  crypto: Crypto;
  clock: Clock;
  locationProvider: LocationProvider;
  permissions: Permissions;
  device: Device;
  networkType: ReadonlyStore<NetworkType>;
  appState: ReadonlyStore<AppState>;
}
