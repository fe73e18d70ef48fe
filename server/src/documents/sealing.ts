import { sql } from 'kysely';
import { anyOf } from '../db/bulk';
import { inOrder } from '../db/statements';
import { dueWork } from '../due/dueWork';
import { lockAccounts } from '../ledger/accounts';
import { firstDayOf, monthOf, shiftMonth } from '../time/days';
import { dayOf, nextMonthStart } from '../time/paris';
import { writeDigests } from '../transactions/digests';

/** Due as a month ends, so after all of that month's work. A closed account gets a statement only if money moved. */
export const sealStatements = dueWork('accounts', 'sealAt', async (tx, ids) => {
  const unsealedFrom = dayOf(tx.now);
  const month = shiftMonth(monthOf(unsealedFrom), -1);
  await inOrder(tx, [
    lockAccounts(
      sql`select customer_id from accounts where id = ${anyOf(ids)}`,
    ),
    sql`
      insert into statements (account_id, customer_id, month, opening_cents, credits_cents, debits_cents, closing_cents, holder)
      select id, customer_id, ${month}, balance_cents - later - credits + debits, credits, debits, balance_cents - later,
        (select identity - '{birthDate,nationality,phone}'::text[] from customers where id = customer_id)
      from accounts, lateral (
        select coalesce(sum(amount_cents) filter (where value_day >= ${unsealedFrom}), 0) as later,
               coalesce(sum(amount_cents) filter (where value_day < ${unsealedFrom} and amount_cents > 0), 0) as credits,
               coalesce(-sum(amount_cents) filter (where value_day < ${unsealedFrom} and amount_cents < 0), 0) as debits
        from postings where account_id = accounts.id and value_day >= ${firstDayOf(month)}
      ) moved
      where id = ${anyOf(ids)} and (closed_on is null or closed_on >= ${firstDayOf(month)} or credits + debits > 0)`,
    tx.db
      .updateTable('accounts')
      .set({ unsealedFrom, sealAt: nextMonthStart(tx.now) })
      .where('id', '=', anyOf(ids)),
    writeDigests(ids, month),
  ]);
});
