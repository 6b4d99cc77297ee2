import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { execa } from 'execa';

const runExpo = (command, settings) =>
  execa('expo', command.split(' '), {
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });

const { stdout } = await runExpo('config --type introspect --json', {
  EXPO_PUBLIC_SERVER_URL: 'https://fourte.test',
  BUILD_NUMBER: '7',
});
const { ios, android } = JSON.parse(stdout)._internal.modResults;
const { manifest } = android.manifest;

const appPermissions = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(
  ({ $ }) => ({ ...$, name: $['android:name'].replace('android.permission.', '') }),
);

// Gradle merges each library's manifest into the app's, and introspection stops short of that.
function libraryPermissions() {
  const { dependencies, expo } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies)
    .filter((name) => !expo.autolinking.android.exclude.includes(name))
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="[\w.]+\.(\w+)"/g),
    ])
    .map(([, name]) => name);
}

test('iOS asks only for what the app uses, each with a sentence of our own', () => {
  const sentences = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription$/.test(key));
  assert.deepEqual(sentences.map(([key]) => key).sort(), [
    'NSBluetoothAlwaysUsageDescription',
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, sentence] of sentences) assert.match(sentence, /^Fourte .* your .*\.$/);
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('an iPhone can find a Chromecast, and keeps AirPlay and her monitor going while locked', () => {
  assert.ok(ios.infoPlist.NSBonjourServices.includes('_googlecast._tcp'));
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio', 'bluetooth-central']);
});

test('Android holds only the permissions that the app uses', () => {
  const held = new Set([...appPermissions.map(({ name }) => name), ...libraryPermissions()]);
  for (const permission of appPermissions) {
    if (permission['tools:node'] === 'remove') held.delete(permission.name);
  }
  assert.deepEqual([...held].sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android has her location only before version 12, where finding a monitor takes it', () => {
  const named = (name) => appPermissions.find((permission) => permission.name === name);
  assert.equal(named('ACCESS_COARSE_LOCATION')['android:maxSdkVersion'], '30');
  assert.equal(named('ACCESS_FINE_LOCATION')['android:maxSdkVersion'], '30');
  assert.equal(named('BLUETOOTH_SCAN')['android:usesPermissionFlags'], 'neverForLocation');
});

test('iOS has the scene manifest that it needs to launch, and what the App Store asks for', () => {
  const { UIApplicationSceneManifest, CFBundleVersion, ITSAppUsesNonExemptEncryption } =
    ios.infoPlist;
  assert.ok(UIApplicationSceneManifest.UISceneConfigurations);
  assert.deepEqual([CFBundleVersion, ITSAppUsesNonExemptEncryption], ['7', false]);
});

test('both systems hand the web app’s links to the app', () => {
  assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
    'applinks:fourte.test',
  ]);
  const filters = manifest.application[0].activity.flatMap(
    (screen) => screen['intent-filter'] ?? [],
  );
  assert.deepEqual(filters.find(({ $ }) => $?.['android:autoVerify']).data[0].$, {
    'android:scheme': 'https',
    'android:host': 'fourte.test',
    'android:pathPrefix': '/app/',
  });
});

test('a release isn’t bundled without the server’s https address', async () => {
  const bundling = 'export:embed --platform android --dev false --bundle-output .cache/release.js';
  await assert.rejects(
    runExpo(bundling, { EXPO_PUBLIC_SERVER_URL: 'http://localhost:4000' }),
    /Set EXPO_PUBLIC_SERVER_URL/,
  );
});
