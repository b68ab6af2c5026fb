import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { usePullToRefresh } from '../../../ui/use-pull-to-refresh.ts';
import { useListSavedPlacesQuery } from '../place-endpoints.ts';
import { SavedPlaceList } from './saved-place-list.tsx';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>): ReactElement {
  const { t } = useTranslation();
  const query = useListSavedPlacesQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const placeholder = query.isError ? (
    <QueryErrorState query={query} />
  ) : (
    <ListSkeleton rowCount={3} />
  );
  return (
    <Screen
      title={t('places.saved.title')}
      subtitle={t('places.saved.subtitle')}
      onBack={() => navigation.goBack()}
      {...pullToRefresh}
    >
      {query.data ? <SavedPlaceList places={query.data} /> : placeholder}
    </Screen>
  );
}
