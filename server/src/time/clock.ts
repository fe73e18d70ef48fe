export interface Clock {
  now(): Date;
}

export interface Elapsed {
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
}

/** Elapsed time: a day is 24 hours, whatever the clocks do. */
export function after(
  instant: Date,
  { days = 0, hours = 0, minutes = 0, seconds = 0 }: Elapsed,
): Date {
  return new Date(
    instant.getTime() +
      (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000,
  );
}

export function latest(one: Date, other: Date): Date {
  return one > other ? one : other;
}

export function minutesSince(instant: Date, now: Date): number {
  return Math.floor((now.getTime() - instant.getTime()) / 60_000);
}
