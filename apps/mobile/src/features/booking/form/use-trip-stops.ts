import type { Address } from '@mobility/domain';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import type { BookingDraft } from '../../../state/booking-draft-slice.ts';

const PLACEHOLDER_KEYS = {
  pickup: 'booking.choosePickup',
  dropoff: 'booking.chooseDropoff',
} as const;

export interface TripStop {
  title: string;
  isPlaceholder: boolean;
  'aria-label': string;
  onPress: () => void;
}

export type TripStops = Record<'pickup' | 'dropoff', TripStop>;

/** Returns the text of both stops, and the handlers that open the place search for them. */
export function useTripStops(
  service: 'taxi' | 'delivery' | 'freight',
  trip: BookingDraft,
): TripStops {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function createStop(field: keyof TripStops, address: Address | null): TripStop {
    const title = address ? formatAddress(t, address) : t(PLACEHOLDER_KEYS[field]);
    return {
      title,
      isPlaceholder: address === null,
      'aria-label': `${t(`common.${field}`)}, ${title}`,
      onPress: () => navigation.push('PlaceSearch', { purpose: { type: 'trip', service, field } }),
    };
  }

  return {
    pickup: createStop('pickup', trip.pickup),
    dropoff: createStop('dropoff', trip.dropoff),
  };
}
