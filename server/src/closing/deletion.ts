import type { Deletion } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import type { Prompt } from '../auth/confirmation';
import { revokeAllAccess } from '../auth/sessions';
import type { Reader, Tx } from '../bank';
import { updateCustomer } from '../customers/customers';
import { anyOf } from '../db/bulk';
import { dueWork } from '../due/dueWork';
import { presentBlockers } from '../http/Refusal';
import { openBooks } from '../ledger/Books';
import { inEach } from '../text/words';
import { latest } from '../time/clock';
import { addMonths } from '../time/days';
import { instantOf, nextMonthStart } from '../time/paris';
import { deletionObstacles, positionOf } from './position';
import { refuse } from './refusals';

function erasureDay(closedOn: string): string {
  return addMonths(closedOn, TERMS.retentionYears * 12);
}

export async function deletionOf(
  reader: Reader,
  customerId: string,
  language: Language,
): Promise<Deletion> {
  const position = await positionOf(reader, customerId, null);
  const { customer, account } = position;
  return {
    blockers: presentBlockers(deletionObstacles(position), language),
    requestedAt: customer.deletionRequestedAt?.toISOString() ?? null,
    erasureOn: account.closedOn && erasureDay(account.closedOn),
  };
}

/** Gives the day of erasure. */
export async function checkDeletion(
  tx: Tx,
  customerId: string,
): Promise<string> {
  await openBooks(tx, [customerId]);
  const position = await positionOf(tx, customerId, null);
  const obstacles = deletionObstacles(position);
  const { closedOn } = position.account;
  if (obstacles.length > 0 || !closedOn) {
    throw refuse('deletion_blocked', obstacles);
  }
  return erasureDay(closedOn);
}

export function deletionPrompt(erasureOn: string): Prompt {
  return {
    en: 'Delete your data',
    fr: 'Supprimer vos données',
    details: [
      [
        { en: 'Fully erased on', fr: 'Effacement complet le' },
        inEach(say => say.fullDay(erasureOn)),
      ],
    ],
  };
}

/** Erases now what the law does not make the bank keep, and sets the day for the rest. */
export async function requestDeletion(
  tx: Tx,
  customerId: string,
  erasureOn: string,
): Promise<void> {
  await updateCustomer(tx, customerId, {
    deletionRequestedAt: tx.now,
    eraseAt: latest(tx.now, instantOf(erasureOn)),
  });
  for (const table of [
    'goals',
    'alerts',
    'unreadCounts',
    'assistantMessages',
  ] as const) {
    await tx.db
      .deleteFrom(table)
      .where('customerId', '=', customerId)
      .execute();
  }
  await tx.db
    .deleteFrom('sessions')
    .where('loginId', '=', customerId)
    .where('scope', '=', 'notifications')
    .execute();
  // Stored answers hold copies of goals and chats.
  await tx.db
    .deleteFrom('idempotencyKeys')
    .where('loginId', '=', customerId)
    .execute();
  tx.announce(customerId, 'profile', 'account', 'alerts', 'coach', 'assistant');
}

/** The accounts and their postings stay, tied to no one. A customer who is owed money is kept until it is paid. */
export const eraseCustomers = dueWork(
  'customers',
  'eraseAt',
  async (tx, ids) => {
    const books = await openBooks(tx, ids);
    for (const id of ids) {
      if (books.current(id).balanceCents > 0) {
        await updateCustomer(tx, id, {
          eraseAt: nextMonthStart(tx.clock.now()),
        });
        continue;
      }
      const accountIds = books.accounts
        .filter(account => account.customerId === id)
        .map(account => account.id);
      for (const table of [
        'transactions',
        'monthTotals',
        'searchDigests',
        'statements',
      ] as const) {
        await tx.db
          .deleteFrom(table)
          .where('accountId', '=', anyOf(accountIds))
          .execute();
      }
      for (const table of ['photos', 'idempotencyKeys'] as const) {
        await tx.db.deleteFrom(table).where('loginId', '=', id).execute();
      }
      await tx.db
        .updateTable('accounts')
        .set({ iban: null, keptCategories: null, sealAt: null })
        .where('customerId', '=', id)
        .execute();
      const recoveries = tx.db
        .selectFrom('recoveries')
        .select('id')
        .where('customerId', '=', id);
      await tx.db.deleteFrom('logins').where('id', 'in', recoveries).execute();
      await tx.db.deleteFrom('customers').where('id', '=', id).execute();
      await revokeAllAccess(tx, id);
    }
  },
);
