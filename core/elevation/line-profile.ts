import { clamp } from 'es-toolkit/math';
import { getCoordinateAt, measureLine, type MeasuredLine } from '@/core/geo/measured-line';
import type { Route } from '@/core/routing/route';
import { computeClimb } from './climb';
import { interpolateGaps, resampleElevations, type ElevationProfile } from './elevation-profile';
import type { HeightGrid } from './height-grid';

const SAMPLE_STEP_M = 25;
const MAX_STEP_COUNT = 3000;

function getSampleDistancesM({ distanceM }: MeasuredLine): number[] {
  const stepCount = clamp(Math.ceil(distanceM / SAMPLE_STEP_M), 1, MAX_STEP_COUNT);
  return Array.from({ length: stepCount + 1 }, (_, index) => (distanceM * index) / stepCount);
}

/** From heights at equal intervals. Ascent and descent use all of them; the profile keeps at most 301. */
function createElevationProfile(distanceM: number, elevationsM: number[]): ElevationProfile {
  const stepM = distanceM / Math.max(1, elevationsM.length - 1);
  const samples = elevationsM.map((elevationM, index) => ({ distanceFromStartM: index * stepM, elevationM }));
  return { distanceM, elevationsM: resampleElevations(samples, distanceM), ...computeClimb(elevationsM) };
}

/** Bridges, tunnels and ferries run straight between their ends, whatever the terrain above or below. */
export async function computeRouteProfile(
  route: Pick<Route, 'geometry' | 'distanceM' | 'structureSpans'>,
  heightGrid: Pick<HeightGrid, 'sampleElevations'>,
): Promise<ElevationProfile> {
  const line = measureLine(route.geometry);
  const distancesM = getSampleDistancesM(line);
  const stepM = distancesM[1] || 1;
  const elevationsM: (number | null)[] = await heightGrid.sampleElevations(
    distancesM.map((distanceM) => getCoordinateAt(line, distanceM)),
  );
  for (const { startIndex, endIndex } of route.structureSpans) {
    const firstSampleIndex = Math.floor(line.distancesM[startIndex]! / stepM) + 1;
    elevationsM.fill(null, firstSampleIndex, Math.ceil(line.distancesM[endIndex]! / stepM));
  }
  return createElevationProfile(route.distanceM, interpolateGaps(elevationsM));
}
