import type { CatalogEntry } from './catalog';
import { listFiles, type Manifest } from './manifest';
import type { PackageId } from './package-files';
import { getContentPath } from './package-paths';

export interface InstalledPackage {
  entry: CatalogEntry;
  installedAtMs: number;
  /** FileSystem path by file name. For a `.zip` file it is the directory that holds the extracted entries. */
  filePaths: Record<string, string>;
}

export type InstalledPackages = Record<PackageId, InstalledPackage | null>;

export function toInstalledPackage(manifest: Manifest & { installedAtMs: number }): InstalledPackage {
  const filePaths = Object.fromEntries(
    listFiles(manifest).map(({ name, path }) => [name, getContentPath(path)]),
  );
  return { entry: manifest.entry, installedAtMs: manifest.installedAtMs, filePaths };
}
