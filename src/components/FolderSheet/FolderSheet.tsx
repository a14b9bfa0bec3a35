import { useState, type ReactElement } from 'react';
import { useApp, useSubmit } from '../../hooks';
import { FOLDER_COLORS } from '../../theme';
import type { Folder } from '../../types';
import { Button } from '../Button';
import { Dot } from '../Dot';
import { Margins } from '../Margins';
import { Sheet, type Closable } from '../Sheet';
import { Stack } from '../Stack';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { useStyles } from './FolderSheet.styles';

interface FolderSheetProps extends Closable {
  /** Without one, it makes a new folder. */
  folder?: Folder;
  /** How many folders there are, so that a new one starts with the next color. */
  folderCount: number;
  onSaved?(id: string): unknown;
}

export function FolderSheet({
  folder,
  folderCount,
  onSaved,
  onClose,
}: FolderSheetProps): ReactElement {
  const { folders, overlays } = useApp();
  const styles = useStyles();
  const [name, setName] = useState(folder?.name ?? '');
  const [color, setColor] = useState(
    folder?.color ?? FOLDER_COLORS[folderCount % FOLDER_COLORS.length]!.value,
  );
  const { error, submit } = useSubmit(() =>
    folders.save({ id: folder?.id, name, color }).then(onSaved).then(onClose),
  );

  const askToDelete = (doomed: Folder): void =>
    overlays.ask({
      title: `Delete “${doomed.name}”?`,
      message: 'Its notes are kept, and move to “No folder”.',
      commands: [
        { label: 'Delete', isDanger: true, run: () => folders.remove(doomed.id).then(onClose) },
      ],
    });

  return (
    <Sheet title={folder ? 'Edit folder' : 'New folder'} onClose={onClose}>
      <Margins>
        <TextField
          label="Folder name"
          showsLabel
          autoFocus={!folder}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
          returnKeyType="done"
          error={error}
        />
        <Stack isRow wraps>
          {FOLDER_COLORS.map(({ name: colorName, value }) => (
            <Touchable
              key={value}
              aria-label={colorName}
              isSelected={value === color}
              onPress={() => setColor(value)}
              style={[styles.swatch, value === color && styles.chosen]}
            >
              <Dot color={value} size={30} />
            </Touchable>
          ))}
        </Stack>
        <Button label={folder ? 'Save' : 'Create folder'} onPress={submit} />
        {folder && (
          <Button tone="danger" label="Delete folder" onPress={() => askToDelete(folder)} />
        )}
      </Margins>
    </Sheet>
  );
}
