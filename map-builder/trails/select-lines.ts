import { measureLine } from '@/core/geo/measured-line';
import type { OsmData } from '@/map-builder/sources/osm';
import type { NearbyPlaces } from './nearby-places';
import { listOsmLines } from './osm-lines';
import { computeNearFraction, type TrailLine } from './trail-line';
import { cleanTrailName } from './trail-names';
import type { WalkingNetwork } from './walking-network';

const MIN_LENGTH_M = 500;
const TOWN_STREET_RADIUS_M = 250;
/** A signed route may start in a village and stay close to it for longer than a plain path. */
const MAX_TOWN_FRACTIONS = { route: 0.8, path: 0.5 };
/** Below this difference both ends count as equally accessible, and the source's direction is kept. */
const MIN_ROAD_DISTANCE_DIFFERENCE_M = 300;

function isTownPavement(line: TrailLine, { townStreets }: WalkingNetwork): boolean {
  const maxFraction = line.source === 'route' ? MAX_TOWN_FRACTIONS.route : MAX_TOWN_FRACTIONS.path;
  return computeNearFraction(line, townStreets, TOWN_STREET_RADIUS_M) > maxFraction;
}

function orientFromRoad(line: TrailLine, { getRoadDistanceM }: WalkingNetwork): TrailLine {
  const differenceM = getRoadDistanceM(line.coordinates[0]!) - getRoadDistanceM(line.coordinates.at(-1)!);
  if (differenceM < MIN_ROAD_DISTANCE_DIFFERENCE_M) return line;
  return { ...line, ...measureLine([...line.coordinates].reverse()) };
}

/** The routes and named paths of an extract that are hiking trails, each running from its trailhead. */
export function selectOsmLines(
  osm: OsmData,
  network: WalkingNetwork,
  nearbyPlaces: NearbyPlaces,
): TrailLine[] {
  return listOsmLines(osm, network)
    .filter((line) => line.distanceM >= MIN_LENGTH_M && !isTownPavement(line, network))
    .flatMap((line) => {
      const name = cleanTrailName(line.name, nearbyPlaces.listNamesAlong(line));
      return name ? orientFromRoad({ ...line, name }, network) : [];
    });
}
