import type { Page } from '@playwright/test';
import type { Coordinate } from '@/core/geo/lat-lon';
import type { Strings } from '@/locales';
import { HELLA, LANDMANNALAUGAR, openPlannedRoute } from '@/test/browser/support/planner-driver';
import {
  launchWithFrozenClock,
  moveAlongLine,
  scrollToText,
  setPermissions,
  waitForSpinner,
  type Tour,
  type TourContext,
} from './tour';

const TRACK_LINE: Coordinate[] = [
  [LANDMANNALAUGAR.lon, LANDMANNALAUGAR.lat],
  [-19.066, 63.9893],
  [-19.0672, 63.9872],
  [-19.074, 63.9861],
  [-19.079, 63.9832],
];

/** In the background, where the map does not redraw for each fix. */
async function climbTrackLine({ app, page }: TourContext) {
  await app.setPhoneState({ appState: 'background' });
  await page.evaluate(() => {
    const { store } = window.preview.phone;
    store.subscribe(({ position, altitudeM }, previous) => {
      const southwardM = (previous.position!.lat - position!.lat) * 111_000;
      if (southwardM !== 0) store.setState({ altitudeM: altitudeM! + southwardM / 10 });
    });
  });
  await moveAlongLine(page, { line: TRACK_LINE, speedMs: 8, durationS: 130 });
  await app.setPhoneState({ appState: 'active' });
}

/** A fault is announced again on each unlock. */
async function lockAndUnlock({ app }: TourContext) {
  await app.setPhoneState({ appState: 'background' });
  await app.setPhoneState({ appState: 'active' });
}

async function recordAndSaveTrack({ app, page }: TourContext, { common, tracks }: Strings) {
  await app.pressButton(tracks.recording.record);
  await page.getByRole('button', { name: tracks.recording.pause }).waitFor();
  await moveAlongLine(page, { line: TRACK_LINE, speedMs: 2, durationS: 5 });
  await app.pressButton(tracks.recording.stop);
  await app.pressButton(common.save);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

function simulateDatabaseFailure(page: Page, methodName: 'queryRows' | 'runTransaction') {
  return page.evaluate((name) => {
    window.preview.services.userDatabase[name] = () =>
      Promise.reject<never>(new Error(`Simulated failure of ${name}`));
  }, methodName);
}

const RECORDING_STATES: Tour = [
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
  { name: 'waiting', expectedText: 'Waiting for GPS', enterState: ({ app }) => app.pressButton('Continue') },
  {
    name: 'waiting-toast',
    expectedText: 'Waiting for GPS',
    enterState: () => Promise.resolve(),
    toast: {
      getText: ({ tracks }) => tracks.recording.statuses.waiting,
      trigger: ({ app }, { tracks }) => app.pressButton(tracks.recording.showTrack),
    },
  },
  {
    name: 'empty-dialog',
    expectedText: 'Nothing recorded yet',
    enterState: ({ app }) => app.pressButton('Stop'),
  },
  {
    name: 'recording',
    expectedText: /^Recording$/,
    async enterState(context) {
      await context.app.pressButton('Cancel');
      await climbTrackLine(context);
    },
  },
  {
    name: 'signal-lost',
    expectedText: 'No usable GPS signal',
    async enterState(context) {
      const { clockOffsetMs } = await context.app.getPhoneState();
      await context.app.setPhoneState({ clockOffsetMs: clockOffsetMs + 3_600_000 });
      await lockAndUnlock(context);
    },
    toast: { getText: ({ tracks }) => tracks.recording.faultTitles.noFix, trigger: lockAndUnlock },
  },
  {
    name: 'location-denied',
    expectedText: 'Location off',
    enterState: ({ app }) => setPermissions(app, { foregroundLocation: 'denied' }),
  },
  {
    name: 'background-denied',
    expectedText: 'Recording only with the screen on',
    enterState: ({ app }) => setPermissions(app, { backgroundLocation: 'denied' }),
  },
  {
    name: 'notifications-denied',
    expectedText: 'Open settings',
    async enterState({ app }) {
      await setPermissions(app, { notifications: 'denied' });
      await app.pressButton(/^Recording only with the screen on/);
    },
  },
  {
    name: 'paused',
    expectedText: 'Paused',
    async enterState({ app }) {
      await app.pressButton('Close');
      await app.pressButton('Pause');
    },
  },
  { name: 'save-dialog', expectedText: 'Save track', enterState: ({ app }) => app.pressButton('Stop') },
  {
    name: 'discard-dialog',
    expectedText: 'Discard this track?',
    enterState: ({ app }) => app.pressButton('Discard track'),
  },
];

const SAVED_TRACK_STATES: Tour = [
  {
    name: 'list',
    expectedText: 'Tracks & plans',
    async enterState({ app }) {
      await app.pressButton('Cancel');
      await app.pressButton('Save');
    },
  },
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
    name: 'rename-dialog',
    expectedText: 'Rename',
    async enterState({ app, page }) {
      await app.pressButton('Rename');
      await page.getByRole('textbox', { name: 'Name' }).clear();
    },
  },
  {
    name: 'share-failed',
    expectedText: 'Average speed',
    async enterState({ app, page }) {
      await app.pressButton('Cancel');
      await scrollToText(page, 'Details');
      await page.evaluate(() => {
        window.preview.services.device.shareFile = () =>
          Promise.reject(new Error('Simulated failure of shareFile'));
      });
    },
    toast: {
      getText: ({ tracks }) => tracks.shareFailed,
      trigger: ({ app }, { common }) => app.pressButton(common.shareGpx),
    },
  },
  { name: 'on-map', expectedText: 'Search Iceland', enterState: ({ app }) => app.pressButton('Show on map') },
  {
    name: 'deleted',
    expectedText: 'It has been deleted',
    async enterState({ app, page }) {
      await app.openTab('Tracks');
      await page.getByRole('button', { name: /^More actions/ }).waitFor();
      await page.evaluate(() => window.preview.services.userDatabase.runStatement('DELETE FROM tracks'));
      await app.pressButton(/^Landmannalaug/);
    },
  },
  {
    name: 'saved-while-navigating',
    expectedText: /\d\skm/,
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.openTab('Map');
      await openPlannedRoute(app, [LANDMANNALAUGAR, HELLA], { vehicle: '4x4', allowFRoads: true });
      await moveAlongLine(app.page, { line: TRACK_LINE, speedMs: 2, durationS: 5 });
      await app.pressButton('Navigate');
    },
    toast: { getText: ({ tracks }) => tracks.recording.savedToast, trigger: recordAndSaveTrack },
  },
];

