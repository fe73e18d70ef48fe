import { sql } from 'kysely';
import { anyOf } from '../db/bulk';
import { openBooks } from '../ledger/Books';
import { collectOwedFee } from '../plans/owedFee';
import type { EventOf } from '../processor/events';
import type { EventHandler } from '../processor/inbox';

/** The processor sends back a transfer that the bank turns down. */
export const applyCredits: EventHandler<EventOf<'credit'>> = async (
  tx,
  credits,
) => {
  const books = await openBooks(
    tx,
    sql`select customer_id from accounts where iban = ${anyOf(credits.map(credit => credit.iban))}`,
  );
  const verdicts = credits.map(({ id, iban, amountCents, name, label }) => {
    const account = books.payableAt(iban);
    if (!account) {
      return 'no_such_account';
    }
    const key = `credit:${id}`;
    books.book(key, account, 'sepa_settlement', {
      kind: 'transfer_in',
      category: 'income',
      amountCents,
      merchant: name,
      label,
    });
    collectOwedFee(books, account, key);
    return null;
  });
  books.save();
  return verdicts;
};
