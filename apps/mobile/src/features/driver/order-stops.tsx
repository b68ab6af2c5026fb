import type { Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../i18n/format-address.ts';
import { RouteStops } from '../../ui/route-stops.tsx';

/** A driver needs the whole address, which has up to 200 characters. */
const ADDRESS_LINE_COUNT = 8;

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
      pickup={{ title: formatAddress(t, pickup), titleLineCount: ADDRESS_LINE_COUNT }}
      dropoff={
        dropoff && {
          title: formatAddress(t, dropoff),
          titleLineCount: ADDRESS_LINE_COUNT,
          subtitle: dropoffSubtitle,
        }
      }
    />
  );
}
