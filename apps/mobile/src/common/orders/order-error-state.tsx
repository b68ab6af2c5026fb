import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../api/request-error.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryErrorState } from '../lists/query-error-state.tsx';

type OrderErrorStateProps = Pick<ComponentProps<typeof QueryErrorState>, 'query'>;

/** Offers Close instead of Retry after `not_found`, which a repeated request cannot change. */
export function OrderErrorState({ query }: OrderErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (toRequestError(query.error).code !== 'not_found') {
    return <QueryErrorState query={query} />;
  }
  return (
    <EmptyState
      illustration="noResults"
      title={t('history.notFoundTitle')}
      message={t('history.notFoundMessage')}
      action={{ label: t('common.actions.close'), onPress: () => navigation.goBack() }}
    />
  );
}
