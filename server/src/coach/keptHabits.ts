import { sql } from 'kysely';
import { CATEGORIES, type Category } from '@galet/contract/categories';
import { TERMS } from '@galet/contract/terms';
import type { Reader } from '../bank';
import { insertRows } from '../db/bulk';
import { inOrder } from '../db/statements';
import type { Account } from '../ledger/accounts';
import { addDays, monthOf } from '../time/days';
import {
  HISTORY_DAYS,
  learnHabits,
  unremarkable,
  type Habits,
} from './forecast/habits';
import type { PastMovement } from './forecast/movements';

/** A shorter history is learned again as fast as its habits are read. */
const MOVEMENTS_WORTH_KEEPING = 200;

interface Past {
  /** By category, over the whole history. */
  netCents: Partial<Record<Category, number>>;
  /** It tells of a payment whose refund has cancelled it out. */
  debitCount: number;
  movements: PastMovement[];
}

type Columns = { [Field in keyof PastMovement]: PastMovement[Field][] };

/** One statement, so that totals and movements agree. A JSON array for each field is the fastest to write and read. */
async function readPast(
  { db }: Reader,
  accountId: string,
  today: string,
  days: number,
): Promise<Past> {
  const { rows } = await sql<Columns & Omit<Past, 'movements'>>`
    select * from (
      select coalesce(json_object_agg(category, cents), '{}') as net_cents, coalesce(sum(debits), 0) as debit_count from (
        select category, sum(net_cents) as cents, sum(debit_count) as debits from month_totals
        where account_id = ${accountId} and month >= ${monthOf(addDays(today, -HISTORY_DAYS))} group by category
      ) categories
    ) totals, (
      select coalesce(json_agg(day), '[]') as day, json_agg(merchant) as name, json_agg(category) as category,
        json_agg(kind) as kind, json_agg(cents) as amount_cents, json_agg(planned) as planned
      from (
        select day, merchant, category, kind, amount_cents + sign(amount_cents)::int * fee_cents as cents,
          case when kind = 'transfer_out' then (select order_id is not null from transfers where id = source_id)
               else coalesce(title in ('auto_saving', 'plan_fee'), false) end as planned
        from transactions
        where account_id = ${accountId} and status <> 'failed'
          and occurred_at >= ${addDays(today, -days)}::timestamp at time zone ${sql.lit(TERMS.timeZone)}
        order by occurred_at
      ) past
    ) movements`.execute(db);
  const [past] = rows as [(typeof rows)[number]];
  return {
    netCents: past.netCents,
    debitCount: past.debitCount,
    movements: past.day.map((day, at) => ({
      day,
      name: past.name[at],
      category: past.category[at],
      kind: past.kind[at],
      amountCents: past.amountCents[at],
      planned: past.planned[at],
    })) as PastMovement[],
  };
}

/** Changes with the day, and with any new, revised or recategorised row that the habits could depend on. */
function basisOf(habits: Habits, past: Past, today: string): string {
  const netCents = { ...past.netCents, savings: 0 };
  const todays = past.movements.filter(({ day }) => day === today);
  const purchases = unremarkable(todays, habits).filter(
    ({ amountCents }) => amountCents < 0,
  );
  for (const { category, amountCents } of purchases) {
    netCents[category] = (netCents[category] ?? 0) - amountCents;
  }
  return `${today} ${past.debitCount - purchases.length} ${CATEGORIES.map(category => netCents[category] ?? 0)}`;
}

/** A long history is read once a day, and again only when something that matters has happened. */
export async function habitsOf(
  reader: Reader,
  { id, customerId }: Pick<Account, 'id' | 'customerId'>,
  today: string,
): Promise<Habits> {
  const kept = await reader.db
    .selectFrom('habits')
    .selectAll()
    .where('id', '=', customerId)
    .where('basis', '^@', today)
    .executeTakeFirst();
  if (
    kept &&
    kept.basis ===
      basisOf(kept.learned, await readPast(reader, id, today, 0), today)
  ) {
    return kept.learned;
  }
  const past = await readPast(reader, id, today, HISTORY_DAYS);
  const learned = learnHabits(past.movements, today);
  if (learned.movementCount >= MOVEMENTS_WORTH_KEEPING) {
    await inOrder(
      reader,
      insertRows(
        'habits',
        [{ id: customerId, basis: basisOf(learned, past, today), learned }],
        'on conflict (id) do update set basis = excluded.basis, learned = excluded.learned',
      ),
    );
  }
  return learned;
}
