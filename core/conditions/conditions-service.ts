import { unionBy } from 'es-toolkit/array';
import type { ReadonlyStore, Unsubscribe } from '@/core/adapters';
import type { Services } from '@/core/services';
import {
  FEED_NAMES,
  isAutoRefreshDue,
  TOPIC_FEEDS,
  type FeedName,
  type FeedResult,
  type FeedStates,
  type Topic,
} from './feed';
import { createFeedCache, type FeedCache } from './feed-cache';
import type { StationForecast } from './forecast';
import { createConditionsClient, type ConditionsClient } from './providers/conditions-client';
import type { RoadStatusMap } from './road-status';
import { createRoadStatusStore } from './road-status-store';
import { createWeatherCharts, type WeatherCharts } from './weather-charts';
import { deleteUnusedWebcamImages, downloadWebcamImages } from './webcam-images';

/** The service has no access to the position, the map or a route, so no request can depend on them. */
type ConditionsDependencies = Pick<
  Services,
  'http' | 'keyValueStore' | 'fileSystem' | 'clock' | 'networkType' | 'appState' | 'settings'
>;

export interface ConditionsService {
  store: ReadonlyStore<FeedStates>;
  /** Null until road conditions have been fetched once. */
  roadStatuses: ReadonlyStore<RoadStatusMap | null>;
  charts: WeatherCharts;
  /** Reads only the road feeds, which routing needs. It is idempotent. */
  restoreState(): Promise<void>;
  /** Reads a feed's cache into `store` on the first call. */
  loadFeed(name: FeedName): Promise<void>;
  /** Never rejects: each feed records its own failure in `store`. */
  refresh(topic: Topic): Promise<void>;
  /** Does nothing in the background or before the disclaimer is accepted. */
  refreshStaleFeeds(): Promise<void>;
  /**
   * Removes expired closures from `roadStatuses`, even offline, and calls `refreshStaleFeeds`: now, once a minute,
   * and on each change of the app state or network type.
   */
  startAutoRefresh(): Unsubscribe;
}

const STALENESS_CHECK_INTERVAL_MS = 60_000;

export function createConditionsService(
  dependencies: ConditionsDependencies,
  client: ConditionsClient = createConditionsClient(dependencies.http),
): ConditionsService {
  const { clock, fileSystem, networkType, appState, settings } = dependencies;
  const charts = createWeatherCharts(dependencies, client);
  const cache: FeedCache = createFeedCache(dependencies, {
    roadReports: () => client.fetchRoadReports(),
    roadNotices: () => client.fetchRoadNotices(),
    webcams: () => client.fetchWebcams(),
    webcamImages: async (onProgress) =>
      downloadWebcamImages(dependencies, client, {
        webcams: await cache.requireRows('webcams'),
        previousImages: cache.store.getState().webcamImages.snapshot?.rows ?? [],
        onProgress,
      }),
    warnings: () => client.fetchWarnings(),
    stations: () => client.fetchStations(),
    observations: () => client.fetchObservations(),
    forecasts: fetchForecasts,
  });
  const roadStatuses = createRoadStatusStore(cache.store, clock);

  /** After a partial failure, the stations that are missing from the result keep their previous forecasts. */
  async function fetchForecasts(): Promise<FeedResult<StationForecast>> {
    const stations = await cache.requireRows('stations');
    const result = await client.fetchForecasts(stations.map(({ id }) => id));
    const isPartial = result.rows.length > 0 && result.skippedRowCount > 0;
    if (!isPartial) return result;
    const previousRows = cache.store.getState().forecasts.snapshot?.rows ?? [];
    return { ...result, rows: unionBy(result.rows, previousRows, ({ stationId }) => stationId) };
  }

  async function refresh(topic: Topic): Promise<void> {
    await Promise.all(TOPIC_FEEDS[topic].map(cache.refreshFeed));
    const { webcamImages, forecasts } = cache.store.getState();
    if (topic === 'webcams' && webcamImages.snapshot && !webcamImages.failure)
      await deleteUnusedWebcamImages(fileSystem, webcamImages.snapshot.rows);
    if (topic === 'weatherMap' && !forecasts.failure) await charts.prefetchCharts();
  }

  async function refreshStaleFeeds(): Promise<void> {
    const isInUse = appState.getState() === 'active' && settings.store.getState().disclaimerAccepted;
    if (!isInUse || networkType.getState() === 'none') return;

    // One at a time, so that the cached entries are not all parsed in one frame.
    for (const name of FEED_NAMES) await cache.loadFeed(name);
    const states = cache.store.getState();
    const dueNames = FEED_NAMES.filter((name) => isAutoRefreshDue(name, states[name], clock.getTimeMs()));
    await Promise.all(dueNames.map(cache.refreshFeed));
  }

  function updateConditions(): void {
    roadStatuses.updateStatuses();
    void refreshStaleFeeds();
  }

  return {
    store: cache.store,
    roadStatuses: roadStatuses.store,
    charts,
    async restoreState() {
      await Promise.all(TOPIC_FEEDS.roads.map(cache.loadFeed));
    },
    loadFeed: cache.loadFeed,
    refresh,
    refreshStaleFeeds,
    startAutoRefresh() {
      const timer = setInterval(updateConditions, STALENESS_CHECK_INTERVAL_MS);
      const subscriptions = [appState.subscribe(updateConditions), networkType.subscribe(updateConditions)];
      updateConditions();
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
