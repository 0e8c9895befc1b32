import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  createRoadNotice,
  createRoadReport,
  createStationForecast,
  FIXTURE_TIME_MS,
} from '@/test/fakes/fake-conditions-client';
import { createConditionsEnvironment } from '@/test/support/conditions-environment';
import { AUTO_RETRY_DELAY_MS, REFRESH_LOCK_MS } from './feed';
import { ProviderError } from './providers/provider-error';

describe('cache', () => {
  test('has no road statuses before the first fetch', async () => {
    const { service } = await createConditionsEnvironment();
    await service.restoreState();
    expect(service.roadStatuses.getState()).toBeNull();
  });

  test('restores road statuses after a restart', async () => {
    const { service, createService } = await createConditionsEnvironment();
    await service.refresh('roads');

    const restarted = createService();
    await restarted.restoreState();

    expect(restarted.roadStatuses.getState()?.get('200')?.status).toBe('closed');
  });

  test('reads only the road feeds at start-up', async () => {
    const { service, adapters } = await createConditionsEnvironment();
    const getItem = jest.spyOn(adapters.keyValueStore, 'getItem');
    await service.restoreState();
    expect(getItem.mock.calls).toEqual([['conditions.roadReports'], ['conditions.roadNotices']]);
  });

  test('treats a corrupt entry as no data', async () => {
    const { service, adapters } = await createConditionsEnvironment();
    await adapters.keyValueStore.setItem('conditions.roadReports', '{"version":1,"snap');
    await service.restoreState();
    expect(service.store.getState().roadReports).toMatchObject({ isLoaded: true, snapshot: null });
  });

  test('dates a fresh fetch of a stalled feed by its export time', async () => {
    const { service, client } = await createConditionsEnvironment();
    client.exportedAtMs = FIXTURE_TIME_MS - 2 * millisecondsInDay;
    await service.refresh('roads');
    expect(service.store.getState().roadReports.snapshot).toMatchObject({
      fetchedAtMs: FIXTURE_TIME_MS,
      dataTimeMs: client.exportedAtMs,
    });
  });

  test('keeps the status map when a refresh changes no status', async () => {
    const { service } = await createConditionsEnvironment();
    await service.refresh('roads');
    const statuses = service.roadStatuses.getState();
    await service.refresh('roads');
    expect(service.roadStatuses.getState()).toBe(statuses);
  });

  test('publishes a changed status', async () => {
    const { service, client } = await createConditionsEnvironment();
    await service.refresh('roads');
    client.roadReports = [createRoadReport(), createRoadReport({ segmentId: '200' })];
    await service.refresh('roads');
    expect(service.roadStatuses.getState()?.get('200')?.status).toBe('open');
  });

  test.each([
    ['a driving ban', { isClosure: true }, 'closed'],
    ['an expired driving ban', { isClosure: true, validToMs: FIXTURE_TIME_MS - 1 }, 'open'],
    ['road works', { isClosure: false }, 'open'],
  ])('gives a clear segment with a notice of %s its status after a restart', async (_, fields, expected) => {
    const { service, client, createService } = await createConditionsEnvironment();
    client.roadNotices = [createRoadNotice(fields)];
    await service.refresh('roads');

    const restarted = createService();
    await restarted.restoreState();

    expect(restarted.roadStatuses.getState()?.get('100')?.status).toBe(expected);
  });

  test('shows data that cannot be stored, and reports the failure', async () => {
    const { service, adapters } = await createConditionsEnvironment();
    jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await service.refresh('roads');
    expect(service.store.getState().roadReports).toMatchObject({
      snapshot: { fetchedAtMs: FIXTURE_TIME_MS },
      failure: { reason: 'storage' },
    });
  });
});

