import { formatMoney, type Order } from '@mobility/domain';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOrderIllustration } from '../../common/orders/order-illustrations.ts';
import { formatOrderTitle } from '../../common/orders/order-labels.ts';
import { formatAddress } from '../../i18n/format-address.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useLanguage } from '../../i18n/use-language.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { Thumbnail } from '../../ui/thumbnail.tsx';
import { getChargedAmount } from './get-charged-amount.ts';

function formatOutcome(t: TFunction, { isVoided, state }: Order): string | null {
  if (isVoided) {
    return t('history.voided');
  }
  return state === 'completed' ? null : t(`common.orderStates.${state}`);
}

export function PastOrderRow({ order, now }: { order: Order; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const orderTitle = formatOrderTitle(t, useLanguage(), order);
  const { pickup, dropoff, scheduledAt, createdAt } = order;
  const amount = getChargedAmount(order);
  const outcome = formatOutcome(t, order);
  const time = scheduledAt ? formatDateTime(scheduledAt, now) : formatTime(createdAt);
  const description = dropoff ? orderTitle : pickup?.label;

  const subtitle = outcome ? (
    <>
      <Text variant="caption" color="danger">
        {outcome}
      </Text>
      {` · ${amount > 0 ? t('history.withFee') : time}`}
    </>
  ) : (
    compact([time, description]).join(' · ')
  );

  return (
    <ListRow
      leading={<Thumbnail illustration={getOrderIllustration(order)} />}
      title={dropoff ? formatAddress(t, dropoff) : orderTitle}
      subtitle={subtitle}
      subtitleLineCount={2}
      value={amount > 0 ? formatMoney(amount) : undefined}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
