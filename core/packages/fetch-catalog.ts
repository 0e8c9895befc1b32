import { strToU8 } from 'fflate';
import { z } from 'zod';
import {
  CATALOG_PATH,
  catalogSchema,
  FORMAT_VERSION,
  serializeChunkList,
  sumSizes,
  type Catalog,
  type CatalogEntry,
} from './catalog';
import type { DownloadPolicy } from './download-policy';
import type { PackageAdapters } from './package-context';
import { isHtml, PackageError } from './package-error';

/** Two entries must fit in one 2 MB key-value entry. The catalog of full national data is about 50 kB. */
const MAX_CATALOG_LENGTH = 500_000;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

const newerFormatSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

async function fetchText(http: PackageAdapters['http'], url: string, timeoutMs: number): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await http.fetch(url, {
      signal: controller.signal,
      headers: { 'Cache-Control': 'no-cache' },
    });
    if (response.ok) return await response.text();
    const reason = response.status === NETWORK_AUTHENTICATION_REQUIRED ? 'captivePortal' : 'network';
    throw new PackageError(reason, `${url}: status ${response.status}`);
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(text: string): unknown {
  if (isHtml(text)) throw new PackageError('captivePortal', 'Catalog: expected JSON, got HTML');
  if (text.length > MAX_CATALOG_LENGTH)
    throw new PackageError('invalidPackage', `Catalog: length ${text.length} exceeds ${MAX_CATALOG_LENGTH}`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new PackageError('invalidPackage', `Catalog: ${String(error)}`);
  }
}

function parseCatalog(json: unknown): Catalog {
  if (newerFormatSchema.safeParse(json).success)
    throw new PackageError('newerFormat', `Catalog: formatVersion is greater than ${FORMAT_VERSION}`);
  const result = catalogSchema.safeParse(json);
  if (!result.success) throw new PackageError('invalidPackage', `Catalog: ${z.prettifyError(result.error)}`);
  if (!result.data.packages.some(({ id }) => id === 'base'))
    throw new PackageError('invalidPackage', 'Catalog: no package has id "base"');
  return result.data;
}

async function assertConsistent(
  crypto: PackageAdapters['crypto'],
  entry: CatalogEntry,
  requiredFileNames: string[] = [],
): Promise<void> {
  const { files } = entry;
  const fileNames = new Set(files.map(({ name }) => name));
  const checks = {
    'file names are not unique': fileNames.size === files.length,
    'a required file is missing': requiredFileNames.every((name) => fileNames.has(name)),
    'sizeBytes is not the sum of its files': entry.sizeBytes === sumSizes(files),
    "a file's sizeBytes is not the sum of its chunks": files.every(
      (file) => file.sizeBytes === sumSizes(file.chunks),
    ),
    'checksum does not match the chunk list':
      entry.checksum === (await crypto.computeSha256(strToU8(serializeChunkList(files)))),
  };
  for (const [problem, isValid] of Object.entries(checks)) {
    if (!isValid) throw new PackageError('invalidPackage', `Package ${entry.id}: ${problem}`);
  }
}

/** Rejects with a PackageError, or with the HTTP client's error when the host is unreachable. */
export async function fetchCatalog(
  { http, crypto, mapHostUrl }: Pick<PackageAdapters, 'http' | 'crypto' | 'mapHostUrl'>,
  { catalogTimeoutMs, requiredFileNames }: DownloadPolicy,
): Promise<Catalog> {
  const text = await fetchText(http, `${mapHostUrl}/${CATALOG_PATH}`, catalogTimeoutMs);
  const catalog = parseCatalog(parseJson(text));
  for (const entry of catalog.packages) await assertConsistent(crypto, entry, requiredFileNames[entry.id]);
  return catalog;
}
