import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getBearingDeg } from '@/core/geo/measure';
import { getCoordinateAt, measureLine } from '@/core/geo/measured-line';
import { createTrip } from '@/core/navigation/trip';
import type { Hazard, Maneuver, ManeuverType, Route, RouteOptions } from '@/core/routing/route';
import { createFixAt, offsetOrigin } from './synthetic-fixes';

export type Offset = [eastM: number, northM: number];

export const UNRESTRICTED_OPTIONS: RouteOptions = {
  vehicle: '4x4',
  allowFRoads: true,
  allowTracks: true,
  avoidFords: false,
};

export function createLine(...offsets: Offset[]): Coordinate[] {
  return offsets.map(([eastM, northM]) => offsetOrigin(eastM, northM));
}

export function createWaypoint(label: string, eastM: number, northM = 0) {
  return { label, ...toLatLon(offsetOrigin(eastM, northM)) };
}

export function createManeuver(
  type: ManeuverType,
  distanceFromStartM: number,
  fields: Partial<Maneuver> = {},
): Maneuver {
  return {
    type,
    distanceFromStartM,
    roadName: null,
    roadNumber: null,
    exitNumber: null,
    lengthM: 0,
    ...fields,
  };
}

export function createHazard(
  type: Hazard['type'],
  distanceFromStartM: number,
  fields: Partial<Hazard> = {},
): Hazard {
  const span = { startIndex: 0, endIndex: 0, distanceFromStartM, distanceM: 0 };
  return {
    type,
    ...span,
    ...toLatLon(offsetOrigin(distanceFromStartM, 0)),
    name: null,
    segmentId: null,
    ...fields,
  };
}

/** A route at 20 m/s along `legLines`, on one open road whose segment id is `1`. */
export function createRoute(legLines: Coordinate[][], fields: Partial<Route> = {}): Route {
  const geometry = legLines.flatMap((line, index) => (index === 0 ? line : line.slice(1)));
  const legDistancesM = legLines.map((line) => measureLine(line).distanceM);
  let distanceM = 0;
  const legEnds = legDistancesM.map((legDistanceM, index) => {
    distanceM += legDistanceM;
    return createManeuver(index === legLines.length - 1 ? 'arrive' : 'viaPoint', distanceM);
  });
  const span = {
    startIndex: 0,
    endIndex: geometry.length - 1,
    distanceFromStartM: 0,
    distanceM,
    roadNumber: '1',
    name: null,
  };
  return {
    geometry,
    distanceM,
    durationS: distanceM / 20,
    distanceToDestinationM: 0,
    legs: legDistancesM.map((legDistanceM) => ({ distanceM: legDistanceM, durationS: legDistanceM / 20 })),
    sections: [{ ...span, wayType: 'road', durationS: distanceM / 20 }],
    segmentSpans: [{ ...span, segmentId: '1', status: 'open', isMountainVehiclesOnly: false }],
    structureSpans: [],
    hazards: [],
    maneuvers: [createManeuver('depart', 0), ...legEnds],
    warnings: [],
    ...fields,
  };
}

/** A trip in straight legs between `offsets`, whose waypoints are labelled A, B, C and so on. */
export function createTestTrip(offsets: Offset[], fields: Partial<Route> = {}) {
  const [start = null, ...stops] = offsets.map((offset, index) =>
    createWaypoint('ABCDEFGHIJKL'[index]!, ...offset),
  );
  const legLines = offsets.slice(1).map((offset, index) => createLine(offsets[index]!, offset));
  return createTrip({ route: createRoute(legLines, fields), options: UNRESTRICTED_OPTIONS, start, stops });
}

/** One fix for each second along `coordinates`, with speed and course. */
export function createDriveFixes(coordinates: Coordinate[], { speedMs = 20, startS = 0 } = {}) {
  const line = measureLine(coordinates);
  return Array.from({ length: Math.round(line.distanceM / speedMs) + 1 }, (_, second) => {
    const [behind, position, ahead] = [-1, 0, 1].map((deltaM) =>
      toLatLon(getCoordinateAt(line, Math.min(second * speedMs, line.distanceM) + deltaM)),
    );
    return createFixAt(startS + second, { ...position, speedMs, courseDeg: getBearingDeg(behind!, ahead!) });
  });
}
