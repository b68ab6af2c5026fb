import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from './request-error.ts';

/** Returns a function that translates a query or mutation error into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${toRequestError(error).code}`), [t]);
}
