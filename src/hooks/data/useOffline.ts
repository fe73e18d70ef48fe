import { selectOffline } from '../../store/slices/network';
import { useAppSelector } from './useStore';

/** True with no network, and when the server cannot be reached. */
export function useOffline(): boolean {
  return useAppSelector(selectOffline);
}
