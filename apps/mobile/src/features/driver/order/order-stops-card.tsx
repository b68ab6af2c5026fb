import type { Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card.tsx';
import { RouteStops } from '../../../ui/route-stops.tsx';
import { formatAddress } from '../../places/format-address.ts';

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
