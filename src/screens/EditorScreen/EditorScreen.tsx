import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Header, Screen } from '../../components';
import { useApp, useLoaded, type RouteProps } from '../../hooks';
import { LockedNote } from './LockedNote';
import { OpenNote } from './OpenNote';

export function EditorScreen({
  route: {
    params: { noteId },
  },
}: RouteProps<'Editor'>): ReactElement {
  const { reader, notes, lock, overlays } = useApp();
  const note = useLoaded(
    useCallback(() => reader.detail(noteId), [reader, noteId]),
    { isActive: useIsFocused() },
  );
  const closings = useStore(lock, (state) => state.closings);
  const [closingsAtOpen] = useState(closings);

  useEffect(
    () => () => void overlays.attempt(() => notes.closeEditor(noteId)),
    [notes, overlays, noteId],
  );

  return (
    <Screen>
      {note?.isConcealed && <LockedNote note={note} promptsAtOnce={closings === closingsAtOpen} />}
      {note && !note.isConcealed && <OpenNote note={note} />}
      {note === null && (
        <>
          <Header kind="page" />
          <EmptyState
            icon="trash"
            title="This note is gone"
            message="It has been deleted from this phone."
          />
        </>
      )}
    </Screen>
  );
}
