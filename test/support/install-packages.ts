import type { Adapters } from '@/core/adapters';
import type { PackageId } from '@/core/packages/package-files';
import { createPackageManager } from '@/core/packages/package-manager';

/** Installs from `adapters.mapHostUrl` with the real downloader. */
export async function installPackages(adapters: Adapters, packageIds: PackageId[]) {
  const packages = createPackageManager(adapters);
  await packages.restoreState();
  for (const packageId of packageIds) await packages.startDownload(packageId);
  return packages.installed.getState();
}
