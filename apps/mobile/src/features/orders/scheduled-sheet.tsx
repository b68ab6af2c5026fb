import { MINUTE_MS, SCHEDULE_LEAD_MS } from '@mobility/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServerTime } from '../../state/use-server-time.ts';
import { Banner } from '../../ui/banner.tsx';
import { Heading } from '../../ui/heading.tsx';
import { MapSheet } from '../../ui/map-sheet.tsx';
import { CancelOrderButton } from './cancel-order-button.tsx';
import { DriverRow } from './driver-row.tsx';
import { formatVehicle } from './format-vehicle.ts';
import type { OrderSheetProps } from './order-sheet-props.ts';
import { OrderSummary } from './order-summary.tsx';

export function ScheduledSheet({ order, onHeightChange }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  const { driver, scheduledAt, createdAt } = order;
  return (
    <MapSheet
      gap="sm"
      onHeightChange={onHeightChange}
      header={
        <Heading
          title={formatDateTime(scheduledAt ?? createdAt, now)}
          subtitle={t('orders.scheduled.subtitle')}
        />
      }
      footer={<CancelOrderButton order={order} />}
    >
      {driver ? (
        <>
          <Banner
            tone="success"
            title={t('orders.scheduled.confirmed')}
            message={`${formatVehicle(t, driver.vehicle)} · ${driver.vehicle.plate}`}
          />
          <DriverRow driver={driver} />
        </>
      ) : (
        <Banner
          icon={CalendarClock}
          title={t('orders.scheduled.unconfirmed')}
          message={t('orders.scheduled.unconfirmedHint', { minutes: SCHEDULE_LEAD_MS / MINUTE_MS })}
        />
      )}
      <OrderSummary order={order} />
    </MapSheet>
  );
}
