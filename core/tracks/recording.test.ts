import fc from 'fast-check';
import {
  createFixAt,
  createFixes,
  createWalk,
  recordBatches,
  START_TIME_MS,
} from '@/test/support/synthetic-fixes';
import { createLiveLineSelector } from './live-line';
import { getRecordingSegments, getRecordingTotals, reduceRecording, type Recording } from './recording';
import { isSignalLost } from './recording-warnings';

function applyEvent(
  recording: Recording,
  type: 'paused' | 'resumed' | 'interruptionEnded',
  elapsedS: number,
) {
  return reduceRecording(recording, { type, timeMs: START_TIME_MS + elapsedS * 1000 });
}

function createHillWalk(durationS: number) {
  return createFixes(0, durationS, (elapsedS) => ({
    northM: elapsedS * 1.2,
    eastM: 30 * Math.sin(elapsedS / 40),
    altitudeM: 600 + 25 * Math.sin(elapsedS / 60),
  }));
}

function summarizeRecording(recording: Recording) {
  return { ...getRecordingTotals(recording, 0), segmentCount: getRecordingSegments(recording).length };
}

test('gives the same totals for 600 fixes in any order of batches, with repeats', () => {
  const fixes = createHillWalk(599);
  const batches = Array.from({ length: 20 }, (_, index) => fixes.slice(index * 30, index * 30 + 45));
  const expected = summarizeRecording(recordBatches(fixes.map((fix) => [fix])));

  fc.assert(
    fc.property(fc.shuffledSubarray(batches, { minLength: batches.length }), (shuffledBatches) => {
      expect(summarizeRecording(recordBatches(shuffledBatches))).toEqual(expected);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('gives the same totals whenever the journal is compacted', () => {
  const fixes = createHillWalk(3000);

  expect(summarizeRecording(recordBatches(fixes.map((fix) => [fix])))).toEqual(
    summarizeRecording(recordBatches([fixes])),
  );
});

test('takes an hour of buffered fixes that arrive after a newer one', () => {
  const fixes = createHillWalk(5000);
  const batches = [fixes.slice(0, 1400), fixes.slice(5000), fixes.slice(1400, 5000)];

  expect(summarizeRecording(recordBatches(batches))).toEqual(summarizeRecording(recordBatches([fixes])));
});

test.each([
  [{ accuracyM: 50 }, 1],
  [{ accuracyM: null }, 1],
  [{ accuracyM: 50.1 }, 0],
  [{ lat: NaN }, 0],
  [{ timeMs: START_TIME_MS - 60_000 }, 0],
])('a first fix with %o gives %i points', (fields, expected) => {
  expect(summarizeRecording(recordBatches([[createFixAt(1, fields)]])).pointCount).toBe(expected);
});

describe('a pause', () => {
  test('counts neither the distance nor the time of a ride', () => {
    const ride = createFixes(801, 1799, (elapsedS) => ({ eastM: (elapsedS - 800) * 20 }));
    const paused = recordBatches([ride], applyEvent(recordBatches([createWalk(0, 800)]), 'paused', 800));

    const recording = recordBatches(
      [createWalk(1800, 2600, { eastM: 20_000, altitudeM: 900 })],
      applyEvent(paused, 'resumed', 1800),
    );

    expect(summarizeRecording(recording)).toMatchObject({
      distanceM: expect.closeTo(2000, -1.5),
      durationS: 1600,
      gainM: 0,
      segmentCount: 2,
    });
  });

  test('still takes late fixes from before it', () => {
    const paused = applyEvent(recordBatches([createWalk(0, 100)]), 'paused', 800);

    expect(summarizeRecording(recordBatches([createWalk(101, 900)], paused)).distanceM).toBeCloseTo(
      1000,
      -1.3,
    );
  });
});

describe('an interruption', () => {
  const interrupted = applyEvent(recordBatches([createWalk(0, 400)]), 'interruptionEnded', 1000);

  test('is neither drawn nor counted', () => {
    expect(summarizeRecording(recordBatches([createWalk(1000, 1400)], interrupted))).toMatchObject({
      distanceM: expect.closeTo(1000, -1.5),
      durationS: 800,
      segmentCount: 2,
    });
  });

  test('leaves no trace when the system delivers the fixes that it buffered', () => {
    const recording = recordBatches([createWalk(1000, 1010), createWalk(401, 999)], interrupted);

    expect(summarizeRecording(recording)).toEqual(summarizeRecording(recordBatches([createWalk(0, 1010)])));
  });
});

describe('the signal', () => {
  const nowMs = START_TIME_MS + 180_000;

  test('is lost after two minutes with only inaccurate fixes', () => {
    expect(
      isSignalLost(recordBatches([createWalk(0, 60), createWalk(61, 180, { accuracyM: 200 })]), nowMs),
    ).toBe(true);
  });

  test('is not lost while standing still', () => {
    expect(isSignalLost(recordBatches([createFixes(0, 180, () => ({}))]), nowMs)).toBe(false);
  });

  test('is not lost while paused', () => {
    expect(isSignalLost(applyEvent(recordBatches([createWalk(0, 10)]), 'paused', 10), nowMs)).toBe(false);
  });
});

describe('the live line', () => {
  const fixes = createHillWalk(3010);
  const recording = recordBatches([fixes.slice(0, 3000)]);

  test('changes only its tail for a new point', () => {
    const selectLiveLine = createLiveLineSelector();
    const before = selectLiveLine(recording);

    const after = selectLiveLine(recordBatches([fixes.slice(3000)], recording));

    expect(after.final).toBe(before.final);
    expect(after.recent).toBe(before.recent);
    expect(after.tail).not.toBe(before.tail);
  });

  test('has no gap between its parts', () => {
    const [final, recent, tail] = Object.values(createLiveLineSelector()(recording)).map(
      ({ features }) => (features[0]!.geometry as GeoJSON.LineString).coordinates,
    );

    expect([recent![0], tail![0]]).toEqual([final!.at(-1), recent!.at(-1)]);
  });
});
