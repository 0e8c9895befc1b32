import { createConditionsClient } from '@/core/conditions/providers/conditions-client';
import { ROAD_STATUS_ORDER } from '@/core/conditions/road-records';
import { SAMPLE_MAP } from '@/dev/paths';
import { createTestAdapters } from '@/test/support/test-adapters';
import { startMockProviderServer, type MockProviderServer } from '.';
import type { ProviderConfiguration } from './configuration';
import { loadSegments } from './sites';

let server: MockProviderServer;

async function startClient(configuration: Partial<ProviderConfiguration>) {
  server = await startMockProviderServer({ sourcesDirectory: SAMPLE_MAP.sourcesDirectory });
  server.configure(configuration);
  return createConditionsClient(createTestAdapters({ serverUrl: server.url }).adapters.http);
}

afterEach(() => server.close());

test('in summer, only the configured segments are closed', async () => {
  const [{ segmentId }] = await loadSegments(SAMPLE_MAP.sourcesDirectory);
  const { rows } = await (await startClient({ closedSegmentIds: [segmentId] })).fetchRoadReports();
  expect(rows.filter(({ status }) => status === 'closed')).toMatchObject([{ segmentId }]);
});

test('the winter storm has roads of every status', async () => {
  const { rows } = await (await startClient({ scenario: 'winterStorm' })).fetchRoadReports();
  expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(ROAD_STATUS_ORDER));
});

test('the serverError switch answers with status 500', async () => {
  const client = await startClient({ failure: 'serverError' });
  await expect(client.fetchStations()).rejects.toMatchObject({ httpStatus: 500 });
});

test('the empty switch answers with a forecast document without stations', async () => {
  const client = await startClient({ failure: 'empty' });
  expect((await client.fetchForecasts(['1001'])).rows).toEqual([]);
});

test('the timeout switch leaves a request unanswered', async () => {
  await startClient({ failure: 'timeout' });
  const url = `${server.url}/api.vedur.is/cap/capbroker/active/detailed/all`;
  await expect(fetch(url, { signal: AbortSignal.timeout(300) })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
