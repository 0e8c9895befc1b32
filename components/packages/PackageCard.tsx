import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import type { PackageId } from '@/core/packages/package-files';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { useMapPackage } from '@/hooks/use-map-package';
import { useStrings } from '@/hooks/use-strings';
import { DeletePackageButton } from './DiscardButtons';
import { getPackageStatus } from './package-status';
import { PackageControls } from './PackageControls';
import { PackageDetails } from './PackageDetails';
import { PackageHeader } from './PackageHeader';
import { StatusLine } from './StatusLine';

export function PackageCard({ packageId }: { packageId: PackageId }): ReactElement {
  const { packages } = useStrings();
  const mapPackage = useMapPackage(packageId);
  const needsBase = useInstalledPackage('base') === null && packageId === 'detailed';
  const { entry, updateEntry, installedAtMs, downloadStatus } = mapPackage;

  return (
    <Card role="group" aria-label={packages.names[packageId]}>
      <PackageHeader mapPackage={mapPackage} />
      {!downloadStatus && <StatusLine {...getPackageStatus(mapPackage, packages)} />}
      {needsBase && <Notice message={packages.needsBase} />}
      {entry && (
        <>
          <PackageControls mapPackage={mapPackage} isStartDisabled={needsBase} />
          <Divider />
          <PackageDetails entry={entry} updateEntry={updateEntry} installedAtMs={installedAtMs} />
        </>
      )}
      {!downloadStatus && installedAtMs !== null && <DeletePackageButton packageId={packageId} />}
    </Card>
  );
}
