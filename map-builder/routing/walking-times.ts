import { SECONDS_PER_M_AT_1_KMH } from '@/core/routing/edge-costs';
import { computeWalkingTimeS } from '@/core/routing/walking-time';
import type { ElevationModel } from '@/map-builder/sources/elevation-model';
import type { GraphEdge } from './edge-attributes';
import { sampleEdgeElevations } from './edge-elevations';

function computeEdgeTimesS({ distanceM, edgeClass }: GraphEdge, terrainM: number[]): number[] {
  if (edgeClass.wayType === 'ferry') {
    const crossingS = (distanceM * SECONDS_PER_M_AT_1_KMH) / edgeClass.speedKmh;
    return [crossingS, crossingS];
  }
  // The terrain above a tunnel or below a bridge says nothing of its slope, so both count as level.
  const elevationsM = edgeClass.isBridge || edgeClass.isTunnel ? [] : terrainM;
  let ascentM = 0;
  let descentM = 0;
  for (let index = 1; index < elevationsM.length; index++) {
    const riseM = elevationsM[index]! - elevationsM[index - 1]!;
    if (riseM > 0) ascentM += riseM;
    else descentM -= riseM;
  }
  return [
    computeWalkingTimeS({ distanceM, ascentM, descentM }),
    computeWalkingTimeS({ distanceM, ascentM: descentM, descentM: ascentM }),
  ];
}

/** By directed edge. */
export async function computeWalkingTimesS(
  edges: GraphEdge[],
  elevationModel: ElevationModel,
): Promise<Float32Array> {
  const elevationsByEdge = await sampleEdgeElevations(edges, elevationModel);
  return Float32Array.from(edges.flatMap((edge, index) => computeEdgeTimesS(edge, elevationsByEdge[index]!)));
}
