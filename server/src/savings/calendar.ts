import { TERMS } from '@galet/contract/terms';
import { dayInMonth, monthOf, shiftMonth } from '../time/days';
import { dayOf, instantOf } from '../time/paris';

/** The first "last millisecond of 31 December" after now. */
export function nextYearEnd(now: Date): Date {
  const year = Number(dayOf(new Date(now.getTime() + 1)).slice(0, 4));
  return new Date(instantOf(`${year + 1}-01-01`).getTime() - 1);
}

/** From tomorrow on. */
export function nextAutoSaving(dayOfMonth: number, now: Date): Date {
  const today = dayOf(now);
  const thisMonth = dayInMonth(monthOf(today), dayOfMonth);
  const day =
    thisMonth > today
      ? thisMonth
      : dayInMonth(shiftMonth(monthOf(today), 1), dayOfMonth);
  return instantOf(day, TERMS.scheduledRunHour);
}
