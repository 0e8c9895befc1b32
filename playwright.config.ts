import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/browser/support/chromium';
import type { MapOptions } from './test/browser/support/fixtures';

export default defineConfig<MapOptions>({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    // Software rendering makes camera animations slow. The foreign time zone exposes any use of local time.
    contextOptions: { reducedMotion: 'reduce' },
    timezoneId: 'America/New_York',
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'sample', use: { mapName: 'sample' }, grepInvert: /@national/ },
    { name: 'national', use: { mapName: 'national' }, grep: /@national|@every-map/ },
  ],
});
