import {
  countNotesAndMemos,
  listActivity,
  listFolders,
  listSessions,
  listTags,
  listTemplates,
  wholeNotesAfter,
} from '../database';
import { countUtf8Bytes } from '../text';
import type {
  Achievement,
  Instant,
  OnProgress,
  OutgoingFile,
  PortableSettings,
  Sql,
  Transfers,
} from '../types';
import { localDay, Refusal } from '../utils';
import {
  FORMAT_VERSION,
  LARGEST_BACKUP_BYTES,
  NOTE_FIELDS,
  SETTINGS_FIELDS,
  type Backup,
} from './format';

const NOTES_PER_READ = 200;
const CLOSING_BYTES = 64;

export interface BackupOrder {
  exportedAt: Instant;
  settings: PortableSettings;
  achievements: Achievement[];
  createFile: Transfers['create'];
  onProgress: OnProgress;
  largestBytes?: number;
}

interface PartWriter {
  /** False if the note would make the file too large. */
  add(note: string, links: string[]): boolean;
  flush(): void;
  close(part: number | undefined): void;
}

/** `head` is the JSON of everything but the notes and their tags. */
function openPart(append: (text: string) => void, head: string, largestBytes: number): PartWriter {
  const allLinks: string[] = [];
  let pending = `${head.slice(0, -1)},"notes":[`;
  let separator = '\n';
  let bytes = countUtf8Bytes(pending) + CLOSING_BYTES;
  return {
    add(note, links) {
      bytes += countUtf8Bytes(`${separator}${note},${links.join()}`);
      if (bytes > largestBytes) return false;
      pending += separator + note;
      separator = ',\n';
      allLinks.push(...links);
      return true;
    },
    flush() {
      append(pending);
      pending = '';
    },
    close: (part) =>
      append(`${pending}\n],"noteTags":[${allLinks.join()}]${part ? `,"part":${part}` : ''}}\n`),
  };
}

/** Streams the library into one file, or into several if one would be too large to import. */
export async function writeBackup(sql: Sql, order: BackupOrder): Promise<OutgoingFile[]> {
  const { exportedAt, achievements, largestBytes = LARGEST_BACKUP_BYTES } = order;
  const total = (await countNotesAndMemos(sql)).notes;
  const tags = await listTags(sql);
  const tagIds = new Map(tags.map((tag) => [tag.name, tag.id]));
  const head = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt,
    settings: JSON.parse(JSON.stringify(order.settings, SETTINGS_FIELDS)) as Backup['settings'],
    folders: await listFolders(sql),
    tags,
    templates: await listTemplates(sql),
    achievements: achievements.map(({ code, earnedAt, progress, target }) => ({
      code,
      earnedAt,
      progress,
      target,
    })),
    sessions: await listSessions(sql),
    activity: await listActivity(sql),
  } satisfies Omit<Backup, 'notes' | 'noteTags'>);

  const files: OutgoingFile[] = [];
  function nextPart(): PartWriter {
    const suffix = files.length ? ` part ${files.length + 1}` : '';
    const file = order.createFile(`Sayleaf backup ${localDay(new Date(exportedAt))}${suffix}.json`);
    files.push(file);
    return openPart(file.append, head, largestBytes);
  }

  let part = nextPart();
  for (let written = 0, lastSeq = 0; written < total;) {
    for (const note of await wholeNotesAfter(sql, lastSeq, NOTES_PER_READ)) {
      const json = JSON.stringify(note, NOTE_FIELDS);
      const links = note.tags.map((name) =>
        JSON.stringify({ noteId: note.id, tagId: tagIds.get(name) }),
      );
      if (!part.add(json, links)) {
        part.close(files.length);
        part = nextPart();
        if (!part.add(json, links))
          throw new Refusal(
            'Your templates are too large for a backup. Delete some and try again.',
          );
      }
      lastSeq = note.seq;
      written += 1;
    }
    part.flush();
    order.onProgress(written / total);
  }
  part.close(files.length > 1 ? files.length : undefined);
  return files;
}
