import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { ICELAND_CENTER, type Coordinate, type LatLon } from '@/core/geo/lat-lon';

export interface StationNeighbor {
  stationIndex: number;
  distanceM: number;
}

export interface StationSearch {
  /** Up to `maxCount` stations, nearest first. */
  findNearest(coordinate: Coordinate, maxCount: number): StationNeighbor[];
}

const ruler = new CheapRuler(ICELAND_CENTER.lat, 'meters');

/** An equirectangular projection, which is within 6 % across Iceland. */
export const METRES_PER_DEGREE = { lon: ruler.kx, lat: ruler.ky };

export function createStationSearch(stations: LatLon[]): StationSearch {
  if (stations.length === 0) return { findNearest: () => [] };
  const points = stations.map(({ lat, lon }) => ({
    x: lon * METRES_PER_DEGREE.lon,
    y: lat * METRES_PER_DEGREE.lat,
  }));
  const tree = new Flatbush(points.length);
  for (const { x, y } of points) tree.add(x, y);
  tree.finish();

  return {
    findNearest([lon, lat], maxCount) {
      const x = lon * METRES_PER_DEGREE.lon;
      const y = lat * METRES_PER_DEGREE.lat;
      return tree.neighbors(x, y, maxCount).map((stationIndex) => {
        const point = points[stationIndex]!;
        return { stationIndex, distanceM: Math.hypot(point.x - x, point.y - y) };
      });
    },
  };
}
