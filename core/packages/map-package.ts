import { sumSizes, type CatalogEntry } from './catalog';
import { getPlannedBytes, getVerifiedBytes, listMissingFiles } from './download-plan';
import type { PackageId } from './package-files';
import type { DownloadStatus, PackageState, PauseReason } from './package-state';

/** A package as the screens present it. */
export interface MapPackage {
  id: PackageId;
  state: 'notInstalled' | 'installed' | 'updateAvailable' | DownloadStatus['type'];
  /** Version, size and checksum of the installed version, or else of the one to install. */
  entry: CatalogEntry | null;
  /** The version on offer or in download, when another is installed. */
  updateEntry: CatalogEntry | null;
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

function getUpdateEntry({ installed, offered, download }: PackageState): CatalogEntry | null {
  const entry = download?.entry ?? offered;
  return installed && entry?.checksum !== installed.entry.checksum ? entry : null;
}

function getState(state: PackageState): MapPackage['state'] {
  if (state.download) return state.download.status.type;
  if (!state.installed) return 'notInstalled';
  return getUpdateEntry(state) ? 'updateAvailable' : 'installed';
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
    updateEntry: getUpdateEntry(packageState),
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

/** The installed version plus the verified part of a download. */
export function getStoredBytes({ entry, installedAtMs, bytesDone }: MapPackage): number {
  return bytesDone + (entry && installedAtMs !== null ? entry.sizeBytes : 0);
}

export type StartAction = 'download' | 'update' | 'repair' | 'resume' | 'retry';

/** What `startDownload` would do now; null when there is nothing to start. */
export function getStartAction({ state, isDamaged }: MapPackage): StartAction | null {
  switch (state) {
    case 'notInstalled':
      return 'download';
    case 'paused':
      return 'resume';
    case 'failed':
      return 'retry';
    case 'updateAvailable':
      return isDamaged ? 'repair' : 'update';
    case 'installed':
      return isDamaged ? 'repair' : null;
    case 'downloading':
    case 'verifying':
      return null;
  }
}

/** Whether the package has an unfinished download or damaged files. */
export function isIncomplete({ downloadStatus, isDamaged }: MapPackage): boolean {
  return downloadStatus !== null || isDamaged;
}

export function getPauseReason({ downloadStatus }: MapPackage): PauseReason | null {
  return downloadStatus?.type === 'paused' ? downloadStatus.reason : null;
}
