import { FIXTURE_TIME_MS, getFixtureTimeMs } from '@/test/fakes/fake-conditions-client';
import { createConditionsEnvironment } from '@/test/support/conditions-environment';
import { listChartUrls } from './providers/chart-urls';
import { ProviderError } from './providers/provider-error';

test.each([
  ['wind', 2, 'thattaspa_ig_island_10uv/270115_0900_005.gif'],
  ['cloud', 2, 'harmonie_island_tcc_lcc_mcc_hcc/270115_0600_8.png'],
  ['temp', 96, 'thattaspa_ecm-is_island_2t/270115_0000_108.gif'],
] as const)('addresses the %s chart %i hours ahead', (variable, hourCount, expectedPath) => {
  expect(listChartUrls(variable, getFixtureTimeMs(hourCount), FIXTURE_TIME_MS)[0]).toBe(
    `https://eldri.vedur.is/photos/${expectedPath}`,
  );
});

test('requests a chart only once', async () => {
  const { service, client } = await createConditionsEnvironment();
  await service.charts.loadChart('wind', getFixtureTimeMs(2));
  await service.charts.loadChart('wind', getFixtureTimeMs(2));
  expect(client.requestCount).toBe(1);
});

test('falls back to the previous run when the latest is not published', async () => {
  const { service, client, adapters } = await createConditionsEnvironment();
  jest
    .spyOn(client, 'fetchImage')
    .mockRejectedValueOnce(new ProviderError('refused', 'Fake status 404', 404));
  const chart = await service.charts.loadChart('wind', getFixtureTimeMs(2));
  expect(new TextDecoder().decode(await adapters.fileSystem.readFile(chart!.imagePath))).toContain(
    '270115_0600_008.gif',
  );
});

test('offers the nearest prefetched chart offline', async () => {
  const { service, createService, phone } = await createConditionsEnvironment();
  await service.refresh('weatherMap');
  phone.store.setState({ networkType: 'none' });
  expect(await createService().charts.loadChart('cloud', getFixtureTimeMs(7))).toMatchObject({
    variable: 'cloud',
    validTimeMs: getFixtureTimeMs(6),
  });
});

test('prefetches the other variables when one has no charts', async () => {
  const { service, client, phone } = await createConditionsEnvironment();
  const fetchImage = client.fetchImage.bind(client);
  client.fetchImage = (url) =>
    url.includes('urk-msl')
      ? Promise.reject(new ProviderError('refused', 'Fake status 404', 404))
      : fetchImage(url);
  await service.refresh('weatherMap');
  phone.store.setState({ networkType: 'none' });
  expect(await service.charts.loadChart('wind', getFixtureTimeMs(6))).not.toBeNull();
});

describe('an unreachable chart host', () => {
  async function refreshWeatherMap() {
    const { service, client } = await createConditionsEnvironment();
    const fetchImage = jest
      .spyOn(client, 'fetchImage')
      .mockRejectedValue(new ProviderError('unreachable', 'Fake TLS error'));
    await service.refresh('weatherMap');
    return { service, fetchImage };
  }

  test('receives only one request', async () => {
    const { fetchImage } = await refreshWeatherMap();
    expect(fetchImage).toHaveBeenCalledTimes(1);
  });

  test('fails no feed', async () => {
    const { service } = await refreshWeatherMap();
    expect(Object.values(service.store.getState()).filter(({ failure }) => failure)).toEqual([]);
  });
});
