import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { NewPayee, Payee } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { addPayee, checkPayeeName } from '../../services/payees';
import { requiredText } from '../../utils/validation';
import { useCommand, type CommandState } from '../data/useCommand';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';

const SCHEMA = object({
  name: requiredText(TERMS.nameMaxLength),
  iban: requiredText(100),
});

export interface AddingPayee extends Submission<NewPayee> {
  lookup: CommandState;
  /** After a close match: starts the review again, under the holder's own name. */
  takeHolderName(): Promise<void>;
}

export function useNewPayee(onDone: (payee: Payee) => void): AddingPayee {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: SCHEMA,
    draft: 'payee',
    defaultValues: { name: '', iban: '' },
  });
  const adding = useSubmission(form, addPayee, {
    request: body => ({ body }),
    reviewIn: 'screen',
    success: ({ name }) => t('payees.added', { name }),
    onDone,
  });
  const lookup = useCommand(checkPayeeName);
  const underReview = useRef<Promise<void>>(undefined);

  function submit(): Promise<void> {
    underReview.current = adding.submit();
    return underReview.current;
  }

  async function takeHolderName(): Promise<void> {
    const outcome = await lookup.run({ body: form.getValues() });
    if (outcome.status === 'done') {
      adding.command.review?.decline();
      await underReview.current;
      form.setValue('name', outcome.data.name ?? form.getValues('name'));
      await submit();
    }
  }
  return { ...adding, submit, lookup, takeHolderName };
}
