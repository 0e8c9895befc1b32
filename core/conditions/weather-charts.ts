import { Mutex } from 'async-mutex';
import { millisecondsInHour } from 'date-fns/constants';
import { minBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { Adapters } from '@/core/adapters';
import { createStoredValue } from '@/core/storage/stored-value';
import { deleteUnusedImages } from './image-files';
import { listChartUrls } from './providers/chart-urls';
import type { ConditionsClient } from './providers/conditions-client';
import type { ProviderImage } from './providers/parse-image';
import { isMissingResource } from './providers/provider-error';
import { WEATHER_VARIABLES, type WeatherVariable } from './weather-records';

const weatherGridSchema = z.object({
  variable: z.enum(WEATHER_VARIABLES),
  validTimeMs: z.number(),
  imagePath: z.string(),
  fetchedAtMs: z.number(),
});

/** One of the weather office's finished charts. */
export type WeatherGrid = z.infer<typeof weatherGridSchema>;

/** The charts' URLs are undocumented, so their failures are kept apart from every feed. */
export interface WeatherCharts {
  /** The chart for `validTimeMs`, downloaded if necessary. Falls back to the nearest stored chart, then to null. */
  loadChart(variable: WeatherVariable, validTimeMs: number): Promise<WeatherGrid | null>;
  /** Stores six-hourly charts of the next two days, up to each variable's first missing chart. Never rejects. */
  prefetchCharts(): Promise<void>;
}

const IMAGE_DIRECTORY = 'conditions/charts';
/** The interval between model runs. */
const MAX_AGE_MS = 3 * millisecondsInHour;
const PREFETCH_INTERVAL_MS = 6 * millisecondsInHour;
const PREFETCH_STEP_COUNT = 8;
const MAX_CHART_COUNT = 120;

function findNearestGrid(
  grids: WeatherGrid[],
  variable: WeatherVariable,
  timeMs: number,
): WeatherGrid | null {
  const getOffsetMs = (grid: WeatherGrid): number => Math.abs(grid.validTimeMs - timeMs);
  const candidates = grids.filter(
    (grid) => grid.variable === variable && getOffsetMs(grid) <= PREFETCH_INTERVAL_MS,
  );
  return minBy(candidates, getOffsetMs) ?? null;
}

export function createWeatherCharts(
  {
    keyValueStore,
    fileSystem,
    clock,
    networkType,
  }: Pick<Adapters, 'keyValueStore' | 'fileSystem' | 'clock' | 'networkType'>,
  client: ConditionsClient,
): WeatherCharts {
  const storedGrids = createStoredValue(keyValueStore, 'conditions.weatherGrids', z.array(weatherGridSchema));
  const storageMutex = new Mutex();

  async function readGrids(): Promise<WeatherGrid[]> {
    return (await storedGrids.read()) ?? [];
  }

  async function fetchChart(variable: WeatherVariable, validTimeMs: number): Promise<ProviderImage | null> {
    for (const url of listChartUrls(variable, validTimeMs, clock.getTimeMs())) {
      try {
        return await client.fetchImage(url);
      } catch (error) {
        if (!isMissingResource(error)) throw error;
      }
    }
    return null;
  }

  async function saveChart(
    variable: WeatherVariable,
    validTimeMs: number,
    image: ProviderImage,
  ): Promise<void> {
    const fetchedAtMs = clock.getTimeMs();
    const imagePath = `${IMAGE_DIRECTORY}/${variable}-${validTimeMs}-${fetchedAtMs}.${image.extension}`;
    await fileSystem.writeFile(imagePath, image.bytes);

    const otherGrids = (await readGrids()).filter(
      (grid) => grid.variable !== variable || grid.validTimeMs !== validTimeMs,
    );
    const grids = [{ variable, validTimeMs, imagePath, fetchedAtMs }, ...otherGrids].slice(
      0,
      MAX_CHART_COUNT,
    );
    await storedGrids.write(grids);
    await deleteUnusedImages(fileSystem, IMAGE_DIRECTORY, grids);
  }

  /** Resolves to whether a current chart for that hour is stored afterwards. Rejects on an outage or a storage error. */
  async function updateChart(variable: WeatherVariable, validTimeMs: number): Promise<boolean> {
    const grid = findNearestGrid(await readGrids(), variable, validTimeMs);
    if (grid?.validTimeMs === validTimeMs && clock.getTimeMs() - grid.fetchedAtMs < MAX_AGE_MS) return true;
    if (networkType.getState() === 'none') return false;

    const image = await fetchChart(variable, validTimeMs);
    if (image) await storageMutex.runExclusive(() => saveChart(variable, validTimeMs, image));
    return image !== null;
  }

  async function prefetchVariable(variable: WeatherVariable): Promise<void> {
    const firstTimeMs = Math.ceil(clock.getTimeMs() / PREFETCH_INTERVAL_MS) * PREFETCH_INTERVAL_MS;
    for (let stepIndex = 0; stepIndex < PREFETCH_STEP_COUNT; stepIndex++) {
      const isStored = await updateChart(variable, firstTimeMs + stepIndex * PREFETCH_INTERVAL_MS);
      if (!isStored) return;
    }
  }

  return {
    async loadChart(variable, validTimeMs) {
      await updateChart(variable, validTimeMs).catch(() => false);
      return findNearestGrid(await readGrids(), variable, validTimeMs);
    },
    async prefetchCharts() {
      try {
        for (const variable of WEATHER_VARIABLES) await prefetchVariable(variable);
      } catch {
        // The remaining requests would fail too. Opening a chart retries it, and reports a failure.
      }
    },
  };
}
