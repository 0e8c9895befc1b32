import { filterAsync } from 'es-toolkit/array';
import { copyVerifiedChunk } from './chunk-files';
import { listUnverifiedChunks } from './download-plan';
import type { StoredChunk } from './manifest';
import { isWaitingForNetwork } from './network-rules';
import type { PackageContext } from './package-context';
import { getChunkDirectory } from './package-paths';

export function getTemporaryChunk({ packageId }: PackageContext, chunk: StoredChunk): StoredChunk {
  return { ...chunk, path: `${getChunkDirectory(packageId)}/${chunk.id}`, offset: 0 };
}

/** Whether the temporary file has the size of `chunk`. Its content is not verified. */
export async function isChunkReceived(context: PackageContext, chunk: StoredChunk): Promise<boolean> {
  return (await context.fileSystem.getFileSize(getTemporaryChunk(context, chunk).path)) === chunk.sizeBytes;
}

export async function listReceivedChunks(
  context: PackageContext,
  chunks: StoredChunk[],
): Promise<StoredChunk[]> {
  const fileNames = await context.fileSystem.listDirectory(getChunkDirectory(context.packageId));
  const requestedChunks = chunks.filter(({ id }) => fileNames.includes(id));
  return filterAsync(requestedChunks, (chunk) => isChunkReceived(context, chunk));
}

/** The temporary file outlives the state's write, so a kill at any point loses no verified bytes. */
export async function commitChunk(context: PackageContext, chunk: StoredChunk): Promise<void> {
  context.store.dispatch({ type: 'chunkVerified', chunk });
  await context.store.saveState();
  await context.fileSystem.deletePath(getTemporaryChunk(context, chunk).path);
}

/** Verifies and writes the received chunks, for as long as the download is waiting for a network. */
export async function writeReceivedChunks(context: PackageContext): Promise<void> {
  const { download } = context.store.getState();
  if (!download) return;
  for (const chunk of await listReceivedChunks(context, listUnverifiedChunks(download))) {
    if (!isWaitingForNetwork(context.store.getState().download?.status)) return;
    if (await copyVerifiedChunk(context, getTemporaryChunk(context, chunk), chunk))
      await commitChunk(context, chunk);
  }
}
