import { createWarning, FIXTURE_TIME_MS } from '@/test/fakes/fake-conditions-client';
import { selectCurrentWarnings } from './weather-records';

test('warnings are ordered by level', () => {
  const warnings = (['yellow', 'red', 'orange'] as const).map((level) => createWarning({ level }));
  expect(selectCurrentWarnings(warnings, FIXTURE_TIME_MS).map(({ level }) => level)).toEqual([
    'red',
    'orange',
    'yellow',
  ]);
});

test('an expired warning is left out', () => {
  expect(selectCurrentWarnings([createWarning({ validToMs: FIXTURE_TIME_MS })], FIXTURE_TIME_MS)).toEqual([]);
});

test('a warning that has yet to begin is kept', () => {
  expect(selectCurrentWarnings([createWarning()], FIXTURE_TIME_MS - 1)).toHaveLength(1);
});

test('a warning without an end is kept', () => {
  expect(selectCurrentWarnings([createWarning({ validToMs: null })], FIXTURE_TIME_MS)).toHaveLength(1);
});
