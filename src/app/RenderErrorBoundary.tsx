import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { ErrorState, Screen } from '../components';

interface Props {
  children: ReactNode;
  onError(error: unknown): void;
}

interface State {
  failure: { error: unknown } | null;
}

function RenderErrorScreen({
  error,
  onRetry,
}: ComponentProps<typeof ErrorState>): ReactNode {
  const queryClient = useQueryClient();

  function retryRender(): void {
    // Screens render cached data first, which would repeat an error that the data caused.
    queryClient.removeQueries({ type: 'inactive' });
    onRetry();
  }

  return (
    <Screen>
      <ErrorState error={error} onRetry={retryRender} />
    </Screen>
  );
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
    return failure ? (
      <RenderErrorScreen
        error={failure.error}
        onRetry={() => this.setState({ failure: null })}
      />
    ) : (
      this.props.children
    );
  }
}
