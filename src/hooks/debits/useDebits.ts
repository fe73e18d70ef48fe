import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { DirectDebit, List, Mandate } from '@galet/contract/api';
import {
  getDebit,
  listDebits,
  listMandates,
  refundDebit,
  refuseDebit,
  setCreditorRule,
} from '../../services/debits';
import { centsOf, typedAmount } from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import { useCommand, type Command } from '../data/useCommand';
import {
  useRemote,
  useRemotePages,
  type Remote,
  type RemotePages,
} from '../data/useRemote';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';

const SCHEMA = object({ cap: typedAmount({ optional: true }) });

export function useMandates(): Remote<List<Mandate>> {
  return useRemote(listMandates, {});
}

export function useDebits(mandateId?: string): RemotePages<DirectDebit> {
  return useRemotePages(listDebits, { query: { mandateId } });
}

export function useDebit(id: string): Remote<DirectDebit> {
  return useRemote(getDebit, { params: { id } });
}

export function useDebitRefusal(): Command<'POST /debits/:id/refusal'> {
  const { t } = useTranslation();
  return useCommand(refuseDebit, { success: t('debits.refuse.done') });
}

export function useDebitRefund(): Command<'POST /debits/:id/refund'> {
  const { t } = useTranslation();
  return useCommand(refundDebit, { success: t('debits.refund.done') });
}

export function useCreditorBlock(): Command<'PATCH /mandates/:id'> {
  const { t } = useTranslation();
  return useCommand(setCreditorRule, {
    success: ({ blocked, creditorName: name }) =>
      t(blocked ? 'debits.block.on' : 'debits.block.off', { name }),
  });
}

export function useCreditorCap(
  { id, capCents }: Mandate,
  onDone: () => void,
): Submission<{ cap: string }> {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: { cap: capCents === null ? '' : format.typed(capCents) },
  });
  return useSubmission(form, setCreditorRule, {
    request: ({ cap }) => ({
      params: { id },
      body: { capCents: centsOf(cap) || null },
    }),
    success: saved =>
      t(saved.capCents === null ? 'debits.cap.removed' : 'debits.cap.saved'),
    onDone,
  });
}
