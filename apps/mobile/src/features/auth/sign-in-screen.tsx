import { arktypeResolver } from '@hookform/resolvers/arktype';
import {
  COUNTRY_CALLING_CODE,
  formatMoney,
  requestCodeSchema,
  SIGNUP_BONUS,
} from '@mobility/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatPhoneInput } from '../../i18n/format-phone-input.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectIsOnline } from '../../state/connection-slice.ts';
import { selectHasSessionExpired } from '../../state/session-slice.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-text-field.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SignInHero } from './sign-in-hero.tsx';
import { useCodeRequest } from './use-code-request.ts';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const { requestCode, isRequesting } = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver(requestCodeSchema),
    defaultValues: { phone: '' },
  });

  const submitPhone = handleSubmit(async ({ phone }) => {
    // A refused request continues too, because an earlier code can still be valid.
    const delivery = await requestCode(phone);
    if (delivery) {
      navigation.navigate('VerifyCode', { phone, delivery });
    }
  });

  return (
    <Screen
      hero={<SignInHero />}
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      footer={
        <Button
          label={t('auth.signIn.sendCode')}
          isLoading={isRequesting}
          isDisabled={!isOnline}
          onPress={() => void submitPhone()}
        />
      }
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.signIn.phone')}
        isLabelHidden
        placeholder={t('auth.signIn.phone')}
        errorMessage={t('auth.signIn.phoneError')}
        prefix={COUNTRY_CALLING_CODE}
        size="large"
        inputMode="tel"
        autoComplete="tel"
        formatText={formatPhoneInput}
        onSubmitEditing={() => void submitPhone()}
      />
      {hasSessionExpired ? (
        <Banner message={t('errors.unauthenticated')} />
      ) : (
        <Banner
          tone="bonus"
          message={
            <Trans
              i18nKey="auth.signIn.bonusHint"
              values={{ amount: formatMoney(SIGNUP_BONUS) }}
              components={{ bold: <Text variant="labelSmall" /> }}
            />
          }
        />
      )}
    </Screen>
  );
}
