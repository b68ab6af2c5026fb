import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state.tsx';

interface ErrorStateProps {
  /** The translated cause. */
  message: string;
  onRetry: () => void;
  isOffline?: boolean;
  isRetrying?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isOffline = false,
  isRetrying,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t('common.couldNotLoad')}
      message={message}
      action={{ label: t('common.actions.retry'), onPress: onRetry, isLoading: isRetrying }}
      isCompact={isCompact}
    />
  );
}
