import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { StationForecast } from './forecast';
import type { ProviderFailureReason } from './providers/provider-error';
import type { RoadNotice, RoadReport, Webcam, WebcamImage } from './road-records';
import type { Observation, Warning, WeatherStation } from './weather-records';

/** The row type of each feed. Feeds are fetched, cached and dated independently. */
export interface FeedRows {
  roadReports: RoadReport;
  roadNotices: RoadNotice;
  webcams: Webcam;
  webcamImages: WebcamImage;
  warnings: Warning;
  stations: WeatherStation;
  observations: Observation;
  forecasts: StationForecast;
}
export type FeedName = keyof FeedRows;

export type Topic = 'roads' | 'webcams' | 'weather' | 'weatherMap';

/** The feeds that each tab's Refresh button fetches. */
export const TOPIC_FEEDS: Record<Topic, FeedName[]> = {
  roads: ['roadReports', 'roadNotices'],
  webcams: ['webcams', 'webcamImages'],
  weather: ['warnings', 'stations', 'observations', 'forecasts'],
  weatherMap: ['stations', 'forecasts'],
};

export interface FeedResult<Row> {
  rows: Row[];
  skippedRowCount: number;
  /** When the provider produced the data; null when the feed has no timestamp. */
  exportedAtMs: number | null;
}

export interface FeedSnapshot<Row> {
  rows: Row[];
  skippedRowCount: number;
  fetchedAtMs: number;
  /** The time that users see: the earlier of the export and the fetch. */
  dataTimeMs: number;
}

export interface FeedProgress {
  doneCount: number;
  totalCount: number;
}

export interface FeedFailure {
  reason: ProviderFailureReason | 'storage';
  timeMs: number;
}

export interface FeedState<Row = unknown> {
  /** The cache has been read. */
  isLoaded: boolean;
  snapshot: FeedSnapshot<Row> | null;
  isRefreshing: boolean;
  progress: FeedProgress | null;
  /** Set when the latest refresh failed. */
  failure: FeedFailure | null;
}

export type FeedStates = { [Name in FeedName]: FeedState<FeedRows[Name]> };

export const REFRESH_LOCK_MS = millisecondsInMinute;
export const AUTO_RETRY_DELAY_MS = 5 * millisecondsInMinute;

/** The age at which a feed is refreshed automatically. Images are large, so only the user refreshes them. */
const MAX_AGES_MS: Record<FeedName, number | null> = {
  roadReports: 15 * millisecondsInMinute,
  roadNotices: 15 * millisecondsInMinute,
  webcams: millisecondsInDay,
  webcamImages: null,
  warnings: 15 * millisecondsInMinute,
  stations: millisecondsInDay,
  observations: 30 * millisecondsInMinute,
  forecasts: 3 * millisecondsInHour,
};

export const FEED_NAMES = Object.keys(MAX_AGES_MS) as FeedName[];

/** False for a time in the future, which means that the phone's clock has been set back. */
function isRecent(timeMs: number, nowMs: number, maxAgeMs: number): boolean {
  return timeMs <= nowMs && nowMs - timeMs < maxAgeMs;
}

export function hasProviderFailure({ failure }: FeedState): boolean {
  return failure !== null && failure.reason !== 'storage';
}

export function isRefreshLocked({ failure }: FeedState, nowMs: number): boolean {
  return failure !== null && failure.reason !== 'storage' && isRecent(failure.timeMs, nowMs, REFRESH_LOCK_MS);
}

export function isAutoRefreshDue(name: FeedName, state: FeedState, nowMs: number): boolean {
  const { snapshot, failure } = state;
  const maxAgeMs = MAX_AGES_MS[name];
  if (maxAgeMs === null) return false;
  if (failure && isRecent(failure.timeMs, nowMs, AUTO_RETRY_DELAY_MS)) return false;
  return snapshot === null || hasProviderFailure(state) || !isRecent(snapshot.fetchedAtMs, nowMs, maxAgeMs);
}

/** Data older than 24 hours is shown greyed, with its age. */
export function isOutdated(dataTimeMs: number, nowMs: number): boolean {
  return nowMs - dataTimeMs > millisecondsInDay;
}

export function getAvailability({
  snapshot,
  isLoaded,
  isRefreshing,
}: FeedState): 'available' | 'pending' | 'missing' {
  if (snapshot) return 'available';
  return !isLoaded || isRefreshing ? 'pending' : 'missing';
}
