import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { expect, test } from './support/fixtures';

test('acceptance 11: Emergency shows both coordinate formats and calls 112', async ({ app, page }) => {
  await app.launchWithMap({ phone: { position: { lat: 63.99333, lon: -19.061 } } });

  await app.pressButton('Emergency 112');
  await expect(page.getByText('63.99333, -19.06100')).toBeVisible();
  await expect(page.getByText('63° 59.600′ N, 19° 03.660′ W')).toBeVisible();
  await expect(page.getByText(/Nearest place: .*Landmannalaug/)).toBeVisible();
  await app.pressButton('Call 112');

  expect((await app.getPhoneState()).dialledNumber).toBe('112');
});

test('acceptance 12: with location denied, the map and search work and Emergency says so', async ({
  app,
  page,
}) => {
  await app.launchWithMap({
    phone: { permissions: { ...GRANTED_PERMISSIONS, foregroundLocation: 'denied' } },
  });

  await app.openPlace('Akureyri');
  await expect.poll(async () => (await app.getCamera()).center.lat).toBeCloseTo(65.68, 1);
  await app.pressButton('Emergency 112');

  await expect(page.getByText('Location off — enable in settings')).toBeVisible();
});
