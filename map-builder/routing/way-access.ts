import { VEHICLES, type Vehicle } from '@/core/routing/route';
import { getVehicleBit, VEHICLE_RULES } from '@/core/routing/vehicles';
import type { OsmTags } from '@/map-builder/sources/osm';
import { ALL_DAYS, NO_DAYS, parseDateRanges, type DayMasks } from './date-ranges';
import { getHighwayClass, isSnowmobileRoute, isTagSet } from './way-tags';

const DENIED_ACCESS = /^(no|private|agricultural|forestry|delivery|permit|military|emergency|psv|bus)$/;
const EXPLICIT_ACCESS = /^(yes|designated|permissive)$/;
const DESTINATION_ACCESS = /^(destination|customers)$/;
const TOO_ROUGH_FOR_CARS = /^(very_bad|horrible|very_horrible|grade4|grade5)$/;
const OPEN_BARRIER =
  /^(no|(lift_|swing_|sliding_|bump_|hampshire_)?gate|cattle_grid|toll_booth|border_control|entrance|height_restrictor|sally_port|arch|kerb)$/;
/** A semicolon outside parentheses. */
const RULE_SEPARATOR = /;(?![^(]*\))/;
const RULE_PATTERN = /^\s*(\w+)\s*@\s*\(?([^()]*)\)?\s*$/;

/** What decides the access to a part of a way. */
interface AccessInputs {
  tags: OsmTags;
  /** The tags of each barrier node on the part. */
  barriers: OsmTags[];
  isHighlandTrack: boolean;
  /** False in an underpass. */
  isInRoadTunnel: boolean;
}

interface WayAccess {
  vehicleMask: number;
  destinationOnlyMask: number;
  unreadableRestrictionMask: number;
  /** The closed days of each vehicle in turn; null when no vehicle's access depends on the date. */
  closedDayMasks: number[] | null;
}

interface VehicleAccess {
  closedDays: DayMasks;
  isDestinationOnly: boolean;
  hasUnreadableRule: boolean;
}

function isDenied(value: string): boolean {
  return value.split(';').every((part) => DENIED_ACCESS.test(part.trim()));
}

function toVehicleMask(isIncluded: (vehicle: Vehicle, index: number) => boolean): number {
  return VEHICLES.filter(isIncluded).reduce((mask, vehicle) => mask | getVehicleBit(vehicle), 0);
}

function isWalkable({ tags, isInRoadTunnel }: AccessInputs): boolean {
  if (isInRoadTunnel) return EXPLICIT_ACCESS.test(tags.foot ?? '');
  return tags.highway ? tags.highway !== 'motorway' : !isSnowmobileRoute(tags);
}

/** Whether the vehicle can safely use the way. Its access tags can still deny it. */
function isWaySuitable(inputs: AccessInputs, vehicle: Vehicle): boolean {
  if (vehicle === 'foot') return isWalkable(inputs);
  const { tags, isHighlandTrack, isInRoadTunnel } = inputs;
  const { canUseFRoads, travelsOnSnow } = VEHICLE_RULES[vehicle];
  if (travelsOnSnow && isInRoadTunnel) return false;
  if (getHighwayClass(tags)!.wayType === 'path')
    return travelsOnSnow && (isSnowmobileRoute(tags) || isTagSet(tags.snowmobile));
  if (tags.smoothness === 'impassable') return travelsOnSnow;
  const isRough =
    isHighlandTrack ||
    isTagSet(tags['4wd_only']) ||
    [tags.smoothness, tags.tracktype].some((value) => TOO_ROUGH_FOR_CARS.test(value ?? ''));
  return canUseFRoads || !isRough;
}

function applyConditionalRules(access: VehicleAccess, text: string): void {
  for (const rule of text.split(RULE_SEPARATOR).filter((part) => part.trim())) {
    const [, value, condition] = RULE_PATTERN.exec(rule) ?? [];
    const days = parseDateRanges(condition ?? '');
    if (value && days)
      access.closedDays = access.closedDays.map((mask, month) =>
        isDenied(value) ? mask | days[month]! : mask & ~days[month]!,
      );
    else access.hasUnreadableRule = true;
  }
}

/** A specific key overrides a general one, and a conditional value overrides the plain value of its key. */
function getVehicleAccess(tags: OsmTags, vehicle: Vehicle, isOpenByDefault: boolean): VehicleAccess {
  const closedDays = isOpenByDefault ? NO_DAYS : ALL_DAYS;
  const access = { closedDays, isDestinationOnly: false, hasUnreadableRule: false };
  for (const key of VEHICLE_RULES[vehicle].accessKeys) {
    const value = tags[key];
    if (value !== undefined) {
      access.closedDays = isDenied(value) ? ALL_DAYS : NO_DAYS;
      access.isDestinationOnly = DESTINATION_ACCESS.test(value);
    }
    const rules = tags[`${key}:conditional`];
    if (rules !== undefined) applyConditionalRules(access, rules);
  }
  return access;
}

/** Walkers pass any barrier, and vehicles pass an unlocked gate, unless the barrier's own tags say otherwise. */
function getBarrierAccess(tags: OsmTags, vehicle: Vehicle): VehicleAccess {
  const isOpen = vehicle === 'foot' || (OPEN_BARRIER.test(tags.barrier ?? '') && tags.locked !== 'yes');
  return getVehicleAccess(tags, vehicle, isOpen);
}

export function isRestrictiveBarrier(tags: OsmTags): boolean {
  return (
    tags.barrier !== undefined &&
    VEHICLES.map((vehicle) => getBarrierAccess(tags, vehicle)).some(
      ({ closedDays, hasUnreadableRule }) => hasUnreadableRule || closedDays.some(Boolean),
    )
  );
}

function intersectAccess(first: VehicleAccess, second: VehicleAccess): VehicleAccess {
  return {
    closedDays: first.closedDays.map((mask, month) => mask | second.closedDays[month]!),
    isDestinationOnly: first.isDestinationOnly || second.isDestinationOnly,
    hasUnreadableRule: first.hasUnreadableRule || second.hasUnreadableRule,
  };
}

/** Which vehicles may use a part of a way, and on which days. */
export function getWayAccess(inputs: AccessInputs): WayAccess {
  const { tags, barriers } = inputs;
  const accessByVehicle = VEHICLES.map((vehicle) => {
    const access = barriers
      .map((barrierTags) => getBarrierAccess(barrierTags, vehicle))
      .reduce(intersectAccess, getVehicleAccess(tags, vehicle, true));
    const isEverOpen = access.closedDays.some((mask, month) => mask !== ALL_DAYS[month]);
    return isEverOpen && isWaySuitable(inputs, vehicle) ? access : null;
  });
  const dependsOnDate = accessByVehicle.some((access) => access?.closedDays.some(Boolean));
  return {
    vehicleMask: toVehicleMask((_, index) => accessByVehicle[index] !== null),
    destinationOnlyMask: toVehicleMask((_, index) => accessByVehicle[index]?.isDestinationOnly === true),
    unreadableRestrictionMask: toVehicleMask(
      (_, index) => accessByVehicle[index]?.hasUnreadableRule === true,
    ),
    closedDayMasks: dependsOnDate ? accessByVehicle.flatMap((access) => access?.closedDays ?? NO_DAYS) : null,
  };
}
