import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import type { HearingState } from '../../dictation';
import { blockStart, countBlocks } from '../../text';
import type { Observable } from '../../types';
import { clamp } from '../../utils';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { styles } from './LiveTranscript.styles';

const BLOCKS_SHOWN = 2;
const BLOCKS_PER_REVEAL = 5;
/** How near the end, in points, still counts as following the newest words. */
const FOLLOW_SLACK = 60;

const Block = memo(function Block({
  settled,
  open,
}: {
  settled: string;
  open: string;
}): ReactElement {
  return (
    <AppText kind="spoken">
      {settled}
      {!!open && (
        <AppText testID="partial" kind="spoken" color="inkFaint">
          {open}
        </AppText>
      )}
    </AppText>
  );
});

interface LiveTranscriptProps {
  speech: Observable<Pick<HearingState, 'transcript' | 'partial'>>;
  placeholder: string;
}

/** Only the last blocks of the text are mounted, and a partial redraws only its own. */
export function LiveTranscript({ speech, placeholder }: LiveTranscriptProps): ReactElement {
  const { text } = useStore(speech, ({ transcript }) => transcript);
  const phrase = useStore(speech, ({ partial }) => partial?.phrase);
  const scroller = useRef<ScrollView>(null);
  const lastScroll = useRef({ offset: 0, layout: '' });
  // The first block on screen while the user is reading back. Null while following.
  const [heldBlock, setHeldBlock] = useState<number | null>(null);

  const open = phrase?.text ?? '';
  const openAt = text.length - (phrase?.erase ?? 0);
  const length = openAt + open.length;
  const settledIn = (start: number, end: number): string =>
    text.slice(start, Math.min(end, openAt));
  const openIn = (start: number, end: number): string =>
    open.slice(Math.max(0, start - openAt), Math.max(0, end - openAt));
  const slice = (start: number, end: number): string => settledIn(start, end) + openIn(start, end);

  const count = countBlocks(length);
  const first = clamp(heldBlock ?? count - BLOCKS_SHOWN, 0, count - 1);
  const starts = Array.from({ length: count - first }, (_, index) =>
    blockStart(first + index, slice),
  );

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    // The offset also falls when an old block is dropped, which is not the user reading back.
    const layout = `${first} ${contentSize.height}`;
    const isReadingBack =
      layout === lastScroll.current.layout && contentOffset.y < lastScroll.current.offset;
    if (contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_SLACK)
      setHeldBlock(null);
    else if (isReadingBack) setHeldBlock(first);
    lastScroll.current = { offset: contentOffset.y, layout };
  }

  function follow(): void {
    if (heldBlock === null) scroller.current?.scrollToEnd({ animated: false });
  }
  useEffect(follow, [first, heldBlock]);

  return (
    <ScrollView
      ref={scroller}
      testID="transcript"
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      onLayout={follow}
      onContentSizeChange={follow}
      contentContainerStyle={styles.content}
    >
      {first > 0 && (
        <Button
          tone="link"
          label="Show earlier text"
          onPress={() => setHeldBlock(first - BLOCKS_PER_REVEAL)}
        />
      )}
      {length === 0 && (
        <AppText kind="spoken" color="inkFaint">
          {placeholder}
        </AppText>
      )}
      {starts.map((start, index) => {
        const next = starts[index + 1];
        // The edge between two blocks is a line break already.
        const end = next === undefined ? length : next - Number(slice(next - 1, next) === '\n');
        return (
          <Block key={first + index} settled={settledIn(start, end)} open={openIn(start, end)} />
        );
      })}
    </ScrollView>
  );
}
