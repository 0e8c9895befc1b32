import { join } from 'node:path';
import { expect, type CDPSession, type Page } from '@playwright/test';
import { ACTIVE_SELECTOR, updateSettings } from '@/test/browser/tours/tour';
import { writeContactSheet, type Screenshot } from './contact-sheet';
import { listVariants, type Variant } from './variants';

/** Covers the safe-area transition, a sheet's new snap point and the planner's debounced camera fit. */
const RESIZE_DELAY_MS = 500;
/** A map that is drawing, a busy button or a spinner. */
const BUSY_SELECTOR = `:is([aria-busy="true"], [role="progressbar"]:not([aria-valuenow]))${ACTIVE_SELECTOR}`;

async function emulateDevice(page: Page, session: CDPSession, { viewport, insets }: Variant['device']) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(RESIZE_DELAY_MS);
}

/** The app renders a new language at low priority, so this waits until the text has changed. */
async function applySettings(page: Page, settings: Omit<Variant, 'device'>) {
  const previous = await page.evaluate(() => ({
    language: window.preview.services.settings.getLanguage(),
    text: document.body.textContent,
  }));
  await updateSettings(page, settings);
  if (settings.language !== previous.language)
    await page.waitForFunction((text) => document.body.textContent !== text, previous.text);
}

async function waitUntilRendered(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await expect(page.locator(BUSY_SELECTOR)).toHaveCount(0, { timeout: 120_000 });
}

/** Writes the current state in every variant into `outputDirectory`, and a contact sheet beside that directory. */
export async function captureState(page: Page, session: CDPSession, outputDirectory: string) {
  const { nightMode } = await page.evaluate(() => window.preview.services.settings.store.getState());
  const screenshots: Screenshot[] = [];
  for (const variant of listVariants(nightMode === 'night' ? 'night' : 'day')) {
    const { device, ...settings } = variant;
    const path = join(
      outputDirectory,
      `${device.viewport.width}-${settings.nightMode}-${settings.language}.png`,
    );
    if (device !== screenshots.at(-1)?.device) await emulateDevice(page, session, device);
    await applySettings(page, settings);
    await waitUntilRendered(page);
    await page.screenshot({ path });
    screenshots.push({ ...variant, path });
  }
  await writeContactSheet(screenshots, `${outputDirectory}.png`);
}
