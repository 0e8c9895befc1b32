import type { WayType } from '@/core/routing/route';
import type { OsmTags } from '@/map-builder/sources/osm';

interface HighwayClass {
  wayType: WayType;
  /** Higher is more important. */
  importance: number;
  /** The typical speed of a motor vehicle where no other tag gives one. */
  speedKmh: number;
}

const PATH: HighwayClass = { wayType: 'path', importance: 0, speedKmh: 15 };
const TRACK: HighwayClass = { wayType: 'track', importance: 1, speedKmh: 20 };
const FERRY: HighwayClass = { wayType: 'ferry', importance: 1, speedKmh: 22 };

const HIGHWAY_CLASSES = new Map<string | undefined, HighwayClass>([
  ['motorway', { wayType: 'road', importance: 6, speedKmh: 90 }],
  ['trunk', { wayType: 'road', importance: 6, speedKmh: 84 }],
  ['primary', { wayType: 'road', importance: 5, speedKmh: 73 }],
  ['secondary', { wayType: 'road', importance: 4, speedKmh: 60 }],
  ['tertiary', { wayType: 'road', importance: 3, speedKmh: 48 }],
  ['motorway_link', { wayType: 'road', importance: 4, speedKmh: 55 }],
  ['trunk_link', { wayType: 'road', importance: 4, speedKmh: 50 }],
  ['primary_link', { wayType: 'road', importance: 4, speedKmh: 45 }],
  ['secondary_link', { wayType: 'road', importance: 3, speedKmh: 40 }],
  ['tertiary_link', { wayType: 'road', importance: 2, speedKmh: 35 }],
  ['unclassified', { wayType: 'road', importance: 2, speedKmh: 38 }],
  ['road', { wayType: 'road', importance: 2, speedKmh: 30 }],
  ['residential', { wayType: 'road', importance: 2, speedKmh: 28 }],
  ['living_street', { wayType: 'road', importance: 2, speedKmh: 12 }],
  ['service', { wayType: 'road', importance: 1, speedKmh: 18 }],
  ['track', TRACK],
  ...['path', 'footway', 'bridleway', 'cycleway', 'pedestrian', 'steps'].map(
    (highway) => [highway, PATH] as const,
  ),
]);

const PAVED_SURFACE = /^(paved|asphalt|chipseal|concrete|paving_stones|sett)/;

/** True for any value but `no`, as in `bridge=viaduct` and `ford=stepping_stones`. */
export function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function isSnowmobileRoute(tags: OsmTags): boolean {
  return tags.route === 'snowmobile' || tags['piste:type'] === 'snowmobile';
}

/** Null for a way that is not part of the network. */
export function getHighwayClass(tags: OsmTags): HighwayClass | null {
  if (tags.route === 'ferry') return FERRY;
  if (tags.highway) return HIGHWAY_CLASSES.get(tags.highway) ?? null;
  return tags.man_made === 'pier' || isSnowmobileRoute(tags) ? PATH : null;
}

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

/** The permitted direction of driving, relative to the way's node order. */
export function getDrivingDirection(tags: OsmTags): 'both' | 'forward' | 'backward' {
  if (tags.oneway === '-1' || tags.oneway === 'reverse') return 'backward';
  if (tags.oneway === 'yes' || tags.oneway === 'true' || tags.oneway === '1') return 'forward';
  return tags.oneway !== 'no' && (isRoundabout(tags) || tags.highway === 'motorway') ? 'forward' : 'both';
}

export function isFRoadNumber(roadNumber: string | null): boolean {
  return roadNumber !== null && /^F\d/.test(roadNumber);
}

/** Normalizes `f 208` to `F208`. Of several numbers, an F number takes precedence over the first. */
export function getRoadNumber(tags: OsmTags): string | null {
  const roadNumbers = (tags.ref ?? '').split(/[;,]/).map((ref) => ref.trim().replace(/^F[\s-]*(?=\d)/i, 'F'));
  return roadNumbers.find(isFRoadNumber) ?? (roadNumbers[0] || null);
}

export function isPaved(tags: OsmTags): boolean {
  return PAVED_SURFACE.test(tags.surface ?? '');
}
