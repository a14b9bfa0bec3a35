import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../AppText';
import { Stack } from '../Stack';
import { useStyles } from './Card.styles';

interface CardProps extends PropsWithChildren {
  heading?: string;
  /** A figure opposite the heading. */
  aside?: string;
  /** For rows that run from edge to edge. */
  isFlush?: boolean;
  fills?: boolean;
}

export function Card({ heading, aside, isFlush, fills, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack fills={fills} style={[styles.card, !isFlush && styles.padded]}>
      {heading && (
        <Stack isRow gap="sm">
          <AppText role="heading" aria-level={2} kind="smallCaps" color="inkSoft" fills>
            {heading}
          </AppText>
          {aside && (
            <AppText kind="figure" color="inkFaint">
              {aside}
            </AppText>
          )}
        </Stack>
      )}
      {children}
    </Stack>
  );
}
