import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/confirm-sheet.tsx';
import type { DiscardPrompt } from './use-discard-prompt.ts';

export function DiscardSheet({
  title,
  ...prompt
}: DiscardPrompt & { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...prompt}
      title={title ?? t('booking.discard.title')}
      message={t('booking.discard.message')}
      confirmLabel={t('booking.discard.confirm')}
      cancelLabel={t('booking.discard.cancel')}
      isDestructive
    />
  );
}
