import { launchWithFrozenClock, scrollToText, showOpenSea, simulateReadFailure, type Tour } from './tour';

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
  { name: 'list', expectedText: 'Laugavegur', enterState: ({ app }) => app.pressButton(/^Highlands/) },
  { name: 'sort-dialog', expectedText: 'Longest first', enterState: ({ app }) => app.pressButton(/By name/) },
  {
    name: 'no-match',
    expectedText: 'Clear filters',
    async enterState({ page }) {
      await page.getByRole('radio', { name: 'Longest first' }).click();
      await page.getByRole('textbox').fill('xqz');
    },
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
    name: 'detail-timeline',
    expectedText: 'Along the way',
    enterState: ({ page }) => scrollToText(page, 'Along the way'),
  },
  { name: 'on-map', expectedText: /^Trail · /, enterState: ({ app }) => app.pressButton('Show on map') },
  {
    name: 'failed',
    expectedText: 'The trails cannot be opened',
    async enterState({ app, page }) {
      await simulateReadFailure(page, 'trailGuide');
      await app.pressButton(/^Laugavegur/);
    },
  },
];
