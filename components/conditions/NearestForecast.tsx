// SKELETON
export function NearestForecast(_props: { point: import('@/core/geo/lat-lon').LatLon }): null {
  return null;
}
