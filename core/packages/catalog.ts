import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { PACKAGE_IDS } from './package-files';

export const FORMAT_VERSION = 1;
export const MAX_CHUNK_BYTES = 8_000_000;
export const MAX_FILE_BYTES = 2 ** 31 - 1;

/** Paths relative to the host's base URL. */
export const CATALOG_PATH = `catalog-v${FORMAT_VERSION}.json`;

export function getChunkPath(sha256: string): string {
  return `chunks/${sha256}`;
}

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const chunkSchema = z.object({ sha256: sha256Schema, sizeBytes: z.int().positive().max(MAX_CHUNK_BYTES) });

const fileSchema = z.object({
  name: z.string().regex(/^[a-z0-9-]+\.[a-z0-9]+$/),
  sizeBytes: z.int().positive().max(MAX_FILE_BYTES),
  sha256: sha256Schema,
  chunks: z.array(chunkSchema).min(1),
});

/** The contents of a sources directory's `sources.json`. */
export const sourcesManifestSchema = z.object({
  isSample: z.boolean(),
  demResolutionM: z.number().positive(),
  sources: z.array(
    z.object({
      theme: z.string(),
      attribution: z.string(),
      license: z.string(),
      date: z.string().nullable(),
    }),
  ),
});

export const catalogEntrySchema = sourcesManifestSchema.extend({
  id: z.enum(PACKAGE_IDS),
  version: z.string().min(1),
  /** `YYYY-MM` of the road data, or of the elevation data for Detailed; null when the source states none. */
  dataDate: z.string().nullable(),
  sizeBytes: z.int().positive(),
  /** SHA-256 of `serializeChunkList(files)`. */
  checksum: sha256Schema,
  /** Figures reported by the build stages, such as `placeCount` and `trailCount`. */
  statistics: z.record(z.string(), z.number()),
  files: z.array(fileSchema).min(1),
});

export const catalogSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  packages: z.array(catalogEntrySchema),
});

export type Chunk = z.infer<typeof chunkSchema>;
export type CatalogFile = z.infer<typeof fileSchema>;
export type SourcesManifest = z.infer<typeof sourcesManifestSchema>;
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
export type Catalog = z.infer<typeof catalogSchema>;

/** The text that a package's checksum covers: one line for each chunk. */
export function serializeChunkList(files: CatalogFile[]): string {
  return files
    .flatMap((file) => file.chunks.map((chunk) => `${file.name} ${chunk.sizeBytes} ${chunk.sha256}\n`))
    .join('');
}

export function sumSizes(items: { sizeBytes: number }[]): number {
  return sumBy(items, (item) => item.sizeBytes);
}
