import { computeRouteProfile } from '@/core/elevation/line-profile';
import { toLatLon } from '@/core/geo/lat-lon';
import { createThumbnailPath } from '@/core/geo/line-thumbnail';
import { simplifyCoordinates } from '@/core/geo/simplify-line';
import { foldName } from '@/core/places/fold-name';
import { computeWalkingTimeS } from '@/core/routing/walking-time';
import type { Trail } from '@/core/trails/trail';
import { createLineShape } from '@/map-builder/geometry/shapes';
import { listOsmRecords } from '@/map-builder/places/osm-records';
import type { PlaceRecord } from '@/map-builder/places/place-record';
import type { ElevationModel } from '@/map-builder/sources/elevation-model';
import type { OsmData } from '@/map-builder/sources/osm';
import { mergeDuplicates } from './merge-duplicates';
import { indexNearbyPlaces, type NearbyPlaces } from './nearby-places';
import type { RegionFinder } from './regions';
import { selectOsmLines } from './select-lines';
import { isLoop, type TrailLine } from './trail-line';
import { buildWalkingNetwork } from './walking-network';
import { findWaypoints, listFordSites, listHutSites, type WaypointSites } from './waypoints';

const SIMPLIFICATION_TOLERANCE_M = 1;

interface TrailSources {
  osm: OsmData;
  placeNames: PlaceRecord[];
  fileLines: TrailLine[];
  elevationModel: ElevationModel;
  findRegion: RegionFinder;
}

interface TrailContext extends Pick<TrailSources, 'elevationModel' | 'findRegion'> {
  nearbyPlaces: NearbyPlaces;
  sites: WaypointSites;
}

/** From the name, so that a trail keeps its id when the map is updated. */
function createTrailId(name: string, existingTrails: Map<string, Trail>): string {
  const slug = foldName(name).replaceAll(' ', '-') || 'trail';
  let id = slug;
  for (let suffix = 2; existingTrails.has(id); suffix++) id = `${slug}-${suffix}`;
  return id;
}

async function describeTrail(id: string, line: TrailLine, context: TrailContext): Promise<Trail> {
  const { coordinates } = line;
  const lengthM = Math.round(line.distanceM);
  const profile = await computeRouteProfile(
    { geometry: coordinates, distanceM: lengthM, structureSpans: [] },
    context.elevationModel,
  );
  const waypoints = findWaypoints(line, context.sites);
  return {
    id,
    name: line.name,
    otherNames: line.otherNames,
    region: context.findRegion(createLineShape(coordinates).position),
    lengthM,
    ascentM: profile.ascentM,
    descentM: profile.descentM,
    walkMinutes: Math.round(computeWalkingTimeS(profile) / 60),
    isLoop: isLoop(line),
    isPartial: line.isPartial,
    trailhead: toLatLon(coordinates[0]!),
    startName: context.nearbyPlaces.findEndName(coordinates[0]!),
    endName: context.nearbyPlaces.findEndName(coordinates.at(-1)!),
    hutCount: waypoints.filter(({ type }) => type === 'hut').length,
    fordCount: waypoints.filter(({ type }) => type === 'ford').length,
    thumbnailPath: createThumbnailPath([coordinates]),
    geometry: simplifyCoordinates(coordinates, SIMPLIFICATION_TOLERANCE_M),
    profile,
    waypoints,
  };
}

export async function buildTrails({
  osm,
  placeNames,
  fileLines,
  ...sources
}: TrailSources): Promise<Trail[]> {
  const network = buildWalkingNetwork(osm);
  const osmPlaces = listOsmRecords(osm);
  const nearbyPlaces = indexNearbyPlaces([...osmPlaces, ...placeNames]);
  const sites = { huts: listHutSites(osmPlaces), fords: listFordSites(osm, network.edges) };

  const trailsById = new Map<string, Trail>();
  for (const line of mergeDuplicates([...fileLines, ...selectOsmLines(osm, network, nearbyPlaces)])) {
    const id = createTrailId(line.name, trailsById);
    trailsById.set(id, await describeTrail(id, line, { ...sources, nearbyPlaces, sites }));
  }
  return [...trailsById.values()];
}
