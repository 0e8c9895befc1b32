import type { RoadStatus } from '@/core/conditions/road-status';
import type { Vehicle } from '@/core/routing/route';
import { openRouter } from '@/core/routing/router';
import { createStatuses, DEFAULT_CONTEXT, requireRoute } from '@/test/support/route-requests';
import {
  buildGraphBytes,
  createSegment,
  createShortCutWays,
  parseWaypoints,
} from '@/test/support/synthetic-network';
import { findDetour } from './detour';

async function findShortCutDetour(fields: Partial<RoadStatus>, vehicle: Vehicle, points: string) {
  const segments = [createSegment('90001', '1000,0 11000,0')];
  const router = openRouter(await buildGraphBytes({ ways: createShortCutWays(), segments }));
  const waypoints = parseWaypoints(points).map((point) => ({ ...point, label: '' }));
  const context = { ...DEFAULT_CONTEXT, vehicle, roadStatuses: createStatuses(['90001'], fields) };
  return findDetour(
    router,
    { route: requireRoute(router, waypoints, context), waypoints, options: context },
    context,
  );
}

test('a route around a closure reports the closed segment and the extra distance', async () => {
  expect(await findShortCutDetour({ status: 'closed' }, 'car', '0,0 12000,0')).toMatchObject({
    avoidedSpans: [{ segmentId: '90001' }],
    extraDistanceM: expect.closeTo(20_000, -3),
  });
});

test('a closure that is not on the baseline route is no detour', async () => {
  expect(await findShortCutDetour({ status: 'closed' }, 'car', '0,0 1000,4000')).toBeNull();
});

test('an impassable segment that a snowmobile uses is no detour', async () => {
  expect(await findShortCutDetour({ status: 'impassable' }, 'snowmobile', '0,0 12000,0')).toBeNull();
});
