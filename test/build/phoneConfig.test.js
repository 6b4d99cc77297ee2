import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';

const RELEASE = { EXPO_PUBLIC_SERVER_URL: 'https://fourte.test', BUILD_NUMBER: '7' };

const runExpo = (command, settings, cwd) =>
  execa('expo', command.split(' '), {
    cwd,
    stdin: 'ignore',
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });

const { stdout } = await runExpo('config --type introspect --json', RELEASE);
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

test('the generated iOS project starts from its scene, sets up Cast, and pins the Cast pod', async (t) => {
  const project = await mkdtemp(path.join(tmpdir(), 'fourte-ios-'));
  t.after(() => rm(project, { recursive: true }));
  for (const name of ['app.config.js', 'package.json', 'assets', 'scripts/phone']) {
    await cp(name, path.join(project, name), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(project, 'node_modules'));
  await runExpo('prebuild --platform ios --no-install', RELEASE, project);
  const read = (name) => readFileSync(path.join(project, 'ios/Fourte', name), 'utf8');

  // Plugins edit this file by searching its text, which introspection doesn't run.
  const appDelegate = read('AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
  assert.match(appDelegate, /suspendSessionsWhenBackgrounded = false\s+GCKCastContext.setShared/);

  const written = (read('Info.plist') + read('Fourte.entitlements')).replace(
    /(\s*<\/?(key|string|array)>\s*)+/g,
    ' ',
  );
  for (const entry of [
    'UISceneDelegateClassName EXExpoAppSceneDelegate',
    'UIBackgroundModes audio bluetooth-central',
    'CFBundleVersion 7',
    'ITSAppUsesNonExemptEncryption <false/>',
    'com.apple.developer.associated-domains applinks:fourte.test',
  ]) {
    assert.ok(written.includes(` ${entry} `), entry);
  }
  assert.equal(written.match(/UsageDescription Fourte /g).length, 5);

  // The Podfile asks this command for its extra pods.
  const linking = await execa('expo-modules-autolinking', ['resolve', '-p', 'apple', '--json'], {
    cwd: path.join(project, 'ios'),
    preferLocal: true,
  });
  assert.deepEqual(JSON.parse(linking.stdout).extraDependencies, [
    { name: 'google-cast-sdk', version: '~> 4.8.3' },
  ]);
});

test('a release isn’t bundled without the server’s https address', async () => {
  const bundling = 'export:embed --platform android --dev false --bundle-output .cache/release.js';
  await assert.rejects(
    runExpo(bundling, { EXPO_PUBLIC_SERVER_URL: 'http://localhost:4000' }),
    /Set EXPO_PUBLIC_SERVER_URL/,
  );
});
