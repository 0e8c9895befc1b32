import type { Page } from '@playwright/test';
import { launchWithFrozenClock, scrollToText, showOpenSea, type Tour } from './tour';

/** Makes the Tracks tab throw while it renders. React logs a caught error, so that one is filtered out. */
async function simulateRenderError(page: Page) {
  await page.evaluate(() => {
    const error = new Error('Simulated render error');
    const logError = console.error;
    console.error = (...values) => values.includes(error) || logError(...values);
    Object.defineProperty(window.preview.services, 'userDatabase', {
      get() {
        throw error;
      },
      enumerable: false,
    });
  });
}

export const SETTINGS_TOUR: Tour = [
  {
    name: 'overview',
    expectedText: 'Night map',
    async enterState({ app }) {
      await launchWithFrozenClock(app);
      await showOpenSea(app);
      await app.openTab('Settings');
    },
  },
  { name: 'about', expectedText: 'stone cairns', enterState: ({ app }) => app.pressButton('About Varða') },
  {
    name: 'about-credits',
    expectedText: 'Place names',
    enterState: ({ page }) => scrollToText(page, 'Map data'),
  },
  {
    name: 'storage',
    expectedText: 'Your maps are up to date',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.pressButton(/Map storage/);
    },
  },
  {
    name: 'storage-failed',
    expectedText: 'This network wants you to sign in',
    async enterState({ app, page, mapServer }) {
      mapServer.setFault('captivePortal');
      await app.pressButton('Download');
      await scrollToText(page, 'Download failed');
    },
  },
  {
    name: 'delete-dialog',
    expectedText: 'Delete the Base map?',
    enterState: ({ app }) => app.pressButton('Delete'),
  },
  {
    name: 'map-deleted',
    expectedText: 'No map on this phone',
    async enterState({ app }) {
      await app.pressButton('Delete');
      await app.pressButton('Back');
      await app.openTab('Map');
    },
  },
  {
    name: 'recovery',
    expectedText: 'Something went wrong',
    async enterState({ app, page }) {
      await simulateRenderError(page);
      await app.openTab('Tracks');
    },
  },
];
