import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { BareInput } from '../../components';
import type { Draft } from '../../notes';
import { TEXT_STYLES } from '../../theme';
import { styles } from './EditorScreen.styles';
import { useDraftEdit } from './useDraftEdit';

const MAX_VISIBLE_LINES = 4;
const LONG_TITLE_LENGTH = 40;

/** The title wraps over several lines, but never contains a newline character. */
export function TitleInput({ draft, onDone }: { draft: Draft; onDone(): void }): ReactElement {
  const title = useStore(draft, ({ text }) => text.title);
  const editDraft = useDraftEdit(draft);
  const textStyle = title.length > LONG_TITLE_LENGTH ? TEXT_STYLES.headline : TEXT_STYLES.display;
  const lineHeight = textStyle.lineHeight * useWindowDimensions().fontScale;
  return (
    <BareInput
      label="Note title"
      placeholder="Title"
      multiline
      value={title}
      onChangeText={(nextTitle) => {
        if (nextTitle.replace('\n', '') === title) onDone();
        else editDraft({ title: nextTitle.replace(/\s*\n\s*/g, ' ') });
      }}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onDone}
      style={[
        styles.title,
        textStyle,
        { minHeight: lineHeight, maxHeight: MAX_VISIBLE_LINES * lineHeight },
      ]}
    />
  );
}
