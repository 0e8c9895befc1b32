import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Route, RouteRequest } from '@/core/routing/route';
import { GRANTED_PERMISSIONS, type PhoneInputs } from '@/dev/fakes/fake-phone';
import { FakeMapHost } from '@/test/fakes/fake-map-host';
import { FakeRouter } from '@/test/fakes/fake-router';
import { completeBaseFiles } from '@/test/support/placeholder-map';
import { renderApp } from '@/test/support/render-app';
import { createHazard, createManeuver, createWaypoint } from '@/test/support/synthetic-route';
import { createTestAdapters } from '@/test/support/test-adapters';

const START = createWaypoint('Hvolsvöllur', 0);
const DESTINATION = createWaypoint('Básar', 9000);

async function renderPlanner(
  getRouteFields: (request: RouteRequest) => Partial<Route> = () => ({}),
  permissions: PhoneInputs['permissions'] = GRANTED_PERMISSIONS,
) {
  const router = new FakeRouter();
  router.createResult = (route, request) => ({
    status: 'found',
    route: { ...route, ...getRouteFields(request) },
  });
  const host = new FakeMapHost();
  host.publishPackage('base', completeBaseFiles());
  const environment = createTestAdapters({ phone: { permissions } });
  environment.adapters.http = host.createHttpClient(environment.adapters.fileSystem, 0);

  const app = await renderApp({
    environment,
    async prepareServices({ packages, mapData, planner }) {
      await packages.startDownload('base');
      jest.spyOn(mapData.router, 'load').mockResolvedValue(router);
      planner.routeFrom(START);
      planner.routeTo(DESTINATION);
      await planner.recomputeRoute();
    },
  });
  await waitFor(() => expect(app.map.cameraMoves.at(-1)).toHaveProperty('bounds'));
  return app;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('a route that stops short offers the options that would reach the destination', async () => {
  const requiredOptions = { vehicle: '4x4', allowFRoads: true } as const;
  await renderPlanner(({ allowFRoads }) =>
    allowFRoads
      ? { hazards: [createHazard('ford', 500, { name: 'Krossá' })] }
      : { warnings: [{ type: 'waypointNotReached', waypointIndex: 1, distanceM: 21_000, requiredOptions }] },
  );
  expect(await screen.findByText('The route stops 21.0 km short of Básar')).toBeOnTheScreen();
  await pressButton('Switch to 4x4 · Allow F-roads');
  expect(await screen.findByText('Ford: Krossá')).toBeOnTheScreen();
});

test('a long-pressed point can be added as a via point', async () => {
  const { map } = await renderPlanner();
  act(() => map.getProps().onLongPress!({ lat: 64, lon: -19 }));
  await pressButton('Go via here');
  expect(await screen.findByRole('button', { name: /^Via point: / })).toBeOnTheScreen();
});

test('Share GPX opens the share sheet with the plan', async () => {
  const { phone } = await renderPlanner();
  await pressButton('Share GPX');
  await screen.findByRole('button', { name: 'Share GPX', busy: false });
  expect(phone.store.getState().sharedFile?.path).toMatch(/\.gpx$/);
});

test('the turn banner gives the roundabout exit and the road', async () => {
  const roundabout = createManeuver('roundabout', 400, {
    exitNumber: 3,
    roadNumber: '249',
    roadName: 'Þórsmerkurvegur',
  });
  const { phone } = await renderPlanner(() => ({ maneuvers: [roundabout, createManeuver('arrive', 9000)] }));
  await pressButton('Navigate');
  await act(() => phone.emitFix(START));
  expect(screen.getByRole('banner')).toHaveTextContent(/400 m.*Roundabout, exit 3.*249.*Þórsmerkurvegur/);
});

test('the map follows the GPS course while the compass is 30° off', async () => {
  const { phone, map } = await renderPlanner();
  await pressButton('Navigate');
  await act(() => phone.emitFix({ ...START, speedMs: 20, courseDeg: 90 }));
  act(() => phone.store.setState({ headingDeg: 120 }));
  expect(map.cameraMoves.at(-1)).toMatchObject({ bearingDeg: 90 });
});

test('the map faces along the route while the vehicle stands still', async () => {
  const { phone, map } = await renderPlanner();
  await pressButton('Navigate');
  await act(() => phone.emitFix({ ...START, speedMs: 0 }));
  expect(map.cameraMoves.at(-1)).toMatchObject({ bearingDeg: 90 });
});

test('an outlier that guidance rejects does not move the camera', async () => {
  const { phone, map, services } = await renderPlanner();
  await pressButton('Navigate');
  const timeMs = services.clock.getTimeMs();
  await act(() => phone.emitFix({ ...START, timeMs }));
  await act(() => phone.emitFix({ ...createWaypoint('Outlier', 0, 5000), timeMs: timeMs + 1000 }));
  expect(map.cameraMoves.at(-1)).toMatchObject({ center: { lat: START.lat, lon: START.lon } });
});

test('the screen-lock notice leads to the permissions that keep guidance going', async () => {
  const { phone } = await renderPlanner(undefined, {
    ...GRANTED_PERMISSIONS,
    backgroundLocation: 'undetermined',
  });
  await pressButton('Navigate');
  await pressButton(/Guidance pauses while the screen is locked/);
  await pressButton('Continue');
  expect(phone.store.getState().notification?.title).toBe('Navigating');
});
