import { MAX_NOTE_LENGTH } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../ui/text-field.tsx';
import type { Booking } from '../use-booking.ts';

interface NoteFieldProps extends Pick<
  TextFieldProps,
  'placeholder' | 'autoFocus' | 'isLabelHidden'
> {
  booking: Booking;
}

export function NoteField({ booking, ...fieldProps }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('booking.noteForDriver')}
      placeholder={t('booking.notePlaceholder')}
      value={booking.note}
      onChangeText={booking.setNote}
      error={booking.getFieldError('note')}
      maxLength={MAX_NOTE_LENGTH}
      hasCounter={booking.note !== ''}
      multiline
      {...fieldProps}
    />
  );
}
