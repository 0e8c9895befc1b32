import type { LatLon } from '@/core/geo/lat-lon';

const GRID = { south: 62, west: -26, latStep: 1, lonStep: 2 };

/** EGM96 geoid heights above the WGS 84 ellipsoid. Rows run south to north, columns west to east. */
const GEOID_HEIGHTS_M = [
  [65.1, 64.8, 64, 63.1, 61.7, 60.5, 60.3, 60.2],
  [64.7, 65.5, 64.9, 63.4, 63, 61.3, 60.9, 61.6],
  [64.5, 65.2, 66.3, 66.7, 66.2, 64.7, 63.2, 62.4],
  [63.8, 65.1, 66, 66.9, 67.3, 66.3, 64.3, 62.5],
  [62.2, 63.8, 65.2, 65.6, 65.5, 65.2, 63.3, 61.8],
  [60.1, 61.9, 63.3, 63.8, 63.7, 63.2, 62, 58.5],
  [59.8, 58.9, 60.6, 61.9, 62.3, 61.4, 60, 58.8],
];

/** Linear interpolation at a fractional index; NaN outside the array. */
function interpolateValues(values: number[], position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  return (values[index] ?? NaN) * (1 - fraction) + (values[index + 1] ?? NaN) * fraction;
}

/** Null outside Iceland and its coastal waters. */
export function getGeoidHeightM({ lat, lon }: LatLon): number | null {
  const rowHeightsM = GEOID_HEIGHTS_M.map((row) => interpolateValues(row, (lon - GRID.west) / GRID.lonStep));
  const heightM = interpolateValues(rowHeightsM, (lat - GRID.south) / GRID.latStep);
  return Number.isNaN(heightM) ? null : heightM;
}
