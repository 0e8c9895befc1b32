/** The output resolutions for a DEM whose cells are at most `maxCellSizeM` wide. */
interface ResolutionProfile {
  maxCellSizeM: number;
  baseTerrainZoom: number;
  detailedTerrainZoom: number;
  contourZoom: number;
  /** The zoom of the tiles in which cliffs are traced. */
  cliffZoom: number;
  /** Large cells average a wall with the slopes around it. Scree does not rest above about 38°. */
  minCliffSlopeDeg: number;
}

/**
 * Coarse sources are oversampled so that they overzoom smoothly. Terrain stops at zoom 12 (8 m pixels), because
 * an archive with zoom 13 would exceed the 2 GiB limit of a package file.
 */
// prettier-ignore
const RESOLUTION_PROFILES: ResolutionProfile[] = [
  { maxCellSizeM: 5, baseTerrainZoom: 10, detailedTerrainZoom: 12, contourZoom: 13, cliffZoom: 14, minCliffSlopeDeg: 55 },
  { maxCellSizeM: 15, baseTerrainZoom: 10, detailedTerrainZoom: 12, contourZoom: 13, cliffZoom: 13, minCliffSlopeDeg: 50 },
  { maxCellSizeM: 60, baseTerrainZoom: 10, detailedTerrainZoom: 11, contourZoom: 12, cliffZoom: 12, minCliffSlopeDeg: 45 },
  { maxCellSizeM: 200, baseTerrainZoom: 9, detailedTerrainZoom: 10, contourZoom: 11, cliffZoom: 10, minCliffSlopeDeg: 40 },
  { maxCellSizeM: Infinity, baseTerrainZoom: 7, detailedTerrainZoom: 8, contourZoom: 9, cliffZoom: 7, minCliffSlopeDeg: 40 },
];

/**
 * The step to which terrain tiles round heights. Smaller pixels need finer steps to keep terraces out of the
 * hillshade.
 */
const HEIGHT_STEPS_M_BY_ZOOM: Record<number, number> = {
  6: 2,
  7: 1,
  8: 1,
  9: 0.5,
  10: 0.25,
  11: 0.25,
  12: 0.125,
};
const COUNTRY_VIEW_HEIGHT_STEP_M = 4;

export function getResolutionProfile(cellSizeM: number): ResolutionProfile {
  return RESOLUTION_PROFILES.find((profile) => cellSizeM <= profile.maxCellSizeM)!;
}

export function getHeightStepM(zoom: number): number {
  return HEIGHT_STEPS_M_BY_ZOOM[zoom] ?? COUNTRY_VIEW_HEIGHT_STEP_M;
}
