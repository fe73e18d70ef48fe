import type { SignedIn } from '@galet/contract/api';
import { beginSession, endSession } from '../../store/sessionThunks';
import type { SessionState } from '../../store/slices/session';
import { useAppDispatch, useAppSelector } from '../data/useStore';

interface Session {
  status: SessionState['status'];
  /** The signed-in screens are showing. */
  isOpen: boolean;
  /** Who is signed in, or was until the session expired. */
  userId: string | null;
  begin(signedIn: Pick<SignedIn, 'token' | 'userId'>): Promise<void>;
  end(): Promise<void>;
}

export function useSession(): Session {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.session.status);
  const userId = useAppSelector(state => state.cache.ownerId);
  return {
    status,
    isOpen: status === 'active' || status === 'readOnly',
    userId,
    begin: signedIn => dispatch(beginSession(signedIn)),
    end: () => dispatch(endSession()),
  };
}
