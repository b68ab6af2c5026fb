import { type Order, type OrderRole, presentReceipt, RECEIPT_TEXTS } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language.ts';
import { AmountRow } from '../../../ui/amount-row.tsx';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';

export function FareBreakdown({ order, role }: { order: Order; role: OrderRole }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = RECEIPT_TEXTS[language];
  const { fareRows, total, paymentRows, reward } = presentReceipt(order, language);
  const totalLabel = order.isVoided ? t('history.detail.voidedFare') : text.total;

  return (
    <Column>
      <Divider marginY="sm" />
      {fareRows.map((row, index) => (
        <AmountRow key={index} {...row} />
      ))}
      <AmountRow isTotal label={totalLabel} value={total} />
      <Divider marginY="sm" />
      {paymentRows.map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
      {reward !== null && role === 'customer' && !order.isVoided && (
        <AmountRow label={text.reward} value={reward} valueColor="success" />
      )}
    </Column>
  );
}
