import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Header, IconButton } from '../../components';
import { useApp, useIsKeyboardUp, useStack } from '../../hooks';
import { toggleList, type Draft } from '../../notes';
import type { Command } from '../../stores';
import type { NoteDetail } from '../../types';
import { useNoteCommands } from '../useNoteCommands';
import type { BodyHandle } from './BodyInput';
import { SaveTemplateSheet } from './SaveTemplateSheet';

interface EditorHeaderProps extends Partial<BodyHandle> {
  note: NoteDetail;
  draft: Draft;
}

export function EditorHeader({ note, draft, format }: EditorHeaderProps): ReactElement {
  const { notes, sharing, overlays, notices } = useApp();
  const { pin, favorite, trash } = useNoteCommands(note, useStack().goBack);
  const isKeyboardUp = useIsKeyboardUp();
  const { id, isPinned, isFavorite, isLocked } = note;

  const explainTranslate = (): void =>
    overlays.ask({
      title: 'Translate',
      message:
        'In the share sheet, choose a translator app, such as Apple Translate, Google Translate or DeepL. That app gets this note’s text.',
      commands: [{ label: 'Open share sheet', run: () => sharing.share(id) }],
    });

  function offerMore(): void {
    const commands: (Command | null | undefined)[] = [
      {
        label: 'Copy',
        icon: 'copy',
        run: () => sharing.copy(id).then(() => notices.tell('Copied')),
      },
      { label: 'Share', icon: 'share', run: () => sharing.share(id) },
      { label: 'Export .txt', icon: 'file', run: () => sharing.exportText(id) },
      note.memo && { label: 'Share recording', icon: 'waveform', run: () => sharing.shareMemo(id) },
      { label: 'Translate', icon: 'language', run: explainTranslate },
      format && {
        label: 'To-do list',
        icon: 'todo',
        run: () => format((field) => toggleList(field, 'todo')),
      },
      format && {
        label: 'Numbered list',
        icon: 'numbered',
        run: () => format((field) => toggleList(field, 'numbered')),
      },
      {
        label: 'Save as template',
        icon: 'template',
        run: () =>
          overlays.openSheet((close) => (
            <SaveTemplateSheet noteId={id} title={draft.getState().text.title} onClose={close} />
          )),
      },
      trash,
    ];
    overlays.offer({ title: 'More actions', commands: commands.filter((command) => !!command) });
  }

  async function toggleLock(): Promise<void> {
    if (isLocked) await notes.removeLock(id);
    else
      await notes
        .addLock(id)
        .then(() => notices.tell('Locked. It is hidden once you leave it.', 'lock'));
  }

  return (
    <Header kind="page">
      <IconButton
        name="pin"
        label={`${pin.label} note`}
        isSelected={isPinned}
        isFilled={isPinned}
        onPress={pin.run}
      />
      <IconButton
        name="star"
        label={`${favorite.label} note`}
        isSelected={isFavorite}
        isFilled={isFavorite}
        color={isFavorite ? 'star' : 'ink'}
        onPress={favorite.run}
      />
      <IconButton
        name={isLocked ? 'lock' : 'unlocked'}
        label={isLocked ? 'Remove lock' : 'Lock note'}
        isSelected={isLocked}
        onPress={toggleLock}
      />
      <IconButton name="more" label="More actions" onPress={offerMore} />
      {isKeyboardUp && (
        <IconButton
          name="hideKeyboard"
          label="Hide keyboard"
          color="accent"
          onPress={() => Keyboard.dismiss()}
        />
      )}
    </Header>
  );
}
