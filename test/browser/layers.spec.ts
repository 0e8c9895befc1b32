import { MAP_FONTS } from '@/core/map-style/style-assets';
import { expect, test } from './support/fixtures';

test('the choices of the Layers sheet survive a restart', async ({ app, page }) => {
  await app.launchWithMap();
  await app.pressButton('Layers');
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByText('Contour lines').click();
  await page.getByRole('checkbox', { name: 'Waterfalls' }).click();

  await app.restart();
  await app.pressButton('Layers');

  await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Contour lines' })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Waterfalls' })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Huts' })).toBeChecked();
});

// A browser draws a label in a system font when its glyphs fail to load. A phone draws nothing.
test('labels are drawn with the glyphs of the installed map', async ({ app, page }) => {
  const glyphWarnings: string[] = [];
  page.on('console', (message) => {
    if (/glyph/i.test(message.text())) glyphWarnings.push(message.text());
  });
  await app.launch({ settings: { disclaimerAccepted: true } });
  const readPaths = await page.evaluateHandle(async () => {
    const { fileSystem, packages } = window.preview.services;
    const { readFile } = fileSystem;
    const paths: string[] = [];
    fileSystem.readFile = async (path, range) => {
      const bytes = await readFile(path, range);
      paths.push(path);
      return bytes;
    };
    await packages.startDownload('base');
    return paths;
  });
  await app.waitUntilMapIdle();

  await app.showMapAt({ lat: 63.99, lon: -19.06 }, 10);

  const expected = Object.values(MAP_FONTS).map((font) =>
    expect.stringContaining(`glyphs/${font}/0-255.pbf`),
  );
  await expect.poll(() => readPaths.jsonValue()).toEqual(expect.arrayContaining(expected));
  expect(glyphWarnings).toEqual([]);
});
