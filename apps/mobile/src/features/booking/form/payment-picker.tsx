import { formatMoney, type PaymentMethod } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPayment } from '../../../common/orders/order-labels.ts';
import { InlineButton } from '../../../ui/inline-button.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { PAYMENT_ICONS, PaymentMethodRows } from '../../wallet/payment-method-rows.tsx';
import { useGetWalletQuery } from '../../wallet/wallet-endpoints.ts';

interface PaymentPickerProps {
  value: PaymentMethod;
  onChange: (payment: PaymentMethod) => void;
}

export function PaymentPicker({ value, onChange }: PaymentPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: wallet } = useGetWalletQuery();
  const sheet = useSheet();
  const label = formatPayment(t, value);

  function selectPayment(payment: PaymentMethod): void {
    onChange(payment);
    sheet.close();
  }

  return (
    <>
      <InlineButton
        icon={PAYMENT_ICONS[value]}
        iconColor={value === 'bonus' ? 'accent' : 'textPrimary'}
        label={label}
        aria-label={`${t('booking.payment')}, ${label}`}
        onPress={sheet.open}
      />
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('wallet.paymentMethod')}
        subtitle={wallet && t('booking.bonusBalance', { amount: formatMoney(wallet.bonusBalance) })}
      >
        <PaymentMethodRows value={value} onChange={selectPayment} />
      </ModalSheet>
    </>
  );
}
