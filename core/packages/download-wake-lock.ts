import type { Device, Unsubscribe } from '@/core/adapters';
import { PACKAGE_IDS } from './package-files';
import type { PackageManager } from './package-manager';
import { isRunning } from './package-state';

/** The screen's timeout would otherwise suspend the app, and with it the download, on iOS. */
export function holdWakeLockDuringDownloads(packages: PackageManager, device: Device): void {
  for (const packageId of PACKAGE_IDS) {
    let releaseWakeLock: Unsubscribe | null = null;
    packages.getPackageStore(packageId).subscribe(({ download }) => {
      if (isRunning(download?.status)) {
        releaseWakeLock ??= device.acquireWakeLock(`download-${packageId}`);
      } else {
        releaseWakeLock?.();
        releaseWakeLock = null;
      }
    });
  }
}
