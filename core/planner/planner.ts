import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '@/core/adapters';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import { getDistanceM } from '@/core/geo/measure';
import { VEHICLES, type RouteOptions, type RoutingContext } from '@/core/routing/route';
import type { Services } from '@/core/services';
import { createStoredValue } from '@/core/storage/stored-value';
import { hasHighlandAlternative, planRoute } from './plan-route';
import {
  INITIAL_PLANNER_STATE,
  isPositionRequired,
  type AlternativeId,
  type PlannerState,
  type PlanResult,
} from './planner-state';
import { createPositionWaypoint, getFreshFix } from './position-waypoint';
import type { SavedPlan } from './saved-plan';
import {
  reduceWaypoints,
  resolveWaypoints,
  waypointInputsSchema,
  type Waypoint,
  type WaypointAction,
} from './waypoints';

/** While it is open, any change of its inputs, the road statuses or the map recomputes the route. */
export interface Planner {
  store: ReadonlyStore<PlannerState>;
  restoreState(): Promise<void>;
  /** Shows the waypoints that the planner had when it was closed, also before a restart. */
  openPlanner(): void;
  closePlanner(): void;
  openPlan(savedPlan: SavedPlan): void;
  /** Sets the destination of the open plan, or starts a new plan from the user's position. */
  routeTo(destination: Waypoint): void;
  /** Sets the start of the open plan, or starts a new plan. */
  routeFrom(start: Waypoint): void;
  editWaypoints(action: WaypointAction): void;
  updateOptions(changes: Partial<RouteOptions>): void;
  selectAlternative(alternativeId: AlternativeId): void;
  recomputeRoute(): Promise<void>;
  clearCameraFit(): void;
}

type Dependencies = Pick<Services, 'clock' | 'keyValueStore' | 'location' | 'mapController'> & {
  mapData: Pick<Services['mapData'], 'router' | 'placeIndex'>;
  packages: Pick<Services['packages'], 'installed'>;
  conditions: Pick<Services['conditions'], 'roadStatuses'>;
};

/** A route from the user's position is recomputed when they have moved this far. */
const POSITION_REFRESH_DISTANCE_M = 200;

