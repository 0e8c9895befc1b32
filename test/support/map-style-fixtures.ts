import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { buildMapStyle, type MapStyleOptions } from '@/core/map-style/build-map-style';
import type { InstalledPackage } from '@/core/packages/installed-package';
import { BASE_FILES, DETAILED_FILES, type PackageId } from '@/core/packages/package-files';

function createInstalledPackage(packageId: PackageId, files: Record<string, string>): InstalledPackage {
  const filePaths = Object.fromEntries(Object.values(files).map((name) => [name, `${packageId}/${name}`]));
  return { filePaths } as InstalledPackage;
}

/** By default the day style, with both packages and every layer. */
export function buildTestStyle(options: Partial<MapStyleOptions> = {}): StyleSpecification {
  return buildMapStyle({
    theme: 'day',
    base: createInstalledPackage('base', BASE_FILES),
    detailed: createInstalledPackage('detailed', DETAILED_FILES),
    getUri: (path) => `file:///maps/${path}`,
    showContours: true,
    hiddenPoiTypes: [],
    isTerrain3d: false,
    ...options,
  });
}
