import { CODE_LENGTH } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryableError, toRequestError } from '../../api/request-error.ts';
import { useErrorMessage } from '../../api/use-error-message.ts';
import { formatInternationalPhone } from '../../i18n/format-international-phone.ts';
import { preventLineBreaks } from '../../i18n/prevent-line-breaks.ts';
import type { CodeDelivery, ScreenProps } from '../../navigation/routes.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { CodeField } from '../../ui/code-field.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useVerifyCodeMutation } from './auth-endpoints.ts';
import { ResendCodeButton } from './resend-code-button.tsx';

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState(route.params.delivery);
  const [resendCount, setResendCount] = useState(0);
  const fullPhone = preventLineBreaks(formatInternationalPhone(phone));

  async function submitCode(completeCode: string): Promise<void> {
    const { error } = await verifyCode({ phone, code: completeCode });
    // After a connection failure the code stays, so that the user can submit it again.
    if (error && !isRetryableError(toRequestError(error))) {
      setCode('');
    }
  }

  function changeCode(nextCode: string): void {
    if (verification.isLoading) {
      return;
    }
    verification.reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      void submitCode(nextCode);
    }
  }

  function applyDelivery(nextDelivery: CodeDelivery): void {
    setDelivery(nextDelivery);
    setResendCount(resendCount + 1);
    if (nextDelivery.status === 'sent') {
      changeCode('');
      showToast(t('auth.code.resent'), 'success');
    }
  }

  return (
    <Screen
      title={t('auth.code.title')}
      subtitle={t(delivery.status === 'sent' ? 'auth.code.sentTo' : 'auth.code.requestedFor', {
        phone: fullPhone,
      })}
      onBack={() => navigation.goBack()}
      headerAction={
        <Button
          variant="text"
          size="small"
          label={t('auth.code.changeNumber')}
          onPress={() => navigation.goBack()}
        />
      }
      gap="lg"
      footer={
        <Button
          label={t('auth.code.verify')}
          isLoading={verification.isLoading}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => void submitCode(code)}
        />
      }
    >
      <CodeField
        label={t('auth.code.label')}
        length={CODE_LENGTH}
        value={code}
        error={verification.isError ? getErrorMessage(verification.error) : null}
        onChangeText={changeCode}
      />
      {delivery.status !== 'sent' && !verification.isError && (
        <Banner
          tone="warning"
          title={t('auth.code.tryLater')}
          message={t(`auth.code.${delivery.status}`)}
        />
      )}
      <ResendCodeButton
        key={resendCount}
        phone={phone}
        delaySeconds={delivery.resendAfterSeconds}
        onDelivery={applyDelivery}
      />
    </Screen>
  );
}
