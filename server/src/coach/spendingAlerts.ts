import { sql } from 'kysely';
import type { AlertSettings } from '@galet/contract/api';
import type { SpendingCategory } from '@galet/contract/categories';
import { shareOf } from '@galet/contract/money';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { alertSettingsOf } from '../alerts/settings';
import type { Reader } from '../bank';
import { anyOf } from '../db/bulk';
import { transact } from '../db/transaction';
import { gatheredJobs } from '../jobs/job';
import { SPENDING_CHANGED } from '../ledger/followUps';
import { en, fr } from '../text/words';
import { capName, CATEGORY_NAMES } from './categoryNames';

interface Finding {
  id: string;
  customerId: string;
  month: string;
  amountCents: number;
  alertSettings: AlertSettings | null;
}

const SETTINGS = sql`(select alert_settings from customers where id = customer_id) as alert_settings`;

async function capAlerts(
  { db }: Reader,
  transactionIds: string[],
): Promise<NewAlert[]> {
  const { rows } = await sql<
    Finding & { category: SpendingCategory | null; spentCents: number }
  >`
    select *, ${SETTINGS} from (
      select distinct cap.*, account_id, to_char(day, 'YYYY-MM') as month
      from transactions spend, lateral (
        select id, customer_id, category, amount_cents from goals
        where customer_id = spend.customer_id and kind = 'spend_cap' and coalesce(category, spend.category) = spend.category
        offset 0
      ) cap
      where spend.id = ${anyOf(transactionIds)}
    ) cap, lateral (
      select -sum(net_cents) as spent_cents from month_totals
      where account_id = cap.account_id and month = cap.month
        and category = coalesce(cap.category, category) and category not in ('income', 'savings')
    ) total
    where spent_cents * 100 >= amount_cents * ${sql.lit(TERMS.capWarningPercent)}`.execute(
    db,
  );

  return rows.flatMap(cap => {
    const { id, customerId, month, amountCents, spentCents } = cap;
    const wanted = alertSettingsOf(cap).coach;
    const exceeded = spentCents >= amountCents && wanted.cap_exceeded;
    const name = capName(cap.category);
    const alert = {
      customerId,
      goalId: id,
      occasion: `${id} ${month}`,
      link: { to: 'goals' },
      en: `You have spent ${en.euros(spentCents)} of your ${en.euros(amountCents)} ${name.en} for ${en.month(month)}.`,
      fr: `Vous avez dépensé ${fr.euros(spentCents)} sur les ${fr.euros(amountCents)} de votre ${name.fr} pour ${fr.month(month)}.`,
    } as const;
    return [
      ...(wanted.cap_80
        ? [{ ...alert, type: 'cap_80', quiet: exceeded } as const]
        : []),
      ...(exceeded ? [{ ...alert, type: 'cap_exceeded' } as const] : []),
    ];
  });
}

/** The earlier debits are the monthly totals since the window's first month, less the rows outside the window. */
async function unusualSpendAlerts(
  { db }: Reader,
  transactionIds: string[],
): Promise<NewAlert[]> {
  const windowStart = sql`(spend.occurred_at - make_interval(hours => ${sql.lit(TERMS.unusualSpendDays * 24)}))`;
  // Found by days, with one to spare, because converting between time zones is slow.
  const firstDay = sql`date_trunc('month', (spend.day - ${sql.lit(TERMS.unusualSpendDays + 1)})::timestamp)`;
  const lessDebits = sql`
    select amount_cents, -1 from transactions
    where account_id = spend.account_id and category = spend.category and amount_cents < 0 and status <> 'failed'`;
  const { rows } = await sql<
    Finding & {
      category: SpendingCategory;
      merchant: string;
      earlierCents: number;
      earlierCount: number;
    }
  >`
    select id, customer_id, merchant, category, -amount_cents as amount_cents, to_char(day, 'YYYY-MM') as month,
      earlier.*, ${SETTINGS}
    from transactions spend, lateral (
      select sum(debit_cents) as earlier_cents, sum(debit_count) as earlier_count from (
        select debit_cents, debit_count from month_totals
        where account_id = spend.account_id and category = spend.category
          and month >= to_char(${firstDay}, 'YYYY-MM')
        union all ${lessDebits} and day >= ${firstDay} and occurred_at >= (${firstDay} - interval '1 day')::timestamptz and occurred_at < ${windowStart}
        union all ${lessDebits} and (occurred_at, id) >= (spend.occurred_at, spend.id)
      ) parts
    ) earlier
    where id = ${anyOf(transactionIds)} and status <> 'failed' and kind <> 'fee' and earlier_count > 0
      and -amount_cents * earlier_count::numeric > earlier_cents * ${sql.lit(TERMS.unusualSpendFactor)}
    order by id`.execute(db);

  return rows
    .filter(spend => alertSettingsOf(spend).coach.unusual_spend)
    .map(
      ({
        id,
        customerId,
        merchant,
        category,
        month,
        amountCents,
        earlierCents,
        earlierCount,
      }) => {
        const average = shareOf(earlierCents, 1, earlierCount);
        const name = CATEGORY_NAMES[category];
        return {
          customerId,
          type: 'unusual_spend',
          occasion: `${category} ${month}`,
          link: { to: 'transaction', id },
          en: `${en.euros(amountCents)} to ${merchant} is well above your usual ${en.euros(average)} in ${name.en}.`,
          fr: `${fr.euros(amountCents)} pour ${merchant}, c’est bien plus que votre moyenne de ${fr.euros(average)} en ${name.fr}.`,
        };
      },
    );
}

export const spendingWorker = gatheredJobs(
  SPENDING_CHANGED,
  async (bank, jobs) => {
    const ids = [...new Set(jobs.flatMap(job => job.transactionIds))];
    const alerts = [
      ...(await capAlerts(bank, ids)),
      ...(await unusualSpendAlerts(bank, ids)),
    ];
    if (alerts.length > 0) {
      await transact(bank, tx => raiseAlerts(tx, ...alerts));
    }
  },
);
