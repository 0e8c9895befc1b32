import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReadonlyStore } from '@/core/adapters';
import type { FeedStates } from './feed';
import type { RoadReport } from './road-records';
import type { RoadStatusMap } from './road-status';

function createStatusMap(reports: RoadReport[]): RoadStatusMap {
  return new Map(
    reports.map(({ segmentId, status, isMountainVehiclesOnly, isUnploughed }) => [
      segmentId,
      { segmentId, status, isMountainVehiclesOnly, isUnploughed },
    ]),
  );
}

function hasSameStatuses(first: RoadStatusMap, second: RoadStatusMap): boolean {
  return first.size === second.size && [...first].every(([id, status]) => shallow(status, second.get(id)));
}

/** The statuses for routing. A refresh that changes none of them keeps the map, so no route is recomputed. */
export function createRoadStatusStore(feeds: ReadonlyStore<FeedStates>): ReadonlyStore<RoadStatusMap | null> {
  const store = createStore<RoadStatusMap | null>(() => null);
  feeds.subscribe(({ roadReports: { snapshot } }, previous) => {
    if (!snapshot || snapshot === previous.roadReports.snapshot) return;
    const currentStatuses = store.getState();
    const statuses = createStatusMap(snapshot.rows);
    if (!currentStatuses || !hasSameStatuses(currentStatuses, statuses)) store.setState(statuses, true);
  });
  return store;
}
