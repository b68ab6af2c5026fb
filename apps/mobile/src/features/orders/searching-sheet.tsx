import {
  OFFER_TIMEOUT_MS,
  type Order,
  SEARCH_TIMEOUT_MS,
  SEQUENTIAL_OFFER_COUNT,
} from '@mobility/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../common/orders/countdown.tsx';
import { formatTime } from '../../i18n/format-dates.ts';
import { useHasPassed } from '../../state/use-has-passed.ts';
import { useServerTime } from '../../state/use-server-time.ts';
import { Banner } from '../../ui/banner.tsx';
import { Heading } from '../../ui/heading.tsx';
import { MapSheet } from '../../ui/map-sheet.tsx';
import { SegmentedProgress } from '../../ui/segmented-progress.tsx';
import { CancelOrderButton } from './cancel-order-button.tsx';
import type { OrderSheetProps } from './order-sheet-props.ts';
import { OrderSummary } from './order-summary.tsx';

const SEQUENTIAL_PHASE_MS = SEQUENTIAL_OFFER_COUNT * OFFER_TIMEOUT_MS;

/** One segment for each sequential offer, and one for the widened search. */
const SEARCH_SEGMENTS = [
  ...Array.from({ length: SEQUENTIAL_OFFER_COUNT }, () => ({ length: OFFER_TIMEOUT_MS })),
  { length: SEARCH_TIMEOUT_MS - SEQUENTIAL_PHASE_MS },
];

type Search = NonNullable<Order['search']>;

function getDurationMs({ startedAt, expiresAt }: Search): number {
  return Date.parse(expiresAt) - Date.parse(startedAt);
}

export function SearchingSheet({ order, onHeightChange }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapSheet
      onHeightChange={onHeightChange}
      header={
        order.search && (
          <>
            <SearchHeading search={order.search} />
            <SearchProgress search={order.search} />
          </>
        )
      }
      footer={<CancelOrderButton order={order} />}
    >
      {order.driverCancelCount > 0 && (
        <Banner
          tone="warning"
          title={t('orders.searching.driverCancelled')}
          message={t('orders.searching.driverCancelledHint')}
        />
      )}
      <OrderSummary order={order} />
    </MapSheet>
  );
}

function SearchHeading({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const isWidened = useHasPassed(new Date(Date.parse(search.startedAt) + SEQUENTIAL_PHASE_MS));
  const phase = t(isWidened ? 'orders.searching.allDrivers' : 'orders.searching.nearestDrivers');
  return (
    <Heading
      title={t('orders.searching.title')}
      subtitle={
        getDurationMs(search) > SEARCH_TIMEOUT_MS
          ? t('orders.searching.untilStart', { time: formatTime(search.expiresAt) })
          : phase
      }
      trailing={<Countdown until={search.expiresAt} />}
    />
  );
}

function SearchProgress({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(millisecondsInSecond);
  const durationMs = getDurationMs(search);
  return (
    <SegmentedProgress
      label={t('orders.searching.title')}
      segments={durationMs > SEARCH_TIMEOUT_MS ? [{ length: durationMs }] : SEARCH_SEGMENTS}
      value={now.getTime() - Date.parse(search.startedAt)}
    />
  );
}
