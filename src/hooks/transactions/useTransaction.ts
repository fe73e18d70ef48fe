import { useTranslation } from 'react-i18next';
import type { TransactionDetail } from '@galet/contract/api';
import { changeCard } from '../../services/cards';
import {
  correctCategory,
  downloadReceipt,
  getTransaction,
} from '../../services/transactions';
import { useCommand, type Command } from '../data/useCommand';
import { useDownload } from '../data/useDownload';
import { useRemote, type Remote } from '../data/useRemote';

export function useTransaction(id: string): Remote<TransactionDetail> {
  return useRemote(getTransaction, { params: { id } });
}

export function useCategoryCorrection(): Command<'PATCH /transactions/:id'> {
  const { t } = useTranslation();
  return useCommand(correctCategory, {
    success: t('transaction.categorySaved'),
  });
}

export function useReceipt(): Command<'GET /transfers/:id/receipt'> {
  return useDownload(downloadReceipt);
}

export function useSuspectCardBlock(): Command<'PATCH /cards/:id'> {
  const { t } = useTranslation();
  return useCommand(changeCard, { success: t('transaction.cardBlocked') });
}
