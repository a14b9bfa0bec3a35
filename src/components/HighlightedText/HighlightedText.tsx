import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { MarkedText } from '../../types';
import { AppText, type AppTextProps } from '../AppText';
import { useStyles } from './HighlightedText.styles';

interface HighlightedTextProps extends MarkedText, AppTextProps {
  /** Where the one mark that stands out from the others starts. */
  currentAt?: number;
}

export function HighlightedText({
  text,
  marks,
  currentAt,
  ...props
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {marks.flatMap(({ start, end }, index) => [
        text.slice(marks[index - 1]?.end ?? 0, start),
        <Text
          key={index}
          testID={start === currentAt ? 'current-match' : 'match'}
          style={start === currentAt ? styles.current : styles.mark}
        >
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(marks.at(-1)?.end ?? 0)}
    </AppText>
  );
}
