import CheapRuler from 'cheap-ruler';
import type { RawFix } from '@/core/adapters';
import { toCoordinate, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import { getBearingDeg } from '@/core/geo/measure';
import { planRoute } from '@/core/planner/plan-route';
import { INITIAL_PLANNER_STATE } from '@/core/planner/planner-state';
import { NATIONAL_MAP } from '@/dev/paths';
import { openBuiltPackages } from '@/map-builder/query/open-built-packages';
import { readRecordedFixes } from '@/test/support/recorded-tracks';
import { createRoutingHarness } from '@/test/support/routing-harness';
import { createNavigator } from './navigator';

/** Measured over the whole geometry by another implementation than the navigator's. */
function getOffsetM(geometry: Coordinate[], point: LatLon) {
  return new CheapRuler(point.lat, 'meters').pointOnLine(geometry, toCoordinate(point)).dist;
}

async function navigateRecording(fixes: RawFix[]) {
  const { mapData, close } = await openBuiltPackages(NATIONAL_MAP.hostDirectory);
  const router = await mapData.router.load().finally(close);
  const waypoints = [fixes[0]!, fixes.at(-1)!].map(({ lat, lon }) => ({ lat, lon, label: '' }));
  const plan = await planRoute(router!, {
    waypoints,
    options: INITIAL_PLANNER_STATE.options,
    roadStatuses: null,
    timeMs: fixes[0]!.timeMs,
  });
  if (plan.status !== 'found') throw new Error(`Expected a route, got ${plan.reason}`);

  const { dependencies, emitFixes } = await createRoutingHarness();
  const service = createNavigator({ ...dependencies, mapData });
  const rerouteOffsetsM: number[] = [];
  service.store.subscribe((state) => {
    if (state.status === 'guiding' && state.pendingReroute)
      rerouteOffsetsM.push(getOffsetM(state.trip.route.geometry, state.fix!));
  });
  service.startNavigation(plan.primary);
  await emitFixes(fixes);
  return { status: service.store.getState().status, rerouteOffsetsM };
}

const recordedFixes = readRecordedFixes('drive-akureyri-reykjavik');
const fixesWithCourse = recordedFixes.map((fix, index) => ({
  ...fix,
  courseDeg: index > 0 ? getBearingDeg(recordedFixes[index - 1]!, fix) : null,
}));

describe.each([
  { variant: 'as recorded', fixes: recordedFixes },
  { variant: 'with a GPS course', fixes: fixesWithCourse },
])('the drive from Akureyri to Reykjavík, $variant', ({ fixes }) => {
  let outcome: Awaited<ReturnType<typeof navigateRecording>>;
  beforeAll(async () => {
    outcome = await navigateRecording(fixes);
  });

  test('is never re-routed within 50 m of the route', () => {
    expect(outcome.rerouteOffsetsM.filter((offsetM) => offsetM <= 50)).toEqual([]);
  });

  test('arrives', () => {
    expect(outcome.status).toBe('arrived');
  });
});
