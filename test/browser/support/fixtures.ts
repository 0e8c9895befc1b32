import { test as baseTest, expect } from '@playwright/test';
import { NATIONAL_MAP, SAMPLE_MAP } from '@/dev/paths';
import { startMapServer, type MapServer } from '@/dev/servers/map-server';
import { startMockProviderServer, type MockProviderServer } from '@/dev/servers/provider-server';
import { loadSites } from '@/dev/servers/provider-server/sites';
import { AppDriver } from './app-driver';

const MAPS = { sample: SAMPLE_MAP, national: NATIONAL_MAP };

export interface MapOptions {
  mapName: keyof typeof MAPS;
}

interface Fixtures extends MapOptions {
  /** The time at which the fake phone and the mock providers start. */
  startTime: string;
  clockOffsetMs: number;
  mapServer: MapServer;
  providerServer: MockProviderServer;
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  mapName: ['sample', { option: true }],
  startTime: ['2027-07-20T12:00:00Z', { option: true }],
  clockOffsetMs: ({ startTime }, provide) => provide(Date.parse(startTime) - Date.now()),
  async mapServer({ mapName }, provide) {
    const server = await startMapServer({ hostDirectory: MAPS[mapName].hostDirectory });
    await provide(server);
    await server.close();
  },
  async providerServer({ mapName, clockOffsetMs }, provide) {
    // Reading the national sources inside a request could exceed the app's 15 s timeout on a slow machine.
    await loadSites(MAPS[mapName].sourcesDirectory);
    const server = await startMockProviderServer({
      sourcesDirectory: MAPS[mapName].sourcesDirectory,
      clockOffsetMs,
    });
    await provide(server);
    await server.close();
  },
  async app({ page, mapServer, providerServer, clockOffsetMs }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs each failed request itself, including those that the app handles.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    // A development server must not hot-reload the page during a test.
    await page.routeWebSocket(/./, () => {});

    const url = `${process.env.VARDA_PREVIEW_URL}/?mapPort=${mapServer.port}&providerPort=${providerServer.port}`;
    await provide(new AppDriver(page, url, clockOffsetMs));
    expect(errors).toEqual([]);
  },
});

export { expect };
