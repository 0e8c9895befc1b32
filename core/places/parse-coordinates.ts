import type { LatLon } from '@/core/geo/lat-lon';

const MAX_TEXT_LENGTH = 400;

const DEGREES = String.raw`\d{1,3}`;
const SIXTIETHS = String.raw`\d{1,2}(?:[.,]\d+)?`;

/** Both angles of a pair use one notation. Earlier notations take precedence when several match at the same position. */
const ANGLE_NOTATIONS = [
  String.raw`${DEGREES} ?° ?${SIXTIETHS}(?: ?' ?${SIXTIETHS}(?: ?")?| ?')?`,
  String.raw`${DEGREES}[ :]\d{1,2}[ :]${SIXTIETHS}`,
  String.raw`${DEGREES}[ :]${SIXTIETHS}'?`,
  String.raw`${DEGREES}(?:[.,]\d+)?(?: ?°)?`,
];

/** Icelandic writes V (vestur) for west and A (austur) for east. */
const HEMISPHERE = '[NSEWVA]';
const SEPARATOR = String.raw`(?: ?[,;/&] ?| ?- | |(?!\d)|(?<!\d))`;
const PAIR_START = String.raw`(?<![\dA-Z]|\d[.,])`;
const PAIR_END = String.raw`(?!\d|\.\d)`;

const PAIR_PATTERNS = ANGLE_NOTATIONS.flatMap((notation) =>
  [`${HEMISPHERE}[ :]{0,2}-?${notation}`, `-?${notation}(?: ?${HEMISPHERE}(?![A-Z]))?`].map(
    (angle) => new RegExp(`${PAIR_START}(${angle})${SEPARATOR}(${angle})${PAIR_END}`),
  ),
);

/** Iceland with its surrounding waters. */
export function isInMapRegion({ lat, lon }: LatLon): boolean {
  return lat >= 62 && lat <= 68 && lon >= -28 && lon <= -10;
}

function normalizeSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—‑]/g, '-')
    .replace(/%2C/g, ',')
    .replace(/\bM?(LAT(ITUDE)?|LON(G|GITUDE)?|LNG)\b[.:=]?|#MAP=\d+|\+/g, ' ')
    .replace(/\s+/g, ' ');
}

/** Separates the digits of NMEA's `6408.123,N` and of aviation's `640807N` into degrees, minutes and seconds. */
function unpackAngles(text: string): string {
  return text
    .replace(/(\d), ?([NSEW])(?=,|$)/g, '$1$2')
    .replace(/(?<![\d.])(-?\d{2,3})(\d\d\.\d+)/g, ' $1°$2')
    .replace(/(?<![\d.,])(\d{2,3})(\d\d)(\d\d)?(?=[NSEW](?![A-Z]))/g, "$1°$2'$3");
}

/** NaN when the minutes or seconds are 60 or more. */
function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map((part) =>
    Number(part.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SWV]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Icelanders often leave out the longitude's sign, because the whole country is west. */
function parsePair(latText: string, lonText: string): LatLon | null {
  if (/[EWVA]/.test(latText) || /[NS]/.test(lonText)) return null;
  const point = { lat: parseAngle(latText), lon: parseAngle(lonText) };
  const westernPoint = { lat: point.lat, lon: -point.lon };
  if (!/[EA]/.test(lonText) && isInMapRegion(westernPoint)) return westernPoint;
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}

/** Finds the first pair of coordinates in `text`, in degrees, in degrees and minutes, or with seconds too. */
export function parseCoordinates(text: string): LatLon | null {
  const head = text.slice(0, MAX_TEXT_LENGTH);
  if (!/\d\D+\d/.test(head)) return null;
  const normalizedText = normalizeSymbols(unpackAngles(head.trim().toUpperCase()));
  const [match] = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => first.index - second.index);
  if (!match) return null;

  const candidates = [parsePair(match[1]!, match[2]!), parsePair(match[2]!, match[1]!)].filter(
    (point) => point !== null,
  );
  // Two plain integers outside the region are more likely house numbers or a name, such as 10-11.
  const isUnambiguous = /°|\d[.,]\d.*\d[.,]\d/.test(match[0]);
  return candidates.find(isInMapRegion) ?? (isUnambiguous ? (candidates[0] ?? null) : null);
}
