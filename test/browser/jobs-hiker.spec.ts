import { getProfileElevationM } from '@/core/elevation/elevation-profile';
import { toCoordinate, toLatLon } from '@/core/geo/lat-lon';
import { measureLine } from '@/core/geo/measured-line';
import { simplifyLine } from '@/core/geo/simplify-line';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { readDistanceKm, readSharedTrack } from './support/recording-driver';
import { MAP_HOST, startRequestLog } from './support/request-log';

const LANDMANNALAUGAR = { lat: 63.9906, lon: -19.0608 };
const HRAFNTINNUSKER = { lat: 63.93331, lon: -19.16802 };
const WALKING_SPEED_MS = 1;
/** Leaves a few hundred fixes, which still follow the trail's bends. */
const FIX_TOLERANCE_M = 8;

test.use({ startTime: '2027-07-20T08:00:00Z' });

async function listLaugavegurSteps({ page }: AppDriver) {
  const { geometry, profile } = await page.evaluate(async () => {
    const trailGuide = await window.preview.services.mapData.trailGuide.load();
    return (await trailGuide!.getTrail('laugavegur'))!;
  });
  const positions = simplifyLine(geometry.map(toLatLon), FIX_TOLERANCE_M);
  const { distancesM, distanceM } = measureLine(positions.map(toCoordinate));
  return positions.map((position, index) => ({
    position,
    distanceFromStartM: distancesM[index]!,
    altitudeM: getProfileElevationM({ ...profile, distanceM }, distancesM[index]!),
    durationS: Math.ceil((distancesM[index]! - (distancesM[index - 1] ?? 0)) / WALKING_SPEED_MS),
  }));
}

async function walkWithScreenLocked(app: AppDriver, steps: Awaited<ReturnType<typeof listLaugavegurSteps>>) {
  await expect(app.page.getByText('Recording', { exact: true })).toBeVisible();
  await app.setPhoneState({ appState: 'background' });
  await expect
    .poll(() => app.getPhoneState())
    .toMatchObject({ positionWatchCount: 0, notification: { title: 'Recording your track' } });
  await app.page.evaluate(async (walkSteps) => {
    const { phone } = window.preview;
    for (const { position, altitudeM, durationS } of walkSteps) {
      const clockOffsetMs = phone.store.getState().clockOffsetMs + durationS * 1000;
      phone.store.setState({ position, altitudeM, clockOffsetMs });
      await phone.emitFix(position);
    }
  }, steps);
  await app.setPhoneState({ appState: 'active' });
}

test('job: walk and record Laugavegur and share it @national', async ({
  app,
  page,
  mapServer,
  providerServer,
}) => {
  const requestLog = startRequestLog({ page, mapServer, providerServer });

  await test.step('install the map', async () => {
    await app.launch({ phone: { position: LANDMANNALAUGAR, altitudeM: 580 } });
    await page.getByRole('checkbox', { name: 'I understand' }).click();
    await app.pressButton('Download');
    await expect(page.getByRole('tab', { name: 'Trails' })).toBeVisible({ timeout: 120_000 });
    // A signal for the whole walk, so that any request is really sent.
    await app.setPhoneState({ networkType: 'cellular' });
  });

  await test.step('find the trail and start recording', async () => {
    await app.openTab('Trails');
    await app.pressButton(/^Highlands/);
    await page.getByRole('textbox').fill('laugav');
    await app.pressButton(/^Laugavegur/);
    await expect(page.getByRole('group', { name: /^Length: 5[2-6]\.\d\skm$/ })).toBeVisible();
    await app.pressButton('Show on map');
    await app.pressButton('Record');
    await app.pressButton('Continue');
    await expect(page.getByText(/^5\d\.\d\skm to the end$/)).toBeVisible();
  });

  const steps = await listLaugavegurSteps(app);
  const alftavatnIndex = steps.findIndex(({ distanceFromStartM }) => distanceFromStartM > 20_500);

  await test.step('walk to Álftavatn, and check the weather there', async () => {
    await walkWithScreenLocked(app, steps.slice(0, alftavatnIndex));
    await expect(page.getByText(/^3\d\.\d\skm to the end$/)).toBeVisible();
    await app.pressButton('Pause');
    await app.pressButton('Weather');
    await expect(page.getByText(/^Updated /).first()).toBeVisible();
    await app.openTab('Map');
  });

  await test.step('walk on to Þórsmörk the next morning', async () => {
    await app.setPhoneState({ clockOffsetMs: Date.parse('2027-07-21T08:00:00Z') - Date.now() });
    await app.pressButton('Resume');
    await walkWithScreenLocked(app, steps.slice(alftavatnIndex));
    await expect(page.getByText('You are at the end')).toBeVisible();
    await expect.poll(() => readDistanceKm(app)).toBeGreaterThan(50);
    await expect(page.getByRole('group', { name: /^Duration: 14:/ })).toBeVisible();
  });

  await test.step('save and share the track', async () => {
    await app.pressButton('Stop');
    await app.pressButton('Save');
    await page.getByText('Landmannalaugar – Þórsmörk').click();
    await expect(page.getByRole('group', { name: /^Distance: 5[1-3]\.\d\skm$/ })).toBeVisible();
    await expect(page.getByRole('group', { name: /^Ascent: 1,[1-4]\d\d\sm$/ })).toBeVisible();
    await app.pressButton('Share GPX');
    const track = await readSharedTrack(app);
    expect(track).toMatchObject({ name: 'Landmannalaugar – Þórsmörk', segmentCount: 2 });
    await expect(page.getByText('Track points').locator('../..')).toHaveText(
      `Track points${track.pointCount}`,
    );
  });

  await requestLog.expectOnlyNationwideRequests();
  expect(requestLog.listHosts()).toEqual(expect.arrayContaining([MAP_HOST, 'api.vedur.is']));
});

test('job: call for help with no map installed @national', async ({
  app,
  page,
  mapServer,
  providerServer,
}) => {
  const requestLog = startRequestLog({ page, mapServer, providerServer });
  await app.launch({ phone: { position: null, networkType: 'cellular' } });

  await test.step('call before the first fix', async () => {
    await app.pressButton('Emergency 112');
    await expect(page.getByText('Finding your position')).toBeVisible();
    await app.pressButton('Call 112');
    expect((await app.getPhoneState()).dialledNumber).toBe('112');
  });

  await test.step('return from the dialler and read out the position', async () => {
    await app.setPhoneState({ appState: 'background' });
    await app.setPhoneState({
      appState: 'active',
      position: HRAFNTINNUSKER,
      accuracyM: 800,
      altitudeM: null,
    });
    await expect(page.getByText(/This position is approximate/)).toBeVisible();
    await app.setPhoneState({ accuracyM: 5, altitudeM: 1030 });
    await expect(page.getByRole('group', { name: /^Accuracy: ±5\sm$/ })).toBeVisible();
    await expect(page.getByText('63° 55.999′ N, 19° 10.081′ W')).toBeVisible();
    await expect(page.getByText('63.93331, -19.16802')).toBeVisible();
  });

  await test.step('copy the position for a text message', async () => {
    await app.pressButton('Copy');
    expect((await app.getPhoneState()).clipboardText).toContain('63.93331, -19.16802');
  });

  await requestLog.expectOnlyNationwideRequests();
  expect(requestLog.listHosts()).toEqual([MAP_HOST]);
});
