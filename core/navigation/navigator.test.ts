import { GRANTED_PERMISSIONS, type PhoneInputs } from '@/dev/fakes/fake-phone';
import type { Route } from '@/core/routing/route';
import { createRoadStatuses, createRoutingHarness, flushEventLoop } from '@/test/support/routing-harness';
import { createFixAt, createFixes } from '@/test/support/synthetic-fixes';
import {
  createDriveFixes,
  createHazard,
  createLine,
  createTestTrip,
  createWaypoint,
  UNRESTRICTED_OPTIONS,
  type Offset,
} from '@/test/support/synthetic-route';
import { getCompletedDistanceM } from './guidance';
import type { GuidingState } from './navigation-state';
import { createNavigator } from './navigator';

/** Navigates east from A through B at 2 km to C at 6 km. */
async function startTestTrip(routeFields: Partial<Route> = {}, phoneInputs: Partial<PhoneInputs> = {}) {
  const harness = await createRoutingHarness(phoneInputs);
  const service = createNavigator(harness.dependencies);
  const trip = createTestTrip(
    [0, 2000, 6000].map((eastM) => [eastM, 0]),
    routeFields,
  );
  service.startNavigation({ ...trip, waypoints: [trip.start!, ...trip.stops] });

  async function restartNavigator() {
    const restarted = createNavigator(harness.dependencies);
    await restarted.restoreState();
    return restarted;
  }
  const driveThrough = (...offsets: Offset[]) =>
    harness.emitFixes(createDriveFixes(createLine([0, 0], ...offsets)));
  return { ...harness, service, driveThrough, restartNavigator };
}

test('re-routes from the position to the remaining stops with the same vehicle and toggles', async () => {
  const { router, driveThrough } = await startTestTrip();
  await driveThrough([3000, 0], [3000, 300]);
  expect(router.requests).toMatchObject([{ ...UNRESTRICTED_OPTIONS, waypoints: [{}, { label: 'C' }] }]);
});

test('passes the GPS course to the router, so that the new route goes ahead', async () => {
  const { router, driveThrough } = await startTestTrip();
  await driveThrough([1000, 0], [1000, -300]);
  expect(router.requests[0]!.startCourseDeg).toBeCloseTo(180, 0);
});

test('re-routes once while the user stands away from every way', async () => {
  const { router, emitFixes } = await startTestTrip();
  router.createResult = () => ({ status: 'notFound', reason: 'noWayNearby', waypointIndex: 0 });
  await emitFixes(createFixes(0, 120, () => ({ northM: 300 })));
  expect(router.requests).toHaveLength(1);
});

test('keeps the old route when the router throws', async () => {
  const { service, router, driveThrough } = await startTestTrip();
  router.createResult = () => {
    throw new Error('Corrupt graph');
  };
  await driveThrough([0, 300]);
  expect(service.store.getState()).toMatchObject({
    trip: { start: { label: 'A' } },
    lastReroute: { isFound: false },
  });
});

test('re-routes with the new statuses when a segment ahead closes', async () => {
  const { dependencies, router, driveThrough } = await startTestTrip();
  const roadStatuses = createRoadStatuses('closed');
  await driveThrough([100, 0]);
  dependencies.conditions.roadStatuses.setState(roadStatuses, true);
  await flushEventLoop();
  expect(router.requests).toMatchObject([{ roadStatuses }]);
});

test('retries a failed re-route for a closure after 1 km', async () => {
  const { service, dependencies, router, emitFixes, driveThrough } = await startTestTrip();
  await emitFixes([createFixAt(0)]);
  jest
    .spyOn(router, 'findRoute')
    .mockReturnValueOnce({ status: 'notFound', reason: 'noWayNearby', waypointIndex: 0 });
  dependencies.conditions.roadStatuses.setState(createRoadStatuses('closed'), true);
  await driveThrough([1100, 0]);
  expect(service.store.getState()).toMatchObject({ lastReroute: { reason: 'roadStatus', isFound: true } });
});

test('a closure reported before the first fix does not lead back to a via point behind that fix', async () => {
  const { service, dependencies, emitFixes } = await startTestTrip();
  dependencies.conditions.roadStatuses.setState(createRoadStatuses('closed'), true);
  await emitFixes([createFixAt(0, { eastM: 4000 })]);
  expect(service.store.getState()).toMatchObject({ trip: { stops: [{ label: 'C' }] } });
});

