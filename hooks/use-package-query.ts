import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { PackageResource } from '@/core/packages/package-resource';
import { useServices } from './use-services';

interface PackageQueryOptions<Resource, Data> extends Pick<
  UseQueryOptions<Data | null>,
  'queryKey' | 'enabled' | 'placeholderData'
> {
  readData(resource: Resource): Data | Promise<Data>;
}

/** Reads from an installed package, and again after an update. `data` is null while the package is not installed. */
export function usePackageQuery<Resource, Data>(
  packageResource: PackageResource<Resource>,
  { queryKey, readData, ...options }: PackageQueryOptions<Resource, Data>,
): UseQueryResult<Data | null> {
  const path = useStore(useServices().packages.installed, packageResource.getPath);
  return useQuery<Data | null>({
    ...options,
    queryKey: [...queryKey, path],
    async queryFn() {
      const resource = await packageResource.load();
      return resource === null ? null : readData(resource);
    },
  });
}
