import { act, screen, userEvent } from '@testing-library/react-native';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { renderApp } from '@/test/support/render-app';
import { createTestAdapters } from '@/test/support/test-adapters';

const POINT = { lat: 63.99333, lon: -19.061 };

async function openEmergency(environment = createTestAdapters()) {
  const app = await renderApp({ environment, settings: { hasInstalledMap: true } });
  await userEvent.press(await screen.findByRole('button', { name: 'Emergency 112' }));
  return app;
}

test('calls 112 with no map and no fix', async () => {
  const { phone } = await openEmergency();
  await userEvent.press(screen.getByRole('button', { name: 'Call 112' }));
  expect(phone.store.getState().dialledNumber).toBe('112');
});

test('shows an old fix with its age', async () => {
  const { phone } = await openEmergency();
  await act(() => phone.emitFix({ ...POINT, timeMs: Date.now() - 20.5 * 60_000 }));
  expect(screen.getByLabelText('GPS fix: 20 minutes ago')).toBeOnTheScreen();
});

test('shows an inaccurate fix with its accuracy', async () => {
  const { phone } = await openEmergency();
  await act(() => phone.emitFix({ ...POINT, accuracyM: 800 }));
  expect(screen.getByLabelText('Accuracy: ±800 m')).toBeOnTheScreen();
});

test('shows the fix of an approximate-only permission, and how to make it precise', async () => {
  const permissions = { ...GRANTED_PERMISSIONS, foregroundLocation: 'approximate' } as const;
  const { phone } = await openEmergency(createTestAdapters({ phone: { permissions } }));

  await act(() => phone.emitFix({ ...POINT, accuracyM: 2000 }));

  expect(screen.getByText(/63\.99333/)).toBeOnTheScreen();
  expect(screen.getByText('Precise location off — enable in settings')).toBeOnTheScreen();
});

test('copies both coordinate formats', async () => {
  const { phone } = await openEmergency();
  await act(() => phone.emitFix(POINT));
  await userEvent.press(screen.getByRole('button', { name: 'Copy' }));
  expect(phone.store.getState().clipboardText).toMatch('63.99333, -19.06100\n63° 59.600′ N, 19° 03.660′ W');
});

test('says how to call when the dialler does not open', async () => {
  const { services } = await openEmergency();
  jest.spyOn(services.device, 'openDialler').mockRejectedValue(new Error('No activity handles tel:'));
  await userEvent.press(screen.getByRole('button', { name: 'Call 112' }));
  expect(await screen.findByText(/Dial 112 on your phone/)).toBeOnTheScreen();
});
