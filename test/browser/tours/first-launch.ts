import { kebabCase } from 'es-toolkit/string';
import { getPlannedBytes, listNewFiles } from '@/core/packages/download-plan';
import { listChunks } from '@/core/packages/manifest';
import type { FailureReason } from '@/core/packages/package-error';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { STRINGS } from '@/locales';
import {
  dispatchBaseEvents,
  getBaseDownload,
  simulateCatalogLoading,
} from '@/test/browser/support/package-driver';
import { LANDMANNALAUGAR } from '@/test/browser/support/planner-driver';
import { setPermissions, type ScreenState, type Tour } from './tour';

function createFailureState(reason: FailureReason): ScreenState {
  return {
    name: `failed-${kebabCase(reason)}`,
    expectedText: STRINGS.en.packages.failures[reason].title,
    async enterState({ app, page }) {
      await dispatchBaseEvents(page, [{ type: 'failed', reason }]);
      await app.setPhoneState({ networkType: 'wifi' });
      await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
    },
  };
}

export const FIRST_LAUNCH_TOUR: Tour = [
  {
    name: 'offline',
    expectedText: 'Connect to the internet',
    enterState: ({ app }) =>
      app.launch({ phone: { networkType: 'none', position: null, promptResponse: 'denied' } }),
  },
  {
    name: 'emergency-denied',
    expectedText: 'Location off',
    enterState: ({ app }) => app.pressButton('Emergency 112'),
  },
  {
    name: 'emergency-waiting',
    expectedText: 'Finding your position',
    enterState: ({ app }) => setPermissions(app, GRANTED_PERMISSIONS),
  },
  {
    name: 'emergency-inaccurate',
    expectedText: 'Tell 112 its accuracy',
    enterState: ({ app }) => app.setPhoneState({ position: LANDMANNALAUGAR, accuracyM: 240, altitudeM: 590 }),
  },
  {
    name: 'disclaimer',
    expectedText: 'Check the roads',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.pressButton('Read more');
    },
  },
  {
    name: 'catalog-failed',
    expectedText: 'The map server cannot be reached',
    async enterState({ app, page, mapServer }) {
      mapServer.setFault('serverError');
      await app.pressButton('Back');
      await app.setPhoneState({ networkType: 'wifi' });
      await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'catalog-loading',
    expectedText: 'Loading',
    isLoading: true,
    enterState: ({ page }) => simulateCatalogLoading(page),
  },
  {
    name: 'welcome',
    expectedText: /^Download$/,
    async enterState({ page, mapServer }) {
      mapServer.setFault('none');
      await page.evaluate(() => window.preview.services.packages.refreshCatalog());
      await page.getByRole('heading', { name: 'Varða', exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'mobile-data',
    expectedText: 'Wi-Fi is advised',
    async enterState({ app, page }) {
      await page.getByRole('checkbox', { name: 'I understand' }).click();
      await app.setPhoneState({ networkType: 'cellular' });
    },
  },
  {
    name: 'no-space',
    expectedText: /the phone has 2\.0\sMB/,
    async enterState({ app }) {
      await app.setPhoneState({ networkType: 'wifi', freeBytes: 2e6 });
      await app.pressButton('Download');
    },
  },
  {
    name: 'paused',
    expectedText: 'Resume',
    async enterState({ app, page, mapServer }) {
      mapServer.setFault('slow');
      await app.setPhoneState({ freeBytes: 32e9 });
      await app.pressButton('Retry');
      await page.getByText(/\/s · .* left/).waitFor();
      await app.pressButton('Pause');
    },
  },
  {
    name: 'downloading',
    expectedText: /\/s · .* left/,
    async enterState({ page }) {
      const plan = await getBaseDownload(page);
      await dispatchBaseEvents(page, [
        { type: 'started', plan, isMobileDataAllowed: false },
        {
          type: 'progressed',
          transfer: { unverifiedBytes: getPlannedBytes(plan) / 2, bytesPerSecond: 48_000 },
        },
      ]);
    },
  },
  {
    name: 'paused-offline',
    expectedText: 'continues automatically',
    enterState: ({ app }) => app.setPhoneState({ networkType: 'none' }),
  },
  {
    name: 'paused-mobile-data',
    expectedText: 'Continue on mobile data?',
    enterState: ({ app }) => app.setPhoneState({ networkType: 'cellular' }),
  },
  {
    name: 'cancel-dialog',
    expectedText: 'Cancel the download?',
    enterState: ({ app }) => app.pressButton('Cancel'),
  },
  {
    name: 'verifying',
    expectedText: 'Checking the files',
    async enterState({ app, page }) {
      await app.pressButton('Keep it');
      const plan = await getBaseDownload(page);
      await dispatchBaseEvents(page, [
        { type: 'started', plan, isMobileDataAllowed: true },
        ...listNewFiles(plan)
          .flatMap(listChunks)
          .map((chunk) => ({ type: 'chunkVerified' as const, chunk })),
        { type: 'verificationStarted' },
      ]);
    },
  },
  createFailureState('checksumMismatch'),
  createFailureState('storage'),
  createFailureState('invalidPackage'),
  createFailureState('newerFormat'),
];
