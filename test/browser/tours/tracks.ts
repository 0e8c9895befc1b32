import type { Coordinate } from '@/core/geo/lat-lon';
import { LANDMANNALAUGAR } from '@/test/browser/support/planner-driver';
import { launchWithFrozenClock, moveAlongLine, scrollToText, setPermissions, type Tour } from './tour';

const TRACK_LINE: Coordinate[] = [
  [LANDMANNALAUGAR.lon, LANDMANNALAUGAR.lat],
  [-19.066, 63.9893],
  [-19.0672, 63.9872],
  [-19.074, 63.9861],
  [-19.079, 63.9832],
];

export const TRACKS_TOUR: Tour = [
  {
    name: 'empty',
    expectedText: 'No tracks yet',
    async enterState({ app }) {
      await launchWithFrozenClock(app, { phone: { position: LANDMANNALAUGAR, altitudeM: 590 } });
      await app.showMapAt({ lat: 63.986, lon: -19.068 }, 13);
      await app.openTab('Tracks');
    },
  },
  {
    name: 'permission-dialog',
    expectedText: 'Record with the screen off',
    async enterState({ app }) {
      await setPermissions(app, { backgroundLocation: 'undetermined', notifications: 'undetermined' });
      await app.openTab('Map');
      await app.pressButton('Record');
    },
  },
  {
    name: 'recording',
    expectedText: /^Recording$/,
    async enterState({ app, page }) {
      await app.pressButton('Continue');
      await page.getByRole('button', { name: 'Stop', exact: true }).waitFor();
      // In the background, the map does not redraw for each fix.
      await app.setPhoneState({ appState: 'background' });
      await moveAlongLine(page, { line: TRACK_LINE, speedMs: 8, durationS: 130 });
      await app.setPhoneState({ appState: 'active' });
    },
  },
  {
    name: 'background-denied',
    expectedText: 'Recording only with the screen on',
    enterState: ({ app }) => setPermissions(app, { backgroundLocation: 'denied' }),
  },
  { name: 'save-dialog', expectedText: 'Save track', enterState: ({ app }) => app.pressButton('Stop') },
  { name: 'list', expectedText: 'Tracks & plans', enterState: ({ app }) => app.pressButton('Save') },
  { name: 'menu', expectedText: 'Rename', enterState: ({ app }) => app.pressButton(/^More actions/) },
  {
    name: 'delete-dialog',
    expectedText: 'Delete this track?',
    enterState: ({ app }) => app.pressButton('Delete'),
  },
  {
    name: 'detail',
    expectedText: 'Track points',
    async enterState({ app }) {
      await app.pressButton('Cancel');
      await app.pressButton(/^Landmannalaug/);
    },
  },
  {
    name: 'detail-figures',
    expectedText: 'Average speed',
    enterState: ({ page }) => scrollToText(page, 'Details'),
  },
  { name: 'on-map', expectedText: 'Search Iceland', enterState: ({ app }) => app.pressButton('Show on map') },
  {
    name: 'failed',
    expectedText: 'Retry',
    async enterState({ app, page }) {
      await page.evaluate(() => {
        window.preview.services.userDatabase.queryRows = () =>
          Promise.reject(new Error('Simulated query failure'));
      });
      await app.openTab('Tracks');
    },
  },
];
