import { ICELAND_CENTER } from '@/core/geo/lat-lon';

/** What the builder makes of a DEM, by the DEM's cell size. */
export interface ResolutionProfile {
  maxCellSizeM: number;
  baseTerrainZoom: number;
  detailedTerrainZoom: number;
  contourZoom: number;
  /** The zoom of the tiles in which cliffs are traced. */
  cliffZoom: number;
  /** Large cells average a wall with the slopes around it. Scree does not rest above about 38°. */
  minCliffSlopeDeg: number;
}

/** Coarse sources are oversampled so that they overzoom smoothly. Package sizes limit the fine ones. */
// prettier-ignore
const RESOLUTION_PROFILES: ResolutionProfile[] = [
  { maxCellSizeM: 5, baseTerrainZoom: 10, detailedTerrainZoom: 13, contourZoom: 13, cliffZoom: 14, minCliffSlopeDeg: 55 },
  { maxCellSizeM: 15, baseTerrainZoom: 10, detailedTerrainZoom: 12, contourZoom: 13, cliffZoom: 13, minCliffSlopeDeg: 50 },
  { maxCellSizeM: 60, baseTerrainZoom: 10, detailedTerrainZoom: 11, contourZoom: 12, cliffZoom: 12, minCliffSlopeDeg: 45 },
  { maxCellSizeM: 200, baseTerrainZoom: 9, detailedTerrainZoom: 10, contourZoom: 11, cliffZoom: 11, minCliffSlopeDeg: 40 },
  { maxCellSizeM: Infinity, baseTerrainZoom: 7, detailedTerrainZoom: 8, contourZoom: 9, cliffZoom: 7, minCliffSlopeDeg: 40 },
];

const EQUATOR_LENGTH_M = 40_075_017;

export function getResolutionProfile(cellSizeM: number): ResolutionProfile {
  return RESOLUTION_PROFILES.find((profile) => cellSizeM <= profile.maxCellSizeM)!;
}

export function getTileWidthM(zoom: number, lat = ICELAND_CENTER.lat): number {
  return (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
}

/**
 * The step to which terrain tiles round heights. It halves with each zoom, which keeps terraces out of the
 * hillshade, down to 0.25 m. Zoom 13 has 0.5 m so that its archive stays under 2 GiB.
 */
export function getHeightStepM(zoom: number): number {
  return zoom >= 13 ? 0.5 : Math.min(4, Math.max(0.25, 2 ** (8 - zoom)));
}
