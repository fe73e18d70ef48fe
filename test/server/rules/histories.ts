import { forecastMonth } from '@galet/server/coach/forecast/forecast';
import { learnHabits } from '@galet/server/coach/forecast/habits';
import type { PastMovement } from '@galet/server/coach/forecast/movements';
import { addDays, addMonths } from '@galet/server/time/days';

type Party = Pick<PastMovement, 'name' | 'category' | 'kind'>;

export const TODAY = '2027-03-10';
export const EMPLOYER: Party = {
  name: 'Ateliers Vernet',
  category: 'income',
  kind: 'transfer_in',
};
export const LANDLORD: Party = {
  name: 'SCI Les Tilleuls',
  category: 'housing',
  kind: 'transfer_out',
};
export const STREAMING: Party = {
  name: 'Netflix',
  category: 'subscriptions',
  kind: 'card',
};
export const TELECOM: Party = {
  name: 'Orange',
  category: 'bills',
  kind: 'direct_debit',
};
export const SUPERMARKET: Party = {
  name: 'Carrefour',
  category: 'groceries',
  kind: 'card',
};

export function once(party: Party, day: string, cents: number): PastMovement {
  const isCredit = ['transfer_in', 'refund'].includes(party.kind);
  return {
    ...party,
    day,
    amountCents: isCredit ? cents : -cents,
    planned: false,
  };
}

export function times(count: number, cents: number) {
  return Array<number>(count).fill(cents);
}

export function monthly(party: Party, last: string, amounts: number[]) {
  return amounts.map((cents, n) =>
    once(party, addMonths(last, n + 1 - amounts.length), cents),
  );
}

export function every(
  days: number,
  party: Party,
  last: string,
  amounts: number[],
) {
  return amounts.map((cents, n) =>
    once(party, addDays(last, days * (n + 1 - amounts.length)), cents),
  );
}

export function forecastOf(
  history: PastMovement[],
  input: Partial<Parameters<typeof forecastMonth>[0]> = {},
) {
  return forecastMonth({
    today: TODAY,
    openedOn: '2025-01-01',
    availableCents: 1000_00,
    habits: learnHabits(
      [...history].sort((a, b) => a.day.localeCompare(b.day)),
      input.today ?? TODAY,
    ),
    known: [],
    ...input,
  });
}
