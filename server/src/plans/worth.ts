import { sql } from 'kysely';
import type { PlanCost, PlanWorth } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { basisPointsOf, sumOf } from '@galet/contract/money';
import {
  PLAN_CODES,
  PLAN_NAMES,
  PLANS,
  type PlanCode,
} from '@galet/contract/plans';
import type { Reader } from '../bank';
import { currentAccount } from '../ledger/accounts';
import { en, fr, type Words } from '../text/words';
import { firstDayOf, monthOf, shiftMonth } from '../time/days';
import { dayOf, instantOf } from '../time/paris';
import { optionFeesCents } from './optionRows';

function cost(
  planFeesCents: number,
  optionCents: number,
  foreignFeesCents: number,
): PlanCost {
  return {
    planFeesCents,
    optionFeesCents: optionCents,
    foreignFeesCents,
    totalCents: planFeesCents + optionCents + foreignFeesCents,
  };
}

function verdictOn(
  plan: PlanCode,
  cheapest: PlanCode,
  savingCents: number,
  billedMonths: number,
): Words {
  if (billedMonths === 0) {
    return {
      en: 'Your first month is free, so there is nothing to compare yet.',
      fr: 'Votre premier mois est offert : il n’y a encore rien à comparer.',
    };
  }
  if (savingCents === 0) {
    return {
      en: `${PLAN_NAMES[plan]} is the cheapest plan for the way you use Galet.`,
      fr: `${PLAN_NAMES[plan]} est la formule la moins chère pour votre usage.`,
    };
  }
  const losesCover = PLANS[plan].insurance && !PLANS[cheapest].insurance;
  const lower = losesCover
    ? {
        en: ' It has lower limits, and its insurance and assistance are paid add-ons.',
        fr: ' Ses plafonds sont plus bas, et l’assurance et l’assistance y sont payantes.',
      }
    : { en: ' It has lower limits.', fr: ' Ses plafonds sont plus bas.' };
  const catchOf =
    PLANS[cheapest].monthlyFeeCents < PLANS[plan].monthlyFeeCents
      ? lower
      : { en: '', fr: '' };
  return {
    en: `${PLAN_NAMES[cheapest]} would have cost you ${en.euros(savingCents)} less than ${PLAN_NAMES[plan]}.${catchOf.en}`,
    fr: `${PLAN_NAMES[cheapest]} vous aurait coûté ${fr.euros(savingCents)} de moins que ${PLAN_NAMES[plan]}.${catchOf.fr}`,
  };
}

export async function planWorthOf(
  reader: Reader,
  customerId: string,
  language: Language,
): Promise<PlanWorth> {
  const { id, planCode, openedOn } = await currentAccount(reader, customerId);
  const firstMonth = shiftMonth(monthOf(dayOf(reader.now)), -11);
  const firstDay = firstDayOf(firstMonth);
  const [bills, foreign] = await Promise.all([
    reader.db
      .selectFrom('planBills')
      .selectAll()
      .where('customerId', '=', customerId)
      .where('month', '>=', firstMonth)
      .execute(),
    reader.db
      .selectFrom('transactions')
      .select(['amountCents', 'feeCents'])
      .where('accountId', '=', id)
      .where('occurredAt', '>=', instantOf(firstDay))
      // A refund gives a fee back only when it is linked to its purchase.
      .where(
        sql<boolean>`conversion is not null and status = 'booked' and (amount_cents < 0 or refund_of_id is not null)`,
      )
      .execute(),
  ]);
  const costOn = (plan: PlanCode): PlanCost =>
    cost(
      bills.length * PLANS[plan].monthlyFeeCents,
      sumOf(bills, bill => optionFeesCents(plan, bill.options)),
      sumOf(foreign, row =>
        basisPointsOf(-row.amountCents, PLANS[plan].foreignFeeBps),
      ),
    );
  const tiers = PLAN_CODES.map(plan => ({ plan, ...costOn(plan) }));
  const own = { plan: planCode, ...costOn(planCode) };
  const cheapest =
    bills.length > 0
      ? tiers.reduce(
          (best, tier) => (tier.totalCents < best.totalCents ? tier : best),
          own,
        )
      : own;
  const savingCents = own.totalCents - cheapest.totalCents;
  return {
    plan: planCode,
    since: openedOn > firstDay ? openedOn : firstDay,
    billedMonths: bills.length,
    foreignSpendCents: sumOf(foreign, row => -row.amountCents),
    paid: cost(
      sumOf(bills, bill => bill.planCents),
      sumOf(bills, bill => bill.optionCents),
      sumOf(foreign, row => -Math.sign(row.amountCents) * row.feeCents),
    ),
    tiers,
    cheapest: cheapest.plan,
    savingCents,
    verdict: verdictOn(planCode, cheapest.plan, savingCents, bills.length)[
      language
    ],
  };
}
