export interface RoadSegment {
  segmentId: string;
}

// SKELETON
export function decodeRoadSegments(_bytes: Uint8Array): RoadSegment[] {
  throw new Error('Not implemented');
}
