import { launchRecorder } from '@/test/support/recorder-harness';
import { readRecordedFixes } from '@/test/support/recorded-tracks';
import { getTrackDetail } from './track-repository';

// Each distance is the plain haversine sum of the recording's points.
test.each([
  { name: 'drive-akureyri-reykjavik', distanceM: 380_100 },
  { name: 'run-hengill', distanceM: 24_500 },
  { name: 'run-eldslodin', distanceM: 9_900 },
])('records $name within 3 percent of its distance', async ({ name, distanceM }) => {
  const app = await launchRecorder();
  const { id } = await app.saveTrack(name, readRecordedFixes(name));

  const track = await getTrackDetail(app.userDatabase, id);

  expect(Math.abs(track!.distanceM / distanceM - 1)).toBeLessThan(0.03);
});
