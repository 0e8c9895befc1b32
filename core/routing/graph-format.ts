/** "VRTG" as a little-endian integer. */
const MARKER = 0x47545256;
/** Also increment it if `canUseEdgeClass` changes or a walking cost falls: the masks and landmarks depend on them. */
const VERSION = 1;
const ALIGNMENT_BYTES = 8;

/** Coordinates are stored in millionths of a degree. */
export const COORDINATE_SCALE = 1e6;
/** Bearings are stored in 256ths of a circle. */
export const DEGREES_PER_BEARING_UNIT = 360 / 256;
export const LANDMARK_COST_UNIT_S = 15;
/** Stands for a missing index. */
export const NONE = -1;

/**
 * The file's arrays, in order. A directed edge is `2 * edge` along the edge's points and `2 * edge + 1` against
 * them, so `directedEdge ^ 1` is its reverse. A directed arc is `2 * arc` upward and `2 * arc + 1` downward.
 * In an array named `xFirstYs`, the Ys of `x` run from element `x` up to element `x + 1`.
 */
const ARRAY_TYPES = {
  /** By directed edge. */
  tailNodes: Int32Array,
  departureBearings: Uint8Array,
  walkingTimesS: Float32Array,

  edgeLengthsM: Float32Array,
  edgeClassIndexes: Uint16Array,
  edgeRoadIndexes: Int32Array,
  /** The networks that each edge belongs to; see `getNetworkBit`. */
  edgeNetworkMasks: Int32Array,
  edgeFirstPoints: Int32Array,
  /** Longitude and latitude of each point. */
  points: Int32Array,
  /** A Flatbush index of the edges' bounds. */
  edgeTreeBytes: Uint8Array,

  nodeFirstEdges: Int32Array,
  /** The directed edges that leave each node. */
  nodeEdges: Int32Array,

  classFields: Int32Array,
  classFirstEdges: Int32Array,
  /** A bit for each day of the month, by schedule, vehicle and month. */
  closedDayMasks: Int32Array,
  /** String indexes of each road's name and number. */
  roadStrings: Int32Array,
  /** String indexes of each segment's base id and name. */
  segmentStrings: Int32Array,
  stringFirstCodeUnits: Int32Array,
  stringCodeUnits: Uint16Array,

  /** The hierarchy's vertices are numbered by rank. NONE for a node that only walkers can reach. */
  nodeVertices: Int32Array,
  /** Directed edge, tail vertex and head vertex of each link at a vertex split off for a turn restriction. */
  splitLinkEdges: Int32Array,
  splitLinkTails: Int32Array,
  splitLinkHeads: Int32Array,
  vertexFirstArcs: Int32Array,
  /** Ascending for each vertex, so the first is its parent in the elimination tree. */
  arcHeads: Int32Array,
  /** The directed edge of each directed arc; NONE for a shortcut. */
  arcEdges: Int32Array,
  arcFirstTriangles: Int32Array,
  /** For each lower triangle, the upward directed arcs from its lowest vertex to the arc's tail and head. */
  triangleTailArcs: Int32Array,
  triangleHeadArcs: Int32Array,

  /** Walking costs by landmark and node, in units of LANDMARK_COST_UNIT_S. */
  costsFromLandmarks: Uint16Array,
  costsToLandmarks: Uint16Array,
};

type ArrayName = keyof typeof ARRAY_TYPES;
export type GraphArrays = { [Name in ArrayName]: (typeof ARRAY_TYPES)[Name]['prototype'] };

const ARRAY_NAMES = Object.keys(ARRAY_TYPES) as ArrayName[];
/** The marker, the version and each array's length, as Uint32. */
const HEADER_LENGTH = 2 + ARRAY_NAMES.length;
const HEADER_BYTES = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;

function computeLayout(lengths: ArrayLike<number>): { byteOffsets: number[]; sizeBytes: number } {
  let sizeBytes = HEADER_BYTES;
  const byteOffsets = ARRAY_NAMES.map((name, index) => {
    const byteOffset = Math.ceil(sizeBytes / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
    sizeBytes = byteOffset + lengths[index]! * ARRAY_TYPES[name].BYTES_PER_ELEMENT;
    return byteOffset;
  });
  return { byteOffsets, sizeBytes };
}

export function encodeGraphArrays(arrays: GraphArrays): Uint8Array {
  const lengths = ARRAY_NAMES.map((name) => arrays[name].length);
  const { byteOffsets, sizeBytes } = computeLayout(lengths);
  const bytes = new Uint8Array(sizeBytes);
  new Uint32Array(bytes.buffer, 0, HEADER_LENGTH).set([MARKER, VERSION, ...lengths]);
  ARRAY_NAMES.forEach((name, index) => {
    const { buffer, byteOffset, byteLength } = arrays[name];
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), byteOffsets[index]);
  });
  return bytes;
}

/** Returns views of `bytes`, which are copied only if they are not aligned. */
export function decodeGraphArrays(bytes: Uint8Array): GraphArrays {
  const { buffer, byteOffset } = bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const header = new Uint32Array(buffer, byteOffset, bytes.length < HEADER_BYTES ? 0 : HEADER_LENGTH);
  if (header[0] !== MARKER) throw new Error('Invalid routing graph: expected a header that starts with VRTG');
  if (header[1] !== VERSION)
    throw new Error(`Unsupported routing graph: expected version ${VERSION}, got ${header[1]}`);

  const lengths = header.subarray(2);
  const { byteOffsets, sizeBytes } = computeLayout(lengths);
  if (sizeBytes !== bytes.length)
    throw new Error(`Invalid routing graph: expected ${sizeBytes} bytes, got ${bytes.length}`);
  const entries = ARRAY_NAMES.map((name, index) => [
    name,
    new ARRAY_TYPES[name](buffer as ArrayBuffer, byteOffset + byteOffsets[index]!, lengths[index]),
  ]);
  return Object.fromEntries(entries);
}
