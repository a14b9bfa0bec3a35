import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { OptionRow, RowGroup } from '../../components';
import { useApp } from '../../hooks';
import type { Question } from '../../stores';
import { formatAge } from '../../utils';
import { BACKUP_CAUTION, useBackupFlows } from '../useBackupFlows';

export function DataGroup({ onReport }: { onReport(report: Question): void }): ReactElement {
  const { preferences, library, overlays } = useApp();
  const lastBackupAt = useStore(preferences, (settings) => settings.lastBackupAt);
  const { exportBackup, importBackup } = useBackupFlows(onReport);

  async function deleteAllData(): Promise<void> {
    const isDeleted = await overlays.withProgress((reportProgress) =>
      library.deleteEverything((fraction) => reportProgress({ title: 'Deleting', fraction })),
    );
    if (isDeleted)
      onReport({ title: 'All data deleted', message: 'Sayleaf is as it was when new.' });
  }

  const confirmDeletion = (): void =>
    overlays.ask({
      title: 'Delete everything?',
      message:
        'Every note, recording, folder, template, achievement and setting is erased from this phone. This cannot be undone, so export a backup first if you may want them back.',
      commands: [{ label: 'Delete all data', isDanger: true, run: deleteAllData }],
    });

  const lastBackup = lastBackupAt ? `Last backup ${formatAge(lastBackupAt)}` : 'No backup yet';
  return (
    <RowGroup heading="Your data" footnote={BACKUP_CAUTION}>
      <OptionRow
        icon="upload"
        label="Export backup"
        aria-label="Export backup"
        accessibilityHint={`${lastBackup}. ${BACKUP_CAUTION}`}
        detail={lastBackup}
        onPress={exportBackup}
      />
      <OptionRow icon="download" label="Import backup" onPress={importBackup} />
      <OptionRow
        icon="trash"
        label="Delete all data"
        isDanger
        trailing={null}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
