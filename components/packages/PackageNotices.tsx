import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { getRequiredFreeBytes } from '@/core/packages/download-plan';
import { getStartAction, isAwaitingMobileDataConsent, type MapPackage } from '@/core/packages/map-package';
import { useFreeBytes } from '@/hooks/use-map-package';
import { useNetworkType } from '@/hooks/use-network-type';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { NETWORK_ICONS } from './DeviceStatus';

function InsufficientSpaceNotice({ remainingBytes }: { remainingBytes: number }): ReactElement {
  const { packages } = useStrings();
  const { formatBytes } = useFormatter();
  const freeBytes = useFreeBytes();
  const { title, hint } = packages.failures.insufficientSpace;
  const required = formatBytes(getRequiredFreeBytes(remainingBytes));
  const message =
    freeBytes === null ? hint : `${packages.spaceNeeded(required, formatBytes(freeBytes))} ${hint}`;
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
  if (downloadStatus?.type === 'paused' && downloadStatus.reason === 'offline')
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
  const text = isAwaitingMobileDataConsent(mapPackage)
    ? { title: packages.mobileDataQuestion, message: packages.mobileDataPause(remainingSize) }
    : { message: packages.mobileDataWarning(remainingSize) };
  return <Notice tone="warning" icon={NETWORK_ICONS.cellular} {...text} />;
}

/** Says what is holding a package up, and what its next download will cost. */
export function PackageNotices({ mapPackage }: { mapPackage: MapPackage }): ReactElement {
  const isOnMobileData = useNetworkType() === 'cellular';
  return (
    <>
      <StateNotice mapPackage={mapPackage} />
      {isOnMobileData && getStartAction(mapPackage) !== null && <MobileDataNotice mapPackage={mapPackage} />}
    </>
  );
}
