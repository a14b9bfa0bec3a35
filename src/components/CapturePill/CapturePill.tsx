import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApp, useIsKeyboardUp, useStack } from '../../hooks';
import { IconButton } from '../IconButton';
import { IconWell } from '../IconWell';
import { Touchable } from '../Touchable';
import { useStyles } from './CapturePill.styles';

/** The room that a list leaves at its end, so that the pill covers no row for good. */
export const PILL_CLEARANCE = 112;

/** The three ways to start a note. Each puts it in this folder. */
export function CapturePill({ folderId }: { folderId: string | null }): ReactElement | null {
  const { notes, noteList, overlays } = useApp();
  const { navigate } = useStack();
  const styles = useStyles();
  if (useIsKeyboardUp()) return null;

  const openScreen: typeof navigate = (...args: Parameters<typeof navigate>) => {
    noteList.resetFiltersForNewNote();
    navigate(...args);
  };

  const offerNewNote = (): void =>
    overlays.offer({
      title: 'New note',
      commands: [
        {
          label: 'Blank',
          icon: 'blank',
          run: async () => openScreen('Editor', { noteId: await notes.create(folderId) }),
        },
        { label: 'Template', icon: 'template', run: () => openScreen('Templates', { folderId }) },
      ],
    });

  return (
    <View style={styles.pill}>
      <IconButton
        name="waveform"
        label="Record voice memo"
        onPress={() => openScreen('VoiceMemo', { folderId })}
      />
      <Touchable
        aria-label="Start dictation"
        onPress={() => openScreen('Dictation', { mode: 'new', folderId })}
      >
        <IconWell name="mic" tone="solid" size={68} />
      </Touchable>
      <IconButton name="add" label="New note" onPress={offerNewNote} />
    </View>
  );
}
