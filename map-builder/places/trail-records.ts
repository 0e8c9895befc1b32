import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toPosition } from '@/map-builder/geometry/shapes';
import { TRAIL_SUMMARIES_FILE, type TrailSummary } from '@/map-builder/trails/trail-summary';
import { createPlaceRecord, type PlaceRecord } from './place-record';

/** A summary has only the midpoint. The ends of a typical trail lie within this share of its length from it. */
const RADIUS_PER_LENGTH = 0.4;

function toRecord(summary: TrailSummary): PlaceRecord {
  const position = toPosition(summary);
  const { x, y } = position;
  const radiusM = summary.lengthM * RADIUS_PER_LENGTH;
  return createPlaceRecord({
    source: 'trails',
    name: summary.name,
    category: 'trail',
    role: 'way',
    shape: {
      position,
      boxes: [[x - radiusM, y - radiusM, x + radiusM, y + radiusM]],
      lengthM: summary.lengthM,
      areaM2: 0,
    },
    trailId: summary.trailId,
  });
}

export async function readTrailRecords(trailsStageDirectory: string): Promise<PlaceRecord[]> {
  const summaries: TrailSummary[] = JSON.parse(
    await readFile(join(trailsStageDirectory, TRAIL_SUMMARIES_FILE), 'utf8'),
  );
  return summaries.map(toRecord);
}
