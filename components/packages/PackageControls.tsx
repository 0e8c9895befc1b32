import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { IconName } from '@/components/ui/Icon';
import { getStartAction, type MapPackage, type StartAction } from '@/core/packages/map-package';
import { isRunning } from '@/core/packages/package-state';
import { useCatalogStatus } from '@/hooks/use-map-package';
import { useNetworkType } from '@/hooks/use-network-type';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';
import { CancelDownloadButton, DeletePackageButton } from './DiscardButtons';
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

/** A package's progress, notices and buttons. */
export function PackageControls({ mapPackage, isStartDisabled = false }: PackageControlsProps): ReactElement {
  const { packages } = useServices();
  const strings = useStrings();
  const showToast = useToast();
  const isOnMobileData = useNetworkType() === 'cellular';
  const isCatalogLoading = useCatalogStatus().type === 'loading';
  const { id, downloadStatus, installedAtMs } = mapPackage;
  const { actions } = strings.packages;
  const startAction = getStartAction(mapPackage);

  // On mobile data the button stands under the warning and is worded as consent.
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
        {!downloadStatus && installedAtMs !== null && <DeletePackageButton packageId={id} />}
        {isRunning(downloadStatus) && (
          <Button label={actions.pause} icon="pause" onPress={() => packages.pauseDownload(id)} />
        )}
        {startAction && (
          <Button
            label={isOnMobileData ? actions.useMobileData : actions[startAction]}
            icon={ACTION_ICONS[startAction]}
            isDisabled={isStartDisabled}
            isBusy={startAction === 'retry' && isCatalogLoading}
            onPress={startDownload}
          />
        )}
      </ButtonRow>
    </>
  );
}
