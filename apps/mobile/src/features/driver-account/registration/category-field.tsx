import { VEHICLE_CATEGORIES, type VehicleCategory } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Illustration, type IllustrationName } from '../../../ui/illustration.tsx';
import { OptionSheet } from '../../../ui/option-sheet.tsx';
import { SelectField } from '../../../ui/select-field.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import type { RegistrationControl } from './use-registration-form.ts';

const CATEGORY_ILLUSTRATIONS: Record<VehicleCategory, IllustrationName> = {
  car: 'basic',
  xl: 'xl',
  van: 'van',
  truck1_5: 'truck1_5',
  truck5: 'truck5',
};

export function CategoryField({ control }: { control: RegistrationControl }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field } = useController({ control, name: 'vehicle.category' });
  const label = t('driverAccount.registration.category');
  const options = VEHICLE_CATEGORIES.map((value) => ({
    value,
    label: t(`common.vehicleCategories.${value}`),
    leading: <Illustration name={CATEGORY_ILLUSTRATIONS[value]} width={80} />,
  }));

  return (
    <>
      <SelectField
        label={label}
        value={t(`common.vehicleCategories.${field.value}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
