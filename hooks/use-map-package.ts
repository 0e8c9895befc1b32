import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { toMapPackage, type MapPackage } from '@/core/packages/map-package';
import type { PackageId } from '@/core/packages/package-files';
import type { CatalogStatus } from '@/core/packages/package-manager';
import { useNetworkType } from './use-network-type';
import { useServices } from './use-services';

const FREE_SPACE_POLL_INTERVAL_MS = 2000;

export function useMapPackage(packageId: PackageId): MapPackage {
  const state = useStore(useServices().packages.getPackageStore(packageId));
  return useMemo(() => toMapPackage(packageId, state), [packageId, state]);
}

export function useCatalogStatus(): CatalogStatus {
  return useStore(useServices().packages.catalogStatus);
}

/** Requests the catalog when the screen comes into view, and again if the network changes while it is in view. */
export function useCatalogRefresh(): void {
  const { packages, appState } = useServices();
  const networkType = useNetworkType();
  const isActive = useStore(appState) === 'active';
  useFocusEffect(
    useCallback(() => {
      if (isActive && networkType !== 'none') void packages.refreshCatalog();
    }, [packages, networkType, isActive]),
  );
}

/** Null until the first reading. */
export function useFreeBytes(): number | null {
  const { fileSystem } = useServices();
  const { data } = useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => fileSystem.getFreeBytes(),
    refetchInterval: FREE_SPACE_POLL_INTERVAL_MS,
  });
  return data ?? null;
}
