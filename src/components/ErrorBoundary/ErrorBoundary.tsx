import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { explainFailure } from '../../utils';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Page } from '../Page';
import { Screen } from '../Screen';

interface BoundaryProps extends PropsWithChildren {
  onLeave?(): void;
  onFailure?(): void;
}

interface BoundaryState {
  reason: string | null;
}

/** The error screen. Try again mounts the children afresh. */
export class ErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  override state: BoundaryState = { reason: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { reason: explainFailure(error) };
  }

  override componentDidCatch(): void {
    this.props.onFailure?.();
  }

  override render(): ReactNode {
    const { children, onLeave } = this.props;
    if (this.state.reason === null) return children;
    return (
      <Screen>
        <Page>
          <EmptyState
            icon="warning"
            title="Something went wrong"
            message={`Nothing has been deleted. ${this.state.reason}`}
          >
            <Button label="Try again" onPress={() => this.setState({ reason: null })} />
            {onLeave && <Button tone="plain" label="Back" onPress={onLeave} />}
          </EmptyState>
        </Page>
      </Screen>
    );
  }
}
