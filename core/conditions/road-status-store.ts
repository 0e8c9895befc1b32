import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReadonlyStore } from '@/core/adapters';
import type { Services } from '@/core/services';
import type { FeedStates } from './feed';
import { listClosedSegmentIds, selectCurrentNotices, type RoadNotice, type RoadReport } from './road-records';
import type { RoadStatus, RoadStatusMap } from './road-status';

interface RoadStatusStore {
  store: ReadonlyStore<RoadStatusMap | null>;
  /** Recomputes the statuses for the current time, at which a notice may have expired. */
  updateStatuses(): void;
}

function createStatusMap(reports: RoadReport[], notices: RoadNotice[]): RoadStatusMap {
  const statuses = new Map<string, RoadStatus>(
    reports.map(({ segmentId, status, isMountainVehiclesOnly, isUnploughed }) => [
      segmentId,
      { segmentId, status, isMountainVehiclesOnly, isUnploughed },
    ]),
  );
  for (const segmentId of listClosedSegmentIds(notices)) {
    const { isMountainVehiclesOnly = false, isUnploughed = false } = statuses.get(segmentId) ?? {};
    statuses.set(segmentId, { segmentId, status: 'closed', isMountainVehiclesOnly, isUnploughed });
  }
  return statuses;
}

function hasSameStatuses(first: RoadStatusMap, second: RoadStatusMap): boolean {
  return first.size === second.size && [...first].every(([id, status]) => shallow(status, second.get(id)));
}

/** The statuses for the map and routing. An update that changes none of them is not published, so no route is recomputed. */
export function createRoadStatusStore(
  feeds: ReadonlyStore<FeedStates>,
  clock: Services['clock'],
): RoadStatusStore {
  const store = createStore<RoadStatusMap | null>(() => null);

  function updateStatuses(): void {
    const { roadReports, roadNotices } = feeds.getState();
    if (!roadReports.snapshot) return;
    const notices = selectCurrentNotices(roadNotices.snapshot?.rows ?? [], clock.getTimeMs());
    const currentStatuses = store.getState();
    const statuses = createStatusMap(roadReports.snapshot.rows, notices);
    if (!currentStatuses || !hasSameStatuses(currentStatuses, statuses)) store.setState(statuses, true);
  }

  feeds.subscribe(({ roadReports, roadNotices }, previous) => {
    const hasChanged =
      roadReports.snapshot !== previous.roadReports.snapshot ||
      roadNotices.snapshot !== previous.roadNotices.snapshot;
    if (hasChanged) updateStatuses();
  });
  return { store, updateStatuses };
}
