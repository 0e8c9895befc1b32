import type { Page } from '@playwright/test';
import {
  damageBaseMap,
  offerBaseUpdate,
  simulateCatalogLoading,
} from '@/test/browser/support/package-driver';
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

async function pressDeleteButton(page: Page, packageName: string) {
  await page.getByRole('group', { name: packageName }).getByRole('button', { name: 'Delete' }).click();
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
    name: 'about-software',
    expectedText: 'Typeface',
    enterState: ({ page }) => scrollToText(page, 'Typeface'),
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
    name: 'storage-checking',
    expectedText: 'Checking for updates',
    enterState: ({ page }) => simulateCatalogLoading(page),
  },
  {
    name: 'storage-failed',
    expectedText: 'This network wants you to sign in',
    async enterState({ app, page, mapServer }) {
      await page.evaluate(() => window.preview.services.packages.refreshCatalog());
      mapServer.setFault('captivePortal');
      await app.pressButton('Download');
      await scrollToText(page, 'Download failed');
    },
  },
  {
    name: 'delete-detailed-dialog',
    expectedText: 'Delete the Detailed map?',
    async enterState({ app, page, mapServer }) {
      mapServer.setFault('none');
      await app.pressButton('Retry');
      await pressDeleteButton(page, 'Detailed map');
    },
  },
  {
    name: 'repair-offer',
    expectedText: 'Some of this map’s files are damaged',
    async enterState({ app, page }) {
      await app.pressButton('Cancel');
      await damageBaseMap(page);
      await scrollToText(page, 'Damaged');
    },
  },
  {
    name: 'repair-pill',
    expectedText: 'Base map · Damaged',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.openTab('Map');
    },
  },
  {
    name: 'update-offer',
    expectedText: 'Your map keeps working while it downloads',
    async enterState({ app, page, mapServer }) {
      await app.pressButton(/Damaged/);
      await page.evaluate(() => window.preview.services.packages.startDownload('base'));
      await offerBaseUpdate(mapServer);
      await page.evaluate(() => window.preview.services.packages.refreshCatalog());
      await scrollToText(page, 'Update available');
    },
  },
  {
    name: 'delete-base-dialog',
    expectedText: 'The Detailed map needs it',
    enterState: ({ page }) => pressDeleteButton(page, 'Base map'),
  },
  {
    name: 'storage-empty-offline',
    expectedText: 'Connect to the internet',
    async enterState({ app, page }) {
      await app.pressButton('Delete');
      await app.setPhoneState({ networkType: 'none' });
      await scrollToText(page, 'Free space');
    },
  },
  {
    name: 'storage-needs-base',
    expectedText: 'Install the Base map first',
    enterState: ({ page }) => scrollToText(page, 'Install the Base map first'),
  },
  {
    name: 'map-deleted',
    expectedText: 'No map on this phone',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.openTab('Map');
    },
  },
  {
    name: 'about-no-catalog',
    expectedText: 'once it is downloaded',
    async enterState({ app, page }) {
      await app.restart();
      await app.openTab('Settings');
      await app.pressButton('About Varða');
      await scrollToText(page, 'Map data');
    },
  },
  {
    name: 'storage-no-catalog',
    expectedText: 'Connect to the internet',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.pressButton(/Map storage/);
    },
  },
  {
    name: 'recovery',
    expectedText: 'Something went wrong',
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await simulateRenderError(page);
      await app.openTab('Tracks');
    },
  },
];
