import type { ReactElement } from 'react';
import { Header, ObstaclePanel } from '../components';
import { useApp } from '../hooks';

interface SaveFailureProps {
  reason: string;
  retry(): void;
  /** Words that can be taken elsewhere meanwhile. */
  text?: string;
}

/** Takes the place of a dictation or a recording that could not be saved. */
export function SaveFailure({ reason, retry, text }: SaveFailureProps): ReactElement {
  const { copyText, notices } = useApp();
  const copy = text
    ? [{ label: 'Copy the text', run: () => copyText(text).then(() => notices.tell('Copied')) }]
    : [];
  return (
    <>
      <Header kind="page" title="Not saved yet" />
      <ObstaclePanel
        icon="warning"
        title="What you said is still here"
        message={reason}
        commands={[{ label: 'Try again', run: retry }, ...copy]}
      />
    </>
  );
}
