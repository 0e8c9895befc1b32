import { expect, test } from './support/fixtures';
import {
  AKUREYRI,
  getPlannedRoute,
  HELLA,
  LANDMANNALAUGAR,
  openPlannedRoute,
  searchWaypoint,
} from './support/planner-driver';

const F_ROAD_DISTANCE = /^F-road \d/;

test('acceptance 3: allowing F-roads gives a 4x4 a shorter route with its fords listed @every-map', async ({
  app,
  page,
}) => {
  await app.launchWithMap();
  await app.setPhoneState({ networkType: 'none' });
  await app.pressButton('Route');
  await searchWaypoint(app, 'Start: My position', 'Hella');
  await searchWaypoint(app, 'Choose a destination', 'Akureyri');
  await app.pressButton('Details');
  await page.getByRole('radio', { name: '4x4' }).click();
  const mainRoadRoute = await getPlannedRoute(app);
  await expect(page.getByText(/^Road \d/)).toBeVisible();
  await expect(page.getByText(F_ROAD_DISTANCE)).toHaveCount(0);

  await page.getByRole('switch', { name: 'Allow F-roads' }).click();

  await expect(page.getByText(F_ROAD_DISTANCE)).toBeVisible();
  await expect(page.getByText(/^Highlands: .*km shorter/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ford.*from the start/ }).first()).toBeVisible();
  expect((await getPlannedRoute(app)).distanceM).toBeLessThan(mainRoadRoute.distanceM);
});

test('acceptance 4: a car uses no F-road with the toggle on, and is told so', async ({ app, page }) => {
  await app.launchWithMap();
  await openPlannedRoute(app, [HELLA, AKUREYRI], { vehicle: 'car' });
  await app.pressButton('Details');

  await page.getByRole('switch', { name: 'Allow F-roads' }).click();

  await expect(page.getByText('F-roads are not for cars')).toBeVisible();
  await expect(page.getByText(/^Road \d/)).toBeVisible();
  await expect(page.getByText(F_ROAD_DISTANCE)).toHaveCount(0);
});

test('acceptance 5: a cached closure on the route is red, with a warning in the plan @every-map', async ({
  app,
  page,
  providerServer,
}) => {
  const options = { vehicle: '4x4', allowFRoads: true } as const;
  await app.launchWithMap();
  let route = await openPlannedRoute(app, [HELLA, LANDMANNALAUGAR], options);
  // The router avoids a closure while it can, so the approaches are closed one after another.
  const closedSegmentIds: string[] = [];
  await expect(async () => {
    closedSegmentIds.push(route.segmentSpans.at(-1)!.segmentId);
    providerServer.configure({ closedSegmentIds });
    await page.evaluate(() => window.preview.services.conditions.refresh('roads'));
    route = await getPlannedRoute(app);
    expect(route.warnings).toContainEqual({ type: 'closedSection' });
  }).toPass();

  await app.setPhoneState({ networkType: 'none' });
  await app.restart();
  await openPlannedRoute(app, [HELLA, LANDMANNALAUGAR], options);

  await expect(page.getByText('Part of this route is closed or impassable')).toBeVisible();
  await expect(page.getByText(/^Closed(:|$)/).first()).toHaveCSS('color', 'rgb(190, 34, 34)');
  const overlay = await page.evaluate(() =>
    window.preview.services.mapController.store.getState().overlays.find(({ id }) => id === 'route')!,
  );
  expect(overlay.data.features.map(({ properties }) => properties?.kind)).toContain('closed');
  expect(overlay.layers.find(({ id }) => id === 'route-closed')?.paint).toMatchObject({
    'line-color': '#BE2222',
  });
});

test('a plan shows its ascent with the Detailed map, and a dash after it is deleted', async ({
  app,
  page,
}) => {
  await app.launchWithMap({ packageIds: ['base', 'detailed'] });
  await openPlannedRoute(app, [HELLA, AKUREYRI]);
  await expect(page.getByRole('group', { name: /^Ascent: [\d,]{3,}\sm$/ })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Elevation profile' })).toBeVisible();

  await page.evaluate(() => window.preview.services.packages.deletePackage('detailed'));

  await expect(page.getByRole('group', { name: 'Ascent: —' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Descent: —' })).toBeVisible();
});

test('a saved plan is checked again against a new closure when it is opened', async ({
  app,
  page,
  providerServer,
}) => {
  await app.launchWithMap();
  const { segmentSpans } = await openPlannedRoute(app, [HELLA, AKUREYRI]);
  await app.pressButton('Details');
  await app.pressButton('Save plan');
  await app.pressButton('Save');
  await expect(page.getByText('Saved under Tracks & plans')).toBeVisible();
  providerServer.configure({
    closedSegmentIds: [segmentSpans[Math.floor(segmentSpans.length / 2)]!.segmentId],
  });
  await page.evaluate(() => window.preview.services.conditions.refresh('roads'));

  await app.openTab('Tracks');
  await app.pressButton(/^Hella → Akureyri/);
  await app.pressButton('Open in planner');

  await expect(page.getByText(/^Checked again: the route has changed/)).toBeVisible();
  await expect(page.getByText(/^The usual way is closed or impassable: /)).toBeVisible();
});