const DATABASE_FAILURE_STATES: Tour = [
  {
    name: 'write-failed',
    expectedText: 'The track cannot be saved',
    async enterState({ app, page }) {
      await page.evaluate(() => window.preview.services.navigator.endNavigation());
      await app.pressButton('Record');
      await page.getByRole('button', { name: 'Pause' }).waitFor();
      await simulateDatabaseFailure(page, 'runTransaction');
      await moveAlongLine(page, { line: TRACK_LINE, speedMs: 8, durationS: 2 });
    },
    toast: { getText: ({ tracks }) => tracks.recording.faultTitles.writeFailed, trigger: lockAndUnlock },
  },
  {
    name: 'failed',
    expectedText: 'Retry',
    async enterState({ app, page }) {
      await simulateDatabaseFailure(page, 'queryRows');
      await app.openTab('Tracks');
    },
  },
  {
    name: 'database-dialog',
    expectedText: 'saved by a newer version',
    async enterState({ app, page }) {
      await page.evaluate(() =>
        window.preview.services.userDatabase.runStatement('PRAGMA user_version = 999'),
      );
      await app.restart();
      await app.pressButton('Record');
    },
  },
  {
    name: 'loading',
    expectedText: 'Tracks & plans',
    isLoading: true,
    async enterState({ app, page }) {
      await app.restart();
      await page.evaluate(() => {
        window.preview.services.userDatabase.queryRows = () => new Promise<never>(() => {});
      });
      await app.openTab('Tracks');
      await waitForSpinner(page);
    },
  },
];

export const TRACKS_TOUR: Tour = [...RECORDING_STATES, ...SAVED_TRACK_STATES, ...DATABASE_FAILURE_STATES];
