import {
  BLOCK_CELL_COUNT,
  BLOCK_SAMPLE_COUNT,
  encodeBlock,
  type HeightGridHeader,
} from '@/core/elevation/height-grid-format';
import type { WorkerTask } from '@/map-builder/pipeline/worker-pool';
import { resampleDem } from '@/map-builder/terrain/resample-dem';

interface BlockRowsJob {
  sourcesDirectory: string;
  header: HeightGridHeader;
  spacingM: number;
  firstBlockRow: number;
}

/** The DEM is resampled in square windows of this many blocks a side. A job is one row of windows. */
export const BLOCKS_PER_WINDOW = 8;
const WINDOW_SAMPLE_COUNT = BLOCKS_PER_WINDOW * BLOCK_CELL_COUNT + 1;

function extractBlock(windowHeights: Float32Array, blockColumn: number, blockRow: number): Float32Array {
  const heights = new Float32Array(BLOCK_SAMPLE_COUNT ** 2);
  for (let row = 0; row < BLOCK_SAMPLE_COUNT; row++) {
    const start = (blockRow * BLOCK_CELL_COUNT + row) * WINDOW_SAMPLE_COUNT + blockColumn * BLOCK_CELL_COUNT;
    heights.set(windowHeights.subarray(start, start + BLOCK_SAMPLE_COUNT), row * BLOCK_SAMPLE_COUNT);
  }
  return heights;
}

/** The encoded blocks of BLOCKS_PER_WINDOW block rows, in file order. */
export async function encodeBlockRows(job: BlockRowsJob): Promise<Uint8Array[]> {
  const { sourcesDirectory, header, spacingM, firstBlockRow } = job;
  const seaBlock = encodeBlock(new Float32Array(BLOCK_SAMPLE_COUNT ** 2));
  const blockRows = Array.from({ length: BLOCKS_PER_WINDOW }, (): Uint8Array[] => []);
  for (let firstColumn = 0; firstColumn < header.blockColumnCount; firstColumn += BLOCKS_PER_WINDOW) {
    const heights = await resampleDem(sourcesDirectory, {
      size: WINDOW_SAMPLE_COUNT,
      nominalSpacingM: spacingM,
      filter: 'sharp',
      getCoordinate: (column, row) => [
        header.westDeg + (firstColumn * BLOCK_CELL_COUNT + column) * header.lonStepDeg,
        header.northDeg - (firstBlockRow * BLOCK_CELL_COUNT + row) * header.latStepDeg,
      ],
    });
    blockRows.forEach((blocks, blockRow) => {
      for (let blockColumn = 0; blockColumn < BLOCKS_PER_WINDOW; blockColumn++)
        blocks.push(heights ? encodeBlock(extractBlock(heights, blockColumn, blockRow)) : seaBlock);
    });
  }
  return blockRows.flat();
}

export const ENCODE_BLOCK_ROWS_TASK: WorkerTask<BlockRowsJob, Uint8Array[]> = {
  modulePath: __filename,
  runJob: encodeBlockRows,
};
