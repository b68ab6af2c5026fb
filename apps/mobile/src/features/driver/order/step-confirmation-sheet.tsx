import { formatMoney } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useFormatters } from '../../../i18n/use-formatters.ts';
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
  const { formatDistance } = useFormatters();
  const title = match(confirmation)
    .with({ reason: 'deposit' }, ({ amount }) =>
      t('driver.confirm.deposit', { amount: formatMoney(amount) }),
    )
    .with({ reason: 'rentalReturn' }, () => t('driver.confirm.rentalReturn'))
    .otherwise(({ reason, distanceKm }) =>
      t(`driver.confirm.${reason}`, { distance: formatDistance(distanceKm) }),
    );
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
