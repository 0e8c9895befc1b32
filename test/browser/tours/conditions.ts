import type { Page } from '@playwright/test';
import type { Topic } from '@/core/conditions/feed';
import { launchWithFrozenClock, scrollToText, showOpenSea, updateSettings, type Tour } from './tour';

async function refreshTopic(page: Page, topic: Topic) {
  await page.evaluate((name) => window.preview.services.conditions.refresh(name), topic);
}

export const ROADS_TOUR: Tour = [
  {
    name: 'no-data',
    expectedText: 'No data yet',
    async enterState({ app }) {
      // Nothing is fetched until the disclaimer has been accepted.
      await launchWithFrozenClock(app, { settings: { disclaimerAccepted: false } });
      await app.setPhoneState({ networkType: 'none' });
      await updateSettings(app.page, { disclaimerAccepted: true });
      await showOpenSea(app);
      await app.openTab('Conditions');
    },
  },
  {
    name: 'overview',
    expectedText: /^Closed · \d+$/,
    async enterState({ app, providerServer }) {
      providerServer.configure({ scenario: 'winterStorm' });
      await app.setPhoneState({ networkType: 'wifi' });
    },
  },
  {
    name: 'list',
    expectedText: /^Closed · \d+$/,
    enterState: ({ page }) => scrollToText(page, /^Closed · \d+$/),
  },
  {
    name: 'no-match',
    expectedText: 'No roads match',
    enterState: ({ page }) => page.getByRole('textbox').fill('xqz'),
  },
  { name: 'webcams-empty', expectedText: 'Download images', enterState: ({ app }) => app.openTab('Webcams') },
  { name: 'webcams', expectedText: /^Updated/, enterState: ({ page }) => refreshTopic(page, 'webcams') },
  {
    name: 'webcam',
    expectedText: /^(Taken|Fetched)/,
    enterState: ({ page }) =>
      page
        .getByRole('button', { name: /^Reykjavík/ })
        .first()
        .click(),
  },
  {
    name: 'offline-outdated',
    expectedText: 'Offline — data from',
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await app.openTab('Roads');
      await page.getByRole('textbox').fill('F2');
      const clockOffsetMs = (await app.getPhoneState()).clockOffsetMs + 30 * 3_600_000;
      await app.setPhoneState({ networkType: 'none', appState: 'background', clockOffsetMs });
      await app.setPhoneState({ appState: 'active' });
    },
  },
  {
    name: 'segment-sheet',
    expectedText: 'Search Iceland',
    enterState: ({ page }) =>
      page
        .getByRole('button', { name: /F2\d+$/ })
        .first()
        .click(),
  },
];

export const WEATHER_TOUR: Tour = [
  {
    name: 'warnings',
    expectedText: 'Red warning',
    async enterState({ app, page, providerServer }) {
      providerServer.configure({ scenario: 'winterStorm' });
      await launchWithFrozenClock(app);
      await showOpenSea(app);
      await app.pressButton('Weather');
      await refreshTopic(page, 'weather');
    },
  },
  {
    name: 'stations',
    expectedText: 'Show more stations',
    enterState: ({ page }) => scrollToText(page, 'Nearest forecast'),
  },
  {
    name: 'station',
    expectedText: 'Latest observation',
    enterState: ({ page }) => page.getByRole('button', { name: /gusts/ }).first().click(),
  },
  {
    name: 'station-forecast',
    expectedText: 'Coming days',
    enterState: ({ page }) => scrollToText(page, 'Hour by hour'),
  },
  {
    name: 'map',
    expectedText: 'Met Office chart',
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await app.openTab('Weather map');
      await page.getByRole('radio', { name: 'Wind' }).click();
    },
  },
  {
    name: 'office-chart',
    expectedText: 'Met Office chart',
    enterState: ({ page }) => page.getByRole('checkbox', { name: 'Met Office chart' }).click(),
  },
  {
    name: 'service-failed',
    expectedText: 'The service is not available',
    async enterState({ app, page, providerServer }) {
      providerServer.configure({ failure: 'serverError' });
      await app.openTab('Weather');
      await refreshTopic(page, 'weather');
    },
  },
];
