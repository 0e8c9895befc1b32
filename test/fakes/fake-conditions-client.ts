import { millisecondsInHour } from 'date-fns/constants';
import type { FeedResult } from '@/core/conditions/feed';
import { SKY_TYPES, type StationForecast } from '@/core/conditions/forecast';
import type { ConditionsClient } from '@/core/conditions/providers/conditions-client';
import { ProviderError } from '@/core/conditions/providers/provider-error';
import type { RoadNotice, RoadReport, Webcam } from '@/core/conditions/road-records';
import type { Warning, WeatherStation } from '@/core/conditions/weather-records';

export const FIXTURE_TIME_MS = Date.parse('2027-01-15T12:00:00Z');

export function getFixtureTimeMs(offsetH: number): number {
  return FIXTURE_TIME_MS + offsetH * millisecondsInHour;
}

export function createRoadReport(fields: Partial<RoadReport> = {}): RoadReport {
  return {
    segmentId: '100',
    name: 'Hellisheiði',
    status: 'open',
    isMountainVehiclesOnly: false,
    isUnploughed: false,
    note: { is: 'Greiðfært', en: 'Easily passable' },
    ...fields,
  };
}

export function createRoadNotice(fields: Partial<RoadNotice> = {}): RoadNotice {
  return {
    id: '1',
    segmentId: '100',
    lat: 64,
    lon: -21.3,
    isClosure: false,
    title: { is: 'Vegavinna', en: 'Road repairs' },
    text: { is: 'Ein akrein', en: 'One lane' },
    validToMs: null,
    ...fields,
  };
}

export function createWarning(fields: Partial<Warning> = {}): Warning {
  return {
    id: 'warning',
    level: 'orange',
    area: { is: 'Suðurland', en: 'South Iceland' },
    headline: { is: 'Stormur', en: 'Severe gale' },
    text: { is: 'Austan 23 m/s.', en: 'East 23 m/s.' },
    validFromMs: FIXTURE_TIME_MS,
    validToMs: FIXTURE_TIME_MS + 6 * millisecondsInHour,
    polygons: [],
    ...fields,
  };
}

/** Steps at +1, +2, +3 and +9 hours. */
export function createStationForecast(fields: Partial<StationForecast> = {}): StationForecast {
  return {
    stationId: '1',
    runTimeMs: FIXTURE_TIME_MS,
    stepHours: [1, 2, 3, 9],
    tempC: [2, 3, 4, -1],
    windMs: [5, 8, 20, 10],
    windDirDeg: [90, 90, 135, 180],
    precipMm: [0, 0.5, 0, 6],
    cloudPct: [50, 100, 80, 100],
    skyIndex: (['cloudy', 'lightRain', 'cloudy', 'snow'] as const).map((sky) => SKY_TYPES.indexOf(sky)),
    ...fields,
  };
}

const STATION: WeatherStation = { id: '1', name: 'Selfoss', lat: 63.93, lon: -21, elevationM: 15 };
const WEBCAMS: Webcam[] = Array.from({ length: 12 }, (_, index) => ({
  id: `https://www.vegagerdin.is/view-${index}.jpg`,
  siteId: String(index),
  name: `Camera ${index}`,
  description: `View ${index}`,
  lat: 64,
  lon: -14 - index / 2,
}));

/** Returns fixed records. `failure` switches every request to a timeout, a 500 or an empty response. */
export class FakeConditionsClient implements ConditionsClient {
  failure: 'none' | 'timeout' | 'serverError' | 'empty' = 'none';
  exportedAtMs: number | null = null;
  skippedRowCount = 0;
  requestCount = 0;
  roadReports = [
    createRoadReport(),
    createRoadReport({
      segmentId: '200',
      name: 'Öxnadalsheiði',
      status: 'closed',
      note: { is: 'Lokað, stórhríð', en: 'Closed, blizzard' },
    }),
  ];
  roadNotices = [createRoadNotice()];
  warnings = [createWarning()];
  forecasts = [createStationForecast()];

  fetchRoadReports = () => this.createResult(this.roadReports);
  fetchRoadNotices = () => this.createResult(this.roadNotices);
  fetchWebcams = () => this.createResult(WEBCAMS);
  fetchWarnings = () => this.createResult(this.warnings);
  fetchStations = () => this.createResult([STATION]);
  fetchForecasts = () => this.createResult(this.forecasts);
  fetchObservations = () =>
    this.createResult([
      {
        stationId: STATION.id,
        timeMs: FIXTURE_TIME_MS,
        tempC: 1.6,
        windMs: 9.3,
        gustMs: 14,
        windDirDeg: 90,
        precipMm: null,
      },
    ]);

  /** Serves webcam images and the charts that are stored as WeatherGrid records. */
  async fetchImage(url: string) {
    const [image] = (
      await this.createResult([
        { bytes: new TextEncoder().encode(url), extension: 'jpg', lastModifiedMs: FIXTURE_TIME_MS },
      ])
    ).rows;
    if (!image) throw new ProviderError('invalid', `Response of ${url} is empty`);
    return image;
  }

  private async createResult<Row>(rows: Row[]): Promise<FeedResult<Row>> {
    this.requestCount += 1;
    if (this.failure === 'timeout') throw new ProviderError('timeout', 'Fake timeout');
    if (this.failure === 'serverError') throw new ProviderError('refused', 'Fake status 500', 500);
    return {
      rows: this.failure === 'empty' ? [] : rows,
      skippedRowCount: this.skippedRowCount,
      exportedAtMs: this.exportedAtMs,
    };
  }
}
