import CheapRuler from 'cheap-ruler';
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

export type FixFields = Partial<RawFix> & { eastM?: number; northM?: number };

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
