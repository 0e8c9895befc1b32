import { open } from 'node:fs/promises';
import { join } from 'node:path';
import CheapRuler from 'cheap-ruler';
import {
  BLOCK_CELL_COUNT,
  encodeHeader,
  getOffsetCount,
  HEADER_BYTES,
  OFFSET_BYTES,
  type HeightGridHeader,
} from '@/core/elevation/height-grid-format';
import type { Bounds } from '@/core/geo/lat-lon';
import { DETAILED_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { mapInWorkers } from '@/map-builder/pipeline/worker-pool';
import { openDemRaster } from '@/map-builder/sources/dem-raster';
import { BLOCKS_PER_WINDOW, ENCODE_BLOCK_ROWS_TASK } from './encode-block-rows';

/** A finer grid would cost a long route more blocks to inflate, and its profile could not show the detail. */
const MIN_GRID_SPACING_M = 20;

/** Rounds up to whole windows. */
function countBlocks(cellCount: number): number {
  return Math.ceil(cellCount / BLOCK_CELL_COUNT / BLOCKS_PER_WINDOW) * BLOCKS_PER_WINDOW;
}

function createHeader([westDeg, southDeg, eastDeg, northDeg]: Bounds, spacingM: number): HeightGridHeader {
  const ruler = new CheapRuler((southDeg + northDeg) / 2, 'meters');
  const [lonStepDeg, latStepDeg] = ruler.offset([0, 0], spacingM, spacingM);
  return {
    westDeg,
    northDeg,
    lonStepDeg,
    latStepDeg,
    blockColumnCount: countBlocks((eastDeg - westDeg) / lonStepDeg),
    blockRowCount: countBlocks((northDeg - southDeg) / latStepDeg),
  };
}

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const { sourcesDirectory, outputDirectory, reportProgress } = context;
  const { bounds, cellSizeM } = await openDemRaster(sourcesDirectory);
  const spacingM = Math.max(cellSizeM, MIN_GRID_SPACING_M);
  const header = createHeader(bounds, spacingM);
  const jobs = Array.from({ length: header.blockRowCount / BLOCKS_PER_WINDOW }, (_, jobIndex) => ({
    sourcesDirectory,
    header,
    spacingM,
    firstBlockRow: jobIndex * BLOCKS_PER_WINDOW,
  }));

  const file = await open(join(outputDirectory, DETAILED_FILES.heightGrid), 'w');
  try {
    const offsets = [HEADER_BYTES + getOffsetCount(header) * OFFSET_BYTES];
    for await (const blocks of mapInWorkers(ENCODE_BLOCK_ROWS_TASK, jobs)) {
      await file.writev([Buffer.concat(blocks)], offsets.at(-1));
      for (const block of blocks) offsets.push(offsets.at(-1)! + block.length);
      reportProgress(offsets.length / getOffsetCount(header));
    }
    await file.writev([encodeHeader(header), new Uint32Array(offsets)], 0);
  } finally {
    await file.close();
  }
  return { heightGridSpacingM: spacingM };
}
