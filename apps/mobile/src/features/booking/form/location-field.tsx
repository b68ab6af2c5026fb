import type { Address } from '@mobility/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/column.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { ListRow } from '../../../ui/list-row.tsx';

interface LocationFieldProps {
  label: string;
  pickup: Address | null;
  error: string | undefined;
}

/** The pickup of a service that has no drop-off. */
export function LocationField({ label, pickup, error }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column>
      <ListRow
        icon={MapPin}
        iconTone={error ? 'danger' : 'neutral'}
        title={pickup ? formatAddress(t, pickup) : t('booking.choosePickup')}
        subtitle={label}
        hasChevron
        onPress={() => navigation.push('PlaceSearch', { purpose: { type: 'pickup' } })}
      />
      <FieldError message={error} />
    </Column>
  );
}
