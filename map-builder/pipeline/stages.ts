import type { PackageId } from '@/core/packages/package-files';
import type { SourceName } from '@/map-builder/sources/source-files';

/** A stage's cache key covers its code, and the `sources`, `assets` and `dependencies` that it declares. */
export interface StageDefinition {
  /** The stage's module is `map-builder/<name>/stage.ts`. */
  name: string;
  packageId: PackageId;
  sources: SourceName[];
  dependencies: string[];
  /** Files and directories that the stage reads without importing them, relative to the repository root. */
  assets?: string[];
  /** Such a stage occupies every core, so only one of them runs at a time. */
  usesWorkerPool?: boolean;
}

const CONTENT_STAGES: StageDefinition[] = [
  { name: 'surfaces', packageId: 'base', sources: ['osm', 'land'], dependencies: [] },
  { name: 'terrain', packageId: 'base', sources: ['dem'], dependencies: [], usesWorkerPool: true },
  {
    name: 'detailed-terrain',
    packageId: 'detailed',
    sources: ['dem'],
    dependencies: [],
    usesWorkerPool: true,
  },
  { name: 'contours', packageId: 'base', sources: ['dem'], dependencies: ['surfaces'], usesWorkerPool: true },
  {
    name: 'cliffs',
    packageId: 'detailed',
    sources: ['dem'],
    dependencies: ['surfaces'],
    usesWorkerPool: true,
  },
  { name: 'height-grid', packageId: 'detailed', sources: ['dem'], dependencies: [], usesWorkerPool: true },
  {
    name: 'trails',
    packageId: 'base',
    sources: ['osm', 'dem', 'municipalities', 'placeNames', 'land', 'trails'],
    dependencies: [],
  },
  {
    name: 'vector-tiles',
    packageId: 'base',
    sources: ['osm', 'land', 'dem', 'roadSegments'],
    dependencies: [],
  },
  {
    name: 'places',
    packageId: 'base',
    sources: ['osm', 'placeNames', 'addresses', 'municipalities'],
    dependencies: ['trails'],
  },
  { name: 'routing', packageId: 'base', sources: ['osm', 'dem', 'roadSegments'], dependencies: [] },
  { name: 'labels', packageId: 'base', sources: [], dependencies: ['places'] },
  { name: 'style-assets', packageId: 'base', sources: [], dependencies: [], assets: ['assets/fonts'] },
  { name: 'road-segments', packageId: 'base', sources: ['roadSegments'], dependencies: [] },
];

/** Each stage follows its dependencies. Of the stages that are ready, the earliest starts first. */
export const STAGES: StageDefinition[] = [
  ...CONTENT_STAGES,
  {
    name: 'checks',
    packageId: 'base',
    sources: ['osm'],
    dependencies: CONTENT_STAGES.map((stage) => stage.name),
  },
];
