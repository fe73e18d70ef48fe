import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { activateCard } from '../../services/cards';
import { digits } from '../../utils/validation';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';

export const LAST_DIGITS = 4;
const SCHEMA = object({ last4: digits(LAST_DIGITS) });

export function useCardActivation(
  id: string,
  onDone: () => void,
): Submission<{ last4: string }> {
  const { t } = useTranslation();
  const form = useAppForm({ schema: SCHEMA, defaultValues: { last4: '' } });
  return useSubmission(form, activateCard, {
    request: body => ({ params: { id }, body }),
    success: t('cards.activation.done'),
    onDone,
  });
}
