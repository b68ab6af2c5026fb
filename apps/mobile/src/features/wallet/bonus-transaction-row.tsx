import { type BonusTransaction, formatSignedMoney } from '@mobility/domain';
import type { TFunction } from 'i18next';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Gift from 'lucide-react-native/icons/gift';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOrderReference } from '../../common/orders/order-labels.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ListRow } from '../../ui/list-row.tsx';

const REASON_ICONS = {
  signup: { icon: Gift, iconTone: 'bonus' },
  ride_reward: { icon: Sparkles, iconTone: 'success' },
  ride_spend: { icon: CarTaxiFront, iconTone: 'neutral' },
  adjustment: { icon: Scale, iconTone: 'accent' },
} as const;

function formatTitle(t: TFunction, { reason, order }: BonusTransaction): string {
  if (reason !== 'ride_spend' || !order) {
    return t(`wallet.reasons.${reason}`);
  }
  return order.state === 'cancelled' ? t('wallet.cancelFee') : formatOrderReference(t, order);
}

export function BonusTransactionRow({
  transaction,
  now,
}: {
  transaction: BonusTransaction;
  now: Date;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const { orderId } = transaction;
  return (
    <ListRow
      {...REASON_ICONS[transaction.reason]}
      title={formatTitle(t, transaction)}
      titleLineCount={1}
      subtitle={formatDateTime(transaction.createdAt, now)}
      value={formatSignedMoney(transaction.amount)}
      valueColor={transaction.amount > 0 ? 'success' : 'textPrimary'}
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    />
  );
}
