import type { Page } from '@playwright/test';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { StoreApi } from 'zustand';
import type { FeedName, FeedState, FeedStates, Topic } from '@/core/conditions/feed';
import type { AppDriver } from '@/test/browser/support/app-driver';
import { launchWithFrozenClock, scrollToText, showOpenSea, updateSettings, type Tour } from './tour';

async function refreshTopic(page: Page, topic: Topic) {
  await page.evaluate((name) => window.preview.services.conditions.refresh(name), topic);
}

/** Sends no request, so no timeout ends the state. An automatic refresh would overwrite it. */
async function updateFeedState(page: Page, feedName: FeedName, feedChanges: Partial<FeedState>) {
  await page.evaluate(
    ({ name, changes }) => {
      const store = window.preview.services.conditions.store as StoreApi<FeedStates>;
      store.setState((states) => ({ [name]: { ...states[name], ...changes } }));
    },
    { name: feedName, changes: feedChanges },
  );
}

async function refreshRoadsWithFullStorage(page: Page) {
  await page.evaluate(async () => {
    const { conditions, keyValueStore } = window.preview.services;
    const { setItem } = keyValueStore;
    keyValueStore.setItem = () => Promise.reject(new Error('Simulated full storage'));
    await conditions.refresh('roads');
    keyValueStore.setItem = setItem;
  });
}

async function pressFirstButton(page: Page, name: RegExp) {
  await page.getByRole('button', { name }).first().click();
}

async function selectWeatherLayer(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
}

/** The screens read the clock again when the app returns to the foreground. */
async function advanceClockOffline(app: AppDriver, durationMs: number) {
  const clockOffsetMs = (await app.getPhoneState()).clockOffsetMs + durationMs;
  await app.setPhoneState({ networkType: 'none', appState: 'background', clockOffsetMs });
  await app.setPhoneState({ appState: 'active' });
}

/** Starts a refresh of the webcams that never gets past its 100th image. */
async function startStalledWebcamDownload(page: Page) {
  await page.evaluate(() => {
    const { conditions, fileSystem } = window.preview.services;
    let writeCount = 0;
    fileSystem.writeFile = () => (++writeCount <= 100 ? Promise.resolve() : new Promise(() => {}));
    void conditions.refresh('webcams');
  });
}

