import type { WayType } from './route';

/** The attributes that edges share. Costs are computed for each class, of which there are a few thousand. */
export interface EdgeClass {
  wayType: WayType;
  /** From 0 for a path to 6 for a trunk road. */
  importance: number;
  speedKmh: number;
  /** The vehicles that the way's tags and barriers admit; see `getVehicleBit`. */
  vehicleMask: number;
  /** The vehicles that may enter only to reach a destination on the way. */
  destinationOnlyMask: number;
  /** The vehicles under a conditional restriction that the builder could not parse. */
  unreadableRestrictionMask: number;
  /** The row of `closedDayMasks`, or NONE. */
  scheduleIndex: number;
  /** The length of the whole seasonal road that the edge is part of, or 0. */
  seasonalLengthM: number;
  segmentIndex: number;
  /** A second segment on the same carriageway: some tunnels and passes have one for each direction. */
  twinSegmentIndex: number;
  /** How many of a ford edge's two ends meet no other ford edge. A whole ford has two. */
  fordBankCount: number;
  /** A string index, or NONE. */
  riverNameIndex: number;
  isFord: boolean;
  isOneWay: boolean;
  isRoundabout: boolean;
  isRamp: boolean;
  isBridge: boolean;
  isTunnel: boolean;
  isNumbered: boolean;
  /** A member of a hiking route. */
  isTrail: boolean;
  isOnGlacier: boolean;
}

const WAY_TYPES: WayType[] = ['road', 'fRoad', 'track', 'path', 'ferry'];

const INTEGER_FIELDS = [
  'importance',
  'speedKmh',
  'vehicleMask',
  'destinationOnlyMask',
  'unreadableRestrictionMask',
  'scheduleIndex',
  'seasonalLengthM',
  'segmentIndex',
  'twinSegmentIndex',
  'fordBankCount',
  'riverNameIndex',
] as const;

const BOOLEAN_FIELDS = [
  'isFord',
  'isOneWay',
  'isRoundabout',
  'isRamp',
  'isBridge',
  'isTunnel',
  'isNumbered',
  'isTrail',
  'isOnGlacier',
] as const;

export function encodeEdgeClass(edgeClass: EdgeClass): number[] {
  return [
    WAY_TYPES.indexOf(edgeClass.wayType),
    ...INTEGER_FIELDS.map((field) => edgeClass[field]),
    ...BOOLEAN_FIELDS.map((field) => Number(edgeClass[field])),
  ];
}

export function decodeEdgeClasses(classFields: Int32Array): EdgeClass[] {
  const edgeClasses: EdgeClass[] = [];
  let offset = 0;
  while (offset < classFields.length) {
    const entries: unknown[][] = [['wayType', WAY_TYPES[classFields[offset++]!]]];
    for (const field of INTEGER_FIELDS) entries.push([field, classFields[offset++]]);
    for (const field of BOOLEAN_FIELDS) entries.push([field, classFields[offset++] === 1]);
    edgeClasses.push(Object.fromEntries(entries));
  }
  return edgeClasses;
}
