import type { RawFix } from '@/core/adapters';
import {
  createFixAt,
  createFixes,
  createNoise,
  createWalk,
  recordBatches,
} from '@/test/support/synthetic-fixes';
import { getRecordingSegments, getRecordingTotals } from './recording';

function getTotals(fixes: RawFix[]) {
  return getRecordingTotals(recordBatches([fixes]), 0);
}

function createNoisyFixes({
  correlation,
  speedMs,
  seed = 1,
}: {
  correlation: number;
  speedMs: number;
  seed?: number;
}) {
  const options = { count: 1801, deviationM: 3, correlation };
  const eastM = createNoise({ ...options, seed });
  const northM = createNoise({ ...options, seed: seed + 1000 });
  return createFixes(0, 1800, (elapsedS) => ({
    eastM: eastM[elapsedS],
    northM: northM[elapsedS]! + speedMs * elapsedS,
    accuracyM: 3,
  }));
}

describe('distance', () => {
  test.each([0, 0.9, 0.99, 0.999])(
    'stays under 20 m in 30 minutes of standing in noise of correlation %d',
    (correlation) => {
      const distancesM = [1, 2, 3, 4, 5].map(
        (seed) => getTotals(createNoisyFixes({ correlation, speedMs: 0, seed })).distanceM,
      );

      expect(Math.max(...distancesM)).toBeLessThan(20);
    },
  );

  test.each([0, 0.99])('is within 3 %% on a walk in noise of correlation %d', (correlation) => {
    const { distanceM } = getTotals(createNoisyFixes({ correlation, speedMs: 1.25 }));

    expect(Math.abs(distanceM / 2250 - 1)).toBeLessThan(0.03);
  });

  test('counts a scramble at 0.2 m/s', () => {
    expect(getTotals(createFixes(0, 3000, (elapsedS) => ({ northM: elapsedS * 0.2 }))).distanceM).toBeCloseTo(
      600,
      -2,
    );
  });

  test('ignores a single jump', () => {
    const fixes = [...createWalk(0, 399), createFixAt(400, { eastM: 3000 }), ...createWalk(401, 800)];

    expect(getTotals(fixes).distanceM).toBeCloseTo(1000, -1.3);
  });

  test('does not join a wrong first position to the rest', () => {
    const recording = recordBatches([[createFixAt(0, { eastM: 30_000 }), ...createWalk(1, 800)]]);

    expect(getRecordingSegments(recording)).toHaveLength(2);
    expect(getRecordingTotals(recording, 0).distanceM).toBeCloseTo(1000, -1.3);
  });
});

describe('gain', () => {
  function createHillWalk(durationS: number, getAltitudeM: (elapsedS: number) => number) {
    return createFixes(0, durationS, (elapsedS) => ({
      northM: elapsedS * 1.25,
      altitudeM: getAltitudeM(elapsedS),
    }));
  }

  test.each([3, 20, 600])('is zero on a lake shore with ±4 m of noise of period %i s', (periodS) => {
    const fixes = createFixes(0, 3600, (elapsedS) => ({
      northM: elapsedS * 1.25,
      altitudeM: 100 + 4 * Math.cos((2 * Math.PI * elapsedS) / periodS),
    }));

    expect(getTotals(fixes).gainM).toBe(0);
  });

  describe.each([0, 20, 60, 120, 200])('at second %i', (spikeS) => {
    test.each([200, -200])('is not added by one altitude that is wrong by %i m', (errorM) => {
      const fixes = createHillWalk(300, (elapsedS) => 600 + (elapsedS === spikeS ? errorM : 0));

      expect(getTotals(fixes).gainM).toBe(0);
    });
  });

  test.each<[string, (elapsedS: number) => number]>([
    ['converges from 60 m too low', (elapsedS) => 600 - 60 * Math.exp(-elapsedS / 15)],
    ['converges from 60 m too high', (elapsedS) => 600 + 60 * Math.exp(-elapsedS / 15)],
    ['drifts up by 30 m in the first minute', (elapsedS) => 570 + Math.min(30, elapsedS / 2)],
    ['steps up by 40 m after 45 s', (elapsedS) => (elapsedS < 45 ? 560 : 600)],
    ['is 0 for the first 15 s', (elapsedS) => (elapsedS < 15 ? 0 : 600)],
  ])('and loss are zero on level ground when the altitude %s', (_description, getAltitudeM) => {
    expect(getTotals(createHillWalk(300, getAltitudeM))).toMatchObject({ gainM: 0, lossM: 0 });
  });

  test('counts only the real climb while the altitude converges', () => {
    const fixes = createHillWalk(1000, (elapsedS) => 600 + elapsedS / 5 - 60 * Math.exp(-elapsedS / 15));

    expect(getTotals(fixes).gainM).toBeCloseTo(200, -1);
  });

  test.each([600, 5400])('is 500 ± 10 m after a noisy climb of 500 m in %i s', (durationS) => {
    const noiseM = createNoise({ seed: 7, count: durationS + 1, deviationM: 2.3, correlation: 0.5 });
    const fixes = createFixes(0, durationS, (elapsedS) => ({
      northM: elapsedS,
      altitudeM: (500 * elapsedS) / durationS + noiseM[elapsedS]!,
    }));

    expect(Math.abs(getTotals(fixes).gainM - 500)).toBeLessThanOrEqual(10);
  });

  test('ignores altitude that drifts while standing still', () => {
    expect(getTotals(createFixes(0, 600, (elapsedS) => ({ altitudeM: elapsedS / 10 }))).gainM).toBe(0);
  });

  test('does not count the first altitude after fixes without one', () => {
    expect(getTotals([...createWalk(0, 59, { altitudeM: null }), ...createWalk(60, 300)]).gainM).toBe(0);
  });
});