describe('failures', () => {
  test.each([
    ['timeout', 'timeout'],
    ['serverError', 'refused'],
    ['empty', 'invalid'],
  ] as const)('keeps the cached roads after the failure %s', async (failure, reason) => {
    const { service, client } = await createConditionsEnvironment();
    await service.refresh('roads');
    const { snapshot } = service.store.getState().roadReports;

    client.failure = failure;
    await service.refresh('roads');

    expect(service.store.getState().roadReports).toMatchObject({ snapshot, failure: { reason } });
  });

  test('clears the warnings on an empty response', async () => {
    const { service, client } = await createConditionsEnvironment();
    await service.refresh('weather');
    client.failure = 'empty';
    await service.refresh('weather');
    expect(service.store.getState().warnings).toMatchObject({ snapshot: { rows: [] }, failure: null });
  });

  test('stores the other feeds when one fails', async () => {
    const { service, client } = await createConditionsEnvironment();
    jest.spyOn(client, 'fetchWarnings').mockRejectedValue(new ProviderError('timeout', 'Fake timeout'));
    await service.refresh('weather');
    const { warnings, observations, forecasts } = service.store.getState();
    expect([warnings, observations, forecasts].map(({ snapshot }) => snapshot?.rows.length)).toEqual([
      undefined,
      1,
      1,
    ]);
  });

  test('fetches forecasts for the cached stations when the station list fails', async () => {
    const { service, client, advanceTime } = await createConditionsEnvironment();
    await service.refresh('weather');
    jest.spyOn(client, 'fetchStations').mockRejectedValue(new ProviderError('timeout', 'Fake timeout'));
    advanceTime(1000);
    await service.refresh('weather');
    expect(service.store.getState().forecasts.snapshot?.fetchedAtMs).toBe(FIXTURE_TIME_MS + 1000);
  });

  test.each([
    ['keeps', 1, ['2', '1']],
    ['removes', 0, ['2']],
  ])(
    '%s the previous forecast of a missing station when %i rows were skipped',
    async (_, skippedRowCount, expectedIds) => {
      const { service, client } = await createConditionsEnvironment();
      await service.refresh('weather');

      client.forecasts = [createStationForecast({ stationId: '2' })];
      client.skippedRowCount = skippedRowCount;
      await service.refresh('weather');

      expect(service.store.getState().forecasts.snapshot?.rows.map(({ stationId }) => stationId)).toEqual(
        expectedIds,
      );
    },
  );

  test.each([
    [REFRESH_LOCK_MS - 1, 0],
    [REFRESH_LOCK_MS, 2],
  ])('%i ms after a refusal, a refresh sends %i requests', async (elapsedMs, expectedCount) => {
    const { service, client, advanceTime } = await createConditionsEnvironment();
    client.failure = 'serverError';
    await service.refresh('roads');
    client.requestCount = 0;

    advanceTime(elapsedMs);
    await service.refresh('roads');

    expect(client.requestCount).toBe(expectedCount);
  });

  test('sends nothing while offline', async () => {
    const { service, client, phone } = await createConditionsEnvironment();
    phone.store.setState({ networkType: 'none' });
    await service.refresh('weatherMap');
    expect(client.requestCount).toBe(0);
  });

  test('joins a refresh that is in progress', async () => {
    const { service, client } = await createConditionsEnvironment();
    await Promise.all([service.refresh('roads'), service.refresh('roads')]);
    expect(client.requestCount).toBe(2);
  });
});

