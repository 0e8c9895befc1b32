import { defineConfig } from '@playwright/test';
import browserTestConfig from '@/playwright.config';

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  globalSetup: '../browser/support/global-setup.ts',
  timeout: 900_000,
  projects: [{ name: 'sample' }],
});