test('keeps the completed distance after a re-route', async () => {
  const { service, driveThrough } = await startTestTrip();
  await driveThrough([1000, 0]);
  service.skipStop();
  await flushEventLoop();
  expect(getCompletedDistanceM(service.store.getState() as GuidingState)).toBeCloseTo(1000, -2);
});

test('skips the next via point on request', async () => {
  const { service, driveThrough } = await startTestTrip();
  await driveThrough([100, 0]);
  service.skipStop();
  await flushEventLoop();
  expect(service.store.getState()).toMatchObject({ trip: { stops: [{ label: 'C' }] } });
});

test('does not start from a stale cached fix', async () => {
  const { service, emitFixes } = await startTestTrip();
  await emitFixes([createFixAt(-3600, { eastM: 6000 })]);
  expect(service.store.getState()).toMatchObject({ status: 'guiding', fix: null });
});

test('plays one haptic for each ford, maneuver and arrival', async () => {
  const { phone, driveThrough } = await startTestTrip({ hazards: [createHazard('ford', 1500)] });
  await driveThrough([6000, 0]);
  expect(phone.store.getState().haptics).toEqual(['warning', 'success', 'success', 'success']);
});

test('continues guiding while the screen is locked', async () => {
  const { service, phone, driveThrough } = await startTestTrip();
  await flushEventLoop();
  phone.store.setState({ appState: 'background' });
  await driveThrough([6000, 0]);
  expect(service.store.getState().status).toBe('arrived');
});

test('guides in the foreground without the background permission', async () => {
  const { service, driveThrough } = await startTestTrip(
    {},
    { permissions: { ...GRANTED_PERMISSIONS, backgroundLocation: 'denied' } },
  );
  await driveThrough([6000, 0]);
  expect(service.store.getState().status).toBe('arrived');
});

test('holds the wake lock, the GPS and the notification while guiding', async () => {
  const { phone } = await startTestTrip();
  await flushEventLoop();
  expect(phone.store.getState()).toMatchObject({
    wakeLockCount: 1,
    positionWatchCount: 1,
    notification: { title: 'Navigating' },
  });
});

test('releases the wake lock, the GPS and the notification at End', async () => {
  const { service, phone } = await startTestTrip();
  await flushEventLoop();
  service.endNavigation();
  await flushEventLoop();
  expect(phone.store.getState()).toMatchObject({
    wakeLockCount: 0,
    positionWatchCount: 0,
    notification: null,
  });
});

test('stops the camera in the low-power view', async () => {
  const { service, dependencies } = await startTestTrip();
  service.setLowPower(true);
  expect(dependencies.mapController.store.getState().followMode).toBe('off');
});

test('follows the position again after the low-power view', async () => {
  const { service, dependencies } = await startTestTrip();
  service.setLowPower(true);
  service.setLowPower(false);
  expect(dependencies.mapController.store.getState().followMode).toBe('headingUp');
});

test('resumes through the remaining stops after the app is killed', async () => {
  const { driveThrough, restartNavigator } = await startTestTrip();
  await driveThrough([3000, 0]);
  const restarted = await restartNavigator();
  await restarted.resumeNavigation();
  expect(restarted.store.getState()).toMatchObject({
    status: 'guiding',
    trip: { stops: [{ label: 'C' }], options: UNRESTRICTED_OPTIONS },
  });
});

test('keeps the completed distance after the app is killed', async () => {
  const { driveThrough, restartNavigator } = await startTestTrip();
  await driveThrough([3000, 0]);
  const restarted = await restartNavigator();
  await restarted.resumeNavigation();
  expect(getCompletedDistanceM(restarted.store.getState() as GuidingState)).toBeCloseTo(3000, -2);
});

test('offers a stored trip that has no total distance', async () => {
  const { dependencies } = await createRoutingHarness();
  const storedTrip = {
    origin: createWaypoint('A', 0),
    stops: [createWaypoint('B', 2000)],
    options: UNRESTRICTED_OPTIONS,
  };
  await dependencies.keyValueStore.setItem('navigation.trip', JSON.stringify(storedTrip));
  const service = createNavigator(dependencies);
  await service.restoreState();
  expect(service.store.getState().status).toBe('interrupted');
});

test('does not offer a finished trip again', async () => {
  const { driveThrough, restartNavigator } = await startTestTrip();
  await driveThrough([6000, 0]);
  expect((await restartNavigator()).store.getState().status).toBe('idle');
});

test('is interrupted when the map is deleted', async () => {
  const { service, dependencies } = await startTestTrip();
  dependencies.mapData.router.getPath = () => null;
  dependencies.packages.installed.setState({ base: null });
  expect(service.store.getState().status).toBe('interrupted');
});
