import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import express, { type Request, type RequestHandler } from 'express';
import { SAMPLE_MAP } from '@/dev/paths';
import { startLocalServer, type LocalServer } from '@/dev/servers/local-server';
import { readGeoJson } from '@/map-builder/sources/geojson';
import { inspectSources } from '@/map-builder/sources/inspect-sources';
import { encodeAreaExtract } from '@/test/support/encode-osm-pbf';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { downloadFile } from './download-file';
import { fetchSources, type FetchOptions } from './fetch-sources';
import { getSourceUrls } from './source-urls';

const DEM_BYTES = readFileSync(join(SAMPLE_MAP.sourcesDirectory, 'dem.tif'));
const OSM_BYTES = encodeAreaExtract(
  new Map([
    [1, [-19, 65]],
    [2, [-18, 65]],
    [3, [-18, 66]],
  ]),
  { type: 'boundary', boundary: 'administrative', admin_level: '6', name: 'Dalabyggð' },
);
const SQUARE = [
  [500_000, 500_000],
  [501_000, 500_000],
  [501_000, 501_000],
  [500_000, 501_000],
  [500_000, 500_000],
];
const LAYER_FEATURE_COUNT = 5;
const SERVER_PAGE_LIMIT = 2;

let server: LocalServer;
let options: FetchOptions;
let requests: Request[];
/** Each handler answers the next request for its path, once. */
let faults: Record<string, RequestHandler[]>;

function serveFile(bytes: Buffer, etag = '"v1"'): RequestHandler {
  return (request, response) => {
    const isResumed = request.get('if-range') === etag;
    const offset = isResumed ? Number(/\d+/.exec(request.get('range')!)) : 0;
    response.status(isResumed ? 206 : 200).set({ etag, 'last-modified': 'Tue, 03 Nov 2026 10:00:00 GMT' });
    response.end(bytes.subarray(offset));
  };
}

const serveLayer: RequestHandler = ({ params, query }, response) => {
  const geometry =
    params.layer === 'land'
      ? { type: 'Polygon', coordinates: [SQUARE] }
      : { type: 'LineString', coordinates: SQUARE };
  const features = Array.from({ length: LAYER_FEATURE_COUNT }, (_, index) => ({
    type: 'Feature',
    id: `${params.layer}.${index}`,
    geometry,
  }));
  const startIndex = Number(query.startIndex ?? 0);
  response.json({
    type: 'FeatureCollection',
    features: query.count ? features.slice(startIndex, startIndex + SERVER_PAGE_LIMIT) : features,
    numberMatched: LAYER_FEATURE_COUNT,
    crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3057' } },
  });
};

function dropConnectionAfter(bytes: Buffer, etag: string): RequestHandler {
  return (_, response) => {
    response.set({ etag, 'content-length': String(DEM_BYTES.length) }).write(bytes);
    // The first progress line shows that the client has stored the bytes.
    jest.mocked(options.log).mockImplementationOnce(() => response.destroy());
  };
}

const skipFault: RequestHandler = (_request, _response, next) => next();
const sendNotFound: RequestHandler = (_, response) => response.sendStatus(404);

function readOutput(relativePath: string) {
  return readFileSync(join(options.outputDirectory, relativePath));
}

beforeEach(async () => {
  requests = [];
  faults = {};
  const app = express()
    .use((request, response, next) => {
      requests.push(request);
      (faults[request.path]?.shift() ?? skipFault)(request, response, next);
    })
    .get('/osm', serveFile(OSM_BYTES))
    .get('/addresses', serveFile(Buffer.from('HNITNUM,HEITI_NF\n1,Laugavegur\n')))
    .get('/:name.tif', serveFile(DEM_BYTES))
    .get('/wfs/:layer', serveLayer);
  server = await startLocalServer(app);
  options = {
    urls: {
      osm: [`${server.url}/osm`],
      addresses: [`${server.url}/addresses`],
      placeNames: [`${server.url}/wfs/points?count=3`, `${server.url}/wfs/lines?count=3`],
      land: [`${server.url}/wfs/land?count=3`],
      roadSegments: [`${server.url}/wfs/segments`],
      dem: [`${server.url}/dem.tif`],
    },
    outputDirectory: createTemporaryDirectory(),
    shouldRefresh: false,
    retryDelayMs: 1,
    signal: new AbortController().signal,
    log: jest.fn(),
  };
});

afterEach(() => server.close());

test("writes sources that the builder accepts, dated by their owners' servers", async () => {
  await fetchSources(options);
  const manifest = await inspectSources(options.outputDirectory);
  expect(manifest.sources).toContainEqual(expect.objectContaining({ theme: 'roads', date: '2026-11' }));
});

test('pages through every layer, although the server sends fewer features than requested', async () => {
  await fetchSources(options);
  const features = await readGeoJson(options.outputDirectory, 'placeNames');
  expect(features.map((feature) => feature.id)).toEqual(
    ['points', 'lines'].flatMap((layer) => [0, 1, 2, 3, 4].map((index) => `${layer}.${index}`)),
  );
});

test("takes the municipalities from the extract's boundaries", async () => {
  await fetchSources(options);
  expect(await readGeoJson(options.outputDirectory, 'municipalities')).toMatchObject([
    { properties: { sveitarfelag: 'Dalabyggð' } },
  ]);
});

