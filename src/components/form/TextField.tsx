import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../common/Input';
import { Field, type FieldProps } from './Field';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'ref'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input
        {...input}
        ref={field.ref}
        value={field.value}
        invalid={fieldState.invalid}
        accessibilityHint={error ?? hint}
        onChangeText={field.onChange}
      />
    </Field>
  );
}
