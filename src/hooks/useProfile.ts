import type { User } from '@galet/contract/api';
import { getProfile } from '../services/profile';
import { useRemote, type Remote } from './useRemote';

export function useProfile(): Remote<User> {
  return useRemote(getProfile, {});
}
