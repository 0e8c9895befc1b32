import { AKUREYRI, HELLA, LANDMANNALAUGAR, openPlannedRoute } from '@/test/browser/support/planner-driver';
import { launchWithFrozenClock, scrollToText, setPermissions, simulateReadFailure, type Tour } from './tour';

const KOLBEINSEY = { label: 'Kolbeinsey', lat: 67.149, lon: -18.684 };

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
    async enterState({ app, page }) {
      await app.pressButton('Details');
      await page.getByRole('button', { name: 'Map', exact: true }).waitFor();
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
    name: 'saved-plan',
    expectedText: 'Open in planner',
    async enterState({ app, page }) {
      await app.pressButton('Save');
      await app.openTab('Tracks');
      await app.pressButton(/^Hella → Akureyri/);
      await page.getByText('Saved under').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'saved-plan-stops',
    expectedText: 'Stops',
    enterState: ({ page }) => scrollToText(page, 'Open in planner'),
  },
  {
    name: 'closed-road',
    expectedText: 'Part of this route is closed or impassable',
    async enterState({ app, page, providerServer }) {
      await app.pressButton('Back');
      await app.openTab('Map');
      await app.pressButton('Close');
      providerServer.configure({ scenario: 'winterStorm' });
      await page.evaluate(() => window.preview.services.conditions.refresh('roads'));
      await openPlannedRoute(app, [HELLA, LANDMANNALAUGAR], { vehicle: '4x4', allowFRoads: true });
    },
  },
  {
    name: 'stops-short',
    expectedText: 'A car may not use F-roads',
    async enterState({ app, page }) {
      await app.pressButton('Details');
      await page.evaluate(() => window.preview.services.planner.updateOptions({ vehicle: 'car' }));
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
    name: 'location-denied',
    expectedText: 'Location off',
    async enterState({ app, page }) {
      await app.pressButton('Close');
      await setPermissions(app, { foregroundLocation: 'denied' });
      await page.evaluate((destination) => window.preview.services.planner.routeTo(destination), AKUREYRI);
    },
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
