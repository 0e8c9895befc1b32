import '@/test/native-mocks/phone-modules';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeMapView } from './NativeMapView';

const { nativeMethods, LogManager } = jest.requireMock('@maplibre/maplibre-react-native');
const [handleLog] = LogManager.onLog.mock.lastCall;
const CAMERA = { center: { lat: 64, lon: -19 }, zoom: 10, bearingDeg: 0, pitchDeg: 0 };
const VIEW_STATE = { center: [-19, 64], zoom: 10, bearing: 0, pitch: 0 };

function renderMap(props) {
  render(
    <NativeMapView
      mapStyle={{ version: 8 }}
      overlays={[]}
      initialView={CAMERA}
      accessibilityLabel="Map"
      {...props}
    />,
  );
  return screen.getByTestId('native-map');
}

beforeEach(() => jest.clearAllMocks());

test('defers a camera move until the style has loaded', () => {
  const ref = createRef();
  const map = renderMap({ ref });

  ref.current.moveCamera({ center: CAMERA.center, zoom: 13 });
  expect(nativeMethods.setStop).not.toHaveBeenCalled();
  fireEvent(map, 'didFinishLoadingStyle');

  expect(nativeMethods.setStop).toHaveBeenCalledWith(
    expect.objectContaining({ center: [-19, 64], zoom: 13 }),
  );
});

test.each([
  [false, true],
  [true, false],
])('a user interaction with animated %s has isGesture %s', (animated, expected) => {
  const onCameraChange = jest.fn();
  fireEvent(renderMap({ onCameraChange }), 'regionIsChanging', {
    nativeEvent: { ...VIEW_STATE, userInteraction: true, animated },
  });
  expect(onCameraChange).toHaveBeenCalledWith(CAMERA, expected);
});

test('reports the first pressable layer that has a feature', async () => {
  const onPress = jest.fn();
  const feature = { type: 'Feature', properties: { placeId: '7' } };
  nativeMethods.queryRenderedFeatures.mockResolvedValueOnce([]).mockResolvedValueOnce([feature]);

  fireEvent(renderMap({ onPress, pressableLayerIds: ['webcams', 'huts'] }), 'press', {
    nativeEvent: { lngLat: [-19, 64], point: [100, 200] },
  });

  await waitFor(() =>
    expect(onPress).toHaveBeenCalledWith({ point: CAMERA.center, target: { layerId: 'huts', feature } }),
  );
});

test('inserts overlay layers below their slot', () => {
  renderMap({
    overlays: [{ id: 'route', slot: 'slot-route', data: {}, layers: [{ id: 'route-line', type: 'line' }] }],
  });
  expect(screen.getByTestId('native-layer').props).toMatchObject({
    id: 'route-line',
    beforeId: 'slot-route',
  });
});

test.each([
  ['Failed to load tile 10/457/272=>10 for source base: invalid block type', 1],
  ['Error setting property: line-width', 0],
])('the log message "%s" reports %d errors', (message, expectedCount) => {
  const onError = jest.fn();
  renderMap({ onError });
  handleLog({ level: 'error', tag: 'Mbgl', message });
  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
