import { formatMoney, formatSignedMoney, type Order } from '@mobility/domain';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner.tsx';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { Tag } from '../../../ui/tag.tsx';
import { Text } from '../../../ui/text.tsx';

const BREAKDOWN_FIELDS = ['finalFare', 'deposit', 'bonusUsed', 'outstandingFeeAmount'] as const;
const MAX_PARTS_PER_LINE = 2;

export function PaymentCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  if (order.isVoided) {
    return <Banner message={t('orders.payment.voided')} />;
  }

  const cashToCollect = order.cashToCollect ?? 0;
  const breakdown = BREAKDOWN_FIELDS.flatMap((field) => {
    const amount = order[field];
    return amount ? [t(`orders.payment.breakdown.${field}`, { amount: formatMoney(amount) })] : [];
  });
  return (
    <Card align="center" gap="md" paddingY="lg">
      <Column align="center">
        <Text color="textSecondary" align="center">
          {t(cashToCollect > 0 ? 'orders.payment.payCash' : 'orders.payment.noCash')}
        </Text>
        <DisplayAmount>{formatMoney(cashToCollect)}</DisplayAmount>
        {breakdown.length > 1 && (
          <Text variant="caption" color="textSecondary" align="center">
            {breakdown.join(breakdown.length > MAX_PARTS_PER_LINE ? '\n' : ' · ')}
          </Text>
        )}
      </Column>
      {order.rewardAmount > 0 && (
        <Tag
          tone="bonusSolid"
          icon={Gift}
          label={t('orders.payment.reward', { amount: formatSignedMoney(order.rewardAmount) })}
        />
      )}
    </Card>
  );
}
