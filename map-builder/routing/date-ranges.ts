import { MONTH_COUNT } from '@/core/routing/restrictions';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DAYS_PER_MONTH = 31;
const DAYS_PER_YEAR = MONTH_COUNT * DAYS_PER_MONTH;
const RANGE_PATTERN = /^([a-z]{3,9})\s*(\d{1,2})?(?:\s*[-–]\s*(?=\w)([a-z]{3,9})?\s*(\d{1,2})?)?$/;

/** For each month, a bit for each of its days. */
export type DayMasks = number[];

export const NO_DAYS: DayMasks = MONTH_NAMES.map(() => 0);
export const ALL_DAYS: DayMasks = MONTH_NAMES.map(() => 2 ** DAYS_PER_MONTH - 1);

function toDayIndex(monthName: string, dayOfMonth: number): number | null {
  const monthIndex = MONTH_NAMES.indexOf(monthName.slice(0, 3));
  const isValid = monthIndex >= 0 && dayOfMonth >= 1 && dayOfMonth <= DAYS_PER_MONTH;
  return isValid ? monthIndex * DAYS_PER_MONTH + dayOfMonth - 1 : null;
}

function parseRange(text: string): { firstDay: number; lastDay: number } | null {
  const [, firstMonth, firstDate, lastMonth, lastDate] = RANGE_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (!firstMonth) return null;
  const singleDate = lastMonth ? undefined : firstDate;
  const firstDay = toDayIndex(firstMonth, Number(firstDate ?? 1));
  const lastDay = toDayIndex(lastMonth ?? firstMonth, Number(lastDate ?? singleDate ?? DAYS_PER_MONTH));
  return firstDay === null || lastDay === null ? null : { firstDay, lastDay };
}

/** Parses yearly ranges such as `Oct-Jun` and `Sep 15-Jun 10, Jul 1-5`; null for any other condition. */
export function parseDateRanges(text: string): DayMasks | null {
  const dayMasks = [...NO_DAYS];
  for (const range of text.split(/[,;]/).map(parseRange)) {
    if (!range) return null;
    for (let day = range.firstDay; ; day = (day + 1) % DAYS_PER_YEAR) {
      dayMasks[Math.floor(day / DAYS_PER_MONTH)]! |= 1 << (day % DAYS_PER_MONTH);
      if (day === range.lastDay) break;
    }
  }
  return dayMasks;
}
