import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { BareInput } from '../../components';
import type { Draft } from '../../notes';
import { TEXT_STYLES } from '../../theme';
import { clamp } from '../../utils';
import { styles } from './EditorScreen.styles';
import { useDraftEdit } from './useDraftEdit';

const MOST_LINES = 4;
const LONG_TITLE = 40;

/** One line of text, which wraps. */
export function TitleInput({ draft, onDone }: { draft: Draft; onDone(): void }): ReactElement {
  const title = useStore(draft, ({ text }) => text.title);
  const edit = useDraftEdit(draft);
  const [textHeight, setTextHeight] = useState(0);
  const face = title.length > LONG_TITLE ? TEXT_STYLES.headline : TEXT_STYLES.display;
  const lineHeight = face.lineHeight * useWindowDimensions().fontScale;
  return (
    <BareInput
      label="Note title"
      placeholder="Title"
      multiline
      value={title}
      onChangeText={(typed) => {
        if (typed.replace('\n', '') === title) onDone();
        else edit({ title: typed.replace(/\s*\n\s*/g, ' ') });
      }}
      onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onDone}
      style={[
        styles.title,
        face,
        { height: clamp(title ? textHeight : 0, lineHeight, MOST_LINES * lineHeight) },
      ]}
    />
  );
}
