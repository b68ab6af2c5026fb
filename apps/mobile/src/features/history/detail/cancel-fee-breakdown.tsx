import { formatMoney, type Order, type OrderRole } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../ui/amount-row.tsx';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';

export function CancelFeeBreakdown({
  order: { cancelFee, bonusUsed },
  role,
}: {
  order: Order;
  role: OrderRole;
}): ReactElement {
  const { t } = useTranslation();
  const payments =
    role === 'driver'
      ? [{ label: t('history.detail.feeAddedToLedger'), amount: cancelFee }]
      : [
          { label: t('orders.cancelled.paidWithBonus'), amount: bonusUsed },
          { label: t('history.detail.feeAddedToNextOrder'), amount: cancelFee - bonusUsed },
        ];

  return (
    <Column>
      <Divider marginY="sm" />
      <AmountRow label={t('orders.cancel.fee')} value={formatMoney(cancelFee)} />
      {payments
        .filter(({ amount }) => amount > 0)
        .map(({ label, amount }) => (
          <AmountRow key={label} label={label} value={formatMoney(amount)} />
        ))}
    </Column>
  );
}
