import { expect, type Page } from '@playwright/test';
import type { LatLon } from '@/core/geo/lat-lon';
import type { PackageId } from '@/core/packages/package-files';
import type { Settings } from '@/core/settings/settings';
import type {} from '@/dev/browser/preview';
import { GRANTED_PERMISSIONS, type PhoneInputs, type PhoneState } from '@/dev/fakes/fake-phone';

interface LaunchOptions {
  phone?: Partial<PhoneInputs>;
  settings?: Partial<Settings>;
}

export async function waitUntilMapIdle(page: Page) {
  // Two frames let a pending change mark the map as busy.
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(resolve, 100))),
      ),
  );
  await expect(page.locator('.maplibregl-map:visible').last()).toHaveAttribute('aria-busy', 'false', {
    timeout: 120_000,
  });
}

/** Drives the preview in a page. `window.preview` holds the app's services and the fake phone. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly url: string,
    private readonly clockOffsetMs: number,
  ) {}

  /** Opens a fresh install. */
  async launch({ phone, settings = {} }: LaunchOptions = {}) {
    const entries = {
      'preview.phone': JSON.stringify({ clockOffsetMs: this.clockOffsetMs, ...phone }),
      settings: JSON.stringify(settings),
    };
    await this.page.addInitScript((initialEntries) => {
      for (const [key, value] of Object.entries(initialEntries)) localStorage[key] ??= value;
    }, entries);
    await this.page.goto(this.url);
    await this.waitUntilRestored();
  }

  /** Opens the map of a user who has finished first launch and granted every permission. */
  async launchWithMap({
    phone,
    settings,
    packageIds = ['base'],
  }: LaunchOptions & { packageIds?: PackageId[] } = {}) {
    await this.launch({
      phone: { permissions: GRANTED_PERMISSIONS, ...phone },
      settings: { disclaimerAccepted: true, ...settings },
    });
    await this.page.evaluate(async (ids) => {
      const { packages } = window.preview.services;
      await packages.refreshCatalog();
      for (const packageId of ids) await packages.startDownload(packageId);
    }, packageIds);
    await this.waitUntilMapIdle();
  }

  /** Kills the app and opens it again. */
  async restart() {
    await this.page.reload();
    await this.waitUntilRestored();
  }

  async setPhoneState(state: Partial<PhoneState>) {
    await this.page.evaluate((changes) => window.preview.phone.store.setState(changes), state);
  }

  getPhoneState() {
    return this.page.evaluate(() => window.preview.phone.store.getState());
  }

  getCamera() {
    return this.page.evaluate(() => window.preview.services.mapController.store.getState().camera);
  }

  async showMapAt(center: LatLon, zoom: number) {
    await this.page.evaluate((move) => window.preview.services.mapController.moveCamera(move), {
      center,
      zoom,
      durationMs: 0,
    });
    await this.waitUntilMapIdle();
  }

  waitUntilMapIdle() {
    return waitUntilMapIdle(this.page);
  }

  /** maplibre-gl reports a long press as a context menu event. */
  async longPressMap(position: { x: number; y: number }) {
    await this.page.mouse.click(position.x, position.y, { button: 'right' });
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Searches from the map and opens the first result. */
  async openPlace(name: string) {
    await this.pressButton(/^(Search Iceland|Leita á Íslandi)$/);
    await this.page.getByRole('textbox').or(this.page.getByRole('searchbox')).fill(name);
    await this.page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  private async waitUntilRestored() {
    await this.page.waitForFunction(() => 'preview' in window);
    await this.page.evaluate(() => window.preview.services.restored);
  }
}
