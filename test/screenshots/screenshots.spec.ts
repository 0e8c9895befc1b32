import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { BUILD_DIRECTORY } from '@/dev/paths';
import { test } from '@/test/browser/support/fixtures';
import { TOURS } from '@/test/browser/tours';
import { reachState, type ScreenState } from '@/test/browser/tours/tour';
import { captureState } from './capture-state';
import { writeContactSheet } from './contact-sheet';
import { DEVICES } from './variants';

function getStateDirectory(tourName: string, state: ScreenState) {
  return join(BUILD_DIRECTORY, 'screenshots', tourName, state.name);
}

for (const [tourName, states] of Object.entries(TOURS)) {
  test.describe(tourName, () => {
    test.describe.configure({ mode: 'serial' });

    test.beforeAll(() =>
      rm(join(BUILD_DIRECTORY, 'screenshots', tourName), { recursive: true, force: true }),
    );

    for (const device of DEVICES) {
      test(`${device.name} pt wide`, async ({ app, page, mapServer, providerServer }) => {
        const context = { app, page, mapServer, providerServer };
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
        await page.setViewportSize(device.viewport);

        for (const state of states) {
          await test.step(state.name, async () => {
            await reachState(state, context);
            await captureState(state, context, {
              device,
              stateDirectory: getStateDirectory(tourName, state),
            });
          });
        }
      });
    }

    test.afterAll(async () => {
      for (const state of states) await writeContactSheet(getStateDirectory(tourName, state));
    });
  });
}
