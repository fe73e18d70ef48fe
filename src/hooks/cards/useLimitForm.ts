import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { Card } from '@galet/contract/api';
import { PLAN_NAMES, type LimitKind } from '@galet/contract/plans';
import { centsOf, typedAmount } from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import type { CommandState } from '../data/useCommand';
import { useAppForm } from '../form/useAppForm';
import { useCardChange } from './useCards';

interface LimitForm {
  control: Control<{ amount: string }>;
  command: CommandState;
  /** Where the slider stands: what is typed, up to the ceiling. */
  cents: number;
  changed: boolean;
  slideTo(cents: number): void;
  save(): void;
}

export function useLimitForm(card: Card, kind: LimitKind): LimitForm {
  const { t } = useTranslation();
  const format = useFormat();
  const field = `${kind}LimitCents` as const;
  const saved = format.typed(card[field]);
  const ceiling = card.usage[kind].ceilingCents;
  const form = useAppForm({
    schema: object({
      amount: typedAmount({ minCents: 0 }).test(
        'ceiling',
        t('limits.aboveCeiling', {
          plan: PLAN_NAMES[card.tier],
          amount: format.euros(ceiling),
        }),
        typed => centsOf(typed) <= ceiling,
      ),
    }),
    defaultValues: { amount: saved },
    serverFields: { [field]: 'amount' },
    mode: 'onChange',
  });
  const command = useCardChange({
    onRefusal: form.showRefusal,
    success: changed =>
      t(`limits.${kind}.saved`, { amount: format.euros(changed[field]) }),
  });
  const { control, reset } = form;
  const amount = useWatch({ control, name: 'amount' });

  useEffect(() => reset({ amount: saved }), [reset, saved]);

  return {
    control,
    command,
    cents: Math.min(centsOf(amount), ceiling),
    changed: amount !== saved,
    slideTo: cents =>
      form.setValue('amount', format.typed(cents), { shouldValidate: true }),
    save: form.handleSubmit(async values => {
      const cents = centsOf(values.amount);
      form.setValue('amount', format.typed(cents));
      await command.run({ params: { id: card.id }, body: { [field]: cents } });
    }),
  };
}
