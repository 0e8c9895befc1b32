import { getGeoidHeightM } from '@/core/location/geoid';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { STRINGS } from '@/locales';
import { interceptSql, launchRecorder } from '@/test/support/recorder-harness';
import { createWalk, START_TIME_MS } from '@/test/support/synthetic-fixes';
import { createTestAdapters } from '@/test/support/test-adapters';
import { getBackgroundLimitation } from './recording-warnings';
import { listSavedItems } from './saved-items';

async function launchAndRecord(options?: Parameters<typeof launchRecorder>[0]) {
  const app = await launchRecorder(options);
  await app.recorder.startRecording();
  await app.emitFixes(createWalk(0, 20));
  return app;
}

describe('the notification', () => {
  test('shows while recording, in the language of the app', async () => {
    const { phone, settings, flushPromises } = await launchAndRecord();

    await settings.updateSettings({ language: 'is' });
    await flushPromises();

    expect(phone.store.getState().notification).toEqual(STRINGS.is.tracks.recording.notification);
  });

  test.each(['pauseRecording', 'saveRecording', 'discardRecording'] as const)(
    'is removed by %s',
    async (method) => {
      const { phone, recorder, flushPromises } = await launchAndRecord();

      await recorder[method]('Name');
      await flushPromises();

      expect(phone.store.getState().notification).toBeNull();
    },
  );
});

test('adds no gain when the altitude datum changes with the screen', async () => {
  const { emitFixes, getTotals } = await launchAndRecord();
  const backgroundFixes = createWalk(150, 190).map((fix) => ({
    ...fix,
    altitudeM: fix.altitudeM! + getGeoidHeightM(fix)!,
    altitudeDatum: 'ellipsoid' as const,
  }));

  await emitFixes([...createWalk(21, 149), ...backgroundFixes, ...createWalk(191, 220)]);

  expect(getTotals()).toMatchObject({ gainM: 0, lossM: 0 });
});

describe.each(['backgroundLocation', 'notifications'] as const)('without the %s permission', (name) => {
  const options = { phone: { permissions: { ...GRANTED_PERMISSIONS, [name]: 'denied' } } };

  test('names the missing permission', async () => {
    const { recorder, location } = await launchAndRecord(options);

    expect(getBackgroundLimitation(recorder.store.getState().recording!, location.store.getState(), 0)).toBe(
      name,
    );
  });

  test('keeps the screen on', async () => {
    const { phone } = await launchAndRecord(options);

    expect(phone.store.getState().wakeLockCount).toBe(1);
  });

  test('records only while the screen is on', async () => {
    const { phone, emitFixes, getTotals } = await launchAndRecord(options);

    phone.store.setState({ appState: 'background' });
    await emitFixes(createWalk(21, 300));
    phone.store.setState({ appState: 'active' });
    await emitFixes(createWalk(301, 320));

    expect(getTotals()).toMatchObject({ durationS: 40, distanceM: expect.closeTo(45, -1.3) });
  });
});

describe('on a full disk', () => {
  async function launchAndFillDisk() {
    const disk = { isFull: false };
    const storage = interceptSql(createTestAdapters().adapters, (statement) => {
      if (disk.isFull && statement === 'COMMIT') throw new Error('database or disk is full');
    });
    const app = await launchAndRecord({ storage });
    disk.isFull = true;
    await app.emitFixes(createWalk(21, 60));
    return { ...app, disk };
  }

  test('reports the failure', async () => {
    const { recorder } = await launchAndFillDisk();

    expect(recorder.store.getState().hasWriteFailed).toBe(true);
  });

  test('vibrates once', async () => {
    const { phone } = await launchAndFillDisk();

    expect(phone.store.getState().haptics).toEqual(['warning']);
  });

  test('writes the backlog when there is space again', async () => {
    const app = await launchAndFillDisk();
    await app.location.receiveFixes(createWalk(61, 1500));

    app.disk.isFull = false;
    await app.emitFixes(createWalk(1501, 1502));

    expect(app.recorder.store.getState().hasWriteFailed).toBe(false);
    expect((await launchRecorder({ storage: app })).getTotals()).toEqual(app.getTotals());
  });

  test('keeps the track open when saving fails', async () => {
    const { recorder, getTotals } = await launchAndFillDisk();
    const expected = getTotals();

    await expect(recorder.saveRecording('Name')).rejects.toThrow('disk is full');

    expect(getTotals()).toEqual(expected);
  });
});

test('vibrates once when only inaccurate fixes arrive with the screen off', async () => {
  const { phone, emitFixes } = await launchAndRecord();
  phone.store.setState({ appState: 'background' });

  await emitFixes(createWalk(21, 140, { accuracyM: 300 }));

  expect(phone.store.getState().haptics).toEqual(['warning']);
});

test('restores a paused track as paused', async () => {
  const app = await launchAndRecord();
  await app.recorder.pauseRecording();

  const restarted = await launchRecorder({ storage: app, timeMs: START_TIME_MS + 3_600_000 });

  expect(restarted.recorder.store.getState().recording?.status).toBe('paused');
  expect(restarted.getTotals()).toEqual(app.getTotals());
});

test('opens one track when Record is pressed twice', async () => {
  const { recorder, userDatabase } = await launchRecorder();

  await Promise.all([recorder.startRecording(), recorder.startRecording()]);

  expect(await userDatabase.queryRows('SELECT id FROM tracks')).toHaveLength(1);
});

test('leaves no position behind after a discard', async () => {
  const { recorder, location, userDatabase } = await launchAndRecord();
  await location.receiveFixes(createWalk(21, 1500));

  await recorder.discardRecording();

  expect(
    await userDatabase.queryRows('SELECT lat FROM track_points UNION ALL SELECT lat FROM journal_fixes'),
  ).toEqual([]);
});

test('refuses to save a track without points', async () => {
  const { recorder, userDatabase } = await launchRecorder();
  await recorder.startRecording();

  await expect(recorder.saveRecording('Name')).rejects.toThrow('at least 1 point');
  expect(await listSavedItems(userDatabase)).toEqual([]);
});
