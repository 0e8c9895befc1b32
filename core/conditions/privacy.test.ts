import type { LatLon } from '@/core/geo/lat-lon';
import { createServices } from '@/core/services';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { SAMPLE_MAP } from '@/dev/paths';
import { startMockProviderServer, type MockProviderServer } from '@/dev/servers/provider-server';
import { createTestAdapters } from '@/test/support/test-adapters';

const nowMs = Date.now();
let server: MockProviderServer;

beforeAll(async () => {
  server = await startMockProviderServer({ sourcesDirectory: SAMPLE_MAP.sourcesDirectory });
});
afterAll(() => server.close());

/** Refreshes every tab through the real clients, and returns the requests in the order they were sent. */
async function recordRequests(position: LatLon, zoom: number) {
  const { adapters } = createTestAdapters({
    serverUrl: server.url,
    phone: { position, permissions: GRANTED_PERMISSIONS },
  });
  const { fetch: fetchFromServer } = adapters.http;
  const requests: { url: string; headers?: Record<string, string> }[] = [];
  adapters.clock = { getTimeMs: () => nowMs };
  adapters.http.fetch = async (url, options) => {
    requests.push({ url, headers: options.headers });
    // Drawing the images would take most of the test's time.
    return options.headers?.Accept === 'image/*' ? new Response('GIF89a') : fetchFromServer(url, options);
  };

  const services = createServices(adapters);
  await services.restored;
  await services.location.receiveFixes([
    {
      ...position,
      timeMs: nowMs,
      accuracyM: 5,
      altitudeM: 10,
      altitudeDatum: 'seaLevel',
      speedMs: null,
      courseDeg: null,
    },
  ]);
  services.mapController.setCamera({ center: position, zoom, bearingDeg: 0, pitchDeg: 0 });
  expect(services.location.store.getState().fix).toMatchObject(position);

  for (const topic of ['roads', 'webcams', 'weather', 'weatherMap'] as const)
    await services.conditions.refresh(topic);
  return requests.filter(({ url }) => !url.startsWith(adapters.mapHostUrl));
}

test('two users in different places, with different map views, send identical requests', async () => {
  const reykjavikRequests = await recordRequests({ lat: 64.146, lon: -21.942 }, 14);
  const egilsstadirRequests = await recordRequests({ lat: 65.267, lon: -14.395 }, 7);

  expect(new Set(reykjavikRequests.map(({ url }) => new URL(url).origin))).toEqual(
    new Set([
      'https://gagnaveita.vegagerdin.is',
      'https://www.vegagerdin.is',
      'https://api.vedur.is',
      'https://xmlweather.vedur.is',
      'https://eldri.vedur.is',
    ]),
  );
  expect(egilsstadirRequests).toEqual(reykjavikRequests);
});
