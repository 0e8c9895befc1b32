import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { readSource, type SourceName } from './source-files';

/** Reads the features of a gzipped GeoJSON source, in WGS 84. */
export function readGeoJson<Shape extends Geometry>(
  sourcesDirectory: string,
  sourceName: SourceName,
): Promise<Feature<Shape>[]> {
  return readSource(sourcesDirectory, sourceName, async (path) => {
    const collection: FeatureCollection<Shape> = JSON.parse(
      new TextDecoder().decode(gunzipSync(await readFile(path))),
    );
    return collection.features;
  });
}
