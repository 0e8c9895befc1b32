import { expect, type Page } from '@playwright/test';
import type { Coordinate } from '@/core/geo/lat-lon';
import type { Language, Settings } from '@/core/settings/settings';
import { GRANTED_PERMISSIONS, type PhoneInputs } from '@/dev/fakes/fake-phone';
import type { MapServer } from '@/dev/servers/map-server';
import type { MockProviderServer } from '@/dev/servers/provider-server';
import { STRINGS, type Strings } from '@/locales';
import type { AppDriver } from '@/test/browser/support/app-driver';

export interface TourContext {
  app: AppDriver;
  page: Page;
  mapServer: MapServer;
  providerServer: MockProviderServer;
}

export interface ScreenState {
  name: string;
  /** English text that proves that the state has been reached. */
  expectedText: string | RegExp;
  /** Starts from the previous state of the tour, in English, on a device of any size. */
  enterState(context: TourContext): Promise<unknown>;
  /** True when the state shows a spinner, which a screenshot otherwise waits for. */
  isLoading?: boolean;
  /** A toast disappears and is not translated again, so `trigger` runs once for each picture. */
  toast?: {
    getText(strings: Strings): string;
    trigger(context: TourContext, strings: Strings): Promise<unknown>;
  };
}

/** States that are visited in order, in one page. The first one launches the app. */
export type Tour = ScreenState[];

/** Inactive tabs and screens stay mounted, and only the accessibility tree leaves them out. */
export const ACTIVE_SELECTOR = ':visible:not([aria-hidden="true"] *)';

const MAX_EXPANDED_SHEET_Y = 120;
const SEA_OFF_REYKJAVIK = { lat: 64.17, lon: -21.97 };

function getActiveText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(ACTIVE_SELECTOR)).first();
}

export async function reachState({ enterState, expectedText }: ScreenState, context: TourContext) {
  await enterState(context);
  await expect(getActiveText(context.page, expectedText)).toBeVisible();
  // react-native-web gives a modal its role one render after it has mounted.
  await expect(context.page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  // A sheet mounts below the viewport, and moves up once it has been measured.
  for (const closeButton of await context.page.getByRole('button', { name: 'Close', exact: true }).all())
    await expect(closeButton).toBeInViewport();
}

export function getToast(page: Page) {
  return page.getByTestId('toast');
}

/** Does nothing for a state without a toast. */
export async function showToast({ toast }: ScreenState, context: TourContext, language: Language) {
  if (!toast) return;
  await toast.trigger(context, STRINGS[language]);
  await expect(getToast(context.page)).toHaveText(toast.getText(STRINGS[language]));
}

/** Stops the phone's clock and its fixes, so that a state stays the same while it is inspected. */
export async function launchWithFrozenClock(
  app: AppDriver,
  options?: Parameters<AppDriver['launchWithMap']>[0],
) {
  await app.launchWithMap(options);
  await app.page.evaluate(async () => {
    const { movement, phone } = window.preview;
    const frozenTimeMs = Date.now();
    phone.adapters.clock.getTimeMs = () => frozenTimeMs + phone.store.getState().clockOffsetMs;
    await movement.advanceSeconds(1);
    movement.setSignalLost(true);
  });
}

/** Advances the frozen clock while moving from the start of `line`. */
export async function moveAlongLine(
  page: Page,
  traversal: { line: Coordinate[]; speedMs: number; durationS: number },
) {
  await page.evaluate(async ({ line, speedMs, durationS }) => {
    const { movement } = window.preview;
    movement.setSignalLost(false);
    movement.followLine(line, { speedMs });
    await movement.advanceSeconds(durationS);
    movement.stopMoving();
    movement.setSignalLost(true);
  }, traversal);
}

/** A covered home map still redraws on each change of theme, and open sea is the cheapest view to draw. */
export async function showOpenSea(app: AppDriver) {
  await app.showMapAt(SEA_OFF_REYKJAVIK, 16);
}

export async function updateSettings(page: Page, settings: Partial<Settings>) {
  await page.evaluate((changes) => window.preview.services.settings.updateSettings(changes), settings);
}

/** Grants every other permission. The app reads them again when it returns to the foreground. */
export async function setPermissions(app: AppDriver, permissions: Partial<PhoneInputs['permissions']>) {
  await app.setPhoneState({
    appState: 'background',
    permissions: { ...GRANTED_PERMISSIONS, ...permissions },
  });
  await app.setPhoneState({ appState: 'active' });
}

export async function waitForSpinner(page: Page) {
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
}

export async function expandSheet(page: Page) {
  const handle = page.getByRole('button', { name: 'Expand or collapse' });
  await handle.click();
  await expect.poll(async () => (await handle.boundingBox())!.y).toBeLessThan(MAX_EXPANDED_SHEET_Y);
}

export async function scrollToText(page: Page, text: string | RegExp) {
  await getActiveText(page, text).evaluate((element) => {
    let scrollView = element;
    while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement!;
    const headerClearance = 80;
    scrollView.scrollTop +=
      element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top - headerClearance;
  });
}

type ResourceName = 'placeIndex' | 'router' | 'trailGuide';

export async function stallResource(page: Page, resourceName: ResourceName) {
  await page.evaluate((name) => {
    window.preview.services.mapData[name].load = () => new Promise<never>(() => {});
  }, resourceName);
}

export async function simulateReadFailure(page: Page, resourceName: ResourceName) {
  await page.evaluate((name) => {
    window.preview.services.mapData[name].load = () =>
      Promise.reject<never>(new Error(`Simulated failure of ${name}`));
  }, resourceName);
}
