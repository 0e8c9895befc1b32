import { greatest, groups, rollups, sum } from 'd3-array';
import { createLineShape, joinShapes, type Shape } from '@/map-builder/geometry/shapes';
import { getWayCoordinates, type OsmData } from '@/map-builder/sources/osm';
import { isWayName } from './classify-name';
import { createTagMatcher } from './classify-osm-tags';
import type { Localities } from './localities';
import { listOsmNames } from './osm-records';
import { createPlaceRecord, type PlaceRecord } from './place-record';

/** A road takes a name that covers at least this share of its length. */
const MIN_ROAD_NAME_SHARE = 0.35;
/** Its parts carry regional names, and none carries its own. */
const RING_ROAD = { number: '1', name: 'Hringvegur' };

/** Service ways are left out, because a named one is nearly always a driveway that carries its farm's name. */
const isRoad = createTagMatcher([
  'highway=motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|track',
]);
const isPath = createTagMatcher(['highway=path|footway|bridleway']);

export interface NamedWay {
  names: string[];
  roadNumbers: string[];
  isPath: boolean;
  isResidential: boolean;
  shape: Shape;
}

interface RoadPart {
  roadNumber: string;
  way: NamedWay;
}

export function listNamedWays(osm: OsmData): NamedWay[] {
  return [...osm.ways.values()].flatMap((way) => {
    const { tags } = way;
    if (!isRoad(tags) && !isPath(tags)) return [];
    const names = listOsmNames(tags);
    const references = isRoad(tags) ? (tags.ref?.toUpperCase().replaceAll(' ', '').split(';') ?? []) : [];
    const roadNumbers = references.filter((reference) => /^F?\d{1,4}$/.test(reference));
    const line = names.length + roadNumbers.length > 0 ? getWayCoordinates(osm, way) : [];
    if (line.length < 2) return [];
    const isResidential = tags.highway === 'residential';
    return { names, roadNumbers, isPath: isPath(tags), isResidential, shape: createLineShape(line) };
  });
}

function sumLengthsM(parts: RoadPart[]): number {
  return sum(parts, ({ way }) => way.shape.lengthM);
}

function findMainName(parts: RoadPart[]): string {
  const [name, lengthM] = greatest(
    rollups(parts, sumLengthsM, ({ way }) => way.names[0] ?? ''),
    ([partName, partLengthM]) => (partName ? partLengthM : 0),
  )!;
  return lengthM >= MIN_ROAD_NAME_SHARE * sumLengthsM(parts) ? name : '';
}

/** 208 and F208 are one road. Its highland part gives it its number, name and position. */
function toRoadRecord(digits: string, parts: RoadPart[]): PlaceRecord {
  const highlandParts = parts.filter(({ roadNumber }) => roadNumber !== digits);
  const mainParts = highlandParts.length > 0 ? highlandParts : parts;
  const name = digits === RING_ROAD.number ? RING_ROAD.name : findMainName(mainParts);
  return createPlaceRecord({
    source: 'osm',
    name: `${mainParts[0]!.roadNumber} ${name}`.trim(),
    otherNames: [digits, name].filter(Boolean),
    category: 'road',
    role: 'way',
    shape: joinShapes(mainParts.map(({ way }) => way.shape)),
  });
}

function toWayRecord(way: NamedWay, localities: Localities): PlaceRecord {
  const [name = '', ...otherNames] = way.names;
  const isInTown = localities.isInTown(way.shape.position);
  const role = isWayName(name) || (isInTown && !way.isPath) ? 'way' : 'approach';
  const ruralCategory = way.isPath ? 'trail' : 'road';
  return createPlaceRecord({
    source: 'osm',
    name,
    otherNames,
    category: isInTown || way.isResidential ? 'street' : ruralCategory,
    role,
    shape: way.shape,
    signals: role === 'approach' && way.isPath ? ['footpath'] : [],
  });
}

/** One record for each road number, and one for each named way that no numbered road already stands for. */
export function listWayRecords(ways: NamedWay[], localities: Localities): PlaceRecord[] {
  const roadParts = ways.flatMap((way) => way.roadNumbers.map((roadNumber) => ({ roadNumber, way })));
  const roads = groups(roadParts, ({ roadNumber }) => roadNumber.replace('F', '')).map(([digits, parts]) =>
    toRoadRecord(digits, parts),
  );
  const roadNames = new Set(roads.flatMap((road) => road.otherNames));
  const otherWays = ways.filter(
    ({ names: [name], roadNumbers }) =>
      name !== undefined && !(roadNumbers.length > 0 && roadNames.has(name)),
  );
  return [...roads, ...otherWays.map((way) => toWayRecord(way, localities))];
}
