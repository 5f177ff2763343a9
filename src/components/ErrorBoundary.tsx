import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryProps {
  /** Called after a render error, for example to hide a splash screen that covers the fallback. */
  onError?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen hasTopInset>
        <ScreenScrollView>
          <ErrorState
            title="Something went wrong"
            message="Tercet lost its page. Your library is safe."
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
