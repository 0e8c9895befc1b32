import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import { createFakePhone, GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { createLocationService } from './location-service';

const POINT = { lat: 64, lon: -19 };
const RECORDING = { notification: { title: 'Recording', body: '' }, priority: 2 };
const NAVIGATION = { notification: { title: 'Navigating', body: '' }, priority: 1 };

async function startService(permissions = {}) {
  const phone = createFakePhone({ permissions: { ...GRANTED_PERMISSIONS, ...permissions } });
  const location = createLocationService(phone.adapters);
  phone.defineLocationTask(location.receiveFixes);
  await location.restoreState();
  const getSettledState = () => yieldToEventLoop().then(phone.store.getState);
  return { phone, location, getSettledState };
}

test('shares one watch between subscribers', async () => {
  const { location, getSettledState } = await startService();
  location.subscribe({});
  location.subscribe({});
  expect((await getSettledState()).positionWatchCount).toBe(1);
});

test('turns the receiver off when the last subscriber leaves', async () => {
  const { location, getSettledState } = await startService();
  const unsubscribe = location.subscribe({ background: RECORDING });
  await getSettledState();

  unsubscribe();

  expect(await getSettledState()).toMatchObject({ positionWatchCount: 0, notification: null });
});

test('turns the receiver off in the background without a background subscriber', async () => {
  const { phone, location, getSettledState } = await startService();
  location.subscribe({});
  await getSettledState();

  phone.store.setState({ appState: 'background' });

  expect((await getSettledState()).positionWatchCount).toBe(0);
});

test('keeps delivering to one background subscriber when another leaves', async () => {
  const { phone, location, getSettledState } = await startService();
  const onFixes = jest.fn();
  location.subscribe({ background: RECORDING, onFixes });
  location.subscribe({ background: NAVIGATION })();
  await getSettledState();
  phone.store.setState({ appState: 'background' });
  await getSettledState();

  await phone.emitFix(POINT);

  expect(onFixes).toHaveBeenCalledWith([expect.objectContaining(POINT)]);
});

test('shows the notification of the highest priority', async () => {
  const { location, getSettledState } = await startService();
  location.subscribe({ background: RECORDING });
  location.subscribe({ background: NAVIGATION });
  expect((await getSettledState()).notification).toBe(RECORDING.notification);
});

test.each(['backgroundLocation', 'notifications'])(
  'does not start the task when %s is denied',
  async (name) => {
    const { location, getSettledState } = await startService({ [name]: 'denied' });
    location.subscribe({ background: RECORDING });
    expect(await getSettledState()).toMatchObject({ positionWatchCount: 1, notification: null });
  },
);

test('starts the watch when the permission is granted later', async () => {
  const { location, getSettledState } = await startService({ foregroundLocation: 'undetermined' });
  location.subscribe({});

  await location.requestPermission('foregroundLocation');

  expect((await getSettledState()).positionWatchCount).toBe(1);
});

test('starts the watch when a refresh finds the permission granted', async () => {
  const { phone, location, getSettledState } = await startService({ foregroundLocation: 'denied' });
  location.subscribe({});
  phone.store.setState({ permissions: GRANTED_PERMISSIONS });

  await location.refreshPermissions();

  expect((await getSettledState()).positionWatchCount).toBe(1);
});

test('does not replace the position with a late fix', async () => {
  const { location } = await startService();
  await location.receiveFixes([{ ...POINT, timeMs: 2000, altitudeM: null }]);
  await location.receiveFixes([{ ...POINT, timeMs: 1000, altitudeM: null }]);
  expect(location.store.getState().fix.timeMs).toBe(2000);
});

test('keeps updating the position after the clock is set back', async () => {
  const { phone, location, getSettledState } = await startService();
  location.subscribe({});
  await getSettledState();
  await phone.emitFix(POINT);

  phone.store.setState({ clockOffsetMs: -3_600_000 });
  await phone.emitFix({ lat: 65, lon: -18 });

  expect(location.store.getState().fix).toMatchObject({ lat: 65, lon: -18 });
});

test('stops a task that outlived its process and has no subscriber', async () => {
  const phone = createFakePhone({ permissions: GRANTED_PERMISSIONS });
  await phone.adapters.locationProvider.startBackgroundUpdates(NAVIGATION.notification);

  await createLocationService(phone.adapters).restoreState();

  expect(phone.store.getState().notification).toBeNull();
});
