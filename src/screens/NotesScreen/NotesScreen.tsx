import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  CapturePill,
  Header,
  IconButton,
  Margins,
  Screen,
  SearchField,
  ShelfChips,
} from '../../components';
import { useApp, useLoaded, useStack } from '../../hooks';
import { NoteRows } from './NoteRows';

export function NotesScreen(): ReactElement {
  const { noteList, folders, reader, backups, lock } = useApp();
  const { navigate } = useStack();
  const folderId = useStore(noteList, ({ shelf }) =>
    shelf.kind === 'folder' ? shelf.folderId : null,
  );
  const isUnlocked = useStore(lock, (state) => state.isUnlocked);
  useFocusEffect(noteList.watch);

  const loadLibrary = useCallback(async () => {
    const [all, holdings, isReminderDue] = await Promise.all([
      folders.list(),
      reader.holdings(),
      backups.isReminderDue(),
    ]);
    return {
      folders: all,
      hasNotes: holdings.listedNotes + holdings.deletedNotes > 0,
      isReminderDue,
    };
  }, [folders, reader, backups]);
  const library = useLoaded(loadLibrary, { isActive: useIsFocused(), outlastsLock: true });

  const hasFilters = library && (library.hasNotes || library.folders.length > 0);
  const isFilterGone =
    library &&
    (!hasFilters || (folderId !== null && !library.folders.some(({ id }) => id === folderId)));
  useEffect(() => {
    if (isFilterGone) noteList.request({ shelf: { kind: 'all' }, query: '' });
  }, [isFilterGone, noteList]);

  return (
    <Screen>
      <Header kind="tab" title="Notes">
        {isUnlocked && (
          <IconButton name="unlocked" label="Lock now" color="accent" onPress={lock.lockNow} />
        )}
        <IconButton name="folder" label="Folders" onPress={() => navigate('Folders')} />
      </Header>
      {hasFilters && (
        <>
          <Margins>
            <SearchField />
          </Margins>
          <ShelfChips folders={library.folders} />
        </>
      )}
      {library && <NoteRows folders={library.folders} isReminderDue={library.isReminderDue} />}
      <CapturePill folderId={folderId} />
    </Screen>
  );
}
