import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import type { StoredChunk } from './manifest';
import type { PackageContext } from './package-context';

/** Writes block the JavaScript thread on a phone, so each one is kept within a frame. */
const WRITE_SLICE_BYTES = 1_000_000;

/** Resolves to null when the bytes at the chunk's location are missing, unreadable or fail their checksum. */
export async function readVerifiedChunk(
  { fileSystem, crypto }: PackageContext,
  { path, offset, sizeBytes, sha256 }: StoredChunk,
): Promise<Uint8Array | null> {
  if (((await fileSystem.getFileSize(path)) ?? 0) < offset + sizeBytes) return null;
  const bytes = await fileSystem.readFile(path, { offset, length: sizeBytes }).catch(() => null);
  return bytes && (await crypto.computeSha256(bytes)) === sha256 ? bytes : null;
}

/** Writes `source` into the location of `destination`. Resolves to false, writing nothing, if it fails verification. */
export async function copyVerifiedChunk(
  context: PackageContext,
  source: StoredChunk,
  destination: StoredChunk,
): Promise<boolean> {
  const bytes = await readVerifiedChunk(context, source);
  if (!bytes) return false;
  const file = await context.fileSystem.openFile(destination.path);
  try {
    for (let start = 0; start < bytes.length; start += WRITE_SLICE_BYTES) {
      if (start > 0) await yieldToEventLoop();
      await file.write(destination.offset + start, bytes.subarray(start, start + WRITE_SLICE_BYTES));
    }
  } finally {
    await file.close();
  }
  return true;
}
