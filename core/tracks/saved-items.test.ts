import { getPlan, savePlan } from '@/core/plans/plan-repository';
import { PLAN_DRAFT } from '@/test/support/plan-fixture';
import { launchRecorder } from '@/test/support/recorder-harness';
import { createFixes, createWalk } from '@/test/support/synthetic-fixes';
import {
  deleteSavedItem,
  exportSavedItem,
  getSavedItemLine,
  listSavedItems,
  renameSavedItem,
} from './saved-items';
import { getTrackDetail } from './track-repository';

async function launchWithSelectedTrack() {
  const app = await launchRecorder();
  await app.saveTrack('Bláhnjúkur', createWalk(0, 200));
  const [item] = await listSavedItems(app.userDatabase);
  await app.lineSelection.selectLine(await getSavedItemLine(app.userDatabase, item!));
  return { app, item: item! };
}

test('lists tracks and plans together, newest first, without the open track', async () => {
  const app = await launchRecorder();
  await app.saveTrack('First', createWalk(0, 60));
  await savePlan(app, { ...PLAN_DRAFT, name: 'Second' });
  await app.saveTrack('Third', createWalk(100, 160));
  await app.recorder.startRecording();

  expect((await listSavedItems(app.userDatabase)).map(({ name }) => name)).toEqual([
    'Third',
    'Second',
    'First',
  ]);
});

test('reads a plan back as it was saved', async () => {
  const app = await launchRecorder();
  const plan = await savePlan(app, PLAN_DRAFT);

  expect(await getPlan(app.userDatabase, plan.id)).toEqual(plan);
});

test('gives a track a profile that follows its altitudes', async () => {
  const app = await launchRecorder();
  const { id } = await app.saveTrack(
    'Climb',
    createFixes(0, 2000, (elapsedS) => ({ northM: elapsedS, altitudeM: 100 + elapsedS / 10 })),
  );

  const { elevationsM } = (await getTrackDetail(app.userDatabase, id))!.profile!;

  expect([elevationsM[0], elevationsM.at(-1)]).toEqual([expect.closeTo(100, -1), expect.closeTo(300, -1)]);
});

test('gives a track without altitudes no profile', async () => {
  const app = await launchRecorder();
  const { id } = await app.saveTrack('Level', createWalk(0, 60, { altitudeM: null }));

  expect((await getTrackDetail(app.userDatabase, id))!.profile).toBeNull();
});

test('renames in the list and on the map, keeping SQL in the name as text', async () => {
  const { app, item } = await launchWithSelectedTrack();
  const name = `Jón's "ferð"; DROP TABLE tracks`;

  await renameSavedItem(app, item, name);

  expect(await listSavedItems(app.userDatabase)).toMatchObject([{ name }]);
  expect(app.lineSelection.store.getState().line?.name).toBe(name);
});

describe('deleting a track', () => {
  test('deletes its points and no others', async () => {
    const { app, item } = await launchWithSelectedTrack();
    const other = await app.saveTrack('Other', createWalk(300, 360));

    await deleteSavedItem(app, item);

    const { pointCount } = (await getTrackDetail(app.userDatabase, other.id))!;
    expect(await app.userDatabase.queryRows('SELECT lat FROM track_points')).toHaveLength(pointCount);
  });

  test('deletes its exported copy', async () => {
    const { app, item } = await launchWithSelectedTrack();
    const { path } = await exportSavedItem(app, item);

    await deleteSavedItem(app, item);

    expect(await app.fileSystem.getFileSize(path)).toBeNull();
  });

  test('removes it from the map, also after a restart', async () => {
    const { app, item } = await launchWithSelectedTrack();

    await deleteSavedItem(app, item);

    expect((await launchRecorder({ storage: app })).lineSelection.store.getState().line).toBeNull();
  });
});
