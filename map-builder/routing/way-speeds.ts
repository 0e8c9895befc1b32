import type { WayType } from '@/core/routing/route';
import type { OsmTags } from '@/map-builder/sources/osm';
import { getHighwayClass, isPaved, isRoundabout } from './way-tags';

const KM_PER_MILE = 1.609344;
const ROUNDABOUT_SPEED_KMH = 28;
const NUMBERED_F_ROAD_SPEED_KMH = 35;
const UNNUMBERED_F_ROAD_SPEED_KMH = 20;
/** Junctions, bends and traffic keep the mean speed below the limit. */
const MEAN_SHARE_OF_LIMIT = 0.93;
/** A paved road with a higher limit can be this much faster than is typical of its class. */
const MAX_PAVED_SPEED_FACTOR = 1.25;

/** The highest realistic speed in km/h, by tag and value. */
const SPEED_CAPS_KMH: Record<string, Record<string, number>> = {
  surface: {
    compacted: 65,
    fine_gravel: 65,
    gravel: 58,
    unpaved: 55,
    pebblestone: 30,
    cobblestone: 30,
    dirt: 30,
    earth: 30,
    ground: 25,
    grass: 15,
    sand: 15,
    rock: 10,
    mud: 10,
  },
  smoothness: { bad: 45, very_bad: 25, horrible: 15, very_horrible: 8 },
  tracktype: { grade3: 18, grade4: 14, grade5: 10 },
  service: { parking_aisle: 10, 'drive-through': 10 },
  '4wd_only': { yes: 30 },
};

const NAMED_LIMITS_KMH = new Map([
  ['urban', 50],
  ['rural', 90],
  ['living_street', 10],
  ['walk', 7],
]);

/** Reads `90`, `30 mph` and `IS:urban`; null for other values. */
function parseSpeedLimitKmh(maxspeed = ''): number | null {
  const limit = Number.parseFloat(maxspeed);
  if (limit > 0) return maxspeed.includes('mph') ? limit * KM_PER_MILE : limit;
  return NAMED_LIMITS_KMH.get(maxspeed.replace(/^\w+:/, '')) ?? null;
}

function getLegalSpeedKmh(tags: OsmTags): number {
  const typicalSpeedKmh = getHighwayClass(tags)!.speedKmh;
  const limitKmh = parseSpeedLimitKmh(tags.maxspeed ?? tags['maxspeed:forward'] ?? tags['maxspeed:backward']);
  if (limitKmh === null) return typicalSpeedKmh;
  return Math.min(
    limitKmh * MEAN_SHARE_OF_LIMIT,
    typicalSpeedKmh * (isPaved(tags) ? MAX_PAVED_SPEED_FACTOR : 1),
  );
}

/** The mean speed that the way allows, in whole km/h. Each vehicle's own maximum applies on top of it. */
export function getWaySpeedKmh(tags: OsmTags, wayType: WayType, isNumbered: boolean): number {
  const speedsKmh = [getLegalSpeedKmh(tags)];
  for (const [key, capsKmh] of Object.entries(SPEED_CAPS_KMH)) {
    const value = tags[key];
    if (value !== undefined && Object.hasOwn(capsKmh, value)) speedsKmh.push(capsKmh[value]!);
  }
  if (isRoundabout(tags)) speedsKmh.push(ROUNDABOUT_SPEED_KMH);
  if (wayType === 'fRoad')
    speedsKmh.push(isNumbered ? NUMBERED_F_ROAD_SPEED_KMH : UNNUMBERED_F_ROAD_SPEED_KMH);
  return Math.max(1, Math.round(Math.min(...speedsKmh)));
}
