import { expect } from '@playwright/test';
import { getRemainingGeometry } from '@/core/navigation/trip';
import type { Hazard, Maneuver, Route } from '@/core/routing/route';
import type { AppDriver } from '@/test/browser/support/app-driver';
import { getGuidingState } from '@/test/browser/support/locked-drive';
import { HELLA, LANDMANNALAUGAR, openPlannedRoute } from '@/test/browser/support/planner-driver';
import {
  launchWithFrozenClock,
  moveAlongLine,
  setPermissions,
  simulateReadFailure,
  type Tour,
  type TourContext,
} from './tour';

const SPEED_MS = 20;
const APPROACH_DISTANCE_M = 400;
const HIGHLAND_OPTIONS = { vehicle: '4x4', allowFRoads: true } as const;
const LEIRUBAKKI = { label: 'Leirubakki', lat: 63.9945, lon: -20.015 };
const BLAHNUKUR = { label: 'Bláhnúkur', lat: 63.9765, lon: -19.069 };

/** Jumps to a point shortly before the target, and drives from there. */
async function driveTo(app: AppDriver, getTargetM: (route: Route) => number) {
  const { trip } = await getGuidingState(app);
  const line = getRemainingGeometry(trip, getTargetM(trip.route) - APPROACH_DISTANCE_M);
  await moveAlongLine(app.page, { line, speedMs: SPEED_MS, durationS: APPROACH_DISTANCE_M / SPEED_MS });
}

async function driveSouth(app: AppDriver, durationS: number) {
  const { lat, lon } = (await app.getPhoneState()).position!;
  await moveAlongLine(app.page, {
    line: [
      [lon, lat],
      [lon, lat - 0.01],
    ],
    speedMs: SPEED_MS,
    durationS,
  });
}

function findFirstTurn({ maneuvers }: Route) {
  return maneuvers.find(({ distanceFromStartM }) => distanceFromStartM > 1000)!;
}

function findHazardM({ hazards }: Route, hazardType: Hazard['type']) {
  return hazards.find(({ type }) => type === hazardType)!.distanceFromStartM;
}

/** Reopens every other segment. */
async function closeSegments({ page, providerServer }: TourContext, spans: Route['segmentSpans']) {
  providerServer.configure({ closedSegmentIds: spans.map(({ segmentId }) => segmentId) });
  await page.evaluate(() => window.preview.services.conditions.refresh('roads'));
}

