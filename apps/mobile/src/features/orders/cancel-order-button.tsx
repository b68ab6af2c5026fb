import { calculateCancelFee, formatMoney, type Order } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { toRequestError } from '../../api/request-error.ts';
import { useErrorMessage } from '../../api/use-error-message.ts';
import { useTransitionOrderMutation } from '../../common/orders/order-endpoints.ts';
import { selectClockOffsetMs } from '../../state/clock-slice.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { useSheet } from '../../ui/use-sheet.ts';
import { CancelFeeCard } from './cancel-fee-card.tsx';

/** Unmounting it closes its confirmation, so that one never outlives the state that it describes. */
export function CancelOrderButton({ order, flex }: { order: Order; flex?: number }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const [transitionOrder, { isLoading, error, reset }] = useTransitionOrderMutation();
  const sheet = useSheet();
  // Only a 409 changes the fee of an open confirmation, so a tap cannot confirm an unseen amount.
  const [expectedCancelFee, setExpectedCancelFee] = useState(0);
  const hasFee = expectedCancelFee > 0;
  const amount = formatMoney(expectedCancelFee);

  function openConfirmation(): void {
    reset();
    setExpectedCancelFee(calculateCancelFee(order.waiting, new Date(Date.now() + clockOffsetMs)));
    sheet.open();
  }

  async function cancelOrder(): Promise<void> {
    const result = await transitionOrder({
      orderId: order.id,
      action: 'cancel',
      expectedCancelFee,
    });
    const { cancelFee } = toRequestError(result.error);
    if (cancelFee !== undefined) {
      setExpectedCancelFee(cancelFee);
    }
  }

  return (
    <>
      <Button
        label={t('orders.cancel.action')}
        variant={order.state === 'searching' ? 'secondary' : 'danger'}
        flex={flex}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('orders.cancel.title')}
        message={t(hasFee ? 'orders.cancel.feeMessage' : 'orders.cancel.freeMessage')}
        confirmLabel={
          hasFee ? t('orders.cancel.confirmWithFee', { amount }) : t('orders.cancel.confirm')
        }
        cancelLabel={t('orders.cancel.keep')}
        isDestructive
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => void cancelOrder()}
      >
        {hasFee && (
          <CancelFeeCard
            fee={expectedCancelFee}
            caption={t(`orders.cancel.feePayment.${order.payment}`)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
