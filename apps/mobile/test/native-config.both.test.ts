import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

/** What `expo prebuild` would write, without writing it. */
function generated() {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const cli = require.resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '..'),
    env,
  });
  return JSON.parse(json)._internal.modResults[Platform.OS];
}

const CHECKS = {
  ios() {
    const { infoPlist, entitlements } = generated();
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    // expo-location links Core Motion, and the App Store wants a reason for whatever is linked.
    expect(reasons.map(([key]) => key)).toEqual(
      expect.arrayContaining(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']),
    );
    expect(
      reasons.filter(([key, reason]) => /Microphone|Camera/.test(key) || reason.includes('PRODUCT_NAME')),
    ).toEqual([]);
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location', 'processing']));
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('stormradaralert');
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(entitlements).toHaveProperty(['com.apple.developer.usernotifications.time-sensitive'], true);
  },
  android() {
    const { manifest } = generated().manifest;
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NOTIFICATION_POLICY',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    expect(JSON.stringify(manifest.application)).toMatch(
      /"android:scheme":"stormradaralert".*"mediaPlayback"/,
    );
  },
};

test(
  'a store build asks for what it needs, with reasons, and has its background modes and links',
  CHECKS[Platform.OS],
);

test('only an Android build links the module that listens for headphones', () => {
  const cli = require.resolve('expo/bin/autolinking');
  const json = execFileSync(process.execPath, [cli, 'resolve', '--platform', Platform.OS, '--json'], {
    cwd: join(__dirname, '..'),
  });
  expect(String(json).includes('headphones.HeadphonesModule')).toBe(Platform.OS === 'android');
});

test("every native module is at its Expo SDK's version", () => {
  const wanted = require('expo/bundledNativeModules.json');
  const { packages } = require('../../../package-lock.json');
  const minorOf = (version) => version.match(/\d+\.\d+/)[0];
  const mismatched = Object.entries(wanted).filter(([name, range]) => {
    const version = packages[`node_modules/${name}`]?.version;
    return version && minorOf(version) !== minorOf(range);
  });
  expect(mismatched).toEqual([]);
});

test('an Android store build that could never get a push is refused', () => {
  const build = {
    EAS_BUILD: 'true',
    EAS_BUILD_PLATFORM: 'android',
    EXPO_PUBLIC_SERVER_URL: 'https://example.org',
  };
  const configWith = (env) => () =>
    execFileSync(process.execPath, [join(__dirname, '../app.config.js')], { env, stdio: 'pipe' });
  expect(configWith(build)).toThrow('Set GOOGLE_SERVICES_JSON');
  expect(configWith({ ...build, GOOGLE_SERVICES_JSON: 'google-services.json' })).not.toThrow();
  expect(configWith({ ...build, EAS_BUILD_PLATFORM: 'ios' })).not.toThrow();
});
