import type { ReactNode } from 'react';
import {
  Controller,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'ref'> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name'> & {
    /** Returns the message for an invalid value. */
    validate: (value: string) => string | undefined;
  };

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
