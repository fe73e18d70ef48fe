import { useEffect, useEffectEvent, useRef } from 'react';
import { object, string } from 'yup';
import type { NewTransfer } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { i18n } from '../../i18n';
import type { StackParams } from '../../navigation/types';
import {
  centsOf,
  optionalText,
  textRule,
  typedAmount,
} from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import { useAppForm, type AppForm } from '../form/useAppForm';
import { useAppNavigation } from '../navigation/useAppNavigation';

export const TRANSFER_DRAFT = 'transfer';

export interface TransferValues {
  payeeId: string;
  amount: string;
  label: string;
  mode: NewTransfer['mode'];
  executeOn: string;
  recurrence: 'weekly' | 'monthly';
  endDate: string;
}

const BLANK: TransferValues = {
  payeeId: '',
  amount: '',
  label: '',
  mode: 'instant',
  executeOn: '',
  recurrence: 'monthly',
  endDate: '',
};

const SCHEMA = object({
  payeeId: textRule(id => !id && i18n.t('transfer.choosePayee')),
  amount: typedAmount(),
  label: optionalText(TERMS.labelMaxLength),
  executeOn: string().when('mode', ([mode], day) =>
    mode === 'instant' ? day : day.required(() => i18n.t('transfer.chooseDay')),
  ),
});

/** The form remembers the dates of a mode that was left; the request takes only its own. */
export function requestOf(values: TransferValues): NewTransfer {
  const { payeeId, amount, label, mode, executeOn, recurrence, endDate } =
    values;
  return {
    payeeId,
    amountCents: centsOf(amount),
    label,
    mode,
    ...(mode !== 'instant' && { executeOn }),
    ...(mode === 'recurring' && { recurrence, endDate: endDate || null }),
  };
}

/** A wanted payee or mode joins what is already typed; a wanted amount starts a new transfer. */
export function useTransferForm(
  wanted: StackParams['Transfer'] = {},
): AppForm<TransferValues> {
  const navigation = useAppNavigation();
  const format = useFormat();
  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: BLANK,
    draft: TRANSFER_DRAFT,
    serverFields: { amountCents: 'amount' },
  });
  const untyped = useRef(BLANK);

  const fillIn = useEffectEvent(() => {
    const { amountCents, ...others } = wanted;
    if (amountCents) {
      untyped.current = {
        ...BLANK,
        ...others,
        amount: format.typed(amountCents),
      };
      form.reset(untyped.current);
      form.discardDraft();
    } else {
      form.reset({ ...form.getValues(), ...others });
    }
    navigation.replaceParams({});
  });
  const isWanted = Object.keys(wanted).length > 0;
  useEffect(() => {
    if (isWanted) {
      fillIn();
    }
  }, [isWanted]);

  // The server's refusal of an amount holds for one payee and one mode.
  const { subscribe, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        name: ['payeeId', 'mode'],
        formState: { values: true },
        callback({ name }) {
          if (name && getFieldState('amount').invalid) {
            void trigger('amount');
          }
        },
      }),
    [subscribe, getFieldState, trigger],
  );

  // Only typing is worth keeping: a mode or a transfer merely looked at must not shape the next one.
  const onLeaving = useEffectEvent(() => {
    const { amount, label } = form.getValues();
    if (amount === untyped.current.amount && label === untyped.current.label) {
      form.discardDraft();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => onLeaving()),
    [navigation],
  );
  return form;
}
