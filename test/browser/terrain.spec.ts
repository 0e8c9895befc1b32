import { pathToFileURL } from 'node:url';
import { createFileByteSource } from '@/components/map/gl/file-byte-source';
import { buildMapStyle } from '@/core/map-style/build-map-style';
import { findExportedFiles } from '@/test/release/phone-export';
import { installPackages } from '@/test/support/install-packages';
import { createTestAdapters } from '@/test/support/test-adapters';
import { waitUntilMapIdle } from './support/app-driver';
import { expect, test } from './support/fixtures';

const THORSMORK = { lat: 63.68, lon: -19.5 };

test('3D terrain switches on when the Detailed map is installed', async ({ app, page }) => {
  await app.launchWithMap({ packageIds: ['base', 'detailed'] });
  await app.showMapAt(THORSMORK, 11);

  await app.pressButton('Layers');
  await page.getByRole('switch', { name: /3D terrain/ }).click();

  await expect.poll(async () => (await app.getCamera()).pitchDeg, { timeout: 120_000 }).toBeGreaterThan(45);
});

/** Plays the native side of Expo's DOM bridge: answers the page's actions, and calls its imperative handle. */
async function openTerrainPage(page, { props, actions }) {
  await page.exposeFunction('handleBridgeMessage', async (json) => {
    const { type, data } = JSON.parse(json);
    return type === '$$native_action'
      ? { ...data, result: await actions[data.actionId](...data.args) }
      : null;
  });
  await page.addInitScript(
    (initialProps) => {
      window.ReactNativeWebView = {
        injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
        async postMessage(json) {
          const data = await window.handleBridgeMessage(json);
          if (data)
            dispatchEvent(
              new CustomEvent('$$dom_event', { detail: { type: '$$native_action_result', data } }),
            );
        },
      };
    },
    { names: Object.keys(actions), props },
  );
  await page.goto(pathToFileURL(findExportedFiles('android', '.html')[0]).href);
}

test('the 3D page of the Android export draws terrain from file:// over a bridge @national', async ({
  page,
  mapServer,
}) => {
  const { adapters } = createTestAdapters({ serverUrl: mapServer.url });
  const { base, detailed } = await installPackages(adapters, ['base', 'detailed']);
  const { getUri } = adapters.fileSystem;
  const readBytes = createFileByteSource(adapters.fileSystem);
  const terrainStyle = buildMapStyle({
    theme: 'day',
    base,
    detailed,
    getUri,
    showContours: true,
    hiddenPoiTypes: [],
    isTerrain3d: true,
  });
  const errors = [];
  const networkUrls = [];
  page.on('request', (request) => request.url().startsWith('http') && networkUrls.push(request.url()));

  await openTerrainPage(page, {
    props: {
      initialView: { center: THORSMORK, zoom: 11.5, bearingDeg: 120, pitchDeg: 62 },
      accessibilityLabel: 'Map',
    },
    actions: {
      readBase64: async ({ uri, range }) => Buffer.from(await readBytes(uri, range)).toString('base64'),
      onReady() {},
      onError: (message) => errors.push(message),
    },
  });

  async function captureStyle(mapStyle) {
    await page.waitForFunction(() => window._domRefProxy);
    await page.evaluate((patch) => window._domRefProxy.patchContent(patch), { mapStyle, overlays: [] });
    await waitUntilMapIdle(page);
    return page.screenshot();
  }

  const terrainImage = await captureStyle(terrainStyle);
  await test.info().attach('terrain', { body: terrainImage, contentType: 'image/png' });
  const flatImage = await captureStyle({
    ...terrainStyle,
    terrain: { ...terrainStyle.terrain, exaggeration: 0 },
  });

  expect({ errors, networkUrls }).toEqual({ errors: [], networkUrls: [] });
  expect(terrainImage.equals(flatImage)).toBe(false);
});
