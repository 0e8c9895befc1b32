import type { FeatureCollection } from 'geojson';
import { toCoordinate } from '@/core/geo/lat-lon';
import { createLineData } from '@/core/map/overlay-data';
import type { Recording } from './recording';
import type { TrackPoint } from './track';
import { groupBySegment } from './track-segments';

/**
 * The recorded line in three map sources, because a source is serialized whole when it changes: `tail` changes
 * with each point, `recent` when the tail is full, and `final` when the journal is compacted.
 */
export type LiveLine = Record<'final' | 'recent' | 'tail', FeatureCollection>;

const MAX_TAIL_POINT_COUNT = 50;

function createPointsData(points: TrackPoint[]): FeatureCollection {
  return createLineData(groupBySegment(points).map((segment) => segment.map(toCoordinate)));
}

/** Returns a function that rebuilds its data only when one of the keys has a new identity. */
function createDataCache(): (keys: unknown[], createData: () => FeatureCollection) => FeatureCollection {
  let entry: { keys: unknown[]; data: FeatureCollection } | undefined;
  return (keys, createData) => {
    if (!entry?.keys.every((key, index) => key === keys[index])) entry = { keys, data: createData() };
    return entry.data;
  };
}

/** Returns a memoized selector: parts that did not change keep their identity. */
export function createLiveLineSelector(): (recording: Recording) => LiveLine {
  const caches = { final: createDataCache(), recent: createDataCache(), tail: createDataCache() };
  return ({ finalSegments, journal: { checkpoint, points } }) => {
    const tailIndex = points.length - (points.length % MAX_TAIL_POINT_COUNT);
    // Each part starts at the last point of the part before it.
    const lastFinalPoint = checkpoint.filter?.lastPoint;
    const lastRecentPoint = points[tailIndex - 1] ?? lastFinalPoint;
    return {
      final: caches.final([finalSegments], () => createLineData(finalSegments)),
      recent: caches.recent([lastFinalPoint, lastRecentPoint], () =>
        createPointsData((lastFinalPoint ? [lastFinalPoint] : []).concat(points.slice(0, tailIndex))),
      ),
      tail: caches.tail([lastRecentPoint, points.at(-1)], () =>
        createPointsData((lastRecentPoint ? [lastRecentPoint] : []).concat(points.slice(tailIndex))),
      ),
    };
  };
}
