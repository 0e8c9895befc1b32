import Flatbush from 'flatbush';
import { METERS_PER_DEGREE } from '@/core/geo/iceland-ruler';
import type { Coordinate, LatLon } from '@/core/geo/lat-lon';

export interface StationNeighbor {
  stationIndex: number;
  distanceM: number;
}

export interface StationSearch {
  /** Nearest first. */
  findNearest(coordinate: Coordinate, maxCount: number, maxDistanceM: number): StationNeighbor[];
}

export function createStationSearch(stations: LatLon[]): StationSearch {
  if (stations.length === 0) return { findNearest: () => [] };
  const points = stations.map(({ lat, lon }) => ({
    x: lon * METERS_PER_DEGREE.lon,
    y: lat * METERS_PER_DEGREE.lat,
  }));
  const tree = new Flatbush(points.length);
  for (const { x, y } of points) tree.add(x, y);
  tree.finish();

  return {
    findNearest([lon, lat], maxCount, maxDistanceM) {
      const x = lon * METERS_PER_DEGREE.lon;
      const y = lat * METERS_PER_DEGREE.lat;
      return tree.neighbors(x, y, maxCount, maxDistanceM).map((stationIndex) => {
        const point = points[stationIndex]!;
        return { stationIndex, distanceM: Math.hypot(point.x - x, point.y - y) };
      });
    },
  };
}
