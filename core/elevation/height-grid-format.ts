import { deflateSync, inflateSync } from 'fflate';

/**
 * A height grid file holds a header, the offsets of its blocks, and the blocks; all little-endian.
 * Samples lie on a regular longitude and latitude grid, so that reading needs no projection.
 * Blocks run row by row from the north-west, and a block of zeros has no bytes.
 */
export interface HeightGridHeader {
  westDeg: number;
  northDeg: number;
  lonStepDeg: number;
  latStepDeg: number;
  blockColumnCount: number;
  blockRowCount: number;
}

/** Small blocks keep a route from inflating much more than the samples along it. */
export const BLOCK_CELL_COUNT = 32;
/** Adjacent blocks share their edge samples, so that interpolation needs only one block. */
export const BLOCK_SAMPLE_COUNT = BLOCK_CELL_COUNT + 1;
export const HEIGHT_STEP_M = 0.25;
export const OFFSET_BYTES = Uint32Array.BYTES_PER_ELEMENT;

/** ASCII `VHG1`. The digit is the format version. */
const MAGIC = 0x31474856;
const MAGIC_BYTES = 8;
const HEADER_FIELDS = [
  'westDeg',
  'northDeg',
  'lonStepDeg',
  'latStepDeg',
  'blockColumnCount',
  'blockRowCount',
] as const;
export const HEADER_BYTES = MAGIC_BYTES + HEADER_FIELDS.length * Float64Array.BYTES_PER_ELEMENT;

export function encodeHeader(header: HeightGridHeader): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  new Uint32Array(bytes.buffer)[0] = MAGIC;
  new Float64Array(bytes.buffer, MAGIC_BYTES).set(HEADER_FIELDS.map((field) => header[field]));
  return bytes;
}

/** `bytes` must start at offset 0 of its buffer. */
export function decodeHeader(bytes: Uint8Array): HeightGridHeader {
  if (bytes.length < HEADER_BYTES || new Uint32Array(bytes.buffer, 0, 1)[0] !== MAGIC)
    throw new Error('Invalid height grid: expected a header that starts with VHG1');
  const values = new Float64Array(bytes.buffer, MAGIC_BYTES, HEADER_FIELDS.length);
  const entries = HEADER_FIELDS.map((field, index) => [field, values[index]]);
  return Object.fromEntries(entries) as HeightGridHeader;
}

/** One offset for each block, then the file size. */
export function getOffsetCount(header: HeightGridHeader): number {
  return header.blockColumnCount * header.blockRowCount + 1;
}

/** Stores each Int16 sample as the difference from the previous one, which deflates better. */
export function encodeBlock(heightsM: Float32Array): Uint8Array {
  const samples = new Int16Array(heightsM.map((heightM) => Math.round(heightM / HEIGHT_STEP_M)));
  if (samples.every((sample) => sample === 0)) return new Uint8Array(0);
  for (let index = samples.length - 1; index > 0; index--) samples[index]! -= samples[index - 1]!;
  return deflateSync(new Uint8Array(samples.buffer), { level: 9 });
}

/** Returns the block's samples row by row, in units of HEIGHT_STEP_M. */
export function decodeBlock(bytes: Uint8Array): Int16Array {
  const samples = new Int16Array(BLOCK_SAMPLE_COUNT ** 2);
  const { length } = inflateSync(bytes, { out: new Uint8Array(samples.buffer) });
  if (length !== samples.byteLength)
    throw new Error(`Invalid height grid block: expected ${samples.byteLength} bytes, got ${length}`);
  for (let index = 1; index < samples.length; index++) samples[index]! += samples[index - 1]!;
  return samples;
}

/** `values` holds rows of `width` values. `x` and `y` must be less than the last column and row index. */
export function interpolateBilinear(values: ArrayLike<number>, width: number, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * width + column;
  const top = values[index]! + (values[index + 1]! - values[index]!) * (x - column);
  const bottom =
    values[index + width]! + (values[index + width + 1]! - values[index + width]!) * (x - column);
  return top + (bottom - top) * (y - row);
}
