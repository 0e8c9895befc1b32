import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Each write is atomic. Android allows about 2 MB an entry and 6 MB in total. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Crypto {
  /** Lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  createUuid(): string;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export type NetworkType = 'wifi' | 'cellular' | 'none';
export type AppState = 'active' | 'background';
export type HapticType = 'light' | 'success' | 'warning';

export interface ShareRequest {
  /** A FileSystem path. */
  path: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

export interface Device {
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  shareFile(request: ShareRequest): Promise<void>;
  copyText(text: string): Promise<void>;
  openDialler(phoneNumber: string): Promise<void>;
  playHaptic(type: HapticType): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(tag: string): Unsubscribe;
  /** Styles what React does not draw: the root view and Android's navigation bar. */
  setWindowTheme(theme: { backgroundColor: string; isDark: boolean }): void;
  hideSplashScreen(): void;
}
