import type { Option, PlanOverview } from '@galet/contract/api';
import {
  isIncluded,
  OPTION_FEES_CENTS,
  PLAN_NAMES,
  PLANS,
  type OptionCode,
  type PlanCode,
} from '@galet/contract/plans';
import type { Detail, Prompt, Warning } from '../auth/confirmation';
import type { Tx } from '../bank';
import { LIMIT_NAMES } from '../cards/controls';
import { cardStatesOf } from '../cards/usage';
import { refusals } from '../http/Refusal';
import type { Account } from '../ledger/accounts';
import { en, fr, inEach, type Words } from '../text/words';
import { firstOfNextMonth } from '../time/days';
import { dayOf } from '../time/paris';
import { optionRowsOf, saveOption, type OptionRow } from './optionRows';
import { loweredLimits, planOverviewOf, presentOption } from './overview';
import { lockRenewedPlan } from './renewal';

export const OPTION_NAMES: Record<OptionCode, Words> = {
  insurance: { en: 'Insurance', fr: 'Assurance' },
  assistance: { en: 'Assistance', fr: 'Assistance' },
  round_up: { en: 'Round-up', fr: 'Arrondi' },
};

const refuse = refusals({
  same_plan: (plan: PlanCode) => ({
    status: 409,
    en: `You are already on ${PLAN_NAMES[plan]}.`,
    fr: `Vous avez déjà la formule ${PLAN_NAMES[plan]}.`,
  }),
  option_included: (plan: PlanCode) => ({
    status: 422,
    en: `This is included in ${PLAN_NAMES[plan]} at no extra cost, and stays on.`,
    fr: `C’est inclus sans supplément dans la formule ${PLAN_NAMES[plan]}, et reste actif.`,
  }),
  round_up_needs_savings: {
    status: 422,
    en: 'Round-up sends the change to your savings. Open your savings account first.',
    fr: 'L’arrondi verse la monnaie sur votre épargne. Ouvrez d’abord votre compte d’épargne.',
  },
});

function priceFromNextMonth(tx: Tx, monthlyCents: number): Detail[] {
  return [
    [
      { en: 'Price', fr: 'Prix' },
      {
        en: `${en.euros(monthlyCents)} a month`,
        fr: `${fr.euros(monthlyCents)} par mois`,
      },
    ],
    [
      { en: 'Charged from', fr: 'Facturé à partir du' },
      inEach(say => say.fullDay(firstOfNextMonth(dayOf(tx.now)))),
    ],
  ];
}

export interface CheckedPlanChange {
  customerId: string;
  plan: PlanCode;
  prompt: Prompt;
}

export async function checkPlanChange(
  tx: Tx,
  customerId: string,
  plan: PlanCode,
): Promise<CheckedPlanChange> {
  const { account } = await lockRenewedPlan(tx, customerId);
  if (plan === account.planCode) {
    throw refuse('same_plan', plan);
  }
  const lowered = new Map(
    loweredLimits(await cardStatesOf(tx, customerId), plan).map(
      ({ limit, toCents }) => [limit, toCents],
    ),
  );
  const warnings = Array.from(lowered, ([limit, cents]): Warning => ({
    code: `${limit}_limit_lowered`,
    en: `Your ${LIMIT_NAMES[limit].en.toLowerCase()} will come down to ${en.euros(cents)}.`,
    fr: `Votre ${LIMIT_NAMES[limit].fr.toLowerCase()} sera abaissé à ${fr.euros(cents)}.`,
  }));
  const prompt = {
    en: `Switch to ${PLAN_NAMES[plan]} next month`,
    fr: `Passer à la formule ${PLAN_NAMES[plan]} le mois prochain`,
    details: priceFromNextMonth(tx, PLANS[plan].monthlyFeeCents),
    warnings,
  };
  return { customerId, plan, prompt };
}

/** The caller holds `lockRenewedPlan`. Null withdraws the pending change. */
export async function setPendingPlan(
  tx: Tx,
  customerId: string,
  pendingPlan: PlanCode | null,
): Promise<PlanOverview> {
  await tx.db
    .updateTable('plans')
    .set({ pendingPlan })
    .where('id', '=', customerId)
    .execute();
  tx.announce(customerId, 'plan', 'transfers', 'coach');
  return planOverviewOf(tx, customerId);
}

export interface CheckedOption {
  account: Account;
  code: OptionCode;
  active: boolean;
  row: OptionRow | undefined;
  /** Set when the change starts a fee. */
  prompt: Prompt | null;
}

export async function checkOption(
  tx: Tx,
  customerId: string,
  code: OptionCode,
  active: boolean,
): Promise<CheckedOption> {
  const { books, account } = await lockRenewedPlan(tx, customerId);
  const row = (await optionRowsOf(tx, [customerId])).find(
    option => option.code === code,
  );
  if (!active && isIncluded(code, account.planCode)) {
    throw refuse('option_included', account.planCode);
  }
  if (active && code === 'round_up' && !books.openSavings(customerId)) {
    throw refuse('round_up_needs_savings');
  }
  const startsFee =
    active &&
    !presentOption(account, code, row).active &&
    OPTION_FEES_CENTS[code] > 0;
  const prompt = {
    en: `Add ${OPTION_NAMES[code].en}`,
    fr: `Ajouter l’option ${OPTION_NAMES[code].fr}`,
    details: priceFromNextMonth(tx, OPTION_FEES_CENTS[code]),
  };
  return { account, code, active, row, prompt: startsFee ? prompt : null };
}

export async function setOption(
  tx: Tx,
  { account, code, active, row }: CheckedOption,
): Promise<Option> {
  const before = presentOption(account, code, row);
  return before.active === active
    ? before
    : presentOption(
        account,
        code,
        await saveOption(tx, account.customerId, code, active),
      );
}
