import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '@/core/adapters';
import { settleAll } from '@/core/async/settle-all';
import { DEFAULT_DOWNLOAD_POLICY, type DownloadPolicy } from './download-policy';
import { fetchCatalog } from './fetch-catalog';
import { toInstalledPackage, type InstalledPackages } from './installed-package';
import { getTargetEntry } from './map-package';
import type { PackageAdapters } from './package-context';
import { PackageError, type FailureReason } from './package-error';
import { PACKAGE_IDS, type PackageId } from './package-files';
import { createPackageInstaller, type PackageInstaller } from './package-installer';
import type { PackageState } from './package-state';
import { createPackageStore, type PackageStore } from './package-store';
import { createPackageVerifier, type PackageVerifier } from './package-verifier';

export type CatalogStatus =
  { type: 'idle' | 'loading' | 'loaded' } | { type: 'failed'; reason: FailureReason };

export interface PackageManager {
  /** Changes only when a version is switched or deleted, never during a download. */
  installed: ReadonlyStore<InstalledPackages>;
  catalogStatus: ReadonlyStore<CatalogStatus>;
  /** Changes several times a second during a download. `toMapPackage` presents it. */
  getPackageStore(packageId: PackageId): ReadonlyStore<PackageState>;
  /** Also checks the installed files' sizes, and resumes an interrupted download without waiting for it. */
  restoreState(): Promise<void>;
  /** Never rejects: the outcome is in `catalogStatus`. */
  refreshCatalog(): Promise<void>;
  /**
   * Installs, updates, repairs, resumes or retries.
   * Resolves when the download has ended, whether installed, paused or failed.
   */
  startDownload(packageId: PackageId, options?: { allowMobileData: boolean }): Promise<void>;
  pauseDownload(packageId: PackageId): Promise<void>;
  /** Deletes what has been downloaded, and keeps the installed version. */
  cancelDownload(packageId: PackageId): Promise<void>;
  /** Deleting Base also deletes Detailed. */
  deletePackage(packageId: PackageId): Promise<void>;
  /** Checks the installed files against their checksums after a read failure, and offers a repair. */
  verifyPackage(packageId: PackageId): Promise<void>;
}

interface ManagedPackage {
  store: PackageStore;
  installer: PackageInstaller;
  verifier: PackageVerifier;
}

export function createPackageManager(
  adapters: PackageAdapters,
  policy: DownloadPolicy = DEFAULT_DOWNLOAD_POLICY,
): PackageManager {
  const installed = createStore<InstalledPackages>(() => ({ base: null, detailed: null }));
  const catalogStatus = createStore<CatalogStatus>(() => ({ type: 'idle' }));
  const packages = { base: createManagedPackage('base'), detailed: createManagedPackage('detailed') };
  let catalogRequest: Promise<void> | null = null;

  function createManagedPackage(packageId: PackageId): ManagedPackage {
    const store = createPackageStore(adapters.keyValueStore, packageId);
    const context = { ...adapters, packageId, store, policy };
    const installer = createPackageInstaller(context);
    store.subscribe((state, previousState) => {
      if (state.installed !== previousState.installed)
        installed.setState({ [packageId]: state.installed && toInstalledPackage(state.installed) });
    });
    adapters.networkType.subscribe(() => void installer.applyNetworkRules());
    adapters.appState.subscribe((appState) => {
      if (appState === 'active') void installer.applyNetworkRules();
    });
    return { store, installer, verifier: createPackageVerifier(context) };
  }

  async function restorePackage(packageId: PackageId): Promise<void> {
    const { store, installer, verifier } = packages[packageId];
    if (!(await store.loadState())) return;
    await verifier.checkSizes();
    await installer.deleteLeftoverFiles();
    void installer.applyNetworkRules();
  }

  async function loadCatalog(): Promise<void> {
    catalogStatus.setState({ type: 'loading' }, true);
    try {
      const catalog = await fetchCatalog(adapters, policy);
      for (const packageId of PACKAGE_IDS) {
        const entry = catalog.packages.find(({ id }) => id === packageId) ?? null;
        packages[packageId].store.dispatch({ type: 'catalogLoaded', entry });
      }
      catalogStatus.setState({ type: 'loaded' }, true);
    } catch (error) {
      const reason = error instanceof PackageError ? error.reason : 'network';
      catalogStatus.setState({ type: 'failed', reason }, true);
    } finally {
      catalogRequest = null;
    }
  }

  function refreshCatalog(): Promise<void> {
    catalogRequest ??= loadCatalog();
    return catalogRequest;
  }

  return {
    installed,
    catalogStatus,
    refreshCatalog,
    getPackageStore: (packageId) => packages[packageId].store,
    restoreState: () => settleAll(PACKAGE_IDS.map(restorePackage)),
    async startDownload(packageId, options) {
      const { store, installer } = packages[packageId];
      const { offered, download } = store.getState();
      // After a failure, the host may have replaced the version that was being downloaded.
      const needsCatalog = download ? download.status.type === 'failed' : offered === null;
      if (needsCatalog) await refreshCatalog();
      if (packageId === 'detailed' && !installed.getState().base)
        throw new Error('Package "detailed" requires package "base" to be installed');
      const entry = getTargetEntry(store.getState());
      if (entry) await installer.startDownload(entry, options?.allowMobileData ?? false);
    },
    pauseDownload: (packageId) => packages[packageId].installer.pauseDownload('user'),
    cancelDownload: (packageId) => packages[packageId].installer.cancelDownload(),
    deletePackage(packageId) {
      const packageIds: PackageId[] = packageId === 'base' ? ['detailed', 'base'] : ['detailed'];
      return settleAll(packageIds.map((id) => packages[id].installer.deletePackage()));
    },
    verifyPackage: (packageId) => packages[packageId].verifier.verifyFiles(),
  };
}
