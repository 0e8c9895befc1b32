import { useState, type ReactElement } from 'react';
import { PackageCard } from '@/components/packages/PackageCard';
import { StorageSummary } from '@/components/packages/StorageSummary';
import { Screen } from '@/components/ui/Screen';
import { isIncomplete } from '@/core/packages/map-package';
import type { PackageId } from '@/core/packages/package-files';
import { useCatalogRefresh, useMapPackage } from '@/hooks/use-map-package';
import { useStrings } from '@/hooks/use-strings';

export function MapStorageScreen(): ReactElement {
  const { packages } = useStrings();
  const isDetailedIncomplete = isIncomplete(useMapPackage('detailed'));
  // The card that the map's pill refers to is in view. The order is fixed while the screen is open.
  const [packageIds] = useState<PackageId[]>(
    isDetailedIncomplete ? ['detailed', 'base'] : ['base', 'detailed'],
  );
  useCatalogRefresh();

  return (
    <Screen title={packages.storage.title}>
      <StorageSummary />
      {packageIds.map((packageId) => (
        <PackageCard key={packageId} packageId={packageId} />
      ))}
    </Screen>
  );
}
