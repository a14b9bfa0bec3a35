import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Recorder } from '../types';
import { clamp, orAfter } from '../utils';
import { MEMO_FORMATS } from './memoFormat';
import { ensurePermission } from './permissions';

const QUIETEST_DB = -60;
const FINISH_TIMEOUT_MS = 500;

export const RECORDING_OPTIONS: RecordingOptions = {
  ...MEMO_FORMATS[Platform.OS === 'android' ? 'android' : 'ios'],
  directory: 'document',
  extension: '.m4a',
  numberOfChannels: 1,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** `native` comes from `useAudioRecorder(RECORDING_OPTIONS)`. */
export function createRecorder(native: AudioRecorder): Recorder {
  let open: { uri: string | null } | null = null;
  let hasFailed = false;
  let onFinish: ((status: RecordingStatus) => void) | undefined;

  native.addListener('recordingStatusUpdate', (status) => {
    hasFailed ||= status.hasError || (status.isFinished && open !== null);
    if (status.isFinished) onFinish?.(status);
  });

  return {
    requestPermission: () =>
      ensurePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    async start() {
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      // Without the options, iOS would write over the last file.
      await native.prepareToRecordAsync(RECORDING_OPTIONS);
      // Read now, because iOS moves on to a new file if its media services restart.
      open = { uri: native.uri };
      hasFailed = false;
      native.record();
    },
    pause: () => native.pause(),
    resume: () => native.record(),
    read() {
      const { isRecording, durationMillis, metering = QUIETEST_DB } = native.getStatus();
      return {
        isRecording,
        hasFailed,
        durationMs: durationMillis,
        level: clamp(1 - metering / QUIETEST_DB, 0, 1),
      };
    },
    async stop() {
      if (!open) return null;
      const { uri } = open;
      open = null;
      // A failed stop resolves too. Only the event that follows it tells.
      const finish = new Promise<RecordingStatus | null>((resolve) => (onFinish = resolve));
      await native.stop();
      return (await orAfter(FINISH_TIMEOUT_MS, null, finish))?.url ?? uri;
    },
  };
}
