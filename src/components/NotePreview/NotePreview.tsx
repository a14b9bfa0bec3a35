import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { linesIn, toggleBox, type Draft } from '../../notes';
import { parseListLine, plainText } from '../../text';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MarkdownLine } from '../MarkdownLine';
import { Touchable } from '../Touchable';
import { styles } from './NotePreview.styles';

function renderLine(line: string, onTick: () => void): ReactElement {
  const { kind, indent, marker, content, isTicked } = parseListLine(line);
  if (!kind) return <MarkdownLine source={line} />;
  const lead = (
    <AppText kind="written" color="inkSoft">
      {indent + { todo: '', bullet: '•  ', numbered: marker }[kind]}
    </AppText>
  );
  if (kind !== 'todo')
    return (
      <View style={styles.item}>
        {lead}
        <MarkdownLine source={content} fills />
      </View>
    );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={plainText(content) || 'Empty item'}
      onPress={onTick}
      style={[styles.item, styles.todo]}
    >
      {lead}
      <View style={styles.box}>
        <Icon name={isTicked ? 'ticked' : 'square'} color={isTicked ? 'accent' : 'inkSoft'} />
      </View>
      <MarkdownLine
        source={content}
        color={isTicked ? 'inkFaint' : 'ink'}
        selectable={false}
        fills
        style={isTicked && styles.done}
      />
    </Touchable>
  );
}

/** The note as it reads, with boxes that can be ticked. Only the lines near the screen are drawn. */
export function NotePreview({ draft }: { draft: Draft }): ReactElement {
  const body = useStore(draft, ({ text }) => text.body);
  const lines = useMemo(() => linesIn(body, { start: 0, end: body.length }), [body]);
  return (
    <FlatList
      testID="preview"
      tabIndex={0}
      data={lines}
      initialNumToRender={24}
      windowSize={5}
      renderItem={({ item: { line, at } }) =>
        renderLine(line, () => draft.edit({ body: toggleBox(body, at) }))
      }
      contentContainerStyle={styles.content}
    />
  );
}
