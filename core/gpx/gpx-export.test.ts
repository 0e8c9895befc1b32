import { XMLParser } from 'fast-xml-parser';
import type { FileSystem, ShareRequest } from '@/core/adapters';
import { getTrackDetail } from '@/core/tracks/track-repository';
import { PLAN_DRAFT } from '@/test/support/plan-fixture';
import { launchRecorder } from '@/test/support/recorder-harness';
import { createFixAt, createWalk } from '@/test/support/synthetic-fixes';
import { exportPlan, exportTrack } from './gpx-export';
import { createGpxFileName } from './gpx-file-name';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => ['trkseg', 'trkpt', 'rtept', 'wpt'].includes(name),
});

async function readGpx({ fileSystem }: { fileSystem: FileSystem }, { path }: ShareRequest) {
  return parser.parse(new TextDecoder().decode(await fileSystem.readFile(path)), true).gpx;
}

describe('a track', () => {
  test('has every point, across several pages', async () => {
    const app = await launchRecorder();
    const track = await app.saveTrack('Long', createWalk(0, 12_000));

    const { trk } = await readGpx(app, await exportTrack(app, track));

    const { pointCount } = (await getTrackDetail(app.userDatabase, track.id))!;
    expect(pointCount).toBeGreaterThan(2000);
    expect(trk.trkseg[0].trkpt).toHaveLength(pointCount);
  });

  test('has a trkseg on each side of a pause', async () => {
    const app = await launchRecorder();
    await app.recorder.startRecording();
    await app.emitFixes(createWalk(0, 20));
    await app.recorder.pauseRecording();
    await app.recorder.resumeRecording();
    await app.emitFixes(createWalk(21, 40));
    const id = await app.recorder.saveRecording('Paused');

    expect((await readGpx(app, await exportTrack(app, { id, name: 'Paused' }))).trk.trkseg).toHaveLength(2);
  });

  test.each([
    [612.34, { ele: '612.3' }],
    [null, {}],
  ])('writes a point of altitude %s with decimal points in Icelandic', async (altitudeM, expected) => {
    const app = await launchRecorder({ phone: { languageCode: 'is' } });
    const track = await app.saveTrack('Point', [createFixAt(0, { altitudeM })]);

    const { trk } = await readGpx(app, await exportTrack(app, track));

    expect(trk.trkseg[0].trkpt).toEqual([
      { lat: '63.990000', lon: '-19.060000', time: '2027-07-20T09:00:00.000Z', ...expected },
    ]);
  });

  test.each([
    ['Þórsmörk & <Básar>', 'Þórsmörk & <Básar>'],
    ['</name>]]> &amp; 🏔', '</name>]]> &amp; 🏔'],
    ['Hekla\u0007\uD83C', 'Hekla'],
  ])('keeps the name %j as text', async (name, expected) => {
    const app = await launchRecorder();
    const track = await app.saveTrack(name, createWalk(0, 20));

    expect((await readGpx(app, await exportTrack(app, track))).trk.name).toBe(expected);
  });
});

describe('a plan', () => {
  test('has one rtept for each vertex', async () => {
    const app = await launchRecorder();

    expect((await readGpx(app, await exportPlan(app, PLAN_DRAFT))).rte.rtept).toHaveLength(3);
  });

  test('has its fords as waypoints', async () => {
    const app = await launchRecorder();

    expect((await readGpx(app, await exportPlan(app, PLAN_DRAFT))).wpt).toEqual([
      { lat: '63.680000', lon: '-19.750000', name: 'Ford: Steinsholtsá', type: 'ford' },
    ]);
  });

  test('says that it was made on the sample map', async () => {
    const app = await launchRecorder();

    const { rte } = await readGpx(app, await exportPlan(app, { ...PLAN_DRAFT, isSample: true }));

    expect(rte.desc).toContain('Sample map, not for navigation');
  });
});

test('replaces a longer export of the same name', async () => {
  const app = await launchRecorder();
  await exportTrack(app, await app.saveTrack(PLAN_DRAFT.name, createWalk(0, 600)));

  const { path } = await exportPlan(app, PLAN_DRAFT);

  expect(new TextDecoder().decode(await app.fileSystem.readFile(path))).not.toContain('trkpt');
});

test('leaves no partial file after a failed write', async () => {
  const app = await launchRecorder();
  const fileSystem: FileSystem = {
    ...app.fileSystem,
    openFile: async (path) => ({
      ...(await app.fileSystem.openFile(path)),
      write: () => Promise.reject(new Error('ENOSPC')),
    }),
  };

  await expect(exportPlan({ ...app, fileSystem }, PLAN_DRAFT)).rejects.toThrow('ENOSPC');
  expect(await fileSystem.listDirectory('exports')).toEqual([]);
});

test.each([
  ['Þórsmörk & <Básar>', 'Þórsmörk & Básar.gpx'],
  ['../../user.db', 'user.db.gpx'],
  ['Dagur 1/3: 100% #gaman?', 'Dagur 1 3 100 gaman.gpx'],
  ['...', 'Varða.gpx'],
  ['🏔'.repeat(100), `${'🏔'.repeat(60)}.gpx`],
])('makes a safe file name (case %#)', (name, expected) => {
  expect(createGpxFileName(name)).toBe(expected);
});
