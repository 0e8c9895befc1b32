import type { CatalogEntry } from './catalog';
import { getPlannedBytes, getVerifiedBytes, listMissingFiles } from './download-plan';
import { sumSizes } from './manifest';
import type { PackageId } from './package-files';
import type { DownloadStatus, PackageState } from './package-state';

/** A package as the screens present it. */
export interface MapPackage {
  id: PackageId;
  state: 'notInstalled' | 'installed' | 'updateAvailable' | DownloadStatus['type'];
  /** Version, size and checksum of the installed version, or else of the one to install. */
  entry: CatalogEntry | null;
  installedAtMs: number | null;
  isDamaged: boolean;
  /** Null when no download has been started. */
  downloadStatus: DownloadStatus | null;
  /** The size of the current download, or of the install, update or repair on offer. */
  downloadBytes: number;
  /** Verified chunks only. */
  bytesDone: number;
  /** `bytesDone` plus the chunks in transfer, for a progress bar that moves evenly. */
  bytesReceived: number;
  bytesPerSecond: number | null;
  remainingS: number | null;
}

function getState({ installed, offered, download }: PackageState): MapPackage['state'] {
  if (download) return download.status.type;
  if (!installed) return 'notInstalled';
  return offered && offered.checksum !== installed.entry.checksum ? 'updateAvailable' : 'installed';
}

/** The version that a new or resumed download installs. */
export function getTargetEntry({ offered, download, installed }: PackageState): CatalogEntry | null {
  return offered ?? download?.entry ?? installed?.entry ?? null;
}

function getDownloadBytes(state: PackageState): number {
  if (state.download) return getPlannedBytes(state.download);
  const entry = getTargetEntry(state);
  return entry ? sumSizes(listMissingFiles(state, entry)) : 0;
}

export function toMapPackage(id: PackageId, packageState: PackageState): MapPackage {
  const { installed, offered, download, damagedPaths } = packageState;
  const state = getState(packageState);
  const transfer = state === 'downloading' ? packageState.transfer : null;
  const downloadBytes = getDownloadBytes(packageState);
  const bytesDone = download ? getVerifiedBytes(download) : 0;
  const bytesReceived = Math.min(downloadBytes, bytesDone + (transfer?.unverifiedBytes ?? 0));
  const bytesPerSecond = transfer?.bytesPerSecond ?? null;
  return {
    id,
    state,
    entry: installed?.entry ?? download?.entry ?? offered,
    installedAtMs: installed?.installedAtMs ?? null,
    isDamaged: damagedPaths.length > 0,
    downloadStatus: download?.status ?? null,
    downloadBytes,
    bytesDone,
    bytesReceived,
    bytesPerSecond,
    remainingS: bytesPerSecond ? (downloadBytes - bytesReceived) / bytesPerSecond : null,
  };
}

/** From 0 to 1. */
export function getProgressFraction({ bytesReceived, downloadBytes }: MapPackage): number {
  return downloadBytes > 0 ? bytesReceived / downloadBytes : 1;
}
