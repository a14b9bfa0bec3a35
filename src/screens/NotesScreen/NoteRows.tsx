import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, type EmptyStateProps } from '../../components';
import { useApp, useToday } from '../../hooks';
import { RETENTION_DAYS } from '../../notes';
import type { Folder, NoteSummary, Shelf } from '../../types';
import { BackupReminder } from './BackupReminder';
import { ListedNote } from './ListedNote';
import { styles } from './NotesScreen.styles';

const NOTHING: Record<Shelf['kind'] | 'search', EmptyStateProps> = {
  all: {
    title: 'No notes yet — tap the mic and start talking.',
    message: 'Your notes stay on this phone. There is no account and no cloud.',
  },
  favorites: {
    icon: 'star',
    title: 'No favorites yet',
    message: 'Tap the star in a note to keep it here.',
  },
  folder: {
    icon: 'folder',
    title: 'This folder is empty',
    message: 'A note that you start now goes into it.',
  },
  deleted: {
    icon: 'trash',
    title: 'Nothing has been deleted',
    message: `Deleted notes wait here for ${RETENTION_DAYS} days before they are erased.`,
  },
  search: {
    icon: 'noMatch',
    title: 'No notes match',
    message: 'Try fewer words or another filter. Locked notes match by their title only.',
  },
};

interface NoteRowsProps {
  folders: readonly Folder[];
  isReminderDue: boolean;
}

export const NoteRows = memo(function NoteRows({
  folders,
  isReminderDue,
}: NoteRowsProps): ReactElement | null {
  const { noteList } = useApp();
  const shown = useStore(noteList, (state) => state.shown);
  const failure = useStore(noteList, (state) => state.failure);
  const today = useToday();
  const list = useRef<FlatList<NoteSummary>>(null);
  useScrollToTop(list);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [shown?.shelf, shown?.terms],
  );

  if (failure) {
    return (
      <EmptyState icon="warning" title="Your notes could not be listed" message={failure}>
        <Button label="Try again" onPress={() => noteList.request({})} />
      </EmptyState>
    );
  }
  if (!shown) return null;
  const { rows, terms, shelf } = shown;

  return (
    <FlatList
      ref={list}
      testID="note-list"
      tabIndex={0}
      data={rows}
      renderItem={({ item }) => (
        <ListedNote
          note={item}
          folder={folders.find(({ id }) => id === item.folderId)}
          terms={terms}
          today={today}
        />
      )}
      ListHeaderComponent={isReminderDue && terms.length === 0 ? BackupReminder : null}
      ListEmptyComponent={<EmptyState {...NOTHING[terms.length ? 'search' : shelf.kind]} />}
      onEndReached={noteList.loadMore}
      onEndReachedThreshold={1.5}
      initialNumToRender={8}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
    />
  );
});
