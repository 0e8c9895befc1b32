import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { savePlan } from '@/core/plans/plan-repository';
import { USER_DATABASE_FILE_NAME } from '@/core/user-database/user-database';
import { DEFAULT_PHONE_INPUTS, GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { STRINGS } from '@/locales';
import { openTab } from '@/test/support/open-tab';
import { createEnvironmentWithMap } from '@/test/support/placeholder-map';
import { PLAN_DRAFT } from '@/test/support/plan-fixture';
import { pressButton } from '@/test/support/press-button';
import { renderApp } from '@/test/support/render-app';

const POSITION = { lat: 63.99, lon: -19.06 };

async function renderRecording() {
  const app = await renderApp({
    environment: await createEnvironmentWithMap({ permissions: GRANTED_PERMISSIONS }),
  });
  await pressButton('Record');
  await screen.findByText('Waiting for GPS');
  await act(() => app.phone.emitFix(POSITION));
  return app;
}

async function renderPlanDetail() {
  const profile = { distanceM: PLAN_DRAFT.distanceM, elevationsM: [40, 120, 250], ascentM: 210, descentM: 0 };
  const app = await renderApp({
    environment: await createEnvironmentWithMap({ permissions: GRANTED_PERMISSIONS }),
    prepareServices: async (services) => void (await savePlan(services, { ...PLAN_DRAFT, profile })),
  });
  await openTab('Tracks');
  fireEvent.press(await screen.findByText(PLAN_DRAFT.name));
  return app;
}

test('explains background location before any system prompt', async () => {
  const { phone } = await renderApp({ environment: await createEnvironmentWithMap({}) });

  await pressButton('Record');

  expect(await screen.findByText(/uses your location in the background/)).toBeOnTheScreen();
  expect(phone.store.getState().permissions).toEqual(DEFAULT_PHONE_INPUTS.permissions);
});

test('does not record when location is refused', async () => {
  const { services } = await renderApp({
    environment: await createEnvironmentWithMap({ promptResponse: 'denied' }),
  });

  await pressButton('Record');
  await pressButton('Continue');

  expect(await screen.findByText('Location off — enable in settings')).toBeOnTheScreen();
  expect(services.recorder.store.getState().recording).toBeNull();
});

test('does not record with approximate location only', async () => {
  const permissions = { ...GRANTED_PERMISSIONS, foregroundLocation: 'approximate' } as const;
  const { services } = await renderApp({ environment: await createEnvironmentWithMap({ permissions }) });

  await pressButton('Record');

  expect(await screen.findByText('Precise location off — enable in settings')).toBeOnTheScreen();
  expect(services.recorder.store.getState().recording).toBeNull();
});

test('follows the position once recording starts', async () => {
  const { services } = await renderRecording();

  expect(services.mapController.store.getState().followMode).toBe('follow');
});

test('keeps a heading-up map when recording starts', async () => {
  const { services } = await renderApp({
    environment: await createEnvironmentWithMap({ permissions: GRANTED_PERMISSIONS }),
  });
  act(() => services.mapController.setFollowMode('headingUp'));

  await pressButton('Record');
  await screen.findByRole('button', { name: 'Stop' });

  expect(services.mapController.store.getState().followMode).toBe('headingUp');
});

test('says why it does not record in the background without notifications', async () => {
  const permissions = { ...GRANTED_PERMISSIONS, notifications: 'denied' } as const;
  await renderApp({ environment: await createEnvironmentWithMap({ permissions }) });

  await pressButton('Record');
  await pressButton(/Recording only with the screen on/);

  expect(
    await screen.findByText(/does not record in the background without a notification/),
  ).toBeOnTheScreen();
});

test('warns on unlock after two minutes without a fix', async () => {
  const { phone } = await renderRecording();

  await act(async () => phone.store.setState({ appState: 'background', clockOffsetMs: 120_000 }));
  await act(async () => phone.store.setState({ appState: 'active' }));

  expect(await screen.findAllByText(/No usable GPS signal/)).not.toHaveLength(0);
});

test('shows that it waits for GPS while the signal is lost', async () => {
  const { phone } = await renderRecording();

  await act(async () => phone.store.setState({ appState: 'background', clockOffsetMs: 120_000 }));
  await act(async () => phone.store.setState({ appState: 'active' }));

  expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
});

test('continues recording when Stop is cancelled', async () => {
  await renderRecording();

  await pressButton('Stop');
  await pressButton('Cancel');

  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});

test('keeps the typed name when a discard is cancelled', async () => {
  await renderRecording();
  await pressButton('Stop');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Bláhnjúkur');

  await pressButton('Discard track');
  await pressButton('Cancel');

  expect(await screen.findByDisplayValue('Bláhnjúkur')).toBeOnTheScreen();
});

test('says that an unreadable database has been kept', async () => {
  const environment = await createEnvironmentWithMap({ permissions: GRANTED_PERMISSIONS });
  writeFileSync(join(environment.rootDirectory, USER_DATABASE_FILE_NAME), 'not a database '.repeat(500));
  await renderApp({ environment });

  await openTab('Tracks');

  expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();
});

test('lets a screen reader move the marker along the map preview', async () => {
  const { map } = await renderPlanDetail();
  const chart = await screen.findByRole('slider', { name: 'Elevation profile' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: /^40\sm at 1\.4\skm$/ });
  expect(map.getProps().overlays.at(-1)!.data.features.at(-1)!.geometry).toEqual({
    type: 'Point',
    coordinates: [expect.closeTo(-19.969, 3), expect.closeTo(63.622, 3)],
  });
});

test('reopens a plan in the planner', async () => {
  await renderPlanDetail();

  await pressButton(/Open in planner/);
  // The placeholder map has no routing graph.
  await screen.findByText(STRINGS.en.planner.problems.failed);

  expect(await screen.findByRole('button', { name: 'Destination: Básar' })).toBeOnTheScreen();
});
