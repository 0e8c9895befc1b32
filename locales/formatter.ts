import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { enGB } from 'date-fns/locale/en-GB';
import { is } from 'date-fns/locale/is';
import type { Language } from '@/core/settings/settings';
import { formatUtc } from '@/core/time/format-utc';
import { commonStrings } from './common';

export const MISSING_VALUE = '—';
const NO_BREAK_SPACE = '\u00A0';

const CONVENTIONS = {
  en: { decimal: '.', group: ',', hours: 'h', minutes: 'min', date: 'd MMM yyyy', locale: enGB },
  is: { decimal: ',', group: '.', hours: 'klst.', minutes: 'mín.', date: 'd. MMM yyyy', locale: is },
};

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Numbers, units and times in one language. Times are Iceland's, which is UTC all year. */
export interface Formatter {
  formatNumber(value: number, fractionDigits?: number): string;
  formatQuantity(value: number, unit: string, fractionDigits?: number): string;
  /** `850 m`, `12.4 km`, `386 km` */
  formatDistance(distanceM: number): string;
  /** `1,682 m`, or a dash for null. */
  formatElevation(elevationM: number | null): string;
  /** `45 min`, `3 h 20 min` */
  formatDuration(durationS: number): string;
  formatBytes(sizeBytes: number): string;
  formatTime(timeMs: number): string;
  formatDate(timeMs: number): string;
  /** `14:20, 20 Nov 2026` */
  formatDateTime(timeMs: number): string;
  /** Formats by a date-fns pattern. */
  formatDatePattern(timeMs: number, pattern: string): string;
  /** `20 minutes ago` */
  formatAge(timeMs: number, nowMs: number): string;
}

export function createFormatter(language: Language): Formatter {
  const conventions = CONVENTIONS[language];
  const { locale } = conventions;

  function formatNumber(value: number, fractionDigits = 0): string {
    const digits = Math.abs(value).toFixed(fractionDigits);
    const [integerPart = '', fractionPart] = digits.split('.');
    const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, conventions.group);
    return sign + groupedPart + (fractionPart ? conventions.decimal + fractionPart : '');
  }

  function formatQuantity(value: number, unit: string, fractionDigits = 0): string {
    return formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;
  }

  function formatDatePattern(timeMs: number, pattern: string): string {
    return formatUtc(timeMs, pattern, locale);
  }

  return {
    formatNumber,
    formatQuantity,
    formatDatePattern,
    formatDistance(distanceM) {
      if (distanceM < 100) return formatQuantity(distanceM, 'm');
      if (distanceM < 995) return formatQuantity(Math.round(distanceM / 10) * 10, 'm');
      return formatQuantity(distanceM / 1000, 'km', distanceM < 99_950 ? 1 : 0);
    },
    formatElevation: (elevationM) => (elevationM === null ? MISSING_VALUE : formatQuantity(elevationM, 'm')),
    formatDuration(durationS) {
      const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
      const hours = formatQuantity(Math.floor(totalMinutes / 60), conventions.hours);
      const minutes = formatQuantity(totalMinutes % 60, conventions.minutes);
      if (totalMinutes < 60) return minutes;
      return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
    },
    formatBytes(sizeBytes) {
      if (sizeBytes >= 999_500_000) return formatQuantity(sizeBytes / 1e9, 'GB', 1);
      return formatQuantity(sizeBytes / 1e6, 'MB', sizeBytes > 0 && sizeBytes < 9_950_000 ? 1 : 0);
    },
    formatTime: (timeMs) => formatDatePattern(timeMs, 'HH:mm'),
    formatDate: (timeMs) => formatDatePattern(timeMs, conventions.date),
    formatDateTime: (timeMs) => formatDatePattern(timeMs, `HH:mm, ${conventions.date}`),
    // date-fns's Icelandic relative times lack the dative case, so the wording is our own.
    formatAge(timeMs, nowMs) {
      const { age } = commonStrings[language];
      const minuteCount = differenceInMinutes(nowMs, timeMs);
      const hourCount = Math.floor(minuteCount / 60);
      if (minuteCount < 1) return age.now;
      if (hourCount < 1) return age.minutes(minuteCount);
      return hourCount < 48 ? age.hours(hourCount) : age.days(Math.floor(hourCount / 24));
    },
  };
}
