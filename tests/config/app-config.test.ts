import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import devConfig from '@dev/app.config';

const config = JSON.parse(execSync('npx expo config --type introspect --json', { encoding: 'utf8', stdio: 'pipe' }));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function listAndroidNames(elements) {
  return elements.map((element) => element.$['android:name']);
}

it('uses one application id on both platforms', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['com.sprigpot.app', 'com.sprigpot.app']);
});

it('gives the dev project the same ids, which Expo needs to open the development build', () => {
  expect([devConfig.ios.bundleIdentifier, devConfig.android.package]).toEqual([
    config.ios.bundleIdentifier,
    config.android.package,
  ]);
});

it('registers the application id as a scheme, for the Google sign-in redirect', () => {
  expect(config.scheme).toContain(config.android.package);
});

it('has an icon, an adaptive icon, and light and dark splash images', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const paths = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image, splash.dark.image];

  expect(paths.filter((path) => existsSync(path))).toHaveLength(4);
});

describe('iOS', () => {
  // The development launcher adds the local network key, and removes it from release builds.
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('declares only the permissions that the app uses', () => {
    expect([...usageKeys].sort()).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it.each(usageKeys)("has the app's own text for %s", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Sprigpot .*ingredients/);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('refuses plain HTTP to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('can query WhatsApp', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
  });
});

describe('Android', () => {
  it('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter((element) => element.$['tools:node'] !== 'remove');

    expect(listAndroidNames(permissions).sort()).toEqual(
      ['CAMERA', 'INTERNET', 'RECORD_AUDIO', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'].map(
        (name) => `android.permission.${name}`,
      ),
    );
  });

  it('can query WhatsApp', () => {
    expect(listAndroidNames(manifest.queries.flatMap((query) => query.package ?? []))).toContain('com.whatsapp');
  });

  it('raises the AsyncStorage size to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});
