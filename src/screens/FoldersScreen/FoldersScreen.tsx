import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  FolderSheet,
  Header,
  IconButton,
  OptionRow,
  Page,
  RowGroup,
  Screen,
} from '../../components';
import { useApp, useLoaded } from '../../hooks';
import type { Folder } from '../../types';
import { counted } from '../../utils';

export function FoldersScreen(): ReactElement {
  const { folders, overlays } = useApp();
  const all = useLoaded(folders.listWithCounts);
  const edit = (folder?: Folder): void =>
    overlays.openSheet((close) => (
      <FolderSheet folder={folder} folderCount={all?.length ?? 0} onClose={close} />
    ));

  return (
    <Screen>
      <Header kind="page" title="Folders">
        {!!all?.length && <IconButton name="add" label="New folder" onPress={edit} />}
      </Header>
      <Page>
        {all?.length === 0 && (
          <EmptyState
            icon="folder"
            title="No folders yet"
            message="Give each class, story or project a folder and a color."
          >
            <Button label="New folder" icon="add" onPress={edit} />
          </EmptyState>
        )}
        <RowGroup>
          {all?.map((folder) => (
            <OptionRow
              key={folder.id}
              dot={folder.color}
              label={folder.name}
              value={counted(folder.noteCount, 'note')}
              onPress={() => edit(folder)}
            />
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
}
