import type { Adapters } from './adapters';
import { decodeRoadSegments, type RoadSegment } from './conditions/road-segments';
import { openHeightGrid, type HeightGrid } from './elevation/height-grid';
import { BASE_FILES, DETAILED_FILES } from './packages/package-files';
import type { PackageManager } from './packages/package-manager';
import { createPackageResource, type PackageResource } from './packages/package-resource';
import type { PlaceIndex } from './places/place';
import { openPlaceIndex } from './places/place-index';
import type { Router } from './routing/route';
import { openRouter } from './routing/router';
import { openTrailGuide, type TrailGuide } from './trails/trail-guide';

/** Readers of the installed packages' data files. */
export interface MapData {
  placeIndex: PackageResource<PlaceIndex>;
  trailGuide: PackageResource<TrailGuide>;
  router: PackageResource<Router>;
  roadSegments: PackageResource<RoadSegment[]>;
  heightGrid: PackageResource<HeightGrid>;
}

export function createMapData(
  { fileSystem, sql }: Pick<Adapters, 'fileSystem' | 'sql'>,
  packages: Pick<PackageManager, 'installed' | 'verifyPackage'>,
): MapData {
  return {
    placeIndex: createPackageResource(packages, {
      packageId: 'base',
      fileName: BASE_FILES.placeIndex,
      open: async (path) => openPlaceIndex(await sql.openPackageDatabase(path)),
      close: (placeIndex) => placeIndex.close(),
    }),
    trailGuide: createPackageResource(packages, {
      packageId: 'base',
      fileName: BASE_FILES.trails,
      open: async (path) => openTrailGuide(await sql.openPackageDatabase(path)),
      close: (trailGuide) => trailGuide.close(),
    }),
    router: createPackageResource(packages, {
      packageId: 'base',
      fileName: BASE_FILES.routingGraph,
      open: async (path) => openRouter(await fileSystem.readFile(path)),
    }),
    roadSegments: createPackageResource(packages, {
      packageId: 'base',
      fileName: BASE_FILES.roadSegments,
      open: async (path) => decodeRoadSegments(await fileSystem.readFile(path)),
    }),
    heightGrid: createPackageResource(packages, {
      packageId: 'detailed',
      fileName: DETAILED_FILES.heightGrid,
      open: (path) => openHeightGrid(fileSystem, path),
    }),
  };
}
