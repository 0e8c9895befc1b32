import { encodeEdgeClass, type EdgeClass } from '@/core/routing/edge-class';
import type { GraphArrays } from '@/core/routing/graph-format';
import type { SourceRoadSegment } from '@/map-builder/road-segments/read-road-segments';
import type { OsmData, OsmTags } from '@/map-builder/sources/osm';
import { cutLoopsAndParallels, isolateNodes } from './edge-cuts';
import { findFords, isFord } from './fords';
import { findGlacierEdges } from './glaciers';
import { SEASONAL_SEGMENT_IDS } from './highland-sections';
import { findHikingWayIds } from './hiking-routes';
import { createInternTable } from './intern-table';
import { computeRowOffsets } from './row-offsets';
import { getWayAccess, isRestrictiveBarrier } from './way-access';
import type { ClassifiedEdge } from './way-classification';
import { groupTouchingEdges, sumLengthsM, type NodeKey } from './way-edges';
import { getWaySpeedKmh } from './way-speeds';
import { getDrivingDirection, getHighwayClass, isRoundabout, isTagSet } from './way-tags';

const MAX_CLASS_COUNT = 2 ** 16;
/** Iceland's longest underpass is about 180 m long, and its shortest road tunnel in use 800 m. */
const MAX_UNDERPASS_LENGTH_M = 300;

export interface GraphEdge extends ClassifiedEdge {
  edgeClass: EdgeClass;
}

export type AttributeArrays = Pick<
  GraphArrays,
  | 'edgeClassIndexes'
  | 'edgeRoadIndexes'
  | 'classFields'
  | 'classFirstEdges'
  | 'closedDayMasks'
  | 'roadStrings'
  | 'segmentStrings'
  | 'stringFirstCodeUnits'
  | 'stringCodeUnits'
>;

function findNodeTags(osm: OsmData, isIncluded: (tags: OsmTags) => boolean): Map<NodeKey, OsmTags> {
  return new Map(osm.taggedNodes.filter(({ tags }) => isIncluded(tags)).map(({ id, tags }) => [id, tags]));
}

/** For each edge of a seasonal road, the whole road's length, over which one penalty is spread. */
function measureSeasonalRoads(edges: ClassifiedEdge[]): Map<ClassifiedEdge, number> {
  const seasonalEdges = edges.filter(
    ({ way, wayType, segmentLine }) =>
      wayType !== 'ferry' &&
      (isTagSet(way.tags.seasonal) || SEASONAL_SEGMENT_IDS.has(segmentLine?.segment.segmentId ?? '')),
  );
  return new Map(
    groupTouchingEdges(seasonalEdges).flatMap((group) => {
      const lengthM = Math.ceil(sumLengthsM(group));
      return group.map((edge) => [edge, lengthM] as const);
    }),
  );
}

/** A tunnel is measured whole, because it can consist of several short ways. */
function findRoadTunnelEdges(edges: ClassifiedEdge[]): Set<ClassifiedEdge> {
  const tunnelEdges = edges.filter(({ way, wayType }) => wayType !== 'path' && way.tags.tunnel === 'yes');
  return new Set(
    groupTouchingEdges(tunnelEdges)
      .filter((tunnel) => sumLengthsM(tunnel) > MAX_UNDERPASS_LENGTH_M)
      .flat(),
  );
}

