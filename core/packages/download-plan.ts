import { sum } from 'es-toolkit/math';
import { z } from 'zod';
import { serializeChunkList, sumSizes, type CatalogEntry, type CatalogFile } from './catalog';
import { listChunks, listFiles, manifestSchema, type Manifest, type StoredFile } from './manifest';
import { createFilePath } from './package-paths';

export const downloadPlanSchema = manifestSchema.extend({
  /** The files to write. The others are shared with the installed version. */
  newFileNames: z.array(z.string()),
  /** Size in bytes by chunk id, for each chunk that has been verified and written. */
  verifiedChunks: z.record(z.string(), z.number()),
});

export type DownloadPlan = z.infer<typeof downloadPlanSchema>;

interface LocalFiles {
  installed: Manifest | null;
  damagedPaths: string[];
  download: DownloadPlan | null;
}

function findIdenticalFile(candidates: StoredFile[], file: CatalogFile): StoredFile | undefined {
  return candidates.find(
    (candidate) =>
      candidate.sha256 === file.sha256 && serializeChunkList([candidate]) === serializeChunkList([file]),
  );
}

function listIntactFiles({ installed, damagedPaths }: LocalFiles): StoredFile[] {
  return listFiles(installed).filter(({ path }) => !damagedPaths.includes(path));
}

/** The files of `entry` that are not installed, have changed or are damaged. */
export function listMissingFiles(localFiles: LocalFiles, entry: CatalogEntry): CatalogFile[] {
  const intactFiles = listIntactFiles(localFiles);
  return entry.files.filter((file) => !findIdenticalFile(intactFiles, file));
}

export function listNewFiles(plan: DownloadPlan): StoredFile[] {
  return listFiles(plan).filter(({ name }) => plan.newFileNames.includes(name));
}

/** Plans the installation of `entry`, keeping intact installed files and the progress of an earlier download. */
export function planDownload(
  localFiles: LocalFiles,
  entry: CatalogEntry,
  createUuid: () => string,
): DownloadPlan {
  const { download } = localFiles;
  const reusableFiles = [...listIntactFiles(localFiles), ...(download ? listNewFiles(download) : [])];
  const newFileNames = listMissingFiles(localFiles, entry).map(({ name }) => name);
  const plan: DownloadPlan = { entry, paths: {}, newFileNames, verifiedChunks: {} };
  for (const file of entry.files) {
    plan.paths[file.name] =
      findIdenticalFile(reusableFiles, file)?.path ?? createFilePath(entry.id, file, createUuid());
  }
  for (const { id, sizeBytes } of listNewFiles(plan).flatMap(listChunks)) {
    if (download?.verifiedChunks[id]) plan.verifiedChunks[id] = sizeBytes;
  }
  return plan;
}

export function getPlannedBytes(plan: DownloadPlan): number {
  return sumSizes(listNewFiles(plan));
}

export function getVerifiedBytes(plan: DownloadPlan): number {
  return sum(Object.values(plan.verifiedChunks));
}

/** The bytes still to be written, plus 10 %. */
export function getRequiredFreeBytes(remainingBytes: number): number {
  return remainingBytes + Math.ceil(remainingBytes / 10);
}
