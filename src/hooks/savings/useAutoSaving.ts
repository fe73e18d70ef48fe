import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { AutoSaving } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { setAutoSaving, stopAutoSaving } from '../../services/savings';
import { centsOf, textRule, typedAmount } from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import { useCommand, whenDone, type CommandState } from '../data/useCommand';
import { useAppForm } from '../form/useAppForm';
import { useSubmission } from '../form/useSubmission';

interface AutoSavingForm {
  control: Control<{ amount: string; dayOfMonth: string }>;
  saving: CommandState;
  stopping: CommandState;
  save(): void;
  stop(): void;
}

const DAY_OF_MONTH = /^\s*(0?[1-9]|[12]\d|3[01])(er|st|nd|rd|th)?\s*$/i;

export function useAutoSaving(
  auto: AutoSaving | null,
  onDone: () => void,
): AutoSavingForm {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useAppForm({
    schema: object({
      amount: typedAmount({ maxCents: TERMS.savingsCapCents }),
      dayOfMonth: textRule(
        typed => !DAY_OF_MONTH.test(typed) && t('savings.auto.badDay'),
      ),
    }),
    defaultValues: {
      amount: auto ? format.typed(auto.amountCents) : '',
      dayOfMonth: String(auto?.dayOfMonth ?? 1),
    },
    serverFields: { amountCents: 'amount' },
  });
  const { command: saving, submit: save } = useSubmission(form, setAutoSaving, {
    request: ({ amount, dayOfMonth }) => ({
      body: {
        amountCents: centsOf(amount),
        dayOfMonth: parseInt(dayOfMonth, 10),
      },
    }),
    onDone,
    success: t('savings.auto.saved'),
  });
  const stopping = useCommand(stopAutoSaving, {
    success: t('savings.auto.stopped'),
  });
  return {
    control: form.control,
    saving,
    stopping,
    save,
    stop: () => stopping.run({}).then(whenDone(onDone)),
  };
}
