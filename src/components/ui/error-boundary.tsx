import { Component, type ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface Props {
  onError: (error: unknown) => void;
  onRestart: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <EmptyState
          icon="alert-circle-outline"
          message="Your letters and drafts are safe."
          action={{ label: 'Restart', onPress: this.props.onRestart }}
        />
      </Screen>
    );
  }
}
