import type { ReactElement } from 'react';
import { Chip, ChipStrip, TagSheet } from '../../components';
import { useApp, useLoaded } from '../../hooks';
import type { NoteDetail } from '../../types';
import { useNoteCommands } from '../useNoteCommands';

/** The note's folder and tags. */
export function NoteLabels({ note }: { note: NoteDetail }): ReactElement {
  const { folders, overlays } = useApp();
  const all = useLoaded(folders.list);
  const { name = 'No folder', color } = all?.find(({ id }) => id === note.folderId) ?? {};
  const { move } = useNoteCommands(note);
  const editTags = (): void =>
    overlays.openSheet((close) => <TagSheet noteId={note.id} onClose={close} />);
  return (
    <ChipStrip>
      {all && (
        <Chip
          label={name}
          aria-label={`Folder: ${name}`}
          icon="folder"
          dot={color}
          onPress={move.run}
        />
      )}
      {note.tags.map((tag) => (
        <Chip key={tag} label={tag} aria-label={`Tag: ${tag}`} onPress={editTags} />
      ))}
      <Chip label="Tag" aria-label="Add tag" icon="add" onPress={editTags} />
    </ChipStrip>
  );
}
