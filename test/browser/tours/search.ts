import type { Page } from '@playwright/test';
import {
  expandSheet,
  launchWithFrozenClock,
  showOpenSea,
  simulateReadFailure,
  stallResource,
  waitForSpinner,
  type Tour,
} from './tour';

function enterQuery(page: Page, query: string): Promise<void> {
  return page.getByRole('textbox').fill(query);
}

async function openResult(page: Page, name: string, category: string): Promise<void> {
  await enterQuery(page, name);
  await page
    .getByRole('button', { name: `${name} ${category}` })
    .first()
    .click();
}

function openPlaceSheet(page: Page, placeId: string): Promise<void> {
  return page.evaluate(
    (id) => window.preview.services.mapController.openSheet({ type: 'place', placeId: id }),
    placeId,
  );
}

export const SEARCH_TOUR: Tour = [
  {
    name: 'empty',
    expectedText: 'Search works offline',
    async enterState({ app }) {
      await launchWithFrozenClock(app);
      await showOpenSea(app);
      await app.pressButton('Search Iceland');
    },
  },
  {
    name: 'no-results',
    expectedText: 'No places found',
    enterState: ({ page }) => enterQuery(page, 'xqzwv'),
  },
  {
    name: 'outside-iceland',
    expectedText: 'outside Iceland',
    enterState: ({ page }) => enterQuery(page, '48.858, 2.294'),
  },
  {
    name: 'coordinates',
    expectedText: '64.13538, -21.94093',
    enterState: ({ page }) => enterQuery(page, '6408.123,N,02156.456,W'),
  },
  {
    name: 'category',
    expectedText: /^Huts$/,
    enterState: ({ page }) => enterQuery(page, 'hut'),
  },
  {
    name: 'results',
    expectedText: /^Show \d+ more$/,
    enterState: ({ page }) => enterQuery(page, 'selfoss'),
  },
  {
    name: 'trail-sheet',
    expectedText: 'Trail details',
    enterState: ({ page }) => openResult(page, 'Laugavegur', 'Trail'),
  },
  {
    name: 'hut-sheet',
    expectedText: /^Hut · /,
    async enterState({ app, page }) {
      await app.pressButton('Search Iceland');
      await openResult(page, 'Landmannalaugar', 'Hut');
    },
  },
  {
    name: 'place-sheet',
    expectedText: /^Lake · /,
    enterState: ({ app }) => app.openPlace('Þingvallavatn'),
  },
  {
    name: 'recent',
    expectedText: 'Clear recent searches',
    enterState: ({ app }) => app.pressButton('Search Iceland'),
  },
  {
    name: 'place-missing',
    expectedText: 'This place is not in the installed map.',
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await showOpenSea(app);
      await openPlaceSheet(page, 'unknown');
    },
  },
  {
    name: 'place-failed',
    expectedText: 'Retry',
    async enterState({ page }) {
      await simulateReadFailure(page, 'placeIndex');
      await openPlaceSheet(page, '0');
    },
  },
  {
    name: 'place-loading',
    expectedText: /^Place$/,
    isLoading: true,
    async enterState({ app, page }) {
      await stallResource(page, 'placeIndex');
      await expandSheet(page);
      await app.pressButton('Retry');
      await waitForSpinner(page);
    },
  },
  {
    name: 'loading',
    // The screen has no text, so the spinner proves the state.
    expectedText: '',
    isLoading: true,
    async enterState({ app, page }) {
      await app.pressButton('Close');
      await app.pressButton('Search Iceland');
      await enterQuery(page, 'ask');
      await waitForSpinner(page);
    },
  },
  {
    name: 'failed',
    expectedText: 'The search did not work',
    async enterState({ page }) {
      await simulateReadFailure(page, 'placeIndex');
      await enterQuery(page, 'askja');
    },
  },
  {
    name: 'no-map',
    expectedText: 'No map on this phone',
    async enterState({ app, page }) {
      await page.evaluate(() => {
        window.preview.services.mapData.placeIndex.load = () => Promise.resolve(null);
      });
      await app.pressButton('Retry');
    },
  },
];
