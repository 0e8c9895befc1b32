// The package's main entry creates three Intl formatters when it is imported, which slows the app's start.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';

/** Formats a time by a date-fns pattern, whatever the phone's time zone. */
export function formatUtc(timeMs: number, pattern: string, locale?: Locale): string {
  return format(new UTCDateMini(timeMs), pattern, { locale });
}
