import '@/test/native-mocks/phone-modules';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { SAMPLE_MAP } from '@/dev/paths';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

function getHostFilePath(url) {
  return join(SAMPLE_MAP.hostDirectory, url.replace('https://maps.example/', ''));
}

test('the phone entry goes from first launch to a search result on the map', async () => {
  fetch.mockImplementation(async (url) =>
    url.startsWith('https://maps.example/')
      ? new Response(readFileSync(getHostFilePath(url)))
      : new Response('', { status: 503 }),
  );
  File.createDownloadTask.mockImplementation((url, destination) => ({
    downloadAsync: async () => copyFileSync(getHostFilePath(url), destination.path),
    release() {},
  }));
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'I understand' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Download' }));
  fireEvent(await screen.findByTestId('native-map'), 'didFinishLoadingStyle');
  await userEvent.press(screen.getByRole('button', { name: 'Search Iceland' }));
  await userEvent.type(await screen.findByPlaceholderText(/./), 'Landmannalaugar');
  await userEvent.press((await screen.findAllByRole('button', { name: /^Landmannalaugar/ }))[0]);

  const { setStop } = jest.requireMock('@maplibre/maplibre-react-native').nativeMethods;
  await waitFor(() =>
    expect(setStop.mock.lastCall[0].center).toEqual([expect.closeTo(-19.06, 1), expect.closeTo(63.99, 1)]),
  );
});
