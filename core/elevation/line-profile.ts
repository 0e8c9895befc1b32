import { clamp } from 'es-toolkit/math';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import type { Coordinate } from '@/core/geo/lat-lon';
import { getCoordinateAt, measureLine } from '@/core/geo/measured-line';
import type { Route } from '@/core/routing/route';
import { computeClimb } from './climb';
import { CROSS_SLOPE_OFFSET_M, offsetLine, smoothByCrossSlope } from './cross-slope-smoothing';
import { interpolateGaps, resampleElevations, type ElevationProfile } from './elevation-profile';
import type { HeightGrid } from './height-grid';

const SAMPLE_STEP_M = 25;
const MAX_STEP_COUNT = 3000;
/** Cross slopes triple the sample count, which is too slow for a long drive. */
const MAX_SMOOTHED_DISTANCE_M = 150_000;
/** A profile is approximate when smoothing changes its ascent by more than both of these. */
const MAX_CORRECTION_M = 50;
const MAX_CORRECTION_FRACTION = 0.25;

async function sampleCrossSlopes(coordinates: Coordinate[], heightGrid: HeightGrid): Promise<number[]> {
  async function sampleSide(offsetM: number): Promise<number[]> {
    await yieldToEventLoop();
    return heightGrid.sampleElevations(offsetLine(coordinates, offsetM));
  }

  const leftM = await sampleSide(-CROSS_SLOPE_OFFSET_M);
  const rightM = await sampleSide(CROSS_SLOPE_OFFSET_M);
  return rightM.map((elevationM, index) => (elevationM - leftM[index]!) / (2 * CROSS_SLOPE_OFFSET_M));
}

/** From heights at equal intervals. Ascent and descent use all of them; the profile keeps at most 301. */
function createElevationProfile(distanceM: number, elevationsM: number[]): ElevationProfile {
  const stepM = distanceM / (elevationsM.length - 1);
  const samples = elevationsM.map((elevationM, index) => ({ distanceFromStartM: index * stepM, elevationM }));
  return { distanceM, elevationsM: resampleElevations(samples, distanceM), ...computeClimb(elevationsM) };
}

/** Bridges, tunnels and ferries run straight between their ends, whatever the terrain above or below. */
export async function computeRouteProfile(
  route: Pick<Route, 'geometry' | 'distanceM' | 'structureSpans'>,
  heightGrid: HeightGrid,
): Promise<ElevationProfile> {
  const line = measureLine(route.geometry);
  const stepCount = clamp(Math.ceil(line.distanceM / SAMPLE_STEP_M), 1, MAX_STEP_COUNT);
  const stepM = line.distanceM / stepCount || SAMPLE_STEP_M;
  const coordinates = Array.from({ length: stepCount + 1 }, (_, index) =>
    getCoordinateAt(line, index * stepM),
  );
  const terrainM: (number | null)[] = await heightGrid.sampleElevations(coordinates);
  for (const { startIndex, endIndex } of route.structureSpans) {
    const firstSampleIndex = Math.floor(line.distancesM[startIndex]! / stepM) + 1;
    terrainM.fill(null, firstSampleIndex, Math.ceil(line.distancesM[endIndex]! / stepM));
  }
  const sampledM = interpolateGaps(terrainM);
  if (line.distanceM > MAX_SMOOTHED_DISTANCE_M) return createElevationProfile(route.distanceM, sampledM);

  const crossSlopes = await sampleCrossSlopes(coordinates, heightGrid);
  const profile = createElevationProfile(route.distanceM, smoothByCrossSlope(sampledM, crossSlopes, stepM));
  const correctionM = computeClimb(sampledM).ascentM - profile.ascentM;
  const maxCorrectionM = Math.max(MAX_CORRECTION_M, profile.ascentM * MAX_CORRECTION_FRACTION);
  return { ...profile, isApproximate: correctionM > maxCorrectionM };
}
