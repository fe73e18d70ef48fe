import type { Insertable } from 'kysely';
import type { PlanCode } from '@galet/contract/plans';
import type { Reader } from '../bank';
import { newId } from '../db/ids';
import { firstDayOf, monthOf } from '../time/days';
import { dayOf, nextMonthStart } from '../time/paris';
import { newIban } from './ibans';
import type { AccountKind, LedgerTables } from './tables';

export function newAccount(
  { now, settings }: Reader,
  customerId: string,
  kind: AccountKind,
  planCode: PlanCode,
): Insertable<LedgerTables['accounts']> {
  const today = dayOf(now);
  return {
    id: newId(),
    customerId,
    kind,
    planCode,
    status: 'open',
    iban: newIban(settings),
    openedOn: today,
    unsealedFrom: firstDayOf(monthOf(today)),
    sealAt: nextMonthStart(now),
  };
}
