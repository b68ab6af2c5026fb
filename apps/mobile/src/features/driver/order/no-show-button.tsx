import { formatMoney } from '@mobility/domain';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { useTransitionOrderMutation } from '../../../common/orders/order-endpoints.ts';
import { Button } from '../../../ui/button.tsx';
import { ConfirmSheet } from '../../../ui/confirm-sheet.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';

export function NoShowButton({ orderId, fee }: { orderId: string; fee: number }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [transitionOrder, { isLoading, error }] = useTransitionOrderMutation();
  const sheet = useSheet();
  return (
    <>
      <Button
        label={t('driver.waiting.noShow')}
        icon={UserRoundX}
        variant="danger"
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('driver.waiting.noShowTitle')}
        message={
          fee > 0
            ? t('driver.waiting.noShowWithFee', { amount: formatMoney(fee) })
            : t('driver.waiting.noShowWithoutFee')
        }
        confirmLabel={t('driver.waiting.reportNoShow')}
        cancelLabel={t('driver.confirm.notYet')}
        isDestructive
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => void transitionOrder({ orderId, action: 'reportNoShow' })}
      />
    </>
  );
}
