import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import type { RegionOutlines } from '@/core/trails/region-map';
import { REGION_IDS, type Trail } from '@/core/trails/trail';
import { openTrailGuide, type TrailGuide } from '@/core/trails/trail-guide';
import { createNodeSqlDriver } from '@/map-builder/node-adapters/node-sql-driver';
import { writeTrailGuide } from '@/map-builder/trails/write-trail-guide';
import { createTemporaryDirectory } from './temporary-directory';

const OUTLINES = Object.fromEntries(
  ['land', ...REGION_IDS].map((id) => [id, 'M0 0L9 0L9 9Z']),
) as RegionOutlines;

export function createTrail(name: string, fields: Partial<Trail> = {}): Trail {
  return {
    id: name,
    name,
    otherNames: [],
    region: 'highlands',
    lengthM: 4000,
    ascentM: 300,
    descentM: 100,
    walkMinutes: 100,
    isLoop: false,
    isPartial: false,
    trailhead: { lat: 64, lon: -19 },
    startName: null,
    endName: null,
    hutCount: 0,
    fordCount: 0,
    thumbnailPath: 'M50 100L50 0',
    geometry: [
      [-19, 64],
      [-19, 64.036],
    ],
    profile: { distanceM: 4000, elevationsM: [500, 800, 700], ascentM: 300, descentM: 100 },
    waypoints: [],
    ...fields,
  };
}

/** Returns the path of a new trail guide file. */
export function writeFixtureGuide(trails: Trail[]): string {
  const path = join(createTemporaryDirectory(), BASE_FILES.trails);
  writeTrailGuide(path, trails, OUTLINES);
  return path;
}

export async function openGuideFile(path: string): Promise<TrailGuide> {
  return openTrailGuide(await createNodeSqlDriver('').openPackageDatabase(path));
}
