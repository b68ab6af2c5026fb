import { canChangeDestination, formatFareRange, formatMoney, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column } from '../../ui/column.tsx';
import { Illustration } from '../../ui/illustration.tsx';
import { RouteStops } from '../../ui/route-stops.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';
import { formatAddress } from '../places/format-address.ts';
import { formatOrderVariant, formatPayment, getOrderIllustration } from './order-labels.ts';
import { ServiceDetails } from './service-details.tsx';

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
      <ServiceDetails order={order} />
    </Column>
  );
}

function FareCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card paddingX="md" gap="sm">
      <Row gap="md">
        <Illustration name={getOrderIllustration(order)} width={72} />
        <Column flex={1}>
          <Row canWrap gap="xs" justify="space-between">
            <Text variant="label">{formatOrderVariant(t, language, order)}</Text>
            <Text variant="label">{formatFareRange(order)}</Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {formatPayment(t, order.payment)}
          </Text>
        </Column>
      </Row>
      {order.outstandingFeeAmount > 0 && (
        <Text variant="caption" color="warning">
          {t('orders.outstandingFee', { amount: formatMoney(order.outstandingFeeAmount) })}
        </Text>
      )}
    </Card>
  );
}
