import { plateSchema } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './form-text-field.tsx';
import { PlateBadge } from './plate-badge.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';

interface PlateFieldProps<Input extends FieldValues> {
  control: Control<Input>;
  name: FieldPath<Input>;
  confirmationHint: string;
  autoFocus?: boolean;
}

/** Accepts Latin or Cyrillic letters, and displays valid input as the Cyrillic plate that it means. */
export function PlateField<Input extends FieldValues>({
  control,
  name,
  confirmationHint,
  autoFocus,
}: PlateFieldProps<Input>): ReactElement {
  const { t } = useTranslation();
  const plate = plateSchema(useWatch({ control, name }));

  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={t('booking.driverHire.plate')}
        placeholder={t('booking.driverHire.platePlaceholder')}
        errorMessage={t('booking.driverHire.plateError')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      {typeof plate === 'string' && (
        <Row accessible role="status" aria-live="polite" gap="md">
          <PlateBadge plate={plate} />
          <Text variant="caption" color="textSecondary" flex={1}>
            {confirmationHint}
          </Text>
        </Row>
      )}
    </>
  );
}
