import { launchWithFrozenClock, showOpenSea, simulateReadFailure, type Tour } from './tour';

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
    enterState: ({ page }) => page.getByRole('textbox').fill('xqzwv'),
  },
  {
    name: 'results',
    expectedText: 'Landmannalaugar',
    enterState: ({ page }) => page.getByRole('textbox').fill('landmanna'),
  },
  {
    name: 'place-sheet',
    expectedText: 'Route here',
    enterState: ({ page }) =>
      page
        .getByRole('button', { name: /^Landmannalaugar/ })
        .first()
        .click(),
  },
  {
    name: 'recent',
    expectedText: 'Clear recent searches',
    enterState: ({ app }) => app.pressButton('Search Iceland'),
  },
  {
    name: 'failed',
    expectedText: 'Retry',
    async enterState({ page }) {
      await simulateReadFailure(page, 'placeIndex');
      await page.getByRole('textbox').fill('askja');
    },
  },
];
