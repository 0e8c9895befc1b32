import { toNativeLayer } from './native-layer';

test('wraps a numeric icon-padding in an array', () => {
  const { layout } = toNativeLayer({ type: 'symbol', layout: { 'icon-padding': 0, 'text-padding': 8 } });
  expect(layout).toEqual({ 'icon-padding': [0], 'text-padding': 8 });
});

test('rewrites a nested product of three factors as binary products', () => {
  const opacity = ['step', ['zoom'], ['*', 0.5, ['get', 'coverage'], 0.8], 10, 0];
  const { paint } = toNativeLayer({ type: 'circle', paint: { 'circle-opacity': opacity } });
  expect(paint['circle-opacity']).toEqual([
    'step',
    ['zoom'],
    ['*', 0.5, ['*', ['get', 'coverage'], 0.8]],
    10,
    0,
  ]);
});
