import { getCityDate, MINUTE_MS, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useLegProgress } from '../../../common/orders/use-leg-progress.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { useDriverPosition } from '../use-driver-position.ts';
import { StatusHeading } from './status-heading.tsx';

export function ActiveHeading({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  if (order.state === 'accepted') {
    return <ApproachHeading order={order} />;
  }
  if (order.state === 'arrived') {
    return <StatusHeading orderId={order.id} title={t(`orders.arrived.${order.service}`)} />;
  }
  return match(order)
    .with({ service: 'rental' }, ({ details }) => (
      <RentalHeading order={order} endAt={details.endAt} />
    ))
    .with({ service: 'service' }, () => (
      <StatusHeading
        orderId={order.id}
        title={t('orders.work.title')}
        subtitle={t('orders.work.hint')}
      />
    ))
    .otherwise(({ service }) => <TripHeading order={order} service={service} />);
}

function ApproachHeading({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const progress = useLegProgress(order, useDriverPosition(order.id));
  return (
    <StatusHeading
      orderId={order.id}
      title={
        progress
          ? t('orders.approach.title', { duration: formatDuration(progress.durationMin) })
          : t('common.orderStates.accepted')
      }
      subtitle={
        order.scheduledAt
          ? t('orders.approach.bookedFor', { time: formatTime(order.scheduledAt) })
          : t(`orders.approach.hints.${order.service}`)
      }
    />
  );
}

function TripHeading({
  order,
  service,
}: {
  order: Order;
  service: 'taxi' | 'delivery' | 'freight';
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatDuration, formatTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  const progress = useLegProgress(order, useDriverPosition(order.id));
  if (!progress) {
    return <StatusHeading orderId={order.id} title={t(`orders.trip.statuses.${service}`)} />;
  }

  const arrivalAt = new Date(now.getTime() + progress.durationMin * MINUTE_MS);
  const isToday = getCityDate(arrivalAt) === getCityDate(now);
  return (
    <StatusHeading
      orderId={order.id}
      title={t(`orders.trip.titles.${service}`, { duration: formatDuration(progress.durationMin) })}
      subtitle={t('orders.trip.arrival', {
        time: isToday ? formatTime(arrivalAt) : formatDateTime(arrivalAt, now),
        distance: formatDistance(progress.distanceKm),
      })}
    />
  );
}

function RentalHeading({ order, endAt }: { order: Order; endAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  const isOverdue = useHasPassed(endAt);
  const day = formatDay(endAt, now);
  const time = formatTime(endAt);
  return isOverdue ? (
    <StatusHeading
      orderId={order.id}
      title={t('orders.rental.overdueTitle')}
      subtitle={t('orders.rental.overdueHint')}
    />
  ) : (
    <StatusHeading
      orderId={order.id}
      title={t('orders.rental.title', { time })}
      subtitle={t('orders.rental.hint', { day })}
    />
  );
}
