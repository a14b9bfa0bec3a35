import type { RestoreMode, RestoreReport } from '../backup';
import { useApp } from '../hooks';
import type { ExportReport, PendingImport } from '../services';
import type { Question } from '../stores';
import { counted, formatDate, formatNumber } from '../utils';

export const BACKUP_CAUTION =
  'A backup file is readable by anyone who has it, locked notes included. It holds no audio.';

const sentences = (...parts: (string | false | 0 | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

function describeExport({ notes, memos, files }: ExportReport): string {
  return sentences(
    `It holds ${counted(notes, 'note')}, readable by anyone who has the file.`,
    files > 1 && `It comes in ${files} files: import each of them with Merge.`,
    memos && `It leaves out ${counted(memos, 'voice memo')}. Each can be shared from its note.`,
  );
}

function describeChoice({
  exportedAt,
  part,
  holds,
  wouldRemove,
  newerNoteCount,
}: PendingImport): string {
  return [
    sentences(
      `This backup from ${formatDate(exportedAt)} holds ${counted(holds.notes, 'note')}, ${counted(holds.folders, 'folder')} and ${counted(holds.tags, 'tag')}.`,
      part && `It is part ${part} of several: merge the others too.`,
    ),
    'Merging adds them to this phone and keeps the newer version of each note.',
    sentences(
      `Replacing makes this phone match the file: ${counted(wouldRemove.notes, 'note')} and ${counted(wouldRemove.memos, 'voice memo')} will go.`,
      newerNoteCount && `Newer edits to ${counted(newerNoteCount, 'note')} will be lost.`,
    ),
  ].join('\n\n');
}

function describeImport({ added, copies, ...others }: RestoreReport): string {
  const rest = Object.entries(others).map(([change, count]) =>
    count ? `, ${formatNumber(count)} ${change}` : '',
  );
  return sentences(
    `${counted(added, 'note')} added${rest.join('')}.`,
    copies && `Recently Deleted keeps the earlier text of ${counted(copies, 'note')}.`,
  );
}

interface BackupFlows {
  exportBackup(): Promise<void>;
  /** For a place that does not show the caution already. */
  askToExport(): void;
  importBackup(): Promise<void>;
}

/** The steps of an export and an import. Each ends by reporting what it did. */
export function useBackupFlows(onReport: (report: Question) => void): BackupFlows {
  const { backups, overlays } = useApp();

  async function exportBackup(): Promise<void> {
    const report = await overlays.withProgress((show) =>
      backups.exportAll((fraction) => show({ title: 'Writing the backup', fraction })),
    );
    if (report) onReport({ title: 'Backup created', message: describeExport(report) });
  }

  async function restore(pending: PendingImport, mode: RestoreMode): Promise<void> {
    const report = await overlays.withProgress((show) =>
      pending.restore(mode, (fraction) => show({ title: 'Importing', fraction })),
    );
    if (report) onReport({ title: 'Backup imported', message: describeImport(report) });
  }

  return {
    exportBackup,
    askToExport: () =>
      overlays.ask({
        title: 'Back up your notes',
        message: BACKUP_CAUTION,
        commands: [{ label: 'Export backup', run: exportBackup }],
      }),
    async importBackup() {
      const pending = await overlays.withProgress((show) =>
        backups.pick(() => show({ title: 'Reading the file', fraction: 0 })),
      );
      if (!pending) return;
      overlays.ask({
        title: 'Import this backup?',
        message: describeChoice(pending),
        commands: [
          { label: 'Merge', run: () => restore(pending, 'merge') },
          { label: 'Replace', isDanger: true, run: () => restore(pending, 'replace') },
        ],
      });
    },
  };
}
