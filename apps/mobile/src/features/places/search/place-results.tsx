import type { Address, Place } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import { useLanguage } from '../../../i18n/use-language.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/column.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { NoResultsState } from '../../../ui/no-results-state.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { useLazyResolvePlaceQuery, useSearchPlacesQuery } from '../place-endpoints.ts';
import { usePickup } from '../use-pickup.ts';
import { PlaceResultRow } from './place-result-row.tsx';

interface PlaceResultsProps {
  query: string;
  onSelect: (address: Address) => void;
}

export function PlaceResults({ query, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const origin = usePickup();
  const search = useSearchPlacesQuery({ query, language, lat: origin?.lat, lng: origin?.lng });
  const [resolvePlace, resolution] = useLazyResolvePlaceQuery();
  const resolvingUri = resolution.isFetching ? resolution.originalArgs?.uri : undefined;
  // The results of the previous query stay visible until the new ones arrive.
  const places = search.data ?? [];

  async function selectPlace(place: Place): Promise<void> {
    if (!('uri' in place)) {
      onSelect({ lat: place.lat, lng: place.lng, label: place.label });
      return;
    }
    const { data: address, error } = await resolvePlace({ uri: place.uri, language });
    if (!navigation.isFocused()) {
      return;
    }
    if (address) {
      onSelect({ ...address, label: place.label });
    } else {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  if (search.isError) {
    return (
      <Column paddingY="xl">
        <QueryErrorState query={search} isCompact />
      </Column>
    );
  }
  if (places.length === 0) {
    return search.isFetching ? (
      <ListSkeleton />
    ) : (
      <NoResultsState
        title={t('places.search.noResultsTitle')}
        message={t('places.search.noResultsMessage')}
      />
    );
  }
  return (
    <Column testID="place-results">
      {places.map((place) => (
        <PlaceResultRow
          key={place.id}
          place={place}
          query={query}
          isResolving={'uri' in place && place.uri === resolvingUri}
          isDisabled={resolution.isFetching}
          hasDivider={place !== places.at(-1)}
          onPress={() => void selectPlace(place)}
        />
      ))}
    </Column>
  );
}
