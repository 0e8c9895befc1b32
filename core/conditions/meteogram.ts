import { area, curveMonotoneX, line } from 'd3-shape';
import { millisecondsInHour } from 'date-fns/constants';
import type { Forecast } from './forecast';

/** The geometry of a forecast chart, in points. */
export interface Meteogram {
  width: number;
  /** One for each labelled step. `y` is the height of its temperature. */
  columns: { step: Forecast; x: number; y: number }[];
  precipitationBars: { x: number; width: number; height: number; rateMmPerH: number; isPeak: boolean }[];
  temperaturePath: string;
  temperatureAreaPath: string;
}

export const PLOT_HEIGHT = 150;
/** The symbols and figures sit above the curve, and the precipitation bars below it. */
const CURVE_RANGE = { top: 58, bottom: 104 };
const MAX_BAR_HEIGHT = 32;

const RANGE_H = 60;
const COLUMN_INTERVAL_H = 3;
/** Without minimum ranges, a change of one degree or a trace of rain would fill the chart. */
const MIN_TEMP_RANGE_C = 6;
const MIN_PRECIP_RANGE_MM_PER_H = 2;

export function createMeteogram(allSteps: Forecast[], columnWidth: number): Meteogram {
  const isColumn = ({ timeMs }: Forecast): boolean => timeMs % (COLUMN_INTERVAL_H * millisecondsInHour) === 0;
  const startMs = allSteps.find(isColumn)?.timeMs ?? 0;
  const steps = allSteps.filter(
    ({ timeMs }) => timeMs >= startMs && timeMs <= startMs + RANGE_H * millisecondsInHour,
  );
  const hourWidth = columnWidth / COLUMN_INTERVAL_H;
  const getX = (timeMs: number): number =>
    columnWidth / 2 + ((timeMs - startMs) / millisecondsInHour) * hourWidth;

  const tempsC = steps.flatMap(({ tempC }) => tempC ?? []);
  const middleTempC = (Math.max(...tempsC) + Math.min(...tempsC)) / 2;
  const tempRangeC = Math.max(MIN_TEMP_RANGE_C, Math.max(...tempsC) - Math.min(...tempsC));
  const columns = steps.filter(isColumn).map((step) => {
    const fraction = step.tempC === null ? 0.5 : 0.5 - (step.tempC - middleTempC) / tempRangeC;
    return {
      step,
      x: getX(step.timeMs),
      y: CURVE_RANGE.top + fraction * (CURVE_RANGE.bottom - CURVE_RANGE.top),
    };
  });
  const points = columns
    .filter(({ step }) => step.tempC !== null)
    .map(({ x, y }): [number, number] => [x, y]);

  const rates = steps.map(({ precipMmPerH }) => precipMmPerH ?? 0);
  const maxRate = Math.max(MIN_PRECIP_RANGE_MM_PER_H, ...rates);
  const precipitationBars = steps.map(({ timeMs, durationH }, index) => {
    const rate = rates[index]!;
    const earlierRates = rates.slice(Math.max(0, index - COLUMN_INTERVAL_H), index);
    const laterRates = rates.slice(index + 1, index + 1 + COLUMN_INTERVAL_H);
    return {
      x: getX(timeMs) - durationH * hourWidth,
      width: durationH * hourWidth,
      height: (rate / maxRate) * MAX_BAR_HEIGHT,
      rateMmPerH: rate,
      isPeak: earlierRates.every((other) => other < rate) && laterRates.every((other) => other <= rate),
    };
  });

  return {
    width: (columns.at(-1)?.x ?? 0) + columnWidth / 2,
    columns,
    precipitationBars: precipitationBars.filter(({ height }) => height > 0),
    temperaturePath: line().curve(curveMonotoneX)(points) ?? '',
    temperatureAreaPath: area().curve(curveMonotoneX).y0(PLOT_HEIGHT)(points) ?? '',
  };
}
