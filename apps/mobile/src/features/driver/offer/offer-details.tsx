import type { Offer } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceDetails } from '../../../common/orders/service-details.tsx';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { RouteStops } from '../../../ui/route-stops.tsx';
import { ScheduledTimeRow } from '../scheduled-time-row.tsx';

export function OfferDetails({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const pickupTitle =
    offer.pickupDistanceKm === 0
      ? t('driver.offer.atPickup')
      : t('driver.offer.toPickup', {
          duration: formatDuration(offer.pickupDurationMin),
          distance: formatDistance(offer.pickupDistanceKm),
        });
  const tripTitle = t('driver.offer.trip', {
    duration: formatDuration(offer.durationMin),
    distance: formatDistance(offer.distanceKm),
  });
  return (
    <Column>
      <Divider marginY="xs" />
      <RouteStops
        pickup={{ title: pickupTitle, subtitle: formatAddress(t, offer.pickup) }}
        dropoff={offer.dropoff && { title: tripTitle, subtitle: formatAddress(t, offer.dropoff) }}
      />
      {offer.scheduledAt !== null && <ScheduledTimeRow scheduledAt={offer.scheduledAt} />}
      <ServiceDetails order={offer} />
    </Column>
  );
}
