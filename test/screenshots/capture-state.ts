import { join } from 'node:path';
import { expect, type CDPSession, type Page } from '@playwright/test';
import { ACTIVE_SELECTOR, updateSettings } from '@/test/browser/tours/tour';
import { writeContactSheet, type Screenshot } from './contact-sheet';
import { listVariants, type Variant } from './variants';

/** Covers the safe-area transition, a sheet's new snap point and the planner's debounced camera fit. */
const RESIZE_DELAY_MS = 500;

async function emulateDevice(page: Page, session: CDPSession, { viewport, insets }: Variant['device']) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(RESIZE_DELAY_MS);
}

async function waitUntilRendered(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await expect(page.locator(`[aria-busy="true"]${ACTIVE_SELECTOR}`)).toHaveCount(0, { timeout: 120_000 });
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
    await updateSettings(page, settings);
    await waitUntilRendered(page);
    await page.screenshot({ path });
    screenshots.push({ ...variant, path });
  }
  await writeContactSheet(screenshots, `${outputDirectory}.png`);
}
