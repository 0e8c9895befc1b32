import { z } from 'zod';
import { catalogEntrySchema, type CatalogFile, type Chunk } from './catalog';

/** One version of a package, and where its files are stored. */
export const manifestSchema = z.object({
  entry: catalogEntrySchema,
  /** FileSystem path by file name. */
  paths: z.record(z.string(), z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface StoredFile extends CatalogFile {
  path: string;
}

export interface StoredChunk extends Chunk {
  /** Unique among all stored files, and valid as a file name. */
  id: string;
  path: string;
  offset: number;
}

export function listFiles(manifest: Manifest | null): StoredFile[] {
  return manifest?.entry.files.map((file) => ({ ...file, path: manifest.paths[file.name]! })) ?? [];
}

export function listChunks({ path, chunks }: StoredFile): StoredChunk[] {
  const baseName = path.slice(path.lastIndexOf('/') + 1);
  const storedChunks: StoredChunk[] = [];
  let offset = 0;
  for (const [chunkIndex, chunk] of chunks.entries()) {
    storedChunks.push({ ...chunk, id: `${baseName}.${chunkIndex}`, path, offset });
    offset += chunk.sizeBytes;
  }
  return storedChunks;
}
