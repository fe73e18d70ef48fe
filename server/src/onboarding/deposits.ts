import type { Deposit } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts } from '../alerts/raise';
import type { Bank, Reader, Tx } from '../bank';
import { anyOf } from '../db/bulk';
import { newId } from '../db/ids';
import { transact } from '../db/transaction';
import { eachJob, type Job } from '../jobs/job';
import { openBooks } from '../ledger/Books';
import type { EventOf } from '../processor/events';
import { oneByOne } from '../processor/inbox';
import { en, fr } from '../text/words';
import { draftAt, lockDraftAt } from './application';
import { refuse } from './refusals';
import type { OnboardingTables } from './tables';

type DepositRow = OnboardingTables['deposits'];

const CAPTURE_DEPOSIT: Job<{ reference: string }> = { name: 'capture-deposit' };
const VOID_DEPOSIT: Job<{ reference: string }> = { name: 'void-deposit' };

/** Gives the deposits that it moved, so each move has its effect once. */
function move(
  { db }: Reader,
  by: 'id' | 'customerId',
  id: string,
  from: Deposit['status'][],
  status: Deposit['status'],
): Promise<DepositRow[]> {
  return db
    .updateTable('deposits')
    .set({ status })
    .where(by, '=', id)
    .where('status', '=', anyOf(from))
    .returningAll()
    .execute();
}

export async function voidDeposits(
  tx: Tx,
  customerId: string,
  from: Deposit['status'][] = ['started', 'authorized'],
): Promise<void> {
  const voided = await move(tx, 'customerId', customerId, from, 'voided');
  voided.forEach(({ id }) => tx.enqueue(VOID_DEPOSIT, { reference: id }));
}

export async function openDepositPage(
  bank: Bank,
  customerId: string,
  amountCents: number,
  language: Language,
): Promise<DepositRow> {
  await draftAt(bank, customerId, 'deposit');
  if (
    amountCents < TERMS.depositMinCents ||
    amountCents > TERMS.depositMaxCents
  ) {
    throw refuse('deposit_out_of_range');
  }
  const id = newId();
  const { url } = await bank.processor.ask('deposit.start', {
    reference: id,
    amountCents,
    language,
    returnUrl: 'galet://deposit',
  });
  return { id, customerId, amountCents, url, status: 'started' };
}

export async function replaceDeposit(
  tx: Tx,
  deposit: DepositRow,
): Promise<void> {
  await lockDraftAt(tx, deposit.customerId, 'deposit');
  await voidDeposits(tx, deposit.customerId);
  await tx.db.insertInto('deposits').values(deposit).execute();
}

export const recordDepositStatus = oneByOne<EventOf<'deposit.status'>>(
  async (tx, { reference, status }) => {
    const [deposit] = await move(tx, 'id', reference, ['started'], status);
    if (!deposit) {
      return 'unknown_reference';
    }
    tx.announce(deposit.customerId, 'application');
    return null;
  },
);

export async function captureDeposit(
  tx: Tx,
  customerId: string,
): Promise<void> {
  const deposits = await tx.db
    .selectFrom('deposits')
    .select('id')
    .where('customerId', '=', customerId)
    .where('status', '=', 'authorized')
    .execute();
  deposits.forEach(({ id }) => tx.enqueue(CAPTURE_DEPOSIT, { reference: id }));
}

async function finishDeposit(
  tx: Tx,
  { id, customerId, amountCents, status }: DepositRow,
): Promise<void> {
  if (status === 'captured') {
    const books = await openBooks(tx, [customerId]);
    books.book(
      `deposit:${id}`,
      books.current(customerId),
      'deposit_settlement',
      {
        kind: 'deposit',
        category: 'income',
        title: 'first_deposit',
        amountCents,
      },
    );
    return books.save();
  }
  await raiseAlerts(tx, {
    customerId,
    type: 'deposit_failed',
    link: { to: 'receive' },
    en: `Your other bank refused the first deposit of ${en.euros(amountCents)}. Nothing was taken. You can send a transfer instead.`,
    fr: `Votre autre banque a refusé le premier versement de ${fr.euros(amountCents)}. Rien n’a été débité. Vous pouvez faire un virement à la place.`,
  });
}

export const depositWorkers = [
  eachJob(CAPTURE_DEPOSIT, async (bank, job) => {
    const { status } = await bank.processor.ask('deposit.capture', job);
    await transact(bank, async tx => {
      const [deposit] = await move(
        tx,
        'id',
        job.reference,
        ['authorized'],
        status,
      );
      return deposit && finishDeposit(tx, deposit);
    });
  }),
  eachJob(VOID_DEPOSIT, async (bank, job) => {
    await bank.processor.ask('deposit.void', job);
  }),
];
