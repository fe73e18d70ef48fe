import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TERMS } from '@galet/contract/terms';
import { startDeposit, submitApplication } from '../../services/application';
import { toast } from '../../utils/toast';
import { centsOf, typedAmount } from '../../utils/validation';
import { useAppForm, type AppForm } from '../useAppForm';
import { useCommand, type CommandState } from '../useCommand';
import { useDevice } from '../useDevice';
import { useFormat } from '../useFormat';
import type { Applying } from './useApplication';

const schema = object({
  amount: typedAmount({
    minCents: TERMS.depositMinCents,
    maxCents: TERMS.depositMaxCents,
  }),
});

interface DepositStep {
  form: AppForm<{ amount: string }>;
  paying: CommandState;
  submitting: CommandState;
  pay(): Promise<void>;
  submit(): Promise<void>;
}

export function useDepositStep(applying: Applying): DepositStep {
  const { t } = useTranslation();
  const { pages } = useDevice();
  const format = useFormat();
  const earlier = applying.remote.data?.deposit;
  const form = useAppForm({
    schema,
    defaultValues: { amount: earlier ? format.typed(earlier.amountCents) : '' },
    serverFields: { amountCents: 'amount' },
  });
  const paying = useCommand(startDeposit, { onRefusal: form.showRefusal });
  const submitting = useCommand(submitApplication);

  const onLinkBack = useEffectEvent(applying.reload);
  useEffect(() => pages.onLinkBack(() => onLinkBack()), [pages]);

  const pay = form.handleSubmit(async ({ amount }) => {
    const outcome = await paying.run({
      body: { amountCents: centsOf(amount) },
    });
    applying.advance(outcome);
    if (outcome.status === 'done' && outcome.data.deposit) {
      await pages
        .open(outcome.data.deposit.url)
        .catch(() => toast.error(t('onboarding.deposit.noPage')));
    }
  });

  return {
    form,
    paying,
    submitting,
    pay,
    submit: async () => applying.advance(await submitting.run({})),
  };
}
