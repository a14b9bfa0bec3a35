import type { OnDeviceSupport, Recognizer, SpeechRequest } from '../types';
import { orAfter } from '../utils';
import { MEMO_FORMATS } from './memoFormat';
import { ensurePermission } from './permissions';
import type { LibraryOptions, SpeechLibrary } from './speechLibrary';
import { createSpeechTurns } from './speechTurns';

const SUPPORT_TIMEOUT_MS = 2000;
const PCM_16_BIT = 2;
const ANDROID_TAGS: Record<string, string> = {
  'zh-CN': 'cmn-Hans-CN',
  'zh-TW': 'cmn-Hant-TW',
  'zh-HK': 'yue-Hant-HK',
  'he-IL': 'iw-IL',
};

export interface SpeechPlatform {
  /** `android13` is 13 and later, and `android12` is 12 and earlier. */
  system(): 'ios' | 'android13' | 'android12';
  /** The library answers only for the phone's default language. */
  iosHearsOnDevice(locale: string): Promise<boolean>;
}

export function createRecognizer(
  library: SpeechLibrary,
  { system, iosHearsOnDevice }: SpeechPlatform,
): Recognizer {
  const startInTurn = createSpeechTurns(library);
  const tagFor = (locale: string): string => (system() !== 'ios' && ANDROID_TAGS[locale]) || locale;

  async function querySupport(locale: string): Promise<OnDeviceSupport> {
    if (system() === 'ios') return (await iosHearsOnDevice(locale)) ? 'certain' : 'absent';
    if (system() === 'android12') return 'unknown';
    const { locales, installedLocales } = await library.getSupportedLocales({});
    if (installedLocales.includes(tagFor(locale))) return 'certain';
    return locales.includes(tagFor(locale)) ? 'downloadable' : 'absent';
  }

  function optionsFor({
    locale,
    onDevice,
    addsPunctuation,
    hints,
    fileUri,
  }: SpeechRequest): LibraryOptions {
    return {
      lang: tagFor(locale),
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      requiresOnDeviceRecognition: onDevice,
      addsPunctuation,
      contextualStrings: hints,
      iosTaskHint: 'dictation',
      // Earlier systems fail to start on a key that they do not know.
      ...(system() === 'android13' && {
        androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
      }),
      ...(fileUri
        ? {
            audioSource: {
              uri: fileUri,
              audioChannels: 1,
              audioEncoding: PCM_16_BIT,
              sampleRate: MEMO_FORMATS.android.sampleRate,
            },
          }
        : { volumeChangeEventOptions: { enabled: true, intervalMillis: 100 } }),
    };
  }

  return {
    canHearFiles: () => system() !== 'android12',
    start: (request, listener) => startInTurn(optionsFor(request), listener),
    // Android's query can reject, or never answer.
    onDeviceSupport: (locale) =>
      orAfter(SUPPORT_TIMEOUT_MS, 'unknown', querySupport(locale)).catch(() => 'unknown'),
    async downloadModel(locale) {
      await library.androidTriggerOfflineModelDownload({ locale: tagFor(locale) });
    },
    requestPermission(onDevice) {
      // The iOS speech permission dialog states that audio is sent to Apple, so it is requested
      // only when `onDevice` is false.
      const isGranted = onDevice
        ? ensurePermission(
            () => library.getMicrophonePermissionsAsync(),
            () => library.requestMicrophonePermissionsAsync(),
          )
        : ensurePermission(
            () => library.getPermissionsAsync(),
            () => library.requestPermissionsAsync(),
          );
      return isGranted.catch(() => false);
    },
  };
}
