import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { FeedResult } from '@/core/conditions/feed';
import { createLocalizedText } from '@/core/conditions/localized-text';
import { WARNING_LEVELS, type Warning, type WarningLevel } from '@/core/conditions/weather-records';
import type { Coordinate } from '@/core/geo/lat-lon';
import { FIELDS, parseJsonRows } from './parse-rows';

const { optionalText } = FIELDS;

/** CAP's lists of named values, such as `{ "Color": ["Orange"] }`. */
function createNamedValueSchema(name: string): z.ZodType<string> {
  return z
    .object({ [name]: z.array(z.string()) })
    .transform((values) => values[name]!.join(', '))
    .catch('');
}

const warningRowSchema = z.object({
  identifier: z.string(),
  msgtype: optionalText,
  area_id: FIELDS.optionalNumber,
  parameter: createNamedValueSchema('Color'),
  severity: optionalText,
  onset: FIELDS.time,
  expires: FIELDS.time,
  headline_is: optionalText,
  headline_en: optionalText,
  description_is: optionalText,
  description_en: optionalText,
  geocode_is: createNamedValueSchema('Spásvæði'),
  geocode_en: createNamedValueSchema('Forecast Region'),
  polygon: z.array(z.string()).catch([]),
});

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
    const [lat, lon] = pair.split(',');
    return [Number(lon), Number(lat)];
  });
  return ring.length >= 4 && ring.flat().every(Number.isFinite) ? ring : null;
}

function toWarning(row: z.infer<typeof warningRowSchema>): Warning {
  return {
    // One CAP message can cover several areas and periods.
    id: `${row.identifier}/${row.area_id}/${row.onset}`,
    level: parseLevel(row.parameter, row.severity),
    area: createLocalizedText(row.geocode_is, row.geocode_en),
    headline: createLocalizedText(row.headline_is, row.headline_en),
    text: createLocalizedText(row.description_is, row.description_en),
    validFromMs: row.onset,
    validToMs: row.expires,
    polygons: row.polygon.map(parsePolygon).filter((ring) => ring !== null),
  };
}

/** The provider answers with an empty body when there are no warnings. */
export async function parseWarnings(text: string): Promise<FeedResult<Warning>> {
  const { rows, skippedRowCount } = await parseJsonRows(text.trim() || '[]', warningRowSchema);
  const warnings = rows.filter(({ msgtype }) => msgtype !== 'Cancel').map(toWarning);
  return { rows: uniqBy(warnings, ({ id }) => id), skippedRowCount, exportedAtMs: null };
}
