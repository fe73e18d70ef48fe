import type {
  Answer,
  BudgetGoal,
  GoalChange,
  NewGoal,
} from '@galet/contract/api';
import type { Reader, Tx } from '../bank';
import { newId } from '../db/ids';
import { wholeList } from '../db/paging';
import { refusals } from '../http/Refusal';
import { found } from '../http/refusals';
import { currentAccount, findAccount } from '../ledger/accounts';
import { openCustomerBooks } from '../ledger/Books';
import { LIMITS } from '../limits';
import { monthOf, shiftMonth } from '../time/days';
import { dayOf, nextTime } from '../time/paris';
import { goalRowsOf, presentGoal } from './goalProgress';
import type { GoalRow } from './tables';
import { categoryTotals, suggestCaps, SUGGESTION_MONTHS } from './totals';

export const NUDGE_HOUR = 10;

const refuse = refusals({
  cap_exists: {
    status: 409,
    field: 'category',
    en: 'You already have a cap for this. Edit it instead.',
    fr: 'Vous avez déjà un budget pour cela. Modifiez-le plutôt.',
  },
  target_date_passed: {
    status: 422,
    field: 'targetDate',
    en: 'Choose a date after today.',
    fr: 'Choisissez une date après aujourd’hui.',
  },
  too_many_goals: {
    status: 422,
    en: `You can keep ${LIMITS.goals} goals. Delete one first.`,
    fr: `Vous pouvez garder ${LIMITS.goals} objectifs. Supprimez-en un d’abord.`,
  },
});

export async function listGoals(
  reader: Reader,
  customerId: string,
): Promise<Answer<'GET /goals'>> {
  const today = dayOf(reader.now);
  const account = await currentAccount(reader, customerId);
  const [goals, savings, totals] = await Promise.all([
    goalRowsOf(reader, customerId),
    findAccount(reader, customerId, 'savings'),
    categoryTotals(
      reader,
      account.id,
      shiftMonth(monthOf(today), -SUGGESTION_MONTHS),
      monthOf(today),
    ),
  ]);
  const progress = { today, totals, savingsCents: savings?.balanceCents ?? 0 };
  return {
    ...wholeList(goals.map(goal => presentGoal(goal, progress))),
    suggestions: suggestCaps(totals, today, account.openedOn),
  };
}

async function saveGoal(
  tx: Tx,
  before: GoalRow,
  change: GoalChange,
  others: GoalRow[],
): Promise<BudgetGoal> {
  const isCap = before.kind === 'spend_cap';
  const changed = { ...before, ...change };
  const goal = {
    ...changed,
    category: (isCap && changed.category) || null,
    targetDate: (!isCap && changed.targetDate) || null,
  };
  if (
    isCap &&
    others.some(
      other => other.kind === goal.kind && other.category === goal.category,
    )
  ) {
    throw refuse('cap_exists');
  }
  if (
    goal.targetDate &&
    goal.targetDate !== before.targetDate &&
    goal.targetDate <= dayOf(tx.now)
  ) {
    throw refuse('target_date_passed');
  }
  await tx.db
    .insertInto('goals')
    .values(goal)
    .onConflict(conflict => conflict.column('id').doUpdateSet(goal))
    .execute();
  tx.announce(goal.customerId, 'coach', 'account');
  return found(
    (await listGoals(tx, goal.customerId)).items.find(
      ({ id }) => id === goal.id,
    ),
  );
}

export async function createGoal(
  tx: Tx,
  customerId: string,
  { kind, ...terms }: NewGoal,
): Promise<BudgetGoal> {
  const { books } = await openCustomerBooks(tx, customerId);
  const others = await goalRowsOf(tx, customerId);
  if (others.length >= LIMITS.goals) {
    throw refuse('too_many_goals');
  }
  const blank: GoalRow = {
    id: newId(),
    customerId,
    kind,
    category: null,
    amountCents: terms.amountCents,
    targetDate: null,
    startedOn: dayOf(tx.now),
    startCents: books.openSavings(customerId)?.balanceCents ?? 0,
    nudgeAt: kind === 'save_target' ? nextTime(tx.now, NUDGE_HOUR) : null,
  };
  return saveGoal(tx, blank, terms, others);
}

export async function editGoal(
  tx: Tx,
  customerId: string,
  id: string,
  change: GoalChange,
): Promise<BudgetGoal> {
  await openCustomerBooks(tx, customerId);
  const goals = await goalRowsOf(tx, customerId);
  return saveGoal(
    tx,
    found(goals.find(goal => goal.id === id)),
    change,
    goals.filter(goal => goal.id !== id),
  );
}

export async function deleteGoal(
  tx: Tx,
  customerId: string,
  id: string,
): Promise<void> {
  await tx.db.deleteFrom('goals').where('id', '=', id).execute();
  tx.announce(customerId, 'coach', 'account');
}
