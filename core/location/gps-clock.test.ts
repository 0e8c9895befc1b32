import { createFakePhone } from '@/dev/fakes/fake-phone';
import { createFixAt, START_TIME_MS } from '@/test/support/synthetic-fixes';
import { createGpsClock } from './gps-clock';
import { createLocationService } from './location-service';

/** Delivers each fix at the corresponding time of the device's clock, and returns the correction. */
async function measureCorrectionS(fixTimesS: number[], deviceTimesS: number[]) {
  let deviceTimeMs = 0;
  const location = createLocationService(createFakePhone().adapters);
  const clock = createGpsClock({ getTimeMs: () => deviceTimeMs }, location);
  for (const [index, fixTimeS] of fixTimesS.entries()) {
    deviceTimeMs = START_TIME_MS + deviceTimesS[index]! * 1000;
    await location.receiveFixes([createFixAt(fixTimeS)]);
  }
  return (clock.getTimeMs() - deviceTimeMs) / 1000;
}

test.each([
  ['ahead', [0, 1], [3600, 3601], -3600],
  ['behind', [300, 301], [0, 1], 300],
  ['set right again', [0, 1, 2, 3], [3600, 3601, 2, 3], 0],
])(
  'follows live fixes when the device clock is %s',
  async (_description, fixTimesS, deviceTimesS, expected) => {
    expect(await measureCorrectionS(fixTimesS, deviceTimesS)).toBe(expected);
  },
);

test.each([
  ['a cached fix', [0], [1200]],
  ['a burst of buffered fixes', [0, 1, 2, 3], [600, 600.1, 600.2, 600.3]],
  ['batches that are equally late', [0, 30, 60], [60, 90, 120]],
  ['two seconds of latency', [0, 1, 2], [2, 3, 4]],
  ['one fix with a wrong date', [0, 86_400], [0, 1]],
])('is not changed by %s', async (_description, fixTimesS, deviceTimesS) => {
  expect(await measureCorrectionS(fixTimesS, deviceTimesS)).toBe(0);
});
