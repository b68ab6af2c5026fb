import type { Catalog, Order, Service } from '@mobility/domain';
import type { ReactElement } from 'react';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { useGetCatalogQuery } from '../booking-endpoints.ts';
import { FormLayout } from './form-layout.tsx';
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
  const query = useGetCatalogQuery();
  if (query.data) {
    return children(query.data);
  }
  const skeleton =
    service === 'service' ? <ListSkeleton rowCount={6} leading="vehicle" /> : <FormSkeleton />;
  return (
    <FormLayout service={service}>
      {query.error ? <QueryErrorState query={query} /> : skeleton}
    </FormLayout>
  );
}
