import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { ROOT_DIRECTORY } from '@/dev/paths';
import { spawnExpo } from '@/dev/run-tool';
import { getExportArguments, listBundledModules } from './phone-export';

const TRACKING_PACKAGE_PATTERN =
  /node_modules\/[^/]*(\/[^/]*)?(analytics|sentry|firebase|amplitude|mixpanel|posthog|bugsnag|datadog|admob|-ads\b|expo-updates|expo-insights|expo-observe|code-push)/;

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const modulePaths = listBundledModules(platform);

  test('holds the phone adapters and the 3D page', () => {
    expect(modulePaths).toEqual(
      expect.arrayContaining(['/platform/phone-adapters.ts', '/components/map/gl/GlMapView.tsx']),
    );
  });

  test('holds no development code', () => {
    expect(modulePaths.filter((path) => /^\/(dev|test|bench|map-builder)\//.test(path))).toEqual([]);
  });

  test('holds no analytics, advertising or update service', () => {
    expect(modulePaths.filter((path) => TRACKING_PACKAGE_PATTERN.test(path))).toEqual([]);
  });
});

test('a release build without a map host fails with a message that names the variable', async () => {
  const child = spawnExpo(getExportArguments('android'), {
    env: { EXPO_PUBLIC_MAP_HOST: '', NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect({ exitCode, errorOutput }).toEqual({
    exitCode: 1,
    errorOutput: expect.stringContaining('needs EXPO_PUBLIC_MAP_HOST'),
  });
});

test("the iOS map view starts with a local style instead of MapLibre's online demo style", () => {
  const sourcePath = 'node_modules/@maplibre/maplibre-react-native/ios/components/map-view/MLRNMapView.m';
  expect(readFileSync(join(ROOT_DIRECTORY, sourcePath), 'utf8')).toContain(
    'initWithFrame:frame styleURL:emptyStyleURL',
  );
});
