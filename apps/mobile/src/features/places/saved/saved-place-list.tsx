import { MAX_SAVED_PLACE_COUNT, type SavedPlace } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SAVED_PLACE_ICONS } from '../place-icons.ts';
import { AddPlaceRow } from './add-place-row.tsx';
import { formatSavedPlaceName } from './format-saved-place-name.ts';

function SavedPlaceRow({ place }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, kind, address } = place;
  return (
    <ListRow
      icon={SAVED_PLACE_ICONS[kind]}
      iconTone="accent"
      title={formatSavedPlaceName(t, place)}
      subtitle={formatAddress(t, address)}
      subtitleLineCount={2}
      hasChevron
      onPress={() => navigation.navigate('EditSavedPlace', { kind, savedPlaceId: id, address })}
    />
  );
}

export function SavedPlaceList({ places }: { places: SavedPlace[] }): ReactElement {
  const { t } = useTranslation();
  const home = places.find((place) => place.kind === 'home');
  const work = places.find((place) => place.kind === 'work');
  const otherPlaces = places.filter((place) => place.kind === 'other');
  const isFull = places.length >= MAX_SAVED_PLACE_COUNT;
  return (
    <>
      {isFull && (
        <Banner message={t('places.saved.limitReached', { count: MAX_SAVED_PLACE_COUNT })} />
      )}
      <Column>
        {home ? <SavedPlaceRow place={home} /> : <AddPlaceRow kind="home" isDisabled={isFull} />}
        {work ? <SavedPlaceRow place={work} /> : <AddPlaceRow kind="work" isDisabled={isFull} />}
        <Divider marginY="sm" />
        {otherPlaces.map((place) => (
          <SavedPlaceRow key={place.id} place={place} />
        ))}
        <AddPlaceRow kind="other" isDisabled={isFull} />
      </Column>
      {places.length === 0 && (
        <EmptyState
          illustration="noTrips"
          title={t('places.saved.emptyTitle')}
          message={t('places.saved.emptyMessage')}
        />
      )}
    </>
  );
}
