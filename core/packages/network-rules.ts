import type { NetworkType } from '@/core/adapters';
import { getPlannedBytes, getVerifiedBytes } from './download-plan';
import type { Download, DownloadStatus, PauseReason } from './package-state';

/** Null when the download may use this network, or has every chunk and needs none. */
export function getNetworkPauseReason(
  networkType: NetworkType,
  download: Download | null,
): PauseReason | null {
  if (!download || getVerifiedBytes(download) === getPlannedBytes(download)) return null;
  if (networkType === 'none') return 'offline';
  return networkType === 'cellular' && !download.isMobileDataAllowed ? 'mobileData' : null;
}

/** Whether a download continues without the user after a restart, a network change or a return to the app. */
export function canResumeAutomatically(status: DownloadStatus): boolean {
  if (status.type === 'paused') return status.reason !== 'user';
  if (status.type === 'failed') return status.reason === 'network' || status.reason === 'captivePortal';
  return true;
}
