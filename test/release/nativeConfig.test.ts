import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import withOfflineRelease from '../../plugins/withOfflineRelease';
import { newPhone } from '../support/phones';

const introspect = [
  '--env-file=scripts/expo.env',
  'node_modules/expo/bin/cli',
  'config',
  '--type',
  'introspect',
  '--json',
];
const { android, ios } = JSON.parse(execFileSync(process.execPath, introspect))._internal
  .modResults;
const { manifest } = android.manifest;

const permissions = (isRemoved) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('Android asks for little, runs no service and backs nothing up', () => {
  expect(permissions(false)).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(manifest.application[0].service ?? []).toEqual([]);
});

test('an Android release build loses the INTERNET permission', async () => {
  const { folder } = newPhone();
  const config = withOfflineRelease({ name: 'Sayleaf' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot: folder } });
  expect(
    fs.readFileSync(path.join(folder, 'app/src/release/AndroidManifest.xml'), 'utf8'),
  ).toContain('"android.permission.INTERNET" tools:node="remove"');
});

test('iOS has no background mode or entitlement, and explains each permission in our words', () => {
  expect([
    ios.infoPlist.UIBackgroundModes,
    ios.infoPlist.UIFileSharingEnabled,
    ios.entitlements,
  ]).toEqual([undefined, undefined, {}]);
  // The development client's local-network text is stripped from release builds by its own build phase.
  const usages = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  const ours = expect.stringMatching(/^Sayleaf /);
  expect(Object.fromEntries(usages)).toEqual({
    NSFaceIDUsageDescription: ours,
    NSMicrophoneUsageDescription: ours,
    NSSpeechRecognitionUsageDescription: ours,
  });
});

test('the installed speech library writes no transcript to Android’s log', () => {
  const source = fs.readFileSync(
    'node_modules/expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
    'utf8',
  );
  expect(source).toContain('fun log(');
  expect(source).not.toMatch(/Log\.\w\([^)]*\bmessage\)/);
});
