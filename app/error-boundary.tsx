import { Component, type ReactNode } from 'react';

import type { AppRuntime } from '@/providers/runtime-provider';

import { CrashScreen } from './screens/crash-screen';

interface ErrorBoundaryProps {
  runtime: AppRuntime;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The runtime lives outside React, so presence and notices continue after a render error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.runtime.services.crashReporter.recordError(error);
  }

  restartScreens = (): void => {
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (this.state.hasError) return <CrashScreen onRestart={this.restartScreens} />;
    return this.props.children;
  }
}