describe('automatic refresh', () => {
  test('waits for the disclaimer', async () => {
    const { service, client, settings } = await createConditionsEnvironment();
    await settings.updateSettings({ disclaimerAccepted: false });
    await service.refreshStaleFeeds();
    expect(client.requestCount).toBe(0);
  });

  test('does not run in the background', async () => {
    const { service, client, phone } = await createConditionsEnvironment();
    phone.store.setState({ appState: 'background' });
    await service.refreshStaleFeeds();
    expect(client.requestCount).toBe(0);
  });

  test('downloads no images', async () => {
    const { service, client } = await createConditionsEnvironment();
    const fetchImage = jest.spyOn(client, 'fetchImage');
    await service.refreshStaleFeeds();
    expect(fetchImage).not.toHaveBeenCalled();
  });

  test('fetches only the feeds that are stale', async () => {
    const { service, advanceTime } = await createConditionsEnvironment();
    await service.refreshStaleFeeds();

    advanceTime(15 * millisecondsInMinute);
    await service.refreshStaleFeeds();

    const refreshedNames = Object.entries(service.store.getState())
      .filter(([, { snapshot }]) => snapshot && snapshot.fetchedAtMs > FIXTURE_TIME_MS)
      .map(([name]) => name);
    expect(refreshedNames).toEqual(['roadReports', 'roadNotices', 'warnings']);
  });

  test('backs off after a failure', async () => {
    const { service, client, advanceTime } = await createConditionsEnvironment();
    client.failure = 'serverError';
    await service.refreshStaleFeeds();
    client.requestCount = 0;

    advanceTime(AUTO_RETRY_DELAY_MS - 1);
    await service.refreshStaleFeeds();

    expect(client.requestCount).toBe(0);
  });

  test('retries a failed manual refresh before the feed is stale', async () => {
    const { service, client, advanceTime } = await createConditionsEnvironment();
    await service.refresh('roads');
    client.failure = 'serverError';
    await service.refresh('roads');
    client.failure = 'none';

    advanceTime(AUTO_RETRY_DELAY_MS);
    await service.refreshStaleFeeds();

    expect(service.store.getState().roadReports.failure).toBeNull();
  });

  test('starts when the network reconnects', async () => {
    const { service, phone } = await createConditionsEnvironment();
    phone.store.setState({ networkType: 'none' });
    const stopAutoRefresh = service.startAutoRefresh();
    const statusesChanged = new Promise((resolve) => service.roadStatuses.subscribe(resolve));

    phone.store.setState({ networkType: 'cellular' });
    stopAutoRefresh();

    await expect(statusesChanged).resolves.toHaveProperty('size', 2);
  });
});

describe('a one-hour driving ban while offline', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startOfflineWithBan(segmentId = '100') {
    const environment = await createConditionsEnvironment();
    const { service, client, phone } = environment;
    const validToMs = FIXTURE_TIME_MS + millisecondsInHour;
    client.roadNotices = [createRoadNotice({ segmentId, isClosure: true, validToMs })];
    await service.refresh('roads');
    phone.store.setState({ networkType: 'none' });
    service.startAutoRefresh();
    return {
      ...environment,
      getStatus: () => service.roadStatuses.getState()?.get(segmentId)?.status,
      advanceTimeAndTimers(durationMs: number) {
        environment.advanceTime(durationMs);
        jest.advanceTimersByTime(durationMs);
      },
    };
  }

  test.each([
    [59, 'closed'],
    [60, 'open'],
  ])('after %i min its segment is %s', async (elapsedMinutes, expected) => {
    const { getStatus, advanceTimeAndTimers } = await startOfflineWithBan();
    advanceTimeAndTimers(elapsedMinutes * millisecondsInMinute);
    expect(getStatus()).toBe(expected);
  });

  test('ends on return to the foreground when it expired in the background', async () => {
    const { getStatus, advanceTime, phone } = await startOfflineWithBan();
    phone.store.setState({ appState: 'background' });
    advanceTime(millisecondsInHour);
    phone.store.setState({ appState: 'active' });
    expect(getStatus()).toBe('open');
  });

  test('does not open a segment that is reported as closed when it expires', async () => {
    const { getStatus, advanceTimeAndTimers } = await startOfflineWithBan('200');
    advanceTimeAndTimers(millisecondsInHour);
    expect(getStatus()).toBe('closed');
  });

  test('keeps the status map until it expires', async () => {
    const { service, advanceTimeAndTimers } = await startOfflineWithBan();
    const statuses = service.roadStatuses.getState();
    advanceTimeAndTimers(59 * millisecondsInMinute);
    expect(service.roadStatuses.getState()).toBe(statuses);
  });
});
