import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { NoteRow, SwipeRow } from '../../components';
import { useApp, useStack } from '../../hooks';
import { headingOf } from '../../notes';
import type { Day, Folder, NoteSummary } from '../../types';
import { useNoteCommands } from '../useNoteCommands';

interface ListedNoteProps {
  note: NoteSummary;
  folder: Folder | undefined;
  terms: readonly string[];
  /** A row's time is relative to today, so it is drawn again at midnight. */
  today: Day;
}

/** Props are compared by value, because every reload of the list creates new row objects. */
export const ListedNote = memo(function ListedNote({
  note,
  folder,
  terms,
}: ListedNoteProps): ReactElement {
  const { overlays } = useApp();
  const { navigate } = useStack();
  const { pin, favorite, move, trash, restore, deleteForever } = useNoteCommands(note);
  const menu = {
    title: headingOf(note).heading,
    commands: note.deletedAt ? [restore, deleteForever] : [pin, favorite, move, trash],
  };
  return (
    <SwipeRow
      testID="note-row"
      menu={menu}
      onPress={() =>
        note.deletedAt ? overlays.offer(menu) : navigate('Editor', { noteId: note.id })
      }
    >
      <NoteRow note={note} folder={folder} terms={terms} />
    </SwipeRow>
  );
}, isDeepEqual);
