import type { RoadStatusCode, RoadStatusMap } from '@/core/conditions/road-status';
import type { Coordinate, LatLon } from '@/core/geo/lat-lon';

export const VEHICLES = ['4x4', 'car', 'atv', 'snowmobile', 'motorcycle', 'snowbike', 'foot'] as const;
export type Vehicle = (typeof VEHICLES)[number];

export const MAX_VIA_POINT_COUNT = 10;

export type WayType = 'road' | 'fRoad' | 'track' | 'path' | 'ferry';

export interface RouteOptions {
  vehicle: Vehicle;
  allowFRoads: boolean;
  allowTracks: boolean;
  avoidFords: boolean;
}

/** Everything that determines edge costs. */
export interface RoutingContext extends RouteOptions {
  /** Null when no road data is cached. */
  roadStatuses: RoadStatusMap | null;
  /** The travel date, for seasonal rules. */
  timeMs: number;
}

export interface RouteRequest extends RoutingContext {
  waypoints: LatLon[];
  /** The direction of travel at the start. A re-route prefers continuing to a U-turn. */
  startCourseDeg?: number;
}

/** A part of the route: inclusive indexes into `Route.geometry`, and its position along the route. */
export interface RouteSpan {
  startIndex: number;
  endIndex: number;
  distanceFromStartM: number;
  distanceM: number;
}

/** A consecutive run of one road. */
export interface RouteSection extends RouteSpan {
  roadNumber: string | null;
  name: string | null;
  wayType: WayType;
  durationS: number;
}

/** A consecutive run on one of Vegagerðin's segments. */
export interface SegmentSpan extends RouteSpan {
  segmentId: string;
  roadNumber: string | null;
  name: string | null;
  status: RoadStatusCode;
  isMountainVehiclesOnly: boolean;
}

export interface Hazard extends RouteSpan, LatLon {
  type: 'ford' | 'closed' | 'impassable';
  /** The river's or the segment's name. */
  name: string | null;
  segmentId: string | null;
}

export type ManeuverType =
  | 'depart'
  | 'straight'
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight'
  | 'uTurn'
  | 'roundabout'
  | 'ferry'
  | 'viaPoint'
  | 'arrive';

export interface Maneuver {
  type: ManeuverType;
  distanceFromStartM: number;
  /** The road after the maneuver. */
  roadName: string | null;
  roadNumber: string | null;
  /** One-based; set when `type` is `roundabout`. */
  exitNumber: number | null;
  /** From the entry of a roundabout to its exit; 0 for other types. */
  lengthM: number;
}

export interface RouteLeg {
  distanceM: number;
  durationS: number;
}

export type RouteWarning =
  | { type: 'carExcludesFRoads' }
  | { type: 'noRoadData' }
  | { type: 'closedSection' }
  /** A snow vehicle uses a section that is reported impassable. */
  | { type: 'snowCoveredSection' }
  | { type: 'mountainVehiclesOnly' }
  | { type: 'fordsUnavoidable' }
  | { type: 'glacier' }
  | { type: 'ferry'; name: string | null }
  | { type: 'seasonalRoad' | 'unreadableRestriction'; roadNumber: string | null; name: string | null }
  /** With `requiredOptions`, the walk would be only `distanceM` long. */
  | { type: 'shorterWalk'; distanceM: number; requiredOptions: Partial<RouteOptions> }
  /** The route stops `distanceM` from a waypoint; `requiredOptions` are the changes that would reach it. */
  | {
      type: 'waypointNotReached';
      waypointIndex: number;
      distanceM: number;
      requiredOptions: Partial<RouteOptions> | null;
    };

export interface Route {
  geometry: Coordinate[];
  distanceM: number;
  durationS: number;
  /** The distance that remains between the end of the route and the destination. */
  distanceToDestinationM: number;
  /** One for each pair of consecutive waypoints. */
  legs: RouteLeg[];
  sections: RouteSection[];
  segmentSpans: SegmentSpan[];
  /** Bridges, tunnels and ferries, where the route does not follow the terrain. */
  structureSpans: RouteSpan[];
  /** In route order. */
  hazards: Hazard[];
  maneuvers: Maneuver[];
  warnings: RouteWarning[];
}

export type RouteResult =
  | { status: 'found'; route: Route }
  | {
      status: 'notFound';
      reason: 'noWayNearby' | 'unreachable';
      waypointIndex: number;
      /** The changes that would reach the waypoint, if any would. */
      requiredOptions?: Partial<RouteOptions>;
    };

export interface Router {
  /** Customizes the hierarchy for `context` ahead of need. `findRoute` does so itself when necessary. */
  prepareMetric(context: RoutingContext): void;
  findRoute(request: RouteRequest): RouteResult;
  /** Lets input and rendering run during the search. */
  findRouteInSlices(request: RouteRequest): Promise<RouteResult>;
}
