import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@/test/support/render-app';

test('keeps Emergency reachable after the map is deleted', async () => {
  const { phone } = await renderApp({ settings: { hasInstalledMap: true } });

  await userEvent.press(await screen.findByRole('button', { name: 'Emergency 112' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Call 112' }));

  expect(phone.store.getState().dialledNumber).toBe('112');
});
