import { expect, type Page } from '@playwright/test';
import { switchLanguage, switchTheme } from '@/test/browser/tours/appearance';
import {
  ACTIVE_SELECTOR,
  getToast,
  showToast,
  type ScreenState,
  type TourContext,
} from '@/test/browser/tours/tour';
import { getScreenshotPath, listVariants, type Device } from './variants';

/** A map that is drawing, a busy button or a spinner. */
const BUSY_SELECTOR = `:is([aria-busy="true"], [role="progressbar"]:not([aria-valuenow]))${ACTIVE_SELECTOR}`;
const BUSY_MAP_SELECTOR = `.maplibregl-map[aria-busy="true"]${ACTIVE_SELECTOR}`;

async function waitUntilRendered(page: Page, { isLoading }: ScreenState) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await expect(page.locator(isLoading ? BUSY_MAP_SELECTOR : BUSY_SELECTOR)).toHaveCount(0, {
    timeout: 120_000,
  });
}

/** Photographs the state that the page shows, in both languages and both themes. */
export async function captureState(
  state: ScreenState,
  context: TourContext,
  { device, stateDirectory }: { device: Device; stateDirectory: string },
) {
  const { page } = context;
  const { nightMode } = await page.evaluate(() => window.preview.services.settings.store.getState());
  for (const variant of listVariants(nightMode === 'night' ? 'night' : 'day')) {
    await switchTheme(page, variant.themeName);
    await switchLanguage(page, variant.language);
    await waitUntilRendered(page, state);
    await showToast(state, context, variant.language);
    if (state.toast) await waitUntilRendered(page, state);
    await page.screenshot({ path: getScreenshotPath(stateDirectory, device, variant) });
  }
  await expect(getToast(page)).toBeHidden();
}
