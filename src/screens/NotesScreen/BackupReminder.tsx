import type { ReactElement } from 'react';
import { Button, Callout, IconButton, Margins } from '../../components';
import { useApp } from '../../hooks';
import { useBackupFlows } from '../useBackupFlows';

export function BackupReminder(): ReactElement {
  const { backups, overlays } = useApp();
  const { askToExport } = useBackupFlows(overlays.ask);
  return (
    <Margins>
      <Callout tone="plain" icon="upload" text="Some notes are in no backup.">
        <Button tone="link" label="Back up" onPress={askToExport} />
        <IconButton
          name="close"
          label="Dismiss reminder"
          size={18}
          onPress={backups.dismissReminder}
        />
      </Callout>
    </Margins>
  );
}
