import type { CatalogFile } from './catalog';
import type { PackageId } from './package-files';

const ARCHIVE_EXTENSION = '.zip';

export function getPackageDirectory(packageId: PackageId): string {
  return `maps/${packageId}`;
}

/** MapLibre caches archives by URL, so `uuid` gives a repaired or reinstalled file a path of its own. */
export function createFilePath(packageId: PackageId, file: CatalogFile, uuid: string): string {
  const extension = file.name.slice(file.name.lastIndexOf('.'));
  return `${getPackageDirectory(packageId)}/${file.sha256}-${uuid.slice(0, 8)}${extension}`;
}

/** Holds each chunk from its request until it has been written into its file. */
export function getChunkDirectory(packageId: PackageId): string {
  return `${getPackageDirectory(packageId)}/chunks`;
}

export function isArchive(path: string): boolean {
  return path.endsWith(ARCHIVE_EXTENSION);
}

/** The path that readers open: the extraction directory of an archive, or else the file itself. */
export function getContentPath(path: string): string {
  return isArchive(path) ? path.slice(0, -ARCHIVE_EXTENSION.length) : path;
}
