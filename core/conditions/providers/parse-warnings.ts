import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { FeedResult } from '@/core/conditions/feed';
import { createLocalizedText } from '@/core/conditions/localized-text';
import { WARNING_LEVELS, type Warning, type WarningLevel } from '@/core/conditions/weather-records';
import type { Coordinate } from '@/core/geo/lat-lon';
import { FIELDS, parseJsonRows } from './parse-rows';

const { optionalText, optionalTime } = FIELDS;

/** CAP's lists of named values, such as `{ "Color": ["Orange"] }`. */
function createNamedValueSchema(name: string): z.ZodType<string> {
  return z
    .object({ [name]: z.array(z.string()) })
    .transform((values) => values[name]!.join(', '))
    .catch('');
}

const warningRowSchema = z
  .object({
    identifier: optionalText,
    msgtype: optionalText,
    area_id: FIELDS.optionalNumber,
    parameter: createNamedValueSchema('Color'),
    severity: optionalText,
    sent: optionalTime,
    // Both times are optional in CAP.
    onset: optionalTime,
    expires: FIELDS.time.nullish(),
    event_is: optionalText,
    event_en: optionalText,
    headline_is: optionalText,
    headline_en: optionalText,
    description_is: optionalText,
    description_en: optionalText,
    geocode_is: createNamedValueSchema('Spásvæði'),
    geocode_en: createNamedValueSchema('Forecast Region'),
    polygon: z.array(z.string()).catch([]),
  })
  .refine(({ onset, sent }) => onset !== null || sent !== null);

/** A warning with an unknown colour is still shown, at the level of its CAP severity. */
function parseLevel(color: string, severity: string): WarningLevel {
  const level = WARNING_LEVELS.find((candidate) => candidate === color.toLowerCase());
  if (level) return level;
  if (severity === 'Extreme') return 'red';
  return severity === 'Severe' ? 'orange' : 'yellow';
}

/** Parses `lat,lon lat,lon …` to a closed ring, or null when it is not a polygon. */
function parsePolygon(text: string): Coordinate[] | null {
  const pairs = text.trim().split(/\s+/);
  if (pairs[0] !== pairs.at(-1)) pairs.push(pairs[0]!);
  const ring = pairs.map((pair): Coordinate => {
    const [lat = '', lon = ''] = pair.split(',');
    return [parseFloat(lon), parseFloat(lat)];
  });
  return ring.length >= 4 && ring.flat().every(Number.isFinite) ? ring : null;
}

function toWarning(row: z.infer<typeof warningRowSchema>): Warning {
  const level = parseLevel(row.parameter, row.severity);
  const headline = createLocalizedText(row.headline_is || row.event_is, row.headline_en || row.event_en);
  const rings = row.polygon.map(parsePolygon);
  return {
    // One CAP message can cover several areas and periods.
    id: [row.identifier, row.area_id, row.onset, level, headline.is].join('/'),
    level,
    area: createLocalizedText(row.geocode_is, row.geocode_en),
    headline,
    text: createLocalizedText(row.description_is, row.description_en),
    validFromMs: row.onset ?? row.sent!,
    validToMs: row.expires ?? null,
    // A partial outline would hide the warning from a part of its area.
    polygons: rings.every((ring) => ring !== null) ? rings : [],
  };
}

/** The provider answers with an empty body when there are no warnings. */
export async function parseWarnings(text: string): Promise<FeedResult<Warning>> {
  const { rows, skippedRowCount } = await parseJsonRows(text.trim() || '[]', warningRowSchema);
  const warnings = rows.filter(({ msgtype }) => msgtype !== 'Cancel').map(toWarning);
  return { rows: uniqBy(warnings, ({ id }) => id), skippedRowCount, exportedAtMs: null };
}
