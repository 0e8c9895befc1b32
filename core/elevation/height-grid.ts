import type { FileSystem } from '@/core/adapters';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import type { Coordinate } from '@/core/geo/lat-lon';
import {
  BLOCK_CELL_COUNT,
  decodeBlock,
  decodeHeader,
  getBlockElevationM,
  getOffsetCount,
  HEADER_BYTES,
  OFFSET_BYTES,
  type HeightBlock,
  type HeightGridHeader,
} from './height-grid-format';

export interface HeightGrid {
  /** Heights above sea level; 0 at sea and outside the grid. */
  sampleElevations(coordinates: Coordinate[]): Promise<number[]>;
}

/** Reading this many blocks takes about one frame when JavaScript is interpreted. */
const BLOCKS_PER_BATCH = 48;

/** `x` and `y` are in cells from the block's north-west sample. */
interface BlockPoint {
  coordinateIndex: number;
  x: number;
  y: number;
}

function groupByBlockIndex(header: HeightGridHeader, coordinates: Coordinate[]): Map<number, BlockPoint[]> {
  const pointsByBlockIndex = new Map<number, BlockPoint[]>();
  coordinates.forEach((coordinate, coordinateIndex) => {
    const x = (coordinate[0] - header.westDeg) / header.lonStepDeg;
    const y = (header.northDeg - coordinate[1]) / header.latStepDeg;
    const blockColumn = Math.floor(x / BLOCK_CELL_COUNT);
    const blockRow = Math.floor(y / BLOCK_CELL_COUNT);
    const isInside =
      x >= 0 && y >= 0 && blockColumn < header.blockColumnCount && blockRow < header.blockRowCount;
    if (!isInside) return;
    const blockIndex = blockRow * header.blockColumnCount + blockColumn;
    const points = pointsByBlockIndex.get(blockIndex) ?? [];
    points.push({ coordinateIndex, x: x % BLOCK_CELL_COUNT, y: y % BLOCK_CELL_COUNT });
    pointsByBlockIndex.set(blockIndex, points);
  });
  return pointsByBlockIndex;
}

async function readBlockOffsets(
  fileSystem: FileSystem,
  path: string,
  offsetCount: number,
): Promise<Uint32Array> {
  const bytes = await fileSystem.readFile(path, { offset: HEADER_BYTES, length: offsetCount * OFFSET_BYTES });
  const offsets = new Uint32Array(bytes.buffer, 0, Math.floor(bytes.length / OFFSET_BYTES));
  const sizeBytes = await fileSystem.getFileSize(path);
  if (offsets[offsetCount - 1] !== sizeBytes)
    throw new Error(`Invalid height grid ${path}: its index does not match its size of ${sizeBytes} bytes`);
  return offsets;
}

export async function openHeightGrid(fileSystem: FileSystem, path: string): Promise<HeightGrid> {
  const header = decodeHeader(await fileSystem.readFile(path, { offset: 0, length: HEADER_BYTES }));
  const offsets = await readBlockOffsets(fileSystem, path, getOffsetCount(header));
  // An edited route shares most of its blocks with the one before it.
  let previousBlocks = new Map<number, HeightBlock | null>();

  /** Null for a block of sea. */
  async function readBlock(blockIndex: number): Promise<HeightBlock | null> {
    const offset = offsets[blockIndex]!;
    const length = offsets[blockIndex + 1]! - offset;
    return length === 0 ? null : decodeBlock(await fileSystem.readFile(path, { offset, length }));
  }

  async function sampleElevations(coordinates: Coordinate[]): Promise<number[]> {
    const elevationsM = coordinates.map(() => 0);
    const blocks = new Map<number, HeightBlock | null>();

    async function sampleBlock([blockIndex, points]: [number, BlockPoint[]]): Promise<void> {
      const block = previousBlocks.get(blockIndex) ?? (await readBlock(blockIndex));
      blocks.set(blockIndex, block);
      if (!block) return;
      for (const { coordinateIndex, x, y } of points)
        elevationsM[coordinateIndex] = getBlockElevationM(block, x, y);
    }

    const groups = [...groupByBlockIndex(header, coordinates)];
    for (let start = 0; start < groups.length; start += BLOCKS_PER_BATCH) {
      if (start > 0) await yieldToEventLoop();
      await Promise.all(groups.slice(start, start + BLOCKS_PER_BATCH).map(sampleBlock));
    }
    previousBlocks = blocks;
    return elevationsM;
  }

  return { sampleElevations };
}
