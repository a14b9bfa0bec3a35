import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Progress } from '../../stores';
import type { Observable } from '../../types';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { ProgressBar } from '../ProgressBar';
import { Stack } from '../Stack';

export function ProgressDialog({ progress }: { progress: Observable<Progress> }): ReactElement {
  const { title, fraction } = useStore(progress);
  const percent = Math.round(fraction * 100);
  return (
    <Dialog title={title}>
      <Stack
        accessible
        gap="sm"
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar fraction={fraction} />
        <AppText kind="figure" color="inkSoft">
          {percent}%
        </AppText>
      </Stack>
    </Dialog>
  );
}
