import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { speaker } from '../../src/device/speaker';
import { createDatabaseOpener } from '../../src/device/sqlite';
import type { Transfers, Weekday } from '../../src/types';
import { Refusal } from '../../src/utils';
import type { Host } from '../phone/simulatedPhone';
import { browserRecordings } from './browserRecordings';
import { switchableSpeech } from './realMicrophone';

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

/** The browser lets one tab at a time open the database. This one keeps its claim until it closes. */
function claimDatabase(): Promise<boolean> {
  return new Promise((resolve) => {
    const keep = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('sayleaf', { signal: AbortSignal.timeout(2000) }, keep)
      .catch(() => resolve(false));
  });
}

/** Whatever is shared becomes a download. */
export function createBrowserHost(): Host {
  const isOnlyTab = claimDatabase();
  const open = createDatabaseOpener();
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
    async openDatabase() {
      if (await isOnlyTab) return open();
      throw new Refusal('Sayleaf is open in another tab. Close that tab, then reload this page.');
    },
    wrapSpeech: switchableSpeech,
    system: { newId: randomUUID, languageTags: () => [...navigator.languages], firstWeekday },
    storeRecording: (wave) => URL.createObjectURL(new Blob([wave], { type: 'audio/wav' })),
    sharing: {
      copyText: async (text) => void (await setStringAsync(text)),
      shareText: async (text) => download('Shared text.txt', [text]),
      shareFile: async ({ name, uri }) => download(name, outbox.get(uri) ?? []),
    },
  };
}
