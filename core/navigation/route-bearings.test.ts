import { measureLine } from '@/core/geo/measured-line';
import { createLine, createManeuver, type Offset } from '@/test/support/synthetic-route';
import { getRoundaboutAngleDeg, getSpanBearingDeg } from './route-bearings';

/** From the south, with a flare to the right before the ring. */
const ENTRY_ARM: Offset[] = [
  [0, -100],
  [0, -28],
  [6, -20],
];
/** Anticlockwise: the junctions of the east, north, west and south exits. */
const EXIT_JUNCTIONS: Offset[] = [
  [20, -6],
  [6, 20],
  [-20, 6],
  [-6, -20],
];

test.each([
  { exitNumber: 1, east: 1, north: 0, expected: 90 },
  { exitNumber: 2, east: 0, north: 1, expected: 0 },
  { exitNumber: 3, east: -1, north: 0, expected: -90 },
  { exitNumber: 4, east: 0.1, north: -1, expected: -180 },
])(
  'exit $exitNumber of a roundabout with four flared arms turns by $expected°',
  ({ exitNumber, east, north, expected }) => {
    const exitArm = [28, 100].map((distanceM): Offset => [east * distanceM, north * distanceM]);
    const line = measureLine(createLine(...ENTRY_ARM, ...EXIT_JUNCTIONS.slice(0, exitNumber), ...exitArm));
    const entryM = line.distancesM[2]!;
    const roundabout = createManeuver('roundabout', entryM, {
      lengthM: line.distancesM[2 + exitNumber]! - entryM,
    });
    expect(getRoundaboutAngleDeg(line, roundabout)).toBeCloseTo(expected, -1);
  },
);

test.each([-100, 1100])('a span at %d m of a 1 km line has the bearing of the nearest end', (startM) => {
  expect(getSpanBearingDeg(measureLine(createLine([0, 0], [1000, 0])), startM, 20)).toBeCloseTo(90, 0);
});
