import { useAudioRecorder } from 'expo-audio';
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

/** The real phone. It is a hook because expo-audio hands out its recorder through one. */
export function usePhoneDevice(): Device {
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(
    () => ({
      openDatabase: createDatabaseOpener(),
      recognizer: createRecognizer(ExpoSpeechRecognitionModule, speechPlatform),
      recorder: createRecorder(nativeRecorder),
      presence: watchPresence(),
      speaker,
      recordings,
      transfers,
      sharing,
      authenticator,
      system,
    }),
    [nativeRecorder],
  );
}
