import { getCityDate, type Order } from '@mobility/domain';
import { compact } from 'es-toolkit';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { FULL_ADDRESS_LINE_COUNT, RouteStops } from '../../../ui/route-stops.tsx';

export function OrderStops({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormatters();
  const { pickup, dropoff, createdAt, scheduledAt, startedAt, endedAt } = order;
  if (!pickup) {
    return <Banner icon={ShieldCheck} message={t('history.detail.anonymized')} />;
  }

  /** Adds the date if it differs from the one in the heading. */
  function formatStopTime(time: string): string {
    const isSameDay = getCityDate(time) === getCityDate(startedAt ?? createdAt);
    return isSameDay ? formatTime(time) : `${formatShortDate(time)}, ${formatTime(time)}`;
  }

  function formatPickupTime(): string | undefined {
    if (!startedAt) {
      return scheduledAt
        ? t('history.detail.scheduledFor', { time: formatStopTime(scheduledAt) })
        : undefined;
    }
    if (order.service === 'rental' && order.state === 'completed' && endedAt) {
      return t('history.detail.rentalTimes', {
        start: formatStopTime(startedAt),
        end: formatStopTime(endedAt),
      });
    }
    // A rental or a roadside service has one stop, which shows the whole period.
    const times = dropoff ? [startedAt] : compact([startedAt, endedAt]);
    return times.map(formatStopTime).join(' – ');
  }

  const dropoffTime = order.state === 'completed' && endedAt ? formatStopTime(endedAt) : undefined;

  return (
    <RouteStops
      pickup={{
        title: formatAddress(t, pickup),
        titleLineCount: FULL_ADDRESS_LINE_COUNT,
        subtitle: formatPickupTime(),
      }}
      dropoff={
        dropoff && {
          title: formatAddress(t, dropoff),
          titleLineCount: FULL_ADDRESS_LINE_COUNT,
          subtitle: dropoffTime,
        }
      }
    />
  );
}
