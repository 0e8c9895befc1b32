import type { Coordinate } from '@/core/geo/lat-lon';
import { DEFAULT_PHONE_INPUTS } from '@/dev/fakes/fake-phone';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { readDistanceKm, readSharedTrack } from './support/recording-driver';

const LANDMANNALAUGAR = { lat: 63.9906, lon: -19.0611 };
/** 390 m long, so that the walk ends there however long the test takes. */
const WALK: Coordinate[] = [
  [LANDMANNALAUGAR.lon, LANDMANNALAUGAR.lat],
  [LANDMANNALAUGAR.lon, 63.9871],
];
const EMPTY_LIST_TEXT = 'No tracks yet — tap Record on the map';

async function startRecording(app: AppDriver) {
  await app.launchWithMap({ phone: { position: LANDMANNALAUGAR } });
  await app.pressButton('Record');
  await expect(app.page.getByText('Recording', { exact: true })).toBeVisible();
}

/** Covers 78 m a minute. */
async function walkMinutes({ page }: AppDriver, minuteCount: number) {
  await page.evaluate(
    async ({ line, durationS }) => {
      const { movement } = window.preview;
      movement.followLine(line, { speedMs: 1.3 });
      await movement.advanceSeconds(durationS);
      movement.stopMoving();
    },
    { line: WALK, durationS: minuteCount * 60 },
  );
}

async function saveUnderName(app: AppDriver, name: string) {
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.pressButton('Save');
}

test('acceptance 6: recording continues under a notification while the screen is locked', async ({
  app,
  page,
}) => {
  await app.launchWithMap({
    phone: { position: LANDMANNALAUGAR, permissions: DEFAULT_PHONE_INPUTS.permissions },
  });
  await app.pressButton('Record');
  await app.pressButton('Continue');
  expect(await readDistanceKm(app)).toBe(0);

  await app.setPhoneState({ appState: 'background' });
  await walkMinutes(app, 5);
  expect((await app.getPhoneState()).notification?.title).toBe('Recording your track');
  await app.setPhoneState({ appState: 'active' });

  await expect.poll(() => readDistanceKm(app)).toBeCloseTo(0.4, 1);
  await expect(page.getByRole('group', { name: /^Duration: [5-9]:/ })).toBeVisible();
});

test('acceptance 7: a named track is shared as GPX with the same point count', async ({ app, page }) => {
  await startRecording(app);
  await walkMinutes(app, 1);

  await app.pressButton('Stop');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(/Landmannalaug/);
  await saveUnderName(app, 'Þórsmörk & <Básar>');
  await page.getByText('Þórsmörk & <Básar>').click();
  await app.pressButton('Share GPX');

  const gpx = await readSharedTrack(app);
  expect(gpx.name).toBe('Þórsmörk & <Básar>');
  expect(gpx.pointCount).toBeGreaterThan(8);
  await expect(page.getByText('Track points').locator('../..')).toHaveText(`Track points${gpx.pointCount}`);
});

test('acceptance 8: a deleted track stays gone after a restart', async ({ app, page }) => {
  await startRecording(app);
  await app.pressButton('Stop');
  await saveUnderName(app, 'Bláhnjúkur');
  await expect(page.getByText('Bláhnjúkur')).toBeVisible();
  await app.restart();
  await app.openTab('Tracks');

  await app.pressButton('More actions: Bláhnjúkur');
  await app.pressButton('Delete');
  await expect(page.getByText('Delete this track?')).toBeVisible();
  await app.pressButton('Delete');

  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
  await app.restart();
  await app.openTab('Tracks');
  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
});

test('an open track continues after the app is killed', async ({ app, page }) => {
  await startRecording(app);
  await walkMinutes(app, 1);
  await expect.poll(() => readDistanceKm(app)).toBeGreaterThanOrEqual(0.07);

  await app.restart();

  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
  expect(await readDistanceKm(app)).toBeGreaterThanOrEqual(0.07);
});
