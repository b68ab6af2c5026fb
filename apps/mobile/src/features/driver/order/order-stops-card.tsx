import type { Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../i18n/format-address.ts';
import { Card } from '../../../ui/card.tsx';
import { RouteStops } from '../../../ui/route-stops.tsx';

export function OrderStopsCard({ order: { pickup, dropoff } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card paddingY="xs">
      <RouteStops
        pickup={{ title: formatAddress(t, pickup) }}
        dropoff={dropoff && { title: formatAddress(t, dropoff) }}
      />
    </Card>
  );
}
