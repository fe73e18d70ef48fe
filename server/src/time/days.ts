/** Calendar arithmetic on YYYY-MM-DD days and YYYY-MM months, which have no time zone. */
const DAY_MS = 86_400_000;

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 1, Sunday 7. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function dayOfMonthOf(day: string): number {
  return Number(day.slice(8));
}

export function shiftMonth(month: string, count: number): string {
  const index =
    Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function firstDayOf(month: string): string {
  return `${month}-01`;
}

export function lastDayOf(month: string): string {
  const last = new Date(
    Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0),
  );
  return `${month}-${last.getUTCDate()}`;
}

export function firstOfNextMonth(day: string): string {
  return firstDayOf(shiftMonth(monthOf(day), 1));
}

/** The 31st of a shorter month is its last day. */
export function dayInMonth(month: string, dayOfMonth: number): string {
  const day = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  const last = lastDayOf(month);
  return day > last ? last : day;
}

export function addMonths(day: string, count: number): string {
  return dayInMonth(shiftMonth(monthOf(day), count), dayOfMonthOf(day));
}
