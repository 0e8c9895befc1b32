import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { IconName } from '@/components/ui/Icon';
import {
  getPauseReason,
  getStartAction,
  type MapPackage,
  type StartAction,
} from '@/core/packages/map-package';
import { isRunning } from '@/core/packages/package-state';
import { useCatalogStatus } from '@/hooks/use-map-package';
import { useNetworkType } from '@/hooks/use-network-type';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';
import { CancelDownloadButton } from './DiscardButtons';
import { DownloadProgress } from './DownloadProgress';
import { PackageNotices } from './PackageNotices';

const ACTION_ICONS: Record<StartAction, IconName> = {
  download: 'download',
  update: 'update',
  repair: 'wrench-outline',
  resume: 'play',
  retry: 'refresh',
};

interface PackageControlsProps {
  mapPackage: MapPackage;
  isStartDisabled?: boolean;
}

/** The progress, notices and buttons of a download that has started or is on offer. */
export function PackageControls({
  mapPackage,
  isStartDisabled = false,
}: PackageControlsProps): ReactElement | null {
  const { packages } = useServices();
  const strings = useStrings();
  const showToast = useToast();
  const isOnMobileData = useNetworkType() === 'cellular';
  const isCatalogLoading = useCatalogStatus().type === 'loading';
  const { id, downloadStatus } = mapPackage;
  const { actions } = strings.packages;
  const startAction = getStartAction(mapPackage);
  if (!downloadStatus && !startAction) return null;

  // On mobile data the button follows the warning, and its label asks for consent.
  function startDownload(): void {
    packages
      .startDownload(id, { allowMobileData: isOnMobileData })
      .catch(() => showToast(strings.common.actionFailed));
  }

  return (
    <>
      {downloadStatus && <DownloadProgress mapPackage={mapPackage} />}
      <PackageNotices mapPackage={mapPackage} />
      <ButtonRow>
        {downloadStatus && <CancelDownloadButton packageId={id} />}
        {isRunning(downloadStatus) && (
          <Button label={actions.pause} icon="pause" onPress={() => packages.pauseDownload(id)} />
        )}
        {startAction && (
          <Button
            label={isOnMobileData ? actions.useMobileData : actions[startAction]}
            icon={ACTION_ICONS[startAction]}
            isDisabled={isStartDisabled || getPauseReason(mapPackage) === 'offline'}
            isBusy={startAction === 'retry' && isCatalogLoading}
            onPress={startDownload}
          />
        )}
      </ButtonRow>
    </>
  );
}
