import { randomUUID } from 'expo-crypto';
import type { RecordingFiles } from '../../src/types';

const shelf = (): Promise<Cache> => caches.open('sayleaf-recordings');

/** The memo folder, kept in the browser's cache storage so that it survives a reload. */
export const browserRecordings: RecordingFiles = {
  async adopt(uri) {
    const audio = await (await fetch(uri)).blob();
    const path = `Audio/${randomUUID()}.${audio.type.includes('webm') ? 'webm' : 'wav'}`;
    await (await shelf()).put(`/${path}`, new Response(audio));
    return path;
  },
  list: async () => (await (await shelf()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  async find(path) {
    const audio = await (await (await shelf()).match(`/${path}`))?.blob();
    return audio ? { uri: URL.createObjectURL(audio), sizeBytes: audio.size } : null;
  },
  remove: async (path) => void (await (await shelf()).delete(`/${path}`)),
};
