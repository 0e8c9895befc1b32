import type { PackageId } from './package-files';
import type { PackageManager } from './package-manager';

/** A lazily opened file of an installed package. It is closed when the file is replaced or deleted. */
export interface PackageResource<Resource> {
  /** Identifies the installed content; null when the package is not installed. */
  getPath(): string | null;
  /** Resolves to null when the package is not installed, and rejects when the file cannot be opened. */
  load(): Promise<Resource | null>;
}

interface PackageResourceOptions<Resource> {
  packageId: PackageId;
  fileName: string;
  open(path: string): Promise<Resource>;
  close?(resource: Resource): Promise<void>;
}

export function createPackageResource<Resource>(
  packages: Pick<PackageManager, 'installed' | 'verifyPackage'>,
  { packageId, fileName, open, close }: PackageResourceOptions<Resource>,
): PackageResource<Resource> {
  let opened: { path: string; resource: Promise<Resource> } | null = null;

  function getPath(): string | null {
    return packages.installed.getState()[packageId]?.filePaths[fileName] ?? null;
  }

  async function openResource(path: string): Promise<Resource> {
    try {
      return await open(path);
    } catch (error) {
      if (opened?.path === path) opened = null;
      void packages.verifyPackage(packageId);
      throw error;
    }
  }

  packages.installed.subscribe(() => {
    if (!opened || opened.path === getPath()) return;
    // A failure to open has been reported to the caller of `load`, and the file is deleted even if closing fails.
    opened.resource.then(close).catch(() => undefined);
    opened = null;
  });

  return {
    getPath,
    async load() {
      const path = getPath();
      if (path === null) return null;
      opened ??= { path, resource: openResource(path) };
      return opened.resource;
    },
  };
}
