import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from './support/fixtures';
import { driveWithScreenLocked, getGuidingState } from './support/locked-drive';
import { getPlannedRoute, searchWaypoint } from './support/planner-driver';
import { MAP_HOST, startRequestLog } from './support/request-log';

const EXPECTED_HOSTS = ['api.vedur.is', 'gagnaveita.vegagerdin.is', MAP_HOST, 'xmlweather.vedur.is'];

test('job: drive Reykjavík → Landmannalaugar → Kirkjubæjarklaustur with a closure on the way @every-map', async ({
  app,
  page,
  mapServer,
  providerServer,
}) => {
  const requestLog = startRequestLog({ page, mapServer, providerServer });
  await app.launchWithMap();

  await test.step('plan the trip, and look at its first ford', async () => {
    await app.pressButton('Route');
    await searchWaypoint(app, 'Choose a destination', 'Kirkjubæjarklaustur');
    await app.pressButton('Details');
    await searchWaypoint(app, 'Add via point', 'Landmannalaugar');
    await expect(page.getByText(/^The route stops .* short of Landmannalaugar$/)).toBeVisible();
    await page.getByRole('radio', { name: '4x4' }).click();
    await page.getByRole('switch', { name: 'Allow F-roads' }).click();
    await page
      .getByRole('button', { name: /^Ford.*from the start/ })
      .first()
      .click();
    await expect(page.getByRole('button', { name: 'Navigate' })).toBeInViewport();
  });

  await test.step('set off while recording, and be led around a road that closes ahead', async () => {
    const { segmentSpans } = await getPlannedRoute(app);
    const { segmentId } = segmentSpans.find(({ roadNumber }) => roadNumber === 'F225')!;
    await app.pressButton('Navigate');
    await app.pressButton('Record');
    await expect
      .poll(async () => (await app.getPhoneState()).notification?.title)
      .toBe('Recording your track');

    providerServer.configure({ closedSegmentIds: [segmentId] });
    await driveWithScreenLocked(app, 40_000);

    await expect(page.getByText(/^Road conditions ahead have changed/)).toBeVisible();
    const { route, stops } = (await getGuidingState(app)).trip;
    expect(route.segmentSpans.map((span) => span.segmentId)).not.toContain(segmentId);
    expect(stops.map(({ label }) => label)).toEqual(['Landmannalaugar', 'Kirkjubæjarklaustur']);
  });

  await test.step('cross the Highlands with no signal, and arrive', async () => {
    await requestLog.expectOnlyNationwideRequests();
    await app.setPhoneState({ networkType: 'none' });
    const { route } = (await getGuidingState(app)).trip;
    await driveWithScreenLocked(app, route.hazards[0]!.distanceFromStartM - 600);
    await expect(page.getByRole('alert')).toContainText(/Ford in 600\sm/);
    await expect(page.getByText('Next: Landmannalaugar')).toBeVisible();

    await driveWithScreenLocked(app, route.legs[0]!.distanceM + 5000);
    await expect(page.getByText('Next: Landmannalaugar')).toBeHidden();

    await driveWithScreenLocked(app, route.distanceM);
    await expect(page.getByText('You have arrived')).toBeVisible();
    await app.pressButton('Done');
  });

  await test.step('save the track of the whole drive', async () => {
    await app.pressButton('Stop');
    await page.getByRole('textbox', { name: 'Name' }).fill('Fjallabak');
    await app.pressButton('Save');
    await expect(page.getByRole('button', { name: /^Fjallabak.*\b2[5-9]\d\skm/ })).toBeVisible();
  });

  await requestLog.expectOnlyNationwideRequests();
  expect(requestLog.listHosts()).toEqual(EXPECTED_HOSTS);
});

test.describe('in winter', () => {
  test.use({ startTime: '2027-02-20T10:00:00Z' });

  test('job: plan a snowmobile day under a storm warning @national', async ({
    app,
    page,
    mapServer,
    providerServer,
  }) => {
    const requestLog = startRequestLog({ page, mapServer, providerServer });
    providerServer.configure({ scenario: 'winterStorm' });
    await app.launchWithMap();

    await test.step('read the warnings', async () => {
      await app.openTab('Conditions');
      await app.openTab('Weather');
      await expect(page.getByText('Northerly gale and snow')).toBeVisible();
    });

    await test.step('plan a ride over the snowed-in Kjölur road', async () => {
      await app.openTab('Map');
      await app.pressButton('Route');
      await searchWaypoint(app, 'Start: My position', 'Gullfoss');
      await searchWaypoint(app, 'Choose a destination', 'Hveravellir');
      await app.pressButton('Details');
      await page.getByRole('radio', { name: 'Snowmobile' }).click();
      await page.getByRole('switch', { name: 'Allow F-roads' }).click();
      await page.getByRole('switch', { name: 'Allow tracks' }).click();

      await expect(page.getByText('This route uses roads that are reported impassable')).toBeVisible();
      await expect(page.getByText(/^(Yellow|Orange) warning: /)).toBeVisible();
      await expect(page.getByText(/, if you leave now$/)).toBeVisible();
      expect((await getPlannedRoute(app)).durationS / 3600).toBeCloseTo(2.7, 0);
      await app.pressButton('Save plan');
      await app.pressButton('Save');
      await expect(page.getByText('Saved under Tracks & plans')).toBeVisible();
    });

    await test.step('open the plan two days later with no signal', async () => {
      const { clockOffsetMs } = await app.getPhoneState();
      await app.setPhoneState({ networkType: 'none', clockOffsetMs: clockOffsetMs + 2 * millisecondsInDay });
      await app.restart();
      await app.openTab('Tracks');
      await app.pressButton(/^Gullfoss → Hveravellir/);
      await app.pressButton('Open in planner');

      await expect(page.getByText('Old road data')).toBeInViewport();
      await expect(page.getByText('Current warnings are not known')).toBeVisible();
    });

    await requestLog.expectOnlyNationwideRequests();
    expect(requestLog.listHosts()).toEqual(EXPECTED_HOSTS);
  });
});
