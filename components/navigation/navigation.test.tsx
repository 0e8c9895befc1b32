import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { pressButton } from '@/test/support/press-button';
import { renderPlanner, START } from '@/test/support/render-planner';
import { createHazard, createManeuver, createWaypoint } from '@/test/support/synthetic-route';

test('the turn banner gives the roundabout exit and the road', async () => {
  const roundabout = createManeuver('roundabout', 400, {
    exitNumber: 3,
    roadNumber: '249',
    roadName: 'Þórsmerkurvegur',
  });
  const { phone } = await renderPlanner(() => ({ maneuvers: [roundabout, createManeuver('arrive', 9000)] }));
  await pressButton('Navigate');
  await act(() => phone.emitFix(START));
  expect(screen.getByRole('banner')).toHaveTextContent(/400 m.*Roundabout, exit 3.*249.*Þórsmerkurvegur/);
});

test.each([
  { distanceM: 500, expected: /Road closed in 500 m.*Turn back/ },
  { distanceM: 0, expected: /This road is closed.*Head for an open road/ },
])('a closure $distanceM m ahead reads $expected', async ({ distanceM, expected }) => {
  const { phone } = await renderPlanner(() => ({ hazards: [createHazard('closed', distanceM)] }));
  await pressButton('Navigate');
  await act(() => phone.emitFix(START));
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test.each([
  { direction: 'away from', courseDeg: 270, expected: /Turn around/ },
  { direction: 'back to', courseDeg: 90, expected: /Off route/ },
])('driving $direction a missed U-turn reads $expected', async ({ courseDeg, expected }) => {
  const maneuvers = [createManeuver('uTurn', 0), createManeuver('arrive', 9000)];
  const { phone, services } = await renderPlanner(() => ({ maneuvers }));
  await pressButton('Navigate');
  const timeMs = services.clock.getTimeMs();
  await act(() => phone.emitFix({ ...START, timeMs }));
  const position = createWaypoint('Past the U-turn', -100);
  await act(() => phone.emitFix({ ...position, speedMs: 20, courseDeg, timeMs: timeMs + 5000 }));
  expect(screen.getByRole('banner')).toHaveTextContent(expected);
});

test('a ford warning has no distance without a signal', async () => {
  await renderPlanner(() => ({ hazards: [createHazard('ford', 500)] }));
  await pressButton('Navigate');
  expect(screen.getByRole('alert')).toHaveTextContent(/Ford ahead/);
});

test('the map follows the GPS course while the compass is 30° off', async () => {
  const { phone, map } = await renderPlanner();
  await pressButton('Navigate');
  await act(() => phone.emitFix({ ...START, speedMs: 20, courseDeg: 90 }));
  act(() => phone.store.setState({ headingDeg: 120 }));
  expect(map.cameraMoves.at(-1)).toMatchObject({ bearingDeg: 90 });
});

test('the map faces along the route while the vehicle stands still', async () => {
  const { phone, map } = await renderPlanner();
  await pressButton('Navigate');
  await act(() => phone.emitFix({ ...START, speedMs: 0 }));
  expect(map.cameraMoves.at(-1)).toMatchObject({ bearingDeg: 90 });
});

test('an outlier that guidance rejects does not move the camera', async () => {
  const { phone, map, services } = await renderPlanner();
  await pressButton('Navigate');
  const timeMs = services.clock.getTimeMs();
  await act(() => phone.emitFix({ ...START, timeMs }));
  await act(() => phone.emitFix({ ...createWaypoint('Outlier', 0, 5000), timeMs: timeMs + 1000 }));
  expect(map.cameraMoves.at(-1)).toMatchObject({ center: { lat: START.lat, lon: START.lon } });
});

test('the screen-lock notice leads to the permissions that keep guidance going', async () => {
  const { phone } = await renderPlanner(undefined, {
    ...GRANTED_PERMISSIONS,
    backgroundLocation: 'undetermined',
  });
  await pressButton('Navigate');
  await pressButton(/Guidance pauses while the screen is locked/);
  await pressButton('Continue');
  expect(phone.store.getState().notification?.title).toBe('Navigating');
});

test('the progress bar keeps its value after a re-route', async () => {
  const { phone, services, editPlan } = await renderPlanner();
  const waypoint = createWaypoint('Stóra-Mörk', 6000);
  await editPlan(() => void act(() => services.planner.editWaypoints({ type: 'addVia', waypoint })));
  await pressButton('Navigate');
  await act(() => phone.emitFix(createWaypoint('Halfway', 4500)));
  await pressButton('Skip');
  await screen.findByText('New route without that via point.');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

describe("Android's back button", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener');
  });
  afterEach(() => jest.restoreAllMocks());

  function pressBack() {
    const [, handleBack] = jest.mocked(BackHandler.addEventListener).mock.lastCall!;
    act(() => void handleBack());
  }

  test('asks before it ends navigation', async () => {
    await renderPlanner();
    await pressButton('Navigate');
    pressBack();
    expect(screen.getByText('End navigation?')).toBeOnTheScreen();
  });

  test('leaves the low-power view', async () => {
    await renderPlanner();
    await pressButton('Navigate');
    await pressButton('Low-power view');
    pressBack();
    expect(screen.getByRole('button', { name: 'Low-power view' })).toBeOnTheScreen();
  });
});
