import { useStore } from 'zustand';
import type { InstalledPackage } from '@/core/packages/installed-package';
import type { PackageId } from '@/core/packages/package-files';
import { useServices } from './use-services';

export function useInstalledPackage(packageId: PackageId): InstalledPackage | null {
  return useStore(useServices().packages.installed, (installed) => installed[packageId]);
}
