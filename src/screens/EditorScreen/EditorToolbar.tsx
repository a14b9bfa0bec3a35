import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BottomBar, Button, IconButton, IconWell, Touchable } from '../../components';
import { useStack } from '../../hooks';
import { toggleEmphasis, toggleList } from '../../notes';
import type { BodyHandle } from './BodyInput';
import { styles } from './EditorScreen.styles';

// The widths, in points, of the toolbar without the word "Append", and of that word.
const FIXED_WIDTH = 296;
const LABEL_WIDTH = 58;

export type EditorView = 'write' | 'preview' | 'find';

interface EditorToolbarProps extends Partial<BodyHandle> {
  noteId: string;
  view: EditorView;
  onView(view: EditorView): void;
}

export function EditorToolbar({ noteId, view, onView, format }: EditorToolbarProps): ReactElement {
  const { navigate } = useStack();
  const { width, fontScale } = useWindowDimensions();
  const isPreview = view === 'preview';
  const formatting = (change: Parameters<BodyHandle['format']>[0]) => ({
    disabled: !format,
    onPress: () => format?.(change),
  });
  const append = {
    'aria-label': 'Append dictation',
    style: styles.append,
    onPress: () => navigate('Dictation', { mode: 'append', noteId }),
  };

  return (
    <BottomBar style={styles.toolbar}>
      <IconButton
        name="bold"
        label="Bold"
        {...formatting((field) => toggleEmphasis(field, 'bold'))}
      />
      <IconButton
        name="italic"
        label="Italic"
        {...formatting((field) => toggleEmphasis(field, 'italic'))}
      />
      <IconButton
        name="list"
        label="List"
        {...formatting((field) => toggleList(field, 'bullet'))}
      />
      <IconButton name="find" label="Find & Replace" onPress={() => onView('find')} />
      <IconButton
        name={isPreview ? 'pencil' : 'eye'}
        label={isPreview ? 'Edit text' : 'Preview'}
        onPress={() => onView(isPreview ? 'write' : 'preview')}
      />
      {width >= FIXED_WIDTH + LABEL_WIDTH * fontScale ? (
        <Button label="Append" icon="mic" {...append} />
      ) : (
        <Touchable {...append}>
          <IconWell name="mic" tone="solid" size={44} />
        </Touchable>
      )}
    </BottomBar>
  );
}
