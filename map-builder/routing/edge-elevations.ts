import { sampleLine, type MeasuredLine } from '@/core/geo/measured-line';
import type { ElevationModel } from '@/map-builder/sources/elevation-model';

const SAMPLE_STEP_M = 50;

/** For each edge, heights at equal intervals from its start to its end. */
export async function sampleEdgeElevations(
  edges: MeasuredLine[],
  elevationModel: ElevationModel,
): Promise<number[][]> {
  const samplesByEdge = edges.map((edge) => sampleLine(edge, SAMPLE_STEP_M));
  const elevationsM = await elevationModel.sampleElevations(samplesByEdge.flat());
  let endIndex = 0;
  return samplesByEdge.map(({ length }) => {
    endIndex += length;
    return elevationsM.slice(endIndex - length, endIndex);
  });
}
