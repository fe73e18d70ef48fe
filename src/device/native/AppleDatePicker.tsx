import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALES } from '@galet/contract/language';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Sheet } from '../../components/common/Sheet';
import { colors } from '../../theme/tokens';
import type { DatePickerProps } from '../Device';
import { datesOf, dayOf } from './pickerDates';

/** iOS reports no tap on the day already selected, so a button confirms. */
export function AppleDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState(props.value);
  return (
    <Sheet
      title={props.label}
      onClose={props.onDismiss}
      footer={
        <Button label={t('common.done')} onPress={() => props.onPick(day)} />
      }
    >
      <Column align="center">
        <DateTimePicker
          {...datesOf({ ...props, value: day })}
          display="inline"
          locale={LOCALES[props.language]}
          accentColor={colors.primary}
          onValueChange={(_, date) => setDay(dayOf(date))}
        />
      </Column>
    </Sheet>
  );
}
