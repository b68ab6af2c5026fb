import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/adapters.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { Button } from '../../../ui/button.tsx';
import { useShareOrderMutation } from '../customer-endpoints.ts';

export function ShareTripButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const showWriteError = useWriteErrorToast();
  const [shareOrder, { isLoading }] = useShareOrderMutation();

  async function shareTrip(): Promise<void> {
    const { url } = await shareOrder(orderId).unwrap();
    await linking.shareText(t('orders.share.text', { url }));
  }

  return (
    <Button
      label={t('orders.share.action')}
      icon={Share}
      variant="secondary"
      flex={1}
      isLoading={isLoading}
      onPress={() => void shareTrip().catch(showWriteError)}
    />
  );
}
