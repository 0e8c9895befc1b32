import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { memoize } from 'es-toolkit/function';
import { toLatLon, type LatLon } from '@/core/geo/lat-lon';
import { sortByDistance } from '@/core/geo/sort-by-distance';
import { BUILD_DIRECTORY } from '@/dev/paths';
import { readRoadSegments } from '@/map-builder/road-segments/read-road-segments';
import { readOsm, type OsmTags } from '@/map-builder/sources/osm';
import { SOURCE_FILES } from '@/map-builder/sources/source-files';
import { getHashFraction } from './hash-fraction';

/** A place for a synthetic weather station or webcam. */
export interface Site extends LatLon {
  id: number;
  name: string;
  type: 'settlement' | 'hut' | 'road';
}
type Candidate = Omit<Site, 'id'>;

/** The size of the real station network. */
const SITE_COUNT = 290;
const FIRST_SITE_ID = 1001;
const MIN_SPACINGS_M: Record<Site['type'], number> = { settlement: 2000, hut: 8000, road: 9000 };
const CACHE_DIRECTORY = join(BUILD_DIRECTORY, 'cache/provider-sites');

export const loadSegments = memoize(async (sourcesDirectory: string) =>
  (await readRoadSegments(sourcesDirectory)).map((segment) => {
    const { coordinates } = segment.lines[0]!;
    return { ...segment, ...toLatLon(coordinates[Math.floor(coordinates.length / 2)]!) };
  }),
);
export type LocatedSegment = Awaited<ReturnType<typeof loadSegments>>[number];

async function selectSites(sourcesDirectory: string): Promise<Site[]> {
  const { taggedNodes } = await readOsm(sourcesDirectory);
  const segments = await loadSegments(sourcesDirectory);

  function listNodes(type: Site['type'], isMatch: (tags: OsmTags) => boolean): Candidate[] {
    return taggedNodes.flatMap(({ tags, coordinate }) =>
      tags.name && isMatch(tags) ? { type, name: tags.name, ...toLatLon(coordinate) } : [],
    );
  }

  const candidates: Candidate[] = [
    ...['city', 'town', 'village', 'hamlet'].flatMap((size) =>
      listNodes('settlement', ({ place }) => place === size),
    ),
    ...listNodes('hut', ({ tourism }) => tourism === 'alpine_hut' || tourism === 'wilderness_hut'),
    ...segments
      .map(({ name, lat, lon }): Candidate => ({ type: 'road', name, lat, lon }))
      .sort((first, second) => getHashFraction(first.name) - getHashFraction(second.name)),
  ];

  const sites: Site[] = [];
  for (const candidate of candidates) {
    if (sites.some(({ name }) => name === candidate.name)) continue;
    const spacingM = sortByDistance(sites, candidate)[0]?.distanceM ?? Infinity;
    if (spacingM >= MIN_SPACINGS_M[candidate.type])
      sites.push({ ...candidate, id: FIRST_SITE_ID + sites.length });
    if (sites.length === SITE_COUNT) break;
  }
  return sites;
}

/** Parsing the national OSM extract takes seconds, so the result is also kept on disk between processes. */
export const loadSites = memoize(async (sourcesDirectory: string): Promise<Site[]> => {
  const { size, mtimeMs } = await stat(join(sourcesDirectory, SOURCE_FILES.osm));
  const cachePath = join(CACHE_DIRECTORY, `${size}-${Math.round(mtimeMs)}.json`);
  if (existsSync(cachePath)) return JSON.parse(await readFile(cachePath, 'utf8'));

  const sites = await selectSites(sourcesDirectory);
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(sites));
  await rename(temporaryPath, cachePath);
  return sites;
});
