import { join } from 'node:path';
import { expect, type CDPSession, type Page } from '@playwright/test';
import { switchLanguage, switchTheme } from '@/test/browser/tours/appearance';
import { ACTIVE_SELECTOR } from '@/test/browser/tours/tour';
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

async function waitUntilRendered(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await expect(page.locator(BUSY_SELECTOR)).toHaveCount(0, { timeout: 120_000 });
}

/** Writes the current state in every variant into `outputDirectory`, and a contact sheet beside that directory. */
export async function captureState(page: Page, session: CDPSession, outputDirectory: string) {
  const settings = await page.evaluate(() => window.preview.services.settings.store.getState());
  const screenshots: Screenshot[] = [];
  for (const variant of listVariants(settings.nightMode === 'night' ? 'night' : 'day')) {
    const { device, nightMode, language } = variant;
    const path = join(outputDirectory, `${device.viewport.width}-${nightMode}-${language}.png`);
    if (device !== screenshots.at(-1)?.device) await emulateDevice(page, session, device);
    await switchTheme(page, nightMode);
    await switchLanguage(page, language);
    await waitUntilRendered(page);
    await page.screenshot({ path });
    screenshots.push({ ...variant, path });
  }
  await writeContactSheet(screenshots, `${outputDirectory}.png`);
}
