import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { BudgetGoal, NewGoal } from '@galet/contract/api';
import type { SpendingCategory } from '@galet/contract/categories';
import { createGoal, deleteGoal, editGoal } from '../../services/coach';
import { centsOf, typedAmount } from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import {
  useCommand,
  type Command,
  type CommandState,
} from '../data/useCommand';
import { useAppForm } from '../form/useAppForm';

interface TypedGoal {
  kind: NewGoal['kind'];
  category: SpendingCategory | 'all';
  amount: string;
  targetDate: string;
}

export interface GoalForm extends Omit<TypedGoal, 'amount'> {
  control: Control<TypedGoal>;
  command: CommandState;
  pick(cents: number): void;
  save(): void;
}

const SCHEMA = object({ amount: typedAmount() });

/** Edits the goal when it has an id, and otherwise creates one from what it holds. */
export function useGoalForm(
  goal: Partial<BudgetGoal>,
  onSaved: () => void,
): GoalForm {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = goal;
  const form = useAppForm<TypedGoal>({
    schema: SCHEMA,
    defaultValues: {
      kind: goal.kind ?? 'spend_cap',
      category: goal.category ?? 'all',
      amount: goal.amountCents ? format.typed(goal.amountCents) : '',
      targetDate: goal.targetDate ?? '',
    },
    draft: goal.amountCents ? undefined : 'goal',
    serverFields: { amountCents: 'amount' },
  });
  const options = { onRefusal: form.showRefusal, success: t('goals.saved') };
  const creation = useCommand(createGoal, options);
  const edition = useCommand(editGoal, options);
  const { control } = form;
  const [kind, category, targetDate] = useWatch({
    control,
    name: ['kind', 'category', 'targetDate'],
  });
  return {
    control,
    kind,
    category,
    targetDate,
    command: id ? edition : creation,
    pick: cents =>
      form.setValue('amount', format.typed(cents), { shouldValidate: true }),
    save: form.handleSubmit(async ({ amount }) => {
      const terms = {
        amountCents: centsOf(amount),
        ...(kind === 'spend_cap'
          ? { category: category === 'all' ? null : category }
          : { targetDate: targetDate || null }),
      };
      const outcome = await (id
        ? edition.run({ params: { id }, body: terms })
        : creation.run({ body: { kind, ...terms } }));
      if (outcome.status === 'done') {
        form.discardDraft();
        onSaved();
      }
    }),
  };
}

export function useGoalDeletion(): Command<'DELETE /goals/:id'> {
  const { t } = useTranslation();
  return useCommand(deleteGoal, { success: t('goals.deleted') });
}
