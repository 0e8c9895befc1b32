import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getPlan } from '@/core/plans/plan-repository';
import { listSavedItems } from '@/core/tracks/saved-items';
import { getTrackDetail } from '@/core/tracks/track-repository';
import { launchRecorder } from '@/test/support/recorder-harness';
import { createTestAdapters } from '@/test/support/test-adapters';
import { MIGRATIONS } from './migrations';
import { createUserDatabase, USER_DATABASE_FILE_NAME } from './user-database';

const NOTES_MIGRATION = 'CREATE TABLE notes (text TEXT)';

function createStorage() {
  const { adapters, rootDirectory } = createTestAdapters();
  return { ...adapters, databasePath: join(rootDirectory, USER_DATABASE_FILE_NAME) };
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('the fixture of version %i', (version) => {
  async function openFixture() {
    const storage = createStorage();
    copyFileSync(join(__dirname, `fixtures/version-${version}.db`), storage.databasePath);
    const app = await launchRecorder({ storage });
    const [plan, track] = await listSavedItems(app.userDatabase);
    return { ...app, planId: plan!.id, trackId: track!.id };
  }

  test('keeps its saved track', async () => {
    const { userDatabase, trackId } = await openFixture();

    expect(await getTrackDetail(userDatabase, trackId)).toMatchObject({
      name: 'Þórsmörk',
      durationS: 80,
      distanceM: expect.closeTo(100, -1),
    });
  });

  test('keeps its plan', async () => {
    const { userDatabase, planId } = await openFixture();

    expect(await getPlan(userDatabase, planId)).toMatchObject({
      vehicle: '4x4',
      allowFRoads: true,
      hazards: [{ type: 'ford', name: 'Steinsholtsá' }],
    });
  });

  test('keeps its open recording', async () => {
    const { getTotals } = await openFixture();

    expect(getTotals().distanceM).toBeCloseTo(1500, -2);
  });
});

test('rolls back the whole of a migration that fails', async () => {
  const storage = createStorage();
  const failingMigration = 'DROP TABLE notes; SELECT * FROM missing_table';
  await expect(
    createUserDatabase(storage, [NOTES_MIGRATION, failingMigration]).queryRows('SELECT 1'),
  ).rejects.toThrow('missing_table');

  const database = createUserDatabase(storage, [NOTES_MIGRATION]);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
});

test('leaves an unreadable file as it is', async () => {
  const storage = createStorage();
  const content = 'not a database '.repeat(500);
  writeFileSync(storage.databasePath, content);

  await expect(listSavedItems(createUserDatabase(storage))).rejects.toMatchObject({ reason: 'unreadable' });
  expect(readFileSync(storage.databasePath, 'utf8')).toBe(content);
});

test('leaves the database of a newer version as it is', async () => {
  const storage = createStorage();
  await createUserDatabase(storage, [...MIGRATIONS, NOTES_MIGRATION]).queryRows('SELECT 1');
  const expected = readFileSync(storage.databasePath);

  await expect(listSavedItems(createUserDatabase(storage))).rejects.toMatchObject({ reason: 'newerVersion' });
  expect(readFileSync(storage.databasePath).equals(expected)).toBe(true);
});

test('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = createUserDatabase(createStorage(), [NOTES_MIGRATION]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(`INSERT INTO notes VALUES ('rolled back')`);
      throw new Error('Aborted by the test');
    }),
    database.runStatement(`INSERT INTO notes VALUES ('committed')`),
  ]);

  expect(await database.queryRows('SELECT text FROM notes')).toEqual([{ text: 'committed' }]);
});
