import type { LibraryEvents, LibraryOptions, SpeechLibrary } from '../../src/device/speechLibrary';
import type { ConditionStore } from './conditions';
import { createVoice } from './voice';

type ErrorCode = LibraryEvents['error']['error'];

export interface SpeechStandIn {
  library: SpeechLibrary;
  /** The options of the open run. */
  run(): LibraryOptions | null;
  emit<Name extends keyof LibraryEvents>(name: Name, event: LibraryEvents[Name]): void;
  partial(text: string): void;
  final(text: string): void;
  error(code: ErrorCode): void;
  end(): void;
  /** Speaks word by word, as soon as a run is open. */
  say(text: string): void;
}

/** Imitates expo-speech-recognition on each kind of phone, quirks included. */
export function createSpeechStandIn(conditions: ConditionStore): SpeechStandIn {
  const listeners = new Set<{ name: string; listener: (event: never) => void }>();
  let run: LibraryOptions | null = null;
  let open = '';

  const emit: SpeechStandIn['emit'] = (name, event) =>
    [...listeners]
      .filter((each) => each.name === name)
      .forEach(({ listener }) => listener(event as never));

  function result(transcript: string, isFinal: boolean): void {
    open = isFinal ? '' : transcript;
    emit('result', {
      isFinal,
      results: transcript ? [{ transcript, confidence: 0.9, segments: [] }] : [],
    });
  }

  const partial = (text: string): void => result(text, false);
  const error = (code: ErrorCode): void => emit('error', { error: code, message: code });

  function end(): void {
    run = null;
    open = '';
    voice.hush();
    emit('end', null);
  }

  function final(text: string): void {
    const endsRun = conditions.getState().os === 'android12' && run;
    result(text, true);
    if (endsRun && endsRun === run) end();
  }

  function fail(code: ErrorCode): void {
    error(code);
    end();
  }

  const voice = createVoice(conditions, { partial, final, end, emit });
  let hasRequestedPermission = false;

  async function getPermission(): Promise<{ granted: boolean }> {
    return { granted: hasRequestedPermission && conditions.getState().micAllowed };
  }

  function requestPermission(): Promise<{ granted: boolean }> {
    hasRequestedPermission = true;
    return getPermission();
  }

  const library: SpeechLibrary = {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    getPermissionsAsync: getPermission,
    getMicrophonePermissionsAsync: getPermission,
    requestPermissionsAsync: requestPermission,
    requestMicrophonePermissionsAsync: requestPermission,
    androidTriggerOfflineModelDownload: async () => conditions.setState({ onDevice: true }),
    async getSupportedLocales() {
      const locales = [
        'en-US',
        'en-GB',
        'de-DE',
        'fr-FR',
        'es-ES',
        'it-IT',
        'pt-BR',
        'ja-JP',
        'cmn-Hans-CN',
      ];
      const { onDevice, realMicrophone } = conditions.getState();
      return { locales, installedLocales: onDevice && !realMicrophone ? locales : [] };
    },
    start(options) {
      const { micAllowed, online, onDevice } = conditions.getState();
      if (run) return fail('busy');
      if (!micAllowed) return fail('not-allowed');
      if (!online && !(onDevice && options.requiresOnDeviceRecognition)) return fail('network');
      run = options;
      emit('start', null);
      voice.begin(!!options.audioSource);
    },
    abort: () => fail('aborted'),
    stop() {
      const { os } = conditions.getState();
      if (os === 'android13') return fail('client');
      if (open) result(open, true);
      if (os === 'ios18') result('', true);
      end();
    },
  };

  return { library, emit, partial, final, error, end, say: voice.say, run: () => run };
}
