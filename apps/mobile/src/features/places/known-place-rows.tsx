import { type Address, calculateDistanceMeters, type Coordinates } from '@mobility/domain';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../i18n/format-address.ts';
import { Column } from '../../ui/column.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { formatPlaceDistance } from './format-place-distance.ts';
import { SAVED_PLACE_ICONS } from './place-icons.ts';
import { formatSavedPlaceName } from './saved/format-saved-place-name.ts';
import type { KnownPlace } from './use-known-places.ts';

interface KnownPlaceRowsProps {
  places: KnownPlace[];
  /** The point that distances are measured from. */
  origin: Coordinates | null;
  isDisabled?: boolean;
  onSelect: (address: Address) => void;
}

export function KnownPlaceRows({
  places,
  origin,
  isDisabled,
  onSelect,
}: KnownPlaceRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      {places.map(({ address, savedPlace }) => (
        <ListRow
          key={savedPlace?.id ?? `${address.lat},${address.lng},${address.label}`}
          icon={savedPlace ? SAVED_PLACE_ICONS[savedPlace.kind] : History}
          title={savedPlace ? formatSavedPlaceName(t, savedPlace) : formatAddress(t, address)}
          titleLineCount={1}
          subtitle={savedPlace ? formatAddress(t, address) : t('places.recent')}
          subtitleLineCount={1}
          detail={formatPlaceDistance(t, origin && calculateDistanceMeters(origin, address))}
          isDisabled={isDisabled}
          onPress={() => onSelect(address)}
        />
      ))}
    </Column>
  );
}
