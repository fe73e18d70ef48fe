import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Choice } from '../../utils/choices';
import { Segmented } from '../common/Segmented';
import { Field, type FieldProps } from './Field';

export function SegmentedField<Values extends FieldValues>(
  props: FieldProps<Values> & { choices: readonly Choice[] },
): ReactNode {
  const { control, name, label, hint, choices } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Segmented
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
