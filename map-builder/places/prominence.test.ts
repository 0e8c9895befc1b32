import { createRecord } from '@/test/support/place-fixtures';
import { computeProminence } from './prominence';

test('a village with businesses outranks one with more addresses and few businesses', () => {
  const village = createRecord(0, { category: 'town', role: 'town', settlementRank: 'village' });
  expect(
    computeProminence(village, { popularityPoints: 0, townAddressCount: 200, townBusinessCount: 30 }),
  ).toBeGreaterThan(
    computeProminence(village, { popularityPoints: 0, townAddressCount: 400, townBusinessCount: 3 }),
  );
});
