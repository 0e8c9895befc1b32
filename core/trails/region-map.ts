import type { LatLon } from '@/core/geo/lat-lon';
import { projectToPlane, type PlanePoint } from '@/core/geo/plane';
import type { RegionId } from './trail';

/** The view box of the drawing of Iceland's regions, centred on the country. */
export const REGION_MAP_SIZE = { width: 540, height: 380 } as const;
const METERS_PER_UNIT = 1000;

export interface RegionMapPoint {
  x: number;
  y: number;
}

/** SVG path data. The regions extend out to sea, and are clipped to `land` when drawn. */
export type RegionOutlines = Record<RegionId | 'land', string>;

export function projectToRegionMap(point: LatLon): RegionMapPoint {
  const { x, y } = projectToPlane(point);
  return {
    x: REGION_MAP_SIZE.width / 2 + x / METERS_PER_UNIT,
    y: REGION_MAP_SIZE.height / 2 - y / METERS_PER_UNIT,
  };
}

export function toPlanePoint({ x, y }: RegionMapPoint): PlanePoint {
  return {
    x: (x - REGION_MAP_SIZE.width / 2) * METERS_PER_UNIT,
    y: (REGION_MAP_SIZE.height / 2 - y) * METERS_PER_UNIT,
  };
}
