import { join } from 'node:path';
import type { TileLayerName } from '@/core/map-style/tile-schema';
import { decodeVectorTile, readArchiveTiles } from '@/map-builder/checks/read-tile-archive';
import type { StageModule } from '@/map-builder/pipeline/stage';
import { writeSurfaceFeatures } from '@/map-builder/surfaces/surface-features';
import { unprojectTilePoint } from '@/map-builder/terrain/tile-grid';
import type { TileFeature, TileGeometry } from '@/map-builder/tiles/encode-vector-tiles';
import { createStageContext, getLocalOffset } from './synthetic-sources';
import { createTemporaryDirectory } from './temporary-directory';

export interface TracedLine {
  properties: Record<string, unknown>;
  points: { eastM: number; northM: number }[];
}

interface TracingInputs {
  sourcesDirectory: string;
  surfaces: [layer: TileLayerName, geometry: TileGeometry][];
  fileName: string;
}

/** Runs the contours or cliffs stage on synthetic surfaces, and returns the path of its archive. */
export async function runTracingStage(
  runStage: StageModule['runStage'],
  inputs: TracingInputs,
): Promise<string> {
  const surfacesDirectory = createTemporaryDirectory();
  const features = inputs.surfaces.map(([layer, geometry]) => ({
    layer,
    geometry,
    properties: {},
    minZoom: 0,
  }));
  await writeSurfaceFeatures(surfacesDirectory, features as TileFeature[]);
  const context = createStageContext(inputs.sourcesDirectory, { surfaces: surfacesDirectory });
  await runStage(context);
  return join(context.outputDirectory, inputs.fileName);
}

export async function readTracedLines(archivePath: string, zoom?: number): Promise<TracedLine[]> {
  const lines: TracedLine[] = [];
  for await (const tile of readArchiveTiles(archivePath, zoom)) {
    const layer = Object.values(decodeVectorTile(tile).layers)[0]!;
    for (const feature of Array.from({ length: layer.length }, (_, index) => layer.feature(index))) {
      for (const line of feature.loadGeometry())
        lines.push({
          properties: feature.properties,
          points: line.map((point) => getLocalOffset(unprojectTilePoint(tile, point))),
        });
    }
  }
  return lines;
}
