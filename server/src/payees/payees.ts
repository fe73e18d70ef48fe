import type { Payee } from '@galet/contract/api';
import { formatIban } from '@galet/contract/format';
import { TERMS } from '@galet/contract/terms';
import type { Detail } from '../auth/confirmation';
import type { Reader, Tx } from '../bank';
import { requireNoHold } from '../customers/holds';
import { newId } from '../db/ids';
import { found } from '../http/refusals';
import { openBooks } from '../ledger/Books';
import { LIMITS } from '../limits';
import { after } from '../time/clock';
import type { PayeeRow } from '../transfers/tables';
import type { CheckedPayee } from './nameCheck';
import { refuse } from './refusals';

/** What instant transfers may still send to a new payee; null once it is no longer new. */
export function capLeftCents(payee: PayeeRow, now: Date): number | null {
  return payee.cappedUntil > now
    ? Math.max(TERMS.newPayeeCapCents - payee.capUsedCents, 0)
    : null;
}

export function payeeDetails({
  name,
  iban,
}: Pick<PayeeRow, 'name' | 'iban'>): Detail[] {
  return [
    [{ en: 'Payee', fr: 'Bénéficiaire' }, name],
    [{ en: 'IBAN', fr: 'IBAN' }, formatIban(iban)],
  ];
}

function presentPayee(payee: PayeeRow, now: Date): Payee {
  const leftCents = capLeftCents(payee, now);
  return {
    id: payee.id,
    userId: payee.customerId,
    name: payee.name,
    nickname: payee.nickname,
    iban: payee.iban,
    verified: true,
    nameCheck: payee.nameCheck.result,
    cap:
      leftCents === null
        ? null
        : { leftCents, until: payee.cappedUntil.toISOString() },
  };
}

function payeeRowsOf({ db }: Reader, customerId: string): Promise<PayeeRow[]> {
  return db
    .selectFrom('payees')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('usedAt', 'desc')
    .execute();
}

export async function listPayees(
  reader: Reader,
  customerId: string,
): Promise<Payee[]> {
  const rows = await payeeRowsOf(reader, customerId);
  return rows
    .filter(row => !row.deleted)
    .map(row => presentPayee(row, reader.now));
}

export async function payeeOf(
  { db }: Reader,
  customerId: string,
  payeeId: string,
): Promise<PayeeRow> {
  const payee = await db
    .selectFrom('payees')
    .selectAll()
    .where('id', '=', payeeId)
    .executeTakeFirst();
  return found(
    payee?.customerId === customerId && !payee.deleted ? payee : null,
  );
}

export async function updatePayee(
  { db }: Reader,
  id: string,
  change: Partial<PayeeRow>,
): Promise<void> {
  await db.updateTable('payees').set(change).where('id', '=', id).execute();
}

/** Gives the row to save. An IBAN added again while still capped keeps what it had used. */
export async function checkNewPayee(
  tx: Tx,
  customerId: string,
  { name, iban, nameCheck }: CheckedPayee,
): Promise<PayeeRow> {
  const books = await openBooks(tx, [customerId]);
  await requireNoHold(tx, customerId, 'recovery', 'emergency');
  const payees = await payeeRowsOf(tx, customerId);
  const former = payees.find(payee => payee.iban === iban);
  if (books.accounts.some(account => account.iban === iban)) {
    throw refuse('own_iban');
  }
  if (former && !former.deleted) {
    throw refuse('payee_exists', former.nickname ?? former.name);
  }
  if (payees.filter(payee => !payee.deleted).length >= LIMITS.payees) {
    throw refuse('too_many_payees');
  }
  const stillCapped =
    former && former.cappedUntil > tx.now ? former : undefined;
  return {
    id: former?.id ?? newId(),
    customerId,
    iban,
    name,
    nickname: null,
    nameCheck,
    cappedSince: stillCapped?.cappedSince ?? tx.now,
    cappedUntil: after(tx.now, { hours: TERMS.newPayeeHours }),
    capUsedCents: stillCapped?.capUsedCents ?? 0,
    usedAt: tx.now,
    deleted: false,
  };
}

export async function savePayee(tx: Tx, payee: PayeeRow): Promise<Payee> {
  await tx.db
    .insertInto('payees')
    .values(payee)
    .onConflict(conflict => conflict.column('id').doUpdateSet(payee))
    .execute();
  tx.announce(payee.customerId, 'payees');
  return presentPayee(payee, tx.now);
}

export async function renamePayee(
  tx: Tx,
  customerId: string,
  id: string,
  nickname: string,
): Promise<Payee> {
  await updatePayee(tx, id, { nickname: nickname || null });
  tx.announce(customerId, 'payees');
  return presentPayee(await payeeOf(tx, customerId, id), tx.now);
}

export async function deletePayee(
  tx: Tx,
  customerId: string,
  id: string,
): Promise<void> {
  await openBooks(tx, [customerId]);
  await payeeOf(tx, customerId, id);
  const scheduled = tx.db
    .selectFrom('transfers')
    .select('id')
    .where('customerId', '=', customerId)
    .where('status', '=', 'scheduled');
  if (await scheduled.where('payeeId', '=', id).executeTakeFirst()) {
    throw refuse('payee_has_transfers');
  }
  if (
    await tx.db
      .selectFrom('closings')
      .select('id')
      .where('id', '=', customerId)
      .where('payeeId', '=', id)
      .executeTakeFirst()
  ) {
    throw refuse('payee_receives_closing');
  }
  await updatePayee(tx, id, { deleted: true });
  tx.announce(customerId, 'payees');
}
