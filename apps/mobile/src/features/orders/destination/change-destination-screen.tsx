import { type Address, canChangeDestination, type Order } from '@mobility/domain';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryableError, toRequestError } from '../../../api/request-error.ts';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { createFitCamera } from '../../../common/map/create-fit-camera.ts';
import { MapBackButton } from '../../../common/map/map-back-button.tsx';
import { RouteLine } from '../../../common/map/route-line.tsx';
import { ScreenMap } from '../../../common/map/screen-map.tsx';
import { StopMarkers } from '../../../common/map/stop-markers.tsx';
import { OrderLoader } from '../../../common/orders/order-loader.tsx';
import { formatAddress } from '../../../i18n/format-address.ts';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import { RouteStops } from '../../../ui/route-stops.tsx';
import { useToast } from '../../../ui/toast.tsx';
import {
  useChangeDestinationMutation,
  useGetDestinationEstimateQuery,
} from '../customer-endpoints.ts';
import { DestinationEstimate } from './destination-estimate.tsx';

export function ChangeDestinationScreen({ route }: ScreenProps<'ChangeDestination'>): ReactElement {
  const { orderId, dropoff } = route.params;
  return (
    <OrderLoader orderId={orderId}>
      {(order) => <DestinationChange order={order} dropoff={dropoff} />}
    </OrderLoader>
  );
}

function DestinationChange({ order, dropoff }: { order: Order; dropoff: Address }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const showWriteError = useWriteErrorToast();
  const [sheetHeight, setSheetHeight] = useState(0);
  const { id: orderId, pickup } = order;
  const estimateQuery = useGetDestinationEstimateQuery({ orderId, dropoff });
  const [changeDestination, { isLoading, isSuccess }] = useChangeDestinationMutation();
  const estimate =
    estimateQuery.isFetching || estimateQuery.isError ? undefined : estimateQuery.data;
  const route = estimateQuery.currentData?.route;
  const camera = useMemo(() => createFitCamera([pickup, dropoff], route), [dropoff, pickup, route]);

  const shouldClose = isSuccess || !canChangeDestination(order);
  useEffect(() => {
    if (shouldClose) {
      navigation.popTo('Order', { orderId });
    }
  }, [navigation, orderId, shouldClose]);

  async function confirmChange(estimateId: string): Promise<void> {
    const { error } = await changeDestination({ orderId, estimateId });
    if (!error) {
      showToast(t('orders.destination.changed'), 'success');
      return;
    }
    showWriteError(error);
    if (toRequestError(error).code === 'estimate_expired') {
      await estimateQuery.refetch();
    }
  }

  return (
    <Column flex={1}>
      <ScreenMap camera={camera} sheetHeight={sheetHeight}>
        <RouteLine route={route} start={pickup} end={dropoff} />
        <StopMarkers pickup={pickup} dropoff={dropoff} />
      </ScreenMap>
      <MapTopBar leading={<MapBackButton />} />
      <MapSheet
        gap="sm"
        isCollapsible={false}
        onHeightChange={setSheetHeight}
        header={<Heading title={t('orders.destination.change')} />}
        footer={
          <Button
            label={t('orders.destination.confirm')}
            isDisabled={!estimate}
            isLoading={isLoading}
            onPress={() => estimate && void confirmChange(estimate.id)}
          />
        }
      >
        <RouteStops
          pickup={{ title: formatAddress(t, pickup) }}
          dropoff={{
            title: formatAddress(t, dropoff),
            subtitle: t('orders.destination.previous', {
              address: formatAddress(t, order.dropoff),
            }),
          }}
        />
        {estimateQuery.isError ? (
          <EstimateError error={estimateQuery.error} onRetry={() => void estimateQuery.refetch()} />
        ) : (
          <DestinationEstimate order={order} estimate={estimate} />
        )}
      </MapSheet>
    </Column>
  );
}

function EstimateError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const action = isRetryableError(toRequestError(error))
    ? { label: t('common.actions.retry'), onPress: onRetry }
    : { label: t('orders.destination.chooseAnother'), onPress: () => navigation.goBack() };
  return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
}
