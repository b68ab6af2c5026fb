import type { Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../i18n/format-address.ts';
import { FULL_ADDRESS_LINE_COUNT, RouteStops } from '../../ui/route-stops.tsx';

interface OrderStopsProps {
  /** An Order or a ScheduledJob. */
  order: Pick<Order, 'pickup' | 'dropoff'>;
  dropoffSubtitle?: string;
}

export function OrderStops({
  order: { pickup, dropoff },
  dropoffSubtitle,
}: OrderStopsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteStops
      pickup={{ title: formatAddress(t, pickup), titleLineCount: FULL_ADDRESS_LINE_COUNT }}
      dropoff={
        dropoff && {
          title: formatAddress(t, dropoff),
          titleLineCount: FULL_ADDRESS_LINE_COUNT,
          subtitle: dropoffSubtitle,
        }
      }
    />
  );
}