/** Cuts the edges into their final form, and orders them by class. */
export function buildEdgeAttributes(
  osm: OsmData,
  classifiedEdges: ClassifiedEdge[],
): { edges: GraphEdge[]; arrays: AttributeArrays } {
  const fordNodes = findNodeTags(osm, isFord);
  const barrierNodes = findNodeTags(osm, isRestrictiveBarrier);
  const cutEdges = cutLoopsAndParallels(
    isolateNodes(classifiedEdges, (key) => fordNodes.has(key) || barrierNodes.has(key)),
  );
  const fords = findFords(osm, cutEdges, fordNodes);
  const glacierEdges = findGlacierEdges(osm, cutEdges);
  const roadTunnelEdges = findRoadTunnelEdges(cutEdges);
  const seasonalLengthsM = measureSeasonalRoads(cutEdges);
  const trailWayIds = findHikingWayIds(osm);

  const strings = createInternTable<string>();
  const segments = createInternTable<SourceRoadSegment>();
  const schedules = createInternTable<number[]>(String);
  const roads = createInternTable<number[]>(String);
  const classes = createInternTable<EdgeClass>((edgeClass) => String(encodeEdgeClass(edgeClass)));

  function createEdgeClass(edge: ClassifiedEdge): EdgeClass {
    const { tags } = edge.way;
    const barriers = edge.nodeKeys
      .map((key) => barrierNodes.get(key))
      .filter((barrier) => barrier !== undefined);
    const { closedDayMasks, ...masks } = getWayAccess({
      tags,
      barriers,
      isHighlandTrack: edge.isHighlandTrack,
      isInRoadTunnel: roadTunnelEdges.has(edge),
    });
    const ford = fords.get(edge);
    const isNumbered = edge.roadNumber !== null;
    return {
      wayType: edge.wayType,
      importance: getHighwayClass(tags)!.importance,
      speedKmh: getWaySpeedKmh(tags, edge.wayType, isNumbered),
      scheduleIndex: schedules.getIndex(closedDayMasks),
      seasonalLengthM: seasonalLengthsM.get(edge) ?? 0,
      segmentIndex: segments.getIndex(edge.segmentLine?.segment),
      twinSegmentIndex: segments.getIndex(edge.twinSegment),
      fordBankCount: ford?.bankCount ?? 0,
      riverNameIndex: strings.getIndex(ford?.riverName),
      isFord: ford !== undefined,
      isOneWay: getDrivingDirection(tags) !== 'both',
      isRoundabout: isRoundabout(tags),
      isRamp: tags.highway?.endsWith('_link') ?? false,
      isBridge: isTagSet(tags.bridge),
      isTunnel: isTagSet(tags.tunnel),
      isNumbered,
      isTrail: trailWayIds.has(edge.way.id),
      isOnGlacier: glacierEdges.has(edge),
      ...masks,
    };
  }

  const edgesByClass: GraphEdge[][] = [];
  for (const edge of cutEdges) {
    const classIndex = classes.getIndex(createEdgeClass(edge));
    (edgesByClass[classIndex] ??= []).push({ ...edge, edgeClass: classes.values[classIndex]! });
  }
  if (edgesByClass.length > MAX_CLASS_COUNT)
    throw new RangeError(`Expected at most ${MAX_CLASS_COUNT} edge classes, got ${edgesByClass.length}`);

  const edges = edgesByClass.flat();
  const edgeRoadIndexes = Int32Array.from(edges, ({ way, roadNumber }) =>
    roads.getIndex([way.tags.name, roadNumber].map(strings.getIndex)),
  );
  const segmentStrings = segments.values
    .flatMap(({ segmentId, name }) => [segmentId, name || null])
    .map(strings.getIndex);
  return {
    edges,
    arrays: {
      edgeClassIndexes: Uint16Array.from(
        edgesByClass.flatMap((group, classIndex) => group.map(() => classIndex)),
      ),
      edgeRoadIndexes,
      classFields: Int32Array.from(classes.values.flatMap(encodeEdgeClass)),
      classFirstEdges: computeRowOffsets(edgesByClass),
      closedDayMasks: Int32Array.from(schedules.values.flat()),
      roadStrings: Int32Array.from(roads.values.flat()),
      segmentStrings: Int32Array.from(segmentStrings),
      stringFirstCodeUnits: computeRowOffsets(strings.values),
      stringCodeUnits: Uint16Array.from(strings.values.join('').split(''), (unit) => unit.charCodeAt(0)),
    },
  };
}
