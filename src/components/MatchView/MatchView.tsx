import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { linesIn } from '../../notes';
import { characterEdge } from '../../text';
import { TEXT_INSETS, TEXT_STYLES } from '../../theme';
import type { TextRange } from '../../types';
import { HighlightedText } from '../HighlightedText';

/** How much text is drawn on each side of the current match. */
const REACH = 1500;
const HEADROOM = 2 * TEXT_STYLES.written.lineHeight;

interface MatchViewProps {
  body: string;
  matches: readonly TextRange[];
  /** The offset to keep in view. */
  focusAt: number;
}

/** The text around the current match, with every match marked. An input cannot color parts of its text. */
export function MatchView({ body, matches, focusAt }: MatchViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [aboveHeight, setAboveHeight] = useState(0);
  const [lineHeight, setLineHeight] = useState(0);

  const from = characterEdge(body, Math.max(0, focusAt - REACH));
  const to = characterEdge(body, Math.min(body.length, focusAt + REACH));
  const { line, at } = linesIn(body, { start: focusAt, end: focusAt })[0]!;
  const [lineStart, lineEnd] = [Math.max(from, at), Math.min(to, at + line.length)];

  // A line wraps evenly, so the match is as far down the line as it is far along it.
  const matchY =
    aboveHeight + (lineHeight * (focusAt - lineStart)) / Math.max(1, lineEnd - lineStart);
  const offset = matchY + HEADROOM < viewHeight ? 0 : matchY - viewHeight / 3;
  useEffect(
    () => void scroller.current?.scrollTo({ y: offset, animated: false }),
    [offset, focusAt],
  );

  function part(start: number, end: number): ReactElement {
    const lead = start === from && from > 0 ? '…' : '';
    const shift = lead.length - start;
    const marks = matches
      .filter((match) => match.start >= start && match.start < end)
      .map((match) => ({ start: match.start + shift, end: match.end + shift }));
    const text = lead + body.slice(start, end) + (end === to && to < body.length ? '…' : ' ');
    return <HighlightedText kind="written" text={text} marks={marks} currentAt={focusAt + shift} />;
  }

  const measuring = (setHeight: (height: number) => void) => ({
    onLayout: ({ nativeEvent }: { nativeEvent: { layout: LayoutRectangle } }) =>
      setHeight(nativeEvent.layout.height),
  });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...measuring(setViewHeight)}
      contentContainerStyle={TEXT_INSETS}
    >
      <View {...measuring(setAboveHeight)}>{lineStart > from && part(from, lineStart - 1)}</View>
      <View {...measuring(setLineHeight)}>{part(lineStart, lineEnd)}</View>
      {lineEnd < to && part(lineEnd + 1, to)}
    </ScrollView>
  );
}