export const ROADS_TOUR: Tour = [
  {
    name: 'loading',
    expectedText: 'Webcams',
    isLoading: true,
    async enterState({ app, page }) {
      // Nothing is fetched until the disclaimer has been accepted.
      await launchWithFrozenClock(app, { settings: { disclaimerAccepted: false } });
      await showOpenSea(app);
      await app.openTab('Conditions');
      await updateFeedState(page, 'roadReports', { isRefreshing: true });
      await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    },
  },
  {
    name: 'no-data',
    expectedText: 'No data yet',
    async enterState({ app, page }) {
      await updateFeedState(page, 'roadReports', { isRefreshing: false });
      await app.setPhoneState({ networkType: 'none' });
      await updateSettings(page, { disclaimerAccepted: true });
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
    name: 'notices',
    expectedText: /^Notices · \d+$/,
    enterState: ({ page }) => page.getByRole('checkbox', { name: /^Notices/ }).click(),
  },
  {
    name: 'no-match',
    expectedText: 'No roads match',
    enterState: ({ page }) => page.getByRole('textbox').fill('xqz'),
  },
  {
    name: 'storage-full',
    expectedText: 'Could not save for offline use',
    async enterState({ app, page }) {
      await app.pressButton('Show all roads');
      await refreshRoadsWithFullStorage(page);
      await scrollToText(page, /^Updated/);
    },
  },
  {
    name: 'webcams-empty',
    expectedText: 'Download images',
    enterState: ({ app }) => app.openTab('Webcams'),
  },
  {
    name: 'webcam-no-image',
    expectedText: /^No image yet$/,
    enterState: ({ page }) => pressFirstButton(page, /^Reykjavík/),
  },
  {
    name: 'webcams-mobile-data',
    expectedText: 'Use mobile data?',
    async enterState({ app }) {
      await app.setPhoneState({ networkType: 'cellular' });
      await app.pressButton('Download images');
    },
  },
  {
    name: 'webcam',
    expectedText: /^Taken/,
    async enterState({ app, page }) {
      await app.pressButton('Download');
      await refreshTopic(page, 'webcams');
    },
  },
  {
    name: 'webcams',
    expectedText: /^\d\d:\d\d · /,
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await scrollToText(page, /^Updated/);
    },
  },
  {
    name: 'webcams-downloading',
    expectedText: 'Downloading images: 100 of',
    isLoading: true,
    enterState: ({ page }) => startStalledWebcamDownload(page),
  },
  {
    name: 'map-overlays',
    expectedText: 'Search Iceland',
    async enterState({ app, page }) {
      await updateSettings(page, { showWebcams: true });
      await app.openTab('Roads');
      await app.pressButton('Show on map');
    },
  },
  {
    name: 'segment-sheet',
    expectedText: 'Risk of avalanches',
    async enterState({ app, page }) {
      await app.openTab('Conditions');
      await page.getByRole('textbox').fill('prohibited');
      await pressFirstButton(page, /Risk of avalanches/);
    },
  },
  {
    name: 'offline-outdated',
    expectedText: 'Offline — data from',
    async enterState({ app, page }) {
      await app.openTab('Conditions');
      await page.getByRole('textbox').fill('F2');
      await advanceClockOffline(app, 30 * millisecondsInHour);
      await scrollToText(page, 'Offline — data from');
    },
  },
  {
    name: 'segment-sheet-outdated',
    expectedText: 'No winter service',
    enterState: ({ page }) => pressFirstButton(page, /F2\d+$/),
  },
  {
    name: 'webcam-removed',
    expectedText: 'This webcam is no longer listed',
    async enterState({ app, page }) {
      await app.openTab('Conditions');
      await app.openTab('Webcams');
      await pressFirstButton(page, /^Reykjavík/);
      await updateFeedState(page, 'webcams', { snapshot: null });
    },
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
    name: 'forecast-loading',
    expectedText: 'Nearest forecast',
    isLoading: true,
    async enterState({ page }) {
      // Suspends the automatic refresh.
      await updateSettings(page, { disclaimerAccepted: false });
      await updateFeedState(page, 'forecasts', { snapshot: null, isRefreshing: true });
      await scrollToText(page, 'Nearest forecast');
    },
  },
  {
    name: 'stations',
    expectedText: 'Show more stations',
    async enterState({ page }) {
      await updateSettings(page, { disclaimerAccepted: true });
      await refreshTopic(page, 'weather');
      await scrollToText(page, 'Nearest forecast');
    },
  },
  {
    name: 'station',
    expectedText: 'Latest observation',
    enterState: ({ page }) => pressFirstButton(page, /gusts/),
  },
  {
    name: 'station-forecast',
    expectedText: 'Coming days',
    enterState: ({ page }) => scrollToText(page, 'Coming hours'),
  },
  {
    name: 'station-days',
    expectedText: '15:00',
    async enterState({ page }) {
      await pressFirstButton(page, /^Today/);
      await scrollToText(page, 'Coming days');
    },
  },
  {
    name: 'map-precipitation',
    expectedText: /^mm\/h$/,
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.openTab('Weather map');
    },
  },
  {
    name: 'map-temperature',
    expectedText: '°C',
    enterState: ({ page }) => selectWeatherLayer(page, 'Temperature'),
  },
  { name: 'map-cloud', expectedText: '%', enterState: ({ page }) => selectWeatherLayer(page, 'Cloud') },
  {
    name: 'map',
    expectedText: /^m\/s$/,
    enterState: ({ page }) => selectWeatherLayer(page, 'Wind'),
  },
  {
    name: 'office-chart',
    expectedText: /^Wind · /,
    enterState: ({ page }) => page.getByLabel('Met Office chart', { exact: true }).click(),
  },
  {
    name: 'office-chart-missing',
    expectedText: 'No chart for this hour',
    async enterState({ page, providerServer }) {
      providerServer.configure({ failure: 'empty' });
      await selectWeatherLayer(page, 'Cloud');
    },
  },
  {
    name: 'service-failed',
    expectedText: 'The service sent no usable data',
    async enterState({ app, page }) {
      await app.openTab('Weather');
      await refreshTopic(page, 'weather');
      await scrollToText(page, 'No weather warnings');
    },
  },
  {
    name: 'outdated',
    expectedText: 'Current warnings are not known',
    enterState: ({ app }) => advanceClockOffline(app, 11 * millisecondsInDay),
  },
  {
    name: 'station-no-forecast',
    expectedText: 'Latest observation',
    enterState: ({ page }) => pressFirstButton(page, /gusts/),
  },
  {
    name: 'map-ended',
    expectedText: 'The saved forecast has ended',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.openTab('Weather map');
    },
  },
  {
    name: 'station-removed',
    expectedText: 'This station is no longer listed',
    async enterState({ app, page }) {
      await app.openTab('Weather');
      await pressFirstButton(page, /gusts/);
      await updateFeedState(page, 'stations', { snapshot: null });
    },
  },
];
