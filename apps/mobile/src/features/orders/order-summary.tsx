import { canChangeDestination, formatFareRange, formatMoney, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getOrderIllustration } from '../../common/orders/order-illustrations.ts';
import { formatOrderVariant, formatPayment } from '../../common/orders/order-labels.ts';
import { ServiceDetails } from '../../common/orders/service-details.tsx';
import { formatAddress } from '../../i18n/format-address.ts';
import { useLanguage } from '../../i18n/use-language.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column } from '../../ui/column.tsx';
import { Illustration } from '../../ui/illustration.tsx';
import { RouteStops } from '../../ui/route-stops.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';

/** What the customer booked: the stops, the service's details and the price. */
export function OrderSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const changeButton = canChangeDestination(order) && (
    <Chip
      label={t('common.actions.change')}
      aria-label={t('orders.destination.change')}
      onPress={() =>
        navigation.navigate('PlaceSearch', { purpose: { type: 'destination', orderId: order.id } })
      }
    />
  );
  return (
    <Column gap="xs">
      <RouteStops
        pickup={{ title: formatAddress(t, order.pickup) }}
        dropoff={
          order.dropoff && { title: formatAddress(t, order.dropoff), trailing: changeButton }
        }
      />
      <FareCard order={order} />
      <ServiceDetails order={order} viewerRole="customer" />
    </Column>
  );
}

function FareCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // The service details name a parcel's size.
  const title =
    order.service === 'delivery'
      ? t('common.services.delivery')
      : formatOrderVariant(t, language, order);
  return (
    <Card paddingX="md" gap="sm">
      <Row>
        <Illustration name={getOrderIllustration(order)} width={68} />
        <Row flex={1} canWrap gap="xs" justify="space-between">
          <Column style={styles.titles}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {formatPayment(t, order.payment)}
            </Text>
          </Column>
          <Text variant="label">{formatFareRange(order)}</Text>
        </Row>
      </Row>
      {order.outstandingFeeAmount > 0 && (
        <Text variant="caption" color="warning">
          {t('orders.outstandingFee', { amount: formatMoney(order.outstandingFeeAmount) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
});
