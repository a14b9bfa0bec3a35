import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useApp, useStarted, type RouteProps } from '../../hooks';
import { DictationStage } from './DictationStage';

export function DictationScreen({
  route: { params: target },
}: RouteProps<'Dictation'>): ReactElement {
  const { dictations } = useApp();
  const job = useStarted(
    () => dictations.begin(target),
    ({ live }) => live.stop(),
  );
  return <Screen>{job && <DictationStage job={job} target={target} />}</Screen>;
}
