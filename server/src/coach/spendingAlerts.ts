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
import { unusualAmong, type UnusualSpend } from './unusualSpends';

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

async function unusualSpendAlerts(
  { db }: Reader,
  transactionIds: string[],
): Promise<NewAlert[]> {
  const { rows } = await sql<Finding & UnusualSpend>`
    select *, ${SETTINGS} from (${unusualAmong(transactionIds)}) unusual order by id`.execute(
    db,
  );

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
