import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';
import { buildMapStyle } from '@/core/map-style/build-map-style';
import { useInstalledPackage } from './use-installed-package';
import { useServices } from './use-services';
import { useSetting } from './use-settings';
import { useTheme } from './use-theme';

/** Null while the Base map is not installed. */
export function useMapStyle({ isTerrain3d = false } = {}): StyleSpecification | null {
  const { getUri } = useServices().fileSystem;
  const theme = useTheme().name;
  const base = useInstalledPackage('base');
  const detailed = useInstalledPackage('detailed');
  const showContours = useSetting('showContours');
  const hiddenPoiTypes = useSetting('hiddenPoiTypes');
  return useMemo(
    () => base && buildMapStyle({ theme, base, detailed, getUri, showContours, hiddenPoiTypes, isTerrain3d }),
    [theme, base, detailed, getUri, showContours, hiddenPoiTypes, isTerrain3d],
  );
}
