import { arktypeResolver } from '@hookform/resolvers/arktype';
import { emailSchema, MAX_NAME_LENGTH, nameSchema } from '@mobility/domain';
import { type } from 'arktype';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWriteErrorToast } from '../../api/use-write-error-toast.ts';
import { useUpdateProfileMutation } from '../../common/account/profile-endpoints.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-text-field.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ModalSheet } from '../../ui/modal-sheet.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useSheet } from '../../ui/use-sheet.ts';

const optionalEmailSchema = type('string.trim').pipe(
  (email) => (email === '' ? null : email),
  emailSchema.or('null'),
);

const FIELDS = {
  name: {
    icon: UserRound,
    schema: type({ text: nameSchema }),
    inputProps: { autoCapitalize: 'words', autoComplete: 'given-name', maxLength: MAX_NAME_LENGTH },
  },
  email: {
    icon: Mail,
    schema: type({ text: optionalEmailSchema }),
    inputProps: { autoCapitalize: 'none', autoComplete: 'email', inputMode: 'email' },
  },
} as const;

interface ProfileFieldRowProps {
  field: keyof typeof FIELDS;
  value: string | null;
  /** Displayed in the row while `value` is null. */
  placeholder?: string;
}

/** Edits one text field of the profile in a sheet. Closing the sheet keeps the typed text. */
export function ProfileFieldRow({ field, value, placeholder }: ProfileFieldRowProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showWriteError = useWriteErrorToast();
  const sheet = useSheet();
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();
  const { icon, schema, inputProps } = FIELDS[field];
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver<{ text: string }, unknown, { text: string | null }>(schema),
    values: { text: value ?? '' },
  });
  const label = t(`settings.${field}.label`);

  const saveField = handleSubmit(async ({ text }) => {
    const { error } = await updateProfile({ [field]: text });
    if (error) {
      showWriteError(error);
      return;
    }
    sheet.close();
    showToast(t('settings.saved'), 'success');
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={value ?? placeholder}
        subtitleLineCount={1}
        hasChevron
        onPress={sheet.open}
      />
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        subtitle={t(`settings.${field}.hint`)}
        footer={
          <Button
            label={t('common.actions.save')}
            isLoading={isLoading}
            onPress={() => void saveField()}
          />
        }
      >
        <FormTextField
          control={control}
          name="text"
          label={label}
          isLabelHidden
          errorMessage={t(`settings.${field}.error`)}
          autoFocus
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => void saveField()}
          {...inputProps}
        />
      </ModalSheet>
    </>
  );
}
