import { act, screen, userEvent } from '@testing-library/react-native';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { createEnvironmentWithMap } from '@/test/support/placeholder-map';
import { pressButton } from '@/test/support/press-button';
import { renderApp } from '@/test/support/render-app';
import { createTestAdapters } from '@/test/support/test-adapters';

jest.mock('./screens/TrailsScreen', () => ({
  TrailsScreen() {
    throw new Error('Injected render error');
  },
}));

jest.mock('@/components/layers/LayersSheet', () => ({
  LayersSheet() {
    throw new Error('Injected render error');
  },
}));

beforeAll(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

async function openCrashingTab(options) {
  const app = await renderApp({ settings: { hasInstalledMap: true }, ...options });
  await userEvent.press(await screen.findByLabelText('Trails'));
  await screen.findByText('Something went wrong');
  return app;
}

test('calls 112 from the recovery view of a crashed screen', async () => {
  const { phone } = await openCrashingTab();
  await userEvent.press(screen.getByRole('button', { name: 'Call 112' }));
  expect(phone.store.getState().dialledNumber).toBe('112');
});

test('keeps recording after a screen has crashed', async () => {
  const { phone, services } = await openCrashingTab({
    environment: createTestAdapters({ phone: { permissions: GRANTED_PERMISSIONS } }),
    prepareServices: ({ recorder }) => recorder.startRecording(),
  });

  await act(() => phone.emitFix({ lat: 64, lon: -19 }));

  expect(await services.userDatabase.queryRows('SELECT lat FROM journal_fixes')).toEqual([{ lat: 64 }]);
});

test('returns to the map when a crashed sheet is retried', async () => {
  await renderApp({ environment: await createEnvironmentWithMap() });
  await pressButton('Layers');

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Search Iceland' })).toBeOnTheScreen();
});
