import { chunk } from 'es-toolkit/array';
import type { HttpClient } from '@/core/adapters';
import type { FeedResult } from '@/core/conditions/feed';
import type { StationForecast } from '@/core/conditions/forecast';
import type { RoadNotice, RoadReport, Webcam } from '@/core/conditions/road-records';
import type { Observation, Warning, WeatherStation } from '@/core/conditions/weather-records';
import { parseForecasts } from './parse-forecasts';
import { parseImage, type ProviderImage } from './parse-image';
import { parseRoadNotices, parseRoadReports, parseWebcams } from './parse-road-feeds';
import { findLatestTime } from './parse-rows';
import { parseWarnings } from './parse-warnings';
import { parseObservations, parseStations } from './parse-weather-feeds';
import { isResponseError } from './provider-error';
import { requestBytes, requestText } from './provider-request';

/** The nationwide feeds of Vegagerðin and Veðurstofa Íslands. Every method rejects with a ProviderError only. */
export interface ConditionsClient {
  fetchRoadReports(): Promise<FeedResult<RoadReport>>;
  fetchRoadNotices(): Promise<FeedResult<RoadNotice>>;
  fetchWebcams(): Promise<FeedResult<Webcam>>;
  fetchWarnings(): Promise<FeedResult<Warning>>;
  fetchStations(): Promise<FeedResult<WeatherStation>>;
  fetchObservations(): Promise<FeedResult<Observation>>;
  /** Pass every active station: a subset would disclose where the user is. */
  fetchForecasts(stationIds: string[]): Promise<FeedResult<StationForecast>>;
  fetchImage(url: string): Promise<ProviderImage>;
}

const ROAD_API_URL = 'https://gagnaveita.vegagerdin.is/api';
const WEATHER_API_URL = 'https://api.vedur.is';
const FORECAST_URL = 'https://xmlweather.vedur.is/?op_w=xml&type=forec&lang=en&view=xml';

/** A batch is about 400 KB, which a weak mobile connection can transfer within the timeout. */
const FORECAST_BATCH_SIZE = 30;
/** One faulty station can fail its batch. More failed batches than this indicate an outage. */
const MAX_FAILED_BATCH_COUNT = 2;

export function createConditionsClient(http: HttpClient): ConditionsClient {
  function requestJson(url: string): Promise<string> {
    return requestText(http, { url, accept: 'application/json' });
  }

  async function fetchForecasts(stationIds: string[]): Promise<FeedResult<StationForecast>> {
    const sortedIds = [...stationIds].sort((first, second) => Number(first) - Number(second));
    const rows: StationForecast[] = [];
    let skippedRowCount = 0;
    let failedBatchCount = 0;
    // One request at a time: the provider blocks heavy users.
    for (const batchIds of chunk(sortedIds, FORECAST_BATCH_SIZE)) {
      const url = `${FORECAST_URL}&ids=${batchIds.join(';')}&params=T;F;D;W;R;N`;
      try {
        const batch = await parseForecasts(await requestText(http, { url, accept: '*/*' }));
        rows.push(...batch.rows);
        skippedRowCount += batch.skippedRowCount;
      } catch (error) {
        failedBatchCount += 1;
        if (!isResponseError(error) || failedBatchCount > MAX_FAILED_BATCH_COUNT) throw error;
        skippedRowCount += batchIds.length;
      }
    }
    return { rows, skippedRowCount, exportedAtMs: findLatestTime(rows.map(({ runTimeMs }) => runTimeMs)) };
  }

  return {
    fetchRoadReports: () => requestJson(`${ROAD_API_URL}/faerd2017_1`).then(parseRoadReports),
    fetchRoadNotices: () => requestJson(`${ROAD_API_URL}/faerdpunktar2017_1`).then(parseRoadNotices),
    fetchWebcams: () => requestJson(`${ROAD_API_URL}/vefmyndavelar2014_1`).then(parseWebcams),
    fetchWarnings: () =>
      requestJson(`${WEATHER_API_URL}/cap/capbroker/active/detailed/all`).then(parseWarnings),
    fetchStations: () => requestJson(`${WEATHER_API_URL}/weather/stations?active=true`).then(parseStations),
    fetchObservations: () =>
      requestJson(`${WEATHER_API_URL}/weather/observations/aws/10min/latest?parameters=basic`).then(
        parseObservations,
      ),
    fetchForecasts,
    fetchImage: (url) => requestBytes(http, { url, accept: 'image/*' }).then(parseImage),
  };
}
