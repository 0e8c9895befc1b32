import type { Page } from '@playwright/test';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const UPDATED_LABEL = /^Updated \d\d:\d\d, 20 Jul 2027$/;
const OFFLINE_LABEL = /^Offline — data from \d\d:\d\d, 20 Jul 2027$/;

/** Inactive tabs and screens stay mounted, and only the accessibility tree leaves them out. */
function getShownText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).first();
}

async function refreshTab(app: AppDriver, tabName: string) {
  await app.openTab(tabName);
  await app.pressButton('Refresh');
  await expect(app.page.getByRole('button', { name: 'Refresh' })).toBeEnabled({ timeout: 120_000 });
}

test('acceptance 10: Conditions shows earlier data with its time in airplane mode', async ({
  app,
  page,
  providerServer,
}) => {
  providerServer.configure({ scenario: 'winterStorm' });
  await app.launchWithMap();
  await app.openTab('Conditions');
  for (const tabName of ['Roads', 'Webcams', 'Weather']) {
    await refreshTab(app, tabName);
    await expect(getShownText(page, UPDATED_LABEL)).toBeVisible();
  }

  await app.setPhoneState({ networkType: 'none' });
  await providerServer.close();
  await app.restart();
  await app.openTab('Conditions');

  await expect(getShownText(page, OFFLINE_LABEL)).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Closed · \d+$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Refresh' })).toBeDisabled();
  await expect(page.getByText('Refresh is off until you are back online.')).toBeVisible();

  await app.openTab('Webcams');
  await expect(getShownText(page, OFFLINE_LABEL)).toBeVisible();
  await expect(
    page
      .getByRole('button', { name: /^Reykjavík/ })
      .first()
      .locator('img'),
  ).toHaveJSProperty('naturalWidth', 640);

  await app.openTab('Weather');
  await expect(getShownText(page, OFFLINE_LABEL)).toBeVisible();
  await expect(getShownText(page, /^(Red|Orange|Yellow) warning$/)).toHaveText('Red warning');
  // The browser is set to New York, and the observation's time has no zone.
  await expect(page.getByRole('button', { name: /gusts .* 12:00$/ }).first()).toBeVisible();

  await app.openTab('Weather map');
  await expect(getShownText(page, OFFLINE_LABEL)).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Forecast time' });
  await slider.dragTo(slider, {
    sourcePosition: { x: 11, y: 15 },
    targetPosition: { x: 90, y: 15 },
    steps: 4,
  });
  await expect(slider).toHaveAttribute('aria-valuetext', /^Wed 21 Jul/);
  await app.waitUntilMapIdle();
});

test('a road found in the list opens on the map with its status', async ({ app, page }) => {
  await app.launchWithMap();
  await app.openTab('Conditions');

  await page.getByRole('textbox', { name: 'Road number or name' }).fill('f 88');
  await expect(page.getByRole('checkbox', { name: /^Open/ })).toBeHidden();
  await page
    .getByRole('button', { name: /Mountain vehicles F88$/ })
    .first()
    .click();

  await expect(page.getByRole('tab', { name: 'Map', exact: true })).toHaveAttribute('aria-selected', 'true');
  await expect(getShownText(page, 'No winter service')).toBeVisible();
  await expect.poll(async () => (await app.getCamera())?.center.lon).toBeCloseTo(-16.2, 0);
});
