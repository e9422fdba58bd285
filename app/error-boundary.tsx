import { Component, type ReactNode } from 'react';

import type { AppRuntime } from '@/providers/runtime-provider';
import { selectIsOnline } from '@/store/connectivity-store';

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
    const { queryClient, connectivityStore } = this.props.runtime;
    // A screen that throws on cached data never mounts, so it would never refetch that data.
    if (selectIsOnline(connectivityStore.getState())) {
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    }
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (this.state.hasError) return <CrashScreen onRestart={this.restartScreens} />;
    return this.props.children;
  }
}
