import { ICELAND_CENTER } from '@/core/geo/lat-lon';
import { getMetersPerPoint } from '@/core/map/camera';

/** At an integer zoom. A tile is drawn up to twice as wide before the next zoom replaces it. */
export const TILE_WIDTH_PT = 512;

export function getTileWidthM(zoom: number, lat = ICELAND_CENTER.lat): number {
  return TILE_WIDTH_PT * getMetersPerPoint({ center: { ...ICELAND_CENTER, lat }, zoom });
}

/** The first zoom at which `sizeM` on the ground measures at least `sizePt` on the screen. */
export function findZoomForSize(sizeM: number, sizePt: number): number {
  return Math.ceil(Math.log2((sizePt * getMetersPerPoint({ center: ICELAND_CENTER, zoom: 0 })) / sizeM));
}
