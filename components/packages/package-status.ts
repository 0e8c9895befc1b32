import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import { getProgressFraction, type MapPackage } from '@/core/packages/map-package';
import type { Strings } from '@/locales';
import type { Formatter } from '@/locales/formatter';

interface PackageStatus {
  label: string;
  icon: IconName;
  color: ColorName;
}

const STATE_APPEARANCES: Record<MapPackage['state'], Omit<PackageStatus, 'label'>> = {
  notInstalled: { icon: 'cloud-outline', color: 'textMuted' },
  downloading: { icon: 'download', color: 'success' },
  paused: { icon: 'pause', color: 'textMuted' },
  verifying: { icon: 'shield-check-outline', color: 'success' },
  installed: { icon: 'check-circle', color: 'success' },
  failed: { icon: 'alert-outline', color: 'warning' },
  updateAvailable: { icon: 'update', color: 'tint' },
};

export function getPackageStatus(mapPackage: MapPackage, strings: Strings['packages']): PackageStatus {
  const { state, isDamaged, downloadStatus } = mapPackage;
  if (isDamaged && !downloadStatus)
    return { label: strings.damaged, icon: 'wrench-outline', color: 'warning' };
  return { label: strings.states[state], ...STATE_APPEARANCES[state] };
}

export function formatPercent(mapPackage: MapPackage): string {
  return `${Math.floor(getProgressFraction(mapPackage) * 100)}%`;
}

/** Formats a catalog date such as `2026-09`. Text that is not a date is shown as it is. */
export function formatDataDate(date: string, formatter: Formatter): string {
  const timeMs = /^\d{4}-\d{2}/.test(date) ? Date.parse(date) : NaN;
  return Number.isNaN(timeMs) ? date : formatter.formatDatePattern(timeMs, 'LLLL yyyy');
}
