import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { createEnvironmentWithMap } from '@/test/support/placeholder-map';
import { renderApp } from '@/test/support/render-app';
import {
  createLine,
  createRoute,
  createWaypoint,
  UNRESTRICTED_OPTIONS,
} from '@/test/support/synthetic-route';

type App = Awaited<ReturnType<typeof renderApp>>;

const SPEED_MS = 20;
const LINE = createLine([0, 0], [900, 0]);
const PLANNED_ROUTE = {
  route: createRoute([LINE]),
  waypoints: [createWaypoint('Start', 0), createWaypoint('Hut', 900)],
  options: UNRESTRICTED_OPTIONS,
};

async function renderMap() {
  const app = await renderApp({
    environment: await createEnvironmentWithMap({ permissions: GRANTED_PERMISSIONS }),
  });
  await waitFor(() => expect(app.phone.store.getState().positionWatchCount).toBe(1));
  return app;
}

async function driveTo({ phone }: App, eastM: number) {
  const { lat, lon } = createWaypoint('', eastM);
  phone.store.setState({ clockOffsetMs: (1000 * eastM) / SPEED_MS });
  await act(() => phone.emitFix({ lat, lon, speedMs: SPEED_MS, courseDeg: 90 }));
}

async function renderRecording({ isNavigating }: { isNavigating: boolean }) {
  const app = await renderMap();
  const { recorder, navigator, lineSelection } = app.services;
  await act(async () => {
    await recorder.startRecording();
    await lineSelection.selectLine({
      type: 'trail',
      id: '1',
      name: 'Trail',
      distanceM: 900,
      segments: [LINE],
    });
    if (isNavigating) navigator.startNavigation(PLANNED_ROUTE);
  });
  await driveTo(app, 100);
  return app;
}

async function setAppState({ phone }: App, appState: 'active' | 'background') {
  await act(async () => phone.store.setState({ appState }));
}

/** Delivers the next fix, and returns what it rendered. */
async function observeFix(app: App) {
  const mapProps = app.map.getProps();
  const renderText = jest.spyOn(Text.prototype, 'render');
  await driveTo(app, 200);
  const texts = renderText.mock.contexts.map(({ props }) => [props.children].flat().join(''));
  renderText.mockRestore();
  return { texts, isMapRendered: app.map.getProps() !== mapProps };
}

async function expectGpsOff({ phone }: App) {
  await waitFor(() =>
    expect(phone.store.getState()).toMatchObject({ positionWatchCount: 0, notification: null }),
  );
}

describe('a fix', () => {
  test('renders only the map when nothing else shows the position', async () => {
    expect(await observeFix(await renderMap())).toEqual({ texts: [], isMapRendered: true });
  });

  test('renders the figures of navigation, but not its buttons', async () => {
    const { texts } = await observeFix(await renderRecording({ isNavigating: true }));
    expect(texts).toContainEqual(expect.stringMatching(/^700\sm$/));
    expect(texts).not.toContain('End');
    expect(texts).not.toContain('112');
  });

  test('renders nothing in the background', async () => {
    const app = await renderRecording({ isNavigating: true });
    await setAppState(app, 'background');
    expect(await observeFix(app)).toEqual({ texts: [], isMapRendered: false });
  });

  test('renders nothing behind another tab', async () => {
    const app = await renderRecording({ isNavigating: false });
    await userEvent.press(screen.getByLabelText('Settings'));
    expect(await observeFix(app)).toEqual({ texts: [], isMapRendered: false });
  });

  test('from the background is shown on return to the foreground', async () => {
    const app = await renderRecording({ isNavigating: true });
    await setAppState(app, 'background');
    await driveTo(app, 200);
    await setAppState(app, 'active');
    expect(screen.getByRole('banner')).toHaveTextContent(/700 m/);
  });
});

describe('GPS is off', () => {
  test.each(['Trails', 'Tracks', 'Conditions', 'Settings'])('on the %s tab', async (tabName) => {
    const app = await renderMap();
    await userEvent.press(screen.getByLabelText(tabName));
    await expectGpsOff(app);
  });

  test('in the background', async () => {
    const app = await renderMap();
    await setAppState(app, 'background');
    await expectGpsOff(app);
  });

  test('once a recording ends behind another tab', async () => {
    const app = await renderRecording({ isNavigating: false });
    await userEvent.press(screen.getByLabelText('Settings'));
    await act(() => app.services.recorder.discardRecording());
    await expectGpsOff(app);
  });
});
