import type { Route, RouteRequest, RouteResult } from '@/core/routing/route';
import { createRoadStatuses, createRoutingHarness, flushEventLoop } from '@/test/support/routing-harness';
import { createFixAt, createFixes } from '@/test/support/synthetic-fixes';
import { createWaypoint, UNRESTRICTED_OPTIONS } from '@/test/support/synthetic-route';
import { createPlanner } from './planner';
import { selectPlannedRoute } from './planner-state';

const start = createWaypoint('Start', 0);
const destination = createWaypoint('Destination', 9000);

async function createTestPlanner() {
  const harness = await createRoutingHarness();
  harness.dependencies.location.subscribe({});
  return { ...harness, planner: createPlanner(harness.dependencies) };
}

async function planTestRoute() {
  const harness = await createTestPlanner();
  harness.planner.routeFrom(start);
  harness.planner.routeTo(destination);
  await flushEventLoop();
  return harness;
}

test('routes once for edits made in one turn of the event loop', async () => {
  const { router } = await planTestRoute();
  expect(router.requests).toMatchObject([
    { waypoints: [start, destination], allowFRoads: false, allowTracks: false },
  ]);
});

test('recomputes with new road statuses', async () => {
  const { router, dependencies } = await planTestRoute();
  const roadStatuses = createRoadStatuses('closed');
  dependencies.conditions.roadStatuses.setState(roadStatuses, true);
  await flushEventLoop();
  expect(router.requests.at(-1)!.roadStatuses).toBe(roadStatuses);
});

test('recomputes after a map update', async () => {
  const { router, dependencies } = await planTestRoute();
  dependencies.packages.installed.setState({});
  await flushEventLoop();
  expect(router.requests).toHaveLength(2);
});

test('prepares the metrics of both alternatives before a destination is chosen', async () => {
  const { planner, router } = await createTestPlanner();
  planner.updateOptions({ vehicle: '4x4' });
  await flushEventLoop();
  expect(router.preparedContexts).toMatchObject([{ allowFRoads: false }, { allowFRoads: true }]);
});

test('restores the waypoints of an unsaved plan after a restart', async () => {
  const { dependencies } = await planTestRoute();
  const restarted = createPlanner(dependencies);
  await restarted.restoreState();
  expect(restarted.store.getState().waypoints).toEqual([start, destination]);
});

test('remembers the vehicle, but not the toggles, after a restart', async () => {
  const { planner, dependencies } = await createTestPlanner();
  planner.updateOptions({ vehicle: 'atv', allowFRoads: true });
  await flushEventLoop();
  const restarted = createPlanner(dependencies);
  await restarted.restoreState();
  expect(restarted.store.getState().options).toMatchObject({ vehicle: 'atv', allowFRoads: false });
});

test('keeps the waypoints when it is closed and opened', async () => {
  const { planner } = await planTestRoute();
  planner.closePlanner();
  planner.openPlanner();
  await flushEventLoop();
  expect(selectPlannedRoute(planner.store.getState())?.waypoints).toEqual([start, destination]);
});

test('starts a new plan from the position when "Route here" opens it', async () => {
  const { planner } = await planTestRoute();
  planner.closePlanner();
  planner.routeTo(destination);
  expect(planner.store.getState().waypoints).toEqual(['position', destination]);
});

test('routes a saved plan again with its own options', async () => {
  const { planner, router } = await createTestPlanner();
  const inputs = { ...UNRESTRICTED_OPTIONS, waypoints: [start, destination] };
  planner.openPlan({ ...inputs, name: 'Plan', distanceM: 1, hazards: [] });
  await flushEventLoop();
  expect(router.requests).toMatchObject([inputs]);
});

test('reports a router that throws', async () => {
  const { planner, router } = await planTestRoute();
  router.createResult = () => {
    throw new Error('Corrupt graph');
  };
  await planner.recomputeRoute();
  expect(planner.store.getState()).toMatchObject({ result: { status: 'failed' }, isComputing: false });
});

describe('from the position', () => {
  test('does not use a stale fix', async () => {
    const { planner, emitFixes } = await createTestPlanner();
    planner.routeTo(destination);
    await emitFixes([createFixAt(-3600)]);
    expect(planner.store.getState().result.status).toBe('noPosition');
  });

  test('routes at the first fix, and again only after 200 m', async () => {
    const { planner, router, emitFixes } = await createTestPlanner();
    planner.routeTo(destination);
    for (const fix of createFixes(0, 5, (elapsedS) => ({ eastM: elapsedS * 60 }))) await emitFixes([fix]);
    expect(router.requests).toHaveLength(2);
  });
});

describe('with F-roads allowed', () => {
  async function planHighlandRoute(mainRoadChanges: Partial<Route> = {}) {
    const { planner, router } = await planTestRoute();
    router.createResult = (route: Route, { allowFRoads }: RouteRequest): RouteResult => {
      const sections = route.sections.map((section) => ({ ...section, wayType: 'fRoad' as const }));
      return { status: 'found', route: { ...route, ...(allowFRoads ? { sections } : mainRoadChanges) } };
    };
    planner.updateOptions(UNRESTRICTED_OPTIONS);
    await flushEventLoop();
    return planner;
  }

  test('the main-road card navigates and saves without F-roads', async () => {
    const planner = await planHighlandRoute();
    planner.selectAlternative('mainRoad');
    expect(selectPlannedRoute(planner.store.getState())?.options.allowFRoads).toBe(false);
  });

  test('a new plan does not inherit the choice of main roads', async () => {
    const planner = await planHighlandRoute();
    planner.selectAlternative('mainRoad');
    planner.closePlanner();
    planner.routeTo(destination);
    expect(planner.store.getState().alternativeId).toBe('primary');
  });

  test('a main-road route that stops short is not offered', async () => {
    const planner = await planHighlandRoute({
      warnings: [{ type: 'waypointNotReached', waypointIndex: 1, distanceM: 5000, requiredOptions: null }],
    });
    expect(planner.store.getState().result).toMatchObject({ mainRoad: null, fRoadOutcome: 'onlyWay' });
  });

  test('reports when they give no shorter way', async () => {
    const { planner } = await planTestRoute();
    planner.updateOptions(UNRESTRICTED_OPTIONS);
    await flushEventLoop();
    expect(planner.store.getState().result).toMatchObject({ mainRoad: null, fRoadOutcome: 'noShorterWay' });
  });
});
