import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install downloads the Base map to 100 % and shows it @every-map', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByText('On Wi-Fi')).toBeVisible();
  // The bar can be at 100 % for less than a polling interval.
  const percentages = await page.evaluateHandle(() => {
    const values: string[] = [];
    new MutationObserver(() => {
      const value = document.querySelector('[role=progressbar][aria-label="Base map"]')?.ariaValueNow;
      if (value) values.push(value);
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
    return values;
  });

  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await app.pressButton('Download');

  await app.waitUntilMapIdle();
  expect((await percentages.jsonValue()).at(-1)).toBe('100');
});

test('a download that is paused, resumed and then killed completes after a restart', async ({
  app,
  page,
  mapServer,
}) => {
  mapServer.setFault('slow');
  await app.launch({ settings: { disclaimerAccepted: true } });
  await app.pressButton('Download');
  await expect(page.getByRole('progressbar', { name: 'Base map' })).not.toHaveAttribute('aria-valuenow', '0');
  await app.pressButton('Pause');
  await app.pressButton('Resume');
  await expect(page.getByText(/\/s · .* left/)).toBeVisible();

  mapServer.setFault('none');
  await app.restart();

  await app.waitUntilMapIdle();
});

test('the Detailed map installs behind the pill, asks about mobile data, and can be deleted', async ({
  app,
  page,
  mapServer,
}) => {
  const card = page.getByRole('group', { name: 'Detailed map' });
  await app.launchWithMap();
  await app.openTab('Settings');
  await app.pressButton(/Map storage/);
  mapServer.setFault('stall');
  await card.getByRole('button', { name: 'Download' }).click();
  await app.pressButton('Back');
  await app.openTab('Map');
  await expect(page.getByText('Detailed map · Downloading')).toBeVisible();

  await app.setPhoneState({ networkType: 'cellular' });
  mapServer.setFault('none');
  await app.pressButton(/Continue on mobile data\?/);
  await app.pressButton('Use mobile data');
  await expect(card.getByText('Installed', { exact: true })).toBeVisible();

  await card.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(card.getByText('Not installed')).toBeVisible();
});
