import CheapRuler from 'cheap-ruler';
import type { Coordinate } from '@/core/geo/lat-lon';
import { getRemainingGeometry } from '@/core/navigation/trip';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getGuidingState } from './support/locked-drive';
import { HELLA, LANDMANNALAUGAR, openPlannedRoute } from './support/planner-driver';

async function startNavigation(app: AppDriver) {
  const route = await openPlannedRoute(app, [HELLA, LANDMANNALAUGAR], { vehicle: '4x4', allowFRoads: true });
  await driveLine(app, route.geometry, 3);
  await app.pressButton('Navigate');
}

/** Drives at 20 m/s from the start of `line`, then stands still. */
async function driveLine({ page }: AppDriver, line: Coordinate[], durationS: number) {
  await page.evaluate(
    async (drive) => {
      const { movement } = window.preview;
      movement.followLine(drive.line, { speedMs: 20 });
      await movement.advanceSeconds(drive.durationS);
      movement.stopMoving();
    },
    { line, durationS },
  );
}

test('a drive gets a re-route, a ford warning and an arrival', async ({ app, page }) => {
  await app.launchWithMap();
  await app.setPhoneState({ networkType: 'none' });
  await startNavigation(app);
  await expect(page.getByRole('banner')).toContainText(/\d\sk?m/);
  await expect(page.getByText(/^Arrive 1\d:\d\d$/)).toBeVisible();

  const { trip: plannedTrip } = await getGuidingState(app);
  await driveLine(app, plannedTrip.route.geometry, 150);
  const [exitPoint] = getRemainingGeometry(plannedTrip, 3000);
  await driveLine(app, [exitPoint!, new CheapRuler(HELLA.lat, 'meters').offset(exitPoint!, 200, 250)], 16);
  const { trip } = await getGuidingState(app);
  await driveLine(app, trip.route.geometry, 3);
  await expect(page.getByText('New route from here.')).toBeVisible();

  const approachM = trip.route.hazards[0]!.distanceFromStartM - 700;
  await driveLine(app, getRemainingGeometry(trip, approachM - 1000), 10);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await driveLine(app, getRemainingGeometry(trip, approachM - 800), 40);
  await expect(page.getByRole('alert')).toContainText(/Ford in \d+\sm/);
  expect((await app.getPhoneState()).haptics).toContain('warning');

  await driveLine(app, getRemainingGeometry(trip, approachM), (trip.route.distanceM - approachM) / 19);
  await expect(page.getByText(/^(You have arrived|The route ends here)$/)).toBeVisible();
  await app.pressButton('Done');
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('navigation is offered again after the app is killed', async ({ app, page }) => {
  await app.launchWithMap();
  await startNavigation(app);

  await app.restart();

  await expect(page.getByText('Destination: Landmannalaugar')).toBeVisible();
  await app.pressButton('Continue');
  await expect(page.getByRole('banner')).toContainText(/\d\sk?m/);
});

test('the low-power view reports a lost signal and location off, and keeps Emergency one tap away', async ({
  app,
  page,
}) => {
  await app.launchWithMap();
  await startNavigation(app);
  await app.pressButton('Low-power view');

  await page.evaluate(() => {
    window.preview.movement.setSignalLost(true);
    return window.preview.movement.advanceSeconds(300);
  });
  await expect(page.getByRole('banner')).toContainText('GPS lost');

  await app.setPhoneState({
    appState: 'background',
    permissions: { ...GRANTED_PERMISSIONS, foregroundLocation: 'denied' },
  });
  await app.setPhoneState({ appState: 'active' });
  await expect(page.getByRole('banner')).toContainText('Location off — enable in settings');

  await app.pressButton('Emergency 112');
  await expect(page.getByRole('button', { name: 'Call 112' })).toBeVisible();
});
