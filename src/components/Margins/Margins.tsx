import type { PropsWithChildren, ReactElement } from 'react';
import { GAP } from '../../theme';
import { Stack } from '../Stack';

/** The page margins, for what does not scroll. */
export function Margins({ children }: PropsWithChildren): ReactElement {
  return (
    <Stack gap="sm" style={{ paddingHorizontal: GAP.lg }}>
      {children}
    </Stack>
  );
}
