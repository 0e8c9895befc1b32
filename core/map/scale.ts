import { getMetersPerPoint } from './camera';
import type { Camera } from './map-view';

const MAX_WIDTH = 110;

/** The longest round distance (1, 2 or 5 times a power of ten) that fits the scale bar, and its width in points. */
export function getScaleBar(camera: Pick<Camera, 'center' | 'zoom'>): { distanceM: number; width: number } {
  const metersPerPoint = getMetersPerPoint(camera);
  const maxDistanceM = metersPerPoint * MAX_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: Math.round(distanceM / metersPerPoint) };
}
