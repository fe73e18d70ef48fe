import { useAppDispatch } from '../../src/hooks/data/useStore';
import { useSignIn, type SignIn } from '../../src/hooks/session/useSignIn';
import { toast } from '../../src/utils/toast';
import { beginStaffSession } from '../store/session';
import { useWords } from './useWords';

export function useStaffSignIn(): SignIn {
  const t = useWords();
  const dispatch = useAppDispatch();
  return useSignIn(async signedIn => {
    if (signedIn.role === 'customer' || signedIn.role === 'applicant') {
      toast.error(t('signIn.customerPasskey'));
    } else {
      await dispatch(beginStaffSession(signedIn));
    }
  });
}
