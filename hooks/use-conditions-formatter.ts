import { round } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';
import { getDayStartMs } from '@/core/conditions/forecast-days';
import { parseWebcamDirection } from '@/core/conditions/webcam-direction';
import { getCompassPoint } from '@/core/geo/measure';
import type { Strings } from '@/locales';
import { MISSING_VALUE } from '@/locales/formatter';
import { useFormatter, useStrings } from './use-strings';

const MIN_RATE_MM_PER_H = 0.1;

export interface Wind {
  windMs: number | null;
  windDirDeg: number | null;
}

interface ConditionsFormatter {
  /** `−3°` */
  formatTemperature(tempC: number | null): string;
  /** `NE 12 m/s` */
  formatWind(wind: Wind): string;
  /** `0.4 mm`; empty when dry. */
  formatPrecipitation(precipMm: number | null): string;
  /** `0.4 mm/h` or `<0.1 mm/h`; empty when dry or unknown. */
  formatPrecipitationRate(rateMmPerH: number | null): string;
  formatDay(timeMs: number, patternName: keyof Strings['conditions']['datePatterns']): string;
  /** The time alone for today, and with its date otherwise. */
  formatRecentTime(timeMs: number, nowMs: number): string;
  /** `Looking west`, or the provider's Icelandic description when it names no direction. */
  formatWebcamView(description: string): string;
}

export function useConditionsFormatter(): ConditionsFormatter {
  const { common, conditions } = useStrings();
  const { formatNumber, formatQuantity, formatDatePattern, formatTime } = useFormatter();
  const { datePatterns } = conditions;
  return {
    formatTemperature: (tempC) => (tempC === null ? MISSING_VALUE : `${formatNumber(tempC)}°`),
    formatWind({ windMs, windDirDeg }) {
      if (windMs === null) return MISSING_VALUE;
      if (Math.round(windMs) === 0) return conditions.weather.calm;
      const speed = formatQuantity(windMs, 'm/s');
      return windDirDeg === null ? speed : `${common.compassPoints[getCompassPoint(windDirDeg)]} ${speed}`;
    },
    formatPrecipitation(precipMm) {
      if (precipMm === null) return MISSING_VALUE;
      return precipMm > 0 ? formatQuantity(precipMm, 'mm', precipMm < 10 ? 1 : 0) : '';
    },
    formatPrecipitationRate(rateMmPerH) {
      if (!rateMmPerH) return '';
      const rate = formatQuantity(
        Math.max(rateMmPerH, MIN_RATE_MM_PER_H),
        conditions.weatherMap.units.precip,
        1,
      );
      return round(rateMmPerH, 1) < MIN_RATE_MM_PER_H ? `<${rate}` : rate;
    },
    formatDay: (timeMs, patternName) => upperFirst(formatDatePattern(timeMs, datePatterns[patternName])),
    formatRecentTime(timeMs, nowMs) {
      const isToday = getDayStartMs(timeMs) === getDayStartMs(nowMs);
      return isToday
        ? formatTime(timeMs)
        : `${formatTime(timeMs)}, ${formatDatePattern(timeMs, datePatterns.day)}`;
    },
    formatWebcamView(description) {
      const direction = parseWebcamDirection(description);
      return direction ? conditions.webcams.directions[direction] : description;
    },
  };
}
