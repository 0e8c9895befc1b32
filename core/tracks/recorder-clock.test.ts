import { launchRecorder } from '@/test/support/recorder-harness';
import { createFixes, createWalk, START_TIME_MS } from '@/test/support/synthetic-fixes';
import { isSignalLost } from './recording-warnings';
import { listSavedItems } from './saved-items';

describe.each([300_000, 7_200_000, -7_200_000])('with a device clock error of %i ms', (clockErrorMs) => {
  /** Records 100 m in 80 s. */
  async function launchAndWalk() {
    const app = await launchRecorder({ clockErrorMs });
    await app.recorder.startRecording();
    await app.emitFixes(createWalk(0, 80));
    return app;
  }

  function createExpectedTotals(distanceM: number, durationS: number) {
    return { distanceM: expect.closeTo(distanceM, -1.5), durationS: expect.closeTo(durationS, -1) };
  }

  test('the track has its start', async () => {
    expect((await launchAndWalk()).getTotals()).toMatchObject(createExpectedTotals(100, 80));
  });

  test('the signal is not reported lost', async () => {
    const { recorder, clock } = await launchAndWalk();

    expect(isSignalLost(recorder.store.getState().recording!, clock.getTimeMs())).toBe(false);
  });

  test('a ride during a pause is not counted', async () => {
    const { recorder, emitFixes, getTotals } = await launchAndWalk();

    await recorder.pauseRecording();
    await emitFixes(createFixes(81, 130, (elapsedS) => ({ eastM: (elapsedS - 80) * 20 })));
    await recorder.resumeRecording();
    await emitFixes(createWalk(131, 211, { eastM: 1000 }));

    expect(getTotals()).toMatchObject(createExpectedTotals(200, 160));
  });

  test('the track continues after a kill', async () => {
    const storage = await launchAndWalk();

    const { emitFixes, getTotals } = await launchRecorder({
      storage,
      clockErrorMs,
      timeMs: START_TIME_MS + 200_000,
    });
    await emitFixes(createWalk(200, 280));

    expect(getTotals()).toMatchObject(createExpectedTotals(200, 160));
  });

  test('the saved track is dated by GPS', async () => {
    const { recorder, userDatabase } = await launchAndWalk();

    await recorder.saveRecording('Name');

    expect(await listSavedItems(userDatabase)).toMatchObject([{ timeMs: expect.closeTo(START_TIME_MS, -4) }]);
  });
});
