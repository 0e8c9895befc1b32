import { isUtf8 } from 'node:buffer';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, extname, join, parse } from 'node:path';
import { group } from 'd3-array';
import { ICELAND_BOUNDS, toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { measureLine } from '@/core/geo/measured-line';
import { normalizeName } from '@/map-builder/places/place-record';
import { joinNodeChains } from '@/map-builder/sources/join-node-chains';
import { readSource, readSourcePath } from '@/map-builder/sources/source-files';
import { parseGeoJsonTrails, parseGpxTrails, type FileTrail } from './parse-trail-files';
import type { TrailLine } from './trail-line';

const MAX_FILE_BYTES = 100e6;
/** A recording that resumes within GPS error of where it paused is uninterrupted. */
const MAX_SEGMENT_GAP_M = 30;

const PARSERS_BY_EXTENSION = new Map([
  ['.gpx', parseGpxTrails],
  ['.geojson', parseGeoJsonTrails],
  ['.json', parseGeoJsonTrails],
]);
const IGNORED_FILE_PATTERN = /^\.|^(readme|licen[cs]e|thumbs\.db)|\.(md|txt)$/i;

/** Older Windows tools write UTF-16 or Latin-1. */
function decodeText(bytes: Buffer): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return bytes.toString('utf16le').trim();
  return bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1').trim();
}

function assertInIceland([lon, lat]: Coordinate): void {
  const [west, south, east, north] = ICELAND_BOUNDS;
  if (lon < west || lon > east || lat < south || lat > north)
    throw new Error(`longitude ${lon}, latitude ${lat} is outside Iceland; expected WGS 84 degrees`);
}

function joinSegments(segments: Coordinate[][]): Coordinate[][] {
  const sections: Coordinate[][] = [];
  for (const chain of joinNodeChains(segments, String)) {
    const previousEnd = sections.at(-1)?.at(-1);
    const isContinuation =
      previousEnd && getDistanceM(toLatLon(previousEnd), toLatLon(chain[0]!)) <= MAX_SEGMENT_GAP_M;
    sections.push(isContinuation ? [...sections.pop()!, ...chain] : chain);
  }
  return sections;
}

function toLines(name: string, trails: FileTrail[]): TrailLine[] {
  const sections = joinSegments(trails.flatMap(({ segments }) => segments));
  sections.flat().forEach(assertInIceland);
  return sections.map((section) => ({
    ...measureLine(section),
    name,
    otherNames: [],
    source: 'file',
    isPartial: sections.length > 1,
  }));
}

async function readTrailFile(path: string): Promise<TrailLine[]> {
  const stats = await stat(path);
  if (stats.isDirectory() || IGNORED_FILE_PATTERN.test(basename(path))) return [];
  const parseTrails = PARSERS_BY_EXTENSION.get(extname(path).toLowerCase());
  if (!parseTrails) throw new Error('expected a .gpx, .geojson or .json file');
  if (stats.size > MAX_FILE_BYTES)
    throw new Error(`expected at most ${MAX_FILE_BYTES} bytes, got ${stats.size}`);

  const trails = parseTrails(decodeText(await readFile(path)));
  const trailsByName = group(trails, ({ name }) => normalizeName(name) || normalizeName(parse(path).name));
  const lines = [...trailsByName]
    .flatMap(([name, namesakes]) => toLines(name, namesakes))
    .filter(({ distanceM }) => distanceM > 0);
  if (lines.length === 0) throw new Error('the file has no track, route or line with at least two points');
  return lines;
}

/** Reads the optional `trails` directory of the sources, with its subdirectories. */
export function readTrailFiles(sourcesDirectory: string): Promise<TrailLine[]> {
  return readSource(sourcesDirectory, 'trails', async (directory) => {
    if (!existsSync(directory)) return [];
    const lines: TrailLine[] = [];
    for (const relativePath of (await readdir(directory, { recursive: true })).sort())
      lines.push(...(await readSourcePath(join(directory, relativePath), readTrailFile)));
    return lines;
  });
}
