import { createFormatter } from './formatter';

const english = createFormatter('en');
const icelandic = createFormatter('is');
const MINUTE_MS = 60_000;

function replaceNoBreakSpaces(text) {
  return text.replaceAll('\u00A0', ' ');
}

test.each([
  [42, '42 m'],
  [846, '850 m'],
  [999, '1.0 km'],
  [12_440, '12.4 km'],
  [1_322_000, '1,322 km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(replaceNoBreakSpaces(english.formatDistance(distanceM))).toBe(expected);
});

test.each([
  [10, '1 min'],
  [3590, '1 h'],
  [12_000, '3 h 20 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(replaceNoBreakSpaces(english.formatDuration(durationS))).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [2_840_000, '2.8 MB'],
  [560e6, '560 MB'],
  [3.4e9, '3.4 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(replaceNoBreakSpaces(english.formatBytes(sizeBytes))).toBe(expected);
});

test('uses Icelandic separators', () => {
  expect(icelandic.formatNumber(1682.5, 1)).toBe('1.682,5');
});

test('omits the sign of a value that rounds to zero', () => {
  expect(english.formatNumber(-0.2)).toBe('0');
});

test('formats a time in UTC with an Icelandic date', () => {
  expect(icelandic.formatDateTime(Date.parse('2026-11-20T09:20:00-05:00'))).toBe('14:20, 20. nóv. 2026');
});

test.each([
  [11, 'fyrir 11 mínútum'],
  [21, 'fyrir 21 mínútu'],
  [72 * 60, 'fyrir 3 dögum'],
])('declines an age of %d minutes as %s', (minuteCount, expected) => {
  expect(icelandic.formatAge(0, minuteCount * MINUTE_MS)).toBe(expected);
});
