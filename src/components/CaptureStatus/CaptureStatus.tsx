import type { ReactElement } from 'react';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { Stack } from '../Stack';

export function CaptureStatus({ label, isLive }: { label: string; isLive: boolean }): ReactElement {
  const color = isLive ? 'live' : 'inkSoft';
  return (
    <Stack isRow gap="sm">
      <Dot color={useTheme().colors[color]} />
      <AppText kind="label" color={color}>
        {label}
      </AppText>
    </Stack>
  );
}
