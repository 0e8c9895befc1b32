import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { LANDMANNALAUGAR } from '@/test/browser/support/planner-driver';
import {
  expandSheet,
  launchWithFrozenClock,
  scrollToText,
  setPermissions,
  showOpenSea,
  updateSettings,
  type Tour,
} from './tour';

export const MAP_TOUR: Tour = [
  {
    name: 'country',
    expectedText: 'Search Iceland',
    enterState: ({ app }) =>
      launchWithFrozenClock(app, { phone: { position: { lat: 63.99833, lon: -19.051 }, altitudeM: 590 } }),
  },
  {
    name: 'heading-up',
    expectedText: 'Search Iceland',
    async enterState({ app }) {
      await app.pressButton('Show my position');
      await app.pressButton('Turn the map with me');
    },
  },
  {
    name: 'point-sheet',
    expectedText: 'Nearest place',
    async enterState({ app }) {
      await app.pressButton('Stop following');
      await app.waitUntilMapIdle();
      await app.showMapAt(LANDMANNALAUGAR, 11);
      await app.longPressMap({ x: 150, y: 200 });
    },
  },
  {
    name: 'layers',
    expectedText: 'Contour lines',
    enterState: ({ app }) => app.pressButton('Layers'),
  },
  {
    name: 'layers-expanded',
    expectedText: 'Legend',
    enterState: ({ page }) => expandSheet(page),
  },
  {
    name: 'save-failed',
    expectedText: 'Contour lines',
    enterState: ({ page }) =>
      page.evaluate(() => {
        const { settings } = window.preview.services;
        const { updateSettings } = settings;
        settings.updateSettings = (changes) =>
          'showContours' in changes
            ? Promise.reject(new Error('Simulated failure of updateSettings'))
            : updateSettings(changes);
      }),
    toast: {
      getText: ({ common }) => common.saveFailed,
      trigger: ({ page }) => page.getByRole('switch').first().click(),
    },
  },
  { name: 'legend', expectedText: 'Roads and paths', enterState: ({ app }) => app.pressButton('Legend') },
  {
    name: 'legend-terrain',
    expectedText: 'Glacier',
    enterState: ({ page }) => scrollToText(page, 'Terrain and water'),
  },
  {
    name: 'download-pill',
    expectedText: 'Continue on mobile data?',
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await app.pressButton('Close');
      await app.setPhoneState({ networkType: 'cellular' });
      await page.evaluate(() => window.preview.services.packages.startDownload('detailed'));
    },
  },
  {
    name: 'location-denied',
    expectedText: 'Location off',
    async enterState({ app }) {
      await setPermissions(app, { foregroundLocation: 'denied' });
      await app.pressButton('Show my position');
    },
  },
  {
    name: 'terrain-3d',
    expectedText: 'Search Iceland',
    async enterState({ app, page }) {
      await app.pressButton('Cancel');
      await page.evaluate(() =>
        window.preview.services.packages.startDownload('detailed', { allowMobileData: true }),
      );
      await updateSettings(page, { showTerrain3d: true });
    },
  },
  {
    name: 'terrain-failed',
    expectedText: 'Search Iceland',
    async enterState({ app, page }) {
      await updateSettings(page, { showTerrain3d: false });
      await showOpenSea(app);
      await app.setPhoneState({ isWebViewFailing: true });
    },
    toast: {
      getText: ({ map }) => map.terrainFailed,
      trigger: ({ page }) => updateSettings(page, { showTerrain3d: true }),
    },
  },
  {
    name: 'waiting-for-fix',
    expectedText: 'Search Iceland',
    async enterState({ app }) {
      await app.setPhoneState({ position: null, permissions: GRANTED_PERMISSIONS });
      await app.restart();
    },
    toast: {
      getText: ({ map }) => map.waitingForFix,
      async trigger({ app, page }, { map }) {
        await page.evaluate(() => window.preview.services.mapController.setFollowMode('off'));
        await app.pressButton(map.locate.off);
      },
    },
  },
];
