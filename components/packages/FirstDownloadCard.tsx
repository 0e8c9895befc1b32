import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useMapPackage } from '@/hooks/use-map-package';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { CatalogNotice } from './CatalogNotice';
import { DeviceStatus } from './DeviceStatus';
import { PackageControls } from './PackageControls';
import { PackageHeader } from './PackageHeader';

export function FirstDownloadCard(): ReactElement {
  const { packages } = useServices();
  const { common } = useStrings();
  const base = useMapPackage('base');
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  return (
    <Card>
      <PackageHeader mapPackage={base} />
      {base.entry ? (
        <PackageControls mapPackage={base} isStartDisabled={!isDisclaimerAccepted} />
      ) : (
        <CatalogNotice
          fallback={<Button label={common.loading} isBusy onPress={packages.refreshCatalog} />}
        />
      )}
      <DeviceStatus />
    </Card>
  );
}
