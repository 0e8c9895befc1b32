import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { BUILD_DIRECTORY } from '@/dev/paths';
import { test } from '@/test/browser/support/fixtures';
import { TOURS } from '@/test/browser/tours';
import { reachState } from '@/test/browser/tours/tour';
import { captureState } from './capture-state';

for (const [tourName, states] of Object.entries(TOURS)) {
  test(tourName, async ({ app, page, mapServer, providerServer }) => {
    const tourDirectory = join(BUILD_DIRECTORY, 'screenshots', tourName);
    await rm(tourDirectory, { recursive: true, force: true });
    const session = await page.context().newCDPSession(page);

    for (const state of states) {
      await test.step(state.name, async () => {
        await reachState(state, { app, page, mapServer, providerServer });
        await captureState(page, session, join(tourDirectory, state.name));
      });
    }
  });
}
