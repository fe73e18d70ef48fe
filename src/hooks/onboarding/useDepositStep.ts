import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TERMS } from '@galet/contract/terms';
import { startDeposit, submitApplication } from '../../services/application';
import { toast } from '../../utils/toast';
import { centsOf, typedAmount } from '../../utils/validation';
import { useDevice } from '../common/useDevice';
import { useFormat } from '../common/useFormat';
import { useCommand, whenDone, type CommandState } from '../data/useCommand';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';
import type { Applying } from './useApplication';

const SCHEMA = object({
  amount: typedAmount({
    minCents: TERMS.depositMinCents,
    maxCents: TERMS.depositMaxCents,
  }),
});

interface DepositStep {
  payment: Submission<{ amount: string }>;
  submitting: CommandState;
  submit(): Promise<void>;
}

export function useDepositStep(applying: Applying): DepositStep {
  const { t } = useTranslation();
  const { pages } = useDevice();
  const format = useFormat();
  const earlier = applying.remote.data?.deposit;
  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: { amount: earlier ? format.typed(earlier.amountCents) : '' },
    serverFields: { amountCents: 'amount' },
  });
  const submitting = useCommand(submitApplication);

  const onLinkBack = useEffectEvent(applying.reload);
  useEffect(() => pages.onLinkBack(() => onLinkBack()), [pages]);

  const payment = useSubmission(form, startDeposit, {
    request: ({ amount }) => ({ body: { amountCents: centsOf(amount) } }),
    async onDone(application) {
      applying.advance(application);
      if (application.deposit) {
        await pages
          .open(application.deposit.url)
          .catch(() => toast.error(t('onboarding.deposit.noPage')));
      }
    },
  });

  return {
    payment,
    submitting,
    submit: () => submitting.run({}).then(whenDone(applying.advance)),
  };
}
