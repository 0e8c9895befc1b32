import type { Page } from '@playwright/test';
import { MAX_VIA_POINT_COUNT, type RouteWarning } from '@/core/routing/route';
import {
  AKUREYRI,
  getPlannedRoute,
  HELLA,
  LANDMANNALAUGAR,
  openPlannedRoute,
} from '@/test/browser/support/planner-driver';
import {
  expandSheet,
  launchWithFrozenClock,
  scrollToText,
  setPermissions,
  simulateReadFailure,
  type Tour,
} from './tour';

const KOLBEINSEY = { label: 'Kolbeinsey', lat: 67.149, lon: -18.684 };
const KIRKJUBAEJARKLAUSTUR = { label: 'Kirkjubæjarklaustur', lat: 63.789, lon: -18.054 };
const FROSTASTADAVATN = { label: 'Frostastaðavatn', lat: 64.02, lon: -19.045 };
/** No single route of the sample map has these. */
const RARE_WARNINGS: RouteWarning[] = [
  { type: 'glacier' },
  { type: 'snowCoveredSection' },
  { type: 'mountainVehiclesOnly' },
  { type: 'shorterWalk', distanceM: 6200, requiredOptions: { allowTracks: true } },
  { type: 'fordsUnavoidable' },
  { type: 'ferry', name: 'Herjólfur' },
  { type: 'seasonalRoad', roadNumber: '939', name: 'Axarvegur' },
  { type: 'unreadableRestriction', roadNumber: null, name: null },
  { type: 'waypointNotReached', waypointIndex: 0, distanceM: 400, requiredOptions: { vehicle: 'foot' } },
];

/** Replaces the warnings of the planner's route, until it is computed again. */
async function injectWarnings(page: Page, routeWarnings: RouteWarning[]) {
  await page.evaluate(async (warnings) => {
    const { mapData, planner } = window.preview.services;
    const router = (await mapData.router.load())!;
    const { findRouteInSlices } = router;
    router.findRouteInSlices = async (request) => {
      const result = await findRouteInSlices(request);
      return result.status === 'found' ? { ...result, route: { ...result.route, warnings } } : result;
    };
    await planner.recomputeRoute();
    router.findRouteInSlices = findRouteInSlices;
  }, routeWarnings);
}

