import type { EdgeClass } from './edge-class';
import { VEHICLES, type RouteOptions, type Vehicle, type WayType } from './route';

interface VehicleRules {
  /** The OSM access keys that apply, from the most general to the most specific. */
  accessKeys: string[];
  /** False also excludes ways for four-wheel drive only, and avoids sections for mountain vehicles only. */
  canUseFRoads: boolean;
  /** Uses impassable sections at their normal cost, and ways mapped for snowmobiles. */
  travelsOnSnow: boolean;
  /** Null on foot, which is timed by slope. */
  maxSpeedsKmh: Record<'road' | 'fRoad' | 'track', number> | null;
  /** Added to the cost, but not to the time shown, for each ford and each seasonal road. */
  obstaclePenaltyS: number;
}

const MOTOR_KEYS = ['access', 'vehicle', 'motor_vehicle'];

export const VEHICLE_RULES: Record<Vehicle, VehicleRules> = {
  '4x4': {
    accessKeys: [...MOTOR_KEYS, 'motorcar'],
    canUseFRoads: true,
    travelsOnSnow: false,
    maxSpeedsKmh: { road: 90, fRoad: 30, track: 15 },
    obstaclePenaltyS: 0,
  },
  car: {
    accessKeys: [...MOTOR_KEYS, 'motorcar'],
    canUseFRoads: false,
    travelsOnSnow: false,
    maxSpeedsKmh: { road: 90, fRoad: 0, track: 10 },
    obstaclePenaltyS: 30 * 60,
  },
  atv: {
    accessKeys: [...MOTOR_KEYS, 'atv'],
    canUseFRoads: true,
    travelsOnSnow: false,
    maxSpeedsKmh: { road: 50, fRoad: 30, track: 20 },
    obstaclePenaltyS: 0,
  },
  snowmobile: {
    accessKeys: [...MOTOR_KEYS, 'snowmobile'],
    canUseFRoads: true,
    travelsOnSnow: true,
    maxSpeedsKmh: { road: 40, fRoad: 35, track: 20 },
    obstaclePenaltyS: 0,
  },
  motorcycle: {
    accessKeys: [...MOTOR_KEYS, 'motorcycle'],
    canUseFRoads: true,
    travelsOnSnow: false,
    maxSpeedsKmh: { road: 90, fRoad: 32, track: 18 },
    obstaclePenaltyS: 0,
  },
  snowbike: {
    accessKeys: [...MOTOR_KEYS, 'snowmobile'],
    canUseFRoads: true,
    travelsOnSnow: true,
    maxSpeedsKmh: { road: 35, fRoad: 28, track: 18 },
    obstaclePenaltyS: 0,
  },
  foot: {
    accessKeys: ['access', 'foot'],
    canUseFRoads: true,
    travelsOnSnow: false,
    maxSpeedsKmh: null,
    obstaclePenaltyS: 0,
  },
};

/** The options that decide which edges can be used. */
export type AccessOptions = Omit<RouteOptions, 'avoidFords'>;

export function getVehicleBit(vehicle: Vehicle): number {
  return 1 << VEHICLES.indexOf(vehicle);
}

/** A network is the largest set of edges that can all be reached from each other under `options`. */
export function getNetworkBit({ vehicle, allowFRoads, allowTracks }: AccessOptions): number {
  return 1 << (4 * VEHICLES.indexOf(vehicle) + 2 * Number(allowFRoads) + Number(allowTracks));
}

/** The network of all ways, whatever their rules. */
export const UNRESTRICTED_NETWORK_BIT = 1 << (4 * VEHICLES.length);

/** On foot, an F-road or track that a hiking route follows is a path. */
export function getWayType({ wayType, isTrail }: EdgeClass, vehicle: Vehicle): WayType {
  return vehicle === 'foot' && isTrail && (wayType === 'fRoad' || wayType === 'track') ? 'path' : wayType;
}

export function canUseEdgeClass(edgeClass: EdgeClass, options: AccessOptions): boolean {
  if (!(edgeClass.vehicleMask & getVehicleBit(options.vehicle))) return false;
  const wayType = getWayType(edgeClass, options.vehicle);
  if (wayType === 'fRoad') return options.allowFRoads && VEHICLE_RULES[options.vehicle].canUseFRoads;
  return wayType !== 'track' || options.allowTracks;
}

/** Walkers ignore one-way rules, except on a roundabout, so that its exits are numbered alike for everyone. */
export function canTravelBackward({ isOneWay, isRoundabout }: EdgeClass, vehicle: Vehicle): boolean {
  return !isOneWay || (vehicle === 'foot' && !isRoundabout);
}

/** The true mean speed of a motor vehicle. */
export function getSpeedKmh({ wayType, speedKmh }: EdgeClass, vehicle: Vehicle): number {
  if (wayType === 'ferry' || wayType === 'path') return speedKmh;
  return Math.min(speedKmh, VEHICLE_RULES[vehicle].maxSpeedsKmh![wayType]);
}
