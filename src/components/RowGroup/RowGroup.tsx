import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { useStyles } from './RowGroup.styles';

/** A card of rows with hairlines between them, under a small-capital heading. */
export function RowGroup({
  heading,
  footnote,
  children,
}: PropsWithChildren<{ heading?: string; footnote?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {heading && (
        <AppText
          role="heading"
          aria-level={2}
          kind="smallCaps"
          color="inkSoft"
          style={styles.heading}
        >
          {heading}
        </AppText>
      )}
      {Children.count(children) > 0 && (
        <Card isFlush>
          {Children.map(
            children,
            (row, index) => row && <View style={index > 0 && styles.ruled}>{row}</View>,
          )}
        </Card>
      )}
      {footnote && (
        <AppText kind="caption" color="inkFaint" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </Stack>
  );
}
