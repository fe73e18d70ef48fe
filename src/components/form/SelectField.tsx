import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Choice } from '../../utils/choices';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  choices: readonly Choice[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
  placeholder,
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        shown={choices.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label={label}
          choices={choices}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
