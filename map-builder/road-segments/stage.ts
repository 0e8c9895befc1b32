import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodeRoadSegments, type RoadSegment } from '@/core/conditions/road-segments';
import { encodePolyline } from '@/core/geo/encoded-polyline';
import { measureLine } from '@/core/geo/measured-line';
import { simplifyCoordinates } from '@/core/geo/simplify-line';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { isFRoadSegment } from '@/map-builder/routing/highland-sections';
import { readRoadSegments, type SourceRoadSegment, type SourceSegmentLine } from './read-road-segments';

const SIMPLIFICATION_TOLERANCE_M = 15;

function listRoadNumbers(lines: SourceSegmentLine[]): string[] {
  const lengthsM = new Map<string, number>();
  for (const { roadNumber, coordinates } of lines)
    if (roadNumber)
      lengthsM.set(roadNumber, (lengthsM.get(roadNumber) ?? 0) + measureLine(coordinates).distanceM);
  return [...lengthsM].sort((first, second) => second[1] - first[1]).map(([roadNumber]) => roadNumber);
}

function createRoadSegment(segment: SourceRoadSegment): RoadSegment {
  const { segmentId, name, lines } = segment;
  return {
    segmentId,
    name,
    roadNumbers: listRoadNumbers(lines),
    isFRoad: isFRoadSegment(segment),
    encodedLines: lines.map(({ coordinates }) =>
      encodePolyline(simplifyCoordinates(coordinates, SIMPLIFICATION_TOLERANCE_M)),
    ),
  };
}

export async function runStage({
  sourcesDirectory,
  outputDirectory,
}: Pick<StageContext, 'sourcesDirectory' | 'outputDirectory'>): Promise<StageStatistics> {
  const segments = (await readRoadSegments(sourcesDirectory)).map(createRoadSegment);
  await writeFile(join(outputDirectory, BASE_FILES.roadSegments), encodeRoadSegments(segments));
  return { roadSegmentCount: segments.length };
}
