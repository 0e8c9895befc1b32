import type { NetworkType } from '@/core/adapters';
import { hasEveryChunk } from './download-plan';
import type { Download, DownloadStatus, PauseReason } from './package-state';

/** Null when the download may use this network, or has every chunk and needs none. */
export function getNetworkPauseReason(
  networkType: NetworkType,
  download: Download | null,
): PauseReason | null {
  if (!download || hasEveryChunk(download)) return null;
  if (networkType === 'none') return 'offline';
  return networkType === 'cellular' && !download.isMobileDataAllowed ? 'mobileData' : null;
}

export function isWaitingForNetwork(status: DownloadStatus | undefined): boolean {
  return status?.type === 'paused' && status.reason !== 'user';
}

/** Whether a download continues without the user after a restart, a network change or a return to the app. */
export function canResumeAutomatically(status: DownloadStatus): boolean {
  if (status.type === 'paused') return isWaitingForNetwork(status);
  if (status.type === 'failed') return status.reason === 'network' || status.reason === 'captivePortal';
  return true;
}
