import { launchWithFrozenClock, setPermissions, showOpenSea, type Tour } from './tour';

export const EMERGENCY_TOUR: Tour = [
  {
    name: 'position',
    expectedText: /^I am/,
    async enterState({ app }) {
      await launchWithFrozenClock(app, {
        phone: { position: { lat: 63.99833, lon: -19.051 }, altitudeM: 590 },
      });
      await showOpenSea(app);
      await app.pressButton('Emergency 112');
    },
  },
  {
    name: 'copied',
    expectedText: 'Copy',
    enterState: ({ page }) => page.getByRole('button', { name: 'Copy' }).scrollIntoViewIfNeeded(),
    toast: {
      getText: ({ common }) => common.copied,
      trigger: ({ app }, { common }) => app.pressButton(common.copy),
    },
  },
  {
    name: 'stale-fix',
    expectedText: 'last known position',
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await page.evaluate(() => window.preview.movement.advanceSeconds(21 * 60));
      await app.pressButton('Emergency 112');
    },
  },
  {
    name: 'dialler-failed',
    expectedText: 'The dialler did not open',
    async enterState({ app, page }) {
      await page.evaluate(async () => {
        const { phone, services } = window.preview;
        await phone.emitFix(phone.store.getState().position!);
        services.device.openDialler = () => Promise.reject(new Error('Simulated failure of openDialler'));
      });
      await app.pressButton('Call 112');
    },
  },
  {
    name: 'approximate-permission',
    expectedText: 'Precise location off',
    async enterState({ app }) {
      await app.pressButton('Back');
      await setPermissions(app, { foregroundLocation: 'approximate' });
      await app.pressButton('Emergency 112');
    },
  },
  {
    name: 'recovery',
    expectedText: 'Something went wrong',
    async enterState({ app, page }) {
      await app.pressButton('Back');
      await page.evaluate(() => {
        // React logs the render error that a sheet without a point causes.
        console.error = () => {};
        window.preview.services.mapController.openSheet({ type: 'point', point: null! });
      });
    },
  },
];
