import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';
import type { RawFix } from '@/core/adapters';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { createRecording, reduceRecording, type Recording } from '@/core/tracks/recording';

export const START_TIME_MS = Date.parse('2027-07-20T09:00:00Z');
const ORIGIN: Coordinate = [-19.06, 63.99];
/** Scales cheap-ruler's ellipsoidal metres to those of the haversine formula at this latitude. */
const SPHERE_SCALE = 1.003;
const ruler = new CheapRuler(ORIGIN[1], 'meters');

export function offsetOrigin(eastM: number, northM: number): Coordinate {
  return ruler.offset(ORIGIN, eastM * SPHERE_SCALE, northM * SPHERE_SCALE);
}

type FixFields = Partial<RawFix> & { eastM?: number; northM?: number };

/** A good fix, `elapsedS` after `START_TIME_MS` and at an offset from a point near Landmannalaugar. */
export function createFixAt(elapsedS: number, { eastM = 0, northM = 0, ...fields }: FixFields = {}): RawFix {
  return {
    ...toLatLon(offsetOrigin(eastM, northM)),
    timeMs: START_TIME_MS + elapsedS * 1000,
    accuracyM: 5,
    altitudeM: 600,
    altitudeDatum: 'seaLevel',
    speedMs: null,
    courseDeg: null,
    ...fields,
  };
}

/** One fix for each second from `startS` to `endS`, inclusive. */
export function createFixes(
  startS: number,
  endS: number,
  getFields: (elapsedS: number) => FixFields,
): RawFix[] {
  return Array.from({ length: endS - startS + 1 }, (_, index) =>
    createFixAt(startS + index, getFields(startS + index)),
  );
}

/** Passes each batch through the reducer. */
export function recordBatches(
  batches: RawFix[][],
  recording = createRecording('track', START_TIME_MS),
): Recording {
  return batches.reduce(
    (state, fixes) => reduceRecording(state, { type: 'fixesReceived', fixes }),
    recording,
  );
}

/** Seeded Gauss–Markov noise, one value a second. A `correlation` of 0 is white noise; near 1 it wanders. */
export function createNoise({
  seed,
  count,
  deviationM,
  correlation,
}: Record<'seed' | 'count' | 'deviationM' | 'correlation', number>): number[] {
  const uniform = fc.noBias(fc.integer({ min: 1, max: 1e9 })).map((value) => value / 1e9);
  let valueM = 0;
  return fc.sample(fc.tuple(uniform, uniform), { seed, numRuns: count }).map(([first, second]) => {
    const gaussian = Math.sqrt(-2 * Math.log(first)) * Math.cos(2 * Math.PI * second);
    valueM = correlation * valueM + Math.sqrt(1 - correlation ** 2) * deviationM * gaussian;
    return valueM;
  });
}

/** Northwards at 1.25 m/s, so that 800 s make 1 km. */
export function createWalk(startS: number, endS: number, fields: FixFields = {}): RawFix[] {
  return createFixes(startS, endS, (elapsedS) => ({ northM: elapsedS * 1.25, ...fields }));
}
