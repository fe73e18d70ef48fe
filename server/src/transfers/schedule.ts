import type { NewTransfer } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { latest } from '../time/clock';
import {
  addDays,
  addMonths,
  dayInMonth,
  monthOf,
  shiftMonth,
} from '../time/days';
import { dayOf, instantOf } from '../time/paris';
import { refuse } from './refusals';
import type { TransferRow } from './tables';

const WARNING_HOUR = 9;

export type Schedule = Pick<
  TransferRow,
  'mode' | 'executeOn' | 'recurrence' | 'endDate'
>;

export function readSchedule(request: NewTransfer, today: string): Schedule {
  const { mode } = request;
  const executeOn = request.executeOn ?? today;
  const recurrence = request.recurrence ?? 'none';
  const endDate = request.endDate ?? null;
  const [first, last] = [addDays(today, 1), addMonths(today, 12)];
  // Sending now what was meant for later, or once what was meant to repeat, would be a guess.
  if (
    (mode === 'instant' && executeOn > today) ||
    (mode !== 'recurring' && recurrence !== 'none')
  ) {
    throw refuse('schedule_mismatch');
  }
  if (mode !== 'instant' && (executeOn < first || executeOn > last)) {
    throw refuse('date_out_of_range', first, last);
  }
  if (mode !== 'recurring') {
    return {
      mode,
      executeOn: mode === 'instant' ? today : executeOn,
      recurrence,
      endDate: null,
    };
  }
  if (recurrence === 'none') {
    throw refuse('recurrence_required');
  }
  if (endDate && endDate < executeOn) {
    throw refuse('ends_before_start');
  }
  return { mode, executeOn, recurrence, endDate };
}

/** The run after `day`; null when there is none. The end date is inclusive. */
function runAfter(
  { recurrence, anchorDay, endDate }: TransferRow,
  day: string,
): string | null {
  if (recurrence === 'none') {
    return null;
  }
  const next =
    recurrence === 'weekly'
      ? addDays(day, 7)
      : dayInMonth(shiftMonth(monthOf(day), 1), anchorDay);
  return endDate && next > endDate ? null : next;
}

export function runsUntil(transfer: TransferRow, lastDay: string): string[] {
  const days = [];
  for (
    let day: string | null = transfer.executeOn;
    day && day <= lastDay;
    day = runAfter(transfer, day)
  ) {
    days.push(day);
  }
  return days;
}

export const UNSCHEDULED = { warnAt: null, runAt: null };

export function waitingFor(
  day: string,
  now: Date,
): Pick<TransferRow, 'status' | 'executeOn' | 'warnAt' | 'runAt'> {
  return {
    status: 'scheduled',
    executeOn: day,
    warnAt: latest(now, instantOf(addDays(day, -1), WARNING_HOUR)),
    runAt: instantOf(day, TERMS.scheduledRunHour),
  };
}

/** A standing order once its next run is made or skipped. */
export function pastNextRun(order: TransferRow, now: Date): TransferRow {
  const next = runAfter(order, order.executeOn);
  return {
    ...order,
    ...(next ? waitingFor(next, now) : { status: 'done', ...UNSCHEDULED }),
  };
}

/** Past its hour, and waiting for an emergency block to end. */
export function isHeldBack({ executeOn, runAt }: TransferRow): boolean {
  return runAt !== null && runAt > instantOf(executeOn, TERMS.scheduledRunHour);
}

export function isCancellable(transfer: TransferRow, now: Date): boolean {
  return (
    transfer.status === 'scheduled' &&
    (dayOf(now) < transfer.executeOn || isHeldBack(transfer))
  );
}
