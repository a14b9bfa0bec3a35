import type { ReactElement } from 'react';
import type { Command } from '../../stores';
import { Button } from '../Button';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { Page } from '../Page';

/** Fills a screen that cannot go on. The first command is the one to recommend. */
export function ObstaclePanel({
  commands,
  ...explanation
}: EmptyStateProps & { commands: readonly Command[] }): ReactElement {
  return (
    <Page>
      <EmptyState {...explanation}>
        {commands.map(({ label, run }, index) => (
          <Button key={label} label={label} tone={index === 0 ? 'solid' : 'plain'} onPress={run} />
        ))}
      </EmptyState>
    </Page>
  );
}
