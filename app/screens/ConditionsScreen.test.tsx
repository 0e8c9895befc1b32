import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { delay } from 'es-toolkit';
import { REFRESH_LOCK_MS } from '@/core/conditions/feed';
import type { NetworkType } from '@/core/adapters';
import {
  createStationForecast,
  createWarning,
  getFixtureTimeMs,
  type FakeConditionsClient,
} from '@/test/fakes/fake-conditions-client';
import { createConditionsEnvironment } from '@/test/support/conditions-environment';
import { renderApp } from '@/test/support/render-app';

interface OpenOptions {
  tabName?: string;
  /** Null starts without a cache. */
  cacheAgeMs?: number | null;
  networkType?: NetworkType;
  clientFields?: Partial<FakeConditionsClient>;
}

/** The tab navigator updates its state from a timer shortly after a press. */
const TAB_TRANSITION_MS = 100;

async function pressTab(tab: ReturnType<typeof screen.getByRole>) {
  await userEvent.press(tab);
  await act(() => delay(TAB_TRANSITION_MS));
}

/** Opens Conditions over a cache that the fake client filled. The app's own requests all fail. */
async function openConditions({ tabName, cacheAgeMs = 0, networkType = 'none', clientFields }: OpenOptions) {
  const environment = await createConditionsEnvironment();
  Object.assign(environment.client, clientFields);
  if (cacheAgeMs !== null) {
    for (const topic of ['roads', 'webcams', 'weather'] as const) await environment.service.refresh(topic);
    environment.advanceTime(cacheAgeMs);
  }
  environment.phone.store.setState({ networkType });
  const fetch = jest.spyOn(environment.adapters.http, 'fetch');

  await renderApp({ environment, settings: { hasInstalledMap: true } });
  await pressTab(await screen.findByLabelText('Conditions'));
  if (tabName) await pressTab(await screen.findByRole('tab', { name: tabName }));
  fetch.mockClear();
  return { ...environment, fetch };
}

test('explains that there is no data yet', async () => {
  await openConditions({ cacheAgeMs: null });
  expect(await screen.findByText('No data yet — connect once to fetch conditions')).toBeOnTheScreen();
});

test('shows the age of road data that is older than a day', async () => {
  await openConditions({ cacheAgeMs: 2 * millisecondsInDay });
  expect(await screen.findAllByText('Offline — data from 12:00, 15 Jan 2027 · 2 days ago')).not.toHaveLength(
    0,
  );
});

test('disables Refresh after a failure, and enables it again a minute later', async () => {
  const { advanceTime } = await openConditions({ networkType: 'wifi' });

  await userEvent.press(screen.getByRole('button', { name: 'Refresh' }));
  expect(await screen.findByText(/Try again in a minute/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();

  advanceTime(REFRESH_LOCK_MS);
  expect(
    await screen.findByRole('button', { name: 'Refresh', disabled: false }, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

test('asks before downloading webcams on mobile data', async () => {
  const { fetch } = await openConditions({ tabName: 'Webcams', networkType: 'cellular' });
  await userEvent.press(screen.getByRole('button', { name: 'Refresh' }));
  expect(await screen.findByText('Use mobile data?')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('opens a webcam without a request', async () => {
  const { fetch } = await openConditions({ tabName: 'Webcams', networkType: 'wifi' });
  await userEvent.press(await screen.findByRole('button', { name: /Camera 10/ }));
  expect(await screen.findByText('Taken 12:00, 15 Jan 2027 (just now)')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('a webcam’s screen explains why its refresh failed', async () => {
  await openConditions({ tabName: 'Webcams', networkType: 'wifi' });
  await userEvent.press(await screen.findByRole('button', { name: /Camera 10/ }));
  await screen.findByText(/^Taken/);
  await userEvent.press(screen.getByRole('button', { name: 'Refresh' }));
  expect(await screen.findByText(/Try again in a minute/)).toBeOnTheScreen();
});

test('opens a station’s forecast from the list', async () => {
  await openConditions({ tabName: 'Weather' });
  await userEvent.press(await screen.findByRole('button', { name: /gusts 14/ }));
  expect(await screen.findByRole('button', { name: /Today/ })).toHaveTextContent(
    /4° \/ −1°.*SE 20.m\/s6\.5.mm/u,
  );
});

test('dates a station’s forecast by its own model run', async () => {
  const forecasts = [createStationForecast({ runTimeMs: getFixtureTimeMs(-6) })];
  await openConditions({ tabName: 'Weather', clientFields: { forecasts } });
  expect(await screen.findByText('Offline — data from 06:00, 15 Jan 2027')).toBeOnTheScreen();
});

test('does not round a trace of precipitation to zero', async () => {
  const forecasts = [createStationForecast({ precipMm: [0, 0, 0, 0.1] })];
  await openConditions({ tabName: 'Weather', clientFields: { forecasts } });
  await userEvent.press(await screen.findByRole('button', { name: /gusts 14/ }));
  await userEvent.press(await screen.findByRole('button', { name: /Today/ }));
  expect(screen.getByText('<0.1 mm/h')).toBeOnTheScreen();
});

test('shows a warning that has no end', async () => {
  await openConditions({
    tabName: 'Weather',
    clientFields: { warnings: [createWarning({ validToMs: null })] },
  });
  expect(await screen.findByText(/until further notice/)).toBeOnTheScreen();
});

test('does not report "no warnings" when one could not be read', async () => {
  await openConditions({ tabName: 'Weather', clientFields: { warnings: [], skippedRowCount: 1 } });
  expect(await screen.findByText('Current warnings are not known')).toBeOnTheScreen();
});

test('a screen reader can step the time slider', async () => {
  await openConditions({ tabName: 'Weather map' });
  const slider = await screen.findByRole('slider', { name: 'Forecast time' });
  await act(async () =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );
  expect(slider).toHaveAccessibilityValue({ text: 'Fri 15 Jan 14:00' });
});
