import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Callout, Icon, Margins, NoticeSlot } from '../../components';
import type { Draft } from '../../notes';
import { countCharacters, countUnspacedLetters, plainText } from '../../text';
import type { NoteDetail } from '../../types';
import { counted, formatTimeSpent } from '../../utils';
import { styles } from './EditorScreen.styles';

/** The figures follow the saved text, so a keystroke counts nothing. */
export function EditorStatus({ note, draft }: { note: NoteDetail; draft: Draft }): ReactElement {
  const savedBody = useStore(draft, ({ saved }) => saved.body);
  const isSaved = useStore(draft, ({ text, saved }) => text === saved);
  const failure = useStore(draft, (state) => state.failure);
  const characters = useMemo(
    () => countUnspacedLetters(savedBody) && countCharacters(plainText(savedBody)),
    [savedBody],
  );
  const figures = [
    counted(note.wordCount, 'word'),
    characters && counted(characters, 'character'),
    `${formatTimeSpent(note.dictationMs)} dictated`,
  ];
  const unsaved = failure ? 'Not saved' : 'Saving';

  return (
    <>
      <Margins>
        {failure && (
          <Callout
            tone="caution"
            lead="Not saved yet"
            text={`${failure} Your text is kept, and Sayleaf keeps trying.`}
          />
        )}
        <NoticeSlot />
      </Margins>
      <View style={styles.status}>
        <AppText kind="figure" color="inkFaint" fills>
          {figures.filter(Boolean).join(' · ')}
        </AppText>
        {isSaved && <Icon name="check" size={14} color="inkFaint" />}
        <AppText kind="figure" color={failure ? 'danger' : 'inkFaint'}>
          {isSaved ? 'Saved' : unsaved}
        </AppText>
      </View>
    </>
  );
}
