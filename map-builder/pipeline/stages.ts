import type { PackageId } from '@/core/packages/package-files';
import type { SourceName } from '@/map-builder/sources/source-files';

export interface StageDefinition {
  /** The stage's module is `map-builder/<name>/stage.ts`. */
  name: string;
  packageId: PackageId;
  /** The sources that the stage reads, besides the manifest. They are part of its cache key. */
  sources: SourceName[];
  dependencies: string[];
}

/** Each stage follows its dependencies. */
export const STAGES: StageDefinition[] = [
  {
    name: 'vector-tiles',
    packageId: 'base',
    sources: ['osm', 'land', 'dem', 'roadSegments'],
    dependencies: [],
  },
  {
    name: 'trails',
    packageId: 'base',
    sources: ['osm', 'dem', 'municipalities', 'trails'],
    dependencies: [],
  },
  {
    name: 'places',
    packageId: 'base',
    sources: ['osm', 'placeNames', 'addresses', 'municipalities', 'land'],
    dependencies: ['trails'],
  },
  { name: 'labels', packageId: 'base', sources: [], dependencies: ['places'] },
  { name: 'routing', packageId: 'base', sources: ['osm', 'dem', 'roadSegments'], dependencies: [] },
  { name: 'contours', packageId: 'base', sources: ['dem', 'osm', 'land'], dependencies: [] },
  { name: 'terrain', packageId: 'base', sources: ['dem'], dependencies: [] },
  { name: 'style-assets', packageId: 'base', sources: [], dependencies: [] },
  { name: 'road-segments', packageId: 'base', sources: ['roadSegments'], dependencies: [] },
  { name: 'detailed-terrain', packageId: 'detailed', sources: ['dem'], dependencies: [] },
  { name: 'height-grid', packageId: 'detailed', sources: ['dem'], dependencies: [] },
  { name: 'cliffs', packageId: 'detailed', sources: ['dem', 'osm', 'land'], dependencies: [] },
];
