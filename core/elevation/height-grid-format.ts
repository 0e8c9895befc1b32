import { deflateSync, inflateSync } from 'fflate';
import { interpolateBilinear } from './interpolate-bilinear';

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
const HEIGHT_STEP_M = 0.25;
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

/** The two bytes of each Int16 sample, row by row. Samples are in units of HEIGHT_STEP_M. */
export interface HeightBlock {
  lowBytes: Uint8Array;
  highBytes: Int8Array;
}

const PLANE_BYTES = BLOCK_SAMPLE_COUNT ** 2;
/** BFINAL, in the first byte of a deflate block (RFC 1951). */
const FINAL_BLOCK_BIT = 1;

/**
 * One deflate stream of the low bytes, then the high bytes. Low bytes are nearly random, so they get level 0:
 * Huffman codes would save little, and decoding them would be most of the work for a route's profile.
 */
export function encodeBlock(heightsM: Float32Array): Uint8Array {
  const samples = new Int16Array(heightsM.map((heightM) => Math.round(heightM / HEIGHT_STEP_M)));
  if (samples.every((sample) => sample === 0)) return new Uint8Array(0);
  const lowStream = deflateSync(new Uint8Array(samples.map((sample) => sample & 0xff)), { level: 0 });
  const highStream = deflateSync(new Uint8Array(samples.map((sample) => sample >> 8)), { level: 9 });
  const bytes = new Uint8Array(lowStream.length + highStream.length);
  bytes.set(lowStream);
  bytes.set(highStream, lowStream.length);
  bytes[0]! &= ~FINAL_BLOCK_BIT;
  return bytes;
}

export function decodeBlock(bytes: Uint8Array): HeightBlock {
  const planes = new Uint8Array(2 * PLANE_BYTES);
  const { length } = inflateSync(bytes, { out: planes });
  if (length !== planes.length)
    throw new Error(`Invalid height grid block: expected ${planes.length} bytes, got ${length}`);
  return { lowBytes: planes.subarray(0, PLANE_BYTES), highBytes: new Int8Array(planes.buffer, PLANE_BYTES) };
}

function getSample({ lowBytes, highBytes }: HeightBlock, index: number): number {
  return (highBytes[index]! << 8) | lowBytes[index]!;
}

/** `x` and `y` are in cells from the block's north-west sample. */
export function getBlockElevationM(block: HeightBlock, x: number, y: number): number {
  const northIndex = Math.floor(y) * BLOCK_SAMPLE_COUNT + Math.floor(x);
  const southIndex = northIndex + BLOCK_SAMPLE_COUNT;
  const corners = [
    getSample(block, northIndex),
    getSample(block, northIndex + 1),
    getSample(block, southIndex),
    getSample(block, southIndex + 1),
  ];
  return interpolateBilinear(corners, 2, x % 1, y % 1) * HEIGHT_STEP_M;
}
