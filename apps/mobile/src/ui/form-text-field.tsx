import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field.tsx';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Input>;
  /** Displayed while the field is invalid, because a schema's own messages are not translated. */
  errorMessage?: string;
  /** Rewrites typed or pasted text before it enters the form. */
  formatText?: (text: string) => string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  formatText,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={(text) => field.onChange(formatText?.(text) ?? text)}
          onBlur={field.onBlur}
          error={fieldState.invalid ? errorMessage : null}
          {...textFieldProps}
        />
      )}
    />
  );
}
