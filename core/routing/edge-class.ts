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
const FIELD_COUNT = 21;

export function encodeEdgeClass(edgeClass: EdgeClass): number[] {
  return [
    WAY_TYPES.indexOf(edgeClass.wayType),
    edgeClass.importance,
    edgeClass.speedKmh,
    edgeClass.vehicleMask,
    edgeClass.destinationOnlyMask,
    edgeClass.unreadableRestrictionMask,
    edgeClass.scheduleIndex,
    edgeClass.seasonalLengthM,
    edgeClass.segmentIndex,
    edgeClass.twinSegmentIndex,
    edgeClass.fordBankCount,
    edgeClass.riverNameIndex,
    Number(edgeClass.isFord),
    Number(edgeClass.isOneWay),
    Number(edgeClass.isRoundabout),
    Number(edgeClass.isRamp),
    Number(edgeClass.isBridge),
    Number(edgeClass.isTunnel),
    Number(edgeClass.isNumbered),
    Number(edgeClass.isTrail),
    Number(edgeClass.isOnGlacier),
  ];
}

function decodeEdgeClass(fields: Int32Array): EdgeClass {
  return {
    wayType: WAY_TYPES[fields[0]!]!,
    importance: fields[1]!,
    speedKmh: fields[2]!,
    vehicleMask: fields[3]!,
    destinationOnlyMask: fields[4]!,
    unreadableRestrictionMask: fields[5]!,
    scheduleIndex: fields[6]!,
    seasonalLengthM: fields[7]!,
    segmentIndex: fields[8]!,
    twinSegmentIndex: fields[9]!,
    fordBankCount: fields[10]!,
    riverNameIndex: fields[11]!,
    isFord: fields[12] === 1,
    isOneWay: fields[13] === 1,
    isRoundabout: fields[14] === 1,
    isRamp: fields[15] === 1,
    isBridge: fields[16] === 1,
    isTunnel: fields[17] === 1,
    isNumbered: fields[18] === 1,
    isTrail: fields[19] === 1,
    isOnGlacier: fields[20] === 1,
  };
}

export function decodeEdgeClasses(classFields: Int32Array): EdgeClass[] {
  const edgeClasses: EdgeClass[] = [];
  for (let offset = 0; offset < classFields.length; offset += FIELD_COUNT)
    edgeClasses.push(decodeEdgeClass(classFields.subarray(offset, offset + FIELD_COUNT)));
  return edgeClasses;
}
