import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';

type ErrorStateProps = {
  title: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isOffline?: boolean;
};

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'danger'}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', isPending: isRetrying, onPress: onRetry }}
    />
  );
}
