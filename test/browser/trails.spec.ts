import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const REYKJAVIK = { lat: 64.1355, lon: -21.8954 };

async function openTrail(app: AppDriver, regionName: string, trailName: string) {
  await app.openTab('Trails');
  await app.pressButton(new RegExp(`^${regionName}`));
  await app.page.getByRole('textbox').fill(trailName);
  await app.pressButton(new RegExp(`^${trailName}`));
}

test('acceptance 9: a trail shows its length, ascent, descent, time and profile @every-map', async ({
  app,
  page,
}) => {
  await app.launchWithMap();
  await app.setPhoneState({ networkType: 'none' });

  await openTrail(app, 'Highlands', 'Laugavegur');

  for (const name of [
    /^Length: [45]\d\.\d\skm$/,
    /^Ascent: [\d,]{3,}\sm$/,
    /^Descent: [\d,]{3,}\sm$/,
    /^Time: 1\d\sh/,
  ])
    await expect(page.getByRole('group', { name })).toBeVisible();
  const chart = page.getByRole('slider', { name: 'Elevation profile' });
  await chart.click();
  await expect(chart).toHaveAttribute('aria-valuetext', /m at 2\d\.\d\skm/);
});

test('a trail shown on the map says how far remains', async ({ app, page }) => {
  await app.launchWithMap();
  await openTrail(app, 'Highlands', 'Laugavegur');
  await app.pressButton('Show on map');

  const trailhead = await page.evaluate(async () => {
    const trailGuide = await window.preview.services.mapData.trailGuide.load();
    return (await trailGuide!.getTrail('laugavegur'))!.trailhead;
  });
  await app.setPhoneState({ position: trailhead });

  await expect(page.getByText(/4\d\.\d\skm to the end/)).toBeVisible();
});

test('Route to trailhead plans a route from the position', async ({ app, page }) => {
  await app.launchWithMap({ phone: { position: REYKJAVIK } });
  await openTrail(app, 'South Iceland', 'Fimmvörðuháls');

  await app.pressButton('Route to trailhead');

  await expect(page.getByText('Fimmvörðuháls (trailhead)').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Navigate' })).toBeEnabled();
});
