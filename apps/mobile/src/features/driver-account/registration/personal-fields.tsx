import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { SectionTitle } from '../../../ui/section-title.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { PhotoField } from './photo-field.tsx';
import type { RegistrationControl } from './use-registration-form.ts';

export function PersonalFields({ control }: { control: RegistrationControl }): ReactElement {
  const { t } = useTranslation();
  const { field: manualField } = useController({ control, name: 'canDriveManual' });

  return (
    <>
      <SectionTitle>{t('driverAccount.registration.aboutYou')}</SectionTitle>
      <FormTextField
        control={control}
        name="licenceNo"
        label={t('driverAccount.registration.licenceNumber')}
        placeholder={t('driverAccount.registration.licenceNumberPlaceholder')}
        errorMessage={t('driverAccount.registration.licenceNumberError')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotoField control={control} subject="licence" />
      <PhotoField control={control} subject="portrait" />
      <SwitchRow
        title={t('driverAccount.registration.manual')}
        subtitle={t('driverAccount.registration.manualHint')}
        isOn={manualField.value ?? false}
        onChange={manualField.onChange}
      />
    </>
  );
}
