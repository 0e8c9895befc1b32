import { getSolarTheme } from './solar-theme';

const REYKJAVIK = { lat: 64.146, lon: -21.942 };
const ISAFJORDUR = { lat: 66.073, lon: -23.119 };

test.each([
  ['2027-06-21T23:30Z', 'day'],
  ['2027-06-22T01:30Z', 'night'],
  ['2027-12-21T09:00Z', 'night'],
  ['2027-12-21T13:00Z', 'day'],
])('in Reykjavík at %s it is %s', (time, expected) => {
  expect(getSolarTheme(Date.parse(time), REYKJAVIK)).toBe(expected);
});

test('stays day under the midnight sun', () => {
  expect(getSolarTheme(Date.parse('2027-06-22T01:35Z'), ISAFJORDUR)).toBe('day');
});

test('uses the centre of Iceland without a position', () => {
  expect(getSolarTheme(Date.parse('2027-01-08T18:00Z'), null)).toBe('night');
});
