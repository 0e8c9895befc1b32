import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { StageContext } from '@/map-builder/pipeline/stage';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';

const FEATURES_FILE = 'surfaces.json';

export function writeSurfaceFeatures(outputDirectory: string, features: TileFeature[]): Promise<void> {
  return writeFile(join(outputDirectory, FEATURES_FILE), JSON.stringify(features));
}

/** The land, glacier and water polygons and the mapped cliff lines, from the `surfaces` stage. */
export async function readSurfaceFeatures({ dependencyDirectories }: StageContext): Promise<TileFeature[]> {
  return JSON.parse(await readFile(join(dependencyDirectories.surfaces!, FEATURES_FILE), 'utf8'));
}