export const PLANNER_TOUR: Tour = [
  {
    name: 'empty',
    expectedText: 'Choose a destination',
    async enterState({ app }) {
      await launchWithFrozenClock(app, { packageIds: ['base', 'detailed'] });
      await app.pressButton('Route');
    },
  },
  {
    name: 'waypoint-search',
    expectedText: 'Find the nearest',
    enterState: ({ app }) => app.pressButton('Choose a destination'),
  },
  {
    name: 'alternatives',
    expectedText: 'Main roads',
    async enterState({ app }) {
      await app.pressButton('Back');
      await openPlannedRoute(app, [HELLA, AKUREYRI], { vehicle: '4x4', allowFRoads: true });
    },
  },
  {
    name: 'options',
    expectedText: 'Allow F-roads',
    async enterState({ page }) {
      await expandSheet(page);
      await scrollToText(page, /^Hella$/);
    },
  },
  { name: 'profile', expectedText: 'Save plan', enterState: ({ page }) => scrollToText(page, /^Ascent$/) },
  {
    name: 'conditions',
    expectedText: 'Strongest wind',
    enterState: ({ page }) => scrollToText(page, 'rivers change by the hour'),
  },
  { name: 'save-dialog', expectedText: /^Name$/, enterState: ({ app }) => app.pressButton('Save plan') },
  {
    name: 'saved-toast',
    expectedText: 'Share GPX',
    enterState: ({ app }) => app.pressButton('Cancel'),
    toast: {
      getText: ({ planner }) => planner.planSaved,
      async trigger({ app, page }, { common, planner }) {
        await app.pressButton(planner.savePlan);
        await app.pressButton(common.save);
        await page.getByRole('textbox').waitFor({ state: 'hidden' });
      },
    },
  },
  {
    name: 'saved-plan',
    expectedText: 'Open in planner',
    async enterState({ app }) {
      await app.openTab('Tracks');
      await app.pressButton(/^Hella → Akureyri/);
    },
  },
  {
    name: 'saved-plan-stops',
    expectedText: 'Stops',
    enterState: ({ page }) => scrollToText(page, 'Open in planner'),
  },
  {
    name: 'saved-plan-unchanged',
    expectedText: 'same route',
    enterState: ({ app }) => app.pressButton('Open in planner'),
  },
  {
    name: 'saved-plan-detour',
    expectedText: 'The usual way is closed',
    async enterState({ app, page, providerServer }) {
      const { segmentSpans } = await getPlannedRoute(app);
      const { segmentId } = segmentSpans.find(({ roadNumber }) => roadNumber === 'F26')!;
      providerServer.configure({ closedSegmentIds: [segmentId] });
      await page.evaluate(() => window.preview.services.conditions.refresh('roads'));
      await expandSheet(page);
    },
  },
  {
    name: 'via-points',
    expectedText: 'Add via point',
    async enterState({ app, page }) {
      await openPlannedRoute(app, [HELLA, LANDMANNALAUGAR, KIRKJUBAEJARKLAUSTUR], {
        allowTracks: true,
        avoidFords: true,
      });
      await expandSheet(page);
      await scrollToText(page, /^Hella$/);
    },
  },
  {
    name: 'minor-warnings',
    expectedText: 'Herjólfur',
    async enterState({ page }) {
      await injectWarnings(page, RARE_WARNINGS);
      await scrollToText(page, 'Herjólfur');
    },
  },
  { name: 'badges', expectedText: /^Glacier$/, enterState: ({ app }) => app.pressButton('Map') },
  {
    name: 'major-warnings',
    expectedText: 'crosses a glacier',
    async enterState({ page }) {
      await expandSheet(page);
      await scrollToText(page, 'crosses a glacier');
    },
  },
  {
    name: 'via-point-limit',
    expectedText: `At most ${MAX_VIA_POINT_COUNT} via points`,
    async enterState({ app, page }) {
      const viaPoints = Array.from({ length: MAX_VIA_POINT_COUNT - 1 }, (_, index) =>
        index % 2 === 0 ? FROSTASTADAVATN : HELLA,
      );
      await page.evaluate((waypoints) => {
        for (const waypoint of waypoints)
          window.preview.services.planner.editWaypoints({ type: 'insert', index: 1, waypoint });
      }, viaPoints);
      await getPlannedRoute(app);
      await scrollToText(page, /^Landmannalaugar$/);
    },
  },
  {
    name: 'without-detailed-map',
    expectedText: 'need the Detailed map',
    async enterState({ app, page }) {
      await page.evaluate(() => window.preview.services.packages.deletePackage('detailed'));
      await openPlannedRoute(app, [HELLA, LANDMANNALAUGAR], { allowTracks: false, avoidFords: false });
      await expandSheet(page);
      await scrollToText(page, /^Ascent$/);
    },
  },
  {
    name: 'closed-road',
    expectedText: 'Part of this route is closed or impassable',
    async enterState({ app, page, providerServer }) {
      await app.pressButton('Map');
      providerServer.configure({ scenario: 'winterStorm' });
      await page.evaluate(() => window.preview.services.conditions.refresh('roads'));
    },
  },
  {
    name: 'closed-road-details',
    expectedText: 'Road conditions',
    enterState: ({ page }) => expandSheet(page),
  },
  {
    name: 'stops-short',
    expectedText: 'F-roads are not for cars',
    enterState: ({ page }) =>
      page.evaluate(() => window.preview.services.planner.updateOptions({ vehicle: 'car' })),
  },
  {
    name: 'no-route-for-vehicle',
    expectedText: 'rule out the way there',
    async enterState({ page }) {
      await page.evaluate((start) => window.preview.services.planner.routeFrom(start), FROSTASTADAVATN);
    },
  },
  {
    name: 'no-route',
    expectedText: /^No route/,
    async enterState({ app, page }) {
      await app.pressButton('Close');
      await page.evaluate((destination) => window.preview.services.planner.routeTo(destination), KOLBEINSEY);
    },
  },
  {
    name: 'waiting-for-fix',
    expectedText: 'Waiting for a GPS fix',
    async enterState({ page }) {
      await page.evaluate(() => window.preview.movement.advanceSeconds(90));
      await page.evaluate((destination) => window.preview.services.planner.routeTo(destination), AKUREYRI);
    },
  },
  {
    name: 'location-denied',
    expectedText: 'Location off',
    enterState: ({ app }) => setPermissions(app, { foregroundLocation: 'denied' }),
  },
  {
    name: 'failed',
    expectedText: 'Retry',
    async enterState({ page }) {
      await simulateReadFailure(page, 'router');
      await page.evaluate((start) => window.preview.services.planner.routeFrom(start), HELLA);
    },
  },
];
