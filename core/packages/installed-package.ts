import type { CatalogEntry } from './catalog';
import type { PackageId } from './package-files';

export interface InstalledPackage {
  entry: CatalogEntry;
  installedAtMs: number;
  /** FileSystem path by file name. For a `.zip` file it is the directory that holds the extracted entries. */
  filePaths: Record<string, string>;
}

export type InstalledPackages = Record<PackageId, InstalledPackage | null>;
