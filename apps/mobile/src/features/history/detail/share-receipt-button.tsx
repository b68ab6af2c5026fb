import { formatReceiptText, type Order, presentReceipt } from '@mobility/domain';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/adapters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { useToast } from '../../../ui/toast.tsx';

export function ShareReceiptButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { linking } = useAdapters();
  const language = useLanguage();

  function shareReceipt(): void {
    const receiptText = formatReceiptText(presentReceipt(order, language), language);
    linking
      .shareText(receiptText)
      .catch(() => showToast(t('history.detail.shareFailed'), 'danger'));
  }

  return (
    <IconButton
      icon={ShareIcon}
      label={t('history.detail.shareReceipt')}
      variant="plain"
      onPress={shareReceipt}
    />
  );
}
