import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Adapters,
  AppState,
  HapticType,
  NetworkType,
  NotificationContent,
  PermissionName,
  PermissionStatus,
  RawFix,
  ReadonlyStore,
  ShareRequest,
} from '@/core/adapters';
import type { LatLon } from '@/core/geo/lat-lon';
import { encodeHex } from '@/core/storage/hex';

/** What the dev panel or a test controls. */
export interface PhoneInputs {
  networkType: NetworkType;
  languageCode: string;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's response to a prompt for an undetermined permission. */
  promptResponse: 'granted' | 'denied';
  freeBytes: number;
  clockOffsetMs: number;
  /** Null when there is no GPS signal. */
  position: LatLon | null;
  accuracyM: number;
  altitudeM: number | null;
  headingDeg: number;
  /** Makes the preview's 3D renderer report an error when it mounts. */
  isWebViewFailing: boolean;
}

/** What the app has done to the phone. */
interface PhoneOutputs {
  notification: NotificationContent | null;
  positionWatchCount: number;
  wakeLockCount: number;
  clipboardText: string | null;
  dialledNumber: string | null;
  sharedFile: ShareRequest | null;
  haptics: HapticType[];
}

export type PhoneState = PhoneInputs & PhoneOutputs & { appState: AppState };

export const DEFAULT_PHONE_INPUTS: PhoneInputs = {
  networkType: 'wifi',
  languageCode: 'en',
  permissions: {
    foregroundLocation: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
  },
  promptResponse: 'granted',
  freeBytes: 32e9,
  clockOffsetMs: 0,
  position: { lat: 64.14598, lon: -21.94224 },
  accuracyM: 6,
  altitudeM: 10,
  headingDeg: 40,
  isWebViewFailing: false,
};

export const GRANTED_PERMISSIONS: PhoneInputs['permissions'] = {
  foregroundLocation: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
};

export interface FakePhone {
  store: StoreApi<PhoneState>;
  adapters: Pick<
    Adapters,
    'clock' | 'locationProvider' | 'permissions' | 'device' | 'networkType' | 'appState' | 'crypto'
  >;
  /** Delivers a fix as the operating system would. Omitted fields come from the store and the clock. */
  emitFix(fix: LatLon & Partial<RawFix>): Promise<void>;
  defineLocationTask(onFixes: (fixes: RawFix[]) => Promise<void>): void;
}

function selectStore<Value>(
  store: StoreApi<PhoneState>,
  selectValue: (state: PhoneState) => Value,
): ReadonlyStore<Value> {
  const selection = createStore(() => selectValue(store.getState()));
  store.subscribe((state) => selection.setState(selectValue(state), true));
  return selection;
}

/** In-memory fakes of the phone's sensors and system services, for the preview and the tests. */
export function createFakePhone(inputs: Partial<PhoneInputs> = {}): FakePhone {
  const store = createStore<PhoneState>(() => ({
    ...DEFAULT_PHONE_INPUTS,
    ...inputs,
    appState: 'active',
    notification: null,
    positionWatchCount: 0,
    wakeLockCount: 0,
    clipboardText: null,
    dialledNumber: null,
    sharedFile: null,
    haptics: [],
  }));
  const { getState, setState } = store;
  const positionListeners = new Set<(fix: RawFix) => void>();
  const heading = selectStore(store, (state) => state.headingDeg);
  let locationTask: ((fixes: RawFix[]) => Promise<void>) | null = null;
  let lastKnownFix: RawFix | null = null;

  const adapters: FakePhone['adapters'] = {
    clock: { getTimeMs: () => Date.now() + getState().clockOffsetMs },
    networkType: selectStore(store, (state) => state.networkType),
    appState: selectStore(store, (state) => state.appState),
    crypto: {
      computeSha256: async (bytes) =>
        encodeHex(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
      createUuid: () => crypto.randomUUID(),
    },
    permissions: {
      getStatus: async (name) => getState().permissions[name],
      async requestPermission(name) {
        const { permissions, promptResponse } = getState();
        if (permissions[name] === 'undetermined')
          setState({ permissions: { ...permissions, [name]: promptResponse } });
        return getState().permissions[name];
      },
      openSystemSettings: async () => {},
    },
    locationProvider: {
      async watchPosition(onFix) {
        positionListeners.add(onFix);
        setState({ positionWatchCount: positionListeners.size });
        return () => {
          positionListeners.delete(onFix);
          setState({ positionWatchCount: positionListeners.size });
        };
      },
      async watchHeading(onHeading) {
        onHeading(heading.getState());
        return heading.subscribe((headingDeg) => onHeading(headingDeg));
      },
      getLastKnownFix: async () => lastKnownFix,
      startBackgroundUpdates: async (notification) => setState({ notification }),
      stopBackgroundUpdates: async () => setState({ notification: null }),
    },
    device: {
      getLanguageCodes: () => [getState().languageCode],
      shareFile: async (sharedFile) => setState({ sharedFile }),
      copyText: async (clipboardText) => setState({ clipboardText }),
      openDialler: async (dialledNumber) => setState({ dialledNumber }),
      playHaptic: (type) => setState(({ haptics }) => ({ haptics: [...haptics, type] })),
      acquireWakeLock() {
        setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount + 1 }));
        return () => setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount - 1 }));
      },
      setWindowTheme() {},
      hideSplashScreen() {},
    },
  };

  return {
    store,
    adapters,
    defineLocationTask(onFixes) {
      locationTask = onFixes;
    },
    async emitFix(fields) {
      const { accuracyM, altitudeM, notification } = getState();
      const fix: RawFix = {
        timeMs: adapters.clock.getTimeMs(),
        accuracyM,
        altitudeM,
        altitudeDatum: 'seaLevel',
        speedMs: null,
        courseDeg: null,
        ...fields,
      };
      lastKnownFix = fix;
      positionListeners.forEach((listener) => listener(fix));
      if (notification) await locationTask?.([fix]);
    },
  };
}
