import { TOPICS } from '@galet/contract/topics';
import { raiseAlerts } from '../alerts/raise';
import type { Tx } from '../bank';
import { cancelAllCards } from '../cards/issuing';
import { fullName } from '../customers/customers';
import { insertRows } from '../db/bulk';
import { returnUpcomingDebits } from '../debits/controls';
import { dueWork } from '../due/dueWork';
import { eachJob } from '../jobs/job';
import { openBooks, type Books } from '../ledger/Books';
import { CLOSING_CHANGED } from '../ledger/followUps';
import { transact } from '../db/transaction';
import { updatePayee } from '../payees/payees';
import { collectOwedFee } from '../plans/owedFee';
import { windUpSavings } from '../savings/savings';
import { dayOf, nextTime } from '../time/paris';
import { draftTransfer, pay, payerAndPayee } from '../transfers/pay';
import { outcomeAlert } from '../transfers/present';
import { UNSCHEDULED } from '../transfers/schedule';
import type { PayeeRow } from '../transfers/tables';
import {
  chosenPayeeId,
  closingObstacles,
  positionOf,
  type Position,
} from './position';

const RETRY_HOUR = 8;

async function stopEverything(books: Books, customerId: string): Promise<void> {
  const { tx } = books;
  const account = books.current(customerId);
  const savings = books.openSavings(customerId);
  if (savings) {
    await windUpSavings(books, savings);
  }
  collectOwedFee(books, account, `closing:${customerId}`);
  books.save();
  tx.write(
    tx.db
      .updateTable('accounts')
      .set({ status: 'closed', closedOn: dayOf(tx.now) })
      .where('id', '=', account.id),
    tx.db
      .updateTable('transfers')
      .set({ status: 'cancelled', ...UNSCHEDULED })
      .where('customerId', '=', customerId)
      .where('status', '=', 'scheduled'),
    tx.db
      .updateTable('plans')
      .set({ pendingPlan: null, renewsAt: null })
      .where('id', '=', customerId),
    tx.db
      .updateTable('goals')
      .set({ nudgeAt: null })
      .where('customerId', '=', customerId),
    tx.db.deleteFrom('options').where('customerId', '=', customerId),
  );
  await returnUpcomingDebits(tx, customerId);
  await cancelAllCards(tx, customerId);
  await raiseAlerts(tx, {
    customerId,
    type: 'account_closed',
    link: { to: 'deletion' },
    en: 'Your account is closed. You can still sign in for your documents, or to have your data deleted.',
    fr: 'Votre compte est clôturé. Vous pouvez encore vous connecter pour vos documents, ou pour faire supprimer vos données.',
  });
  tx.announce(customerId, ...TOPICS);
}

async function sendWhatIsLeft(
  books: Books,
  { customer }: Position,
  payee: PayeeRow,
): Promise<void> {
  const { tx } = books;
  const account = books.current(customer.id);
  const amountCents = account.balanceCents;
  const label = { en: 'Account closing', fr: 'Clôture du compte' }[
    customer.language
  ];
  const terms = {
    mode: 'instant',
    executeOn: dayOf(tx.now),
    recurrence: 'none',
    endDate: null,
    amountCents,
    label,
  } as const;
  const transfer = pay(
    books,
    draftTransfer(account, payee, terms, tx.now),
    fullName(customer.identity),
  );
  books.save(...insertRows('transfers', [transfer]));
  if (transfer.failure) {
    await tx.db
      .updateTable('closings')
      .set({ payeeId: null })
      .where('id', '=', customer.id)
      .execute();
    await raiseAlerts(tx, outcomeAlert(transfer));
  } else {
    await updatePayee(tx, payee.id, {
      capUsedCents: payee.capUsedCents + amountCents,
    });
  }
}

/** Closes the account if nothing stands in the way, and forwards whatever reaches it afterwards. */
export async function windDown(tx: Tx, customerId: string): Promise<void> {
  const payeeId = await chosenPayeeId(tx, customerId);
  const books = await openBooks(tx, payerAndPayee(customerId, payeeId));
  const account = books.current(customerId);
  if (
    account.status === 'open' ||
    payeeId !== (await chosenPayeeId(tx, customerId))
  ) {
    return;
  }
  const position = await positionOf(tx, customerId, payeeId);
  const obstacles = closingObstacles(position, tx.now);
  const mustWait = obstacles.length > 0;
  // Money that moves brings the next try by itself; only these obstacles pass with time alone.
  const ends = [
    position.payee?.cappedUntil,
    position.customer.emergencyHoldUntil,
  ].find(end => end && end > tx.now);
  const retryAt = mustWait
    ? (ends ?? nextTime(tx.clock.now(), RETRY_HOUR))
    : null;
  await tx.db
    .updateTable('closings')
    .set({ retryAt })
    .where('id', '=', customerId)
    .execute();
  tx.announce(customerId, 'profile', 'account');
  if (mustWait) {
    const asks = obstacles.filter(({ code }) => code === 'payee_needed');
    return raiseAlerts(
      tx,
      ...asks.map(
        ask =>
          ({
            ...ask,
            customerId,
            type: 'payee_needed',
            occasion: String(position.netCents),
          }) as const,
      ),
    );
  }
  if (account.status === 'closing') {
    await stopEverything(books, customerId);
  }
  if (position.payee && account.balanceCents > 0) {
    await sendWhatIsLeft(books, position, position.payee);
  }
}

export const closingWorker = eachJob(CLOSING_CHANGED, (bank, { customerId }) =>
  transact(bank, tx => windDown(tx, customerId)),
);

export const retryClosings = dueWork('closings', 'retryAt', async (tx, ids) => {
  for (const id of ids) {
    await windDown(tx, id);
  }
});
