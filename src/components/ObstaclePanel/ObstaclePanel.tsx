import type { ReactElement } from 'react';
import type { Command } from '../../stores';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { Page } from '../Page';
import { styles } from './ObstaclePanel.styles';

/** Fills a screen that cannot go on. The first command is the one to recommend, and all stay in view. */
export function ObstaclePanel({
  commands,
  ...explanation
}: EmptyStateProps & { commands: readonly Command[] }): ReactElement {
  return (
    <>
      <Page>
        <EmptyState {...explanation} />
      </Page>
      <BottomBar style={styles.commands}>
        {commands.map(({ label, run }, index) => (
          <Button
            key={label}
            label={label}
            tone={index === 0 ? 'solid' : 'plain'}
            onPress={run}
            style={index === 0 ? styles.first : styles.other}
          />
        ))}
      </BottomBar>
    </>
  );
}
