import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type {
  Adapters,
  NotificationContent,
  PermissionName,
  PermissionStatus,
  RawFix,
  ReadonlyStore,
  Unsubscribe,
} from '@/core/adapters';
import { isFixStale, normalizeFix, type Fix } from './fix';
import { canReceiveFixes } from './location-permission';

export interface LocationState {
  /** The newest fix, however old or inaccurate. */
  fix: Fix | null;
  permissions: Record<PermissionName, PermissionStatus>;
  /** True while fixes will keep arriving with the screen off. */
  isBackgroundActive: boolean;
}

export interface LocationSubscriber {
  /** Receives each batch sorted by time. Batches can be late or repeat fixes. The background task awaits the result. */
  onFixes?(fixes: Fix[]): void | Promise<void>;
  /** Requests fixes with the screen off. The single notification is that of the highest priority. */
  background?: { notification: NotificationContent; priority: number };
}

/** The app's single location subscription. The receiver is on only while something subscribes. */
export interface LocationService {
  store: ReadonlyStore<LocationState>;
  restoreState(): Promise<void>;
  /** Never prompts: fixes start when `foregroundLocation` is granted. */
  subscribe(subscriber: LocationSubscriber): Unsubscribe;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Reads the permissions again, and starts or stops the receiver to match. */
  refreshPermissions(): Promise<void>;
  /** Entry point for the background task. */
  receiveFixes(rawFixes: RawFix[]): Promise<void>;
}

type Dependencies = Pick<Adapters, 'locationProvider' | 'permissions' | 'appState'>;

export function createLocationService({
  locationProvider,
  permissions,
  appState,
}: Dependencies): LocationService {
  const store = createStore<LocationState>(() => ({
    fix: null,
    permissions: {
      foregroundLocation: 'undetermined',
      backgroundLocation: 'undetermined',
      notifications: 'undetermined',
    },
    isBackgroundActive: false,
  }));
  const subscribers = new Set<LocationSubscriber>();
  const mutex = new Mutex();
  let isRestored = false;
  let stopWatching: Unsubscribe | null = null;
  /** Undefined until the first reconciliation, because the task can outlive the process that started it. */
  let activeNotification: NotificationContent | null | undefined;

  function publishFix(fix: Fix): void {
    const currentFix = store.getState().fix;
    if (!currentFix || fix.timeMs > currentFix.timeMs) store.setState({ fix });
  }

  async function receiveFixes(rawFixes: RawFix[]): Promise<void> {
    const fixes = rawFixes.map(normalizeFix).sort((first, second) => first.timeMs - second.timeMs);
    const newestFix = fixes.at(-1);
    if (!newestFix) return;
    publishFix(newestFix);
    await Promise.all([...subscribers].map(async (subscriber) => subscriber.onFixes?.(fixes)));
  }

  function getRequiredNotification(): NotificationContent | null {
    const isAllowed = Object.values(store.getState().permissions).every((status) => status === 'granted');
    if (!isAllowed) return null;
    const requests = [...subscribers].flatMap((subscriber) => subscriber.background ?? []);
    return requests.sort((first, second) => second.priority - first.priority)[0]?.notification ?? null;
  }

  async function reconcileBackgroundUpdates(): Promise<void> {
    const notification = getRequiredNotification();
    if (notification === activeNotification) return;
    // Android starts a foreground service only while the app is visible.
    if (notification && appState.getState() !== 'active') return;
    await (notification
      ? locationProvider.startBackgroundUpdates(notification)
      : locationProvider.stopBackgroundUpdates());
    activeNotification = notification;
    store.setState({ isBackgroundActive: notification !== null });
  }

  function startForegroundWatch(): Promise<Unsubscribe> {
    // Only a watch's first fix can be a cached one.
    let isLive = false;
    return locationProvider.watchPosition((rawFix) => {
      const currentFix = store.getState().fix;
      const wasClockSetBack = isLive && currentFix !== null && isFixStale(rawFix, currentFix.timeMs);
      if (wasClockSetBack) store.setState({ fix: normalizeFix(rawFix) });
      isLive = true;
      void receiveFixes([rawFix]);
    });
  }

  async function reconcileForegroundWatch(): Promise<void> {
    const isRequired =
      subscribers.size > 0 &&
      appState.getState() === 'active' &&
      canReceiveFixes(store.getState().permissions.foregroundLocation);
    if (!isRequired) {
      stopWatching?.();
      stopWatching = null;
    } else if (!stopWatching) {
      stopWatching = await startForegroundWatch();
      const lastKnownFix = await locationProvider.getLastKnownFix();
      if (lastKnownFix) publishFix(normalizeFix(lastKnownFix));
    }
  }

  /** A failed start leaves the state unchanged, where the screens report it, and is retried on the next call. */
  async function reconcile(): Promise<void> {
    if (!isRestored) return;
    await mutex.runExclusive(() =>
      Promise.allSettled([reconcileForegroundWatch(), reconcileBackgroundUpdates()]),
    );
  }

  async function readPermissions(): Promise<void> {
    const [foregroundLocation, backgroundLocation, notifications] = await Promise.all([
      permissions.getStatus('foregroundLocation'),
      permissions.getStatus('backgroundLocation'),
      permissions.getStatus('notifications'),
    ]);
    store.setState({ permissions: { foregroundLocation, backgroundLocation, notifications } });
  }

  async function refreshPermissions(): Promise<void> {
    await readPermissions();
    await reconcile();
  }

  return {
    store,
    receiveFixes,
    refreshPermissions,
    async restoreState() {
      await readPermissions();
      isRestored = true;
      appState.subscribe(() => void refreshPermissions());
      await reconcile();
    },
    subscribe(subscriber) {
      subscribers.add(subscriber);
      void reconcile();
      return () => {
        subscribers.delete(subscriber);
        void reconcile();
      };
    },
    async requestPermission(name) {
      const status = await permissions.requestPermission(name);
      store.setState((state) => ({ permissions: { ...state.permissions, [name]: status } }));
      await reconcile();
      return status;
    },
  };
}
