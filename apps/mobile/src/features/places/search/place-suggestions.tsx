import type { Address } from '@mobility/domain';
import Languages from 'lucide-react-native/icons/languages';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlacePurpose } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Column } from '../../../ui/column.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { KnownPlaceRows } from '../known-place-rows.tsx';
import { getStopKind } from '../place-purpose.ts';
import { useCurrentAddress } from '../use-current-address.ts';
import { useKnownPlaces } from '../use-known-places.ts';
import { usePickup } from '../use-pickup.ts';

interface PlaceSuggestionsProps {
  purpose: PlacePurpose;
  onSelect: (address: Address) => void;
}

/** What the place search offers before the user types. */
export function PlaceSuggestions({ purpose, onSelect }: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const pickup = usePickup();
  const currentAddress = useCurrentAddress();
  const { places, isLoading } = useKnownPlaces();
  const canUseCurrentLocation = purpose.type === 'savedPlace' || getStopKind(purpose) === 'pickup';

  return (
    <Column>
      {canUseCurrentLocation && currentAddress && (
        <ListRow
          icon={Navigation}
          iconTone="accent"
          title={t('places.currentLocation')}
          subtitle={currentAddress.label}
          subtitleLineCount={1}
          onPress={() => onSelect(currentAddress)}
        />
      )}
      <KnownPlaceRows places={places} origin={pickup} onSelect={onSelect} />
      {isLoading && <ListSkeleton rowCount={3} />}
      {!isLoading && places.length === 0 && (
        <Column paddingY="sm">
          <Banner
            icon={Languages}
            title={t('places.search.hintTitle')}
            message={t('places.search.hintMessage')}
          />
        </Column>
      )}
    </Column>
  );
}
