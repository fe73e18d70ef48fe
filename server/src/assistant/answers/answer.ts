import type { Card, Payee, Shortcut } from '@galet/contract/api';
import { formatMoney } from '@galet/contract/format';
import type { Reader } from '../../bank';
import type { AccountRow } from '../../ledger/accounts';
import { inEach, type Words } from '../../text/words';
import type { Situation } from '../errands/errand';
import type { Place } from '../shortcuts';
import type { Focus } from '../slots/focus';
import type { Subject } from '../topics';

/** The customer who is writing, as things stand. */
export interface Asker extends Situation {
  customerId: string;
  account: AccountRow;
  cards: Card[];
  payees: Payee[];
}

export interface Asked extends Asker {
  reader: Reader;
  phrase: string;
  focus: Focus;
}

/** A string is already in the customer's language. What is falsy is left out. */
export type Line = Words | string | false | null | undefined;

export interface Answer {
  lines: Line[];
  link?: Place;
  /** In place of `link`, when a service has already worded it. */
  shortcut?: Shortcut | null;
  chips?: (Subject | Words)[];
}

export type Answers<Subjects extends Subject> = Record<
  Subjects,
  (asked: Asked) => Answer | Promise<Answer>
>;

export function bullet(name: Words | string, value: Words): Words {
  const label = typeof name === 'string' ? inEach(() => name) : name;
  return {
    en: `• ${label.en}: ${value.en}`,
    fr: `• ${label.fr} : ${value.fr}`,
  };
}

export function money(cents: number): Words {
  return inEach((_, language) => formatMoney(cents, language));
}

export function movement(day: string, name: string, cents: number): Words {
  return bullet(
    inEach(say => `${say.day(day)}, ${name}`),
    money(cents),
  );
}

/** A heading over its items, or `otherwise` when there are none. */
export function listed(
  heading: Words,
  items: Line[],
  otherwise?: Words,
): Line[] {
  return items.length > 0 ? [heading, ...items] : [otherwise];
}
