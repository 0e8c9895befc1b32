import CheapRuler from 'cheap-ruler';
import { sum } from 'd3-array';
import { getBounds, type Bounds } from '@/core/geo/lat-lon';
import { getWayCoordinates, type OsmData } from '@/map-builder/sources/osm';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { joinLines, type Line } from './join-lines';

const SIZES_BY_TAG = new Map([
  ['ditch', 0],
  ['drain', 0],
  ['stream', 1],
  ['canal', 1],
  ['river', 2],
]);

/** Indexed by size. A waterway has at least the size of its tag, and more when it is long enough. */
const SIZE_CLASSES = [
  { minLengthKm: 0, minZoom: 12, nameMinZoom: 13 },
  { minLengthKm: Infinity, minZoom: 10, nameMinZoom: 12 },
  { minLengthKm: 12, minZoom: 8, nameMinZoom: 10 },
  { minLengthKm: 28, minZoom: 6, nameMinZoom: 9 },
  { minLengthKm: 90, minZoom: 4, nameMinZoom: 7 },
];

/** Parts of one river lie at most this far apart, where a lake or an unnamed reach separates them. */
const MAX_GAP_DEG = 0.05;

type Waterway = Line<{ tagSize: number; name: string | undefined }>;

function areBoundsNear(first: Bounds, second: Bounds): boolean {
  const gapsDeg = [first[0] - second[2], second[0] - first[2], first[1] - second[3], second[1] - first[3]];
  return Math.max(...gapsDeg) <= MAX_GAP_DEG;
}

/** Groups the parts of each river. Many rivers share a name, so the parts must also lie near each other. */
function groupIntoRivers(waterways: Waterway[]): Waterway[][] {
  const riversByName = new Map<string | Waterway, { waterway: Waterway; bounds: Bounds }[][]>();
  for (const waterway of waterways) {
    const key = waterway.properties.name ?? waterway;
    const bounds = getBounds(waterway.coordinates);
    const rivers = riversByName.get(key) ?? [];
    const nearRivers = rivers.filter((parts) => parts.some((part) => areBoundsNear(part.bounds, bounds)));
    const otherRivers = rivers.filter((parts) => !nearRivers.includes(parts));
    riversByName.set(key, [...otherRivers, [...nearRivers.flat(), { waterway, bounds }]]);
  }
  return [...riversByName.values()].flat().map((parts) => parts.map(({ waterway }) => waterway));
}

function createRiverFeatures(parts: Waterway[]): TileFeature[] {
  const ruler = new CheapRuler(parts[0]!.coordinates[0]![1], 'kilometers');
  const lengthKm = sum(parts, ({ coordinates }) => ruler.lineDistance(coordinates));
  const lengthSize = SIZE_CLASSES.findLastIndex(({ minLengthKm }) => lengthKm >= minLengthKm);
  return parts.flatMap(({ properties: { tagSize, name }, coordinates }): TileFeature[] => {
    const size = tagSize === 0 ? 0 : Math.max(tagSize, lengthSize);
    const { minZoom, nameMinZoom } = SIZE_CLASSES[size]!;
    const geometry = { type: 'LineString' as const, coordinates };
    const line: TileFeature = { layer: 'waterways', properties: { size }, minZoom, geometry };
    return name
      ? [line, { layer: 'waterwayNames', properties: { name }, minZoom: nameMinZoom, geometry }]
      : [line];
  });
}

export function createWaterwayFeatures(osm: OsmData): TileFeature[] {
  const waterways = [...osm.ways.values()].flatMap((way): Waterway[] => {
    const { waterway = '', name, tunnel } = way.tags;
    const tagSize = SIZES_BY_TAG.get(waterway);
    // A river in a tunnel passes under a road, but a canal in one is a power station's headrace.
    if (tagSize === undefined || (waterway === 'canal' && tunnel)) return [];
    return [{ properties: { tagSize, name }, coordinates: getWayCoordinates(osm, way) }];
  });
  return groupIntoRivers(joinLines(waterways)).flatMap(createRiverFeatures);
}
