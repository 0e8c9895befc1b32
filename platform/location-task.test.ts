import '@/test/native-mocks/phone-modules';
import { defineTask } from 'expo-task-manager';
import { createServices } from '@/core/services';
import { defineLocationTask } from './location-task';
import { createPhoneAdapters } from './phone-adapters';

/** Starts the app as the system does for a background task: services only, and no React. */
function startHeadlessProcess() {
  const services = createServices(createPhoneAdapters());
  defineLocationTask(services);
  return { services, runTask: defineTask.mock.lastCall[1] };
}

test('appends fixes to the open track in a process that the system has just restarted', async () => {
  const firstProcess = startHeadlessProcess();
  await firstProcess.services.restored;
  await firstProcess.services.recorder.startRecording();
  const locations = [64, 64.0001, 64.0002].map((latitude, index) => ({
    timestamp: Date.now() + index * 1000,
    coords: {
      latitude,
      longitude: -19,
      accuracy: 4,
      altitude: 600,
      altitudeAccuracy: 6,
      speed: 11,
      heading: 1,
    },
  }));

  const { services, runTask } = startHeadlessProcess();
  await runTask({ data: { locations }, error: null });

  const rows = await services.userDatabase.queryRows('SELECT lat FROM journal_fixes ORDER BY lat');
  expect(rows.map(({ lat }) => lat)).toEqual([64, 64.0001, 64.0002]);
});

test('accepts an error event, which has no data', async () => {
  const { runTask } = startHeadlessProcess();
  await expect(
    runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } }),
  ).resolves.toBeUndefined();
});
