import { getDistanceM } from '@/core/geo/measure';
import { expect, test } from './support/fixtures';

const LANDMANNALAUGAR = { lat: 63.991, lon: -19.061 };

test('acceptance 2: offline, a search for Landmannalaugar centres the map on it @every-map', async ({
  app,
  page,
  mapServer,
}) => {
  await app.launchWithMap();
  await app.setPhoneState({ networkType: 'none' });
  await mapServer.close();
  const requestUrls: URL[] = [];
  page.context().on('request', (request) => requestUrls.push(new URL(request.url())));
  await app.restart();

  await app.openPlace('Landmannalaugar');

  await expect(page.getByRole('heading', { name: 'Landmannalaugar' })).toBeVisible();
  await expect
    .poll(async () => getDistanceM((await app.getCamera()).center, LANDMANNALAUGAR))
    .toBeLessThan(300);
  await app.waitUntilMapIdle();
  // The preview's own origin serves only the app's code, fonts and icons.
  const previewOrigin = new URL(page.url()).origin;
  const mapRequestUrls = requestUrls.filter(
    ({ protocol, origin, pathname }) =>
      protocol.startsWith('http') &&
      (origin !== previewOrigin || /\.(pmtiles|pbf|webp|sqlite)$|sprite|catalog/.test(pathname)),
  );
  expect(mapRequestUrls.map(String)).toEqual([]);
});

test('copied coordinates of a dropped point lead back to it', async ({ app, page }) => {
  await app.launchWithMap();
  await app.showMapAt(LANDMANNALAUGAR, 12);
  await app.longPressMap({ x: 200, y: 300 });
  await expect(page.getByText('Nearest place')).toBeVisible();
  await app.pressButton('Copy coordinates');
  const { clipboardText } = await app.getPhoneState();
  const [decimalDegrees] = clipboardText.split('\n');
  await app.pressButton('Close');

  await app.pressButton('Search Iceland');
  await page.getByRole('textbox').fill(clipboardText);
  await page.getByRole('button', { name: decimalDegrees }).click();

  await expect(page.getByRole('heading', { name: 'Dropped point' })).toBeVisible();
  await expect(page.getByText(decimalDegrees)).toBeVisible();
});
