import { CODE_RESEND_SECONDS } from '@mobility/domain';
import { toRequestError } from '../../api/request-error.ts';
import { useErrorMessage } from '../../api/use-error-message.ts';
import { useLanguage } from '../../i18n/use-language.ts';
import type { CodeDelivery } from '../../navigation/routes.ts';
import { useToast } from '../../ui/toast.tsx';
import { useRequestCodeMutation } from './auth-endpoints.ts';

interface CodeRequestState {
  /** Resolves to null, after a toast, if the server did not process the request. */
  requestCode: (phone: string) => Promise<CodeDelivery | null>;
  isRequesting: boolean;
}

export function useCodeRequest(): CodeRequestState {
  const language = useLanguage();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [sendCodeRequest, { isLoading }] = useRequestCodeMutation();

  async function requestCode(phone: string): Promise<CodeDelivery | null> {
    const { data, error } = await sendCodeRequest({ phone, language });
    if (data) {
      return { status: 'sent', resendAfterSeconds: data.resendAfterSeconds };
    }
    const { code, retryAfterSeconds = CODE_RESEND_SECONDS } = toRequestError(error);
    if (code === 'rate_limited') {
      return { status: 'rateLimited', resendAfterSeconds: retryAfterSeconds };
    }
    if (code === 'provider_unavailable') {
      return { status: 'failed', resendAfterSeconds: retryAfterSeconds };
    }
    showToast(getErrorMessage(error), 'danger');
    return null;
  }

  return { requestCode, isRequesting: isLoading };
}
