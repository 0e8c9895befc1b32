// SKELETON
export function RouteActions(_props: { point: import('@/core/geo/lat-lon').LatLon; label: string }): null {
  return null;
}
