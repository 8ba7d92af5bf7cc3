import { Component, type ReactNode } from 'react';

import { RenderErrorScreen } from '@/screens/RenderErrorScreen';

interface ScreenErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Replaces one screen that throws while rendering. The screens below it keep their state. */
export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasError ? <RenderErrorScreen /> : this.props.children;
  }
}
