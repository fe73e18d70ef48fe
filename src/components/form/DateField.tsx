import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/common/useDevice';
import { useFormat } from '../../hooks/common/useFormat';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** The first day offered, where the picker opens. */
  min: string;
  max?: string;
  placeholder?: string;
  clearable?: boolean;
}

/** Holds a day as YYYY-MM-DD, or '' for none. */
export function DateField<Values extends FieldValues>(
  props: Props<Values>,
): ReactNode {
  const { control, name, label, min } = props;
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const day: string = field.value;

  return (
    <Field label={label} hint={props.hint} error={fieldState.error?.message}>
      <Row gap="xs">
        <Column fill>
          <PickerBox
            label={label}
            shown={day ? format.day(day) : undefined}
            placeholder={props.placeholder}
            icon={Calendar}
            invalid={fieldState.invalid}
            onPress={() => setOpen(!open)}
          />
        </Column>
        {props.clearable && day !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear')}
            onPress={() => field.onChange('')}
          />
        )}
      </Row>
      {open && (
        <DatePicker
          label={label}
          value={day || min}
          min={min}
          max={props.max}
          language={format.language}
          onDismiss={() => setOpen(false)}
          onPick={picked => {
            setOpen(false);
            field.onChange(picked);
          }}
        />
      )}
    </Field>
  );
}
