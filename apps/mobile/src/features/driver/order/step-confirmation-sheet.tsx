import { formatMoney } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../ui/confirm-sheet.tsx';
import type { StepConfirmation } from './order-steps.ts';

interface StepConfirmationSheetProps {
  confirmation: StepConfirmation;
  stepLabel: string;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function StepConfirmationSheet({
  confirmation,
  stepLabel,
  ...sheetProps
}: StepConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const title =
    confirmation.reason === 'deposit'
      ? t('driver.confirm.deposit', { amount: formatMoney(confirmation.amount) })
      : t(`driver.confirm.${confirmation.reason}`);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={title}
      message={t(`driver.confirm.${confirmation.reason}Hint`)}
      confirmLabel={
        confirmation.reason === 'deposit' ? t('driver.confirm.depositReceived') : stepLabel
      }
      cancelLabel={t('driver.confirm.notYet')}
    />
  );
}
