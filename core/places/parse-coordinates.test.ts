import fc from 'fast-check';
import { formatDegreesMinutes, formatPositionText } from '@/core/geo/format-coordinates';
import { getDistanceM } from '@/core/geo/measure';
import { parseCoordinates } from './parse-coordinates';

const POINT = { lat: 63.99333, lon: -19.061 };
const COPY_TEXT = formatPositionText(POINT, ['GPS accuracy: ±5 m', 'Nearest place: Hekla. 29.5 km E']);

test.each([
  '63.99333, -19.06100',
  '63.99333,-19.061',
  '63.99333 −19.061',
  '63,99333, -19,06100',
  '63,99333 19,061',
  '63,99333,-19,061',
  '(63.99333; -19.061)',
  '-19.061, 63.99333',
  '63.99333° N, 19.061° W',
  '63.99333N19.061W',
  'n 63.99333 v 19.061',
  'W19.061 N63.99333',
  'Lat: 63.99333, Lon: -19.061',
  'N63°59.600 – W19°03.660',
  'N 63° 59,600′ V 019° 03,660′',
  '63°59.600 - 19°03.660',
  '63°59.600-19°03.660',
  '63 59.600 19 03.660',
  'N63 59.600 W19 03.660',
  `63°59'36.0"N 19°03'39.6"W`,
  '63º 59’ 36’’ N, 19º 3’ 39,6’’ V',
  '63 59 36 N 19 03 39.6 W',
  '6359.600,N,01903.660,W',
  '6359.600N 01903.660W',
  '6359.600, -1903.660',
  'N6359.600 W01903.660',
  '$GPGGA,123519.00,6359.6000,N,01903.6600,W,1,08,0.9,595.4,M,66.9,M,,*47',
  '$GPRMC,123519,A,6359.600,N,01903.660,W,022.4,084.4,230326,011.1,W*6A',
  '63,99333N 19,06100W',
  'geo:63.99333,-19.061?z=14',
  'https://maps.example/@63.99333,-19.061,15z',
  'https://maps.example/#map=15/63.99333/-19.061',
  'We are at 63.99333, -19.061, with 2 cars',
  COPY_TEXT,
  COPY_TEXT.replaceAll('\n', ' '),
  COPY_TEXT.replaceAll('\n', ''),
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(POINT.lat, 4),
    lon: expect.closeTo(POINT.lon, 4),
  });
});

test.each([
  '',
  'F208',
  '10-11',
  'Laugavegur 12, 101',
  '63,99333',
  '63.99333',
  '63°61.000 19°03.660',
  '163.9, -219.1',
])('finds no coordinates in %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('reads degrees, minutes and seconds without separators', () => {
  expect(parseCoordinates('640900N 0215700W')).toEqual({ lat: 64.15, lon: -21.95 });
});

test('a longitude marked as east stays east', () => {
  expect(parseCoordinates('64.1 N, 21.9 E')).toEqual({ lat: 64.1, lon: 21.9 });
});

test('formatted degrees and minutes parse back to the same point', () => {
  const point = fc.record({
    lat: fc.double({ min: 63, max: 67, noNaN: true }),
    lon: fc.double({ min: -25, max: -13, noNaN: true }),
  });
  fc.assert(
    fc.property(
      point,
      (expected) => getDistanceM(parseCoordinates(formatDegreesMinutes(expected))!, expected) < 2,
    ),
    { seed: 1 },
  );
});
