// SKELETON
export function RoadSegmentSheet(_props: { segmentId: string }): null {
  return null;
}
