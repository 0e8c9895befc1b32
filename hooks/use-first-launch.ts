import { useEffect } from 'react';
import { useInstalledPackage } from './use-installed-package';
import { useSetting } from './use-settings';
import { useUpdateSettings } from './use-update-settings';

/** True until the Base map has been installed once. */
export function useIsFirstLaunch(): boolean {
  const isBaseInstalled = useInstalledPackage('base') !== null;
  const hasInstalledMap = useSetting('hasInstalledMap');
  const updateSettings = useUpdateSettings();

  useEffect(() => {
    if (isBaseInstalled && !hasInstalledMap) updateSettings({ hasInstalledMap: true });
  }, [isBaseInstalled, hasInstalledMap, updateSettings]);

  return !isBaseInstalled && !hasInstalledMap;
}
