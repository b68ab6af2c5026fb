import type { Driver } from '@mobility/domain';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toRequestError } from '../../../api/request-error.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { DiscardSheet } from '../../../navigation/discard-sheet.tsx';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useDiscardPrompt } from '../../../navigation/use-discard-prompt.ts';
import { modeChosen } from '../../../state/session-slice.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useRegisterDriverMutation } from '../driver-account-endpoints.ts';
import { PersonalFields } from './personal-fields.tsx';
import { PHOTO_FIELD_NAMES, useRegistrationForm } from './use-registration-form.ts';
import { VehicleFields } from './vehicle-fields.tsx';

/** `driver` is the previous registration of a user who resubmits. */
export function RegistrationForm({ driver }: { driver?: Driver }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const showWriteError = useWriteErrorToast();
  const [registerDriver, { isLoading, isSuccess }] = useRegisterDriverMutation();
  const { control, handleSubmit, setValue, formState } = useRegistrationForm(driver);
  const discardPrompt = useDiscardPrompt(formState.isDirty && !isSuccess);
  const hasErrors = Object.keys(formState.errors).length > 0;

  // Runs after the render that disables the discard prompt. Driver home displays the status.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
      dispatch(modeChosen('driver'));
    }
  }, [dispatch, isSuccess, navigation]);

  function handleError(error: unknown): void {
    // The server deletes an uploaded photo that stays unused, so the user must add it again.
    const photoField = Object.values(PHOTO_FIELD_NAMES).find(
      (name) => name === toRequestError(error).field,
    );
    if (photoField) {
      setValue(photoField, '', { shouldValidate: true });
    } else {
      showWriteError(error);
    }
  }

  const submitForm = handleSubmit((registration) =>
    registerDriver(registration).unwrap().catch(handleError),
  );

  return (
    <Screen
      title={t(
        driver ? 'driverAccount.registration.resubmitTitle' : 'driverAccount.registration.title',
      )}
      subtitle={driver ? undefined : t('driverAccount.registration.subtitle')}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {hasErrors && <FieldError message={t('driverAccount.registration.incomplete')} />}
          <Button
            label={t('driverAccount.registration.submit')}
            isLoading={isLoading}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {Boolean(driver?.reason) && (
        <Banner tone="warning" title={t('driverAccount.status.reason')} message={driver?.reason} />
      )}
      <PersonalFields control={control} />
      <VehicleFields control={control} />
      <DiscardSheet {...discardPrompt} title={t('driverAccount.registration.discardTitle')} />
    </Screen>
  );
}
