import type { ReactElement } from 'react';
import { toRequestError } from '../../api/request-error.ts';
import { useErrorMessage } from '../../api/use-error-message.ts';
import { ErrorState } from '../../ui/error-state.tsx';

interface QueryErrorStateProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  isCompact?: boolean;
}

export function QueryErrorState({ query, isCompact }: QueryErrorStateProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      isOffline={toRequestError(query.error).code === 'network'}
      isRetrying={query.isFetching}
      isCompact={isCompact}
      onRetry={query.refetch}
    />
  );
}
