import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { SoundReading, Speaker } from '../../src/types';
import type { Host } from '../phone/simulatedPhone';
import { waveDurationMs } from '../phone/wave';
import { openNodeSql, type NodeSql } from './nodeSql';

const READING_MS = 200;

export interface NodeHost extends Host {
  sql: NodeSql;
  /** Everything that has left the app. */
  sent: { via: 'clipboard' | 'text' | 'file'; name?: string; uri?: string; text?: string }[];
  /** The file that the user will choose in the picker. */
  picker: { file: string | null };
  playing: Set<string>;
}

function createSpeaker(playing: Set<string>): Speaker {
  const measure: Speaker['measure'] = async (uri) => {
    const bytes = fs.readFileSync(uri);
    return bytes.toString('latin1', 0, 4) === 'RIFF' ? waveDurationMs(bytes.length) : null;
  };
  return {
    measure,
    async play(uri, fromMs, onReading: (reading: SoundReading) => void) {
      const durationMs = (await measure(uri)) ?? 0;
      let positionMs = fromMs;
      playing.add(uri);
      const ticker = setInterval(() => {
        positionMs += READING_MS;
        onReading({
          isPlaying: true,
          hasFailed: false,
          hasEnded: positionMs >= durationMs,
          positionMs,
        });
      }, READING_MS);
      return {
        seek: async (to) => void (positionMs = to),
        close() {
          clearInterval(ticker);
          playing.delete(uri);
        },
      };
    },
  };
}

/** A phone whose storage is a folder, for Jest and the benchmarks. */
export function createNodeHost(folder: string): NodeHost {
  const at = (...names: string[]): string => path.join(folder, ...names);
  for (const name of ['Audio', 'Cache']) fs.mkdirSync(at(name), { recursive: true });
  const sql = openNodeSql(at('sayleaf.db'));
  const sent: NodeHost['sent'] = [];
  const picker: NodeHost['picker'] = { file: null };
  const playing = new Set<string>();

  function store(subfolder: string, extension: string, content: Uint8Array | string): string {
    const uri = at(subfolder, `${Date.now()}-${randomUUID()}${extension}`);
    fs.writeFileSync(uri, content);
    return uri;
  }

  return {
    sql,
    sent,
    picker,
    playing,
    openDatabase: async () => sql,
    speaker: createSpeaker(playing),
    storeRecording: (wave) => store('Audio', '.wav', wave),
    system: { newId: randomUUID, languageTags: () => ['en-US'], firstWeekday: () => 1 },
    recordings: {
      adopt: async (uri) => `Audio/${path.basename(uri)}`,
      list: async () => fs.readdirSync(at('Audio')).map((name) => `Audio/${name}`),
      find: async (file) =>
        fs.existsSync(at(file)) ? { uri: at(file), sizeBytes: fs.statSync(at(file)).size } : null,
      remove: async (file) => fs.rmSync(at(file), { force: true }),
    },
    sharing: {
      copyText: async (text) => void sent.push({ via: 'clipboard', text }),
      shareText: async (text) => void sent.push({ via: 'text', text }),
      shareFile: async ({ name, uri }) => void sent.push({ via: 'file', name, uri }),
    },
    transfers: {
      create(name) {
        const uri = store('Cache', '', '');
        return { name, uri, append: (text) => fs.appendFileSync(uri, text) };
      },
      copy: async (uri, name) => ({ name, uri: store('Cache', '', fs.readFileSync(uri)) }),
      async pick() {
        const { file } = picker;
        return file
          ? {
              sizeBytes: fs.statSync(file).size,
              bytes: async () => fs.readFileSync(file),
              release: () => (picker.file = null),
            }
          : null;
      },
      sweep(time) {
        for (const name of fs.readdirSync(at('Cache'))) {
          if (parseInt(name, 10) < time) fs.rmSync(at('Cache', name));
        }
      },
    },
  };
}
