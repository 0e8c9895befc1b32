// SKELETON
export function PointSheet(_props: { point: import('@/core/geo/lat-lon').LatLon }): null {
  return null;
}
