import type { Address } from '@mobility/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsMapAvailable } from '../../../common/map/map-slice.ts';
import { type PlacePurpose, useAppNavigation } from '../../../navigation/routes.ts';
import { ChipRow } from '../../../ui/chip-row.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { useListSavedPlacesQuery } from '../place-endpoints.ts';
import { SAVED_PLACE_ICONS } from '../place-icons.ts';

const SHORTCUT_KINDS = ['home', 'work'] as const;

interface ShortcutChipsProps {
  purpose: PlacePurpose;
  onSelect: (address: Address) => void;
}

export function ShortcutChips({ purpose, onSelect }: ShortcutChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMapAvailable = useSelector(selectIsMapAvailable);
  const { data: savedPlaces } = useListSavedPlacesQuery();
  const kinds = savedPlaces && purpose.type !== 'savedPlace' ? SHORTCUT_KINDS : [];

  function selectOrAddPlace(kind: 'home' | 'work'): void {
    const savedPlace = savedPlaces?.find((place) => place.kind === kind);
    if (savedPlace) {
      onSelect(savedPlace.address);
    } else {
      navigation.push('PlaceSearch', { purpose: { type: 'savedPlace', kind } });
    }
  }

  return (
    <ChipRow>
      {isMapAvailable && (
        <Chip
          icon={MapPin}
          label={t('places.setOnMap')}
          onPress={() => navigation.navigate('MapPin', { purpose })}
        />
      )}
      {kinds.map((kind) => (
        <Chip
          key={kind}
          icon={SAVED_PLACE_ICONS[kind]}
          label={t(`places.kinds.${kind}`)}
          onPress={() => selectOrAddPlace(kind)}
        />
      ))}
    </ChipRow>
  );
}
