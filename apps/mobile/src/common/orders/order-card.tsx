import { isOpenState, MINUTE_MS, type Order } from '@mobility/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { formatAddress } from '../../i18n/format-address.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServerTime } from '../../state/use-server-time.ts';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/column.tsx';
import { Illustration } from '../../ui/illustration.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';
import { getOrderIllustration } from './order-illustrations.ts';

function formatHighlight(t: TFunction, { state, driver, rating }: Order): string {
  if (!driver) {
    return t('home.orders.seeDetails');
  }
  return match(state)
    .with('scheduled', () => t('home.orders.driverConfirmed'))
    .with(
      'accepted',
      'arrived',
      'in_progress',
      () => `${driver.vehicle.plate} · ${driver.vehicle.model}`,
    )
    .with('completed', () => t(rating ? 'home.orders.seeDetails' : 'home.orders.rate'))
    .with('searching', 'cancelled', 'expired', () => t('home.orders.seeDetails'))
    .exhaustive();
}

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const now = useServerTime(MINUTE_MS);
  const { id, state, service, scheduledAt } = order;
  const title =
    state === 'scheduled' && scheduledAt
      ? formatDateTime(scheduledAt, now)
      : t(`common.orderStates.${state}`);

  return (
    <Card
      tone={isOpenState(state) ? 'accent' : 'neutral'}
      onPress={() => navigation.navigate('Order', { orderId: id })}
    >
      <Row testID="order-card">
        <Column flex={1}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t(`common.services.${service}`)} · {formatAddress(t, order.dropoff ?? order.pickup)}
          </Text>
          <Text variant="captionStrong" color="accent" numberOfLines={1}>
            {formatHighlight(t, order)}
          </Text>
        </Column>
        <Illustration name={getOrderIllustration(order)} width={88} />
      </Row>
    </Card>
  );
}
