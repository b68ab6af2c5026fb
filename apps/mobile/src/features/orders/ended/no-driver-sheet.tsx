import { type Estimate, formatFareRange, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { useSupply } from '../../../common/supply/use-supply.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { selectIsOnline } from '../../../state/connection-slice.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Illustration } from '../../../ui/illustration.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { useBookAgain } from '../../booking/use-book-again.ts';
import type { OrderSheetProps } from '../order-sheet-props.ts';
import { findAvailableClass } from './retry-rules.ts';
import { useRetryOrder } from './use-retry-order.ts';

export function NoDriverSheet({ order, onHeightChange }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const { liveEstimate, isBusy, retryOrder } = useRetryOrder(order);
  const { estimate, error } = liveEstimate;
  const option = estimate?.options.find(({ rideClass }) => rideClass === order.rideClass);
  const previousPrice = formatFareRange(order);
  const price = formatFareRange(option ?? order);
  const hasPriceChanged = price !== previousPrice;

  return (
    <MapSheet
      isCollapsible={false}
      maxHeightFraction={0.8}
      onHeightChange={onHeightChange}
      footer={
        <>
          {hasPriceChanged && (
            <Banner
              tone="warning"
              title={t('orders.noDriver.newPrice', { price })}
              message={t('orders.previousPrice', { price: previousPrice })}
            />
          )}
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t(hasPriceChanged ? 'orders.noDriver.retryAtNewPrice' : 'common.actions.retry')}
            isLoading={isBusy}
            isDisabled={!isOnline}
            onPress={() => retryOrder()}
          />
          <Button
            label={t(
              order.service === 'taxi'
                ? 'orders.noDriver.changeClass'
                : 'orders.noDriver.changeDetails',
            )}
            variant="secondary"
            onPress={() => bookAgain(order)}
          />
        </>
      }
    >
      <EmptyState
        isCompact
        illustration="noDriver"
        title={t('common.orderStates.expired')}
        message={`${t('orders.noDriver.message')}\n${t('orders.notCharged')}.`}
      />
      {estimate && <AlternativeClassCard order={order} estimate={estimate} />}
    </MapSheet>
  );
}

function AlternativeClassCard({
  order,
  estimate,
}: {
  order: Order;
  estimate: Estimate;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const bookAgain = useBookAgain();
  const supply = useSupply(order.service === 'taxi' ? order.pickup : null);
  const alternative = supply && findAvailableClass(order.rideClass, supply);
  const option = estimate.options.find(({ rideClass }) => rideClass === alternative?.rideClass);
  if (!alternative || !option) {
    return null;
  }
  const { rideClass, pickupMinutes } = alternative;
  return (
    <Card paddingX="md" paddingY="xs" onPress={() => bookAgain(order, rideClass)}>
      <ListRow
        leading={<Illustration name={rideClass} width={72} />}
        title={t('orders.noDriver.alternative', {
          rideClass: t(`common.rideClasses.${rideClass}`),
          duration: formatDuration(pickupMinutes),
        })}
        subtitle={formatFareRange(option)}
        hasChevron
      />
    </Card>
  );
}
