import type { SelectQueryBuilder } from 'kysely';
import type { DirectDebit, List, Mandate } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader } from '../bank';
import { newestFirst, type Page } from '../db/paging';
import type { Tables } from '../db/schema';
import { dayOf } from '../time/paris';
import {
  creditorRuleAgainst,
  refundableUntil,
  RETURN_REASONS,
  type Debit,
} from './rules';

export function debitsWithCreditor({
  db,
}: Reader): SelectQueryBuilder<Tables, 'debits' | 'mandates', Debit> {
  return db
    .selectFrom('debits')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .selectAll('debits')
    .select(['creditorName', 'blocked', 'capCents']);
}

export function debitOf(reader: Reader, id: string): Promise<Debit> {
  return debitsWithCreditor(reader)
    .where('debits.id', '=', id)
    .executeTakeFirstOrThrow();
}

export function presentDebit(
  debit: Debit,
  now: Date,
  language: Language,
): DirectDebit {
  const { id, mandateId, creditorName, amountCents, label, dueOn, status } =
    debit;
  const reason =
    status === 'upcoming' ? creditorRuleAgainst(debit) : debit.returnReason;
  return {
    id,
    mandateId,
    creditorName,
    amountCents,
    label,
    dueOn,
    status,
    returnMessage: reason && RETURN_REASONS[reason][language],
    refundableUntil: refundableUntil(debit, dayOf(now)),
  };
}

export function listDebits(
  reader: Reader,
  customerId: string,
  { mandateId, ...page }: Page & { mandateId?: string },
  language: Language,
): Promise<List<DirectDebit>> {
  const own = debitsWithCreditor(reader).where(
    'debits.customerId',
    '=',
    customerId,
  );
  return newestFirst(
    mandateId ? own.where('mandateId', '=', mandateId) : own,
    'debits.id',
    page,
    debit => presentDebit(debit, reader.now, language),
  );
}

export async function upcomingDebitsOf(
  reader: Reader,
  customerId: string,
  language: Language,
): Promise<DirectDebit[]> {
  const debits = await debitsWithCreditor(reader)
    .where('debits.customerId', '=', customerId)
    .where('runAt', 'is not', null)
    .orderBy('runAt')
    .execute();
  return debits.map(debit => presentDebit(debit, reader.now, language));
}

export function listMandates(
  { db }: Reader,
  customerId: string,
): Promise<Mandate[]> {
  return db
    .selectFrom('mandates')
    .select([
      'id',
      'creditorName',
      'creditorId',
      'reference',
      'firstSeenOn',
      'blocked',
      'capCents',
    ])
    .where('customerId', '=', customerId)
    .orderBy('creditorName')
    .execute();
}
