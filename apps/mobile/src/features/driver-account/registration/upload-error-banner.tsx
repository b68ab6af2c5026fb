import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/request-error.ts';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { Banner } from '../../../ui/banner.tsx';

export function UploadErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { code } = toRequestError(error);
  const isPhotoRejected = code === 'invalid_photo' || code === 'payload_too_large';

  return (
    <Banner
      tone="danger"
      title={t('driverAccount.photos.uploadFailed')}
      message={getErrorMessage(error)}
      action={isPhotoRejected ? undefined : { label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
