import { expect, type Page, type Request } from '@playwright/test';
import { parseWebcams } from '@/core/conditions/providers/parse-road-feeds';
import { parseStations } from '@/core/conditions/providers/parse-weather-feeds';
import { CATALOG_PATH, catalogSchema } from '@/core/packages/catalog';
import type { LocalServer } from '@/dev/servers/local-server';

interface RequestLogOptions {
  page: Page;
  mapServer: LocalServer;
  providerServer: LocalServer;
}

/** Replaces the map server's origin in logged URLs, whose form is `host/path`. */
export const MAP_HOST = 'map-host';

const WEBCAM_LIST_URL = 'gagnaveita.vegagerdin.is/api/vefmyndavelar2014_1';
const STATION_LIST_URL = 'api.vedur.is/weather/stations?active=true';

const NATIONWIDE_URLS = [
  `${MAP_HOST}/${CATALOG_PATH}`,
  'gagnaveita.vegagerdin.is/api/faerd2017_1',
  'gagnaveita.vegagerdin.is/api/faerdpunktar2017_1',
  WEBCAM_LIST_URL,
  STATION_LIST_URL,
  'api.vedur.is/weather/observations/aws/10min/latest?parameters=basic',
  'api.vedur.is/cap/capbroker/active/detailed/all',
];

/** A chart covers the whole country, and its URL varies only by product and time. */
const CHART_PATTERN = /^eldri\.vedur\.is\/photos\/[\w-]+_island_[\w-]+\/\d{6}_\d{4}_\d+\.(?:gif|png)$/;

/** Each captures members of a nationwide collection. Requesting a subset could disclose a position. */
const COLLECTION_PATTERNS = {
  chunks: new RegExp(`^${MAP_HOST}/chunks/([0-9a-f]{64})$`),
  webcams: /^(www\.vegagerdin\.is\/vgdata\/vefmyndavelar\/[^/?]+)$/,
  stations: /^xmlweather\.vedur\.is\/\?op_w=xml&type=forec&lang=en&view=xml&ids=([\d;]+)&params=T;F;D;W;R;N$/,
};

/** Chromium adds these itself. */
const BROWSER_HEADER_PATTERN = /^(?:user-agent|referer|origin|accept-language|sec-.+): /;
const APP_HEADERS = ['accept: */*', 'accept: application/json', 'accept: image/*', 'cache-control: no-cache'];

function isNationwideUrl(url: string) {
  const patterns = [CHART_PATTERN, ...Object.values(COLLECTION_PATTERNS)];
  return NATIONWIDE_URLS.includes(url) || patterns.some((pattern) => pattern.test(url));
}

function listRequestViolations(url: string, request: Request) {
  const violations = Object.entries(request.headers())
    .map(([name, value]) => `${name}: ${value}`)
    .filter((header) => !BROWSER_HEADER_PATTERN.test(header) && !APP_HEADERS.includes(header));
  if (request.method() !== 'GET') violations.push(`method ${request.method()}`);
  if (request.postData() !== null) violations.push(`body ${request.postData()}`);
  if (!isNationwideUrl(url)) violations.push('not a nationwide URL');
  return violations.map((violation) => `${url} (${violation})`);
}

function listRequestedMembers(urls: string[], pattern: RegExp) {
  return sortUnique(urls.flatMap((url) => pattern.exec(url)?.[1]!.split(';') ?? []));
}

function sortUnique(values: string[]) {
  return [...new Set(values)].sort();
}

async function fetchText(url: string) {
  return (await fetch(url)).text();
}

/** For each collection, every selection of members that covers the whole country. */
async function fetchNationwideSelections(catalogText: string, providerServer: LocalServer) {
  const catalog = catalogSchema.parse(JSON.parse(catalogText));
  const webcams = await parseWebcams(await fetchText(`${providerServer.url}/${WEBCAM_LIST_URL}`));
  const stations = await parseStations(await fetchText(`${providerServer.url}/${STATION_LIST_URL}`));

  function listChunkHashes(packageIds: string[]) {
    const files = catalog.packages
      .filter(({ id }) => packageIds.includes(id))
      .flatMap((entry) => entry.files);
    return files.flatMap(({ chunks }) => chunks.map(({ sha256 }) => sha256));
  }

  return {
    chunks: [listChunkHashes(['base']), listChunkHashes(['base', 'detailed'])],
    webcams: [webcams.rows.map(({ id }) => id.replace('https://', ''))],
    stations: [stations.rows.map(({ id }) => id)],
  };
}

/** Records the requests of the page and its workers. Call it before the app is launched. */
export function startRequestLog({ page, mapServer, providerServer }: RequestLogOptions) {
  // Read now, because a map build can replace the catalog during the test.
  const catalogText = fetchText(`${mapServer.url}/${CATALOG_PATH}`);
  const entries: { url: string; request: Request }[] = [];
  page.context().on('request', (request) => {
    // The preview's own origin serves the code and assets that a phone has in its app bundle.
    const { origin, protocol } = new URL(request.url());
    if (origin === process.env.VARDA_PREVIEW_URL || protocol === 'data:') return;
    const url = request
      .url()
      .replace(`${mapServer.url}/`, `${MAP_HOST}/`)
      .replace(`${providerServer.url}/`, '');
    entries.push({ url, request });
  });
  const listUrls = () => entries.map(({ url }) => url);

  return {
    listHosts: () => sortUnique(listUrls().map((url) => url.split('/')[0]!)),

    /** Every request is a bodiless GET of a nationwide URL, and each collection is requested whole or not at all. */
    async expectOnlyNationwideRequests() {
      const selections = await fetchNationwideSelections(await catalogText, providerServer);
      for (const [name, pattern] of Object.entries(COLLECTION_PATTERNS)) {
        const allowedSelections = [[], ...selections[name as keyof typeof selections].map(sortUnique)];
        // Retries while a refresh is still under way.
        await expect(() =>
          expect(allowedSelections, name).toContainEqual(listRequestedMembers(listUrls(), pattern)),
        ).toPass({ timeout: 30_000 });
      }
      expect(entries).not.toHaveLength(0);
      expect(entries.flatMap(({ url, request }) => listRequestViolations(url, request))).toEqual([]);
    },
  };
}
