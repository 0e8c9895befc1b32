import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { getRequiredFreeBytes } from '@/core/packages/download-plan';
import { getPauseReason, getStartAction, type MapPackage } from '@/core/packages/map-package';
import { useFreeBytes } from '@/hooks/use-map-package';
import { useNetworkType } from '@/hooks/use-network-type';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { NETWORK_ICONS } from './DeviceStatus';

function InsufficientSpaceNotice({ remainingBytes }: { remainingBytes: number }): ReactElement {
  const { packages } = useStrings();
  const { formatBytes } = useFormatter();
  const freeBytes = useFreeBytes();
  const { title, hint } = packages.failures.insufficientSpace;
  const requiredBytes = getRequiredFreeBytes(remainingBytes);
  const message =
    freeBytes !== null && freeBytes < requiredBytes
      ? `${packages.spaceNeeded(formatBytes(requiredBytes), formatBytes(freeBytes))} ${hint}`
      : hint;
  return <Notice tone="warning" title={title} message={message} />;
}

function StateNotice({ mapPackage }: { mapPackage: MapPackage }): ReactElement | null {
  const { packages } = useStrings();
  const { formatBytes } = useFormatter();
  const { downloadStatus, downloadBytes, bytesDone } = mapPackage;
  const action = getStartAction(mapPackage);

  if (action === 'repair')
    return <Notice tone="warning" message={packages.damage(formatBytes(downloadBytes))} />;
  if (action === 'update') return <Notice message={packages.updateOffer(formatBytes(downloadBytes))} />;
  if (getPauseReason(mapPackage) === 'offline')
    return <Notice icon={NETWORK_ICONS.none} message={packages.offlinePause} />;
  if (downloadStatus?.type !== 'failed') return null;
  if (downloadStatus.reason === 'insufficientSpace')
    return <InsufficientSpaceNotice remainingBytes={downloadBytes - bytesDone} />;
  const { title, hint } = packages.failures[downloadStatus.reason];
  return <Notice tone="warning" title={title} message={hint} />;
}

function MobileDataNotice({ mapPackage }: { mapPackage: MapPackage }): ReactElement {
  const { packages } = useStrings();
  const remainingSize = useFormatter().formatBytes(mapPackage.downloadBytes - mapPackage.bytesDone);
  const text =
    getPauseReason(mapPackage) === 'mobileData'
      ? { title: packages.mobileDataQuestion, message: packages.mobileDataPause(remainingSize) }
      : { message: packages.mobileDataWarning(remainingSize) };
  return <Notice tone="warning" icon={NETWORK_ICONS.cellular} {...text} />;
}

/** States why a download is paused or has failed, and the size of the next one. */
export function PackageNotices({ mapPackage }: { mapPackage: MapPackage }): ReactElement {
  const isOnMobileData = useNetworkType() === 'cellular';
  return (
    <>
      <StateNotice mapPackage={mapPackage} />
      {isOnMobileData && getStartAction(mapPackage) !== null && <MobileDataNotice mapPackage={mapPackage} />}
    </>
  );
}
