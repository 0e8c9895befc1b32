import { parseDateRanges } from './date-ranges';

function includesDay(text: string, monthAndDay: string): boolean {
  const [month, day] = monthAndDay.split('-').map(Number);
  return (parseDateRanges(text)![month! - 1]! & (1 << (day! - 1))) !== 0;
}

test.each([
  ['Oct-Jun', ['10-01', '02-29', '06-30'], ['09-30', '07-01']],
  ['Sep 15-Jun 10', ['09-15', '06-10'], ['09-14', '06-11']],
  ['october 01 – MAY 31', ['10-01', '05-31'], ['06-01']],
  ['Oct 15-Apr', ['04-30'], ['10-14', '05-01']],
  ['Jul 1-5', ['07-01', '07-05'], ['07-06']],
  ['Jun 17', ['06-17'], ['06-16', '06-18']],
  ['Jan-Mar, Dec', ['03-31', '12-31'], ['11-30']],
])('%s includes %j but not %j', (text, includedDays, excludedDays) => {
  expect([...includedDays, ...excludedDays].filter((day) => includesDay(text, day))).toEqual(includedDays);
});

test.each([
  '',
  'winter',
  'Mo-Fr',
  '22:00-06:00',
  'Oct-',
  'Oct 32-Jun',
  '2021 Oct-2022 Jun',
  'Oct-Jun AND weight>2',
])('"%s" is not a yearly date range', (text) => {
  expect(parseDateRanges(text)).toBeNull();
});