export function createPlanner(dependencies: Dependencies): Planner {
  const { clock, conditions, keyValueStore, location, mapController, mapData, packages } = dependencies;
  // The toggles are not stored: F-roads and tracks need an opt-in after each launch.
  const storedVehicle = createStoredValue(keyValueStore, 'planner.vehicle', z.enum(VEHICLES));
  const storedWaypoints = createStoredValue(keyValueStore, 'planner.waypoints', waypointInputsSchema);
  const store = createStore<PlannerState>(() => INITIAL_PLANNER_STATE);
  let latestRequestId = 0;
  let position: Waypoint | null = null;

  function getConditions(): Pick<RoutingContext, 'roadStatuses' | 'timeMs'> {
    return { roadStatuses: conditions.roadStatuses.getState(), timeMs: clock.getTimeMs() };
  }

  async function computeResult({ waypoints: inputs, options }: PlannerState): Promise<PlanResult> {
    if (inputs.includes(null)) return { status: 'incomplete' };
    if (inputs.includes('position')) {
      const fix = getFreshFix(dependencies);
      position = fix && (await createPositionWaypoint(mapData, fix));
      if (!position) return { status: 'noPosition' };
    }
    const waypoints = resolveWaypoints(inputs, position).filter((waypoint) => waypoint !== null);
    const router = await mapData.router.load();
    if (!router) return { status: 'failed' };
    const result = await planRoute(router, { waypoints, options, ...getConditions() });
    // The result is rendered in a task of its own.
    await yieldToEventLoop();
    return result;
  }

  /** Customizes the metrics that the next edit is likely to need, while the user reads or searches. */
  async function prepareMetrics(requestId: number): Promise<void> {
    const { options } = store.getState();
    const router = await mapData.router.load();
    for (const allowFRoads of hasHighlandAlternative(options) ? [false, true] : [options.allowFRoads]) {
      await yieldToEventLoop();
      if (requestId === latestRequestId)
        router?.prepareMetric({ ...options, ...getConditions(), allowFRoads });
    }
  }

  async function recomputeRoute(): Promise<void> {
    if (!store.getState().isOpen) return;
    const requestId = ++latestRequestId;
    store.setState({ isComputing: true });
    // The pressed control is rendered before the router blocks the thread.
    await yieldToEventLoop();
    if (requestId !== latestRequestId) return;
    try {
      const result = await computeResult(store.getState());
      if (requestId !== latestRequestId) return;
      store.setState({ result, isComputing: false });
      await prepareMetrics(requestId);
    } catch {
      if (requestId === latestRequestId) store.setState({ result: { status: 'failed' }, isComputing: false });
    }
  }

  function applyEdit(changes: Partial<PlannerState>): void {
    mapController.closeSheet();
    store.setState({
      isOpen: true,
      isComputing: true,
      shouldFitCamera: true,
      savedPlan: null,
      ...changes,
    });
    // A failed write only means that the next launch starts with earlier waypoints.
    if (changes.waypoints) storedWaypoints.write(changes.waypoints).catch(() => undefined);
    void recomputeRoute();
    const isGranted = location.store.getState().permissions.foregroundLocation === 'granted';
    if (isPositionRequired(store.getState()) && !isGranted)
      void location.requestPermission('foregroundLocation');
  }

  function refreshRoute(): void {
    const { result, isComputing } = store.getState();
    if (result.status === 'found' && !isComputing) store.setState({ shouldFitCamera: false });
    void recomputeRoute();
  }

  /** Edits the open plan, or else starts a new one. */
  function setEndpoint(role: 'start' | 'destination', waypoint: Waypoint): void {
    const state = store.getState();
    const { waypoints, alternativeId } = state.isOpen ? state : INITIAL_PLANNER_STATE;
    const index = role === 'start' ? 0 : waypoints.length - 1;
    applyEdit({
      waypoints: reduceWaypoints(waypoints, { type: 'set', index, waypoint }),
      alternativeId,
      openCount: state.openCount + 1,
    });
  }

  function handleLocationChange(): void {
    const state = store.getState();
    if (state.isComputing || !isPositionRequired(state)) return;
    const fix = getFreshFix(dependencies);
    if (fix && (!position || getDistanceM(position, fix) > POSITION_REFRESH_DISTANCE_M)) refreshRoute();
  }

  conditions.roadStatuses.subscribe(refreshRoute);
  packages.installed.subscribe(refreshRoute);
  location.store.subscribe(handleLocationChange);

  return {
    store,
    recomputeRoute,
    async restoreState() {
      const vehicle = await storedVehicle.read();
      if (vehicle) store.setState(({ options }) => ({ options: { ...options, vehicle } }));
      const waypoints = await storedWaypoints.read();
      if (waypoints) store.setState({ waypoints });
    },
    openPlanner: () => applyEdit({}),
    closePlanner() {
      latestRequestId++;
      store.setState({ isOpen: false, isComputing: false, result: { status: 'incomplete' } });
    },
    openPlan(savedPlan) {
      const { waypoints, vehicle, allowFRoads, allowTracks, avoidFords } = savedPlan;
      const options = { vehicle, allowFRoads, allowTracks, avoidFords };
      applyEdit({
        savedPlan,
        waypoints,
        options,
        alternativeId: 'primary',
        result: { status: 'incomplete' },
        openCount: store.getState().openCount + 1,
      });
    },
    routeTo: (destination) => setEndpoint('destination', destination),
    routeFrom: (start) => setEndpoint('start', start),
    editWaypoints: (action) =>
      applyEdit({ waypoints: reduceWaypoints(store.getState().waypoints, action, position) }),
    updateOptions(changes) {
      const { options, alternativeId } = store.getState();
      applyEdit({
        options: { ...options, ...changes },
        alternativeId: changes.allowFRoads ? 'primary' : alternativeId,
      });
      // A failed write only means that the next launch starts with the previous vehicle.
      if (changes.vehicle) storedVehicle.write(changes.vehicle).catch(() => undefined);
    },
    selectAlternative: (alternativeId) => store.setState({ alternativeId, savedPlan: null }),
    clearCameraFit: () => store.setState({ shouldFitCamera: false }),
  };
}
