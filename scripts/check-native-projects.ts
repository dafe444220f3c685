/**
 * Checks the privacy, storage, map, alert, life cycle and bytecode settings of the native projects.
 * Usage: check-native-projects.ts <directory in which `expo prebuild` ran>
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { version as mapsVersion } from 'react-native-maps/package.json';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
/** Libraries declare these, and Gradle merges them in unless the app's manifest removes them. */
const REMOVED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
  // com.google.android.c2dm.permission.RECEIVE, for pushes.
  'RECEIVE',
];
/** expo-task-manager adds 'fetch', and expo-background-task 'processing'. */
const EXPECTED_BACKGROUND_MODES = ['fetch', 'processing'];
const EXPECTED_IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription'];
/** expo-dev-client adds this key, and a build phase that deletes it from release builds. */
const DEBUG_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';
const DEFAULT_STORAGE_MEGABYTES = 6;
/** Earlier versions overwrite an Android marker on insertion, and restore removed ones on remount. */
const MIN_MAPS_VERSION = '1.28.1';

function readProjectFile(relativePath: string): string {
  const projectDirectory = process.argv[2];
  assert(projectDirectory, 'Usage: check-native-projects.ts <project directory>');
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function findSortedMatches(text: string, pattern: RegExp): string[] {
  return [...(text.match(pattern) ?? [])].sort();
}

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }) {
  return findSortedMatches(manifest, /<uses-permission [^>]*>/g)
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => /android:name="[^"]*\.(\w+)"/.exec(element)?.[1]);
}

function checkAndroidProject(mapsApiKey: string): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert(manifest.includes('android:allowBackup="false"'), 'android:allowBackup is not false.');
  assert(manifest.includes(mapsApiKey), 'AndroidManifest.xml lacks GOOGLE_MAPS_API_KEY.');
  assert(
    mapsVersion.localeCompare(MIN_MAPS_VERSION, 'en', { numeric: true }) >= 0,
    `react-native-maps is ${mapsVersion}, expected >= ${MIN_MAPS_VERSION}.`,
  );

  assert.deepEqual(listPermissions(manifest, { isRemoved: false }), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(listPermissions(manifest, { isRemoved: true }), REMOVED_ANDROID_PERMISSIONS);

  const properties = readProjectFile('android/gradle.properties');
  const storageMegabytes = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1]);
  assert(
    storageMegabytes > DEFAULT_STORAGE_MEGABYTES,
    `AsyncStorage_db_size_in_MB is ${storageMegabytes}, expected > ${DEFAULT_STORAGE_MEGABYTES}.`,
  );
}

function checkIosProject(mapsApiKey: string): void {
  const appDelegate = readProjectFile('ios/Shorecall/AppDelegate.swift');
  assert(appDelegate.includes(mapsApiKey), 'AppDelegate.swift lacks GOOGLE_MAPS_API_KEY.');

  const infoPlist = readProjectFile('ios/Shorecall/Info.plist');
  const modes = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(infoPlist)?.[1] ?? '';
  assert.deepEqual(findSortedMatches(modes, /(?<=<string>)[^<]+/g), EXPECTED_BACKGROUND_MODES);
  assert(
    infoPlist.includes('com.expo.modules.backgroundtask.processing'),
    'Info.plist lacks the identifier of the background task.',
  );
  const entitlements = readProjectFile('ios/Shorecall/Shorecall.entitlements');
  assert(!entitlements.includes('aps-environment'), 'The entitlements include aps-environment.');

  // An app that is built with the iOS 27 SDK terminates at launch without the scene life cycle.
  assert(infoPlist.includes('UIApplicationSceneManifest'), 'Info.plist lacks a scene manifest.');
  assert(
    appDelegate.includes('ExpoReactNativeFactoryProvider'),
    'AppDelegate.swift does not provide its React Native factory to the scene delegate.',
  );

  const frenchStrings = readProjectFile('ios/Shorecall/Supporting/fr.lproj/InfoPlist.strings');
  for (const text of [infoPlist, frenchStrings]) {
    const permissions = findSortedMatches(text, /NS\w+UsageDescription/g).filter(
      (key) => key !== DEBUG_IOS_PERMISSION,
    );
    assert.deepEqual(permissions, EXPECTED_IOS_PERMISSIONS);
  }
}

function checkBytecodeSettings(): void {
  assert.match(
    readProjectFile('android/app/build.gradle'),
    /^\s*hermesFlags = .*"-output-source-map", "-fstrip-function-names"/m,
  );
  const xcodeEnvironment = readProjectFile('ios/.xcode.env');
  assert.match(xcodeEnvironment, /^export HERMES_CLI_PATH=.*\/hermes\/build\/bin\/hermesc"$/m);
  assert.match(xcodeEnvironment, /^export SOURCEMAP_FILE=/m);
}

const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
assert(mapsApiKey, 'GOOGLE_MAPS_API_KEY must have the value that prebuild used.');
checkAndroidProject(mapsApiKey);
checkIosProject(mapsApiKey);
checkBytecodeSettings();
console.log('The Android and iOS projects have the expected settings.');
