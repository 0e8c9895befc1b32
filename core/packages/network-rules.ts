import type { NetworkType } from '@/core/adapters';
import type { DownloadStatus, PauseReason } from './package-state';

/** Null when a download may use this network. */
export function getNetworkPauseReason(
  networkType: NetworkType,
  isMobileDataAllowed: boolean,
): PauseReason | null {
  if (networkType === 'none') return 'offline';
  return networkType === 'cellular' && !isMobileDataAllowed ? 'mobileData' : null;
}

/** Whether a download continues without the user after a restart, a network change or a return to the app. */
export function canResumeAutomatically(status: DownloadStatus): boolean {
  if (status.type === 'paused') return status.reason !== 'user';
  if (status.type === 'failed') return status.reason === 'network' || status.reason === 'captivePortal';
  return true;
}
