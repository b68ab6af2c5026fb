import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner.tsx';
import { Button } from './button.tsx';
import { ModalSheet } from './modal-sheet.tsx';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet when the action has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {Boolean(error) && <Banner tone="danger" message={error} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
      />
      <Button
        label={cancelLabel ?? t('common.actions.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title} subtitle={message} footer={footer}>
      {children}
    </ModalSheet>
  );
}
