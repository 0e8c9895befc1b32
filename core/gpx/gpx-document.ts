import { chunk } from 'es-toolkit/array';
import { toLatLon, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import type { TrackPoint } from '@/core/tracks/track';

type GpxTrackPoint = Pick<TrackPoint, 'lat' | 'lon' | 'elevationM' | 'timeMs' | 'segmentIndex'>;

export interface GpxWaypoint extends LatLon {
  name: string;
  type: string;
}

export interface GpxRoute {
  name: string;
  description: string;
  geometry: Coordinate[];
  waypoints: GpxWaypoint[];
}

const ROUTE_POINTS_PER_CHUNK = 1000;
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML 1.0 cannot represent control characters or unpaired surrogates, even as entities. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeText(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, '').replace(/[&<>]/g, (character) => XML_ENTITIES[character]!);
}

function formatHeader(name: string): string {
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<gpx version="1.1" creator="Varða" xmlns="http://www.topografix.com/GPX/1/1">\n' +
    `<metadata><name>${escapeText(name)}</name></metadata>\n`
  );
}

function formatPosition({ lat, lon }: LatLon): string {
  return `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
}

function formatTrackPoint(point: GpxTrackPoint): string {
  const elevation = point.elevationM === null ? '' : `<ele>${point.elevationM.toFixed(1)}</ele>`;
  const time = new Date(point.timeMs).toISOString();
  return `<trkpt ${formatPosition(point)}>${elevation}<time>${time}</time></trkpt>\n`;
}

function formatWaypoint(waypoint: GpxWaypoint): string {
  const content = `<name>${escapeText(waypoint.name)}</name><type>${escapeText(waypoint.type)}</type>`;
  return `<wpt ${formatPosition(waypoint)}>${content}</wpt>\n`;
}

/** Passes a GPX 1.1 track to `writeChunk`, one page of points at a time. An empty page ends the track. */
export async function writeTrackDocument(
  { name, readPoints }: { name: string; readPoints(startIndex: number): Promise<GpxTrackPoint[]> },
  writeChunk: (text: string) => Promise<void>,
): Promise<void> {
  await writeChunk(`${formatHeader(name)}<trk><name>${escapeText(name)}</name>\n<trkseg>\n`);
  let pointCount = 0;
  let segmentIndex = 0;
  for (let points = await readPoints(0); points.length > 0; points = await readPoints(pointCount)) {
    const lines: string[] = [];
    for (const point of points) {
      if (point.segmentIndex !== segmentIndex) lines.push('</trkseg>\n<trkseg>\n');
      segmentIndex = point.segmentIndex;
      lines.push(formatTrackPoint(point));
    }
    pointCount += points.length;
    await writeChunk(lines.join(''));
  }
  await writeChunk('</trkseg>\n</trk>\n</gpx>\n');
}

/** Passes a GPX 1.1 route and its waypoints to `writeChunk`. */
export async function writeRouteDocument(
  { name, description, geometry, waypoints }: GpxRoute,
  writeChunk: (text: string) => Promise<void>,
): Promise<void> {
  await writeChunk(formatHeader(name) + waypoints.map(formatWaypoint).join(''));
  await writeChunk(`<rte><name>${escapeText(name)}</name><desc>${escapeText(description)}</desc>\n`);
  for (const coordinates of chunk(geometry, ROUTE_POINTS_PER_CHUNK)) {
    const points = coordinates.map(toLatLon);
    await writeChunk(points.map((point) => `<rtept ${formatPosition(point)}/>\n`).join(''));
  }
  await writeChunk('</rte>\n</gpx>\n');
}
