import { execFileSync, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { RawFix } from '@/core/adapters';
import { getTrackDetail } from '@/core/tracks/track-repository';
import { REFERENCE_DATA_DIRECTORY } from '@/dev/paths';
import { PLAN_DRAFT } from '@/test/support/plan-fixture';
import { launchRecorder } from '@/test/support/recorder-harness';
import { readRecordedFixes } from '@/test/support/recorded-tracks';
import { createWalk } from '@/test/support/synthetic-fixes';
import { exportPlan, exportTrack } from './gpx-export';

const NAME = 'Þórsmörk & <Básar>';
const ICELANDIC_PHONE = { phone: { languageCode: 'is' } };

function validateSchema(filePath: string) {
  const schemaPath = `${REFERENCE_DATA_DIRECTORY}/tracks/gpx-1.1.xsd`;
  const { status, stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, filePath], {
    encoding: 'utf8',
  });
  return status === 0 ? 'valid' : stderr;
}

function countWithGpsbabel(filePath: string, dataType: 'tracks' | 'routes' | 'waypoints'): number {
  const flag = { tracks: '-t', routes: '-r', waypoints: '-w' }[dataType];
  const csv = execFileSync('gpsbabel', [flag, '-i', 'gpx', '-f', filePath, '-o', 'unicsv', '-F', '-'], {
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  return csv.trim().split('\n').length - 1;
}

describe.each<[string, () => RawFix[]]>([
  ['a walk without altitudes', () => createWalk(0, 600, { altitudeM: null })],
  ['a recorded run', () => readRecordedFixes('run-hengill')],
  ['a recorded drive with gaps', () => readRecordedFixes('drive-akureyri-reykjavik')],
])('the export of %s', (_description, readFixes) => {
  let filePath: string;
  let pointCount: number;

  beforeAll(async () => {
    const app = await launchRecorder(ICELANDIC_PHONE);
    const track = await app.saveTrack(NAME, readFixes());
    filePath = fileURLToPath(app.fileSystem.getUri((await exportTrack(app, track)).path));
    ({ pointCount } = (await getTrackDetail(app.userDatabase, track.id))!);
  });

  test('is valid GPX 1.1', () => expect(validateSchema(filePath)).toBe('valid'));

  test('has the same point count in GPSBabel', () =>
    expect(countWithGpsbabel(filePath, 'tracks')).toBe(pointCount));
});

describe('the export of a plan', () => {
  let filePath: string;

  beforeAll(async () => {
    const app = await launchRecorder(ICELANDIC_PHONE);
    filePath = fileURLToPath(
      app.fileSystem.getUri((await exportPlan(app, { ...PLAN_DRAFT, name: NAME })).path),
    );
  });

  test('is valid GPX 1.1', () => expect(validateSchema(filePath)).toBe('valid'));

  test('has the same point count in GPSBabel', () =>
    expect(countWithGpsbabel(filePath, 'routes')).toBe(PLAN_DRAFT.geometry.length));

  test('has its ford as a waypoint in GPSBabel', () =>
    expect(countWithGpsbabel(filePath, 'waypoints')).toBe(1));
});
