import type { Home } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader } from '../bank';
import { goalRowsOf, presentGoal } from '../coach/goalProgress';
import { categoryTotals, spentIn } from '../coach/totals';
import { CUSTOMER } from '../http/access';
import { query, type Route } from '../http/route';
import { availableCents } from '../ledger/accounts';
import { monthOf, shiftMonth } from '../time/days';
import { dayOf } from '../time/paris';
import { latestTransactions } from '../transactions/search';
import { overviewOf } from './overview';
import { bestAdvice } from './tip';

async function homeOf(
  reader: Reader,
  customerId: string,
  language: Language,
): Promise<Home> {
  const today = dayOf(reader.now);
  const month = monthOf(today);
  const lastMonth = shiftMonth(month, -1);
  const overview = await overviewOf(reader, customerId);
  const [transactions, totals, goals] = await Promise.all([
    latestTransactions(reader, overview.id, language),
    categoryTotals(reader, overview.id, lastMonth, month),
    goalRowsOf(reader, customerId),
  ]);
  const {
    firstName,
    iban,
    planCode,
    status,
    openedOn,
    balanceCents,
    savingsCents,
    unreadAlerts,
    funded,
    recoveryCode,
    paid,
  } = overview;
  const advice = bestAdvice({
    ...overview,
    today,
    goals: goals.map(goal =>
      presentGoal(goal, { today, totals, savingsCents: savingsCents ?? 0 }),
    ),
    spentCents: spentIn(totals, month),
    lastMonthSpentCents: spentIn(totals, lastMonth),
  });
  return {
    firstName,
    iban,
    planCode,
    status,
    today,
    openedOn,
    balanceCents,
    availableCents: availableCents(overview),
    savingsCents,
    card: overview.card,
    unreadAlerts,
    firstSteps: { funded, recoveryCode, paid },
    transactions,
    tip: {
      kind: advice.kind,
      message: advice[language],
      link: { to: advice.to },
    },
  };
}

export const homeRoutes: Route[] = [
  query('GET /home', {
    access: CUSTOMER,
    run: (bank, { userId, language }) => homeOf(bank, userId, language),
  }),
];
