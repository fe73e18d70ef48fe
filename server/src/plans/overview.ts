import type {
  LoweredLimit,
  Option,
  PlanOverview,
  Upcoming,
} from '@galet/contract/api';
import {
  ceilingCents,
  isIncluded,
  LIMIT_KINDS,
  OPTION_CODES,
  OPTION_FEES_CENTS,
  PLAN_CODES,
  type OptionCode,
  type PlanCode,
} from '@galet/contract/plans';
import type { Reader } from '../bank';
import { shownDigits } from '../cards/list';
import { cardStatesOf, type CardState } from '../cards/usage';
import { currentAccount, findAccount, type Account } from '../ledger/accounts';
import { firstOfNextMonth } from '../time/days';
import { dayOf } from '../time/paris';
import {
  chosenOptions,
  monthlyFeeCents,
  optionRowsOf,
  type OptionRow,
} from './optionRows';

interface Subscription extends Pick<
  PlanOverview,
  'pendingPlan' | 'renewsOn' | 'nextFeeCents'
> {
  account: Account;
  options: OptionRow[];
}

async function subscriptionOf(
  reader: Reader,
  customerId: string,
): Promise<Subscription> {
  const [account, { pendingPlan }, options] = await Promise.all([
    currentAccount(reader, customerId),
    reader.db
      .selectFrom('plans')
      .select('pendingPlan')
      .where('id', '=', customerId)
      .executeTakeFirstOrThrow(),
    optionRowsOf(reader, [customerId]),
  ]);
  const nextPlan = pendingPlan ?? account.planCode;
  const feeCents = monthlyFeeCents(
    nextPlan,
    chosenOptions(options, customerId),
  );
  return {
    account,
    options,
    pendingPlan,
    renewsOn: firstOfNextMonth(dayOf(reader.now)),
    nextFeeCents: account.status === 'closed' ? 0 : feeCents,
  };
}

export async function nextFeeOf(
  reader: Reader,
  customerId: string,
): Promise<Upcoming['planFee']> {
  const { nextFeeCents, renewsOn } = await subscriptionOf(reader, customerId);
  return nextFeeCents > 0 ? { amountCents: nextFeeCents, on: renewsOn } : null;
}

export function loweredLimits(
  cards: CardState[],
  plan: PlanCode,
): LoweredLimit[] {
  return cards
    .filter(card => card.status !== 'cancelled')
    .flatMap(card =>
      LIMIT_KINDS.map(limit => ({
        last4: shownDigits(card),
        limit,
        fromCents: card[`${limit}LimitCents`],
        toCents: ceilingCents(plan, limit),
      })),
    )
    .filter(({ fromCents, toCents }) => fromCents > toCents);
}

export function presentOption(
  { customerId, planCode }: Account,
  code: OptionCode,
  row?: OptionRow,
): Option {
  const included = isIncluded(code, planCode);
  return {
    id: `${customerId}:${code}`,
    userId: customerId,
    code,
    active: included || row?.active === true,
    included,
    monthlyFeeCents: included ? 0 : OPTION_FEES_CENTS[code],
    changedAt: row?.changedAt.toISOString() ?? null,
  };
}

export async function planOverviewOf(
  reader: Reader,
  customerId: string,
): Promise<PlanOverview> {
  const [{ account, options, ...renewal }, cards, savings] = await Promise.all([
    subscriptionOf(reader, customerId),
    cardStatesOf(reader, customerId),
    findAccount(reader, customerId, 'savings'),
  ]);
  return {
    ...renewal,
    plan: account.planCode,
    owedCents: account.owedCents,
    hasSavings: savings?.status === 'open',
    options: OPTION_CODES.map(code =>
      presentOption(
        account,
        code,
        options.find(row => row.code === code),
      ),
    ),
    otherPlans: PLAN_CODES.filter(plan => plan !== account.planCode).map(
      plan => ({ plan, loweredLimits: loweredLimits(cards, plan) }),
    ),
  };
}
