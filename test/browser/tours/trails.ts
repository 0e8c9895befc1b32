import type { Page } from '@playwright/test';
import {
  launchWithFrozenClock,
  scrollToText,
  showOpenSea,
  simulateReadFailure,
  stallResource,
  waitForSpinner,
  type Tour,
} from './tour';

/** The sample has no partial trail, and no cliffs. */
function markTrailsAsPartialAndApproximate(page: Page) {
  return page.evaluate(async () => {
    const trailGuide = (await window.preview.services.mapData.trailGuide.load())!;
    const { getTrail } = trailGuide;
    trailGuide.getTrail = async (trailId) => {
      const trail = (await getTrail(trailId))!;
      return { ...trail, isPartial: true, profile: { ...trail.profile, isApproximate: true } };
    };
  });
}

function removeTrailDetails(page: Page) {
  return page.evaluate(async () => {
    (await window.preview.services.mapData.trailGuide.load())!.getTrail = async () => null;
  });
}

export const TRAILS_TOUR: Tour = [
  {
    name: 'regions',
    expectedText: 'Highlands',
    async enterState({ app }) {
      await launchWithFrozenClock(app);
      await showOpenSea(app);
      await app.openTab('Trails');
    },
  },
  {
    name: 'regions-end',
    expectedText: 'North Iceland',
    enterState: ({ page }) => scrollToText(page, 'Capital area'),
  },
  { name: 'list', expectedText: 'Laugavegur', enterState: ({ app }) => app.pressButton(/^Highlands/) },
  { name: 'sort-dialog', expectedText: 'Longest first', enterState: ({ app }) => app.pressButton(/By name/) },
  {
    name: 'nearest',
    expectedText: /km\saway/,
    enterState: ({ page }) => page.getByRole('radio', { name: 'Nearest first' }).click(),
  },
  {
    name: 'no-match',
    expectedText: 'Clear filters',
    enterState: ({ page }) => page.getByRole('textbox').fill('xqz'),
  },
  {
    name: 'detail',
    expectedText: 'Route to trailhead',
    async enterState({ app }) {
      await app.pressButton('Clear filters');
      await app.pressButton(/^Laugavegur/);
    },
  },
  {
    name: 'detail-profile',
    expectedText: /m at \d/,
    async enterState({ page }) {
      await scrollToText(page, 'Elevation profile');
      await page.getByRole('slider').click();
    },
  },
  {
    name: 'detail-timeline',
    expectedText: 'Along the way',
    enterState: ({ page }) => scrollToText(page, 'Along the way'),
  },
  { name: 'on-map', expectedText: /^Trail · /, enterState: ({ app }) => app.pressButton('Show on map') },
  {
    name: 'section',
    expectedText: 'cover this section only',
    async enterState({ app, page }) {
      await markTrailsAsPartialAndApproximate(page);
      await showOpenSea(app);
      await app.openTab('Trails');
      await app.pressButton(/^Capital area/);
      await app.pressButton(/^Þverfellshorn/);
    },
  },
  {
    name: 'approximate-heights',
    expectedText: 'too coarse for the cliffs',
    enterState: ({ page }) => scrollToText(page, 'Elevation profile'),
  },
  {
    name: 'not-found',
    expectedText: 'This trail is not in the installed map',
    async enterState({ app, page }) {
      await removeTrailDetails(page);
      await app.pressButton('Back');
      await app.pressButton(/^Þverfellshorn/);
    },
  },
  {
    name: 'failed',
    expectedText: 'The trails cannot be opened',
    async enterState({ app, page }) {
      await simulateReadFailure(page, 'trailGuide');
      await app.pressButton('Back');
      await app.pressButton(/^Þverfellshorn/);
    },
  },
  {
    name: 'empty-guide',
    expectedText: 'This map has no named trails',
    async enterState({ app, page }) {
      await app.restart();
      await page.evaluate(async () => {
        (await window.preview.services.mapData.trailGuide.load())!.trails = [];
      });
      await app.openTab('Trails');
    },
  },
  {
    name: 'loading',
    expectedText: 'Trails',
    isLoading: true,
    async enterState({ app, page }) {
      await app.restart();
      await stallResource(page, 'trailGuide');
      await app.openTab('Trails');
      await waitForSpinner(page);
    },
  },
];
