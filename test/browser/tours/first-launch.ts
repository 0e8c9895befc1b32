import { GRANTED_PERMISSIONS } from '@/dev/fakes/fake-phone';
import { LANDMANNALAUGAR } from '@/test/browser/support/planner-driver';
import { setPermissions, type Tour } from './tour';

export const FIRST_LAUNCH_TOUR: Tour = [
  {
    name: 'offline',
    expectedText: 'Connect to the internet',
    enterState: ({ app }) =>
      app.launch({ phone: { networkType: 'none', position: null, promptResponse: 'denied' } }),
  },
  {
    name: 'emergency-denied',
    expectedText: 'Location off',
    enterState: ({ app }) => app.pressButton('Emergency 112'),
  },
  {
    name: 'emergency-waiting',
    expectedText: 'Finding your position',
    enterState: ({ app }) => setPermissions(app, GRANTED_PERMISSIONS),
  },
  {
    name: 'emergency-inaccurate',
    expectedText: 'Tell 112 its accuracy',
    enterState: ({ app }) => app.setPhoneState({ position: LANDMANNALAUGAR, accuracyM: 240, altitudeM: 590 }),
  },
  {
    name: 'disclaimer',
    expectedText: 'Check the roads',
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.pressButton('Read more');
    },
  },
  {
    name: 'welcome',
    expectedText: /^Download$/,
    async enterState({ app }) {
      await app.pressButton('Back');
      await app.setPhoneState({ networkType: 'wifi' });
    },
  },
  {
    name: 'mobile-data',
    expectedText: 'Wi-Fi is advised',
    async enterState({ app, page }) {
      await page.getByRole('checkbox', { name: 'I understand' }).click();
      await app.setPhoneState({ networkType: 'cellular' });
    },
  },
  {
    name: 'no-space',
    expectedText: 'Not enough space',
    async enterState({ app }) {
      await app.setPhoneState({ networkType: 'wifi', freeBytes: 2e6 });
      await app.pressButton('Download');
    },
  },
  {
    name: 'paused',
    expectedText: 'Resume',
    async enterState({ app, page, mapServer }) {
      mapServer.setFault('slow');
      await app.setPhoneState({ freeBytes: 32e9 });
      await app.pressButton('Retry');
      await page.getByText(/\/s · .* left/).waitFor();
      await app.pressButton('Pause');
    },
  },
  {
    name: 'cancel-dialog',
    expectedText: 'Cancel the download?',
    enterState: ({ app }) => app.pressButton('Cancel'),
  },
];
