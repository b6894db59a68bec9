import { Component, type ReactNode } from 'react';

import { Button, EmptyState } from '@/components';

interface ErrorBoundaryProps {
  onError: () => void;
  /** Called before `children` mount again. */
  onRecover: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  private readonly recoverFromError = () => {
    this.props.onRecover();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        title="Something went wrong"
        message="Your history, custom dice and saved rolls are still on this device."
      >
        <Button variant="primary" label="Back to the dice" onPress={this.recoverFromError} />
      </EmptyState>
    );
  }
}
