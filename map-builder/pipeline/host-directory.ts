import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import {
  CATALOG_PATH,
  FORMAT_VERSION,
  getChunkPath,
  MAX_CHUNK_BYTES,
  serializeChunkList,
  sumSizes,
  type CatalogEntry,
  type CatalogFile,
  type Chunk,
  type SourcesManifest,
} from '@/core/packages/catalog';
import { BASE_FILES, DETAILED_FILES, type PackageId } from '@/core/packages/package-files';
import { readStageStatistics, type StageStatistics } from './stage';
import { computeSha256 } from './stage-key';
import { writeFileAtomically } from './write-file-atomically';

/** Kept for a rollback. The app never requests it. */
export const PREVIOUS_CATALOG_PATH = `previous-${CATALOG_PATH}`;

const PACKAGE_FILE_NAMES: Record<PackageId, string[]> = {
  base: Object.values(BASE_FILES),
  detailed: Object.values(DETAILED_FILES),
};
const DATA_DATE_THEMES: Record<PackageId, string> = { base: 'roads', detailed: 'elevation' };
const SHA_256_PATTERN = /[0-9a-f]{64}/g;

interface PackageContent {
  id: PackageId;
  filePaths: string[];
  statistics: StageStatistics;
}

async function readFileIfPresent(path: string): Promise<Buffer> {
  return existsSync(path) ? readFile(path) : Buffer.alloc(0);
}

async function writeChunks(filePath: string, hostDirectory: string): Promise<CatalogFile> {
  const fileHash = createHash('sha256');
  const chunks: Chunk[] = [];
  for await (const bytes of createReadStream(filePath, { highWaterMark: MAX_CHUNK_BYTES })) {
    const sha256 = computeSha256(bytes);
    const chunkPath = join(hostDirectory, getChunkPath(sha256));
    if (!(await readFileIfPresent(chunkPath)).equals(bytes)) await writeFileAtomically(chunkPath, bytes);
    fileHash.update(bytes);
    chunks.push({ sha256, sizeBytes: bytes.length });
  }
  return { name: basename(filePath), sizeBytes: sumSizes(chunks), sha256: fileHash.digest('hex'), chunks };
}

async function writePackage(
  { id, filePaths, statistics }: PackageContent,
  manifest: SourcesManifest,
  hostDirectory: string,
): Promise<CatalogEntry> {
  const files: CatalogFile[] = [];
  for (const filePath of filePaths) files.push(await writeChunks(filePath, hostDirectory));
  const checksum = computeSha256(serializeChunkList(files));
  const dataDate = manifest.sources.find((source) => source.theme === DATA_DATE_THEMES[id])?.date ?? null;
  return {
    id,
    version: checksum.slice(0, 8),
    dataDate,
    sizeBytes: sumSizes(files),
    checksum,
    ...manifest,
    statistics,
    files,
  };
}

export async function collectPackageContent(
  id: PackageId,
  stageDirectories: string[],
): Promise<PackageContent> {
  const content: PackageContent = { id, filePaths: [], statistics: {} };
  for (const directory of stageDirectories) {
    const fileNames = (await readdir(directory)).filter((name) => PACKAGE_FILE_NAMES[id].includes(name));
    content.filePaths.push(...fileNames.sort().map((name) => join(directory, name)));
    Object.assign(content.statistics, await readStageStatistics(directory));
  }
  return content;
}

async function deleteUnreferencedChunks(hostDirectory: string, catalogTexts: string[]): Promise<void> {
  const chunksDirectory = join(hostDirectory, getChunkPath(''));
  const referencedHashes = new Set(catalogTexts.join().match(SHA_256_PATTERN));
  for (const name of await readdir(chunksDirectory))
    if (name.match(SHA_256_PATTERN) && !referencedHashes.has(name))
      await rm(join(chunksDirectory, name), { force: true });
}

/**
 * The catalog is written last and atomically, so a client never sees a package whose chunks are missing.
 * The previous release's chunks stay until the next one, so that downloads in progress can finish.
 */
export async function writeHostDirectory(
  hostDirectory: string,
  contents: PackageContent[],
  manifest: SourcesManifest,
): Promise<CatalogEntry[]> {
  const packages: CatalogEntry[] = [];
  for (const content of contents) packages.push(await writePackage(content, manifest, hostDirectory));

  const catalogPath = join(hostDirectory, CATALOG_PATH);
  const catalogText = JSON.stringify({ formatVersion: FORMAT_VERSION, packages });
  const previousCatalogText = (await readFileIfPresent(catalogPath)).toString();
  if (catalogText !== previousCatalogText) {
    if (previousCatalogText)
      await writeFileAtomically(join(hostDirectory, PREVIOUS_CATALOG_PATH), previousCatalogText);
    await writeFileAtomically(catalogPath, catalogText);
    await deleteUnreferencedChunks(hostDirectory, [catalogText, previousCatalogText]);
  }
  return packages;
}
