import '@/test/native-mocks/phone-modules';
import { act, render } from '@testing-library/react-native';
import { fileSystem } from '@/platform/file-system';
import { TerrainMapView } from './TerrainMapView';
import TerrainPage from './TerrainPage';

jest.mock('./TerrainPage', () => jest.fn(() => null));

function renderTerrainMap() {
  const onError = jest.fn();
  render(<TerrainMapView mapStyle={{ version: 8 }} overlays={[]} onError={onError} />);
  return { onError, pageProps: TerrainPage.mock.lastCall[0] };
}

afterEach(() => jest.useRealTimers());

test('serves a byte range of an installed file as base64', async () => {
  await fileSystem.writeFile('tiles', Uint8Array.of(0, 77, 97, 110, 0));
  const { pageProps } = renderTerrainMap();
  expect(
    await pageProps.readBase64({ uri: fileSystem.getUri('tiles'), range: { offset: 1, length: 3 } }),
  ).toBe('TWFu');
});

test('refuses a URI outside the storage directory', async () => {
  await expect(renderTerrainMap().pageProps.readBase64({ uri: 'file:///other/file' })).rejects.toThrow(
    'is outside',
  );
});

test('reports an error when the page does not load', () => {
  jest.useFakeTimers();
  const { onError } = renderTerrainMap();
  act(() => jest.runOnlyPendingTimers());
  expect(onError.mock.lastCall[0].message).toMatch('did not load');
});

test('reports an error when the WebView process ends', () => {
  const { onError, pageProps } = renderTerrainMap();
  pageProps.dom.onRenderProcessGone();
  expect(onError).toHaveBeenCalledTimes(1);
});
