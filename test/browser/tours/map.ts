import { LANDMANNALAUGAR } from '@/test/browser/support/planner-driver';
import { launchWithFrozenClock, scrollToText, setPermissions, updateSettings, type Tour } from './tour';

export const MAP_TOUR: Tour = [
  {
    name: 'country',
    expectedText: 'Search Iceland',
    enterState: ({ app }) =>
      launchWithFrozenClock(app, { phone: { position: { lat: 63.99833, lon: -19.051 }, altitudeM: 590 } }),
  },
  {
    name: 'point-sheet',
    expectedText: 'Nearest place',
    async enterState({ app }) {
      await app.showMapAt(LANDMANNALAUGAR, 11);
      await app.longPressMap({ x: 150, y: 200 });
    },
  },
  { name: 'emergency', expectedText: /^I am/, enterState: ({ app }) => app.pressButton('Emergency 112') },
  {
    name: 'layers',
    expectedText: 'Contour lines',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.pressButton('Layers');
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
];
