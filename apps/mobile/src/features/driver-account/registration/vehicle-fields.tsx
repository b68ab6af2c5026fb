import { MAX_VEHICLE_MODEL_LENGTH } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { PlateField } from '../../../ui/plate-field.tsx';
import { SectionTitle } from '../../../ui/section-title.tsx';
import { CategoryField } from './category-field.tsx';
import { ColourField } from './colour-field.tsx';
import { PhotoField } from './photo-field.tsx';
import { SeatsField } from './seats-field.tsx';
import type { RegistrationControl } from './use-registration-form.ts';

export function VehicleFields({ control }: { control: RegistrationControl }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle>{t('driverAccount.registration.vehicle')}</SectionTitle>
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="vehicle.model"
        label={t('driverAccount.registration.model')}
        placeholder={t('driverAccount.registration.modelPlaceholder')}
        errorMessage={t('driverAccount.registration.modelError')}
        maxLength={MAX_VEHICLE_MODEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PlateField
        control={control}
        name="vehicle.plate"
        confirmationHint={t('driverAccount.registration.plateConfirmation')}
      />
      <ColourField control={control} />
      <SeatsField control={control} />
      <PhotoField control={control} subject="vehicle" />
    </>
  );
}
