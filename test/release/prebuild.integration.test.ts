import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { ROOT_DIRECTORY } from '@/dev/paths';
import { spawnExpo, waitForSuccess } from '@/dev/run-tool';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';

const PROJECT_ENTRIES = ['package.json', 'app.config.ts', 'assets', 'constants', 'locales', 'plugins'];
const projectDirectory = createTemporaryDirectory();
const androidDirectory = join(projectDirectory, 'android/app/src/main');
let iosDirectory;
let manifest;
let infoPlist;

function readText(...pathParts) {
  return readFileSync(join(...pathParts), 'utf8');
}

beforeAll(async () => {
  for (const entry of PROJECT_ENTRIES)
    cpSync(join(ROOT_DIRECTORY, entry), join(projectDirectory, entry), { recursive: true });
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  const env = { EXPO_PUBLIC_MAP_HOST: 'https://maps.example', NODE_ENV: 'production', CI: '1' };
  await waitForSuccess(spawnExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env }));

  const xcodeProjectName = readdirSync(join(projectDirectory, 'ios')).find((name) =>
    name.endsWith('.xcodeproj'),
  );
  iosDirectory = join(projectDirectory, 'ios', xcodeProjectName.replace('.xcodeproj', ''));
  infoPlist = parsePlist(readText(iosDirectory, 'Info.plist'));
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(androidDirectory, 'AndroidManifest.xml'),
  ));
});

describe('Android', () => {
  test('declares only the required permissions', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('merges a location foreground service from expo-location', () => {
    expect(
      readText(projectDirectory, 'node_modules/expo-location/android/src/main/AndroidManifest.xml'),
    ).toContain('android:foregroundServiceType="location"');
  });

  test.each(['android:allowBackup', 'android:usesCleartextTraffic'])('disables %s', (attribute) => {
    expect(manifest.application[0].$[attribute]).toBe('false');
  });

  test("adds Notifee's Maven repository, relative to the app module", () => {
    const [{ url }] = JSON.parse(
      /^android\.extraMavenRepos=(.*)$/m.exec(readText(projectDirectory, 'android/gradle.properties'))[1],
    );
    expect(existsSync(join(projectDirectory, 'android/app', url, 'app/notifee/core'))).toBe(true);
  });

  test('is named Varða', () => {
    expect(readText(androidDirectory, 'res/values/strings.xml')).toContain(
      '<string name="app_name">Varða</string>',
    );
  });

  test('has an adaptive icon with a monochrome layer', () => {
    expect(readText(androidDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
      /<foreground[^]*<monochrome/,
    );
  });
});

describe('iOS', () => {
  const USAGE_KEYS = ['NSLocationAlwaysAndWhenInUseUsageDescription', 'NSLocationWhenInUseUsageDescription'];

  test('runs in the background for location only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('describes only the required permissions', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', ...USAGE_KEYS]);
  });

  test("strips the development client's local network permission from release builds", () => {
    expect(readText(`${iosDirectory}.xcodeproj/project.pbxproj`)).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test.each([
    ['en', 'never leaves the phone'],
    ['is', 'fer aldrei úr símanum'],
  ])('has permission texts in %s', (language, phrase) => {
    const strings = readText(iosDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of USAGE_KEYS) expect(strings).toMatch(new RegExp(`${key}.*${phrase}`));
  });

  test('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('excludes the storage directory from backups', () => {
    expect(readText(iosDirectory, 'AppDelegate.swift')).toMatch(/"varda"[^]*isExcludedFromBackup = true/);
  });

  test('is named Varða', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Varða');
  });

  test('has an app icon', () => {
    expect(readdirSync(join(iosDirectory, 'Images.xcassets/AppIcon.appiconset'))).toContainEqual(
      expect.stringMatching(/1024.*\.png$/),
    );
  });
});
