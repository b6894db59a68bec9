import { Component, type ReactNode } from 'react';

interface RendererBoundaryProps {
  onFailure: () => void;
  children: ReactNode;
}

/** Contains a failure to load, start or draw the 3D renderer. */
export class RendererBoundary extends Component<RendererBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    this.props.onFailure();
  }

  override render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
