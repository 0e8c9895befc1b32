import { cpSync } from 'node:fs';
import { interceptSql, launchRecorder } from '@/test/support/recorder-harness';
import { createFixes, createNoise, START_TIME_MS } from '@/test/support/synthetic-fixes';
import { createTestAdapters } from '@/test/support/test-adapters';
import { listSavedItems } from './saved-items';
import type { TrackTotals } from './track';
import { getTrackDetail, getTrackPoints } from './track-repository';

type App = Awaited<ReturnType<typeof launchRecorder>>;

const FIX_COUNT = 1700;
const RESTART_TIME_MS = START_TIME_MS + 86_400_000;

const noiseM = createNoise({ seed: 42, count: FIX_COUNT, deviationM: 3, correlation: 0.99 });
const fixes = createFixes(0, FIX_COUNT - 1, (elapsedS) => ({
  northM: elapsedS * 1.3,
  eastM: noiseM[elapsedS],
  altitudeM: 600 + 40 * Math.sin(elapsedS / 150),
}));

/** Covers single fixes, batches, a late batch, a pause and two compactions of the journal. */
const STEPS: ((app: App) => Promise<unknown>)[] = [
  (app) => app.recorder.startRecording(),
  ...fixes.slice(0, 12).map((fix) => (app: App) => app.emitFixes([fix])),
  (app) => app.emitFixes([fixes[600]!]),
  (app) => app.location.receiveFixes(fixes.slice(12, 600)),
  (app) => app.recorder.pauseRecording(),
  (app) => app.emitFixes([fixes[650]!]),
  (app) => app.recorder.resumeRecording(),
  (app) => app.location.receiveFixes(fixes.slice(650, 1300)),
  (app) => app.location.receiveFixes(fixes.slice(1300, FIX_COUNT - 1)),
  (app) => app.emitFixes(fixes.slice(-1)),
];

/** Saves the open track, if it has points, and reads the saved track back. */
async function recoverTrack(app: App) {
  if (app.recorder.store.getState().recording?.journal.filter) await app.recorder.saveRecording('Track');
  const [item] = await listSavedItems(app.userDatabase);
  if (!item) return null;
  const { distanceM, durationS, gainM, lossM, pointCount } = (await getTrackDetail(
    app.userDatabase,
    item.id,
  ))!;
  const points = await getTrackPoints(app.userDatabase, item.id, { startIndex: 0, limit: FIX_COUNT });
  return { totals: { distanceM, durationS, gainM, lossM, pointCount }, points };
}

test('a kill before any SQL statement loses no acknowledged point and leaves the totals right', async () => {
  const { adapters, rootDirectory } = createTestAdapters();
  const snapshots: { storage: typeof adapters; expected: TrackTotals | null }[] = [];
  let acknowledgedTotals: TrackTotals | null = null;

  function takeSnapshot(): void {
    const copy = createTestAdapters();
    // The Node driver locks with a directory, which stands for a lock that dies with its process.
    cpSync(rootDirectory, copy.rootDirectory, { recursive: true, filter: (path) => !path.endsWith('.lock') });
    snapshots.push({ storage: copy.adapters, expected: acknowledgedTotals });
  }

  const app = await launchRecorder({ storage: interceptSql(adapters, takeSnapshot) });
  for (const runStep of STEPS) {
    await runStep(app);
    acknowledgedTotals = app.getTotals().pointCount > 0 ? app.getTotals() : null;
  }
  await app.recorder.saveRecording('Track');
  takeSnapshot();

  expect(snapshots.length).toBeGreaterThan(100);
  for (const { storage, expected } of snapshots) {
    const recovered = await recoverTrack(await launchRecorder({ storage, timeMs: RESTART_TIME_MS }));
    expect(recovered?.totals ?? null).toEqual(expected);
    expect(recovered?.points.length).toBe(expected?.pointCount);
  }
});
