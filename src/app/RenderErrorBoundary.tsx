import { Component } from 'react';
import type { ReactNode } from 'react';
import { ErrorState, Screen } from '../components';

interface Props {
  children: ReactNode;
  onError(error: unknown): void;
}

interface State {
  failure: { error: unknown } | null;
}

/** Without it, React Native exits on a render error and bypasses the crash reporter's handler. */
export class RenderErrorBoundary extends Component<Props, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          error={failure.error}
          onRetry={() => this.setState({ failure: null })}
        />
      </Screen>
    );
  }
}
