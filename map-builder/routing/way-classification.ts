import { sum } from 'd3-array';
import type { Coordinate } from '@/core/geo/lat-lon';
import type { WayType } from '@/core/routing/route';
import type { ElevationModel } from '@/map-builder/sources/elevation-model';
import type { OsmData, OsmWay } from '@/map-builder/sources/osm';
import { sampleEdgeElevations } from './edge-elevations';
import { HIGHLAND_SEGMENT_IDS } from './highland-sections';
import { openNetworkSources, type NetworkSources, type SourcesContext } from './network-sources';
import { matchSegments, type MatchedEdge } from './segment-matching';
import { groupTouchingEdges, splitAtJunctions } from './way-edges';
import { getHighwayClass, getRoadNumber, isFRoadNumber, isPaved } from './way-tags';

const HIGHLAND_ELEVATION_M = 200;
const MAX_OPEN_HIGHLAND_LENGTH_M = 5000;

export interface ClassifiedEdge extends MatchedEdge {
  wayType: WayType;
  /** A track that leads into the Highlands. It stays a track, but needs four-wheel drive. */
  isHighlandTrack: boolean;
}

/** A part of a way with one type and one number. */
export interface WayPart {
  way: OsmWay;
  coordinates: Coordinate[];
  wayType: WayType;
  roadNumber: string | null;
}

/** The F is taken from either source, and the listed highland sections count without one. */
function classifyEdge(edge: MatchedEdge): ClassifiedEdge {
  const { way, segmentLine } = edge;
  const officialNumber = segmentLine?.roadNumber ?? null;
  const roadNumber =
    isFRoadNumber(officialNumber) && !isFRoadNumber(edge.roadNumber)
      ? officialNumber
      : (edge.roadNumber ?? officialNumber);
  const { wayType } = getHighwayClass(way.tags)!;
  const isFRoad =
    (wayType === 'road' || wayType === 'track') &&
    (isFRoadNumber(roadNumber) || HIGHLAND_SEGMENT_IDS.has(segmentLine?.segment.segmentId ?? ''));
  return { ...edge, roadNumber, wayType: isFRoad ? 'fRoad' : wayType, isHighlandTrack: false };
}

function isUnnumberedMinorRoad({ way: { tags }, wayType, roadNumber, segmentLine }: ClassifiedEdge): boolean {
  const isMinor = tags.highway === 'unclassified' || tags.highway === 'service';
  return isMinor && wayType === 'road' && !roadNumber && !segmentLine && !isPaved(tags);
}

function isUnpavedTrack({ way, wayType }: ClassifiedEdge): boolean {
  return wayType === 'track' && !isPaved(way.tags);
}

/** The groups of touching `candidates` that have more than 5 km above 200 m between them. */
async function findHighlandEdges(
  candidates: ClassifiedEdge[],
  elevationModel: ElevationModel,
): Promise<ClassifiedEdge[]> {
  const highLengthsM = new Map<ClassifiedEdge, number>();
  (await sampleEdgeElevations(candidates, elevationModel)).forEach((elevationsM, index) => {
    const edge = candidates[index]!;
    const highCount = elevationsM.filter((elevationM) => elevationM > HIGHLAND_ELEVATION_M).length;
    if (highCount > 0) highLengthsM.set(edge, (edge.distanceM * highCount) / elevationsM.length);
  });
  return groupTouchingEdges([...highLengthsM.keys()])
    .filter((group) => sum(group, (edge) => highLengthsM.get(edge)) > MAX_OPEN_HIGHLAND_LENGTH_M)
    .flat();
}

/** Every road, path and ferry, cut at junctions and segment ends, in way order. */
export async function classifyNetwork({
  osm,
  segments,
  elevationModel,
}: NetworkSources): Promise<ClassifiedEdge[]> {
  const ways = [...osm.ways.values()].filter((way) => getHighwayClass(way.tags));
  const numberedEdges = splitAtJunctions(osm, ways).map((edge) => ({
    ...edge,
    roadNumber: getRoadNumber(edge.way.tags),
  }));
  const edges = matchSegments(numberedEdges, segments).map(classifyEdge);
  for (const edge of await findHighlandEdges(edges.filter(isUnnumberedMinorRoad), elevationModel))
    edge.wayType = 'fRoad';
  for (const edge of await findHighlandEdges(edges.filter(isUnpavedTrack), elevationModel))
    edge.isHighlandTrack = true;
  return edges;
}

/** The map draws F-roads by the rule that the router excludes them by. */
export async function classifyWays(osm: OsmData, context: SourcesContext): Promise<ClassifiedEdge[]> {
  return classifyNetwork(await openNetworkSources(osm, context));
}

/** Rejoins the consecutive edges of each way that have the same type and number. */
export function mergeWayParts(edges: ClassifiedEdge[]): WayPart[] {
  const parts: WayPart[] = [];
  edges.forEach(({ way, wayType, roadNumber, coordinates, nodeKeys }, index) => {
    const previous = edges[index - 1];
    const isContinuation =
      previous?.way === way &&
      previous.wayType === wayType &&
      previous.roadNumber === roadNumber &&
      previous.nodeKeys.at(-1) === nodeKeys[0];
    if (isContinuation) parts.at(-1)!.coordinates.push(...coordinates.slice(1));
    else parts.push({ way, wayType, roadNumber, coordinates: [...coordinates] });
  });
  return parts;
}
