import type { Page } from '@playwright/test';
import type { GuidingState } from '@/core/navigation/navigation-state';
import { getRemainingGeometry } from '@/core/navigation/trip';
import type { Route } from '@/core/routing/route';
import { HELLA, LANDMANNALAUGAR, openPlannedRoute } from '@/test/browser/support/planner-driver';
import { launchWithFrozenClock, moveAlongLine, setPermissions, type Tour } from './tour';

const SPEED_MS = 20;
const APPROACH_DISTANCE_M = 600;

/** Jumps to a point shortly before the target, and drives from there. */
async function driveTo(page: Page, getTargetM: (route: Route) => number) {
  const trip = await page.evaluate(
    () => (window.preview.services.navigator.store.getState() as GuidingState).trip,
  );
  const line = getRemainingGeometry(trip, getTargetM(trip.route) - APPROACH_DISTANCE_M);
  await moveAlongLine(page, { line, speedMs: SPEED_MS, durationS: APPROACH_DISTANCE_M / SPEED_MS });
}

export const NAVIGATION_TOUR: Tour = [
  {
    name: 'turn',
    expectedText: 'Guidance pauses while the screen is locked',
    async enterState({ app, page }) {
      await launchWithFrozenClock(app, { phone: { position: HELLA } });
      await setPermissions(app, { backgroundLocation: 'denied' });
      await openPlannedRoute(app, [HELLA, LANDMANNALAUGAR], { vehicle: '4x4', allowFRoads: true });
      await app.pressButton('Navigate');
      await driveTo(
        page,
        ({ maneuvers }) =>
          maneuvers.find(({ distanceFromStartM }) => distanceFromStartM > 1000)!.distanceFromStartM - 200,
      );
    },
  },
  {
    name: 'off-route',
    expectedText: 'Off route',
    async enterState({ app, page }) {
      const { lat, lon } = (await app.getPhoneState()).position!;
      // A re-route would follow after 10 s.
      await moveAlongLine(page, {
        line: [
          [lon, lat],
          [lon, lat - 0.01],
        ],
        speedMs: SPEED_MS,
        durationS: 9,
      });
    },
  },
  {
    name: 'ford-while-recording',
    expectedText: /^Ford in/,
    async enterState({ app, page }) {
      await setPermissions(app, { backgroundLocation: 'granted' });
      await driveTo(page, ({ hazards }) => hazards[0]!.distanceFromStartM - 1000);
      await app.pressButton('Record');
      await page.getByRole('button', { name: 'Stop' }).waitFor();
      await driveTo(page, ({ hazards }) => hazards[0]!.distanceFromStartM - 400);
    },
  },
  { name: 'low-power', expectedText: 'Show map', enterState: ({ app }) => app.pressButton('Low-power view') },
  {
    name: 'low-power-denied',
    expectedText: 'Location off',
    async enterState({ app, page }) {
      await page.evaluate(() => window.preview.services.recorder.discardRecording());
      await setPermissions(app, { foregroundLocation: 'denied' });
    },
  },
  {
    name: 'signal-lost',
    expectedText: 'GPS lost',
    async enterState({ app, page }) {
      await setPermissions(app, { foregroundLocation: 'granted' });
      await app.pressButton('Show map');
      await page.evaluate(() => window.preview.movement.advanceSeconds(300));
    },
  },
  {
    name: 'arrival',
    expectedText: /^(You have arrived|The route ends here)$/,
    enterState: ({ page }) => driveTo(page, ({ distanceM }) => distanceM + 100),
  },
  {
    name: 'interrupted',
    expectedText: 'Continue navigating?',
    async enterState({ app }) {
      await app.pressButton('Done');
      await openPlannedRoute(app, [LANDMANNALAUGAR, HELLA], { vehicle: '4x4', allowFRoads: true });
      await app.pressButton('Navigate');
      await app.restart();
    },
  },
];
