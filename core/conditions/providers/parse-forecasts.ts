import { millisecondsInHour } from 'date-fns/constants';
import { mapInSlices } from '@/core/async/map-in-slices';
import { SKY_TYPES, type SkyType, type StationForecast } from '@/core/conditions/forecast';
import { parseProviderTime, type ParsedRows } from './parse-rows';
import { createFormatError } from './provider-error';
import { READING_RANGES, type ReadingRange } from './reading-ranges';

export const WIND_LETTERS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** Degrees by English and Icelandic compass letters. In Icelandic, A is east and V is west. */
const WIND_DIRECTIONS = new Map(
  WIND_LETTERS.flatMap((letters, index) => [
    [letters, index * 22.5],
    [letters.replaceAll('E', 'A').replaceAll('W', 'V'), index * 22.5],
  ]),
);

/** The provider does not list its phrases, so they are classified by keyword. The first match applies. */
const SKY_PATTERNS: [RegExp, SkyType][] = [
  [/overcast/i, 'overcast'],
  [/partly/i, 'partlyCloudy'],
  [/cloudy/i, 'cloudy'],
  [/clear/i, 'clear'],
  [/thunder/i, 'thunder'],
  [/sleet|freezing|hail/i, 'sleet'],
  [/snow shower/i, 'snowShowers'],
  [/snow/i, 'snow'],
  [/shower/i, 'rainShowers'],
  [/light rain|drizzle/i, 'lightRain'],
  [/rain/i, 'rain'],
  [/fog|mist/i, 'fog'],
];

const COMPLETE_DOCUMENT_PATTERN = /<\/forecasts>|<forecasts\s*\/>/;

/**
 * The text of the first `<name>` element, or an empty string. A nationwide refresh has about 200,000 elements,
 * all flat and without attributes, so they are read in place instead of building a tree on the JavaScript thread.
 */
function readElement(xml: string, name: string): string {
  const tagIndex = xml.indexOf(`<${name}>`);
  if (tagIndex < 0) return '';
  const textIndex = tagIndex + name.length + 2;
  return xml.slice(textIndex, xml.indexOf('<', textIndex)).trim();
}

function readNumber(xml: string, name: string, { min, max }: ReadingRange): number | null {
  const value = parseFloat(readElement(xml, name).replace(',', '.'));
  return value >= min && value <= max ? value : null;
}

function readSkyIndex(xml: string): number | null {
  const phrase = readElement(xml, 'W');
  const match = SKY_PATTERNS.find(([pattern]) => pattern.test(phrase));
  return match ? SKY_TYPES.indexOf(match[1]) : null;
}

/** Null when the station has no id, no run time or no valid step. */
function parseStation(stationXml: string): StationForecast | null {
  const [header = '', ...stepXmls] = stationXml.split('<forecast>');
  const stationId = /\bid="(\d+)"/.exec(header)?.[1];
  const runTimeMs = parseProviderTime(readElement(header, 'atime'));
  const steps = stepXmls
    .map((xml) => ({
      xml,
      hour: (parseProviderTime(readElement(xml, 'ftime')) - runTimeMs) / millisecondsInHour,
    }))
    .filter(({ hour }) => hour >= 0)
    .sort((first, second) => first.hour - second.hour)
    .filter(({ hour }, index, sortedSteps) => hour !== sortedSteps[index - 1]?.hour);
  if (stationId === undefined || steps.length === 0) return null;

  return {
    stationId,
    runTimeMs,
    stepHours: steps.map(({ hour }) => hour),
    tempC: steps.map(({ xml }) => readNumber(xml, 'T', READING_RANGES.tempC)),
    windMs: steps.map(({ xml }) => readNumber(xml, 'F', READING_RANGES.windMs)),
    windDirDeg: steps.map(({ xml }) => WIND_DIRECTIONS.get(readElement(xml, 'D')) ?? null),
    precipMm: steps.map(({ xml }) => readNumber(xml, 'R', READING_RANGES.precipMm)),
    cloudPct: steps.map(({ xml }) => readNumber(xml, 'N', READING_RANGES.cloudPct)),
    skyIndex: steps.map(({ xml }) => readSkyIndex(xml)),
  };
}

/** Parses one response of xmlweather. Many stations have no forecast at all; those do not count as skipped. */
export async function parseForecasts(xml: string): Promise<ParsedRows<StationForecast>> {
  if (!COMPLETE_DOCUMENT_PATTERN.test(xml)) throw createFormatError('a complete <forecasts> document', xml);
  const stationXmls = xml.split('<station ').filter((stationXml) => stationXml.includes('<forecast>'));
  const rows = (await mapInSlices(stationXmls, parseStation)).filter((forecast) => forecast !== null);
  return { rows, skippedRowCount: stationXmls.length - rows.length };
}
