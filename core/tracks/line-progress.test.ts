import type { RawFix } from '@/core/adapters';
import type { Coordinate } from '@/core/geo/lat-lon';
import { createFixAt, createFixes, createWalk, offsetOrigin } from '@/test/support/synthetic-fixes';
import { advanceLineProgress, indexLine, type LineProgress } from './line-progress';

const STRAIGHT_LINE = Array.from({ length: 201 }, (_, index) => offsetOrigin(0, index * 10));

function followFixes(segments: Coordinate[][], fixes: RawFix[]) {
  const line = indexLine(segments);
  const progress = fixes.reduce<LineProgress | null>(
    (previous, fix) => advanceLineProgress(line, previous, fix),
    null,
  );
  return (
    progress && { isReversed: progress.isReversed, remainingM: Math.round(progress.remainingM / 10) * 10 }
  );
}

test('counts down to the end when walking forwards', () => {
  expect(followFixes([STRAIGHT_LINE], createWalk(0, 1200))).toEqual({ isReversed: false, remainingM: 500 });
});

test('counts down to the start after turning around', () => {
  const fixes = createFixes(0, 700, (elapsedS) => ({ northM: 600 - Math.abs(600 - elapsedS) }));

  expect(followFixes([STRAIGHT_LINE], fixes)).toEqual({ isReversed: true, remainingM: 500 });
});

test('keeps the direction through a few steps back', () => {
  const fixes = [...createWalk(0, 400), createFixAt(401, { northM: 490 })];

  expect(followFixes([STRAIGHT_LINE], fixes)?.isReversed).toBe(false);
});

test('takes the first direction from the GPS course', () => {
  const fix = createFixAt(0, { northM: 300, speedMs: 1.3, courseDeg: 175 });

  expect(followFixes([STRAIGHT_LINE], [fix])).toEqual({ isReversed: true, remainingM: 300 });
});

test('has no progress 200 m from the line', () => {
  expect(followFixes([STRAIGHT_LINE], [createFixAt(0, { eastM: 200, northM: 500 })])).toBeNull();
});

test('has no progress in the gap between two segments', () => {
  const segments = [STRAIGHT_LINE.slice(0, 20), STRAIGHT_LINE.slice(150)];

  expect(followFixes(segments, [createFixAt(0, { northM: 800 })])).toBeNull();
});

describe('on a line that returns the way it came', () => {
  const outAndBack = [offsetOrigin(0, 0), offsetOrigin(0, 1000), offsetOrigin(4, 0)];

  function walkOutAndBack(durationS: number) {
    return followFixes(
      [outAndBack],
      createFixes(0, durationS, (elapsedS) => ({ eastM: 3, northM: 1000 - Math.abs(1000 - elapsedS) })),
    );
  }

  test('includes the way back while walking out', () => {
    expect(walkOutAndBack(400)?.remainingM).toBe(1600);
  });

  test('counts only the rest while walking back', () => {
    expect(walkOutAndBack(1600)?.remainingM).toBe(400);
  });
});
