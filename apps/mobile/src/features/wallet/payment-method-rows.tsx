import type { PaymentMethod } from '@mobility/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/column.tsx';
import { RadioRow } from '../../ui/radio-row.tsx';

const PAYMENT_METHODS = ['bonus', 'cash'] as const;

export const PAYMENT_ICONS = { bonus: Gift, cash: Banknote };

interface PaymentMethodRowsProps {
  value: PaymentMethod | undefined;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodRows({ value, onChange }: PaymentMethodRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('wallet.paymentMethod')}>
      {PAYMENT_METHODS.map((method) => (
        <RadioRow
          key={method}
          icon={PAYMENT_ICONS[method]}
          title={t(`common.payments.${method}`)}
          subtitle={t(`wallet.methodHints.${method}`)}
          isSelected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </Column>
  );
}
