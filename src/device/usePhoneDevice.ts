import { useAudioRecorder, type AudioRecorder } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { hearsOnDevice } from '../../modules/sayleaf-privacy';
import type { Device } from '../types';
import { authenticator } from './authenticator';
import { watchPresence } from './presence';
import { createRecognizer, type SpeechPlatform } from './recognizer';
import { createRecorder, RECORDING_OPTIONS } from './recorder';
import { recordings } from './recordings';
import { sharing } from './sharing';
import { speaker } from './speaker';
import { createDatabaseOpener } from './sqlite';
import { system } from './system';
import { transfers } from './transfers';

const ANDROID_13 = 33;

const speechPlatform: SpeechPlatform = {
  iosHearsOnDevice: hearsOnDevice,
  system() {
    if (Platform.OS !== 'android') return 'ios';
    return Platform.Version >= ANDROID_13 ? 'android13' : 'android12';
  },
};

const adapters: Omit<Device, 'recorder'> = {
  openDatabase: createDatabaseOpener(),
  recognizer: createRecognizer(ExpoSpeechRecognitionModule, speechPlatform),
  presence: watchPresence(),
  speaker,
  recordings,
  transfers,
  sharing,
  authenticator,
  system,
};

function attachRecorder(nativeRecorder: AudioRecorder): Device {
  return Object.assign(adapters, { recorder: createRecorder(nativeRecorder) });
}

/**
 * Returns the same device object on every mount. Only its recorder is replaced, because expo-audio
 * creates that in a hook and releases it on unmount.
 */
export function usePhoneDevice(): Device {
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(() => attachRecorder(nativeRecorder), [nativeRecorder]);
}
