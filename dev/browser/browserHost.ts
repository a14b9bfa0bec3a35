import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { speaker } from '../../src/device/speaker';
import type { SpeechLibrary } from '../../src/device/speechLibrary';
import { createDatabaseOpener } from '../../src/device/sqlite';
import type { Transfers, Weekday } from '../../src/types';
import type { ConditionStore } from '../phone/conditions';
import type { Host } from '../phone/simulatedPhone';
import { browserRecordings } from './browserRecordings';

function firstWeekday(): Weekday {
  const locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale) as {
    getWeekInfo?(): { firstDay: number };
  };
  return ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday;
}

function download(name: string, parts: BlobPart[]): void {
  const href = URL.createObjectURL(new Blob(parts));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Each run goes to the browser's own recognizer if the panel asks for that as the run starts. */
function withRealMicrophone(standIn: SpeechLibrary, conditions: ConditionStore): SpeechLibrary {
  const real: SpeechLibrary = ExpoSpeechRecognitionModule;
  let inUse = standIn;
  return {
    ...standIn,
    addListener(name, listener) {
      const subscriptions = [standIn, real].map((library) => library.addListener(name, listener));
      return { remove: () => subscriptions.forEach((each) => each.remove()) };
    },
    stop: () => inUse.stop(),
    abort: () => inUse.abort(),
    start(options) {
      inUse = conditions.getState().realMicrophone && !options.audioSource ? real : standIn;
      inUse.start(options);
    },
  };
}

/** Whatever is shared becomes a download. */
export function createBrowserHost(): Host {
  const outbox = new Map<string, Blob[]>();

  function post(name: string, parts: Blob[]): { name: string; uri: string } {
    const uri = randomUUID();
    outbox.set(uri, parts);
    return { name, uri };
  }

  const transfers: Transfers = {
    create(name) {
      const parts: Blob[] = [];
      return { ...post(name, parts), append: (text) => parts.push(new Blob([text])) };
    },
    copy: async (uri, name) => post(name, [await (await fetch(uri)).blob()]),
    sweep: () => outbox.clear(),
    async pick() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file
        ? {
            sizeBytes: file.size,
            bytes: async () => new Uint8Array(await file.arrayBuffer()),
            release() {},
          }
        : null;
    },
  };

  return {
    speaker,
    transfers,
    recordings: browserRecordings,
    openDatabase: createDatabaseOpener(),
    wrapSpeech: withRealMicrophone,
    system: { newId: randomUUID, languageTags: () => [...navigator.languages], firstWeekday },
    storeRecording: (wave) => URL.createObjectURL(new Blob([wave], { type: 'audio/wav' })),
    sharing: {
      copyText: async (text) => void (await setStringAsync(text)),
      shareText: async (text) => download('Shared text.txt', [text]),
      shareFile: async ({ name, uri }) => download(name, outbox.get(uri) ?? []),
    },
  };
}
