import type { ReactElement } from 'react';
import { PackageCard } from '@/components/packages/PackageCard';
import { StorageSummary } from '@/components/packages/StorageSummary';
import { Screen } from '@/components/ui/Screen';
import { useCatalogRefresh } from '@/hooks/use-map-package';
import { useStrings } from '@/hooks/use-strings';

export function MapStorageScreen(): ReactElement {
  const { packages } = useStrings();
  useCatalogRefresh();

  return (
    <Screen title={packages.storage.title}>
      <StorageSummary />
      <PackageCard packageId="base" />
      <PackageCard packageId="detailed" />
    </Screen>
  );
}
