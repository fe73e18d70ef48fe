import { useTranslation } from 'react-i18next';
import type { Answer, SavingsAccount, Transaction } from '@galet/contract/api';
import {
  closeSavings,
  getSavings,
  getSavingsOffer,
  openSavings,
} from '../../services/savings';
import { listTransactions } from '../../services/transactions';
import { useCommand, type Command } from '../data/useCommand';
import {
  useRemote,
  useRemotePages,
  type Remote,
  type RemotePages,
} from '../data/useRemote';
import { useHome } from '../home/useHome';

const RECENT_MOVES = 5;

/** Null while the customer has no savings account. Home knows that even offline. */
export function useSavings(): Remote<SavingsAccount> | null {
  const hasNone = useHome().data?.savingsCents === null;
  const savings = useRemote(getSavings, hasNone ? null : {});
  return hasNone || savings.missing ? null : savings;
}

export function useSavingsOffer(): Remote<Answer<'GET /savings/offer'>> {
  return useRemote(getSavingsOffer, {});
}

export function useSavingsHistory(): RemotePages<Transaction> {
  return useRemotePages(listTransactions, {
    query: { account: 'savings', limit: RECENT_MOVES },
  });
}

export function useSavingsOpening(): Command<'POST /savings'> {
  const { t } = useTranslation();
  return useCommand(openSavings, { success: t('savings.offer.done') });
}

export function useSavingsClosing(): Command<'DELETE /savings'> {
  const { t } = useTranslation();
  return useCommand(closeSavings, { success: t('savings.close.done') });
}
