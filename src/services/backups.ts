import {
  readBackup,
  restoreBackup,
  writeBackup,
  type RestoreMode,
  type RestoreReport,
} from '../backup';
import {
  countNewerNotes,
  countNotesAndMemos,
  firstNoteTimeIfChanged,
  readSettings,
} from '../database';
import { awardAchievements, readStandings } from '../insights';
import type { Instant, OnProgress } from '../types';
import { DAY_MS, instantNow } from '../utils';
import type { Core } from './core';
import type { Habits } from './habits';
import { unlockLibrary } from './library';
import { offerFile } from './noteSharing';

const REMINDER_DAYS = 30;

export interface ExportReport {
  notes: number;
  /** How many recordings it leaves out. */
  memos: number;
  files: number;
}

/** A file that has been read and found valid. Its notes stay behind this face. */
export interface PendingImport {
  exportedAt: Instant;
  part?: number;
  holds: { notes: number; folders: number; tags: number };
  /** What Replace would remove from the phone. */
  wouldRemove: { notes: number; memos: number };
  /** The number of notes whose newer edits Replace would overwrite. */
  newerNoteCount: number;
  restore(mode: RestoreMode, onProgress: OnProgress): Promise<RestoreReport | null>;
}

/** Null means that the user cancelled an unlock or the picker. */
export interface Backups {
  exportAll(onProgress: OnProgress): Promise<ExportReport | null>;
  pick(onPicked: () => void): Promise<PendingImport | null>;
  isReminderDue(): Promise<boolean>;
  dismissReminder(): Promise<void>;
}

export function createBackups(core: Core, habits: Habits): Backups {
  const { db, device, preferences, drafts, purger } = core;

  return {
    async exportAll(onProgress) {
      if (!(await unlockLibrary(core, 'Export a backup'))) return null;
      onProgress(0);
      await drafts.saveAll();
      const exportedAt = instantNow();
      const { files, counts } = await db.read(async (sql) => ({
        counts: await countNotesAndMemos(sql),
        files: await writeBackup(sql, {
          exportedAt,
          settings: { ...preferences.getState(), lastBackupAt: exportedAt },
          achievements: await readStandings(sql, exportedAt, true),
          createFile: device.transfers.create,
          onProgress,
        }),
      }));
      for (const file of files) await offerFile(device.sharing, file, 'backup');
      await preferences.change({ lastBackupAt: exportedAt });
      await habits.award(exportedAt);
      return { ...counts, files: files.length };
    },

    async pick(onPicked) {
      const mayImport = (): Promise<boolean> => unlockLibrary(core, 'Import a backup');
      const file = (await mayImport()) && (await device.transfers.pick());
      if (!file) return null;
      onPicked();
      const backup = await readBackup(file).finally(file.release);
      const { exportedAt, part, notes, folders, tags } = backup;
      return {
        exportedAt,
        part,
        holds: { notes: notes.length, folders: folders.length, tags: tags.length },
        wouldRemove: await db.read((sql) =>
          countNotesAndMemos(
            sql,
            notes.map(({ id }) => id),
          ),
        ),
        newerNoteCount: await db.read((sql) => countNewerNotes(sql, notes)),
        async restore(mode, onProgress) {
          // The question may have stood on the screen past the lock's timeout.
          if (!(await mayImport())) return null;
          onProgress(0);
          await drafts.saveAll();
          const report = await (mode === 'replace' ? purger : db).erase(async (sql) => {
            const restored = await restoreBackup(sql, backup, {
              mode,
              newId: device.system.newId,
              onProgress,
            });
            // Awarded here, so that none of them is news afterwards.
            await awardAchievements(sql, instantNow());
            return restored;
          });
          await preferences.reload();
          return report;
        },
      };
    },

    async isReminderDue() {
      const { lastBackupAt = null, reminderDismissedAt = null } = await db.read(readSettings);
      const firstNoteAt = await db.read((sql) => firstNoteTimeIfChanged(sql, lastBackupAt));
      const isLongAgo = (time: Instant | null): boolean =>
        !time || Date.now() - Date.parse(time) >= REMINDER_DAYS * DAY_MS;
      return (
        firstNoteAt !== null && [firstNoteAt, lastBackupAt, reminderDismissedAt].every(isLongAgo)
      );
    },

    dismissReminder: () => preferences.change({ reminderDismissedAt: instantNow() }),
  };
}
