import { round } from 'es-toolkit/math';
import type { Point } from 'geojson';
import { mapInSlices } from '@/core/async/map-in-slices';
import { createStationSearch, type StationSearch } from '@/core/conditions/station-search';
import { METERS_PER_DEGREE } from '@/core/geo/iceland-ruler';
import { ICELAND_BOUNDS, type Coordinate, type LatLon } from '@/core/geo/lat-lon';

/** A point of the weather map. Its weights depend only on the stations' positions, so all frames share them. */
export interface GridNode {
  geometry: Point;
  /** 1 near a station, falling to 0 at `FADE_END_M`. */
  coverage: number;
  stationIndexes: number[];
  weights: number[];
}

export const GRID_SPACING_M = 11_000;
const FADE_START_M = 22_000;
export const FADE_END_M = 50_000;

const NEIGHBOR_COUNT = 6;
/** Flattens the peak that inverse distance weighting would otherwise draw at each station. */
const SMOOTHING_DISTANCE_M = 10_000;

/** Decimal places. Each frame is serialized for the renderer, so shorter numbers are faster. */
export const GEOJSON_PRECISION = 3;

/** A hexagonal lattice, on which blurred circles overlap more evenly than on a square one. */
function listLatticePoints(): Coordinate[] {
  const [west, south, east, north] = ICELAND_BOUNDS;
  const lonStep = GRID_SPACING_M / METERS_PER_DEGREE.lon;
  const latStep = (GRID_SPACING_M * Math.sqrt(0.75)) / METERS_PER_DEGREE.lat;
  const lonMargin = FADE_END_M / METERS_PER_DEGREE.lon;
  const latMargin = FADE_END_M / METERS_PER_DEGREE.lat;

  const points: Coordinate[] = [];
  for (let lat = south - latMargin, rowIndex = 0; lat <= north + latMargin; lat += latStep, rowIndex++) {
    const rowOffset = rowIndex % 2 === 0 ? 0 : lonStep / 2;
    for (let lon = west - lonMargin + rowOffset; lon <= east + lonMargin; lon += lonStep)
      points.push([round(lon, GEOJSON_PRECISION), round(lat, GEOJSON_PRECISION)]);
  }
  return points;
}

function createNode(coordinates: Coordinate, stationSearch: StationSearch): GridNode | null {
  const neighbors = stationSearch.findNearest(coordinates, NEIGHBOR_COUNT, FADE_END_M);
  const nearestDistanceM = neighbors[0]?.distanceM;
  if (nearestDistanceM === undefined) return null;
  const coverage = Math.min(1, (FADE_END_M - nearestDistanceM) / (FADE_END_M - FADE_START_M));
  return {
    geometry: { type: 'Point', coordinates },
    coverage: round(coverage, GEOJSON_PRECISION),
    stationIndexes: neighbors.map(({ stationIndex }) => stationIndex),
    weights: neighbors.map(({ distanceM }) => (1 + (distanceM / SMOOTHING_DISTANCE_M) ** 2) ** -2),
  };
}

export async function createInterpolationGrid(stations: LatLon[]): Promise<GridNode[]> {
  const stationSearch = createStationSearch(stations);
  const nodes = await mapInSlices(listLatticePoints(), (coordinates) =>
    createNode(coordinates, stationSearch),
  );
  return nodes.filter((node) => node !== null);
}

/** Inverse distance weighting (Shepard) over the neighbours that have a value; null when none has. */
export function interpolateValue(
  { stationIndexes, weights }: GridNode,
  values: (number | null)[],
): number | null {
  let weightedSum = 0;
  let weightSum = 0;
  for (let index = 0; index < stationIndexes.length; index++) {
    const value = values[stationIndexes[index]!] ?? null;
    if (value === null) continue;
    weightedSum += value * weights[index]!;
    weightSum += weights[index]!;
  }
  return weightSum > 0 ? weightedSum / weightSum : null;
}
