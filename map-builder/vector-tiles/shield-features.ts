import CheapRuler from 'cheap-ruler';
import { min } from 'd3-array';
import type { Coordinate } from '@/core/geo/lat-lon';
import { getCoordinateAt, measureLine } from '@/core/geo/measured-line';
import { MAX_SHIELD_CHARACTERS } from '@/core/map-style/artwork';
import { FORD_MIN_ZOOM, ROAD_MIN_ZOOMS, type RoadClass } from '@/core/map-style/tile-schema';
import {
  assignMinZooms,
  LAST_LABEL_ZOOM,
  type LabelCandidate,
  type PlacementRules,
} from '@/map-builder/labels/assign-min-zooms';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { findZoomForSize } from '@/map-builder/tiles/tile-scale';
import { joinLines, type Line } from './join-lines';

const EARLIEST_ZOOMS: Partial<Record<RoadClass, number>> = {
  trunk: 5,
  primary: 6,
  fRoad: 6,
  secondary: 8,
  tertiary: 10,
};
const CANDIDATE_SPACING_M = 400;
/** A road gets a shield at this zoom when it is this long, and one zoom later for each halving. */
const LONG_ROAD = { zoom: 6, lengthM: 30_000 };
const GAP_PT = { sameNumber: 120, otherNumber: 18, ford: 26 };
const SHIELD_BOX = { left: -14, top: -8, right: 14, bottom: 8 };

type NumberedRoad = Line<{ class: RoadClass; number: string }>;

interface ShieldCandidate extends LabelCandidate, Pick<NumberedRoad, 'properties'> {
  /** Distance to the nearer end of the road, where a shield would be ambiguous. */
  clearanceM: number;
}

const SHIELD_RULES: PlacementRules<ShieldCandidate> = {
  getBox: () => SHIELD_BOX,
  getGapPt: (shield, neighbor) =>
    shield.properties.number === neighbor.properties.number ? GAP_PT.sameNumber : GAP_PT.otherNumber,
  maxGapPt: GAP_PT.sameNumber,
};

function listCandidates({ properties, coordinates }: NumberedRoad): ShieldCandidate[] {
  const line = measureLine(coordinates);
  const earliestZoom = Math.max(
    EARLIEST_ZOOMS[properties.class] ?? ROAD_MIN_ZOOMS[properties.class] + 2,
    LONG_ROAD.zoom + Math.log2(LONG_ROAD.lengthM / line.distanceM),
  );
  const candidateCount = Math.round(line.distanceM / CANDIDATE_SPACING_M);
  return Array.from({ length: candidateCount }, (_, index) => {
    const distanceM = ((index + 0.5) / candidateCount) * line.distanceM;
    const clearanceM = Math.min(distanceM, line.distanceM - distanceM);
    return {
      properties,
      coordinate: getCoordinateAt(line, distanceM),
      earliestZoom,
      clearanceM,
      sides: ['center'],
      reservesSpace: false,
    };
  });
}

/** A ford's marker would displace the shield, so the shield is deferred to the zoom that separates the two. */
function deferShieldNearFords(candidate: ShieldCandidate, fords: Coordinate[]): ShieldCandidate {
  const ruler = new CheapRuler(candidate.coordinate[1], 'meters');
  const distanceM = min(fords, (ford) => ruler.distance(candidate.coordinate, ford)) ?? Infinity;
  const clearZoom = findZoomForSize(distanceM, GAP_PT.ford);
  if (clearZoom <= FORD_MIN_ZOOM) return candidate;
  return { ...candidate, earliestZoom: Math.max(candidate.earliestZoom, clearZoom) };
}

export function createShieldFeatures(roads: NumberedRoad[], fords: Coordinate[]): TileFeature[] {
  const candidates = joinLines(
    roads.filter(({ properties }) => properties.number.length <= MAX_SHIELD_CHARACTERS),
  )
    .flatMap(listCandidates)
    .map((candidate) => deferShieldNearFords(candidate, fords))
    .sort((first, second) => second.clearanceM - first.clearanceM);
  return assignMinZooms(candidates, SHIELD_RULES)
    .filter(({ minZoom }) => minZoom < LAST_LABEL_ZOOM)
    .map(({ candidate: { properties, coordinate }, minZoom }) => ({
      layer: 'roadShields',
      properties: { ...properties, minZoom },
      minZoom,
      geometry: { type: 'Point', coordinates: coordinate },
    }));
}
