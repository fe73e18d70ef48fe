import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { object, string } from 'yup';
import type { PaymentCheck, PaymentQuestion } from '@galet/contract/api';
import { decimalsOf } from '@galet/contract/currencies';
import { checkPayment, listCurrencies } from '../../services/cards';
import type { Choice } from '../../utils/choices';
import { centsOf, typedAmount } from '../../utils/validation';
import { useDebounced } from '../common/useDebounced';
import { useRemote, type Remote } from '../data/useRemote';
import { useAppForm } from '../form/useAppForm';

interface TypedQuestion extends Omit<PaymentQuestion, 'amount'> {
  amount: string;
}

interface PaymentChecking {
  control: Control<TypedQuestion>;
  question: PaymentQuestion;
  currencies: Choice[];
  /** Null until there is an amount to ask about. */
  answer: Remote<PaymentCheck> | null;
}

const SCHEMA = object({
  amount: string().when('currency', ([currency]) =>
    typedAmount({ decimals: decimalsOf(currency) }),
  ),
});

/** Asks again whenever the typing pauses. */
export function usePaymentCheck(id: string): PaymentChecking {
  const currencies = useRemote(listCurrencies, {}).data?.items;
  const { control, trigger, getValues } = useAppForm<TypedQuestion>({
    schema: SCHEMA,
    defaultValues: {
      amount: '',
      currency: 'EUR',
      kind: 'payment',
      channel: 'chip',
    },
    mode: 'onChange',
  });
  const [typed, currency, kind, channel] = useWatch({
    control,
    name: ['amount', 'currency', 'kind', 'channel'],
  });
  const amount = centsOf(typed, decimalsOf(currency));
  const question: PaymentQuestion = {
    amount,
    currency,
    kind,
    channel: kind === 'payment' ? channel : 'chip',
  };
  const paused = useDebounced(amount) === amount;
  const answer = useRemote(
    checkPayment,
    amount > 0 && paused ? { params: { id }, query: question } : null,
  );

  // The same digits can be right in one currency and wrong in the next.
  useEffect(() => {
    if (getValues('amount') !== '') {
      void trigger('amount');
    }
  }, [currency, getValues, trigger]);

  return {
    control,
    question,
    currencies: (currencies ?? [{ code: currency, name: '' }]).map(
      ({ code, name }) => ({ value: code, label: code, caption: name }),
    ),
    answer: amount > 0 ? answer : null,
  };
}
