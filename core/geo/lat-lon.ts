/** A WGS 84 point in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A GeoJSON position. Lines are arrays of these, so that they reach the map without conversion. */
export type Coordinate = [lon: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];

export const ICELAND_BOUNDS: Bounds = [-24.6, 63.25, -13.4, 66.6];
export const ICELAND_CENTER: LatLon = { lat: 64.9, lon: -19 };

export function toCoordinate({ lat, lon }: LatLon): Coordinate {
  return [lon, lat];
}

export function toLatLon([lon, lat]: Coordinate): LatLon {
  return { lat, lon };
}

export function getBounds(coordinates: Iterable<Coordinate>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const coordinate of coordinates) {
    west = Math.min(west, coordinate[0]);
    east = Math.max(east, coordinate[0]);
    south = Math.min(south, coordinate[1]);
    north = Math.max(north, coordinate[1]);
  }
  return [west, south, east, north];
}
