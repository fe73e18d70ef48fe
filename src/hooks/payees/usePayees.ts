import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { List, Payee } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { deletePayee, listPayees, renamePayee } from '../../services/payees';
import { optionalText } from '../../utils/validation';
import { useCommand, type Command } from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';

const SCHEMA = object({ nickname: optionalText(TERMS.nameMaxLength) });

export function usePayees(): Remote<List<Payee>> {
  return useRemote(listPayees, {});
}

export function usePayeeRenaming(
  { id, nickname }: Payee,
  onDone: () => void,
): Submission<{ nickname: string }> {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: { nickname: nickname ?? '' },
  });
  return useSubmission(form, renamePayee, {
    request: body => ({ params: { id }, body }),
    success: t('payees.renamed'),
    onDone,
  });
}

export function usePayeeDeletion(): Command<'DELETE /payees/:id'> {
  const { t } = useTranslation();
  return useCommand(deletePayee, { success: t('payees.deleted') });
}
