import type { Adapters } from '@/core/adapters';
import type { DownloadPolicy } from './download-policy';
import type { PackageId } from './package-files';
import type { PackageStore } from './package-store';

export type PackageAdapters = Pick<
  Adapters,
  'mapHostUrl' | 'fileSystem' | 'http' | 'keyValueStore' | 'crypto' | 'clock' | 'networkType' | 'appState'
>;

/** What every operation on one package needs. */
export interface PackageContext extends PackageAdapters {
  packageId: PackageId;
  store: PackageStore;
  policy: DownloadPolicy;
}

export interface DownloadContext extends PackageContext {
  /** Aborted when the download is paused or cancelled. */
  signal: AbortSignal;
}
