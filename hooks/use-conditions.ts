import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { CONDITIONS_COLORS, type ConditionsColors } from '@/constants/conditions-colors';
import {
  isOutdated,
  type FeedName,
  type FeedRows,
  type FeedSnapshot,
  type FeedState,
} from '@/core/conditions/feed';
import { selectCurrentNotices, type RoadNotice } from '@/core/conditions/road-records';
import type { RoadSegment } from '@/core/conditions/road-segments';
import { joinForecasts, type ForecastStation } from '@/core/conditions/station-weather';
import { selectCurrentWarnings, type Warning } from '@/core/conditions/weather-records';
import { useCurrentTime } from './use-current-time';
import { usePackageQuery } from './use-package-query';
import { useServices } from './use-services';
import { useTheme } from './use-theme';

const NO_ROWS: never[] = [];

/** Selects from a feed's state, and reads its cache on first use. */
export function useFeedState<Name extends FeedName, Value>(
  name: Name,
  selectValue: (state: FeedState<FeedRows[Name]>) => Value,
): Value {
  const { conditions } = useServices();
  useEffect(() => void conditions.loadFeed(name), [conditions, name]);
  return useStore(conditions.store, (states) => selectValue(states[name]));
}

export function useFeedSnapshot<Name extends FeedName>(name: Name): FeedSnapshot<FeedRows[Name]> | null {
  return useFeedState(name, ({ snapshot }) => snapshot);
}

export function useFeedRows<Name extends FeedName>(name: Name): FeedRows[Name][] {
  return useFeedSnapshot(name)?.rows ?? NO_ROWS;
}

export function useForecastStations(): ForecastStation[] {
  const stations = useFeedRows('stations');
  const forecasts = useFeedRows('forecasts');
  return useMemo(() => joinForecasts(stations, forecasts), [stations, forecasts]);
}

/** Empty while loading, and without the Base map. */
export function useRoadSegments(): RoadSegment[] {
  const { roadSegments } = useServices().mapData;
  return (
    usePackageQuery(roadSegments, { queryKey: ['roadSegments'], readData: (segments) => segments }).data ??
    NO_ROWS
  );
}

/** The time, to the precision with which conditions age and expire. */
export function useConditionsTime(): number {
  return useCurrentTime(60_000);
}

export function useConditionsColors(): ConditionsColors {
  return CONDITIONS_COLORS[useTheme().name];
}

export function useIsFeedOutdated(name: FeedName): boolean {
  const nowMs = useConditionsTime();
  return useFeedState(name, ({ snapshot }) => snapshot !== null && isOutdated(snapshot.dataTimeMs, nowMs));
}

/** The road notices that have not expired. The array changes only when its content does. */
export function useCurrentNotices(): RoadNotice[] {
  const nowMs = useConditionsTime();
  return useFeedState(
    'roadNotices',
    useShallow(({ snapshot }) => selectCurrentNotices(snapshot?.rows ?? [], nowMs)),
  );
}

/** The weather warnings that have not expired, most severe first. */
export function useCurrentWarnings(): Warning[] {
  const nowMs = useConditionsTime();
  return useFeedState(
    'warnings',
    useShallow(({ snapshot }) => selectCurrentWarnings(snapshot?.rows ?? [], nowMs)),
  );
}
