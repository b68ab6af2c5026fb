import { useTranslation } from 'react-i18next';
import { requestRetried, retriesEnded, type RequestRetry } from '../api/send-request.ts';
import { useActionListener } from '../state/use-action-listener.ts';
import { useToast } from '../ui/toast.tsx';

/** Tells the user about a timeout or a failed write while the request is being retried. */
export function useRetryToasts(): void {
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();

  function findMessage({ kind, error }: RequestRetry): string | null {
    if (kind !== 'background' && error.code === 'timeout') {
      return t('device.retryingAfterTimeout');
    }
    return kind === 'mutation' ? t('device.retryingWrite') : null;
  }

  useActionListener(requestRetried, (retry) => {
    const message = findMessage(retry);
    if (message) {
      showToast(message, 'danger');
    }
  });

  useActionListener(retriesEnded, (lastRetry) => {
    const message = findMessage(lastRetry);
    if (message) {
      hideToast(message);
    }
  });
}
