import { getMetersPerPoint } from '@/core/map/camera';
import { BUSINESS_CATEGORIES } from './category-match';
import type { Place, PlaceCategory } from './place';

const FRAME_SIZE_POINTS = 300;
const LANDSCAPE_ZOOM = 13;
const BUILDING_ZOOM = 15.5;

const BUILDING_SCALE_CATEGORIES: PlaceCategory[] = [
  'address',
  'street',
  'building',
  'church',
  'museum',
  'pool',
  ...BUSINESS_CATEGORIES,
];

/** The zoom at which a place fits the map above its sheet. */
export function getPlaceZoom(place: Place): number {
  const maxZoom = BUILDING_SCALE_CATEGORIES.includes(place.category) ? BUILDING_ZOOM : LANDSCAPE_ZOOM;
  if (place.extentM === 0) return maxZoom;
  const frameAtZoomZeroM = getMetersPerPoint({ center: place, zoom: 0 }) * FRAME_SIZE_POINTS;
  return Math.min(maxZoom, Math.log2(frameAtZoomZeroM / place.extentM));
}
