import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/toast.tsx';
import { isRetryableError, toRequestError } from './request-error.ts';
import { useErrorMessage } from './use-error-message.ts';

/** Returns a function that shows the toast for a failed write whose error belongs to no field. */
export function useWriteErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => {
      const cause = getErrorMessage(error);
      showToast(
        isRetryableError(toRequestError(error)) ? `${t('common.couldNotSave')}. ${cause}` : cause,
        'danger',
      );
    },
    [getErrorMessage, showToast, t],
  );
}
