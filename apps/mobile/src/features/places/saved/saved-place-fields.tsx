import {
  MAX_ENTRANCE_NOTE_LENGTH,
  MAX_SAVED_PLACE_NAME_LENGTH,
  type savedPlaceSchema,
  type SavePlaceRequest,
} from '@mobility/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { Text } from '../../../ui/text.tsx';

interface SavedPlaceFieldsProps {
  kind: SavePlaceRequest['kind'];
  control: Control<typeof savedPlaceSchema.inferIn, unknown, SavePlaceRequest>;
}

export function SavedPlaceFields({ kind, control }: SavedPlaceFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {kind === 'other' && (
        <FormTextField
          control={control}
          name="name"
          label={t('places.saved.name')}
          placeholder={t('places.saved.namePlaceholder')}
          errorMessage={t('places.saved.nameError')}
          maxLength={MAX_SAVED_PLACE_NAME_LENGTH}
        />
      )}
      <FormTextField
        control={control}
        name="address.entranceNote"
        label={t('places.saved.entranceNote')}
        placeholder={t('places.saved.entranceNotePlaceholder')}
        errorMessage={t('errors.validation_failed')}
        maxLength={MAX_ENTRANCE_NOTE_LENGTH}
        multiline
        hasCounter
      />
      <Text variant="caption" color="textSecondary">
        {t('places.saved.entranceNoteHint')}
      </Text>
    </>
  );
}
