import { formatDecimalDegrees, formatDegreesMinutes } from './format-coordinates';

test('formats decimal degrees to five places', () => {
  expect(formatDecimalDegrees({ lat: 64.135383, lon: -21.94 })).toBe('64.13538, -21.94000');
});

test('pads minutes to two digits', () => {
  expect(formatDegreesMinutes({ lat: 64.135383, lon: -21.940933 })).toBe('64° 08.123′ N, 21° 56.456′ W');
});

test('carries rounded minutes into the degrees', () => {
  expect(formatDegreesMinutes({ lat: 63.999999, lon: -18.999999 })).toBe('64° 00.000′ N, 19° 00.000′ W');
});

test('names the southern and eastern hemispheres', () => {
  expect(formatDegreesMinutes({ lat: -33.5, lon: 151.25 })).toBe('33° 30.000′ S, 151° 15.000′ E');
});
