import { createStore } from 'zustand/vanilla';
import type { Adapters, ReadonlyStore } from '@/core/adapters';
import type { InstalledPackages } from './installed-package';
import type { PackageId } from './package-files';

export interface PackageManager {
  /** Changes only when a version is switched or deleted, never during a download. */
  installed: ReadonlyStore<InstalledPackages>;
  restoreState(): Promise<void>;
  refreshCatalog(): Promise<void>;
  /** Resolves when the download has ended, whether installed, paused or failed. */
  startDownload(packageId: PackageId): Promise<void>;
  /** Checks the installed files against their checksums after a read failure, and offers a repair. */
  verifyPackage(packageId: PackageId): Promise<void>;
}

// SKELETON
export function createPackageManager(_adapters: Adapters): PackageManager {
  return {
    installed: createStore<InstalledPackages>(() => ({ base: null, detailed: null })),
    restoreState: async () => {},
    verifyPackage: async () => {},
    refreshCatalog: async () => {},
    startDownload: async () => {},
  };
}
