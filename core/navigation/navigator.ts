import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore, Unsubscribe } from '@/core/adapters';
import { getReliableCourseDeg, isFixStale, type Fix } from '@/core/location/fix';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { getFreshFix } from '@/core/planner/position-waypoint';
import type { Services } from '@/core/services';
import { createStoredValue } from '@/core/storage/stored-value';
import { navigationStrings } from '@/locales/navigation';
import { getHapticCue } from './haptic-cue';
import { updateNavigationCamera } from './navigation-camera';
import { reduceNavigation, type NavigationEvent } from './navigation-reducer';
import { selectRemainingTrip, type NavigationState } from './navigation-state';
import { getRerouteStops } from './reroute-rules';
import { createTrip, getLegIndex, remainingTripSchema, type RemainingTrip, type Trip } from './trip';

/** Runs the navigation reducer and its effects. It uses no timers, because they stop with the screen off. */
export interface Navigator {
  store: ReadonlyStore<NavigationState>;
  restoreState(): Promise<void>;
  startNavigation(plannedRoute: PlannedRoute): void;
  /** Routes through the remaining stops of an interrupted trip. Rejects when there is no route. */
  resumeNavigation(): Promise<void>;
  /** Also discards an interrupted trip. */
  endNavigation(): void;
  skipStop(): void;
  setLowPower(isLowPower: boolean): void;
}

type Dependencies = Pick<
  Services,
  'clock' | 'device' | 'keyValueStore' | 'location' | 'mapController' | 'settings'
> & {
  mapData: Pick<Services['mapData'], 'router'>;
  packages: Pick<Services['packages'], 'installed'>;
  conditions: Pick<Services['conditions'], 'roadStatuses'>;
};

/** Below the recorder's, whose notification is shown when both run. */
const NOTIFICATION_PRIORITY = 1;

export function createNavigator(dependencies: Dependencies): Navigator {
  const { clock, conditions, device, keyValueStore, location, mapController, mapData, packages, settings } =
    dependencies;
  const storedTrip = createStoredValue(keyValueStore, 'navigation.trip', remainingTripSchema);
  const store = createStore<NavigationState>(() => ({ status: 'idle' }));
  let subscriptions: Unsubscribe[] = [];

  function dispatch(...events: NavigationEvent[]): void {
    store.setState(events.reduce(reduceNavigation, store.getState()), true);
  }

  async function findTrip(
    { origin, stops, options }: Pick<RemainingTrip, 'origin' | 'stops' | 'options'>,
    startCourseDeg?: number,
  ): Promise<Trip | null> {
    const router = await mapData.router.load();
    const result = router?.findRoute({
      ...options,
      waypoints: [origin, ...stops],
      startCourseDeg,
      roadStatuses: conditions.roadStatuses.getState(),
      timeMs: clock.getTimeMs(),
    });
    return result?.status === 'found'
      ? createTrip({ route: result.route, options, start: null, stops })
      : null;
  }

  async function runPendingReroute(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'guiding' || !state.pendingReroute || !state.fix) return;
    const { fix: origin, pendingReroute } = state;
    const request = { origin, stops: getRerouteStops(state), options: state.trip.options };
    const trip = await findTrip(request, getReliableCourseDeg(origin) ?? undefined).catch(() => null);
    const current = store.getState();
    if (
      current.status === 'guiding' &&
      current.trip === state.trip &&
      current.pendingReroute === pendingReroute
    )
      dispatch({ type: 'rerouteFinished', trip, origin });
  }

  /** A batch of events causes one store update. */
  async function dispatchAndReroute(events: NavigationEvent[]): Promise<void> {
    const previous = store.getState();
    dispatch(...events);
    if (store.getState() !== previous) await runPendingReroute();
  }

  function receiveFixes(fixes: Fix[]): Promise<void> {
    const state = store.getState();
    // The system's first delivery can be a cached fix from elsewhere on the route.
    const isFirstDelivery = state.status === 'guiding' && !state.fix;
    const usableFixes = isFirstDelivery ? fixes.filter((fix) => !isFixStale(fix, clock.getTimeMs())) : fixes;
    return dispatchAndReroute(usableFixes.map((fix) => ({ type: 'fixReceived', fix })));
  }

  function startTrip(trip: Trip, totalDistanceM?: number): void {
    dispatch({ type: 'started', trip, totalDistanceM });
    const fix = getFreshFix(dependencies);
    if (fix) dispatch({ type: 'fixReceived', fix });
    else void location.requestPermission('foregroundLocation');
  }

  function updateSubscriptions(previous: NavigationState, state: NavigationState): void {
    if (state.status === previous.status) return;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    if (state.status !== 'guiding') return;
    const { notification } = navigationStrings[settings.getLanguage()];
    subscriptions = [
      device.acquireWakeLock('navigation'),
      location.subscribe({
        onFixes: receiveFixes,
        background: { notification, priority: NOTIFICATION_PRIORITY },
      }),
    ];
  }

  async function updateStoredTrip(previous: NavigationState, state: NavigationState): Promise<void> {
    if (state.status === 'interrupted') return;
    if (state.status !== 'guiding') return storedTrip.remove();
    const { trip, progressM } = state;
    const isSameLeg =
      previous.status === 'guiding' &&
      previous.trip === trip &&
      getLegIndex(trip, previous.progressM) === getLegIndex(trip, progressM);
    if (!isSameLeg) await storedTrip.write(selectRemainingTrip(state));
  }

  store.subscribe((state, previous) => {
    updateSubscriptions(previous, state);
    updateNavigationCamera(mapController, previous, state);
    // A storage failure must not stop guidance; it only affects the offer to resume.
    updateStoredTrip(previous, state).catch(() => undefined);
    const hapticCue = getHapticCue(previous, state);
    if (hapticCue) device.playHaptic(hapticCue);
  });

  conditions.roadStatuses.subscribe((roadStatuses) => {
    if (roadStatuses) void dispatchAndReroute([{ type: 'roadStatusesChanged', roadStatuses }]);
  });

  // Without a map there is no navigation view, and so no End button.
  packages.installed.subscribe(() => {
    const state = store.getState();
    if (state.status === 'guiding' && mapData.router.getPath() === null)
      dispatch({ type: 'interrupted', remainingTrip: selectRemainingTrip(state) });
  });

  return {
    store,
    async restoreState() {
      const remainingTrip = await storedTrip.read();
      if (remainingTrip) dispatch({ type: 'interrupted', remainingTrip });
    },
    startNavigation({ route, options, waypoints: [start = null, ...stops] }) {
      startTrip(createTrip({ route, options, start, stops }));
    },
    async resumeNavigation() {
      const state = store.getState();
      if (state.status !== 'interrupted') return;
      const { origin, stops, options, totalDistanceM } = state.remainingTrip;
      const trip = await findTrip({ origin: getFreshFix(dependencies) ?? origin, stops, options });
      if (!trip) throw new Error(`No route for vehicle ${options.vehicle} through ${stops.length} stops`);
      if (store.getState() === state) startTrip(trip, totalDistanceM);
    },
    endNavigation: () => dispatch({ type: 'ended' }),
    skipStop: () => void dispatchAndReroute([{ type: 'stopSkipped' }]),
    setLowPower: (isLowPower) => dispatch({ type: 'lowPowerChanged', isLowPower }),
  };
}