export const NAVIGATION_TOUR: Tour = [
  {
    name: 'waiting',
    expectedText: 'Waiting for GPS',
    async enterState({ app, page }) {
      await launchWithFrozenClock(app, { phone: { position: HELLA } });
      await setPermissions(app, { backgroundLocation: 'denied' });
      await page.evaluate(() => window.preview.movement.advanceSeconds(90));
      await openPlannedRoute(app, [HELLA, LEIRUBAKKI, LANDMANNALAUGAR], HIGHLAND_OPTIONS);
      await app.pressButton('Navigate');
    },
  },
  {
    name: 'turn',
    expectedText: 'Turn right',
    enterState: ({ app }) => driveTo(app, (route) => findFirstTurn(route).distanceFromStartM - 100),
  },
  {
    name: 'screen-lock-dialog',
    expectedText: 'To keep it going',
    enterState: ({ app }) => app.pressButton(/^Guidance pauses/),
  },
  {
    name: 'screen-lock-denied',
    expectedText: 'Open settings',
    enterState: ({ app }) => app.pressButton('Continue'),
  },
  {
    name: 'roundabout',
    expectedText: 'Roundabout, exit 1',
    async enterState({ app, page }) {
      await app.pressButton('Cancel');
      await setPermissions(app, { backgroundLocation: 'granted' });
      // The sample map has no roundabout.
      const { route, options, start, stops } = (await getGuidingState(app)).trip;
      const turn = findFirstTurn(route);
      const maneuvers: Maneuver[] = route.maneuvers.toSpliced(
        route.maneuvers.indexOf(turn),
        1,
        { ...turn, type: 'roundabout', exitNumber: 1 },
        { ...turn, type: 'left', distanceFromStartM: turn.distanceFromStartM + 100 },
      );
      await page.evaluate((plannedRoute) => window.preview.services.navigator.startNavigation(plannedRoute), {
        route: { ...route, maneuvers },
        options,
        waypoints: [start!, ...stops],
      });
    },
  },
  { name: 'off-route', expectedText: 'Off route', enterState: ({ app }) => driveSouth(app, 9) },
  {
    name: 'rerouted',
    expectedText: 'New route from here.',
    async enterState({ app, page }) {
      await driveSouth(app, 9);
      const line = (await getGuidingState(app)).trip.route.geometry;
      await moveAlongLine(page, { line, speedMs: SPEED_MS, durationS: 3 });
    },
  },
  {
    name: 'overview',
    expectedText: 'Via point',
    async enterState({ app }) {
      await driveTo(app, ({ legs }) => legs[0]!.distanceM - 300);
      await app.pressButton('Show the whole route');
    },
  },
  {
    name: 'ford-while-recording',
    expectedText: /^Ford in/,
    async enterState({ app, page }) {
      await app.pressButton('Re-centre');
      await driveTo(app, (route) => findHazardM(route, 'ford') - 800);
      await app.pressButton('Record');
      await page.getByRole('button', { name: 'Stop' }).waitFor();
      await driveTo(app, (route) => findHazardM(route, 'ford') - 400);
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
    name: 'location-denied',
    expectedText: 'Location off',
    enterState: ({ app }) => app.pressButton('Show map'),
  },
  {
    name: 'signal-lost',
    expectedText: 'GPS lost',
    async enterState({ app, page }) {
      await setPermissions(app, { foregroundLocation: 'granted' });
      await page.evaluate(() => window.preview.movement.advanceSeconds(30));
    },
  },
  {
    name: 'closed-road',
    expectedText: 'This road is closed',
    async enterState(context) {
      await driveTo(context.app, (route) => findHazardM(route, 'ford') - 150);
      await closeSegments(context, (await getGuidingState(context.app)).trip.route.segmentSpans);
    },
  },
  {
    name: 'arrival',
    expectedText: 'You have arrived',
    enterState: ({ app }) => driveTo(app, ({ distanceM }) => distanceM + 100),
  },
  {
    name: 'route-end',
    expectedText: 'The route ends here',
    async enterState({ app }) {
      await app.pressButton('Done');
      await openPlannedRoute(app, [HELLA, BLAHNUKUR], HIGHLAND_OPTIONS);
      await app.pressButton('Navigate');
    },
  },
  {
    name: 'closure-ahead',
    expectedText: /^Road closed in/,
    async enterState(context) {
      const { app, page } = context;
      await app.pressButton('Done');
      await closeSegments(context, []);
      const { segmentSpans } = await openPlannedRoute(app, [LANDMANNALAUGAR, LEIRUBAKKI], HIGHLAND_OPTIONS);
      await app.pressButton('Navigate');
      // The destination is on the last segment, so the closure has no detour.
      await closeSegments(context, segmentSpans.slice(-1));
      await expect(page.getByText('1 closure')).toBeVisible();
      await driveTo(app, (route) => findHazardM(route, 'closed') - 800);
    },
  },
  {
    name: 'reroute-failed',
    expectedText: 'No new route was found',
    async enterState({ app, page }) {
      await simulateReadFailure(page, 'router');
      await driveSouth(app, 20);
    },
  },
  { name: 'interrupted', expectedText: 'Continue navigating?', enterState: ({ app }) => app.restart() },
  {
    name: 'resume-failed',
    expectedText: 'No route was found from here',
    async enterState({ app, page }) {
      await simulateReadFailure(page, 'router');
      await app.pressButton('Continue');
    },
  },
];
