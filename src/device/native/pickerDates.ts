import moment from 'moment';
import type { DatePickerProps } from '../Device';

/** The phone's calendars work in its own time zone, so days go in and come out as local dates. */
export function datesOf({ value, min, max }: DatePickerProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    value: moment(value).hour(12).toDate(),
    minimumDate: min ? moment(min).toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
  };
}

export function dayOf(date: Date): string {
  return moment(date).format(moment.HTML5_FMT.DATE);
}
