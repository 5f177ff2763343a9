import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RefreshCw, onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
