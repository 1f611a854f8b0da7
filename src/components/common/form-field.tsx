import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Input, type InputProps } from '../ui/input';

interface FormFieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An Input bound to a form. The schema's error messages are translation keys. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Input
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error ? t(fieldState.error.message as ParseKeys) : error}
          {...inputProps}
        />
      )}
    />
  );
}
