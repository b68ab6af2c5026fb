import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { useTransitionOrderMutation } from '../../../common/orders/order-endpoints.ts';
import { Column } from '../../../ui/column.tsx';
import { ConfirmSheet } from '../../../ui/confirm-sheet.tsx';
import { RadioRow } from '../../../ui/radio-row.tsx';
import { useToast } from '../../../ui/toast.tsx';

const CANCEL_REASONS = [
  'vehicleProblem',
  'pickupUnreachable',
  'customerRequest',
  'notAsDescribed',
  'other',
] as const;

interface DriverCancelSheetProps {
  orderId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DriverCancelSheet({
  orderId,
  ...sheetProps
}: DriverCancelSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [transitionOrder, { isLoading, error }] = useTransitionOrderMutation();
  const [selectedReason, setSelectedReason] = useState<string>();

  async function cancelOrder(): Promise<void> {
    const result = await transitionOrder({ orderId, action: 'cancel', reason: selectedReason });
    if (!result.error) {
      showToast(t('driver.cancel.done'));
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('driver.cancel.title')}
      message={t('driver.cancel.message')}
      confirmLabel={t('driver.cancel.action')}
      cancelLabel={t('driver.cancel.keep')}
      isDestructive
      isConfirmDisabled={selectedReason === undefined}
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={() => void cancelOrder()}
    >
      <Column role="radiogroup">
        {CANCEL_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`driver.cancel.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Column>
    </ConfirmSheet>
  );
}
