import { sql } from 'kysely';
import { SettlementAccount, type Reconciliation } from '@galet/contract/api';
import type { Bank, Reader } from '../bank';
import { anyOf, insertRows } from '../db/bulk';
import { inOrder } from '../db/statements';
import type { Chore } from '../due/chores';
import { eachJob, type Job } from '../jobs/job';
import { after } from '../time/clock';
import { addDays } from '../time/days';
import { dayOf, nextTime } from '../time/paris';

const RECONCILE_AT_HOUR = 5;
const STUCK_AFTER_MINUTES = 15;
const KEEP_MATCHES_DAYS = 7;
const MOST_SHOWN = 200;
const BEFORE_ANY_BOOKS = '2020-01-01';

const RECONCILE: Job<object> = { name: 'reconcile' };

export const reconcileDaily: Chore = {
  id: 'reconcile',
  nextAfter: now => nextTime(now, RECONCILE_AT_HOUR),
  run: tx => tx.enqueue(RECONCILE, {}),
};

async function checkedThrough({ db }: Reader): Promise<string | null> {
  const { day } = await db
    .selectFrom('reconciledDays')
    .select(row => row.fn.max('through').as('day'))
    .executeTakeFirstOrThrow();
  return day;
}

async function recordOurSide(
  { db }: Reader,
  from: string,
  to: string,
): Promise<void> {
  await sql`
    insert into settlement_lines (reference, account, day, ours_cents)
    select entry_key, house, posted_on, amount_cents from postings
    where house = ${anyOf(SettlementAccount.options)} and house is not null and posted_on between ${from} and ${to}
    on conflict (reference) do update set ours_cents = excluded.ours_cents`.execute(
    db,
  );
}

async function recordTheirSide(
  bank: Bank,
  from: string,
  to: string,
): Promise<void> {
  let cursor: string | undefined;
  do {
    const { lines, nextCursor } = await bank.processor.ask('report.get', {
      from,
      to,
      cursor,
    });
    const upsert = insertRows(
      'settlementLines',
      lines.map(({ amountCents, ...line }) => ({
        ...line,
        theirsCents: amountCents,
      })),
      'on conflict (reference) do update set theirs_cents = excluded.theirs_cents',
    );
    await inOrder(bank, upsert);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** Lines meet by reference, so one that the two sides date either side of midnight clears the next day. */
export const reconciliationWorker = eachJob(RECONCILE, async bank => {
  const from = addDays((await checkedThrough(bank)) ?? BEFORE_ANY_BOOKS, 1);
  const to = addDays(dayOf(bank.now), -1);
  if (from > to) {
    return;
  }
  await recordOurSide(bank, from, to);
  await recordTheirSide(bank, from, to);
  await bank.db
    .insertInto('reconciledDays')
    .values({ through: to })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await bank.db
    .deleteFrom('settlementLines')
    .where('day', '<', addDays(from, -KEEP_MATCHES_DAYS))
    .whereRef('oursCents', '=', 'theirsCents')
    .execute();
});

export async function reconciliationOf(
  reader: Reader,
): Promise<Reconciliation> {
  const { db, now } = reader;
  const through = await checkedThrough(reader);
  const [differences, stuck] = await Promise.all([
    db
      .selectFrom('settlementLines')
      .selectAll()
      .whereRef('oursCents', '<>', 'theirsCents')
      .where('day', '<=', through)
      .orderBy('day')
      .limit(MOST_SHOWN)
      .execute(),
    db
      .selectFrom('transfers')
      .select(['id', 'amountCents', 'sentAt'])
      .where('askAt', 'is not', null)
      .where('sentAt', '<', after(now, { minutes: -STUCK_AFTER_MINUTES }))
      .orderBy('sentAt')
      .limit(MOST_SHOWN)
      .$narrowType<{ sentAt: Date }>()
      .execute(),
  ]);
  return {
    checkedThrough: through,
    differences,
    stuckTransfers: stuck.map(transfer => ({
      ...transfer,
      sentAt: transfer.sentAt.toISOString(),
    })),
  };
}
