import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout, OptionRow, RowGroup } from '../../components';
import { useApp } from '../../hooks';
import type { Question } from '../../stores';
import { formatAge } from '../../utils';
import { BACKUP_CAUTION, useBackupFlows } from '../useBackupFlows';

export function DataGroup(): ReactElement {
  const { preferences, library, overlays } = useApp();
  const lastBackupAt = useStore(preferences, (settings) => settings.lastBackupAt);
  const [report, setReport] = useState<Question>();
  const { exportBackup, importBackup } = useBackupFlows(setReport);
  useFocusEffect(useCallback(() => () => setReport(undefined), []));

  async function deleteEverything(): Promise<void> {
    if (await library.deleteEverything())
      setReport({ title: 'All data deleted', message: 'Sayleaf is as it was when new.' });
  }

  const askToDelete = (): void =>
    overlays.ask({
      title: 'Delete everything?',
      message:
        'Every note, recording, folder, template, achievement and setting is erased from this phone. This cannot be undone, so export a backup first if you may want them back.',
      commands: [{ label: 'Delete all data', isDanger: true, run: deleteEverything }],
    });

  const lastBackup = lastBackupAt ? `Last backup ${formatAge(lastBackupAt)}` : 'No backup yet';
  return (
    <>
      {report && <Callout tone="good" icon="check" lead={report.title} text={report.message} />}
      <RowGroup heading="Your data" footnote={BACKUP_CAUTION}>
        <OptionRow
          icon="upload"
          label="Export backup"
          aria-label="Export backup"
          accessibilityHint={lastBackup}
          detail={lastBackup}
          onPress={exportBackup}
        />
        <OptionRow icon="download" label="Import backup" onPress={importBackup} />
        <OptionRow
          icon="trash"
          label="Delete all data"
          isDanger
          trailing={null}
          onPress={askToDelete}
        />
      </RowGroup>
    </>
  );
}
