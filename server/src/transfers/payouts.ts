import { sql } from 'kysely';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts } from '../alerts/raise';
import type { Tx } from '../bank';
import { customerOf, fullName } from '../customers/customers';
import { anyOf, updateRows } from '../db/bulk';
import { transact } from '../db/transaction';
import { dueWork } from '../due/dueWork';
import { eachJob } from '../jobs/job';
import { currentAccount } from '../ledger/accounts';
import { openBooks, type Books } from '../ledger/Books';
import { nudgeClosing } from '../ledger/followUps';
import { collectOwedFee } from '../plans/owedFee';
import type { EventOf } from '../processor/events';
import { oneByOne } from '../processor/inbox';
import { after } from '../time/clock';
import { findTransfer, transferOf } from './orders';
import { ASK_AGAIN_AFTER, SEND_PAYOUT } from './pay';
import { outcomeAlert } from './present';
import { toSepaText } from './sepaText';
import type { TransferRow } from './tables';

async function giveBack(books: Books, transfer: TransferRow): Promise<void> {
  const { tx } = books;
  const { id, customerId, amountCents, payeeId } = transfer;
  const account = books.current(customerId);
  const failed: TransferRow = {
    ...transfer,
    status: 'failed',
    failure: 'rejected',
    askAt: null,
  };
  const debit = await tx.db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', transfer.transactionId)
    .executeTakeFirstOrThrow();
  const key = `payout-return:${id}`;
  const { merchant, label, category } = debit;
  books.book(key, account, 'sepa_settlement', {
    kind: 'return',
    amountCents,
    merchant,
    label,
    category,
    refundOfId: debit.id,
  });
  collectOwedFee(books, account, key);
  books.save(
    ...updateRows('transfers', [failed]),
    sql`update payees set cap_used_cents = greatest(cap_used_cents - ${amountCents}, 0)
        where id = ${payeeId} and ${transfer.mode === 'instant'} and capped_since <= ${transfer.createdAt}`,
    // Forwarding a closed account's money to this payee again would only bounce again.
    sql`update closings set payee_id = null where id = ${customerId} and payee_id = ${payeeId} and ${account.status === 'closed'}`,
  );
  await raiseAlerts(tx, outcomeAlert(failed));
}

/** A rejection is final and may follow `done`, so answers can come twice and in any order. */
async function settlePayout(
  tx: Tx,
  { id, customerId }: TransferRow,
  outcome: 'done' | 'rejected',
): Promise<void> {
  const [books, transfer] = await Promise.all([
    openBooks(tx, [customerId]),
    transferOf(tx, id),
  ]);
  tx.announce(customerId, 'transfers', 'payees');
  if (outcome === 'rejected' && transfer.status !== 'failed') {
    await giveBack(books, transfer);
  } else if (transfer.status === 'sent') {
    books.save(
      ...updateRows('transfers', [{ id, status: 'done', askAt: null }]),
    );
    if (books.current(customerId).status === 'closing') {
      nudgeClosing(tx, customerId);
    }
  }
}

/** The transfer's id is its one reference, so sending it again is also how the bank asks about it. */
export const payoutWorker = eachJob(
  SEND_PAYOUT,
  async (bank, { transferId }) => {
    const transfer = await findTransfer(bank, transferId);
    if (transfer?.status !== 'sent') {
      return;
    }
    const [{ identity }, account] = await Promise.all([
      customerOf(bank, transfer.customerId),
      currentAccount(bank, transfer.customerId),
    ]);
    const { status } = await bank.processor.ask('payout.send', {
      reference: transfer.id,
      amountCents: transfer.amountCents,
      debtor: {
        name: toSepaText(fullName(identity), TERMS.nameMaxLength),
        iban: account.iban,
      },
      creditor: {
        name: toSepaText(transfer.payeeName, TERMS.nameMaxLength),
        iban: transfer.iban,
      },
      label: transfer.label && toSepaText(transfer.label, TERMS.labelMaxLength),
    });
    if (status !== 'pending') {
      await transact(bank, tx => settlePayout(tx, transfer, status));
    }
  },
);

export const recordPayoutStatus = oneByOne<EventOf<'payout.status'>>(
  async (tx, { reference, status }) => {
    const transfer = await findTransfer(tx, reference);
    const paidOut = await tx.db
      .selectFrom('entries')
      .select('key')
      .where('key', '=', `payout:${reference}`)
      .executeTakeFirst();
    if (!transfer || !paidOut) {
      return 'unknown_reference';
    }
    await settlePayout(tx, transfer, status);
    return null;
  },
);

export const askAboutUnansweredTransfers = dueWork(
  'transfers',
  'askAt',
  async (tx, ids) => {
    const unanswered = await tx.db
      .updateTable('transfers')
      .set({ askAt: after(tx.clock.now(), ASK_AGAIN_AFTER) })
      .where('id', '=', anyOf(ids))
      .where('status', '=', 'sent')
      .returning('id')
      .execute();
    unanswered.forEach(({ id }) => tx.enqueue(SEND_PAYOUT, { transferId: id }));
  },
);
