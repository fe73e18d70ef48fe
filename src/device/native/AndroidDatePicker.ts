import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../Device';
import { datesOf, dayOf } from './pickerDates';

/** Opened once: the library's component resets the dialog's day at each render. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...datesOf(props),
      onValueChange: (_, date) => props.onPick(dayOf(date)),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    open();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