test('resumes a dropped download at the first missing byte', async () => {
  faults['/dem.tif'] = [dropConnectionAfter(DEM_BYTES.subarray(0, 1000), '"v1"')];
  await fetchSources(options);
  expect(requests.at(-1)!.get('range')).toBe('bytes=1000-');
  expect(readOutput('dem.tif').equals(DEM_BYTES)).toBe(true);
});

test('restarts a dropped download whose file has changed on the server', async () => {
  faults['/dem.tif'] = [dropConnectionAfter(Buffer.alloc(1000), '"v0"')];
  await fetchSources(options);
  expect(readOutput('dem.tif').equals(DEM_BYTES)).toBe(true);
});

test('finishes a download that is dropped more often than it may be retried', async () => {
  const sliceBytes = 1000;
  let dropConnection = () => {};
  const sendNextSlice: RequestHandler = (request, response) => {
    const offset = Number(/\d+/.exec(request.get('range') ?? '0'));
    response.status(offset > 0 ? 206 : 200).set({ etag: '"v1"' });
    response.write(DEM_BYTES.subarray(offset, offset + sliceBytes));
    dropConnection = () => response.destroy();
  };
  faults['/dem.tif'] = Array(7).fill(sendNextSlice);
  const path = join(options.outputDirectory, 'dem.tif');

  await downloadFile(options.urls.dem[0], path, {
    ...options,
    onProgress: () => dropConnection(),
    onRetry() {},
  });

  expect(readOutput('dem.tif').equals(DEM_BYTES)).toBe(true);
});

test('logs the reason for each retry', async () => {
  faults['/osm'] = [(_, response) => response.sendStatus(503)];
  await fetchSources(options);
  expect(options.log).toHaveBeenCalledWith(
    'OpenStreetMap (Geofabrik): HTTP 503 Service Unavailable; retrying',
  );
});

test('retries after a server error', async () => {
  faults['/osm'] = [(_, response) => response.sendStatus(503)];
  await fetchSources(options);
  expect(readOutput('iceland.osm.pbf')).toEqual(OSM_BYTES);
});

test('a second run requests only the pages that the first one lacks', async () => {
  faults['/wfs/land'] = [skipFault, skipFault, sendNotFound];
  await expect(fetchSources(options)).rejects.toThrow('HTTP 404');
  requests = [];
  await fetchSources(options);
  expect(requests.map((request) => request.url)).toEqual(['/wfs/land?count=3&startIndex=4']);
});

test.each([
  ['/osm', 'html', '<p>Sign in</p>', 'OpenStreetMap (Geofabrik): the server sent a web page'],
  ['/addresses', 'csv', 'ERROR\n', 'Addresses (Staðfangaskrá): invalid download: the header has no HEITI_NF'],
  ['/dem.tif', 'bin', 'Quota exceeded', 'expected a GeoTIFF'],
  [
    '/wfs/land',
    'xml',
    '<ows:ExceptionText>No such layer</ows:ExceptionText>',
    'Coastline (IS 50V): the server reported "No such layer"',
  ],
  ['/wfs/lines', 'json', '{"features":[]}', 'Place names (IS 50V): the layer ended after 0 features'],
])('explains an invalid response with status 200 for %s', async (path, type, body, expected) => {
  faults[path] = [(_, response) => response.type(type).send(body)];
  await expect(fetchSources(options)).rejects.toThrow(expected);
});

test("quotes a WFS server's reason for an error status", async () => {
  const report = '<ows:ExceptionText>Illegal property name: id</ows:ExceptionText>';
  faults['/wfs/land'] = [(_, response) => response.status(400).type('xml').send(report)];
  await expect(fetchSources(options)).rejects.toThrow('HTTP 400 "Illegal property name: id"');
});

test('names every source that failed, and writes no manifest', async () => {
  faults = { '/osm': [sendNotFound], '/dem.tif': [sendNotFound] };
  await expect(fetchSources(options)).rejects.toThrow(/Geofabrik\): HTTP 404.*\n.*ÍslandsDEM\): HTTP 404/);
  expect(existsSync(join(options.outputDirectory, 'sources.json'))).toBe(false);
});

test('a refresh downloads everything again except the DEM', async () => {
  await fetchSources(options);
  const expected = requests
    .splice(0)
    .map((request) => request.url)
    .filter((url) => url !== '/dem.tif');
  await fetchSources({ ...options, shouldRefresh: true });
  expect(requests.map((request) => request.url)).toEqual(expected);
});

test('a later run completes a refresh that failed', async () => {
  await fetchSources(options);
  faults['/osm'] = [sendNotFound];
  await expect(fetchSources({ ...options, shouldRefresh: true })).rejects.toThrow('without --refresh');
  requests = [];
  await fetchSources(options);
  expect(requests.map((request) => request.url)).toEqual(['/osm']);
});

test('a tiled DEM replaces a single file', async () => {
  await fetchSources(options);
  await fetchSources({
    ...options,
    urls: { ...options.urls, dem: [`${server.url}/00.tif`, `${server.url}/01.tif`] },
  });
  const paths = ['dem.tif', 'dem/00.tif', 'dem/01.tif'];
  expect(paths.filter((path) => existsSync(join(options.outputDirectory, path)))).toEqual(paths.slice(1));
});

test('does not overwrite sources that it did not download', async () => {
  writeFileSync(join(options.outputDirectory, 'dem.tif'), 'survey');
  await expect(fetchSources(options)).rejects.toThrow('has a dem.tif that map:fetch did not download');
});

test('the 2 m DEM has 70 tiles', () => {
  expect(new Set(getSourceUrls(2).dem).size).toBe(70);
});
