import { useTranslation } from 'react-i18next';
import type { Transfer, Upcoming } from '@galet/contract/api';
import {
  cancelTransfer,
  getTransfer,
  getUpcoming,
  skipTransfer,
} from '../../services/transfers';
import { useFormat } from '../common/useFormat';
import { useCommand, type Command } from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function useTransfer(id: string): Remote<Transfer> {
  return useRemote(getTransfer, { params: { id } });
}

export function useUpcoming(): Remote<Upcoming> {
  return useRemote(getUpcoming, {});
}

export function useTransferCancelling(): Command<'DELETE /transfers/:id'> {
  const { t } = useTranslation();
  return useCommand(cancelTransfer, { success: t('transfer.cancel.done') });
}

export function useTransferSkipping(): Command<'POST /transfers/:id/skip'> {
  const { t } = useTranslation();
  const format = useFormat();
  return useCommand(skipTransfer, {
    success: ({ status, executeOn }) =>
      status === 'scheduled'
        ? t('transfer.skip.done', { day: format.day(executeOn) })
        : t('transfer.skip.wasLast'),
  });
}

/** Opens the form on the same payee, amount and label. */
export function useSendAgain({
  payeeId,
  amountCents,
  label,
}: Transfer): () => void {
  const navigation = useAppNavigation();
  return () => navigation.push('Transfer', { payeeId, amountCents, label });
}
