import { useTranslation } from 'react-i18next';
import { requestRetried } from '../api/send-request.ts';
import { useActionListener } from '../state/use-action-listener.ts';
import { useToast } from '../ui/toast.tsx';

/** Tells the user about a timeout or a failed write while the request is being retried. */
export function useRetryToasts(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();

  useActionListener(requestRetried, ({ kind, error }) => {
    if (kind !== 'background' && error.code === 'timeout') {
      showToast(t('device.retryingAfterTimeout'), 'danger');
    } else if (kind === 'mutation') {
      showToast(t('device.retryingWrite'), 'danger');
    }
  });
}
