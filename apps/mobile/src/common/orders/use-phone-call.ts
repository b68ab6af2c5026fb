import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useToast } from '../../ui/toast.tsx';

/** Returns a function that opens the dialler, or displays the number on a device without one. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showToast } = useToast();
  return (phoneNumber) => {
    linking
      .openUrl(`tel:${phoneNumber}`)
      .catch(() => showToast(t('orders.contact.callFailed', { phoneNumber }), 'danger'));
  };
}
