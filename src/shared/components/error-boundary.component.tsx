import { Component, type ReactNode } from 'react';
import { FailurePage } from './failure-page.component';

/** Replaces a crashed screen tree. The store, and so the queue, lives above it. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailurePage
        cause="crash"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
