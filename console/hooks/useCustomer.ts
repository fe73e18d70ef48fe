import type { CustomerFile } from '@galet/contract/api';
import { useCommand, type Command } from '../../src/hooks/data/useCommand';
import { useRemote, type Remote } from '../../src/hooks/data/useRemote';
import { blockCard, getCustomer } from '../services/desk';
import { useWords } from './useWords';

export function useCustomer(id: string): Remote<CustomerFile> {
  return useRemote(getCustomer, { params: { id } });
}

export function useCardBlock(): Command<'POST /staff/cards/:id/block'> {
  const t = useWords();
  return useCommand(blockCard, { success: t('customer.blocked') });
}
