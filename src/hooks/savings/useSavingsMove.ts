import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import type { SavingsMove } from '@galet/contract/api';
import { moveSavings } from '../../services/savings';
import { centsOf, typedAmount } from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import type { CommandState } from '../data/useCommand';
import { useAppForm } from '../form/useAppForm';
import { useSubmission } from '../form/useSubmission';

interface TypedMove {
  direction: SavingsMove['direction'];
  amount: string;
}

interface SavingsMoveForm {
  control: Control<TypedMove>;
  command: CommandState;
  direction: SavingsMove['direction'];
  cents: number;
  turn(direction: SavingsMove['direction']): void;
  pick(cents: number): void;
  submit(): void;
}

const SCHEMA = object({ amount: typedAmount() });

export function useSavingsMove(): SavingsMoveForm {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useAppForm<TypedMove>({
    schema: SCHEMA,
    defaultValues: { direction: 'in', amount: '' },
    serverFields: { amountCents: 'amount' },
  });
  const { control } = form;
  const [direction, amount] = useWatch({
    control,
    name: ['direction', 'amount'],
  });
  const cents = centsOf(amount);
  const { command, submit } = useSubmission(form, moveSavings, {
    request: () => ({ body: { direction, amountCents: cents } }),
    onDone() {
      Keyboard.dismiss();
      form.setValue('amount', '');
    },
    success: t(`savings.move.${direction}.done`, {
      amount: format.euros(cents),
    }),
  });
  return {
    control,
    command,
    direction,
    cents,
    turn: towards => form.reset({ direction: towards, amount }),
    pick: picked =>
      form.setValue('amount', format.typed(picked), { shouldValidate: true }),
    submit,
  };
}
