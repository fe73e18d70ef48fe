import { sql, type RawBuilder } from 'kysely';
import type { CategorySpend, Transaction, Transfer } from '@galet/contract/api';
import { SPENDING_CATEGORIES, type Category } from '@galet/contract/categories';
import type { TransactionRow } from '../../ledger/tables';
import { inEach, type Words } from '../../text/words';
import { addDays } from '../../time/days';
import { instantOf } from '../../time/paris';
import { presentTransaction } from '../../transactions/present';
import { presentTransfer } from '../../transfers/present';
import type { TransferRow } from '../../transfers/tables';
import type { Focus } from '../slots/focus';
import type { Period } from '../slots/periods';
import { movement, type Asked } from './answer';

/** How far back "lately" looks, which also bounds what a question can make the database read. */
export const RECENT_DAYS = 90;

interface Search extends Focus {
  where?: RawBuilder<unknown>;
  limit?: number;
}

function matching(
  { account, today }: Asked,
  { period, category, merchant }: Focus,
): RawBuilder<boolean> {
  const { from, to } = period ?? {
    from: addDays(today, -RECENT_DAYS),
    to: today,
  };
  const words = merchant?.split(' ').map(word => `%${word}%`) ?? [];
  return sql`account_id = ${account.id}
    and occurred_at >= ${instantOf(from)} and occurred_at < ${instantOf(addDays(to, 1))}
    and category = coalesce(${category ?? null}, category) and search_text like all(${words})`;
}

/** The newest transactions that match, of the last days unless a period is given. */
export async function findTransactions(
  asked: Asked,
  { where = sql`true`, limit = 3, ...focus }: Search,
): Promise<Transaction[]> {
  const { rows } = await sql<TransactionRow>`
    select * from transactions where ${matching(asked, focus)} and (${where})
    order by occurred_at desc, id desc limit ${limit}`.execute(asked.reader.db);
  return rows.map(row => presentTransaction(row, asked.language));
}

/** As the coach counts it, over any days: fees included, refunds deducted. The largest first. */
export async function spendingOf(
  asked: Asked,
  focus: Focus & { period: Period },
  categories: readonly Category[] = SPENDING_CATEGORIES,
): Promise<CategorySpend[]> {
  const { rows } = await sql<CategorySpend>`
    select category, -sum(amount_cents + case when amount_cents < 0 then -fee_cents else fee_cents end) as spent_cents
    from transactions
    where ${matching(asked, focus)} and status <> 'failed' and category = any(${categories})
    group by category order by spent_cents desc`.execute(asked.reader.db);
  return rows;
}

export async function lastTransfer(
  { reader, customerId, today, language }: Asked,
  statuses: Transfer['status'][],
): Promise<Transfer | undefined> {
  const {
    rows: [row],
  } = await sql<TransferRow>`
    select * from transfers
    where customer_id = ${customerId} and status = any(${statuses}) and execute_on >= ${addDays(today, -RECENT_DAYS)}
      and (mode <> 'recurring' or order_id is not null)
    order by execute_on desc, id desc limit 1`.execute(reader.db);
  return row && presentTransfer(row, reader.now, language);
}

export function transactionLine({
  day,
  merchant,
  amountCents,
  failure,
}: Transaction): Words {
  const line = movement(day, merchant, amountCents);
  return failure
    ? inEach((_, language) => `${line[language]} (${failure.title})`)
    : line;
}
