import { gzipSync } from 'node:zlib';
import { chunk } from 'es-toolkit/array';
import type { Entry } from 'pmtiles';

export const HEADER_BYTES = 127;

/** Readers fetch the header and the root directory in one request of 16 KiB. */
const MAX_ROOT_BYTES = 16_384 - HEADER_BYTES;
const MIN_LEAF_ENTRY_COUNT = 4096;

interface Directories {
  root: Buffer;
  leaves: Buffer;
}

function encodeVarint(value: number): number[] {
  const bytes: number[] = [];
  let remainder = value;
  for (; remainder >= 0x80; remainder = Math.floor(remainder / 0x80)) bytes.push((remainder % 0x80) + 0x80);
  return [...bytes, remainder];
}

function serializeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }, index) => {
      const previous = entries[index - 1];
      return previous && offset === previous.offset + previous.length ? 0 : offset + 1;
    }),
  ];
  return gzipSync(Uint8Array.from(values.flatMap(encodeVarint)));
}

function splitIntoLeaves(entries: Entry[], leafEntryCount: number): Directories {
  const rootEntries: Entry[] = [];
  const leaves: Buffer[] = [];
  let offset = 0;
  for (const leafEntries of chunk(entries, leafEntryCount)) {
    const leaf = serializeDirectory(leafEntries);
    rootEntries.push({ tileId: leafEntries[0]!.tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: serializeDirectory(rootEntries), leaves: Buffer.concat(leaves) };
}

/** `entries` must be sorted by `tileId`. */
export function buildDirectories(entries: Entry[]): Directories {
  if (entries.length <= MIN_LEAF_ENTRY_COUNT) {
    const root = serializeDirectory(entries);
    if (root.length <= MAX_ROOT_BYTES) return { root, leaves: Buffer.alloc(0) };
  }
  for (let leafEntryCount = MIN_LEAF_ENTRY_COUNT; ; leafEntryCount *= 2) {
    const directories = splitIntoLeaves(entries, leafEntryCount);
    if (directories.root.length <= MAX_ROOT_BYTES) return directories;
  }
}
