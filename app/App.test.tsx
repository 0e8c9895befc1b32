import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@/test/support/render-app';

jest.mock('./screens/TrailsScreen', () => ({
  TrailsScreen() {
    throw new Error('Injected render error');
  },
}));

async function openCrashingTab(options) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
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
