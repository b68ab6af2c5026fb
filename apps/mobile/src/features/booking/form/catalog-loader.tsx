import type { Catalog, Order, Service } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useGetCatalogQuery } from '../booking-endpoints.ts';
import { FormSkeleton } from './form-skeleton.tsx';

/** The props of a booking form that a `CatalogLoader` renders. */
export interface CatalogFormProps {
  catalog: Catalog;
  previousOrder: Order | undefined;
}

interface CatalogLoaderProps {
  service: Service;
  children: (catalog: Catalog) => ReactElement;
}

/** Displays a skeleton or an error screen until the catalog is available to `children`. */
export function CatalogLoader({ service, children }: CatalogLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGetCatalogQuery();
  if (query.data) {
    return children(query.data);
  }
  const skeleton =
    service === 'service' ? <ListSkeleton rowCount={6} leading="vehicle" /> : <FormSkeleton />;
  return (
    <Screen title={t(`common.services.${service}`)} onBack={() => navigation.goBack()}>
      {query.error ? <QueryErrorState query={query} /> : skeleton}
    </Screen>
  );
}
