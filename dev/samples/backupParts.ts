import type { Backup } from '../../src/backup';
import { FOLDER_COLORS } from '../../src/theme/colors';
import type { Activity, Note } from '../../src/types';
import { DAY_MS, localDay } from '../../src/utils';

export interface SampleNote extends Partial<Note> {
  body: string;
  agoMs: number;
  folder?: string;
  tags?: string[];
}

/** Numbers from 0 up to 1 that a seed fixes. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

/** A habit that has grown over this many days, with no gap in the last twelve. */
export function sampleActivity(days: number, random: () => number): Activity[] {
  return Array.from({ length: days }, (_, ago) => ago)
    .filter((ago) => ago < 12 || (ago > 12 && random() > 0.2 + (0.4 * ago) / days))
    .map((ago) => {
      const words = Math.ceil(random() ** 2 * 1500 * (1 - (0.8 * ago) / days));
      const day = localDay(new Date(Date.now() - ago * DAY_MS));
      return {
        day,
        hour: 7 + Math.floor(random() ** 2 * 16),
        words,
        letters: 0,
        notes: Math.ceil(words / 600),
        dictationMs: words * 400,
      };
    });
}

/** A backup of these notes, with the folders, tags and sessions that they imply. */
export function backupOf(
  prefix: string,
  samples: readonly SampleNote[],
  activity: Activity[],
): Backup {
  const exportedAt = new Date().toISOString();
  const notes = samples.map(({ agoMs, folder = null, tags: _, ...fields }, index) => {
    const at = new Date(Date.now() - agoMs).toISOString();
    const flags = { isPinned: false, isFavorite: false, isLocked: false };
    return {
      id: `${prefix}-${index}`,
      title: '',
      folderId: folder,
      ...flags,
      templateId: null,
      wordCount: 0,
      dictationMs: 0,
      createdAt: at,
      updatedAt: at,
      deletedAt: null,
      ...fields,
    };
  });
  const noteTags = samples.flatMap(({ tags = [] }, index) =>
    tags.map((tagId) => ({ noteId: notes[index]!.id, tagId })),
  );
  const folderNames = [...new Set(samples.flatMap(({ folder }) => folder ?? []))];
  return {
    formatVersion: 1,
    exportedAt,
    notes,
    noteTags,
    activity,
    tags: [...new Set(noteTags.map(({ tagId }) => tagId))].map((name) => ({ id: name, name })),
    folders: folderNames.map((name, sortOrder) => ({
      id: name,
      name,
      color: FOLDER_COLORS[sortOrder]!.value,
      sortOrder,
      createdAt: exportedAt,
    })),
    sessions: notes
      .filter(({ dictationMs }) => dictationMs > 0)
      .map(({ id, createdAt, dictationMs }) => ({
        id,
        noteId: id,
        startedAt: createdAt,
        endedAt: createdAt,
        activeMs: dictationMs,
        wordsAdded: Math.round(dictationMs / 400),
        mode: 'new',
        onDevice: true,
        locale: 'en-US',
        state: 'stopped',
      })),
    templates: [],
    achievements: [],
    settings: {
      locale: 'en-US',
      preferOnDevice: true,
      spokenPunctuation: true,
      lockTimeoutSec: 60,
      lastBackupAt: exportedAt,
    },
  };
}
