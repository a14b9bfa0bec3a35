import type {
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionNativeEventMap,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

export type LibraryEvents = Pick<
  ExpoSpeechRecognitionNativeEventMap,
  'start' | 'result' | 'nomatch' | 'error' | 'end' | 'volumechange'
>;
export type LibraryOptions = ExpoSpeechRecognitionOptions;

/** The part of expo-speech-recognition that the adapter uses. */
export interface SpeechLibrary extends Pick<
  typeof ExpoSpeechRecognitionModule,
  'addListener' | 'start' | 'stop' | 'abort'
> {
  getPermissionsAsync(): Promise<{ granted: boolean }>;
  getMicrophonePermissionsAsync(): Promise<{ granted: boolean }>;
  requestPermissionsAsync(): Promise<{ granted: boolean }>;
  requestMicrophonePermissionsAsync(): Promise<{ granted: boolean }>;
  getSupportedLocales(options: object): Promise<{ locales: string[]; installedLocales: string[] }>;
  androidTriggerOfflineModelDownload(options: { locale: string }): Promise<unknown>;
}
