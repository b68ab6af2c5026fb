import { VEHICLE_COLOURS, type VehicleColour } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionSheet } from '../../../ui/option-sheet.tsx';
import { SelectField } from '../../../ui/select-field.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import { RADII } from '../../../ui/tokens.ts';
import { useSheet } from '../../../ui/use-sheet.ts';
import type { RegistrationControl } from './use-registration-form.ts';

const SWATCH_COLORS: Record<VehicleColour, string> = {
  white: '#FFFFFF',
  silver: '#C9CED6',
  grey: '#7A8291',
  black: '#15181E',
  blue: '#2A62E0',
  red: '#D5312B',
  green: '#25884F',
  yellow: '#F7C628',
  brown: '#7B5134',
};

export function ColourField({ control }: { control: RegistrationControl }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useSheet();
  const { field, fieldState } = useController({ control, name: 'vehicle.colour' });
  const label = t('driverAccount.registration.colour');
  const options = VEHICLE_COLOURS.map((value) => ({
    value,
    label: t(`common.colours.${value}`),
    leading: (
      <View
        style={[
          styles.swatch,
          { backgroundColor: SWATCH_COLORS[value], borderColor: colors.outline },
        ]}
      />
    ),
  }));
  // A registration through the API can hold any colour name.
  const colourName = options.find(({ value }) => value === field.value)?.label ?? field.value;

  return (
    <>
      <SelectField
        label={label}
        value={colourName === '' ? null : colourName}
        placeholder={t('driverAccount.registration.chooseColour')}
        error={fieldState.invalid ? t('driverAccount.registration.colourError') : null}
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

const styles = StyleSheet.create({
  swatch: { width: 32, height: 32, borderWidth: 1, borderRadius: RADII.full },
});
