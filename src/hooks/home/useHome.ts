import type { Home } from '@galet/contract/api';
import { getHome } from '../../services/transactions';
import { useRemote, type Remote } from '../data/useRemote';

/** Home stays mounted, so other screens get `today` and the balance here with no request. */
export function useHome(): Remote<Home> {
  return useRemote(getHome, {});
}

export function useAccountClosed(): boolean {
  return useHome().data?.status === 'closed';
}
