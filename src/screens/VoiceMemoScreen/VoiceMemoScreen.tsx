import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useApp, useStarted, type RouteProps } from '../../hooks';
import { RecordingStage } from './RecordingStage';

export function VoiceMemoScreen({ route }: RouteProps<'VoiceMemo'>): ReactElement {
  const { memos } = useApp();
  const job = useStarted(
    async () => memos.record(route.params.folderId),
    ({ recording }) => recording.stop(),
  );
  return <Screen>{job && <RecordingStage {...job} />}</Screen>;
}
