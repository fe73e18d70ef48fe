import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedIn } from '@galet/contract/api';
import { isIdleSince } from '../../utils/idle';
import { toast } from '../../utils/toast';
import { useSession } from '../session/useSession';
import { useSignIn, type SignIn } from '../session/useSignIn';
import type { Applying } from './useApplication';

/** Enters the new account by itself while the passkey's session lasts; otherwise by signing in. */
export function useApproval({ firstSession, setToken }: Applying): SignIn {
  const { t } = useTranslation();
  const session = useSession();

  async function enter(signedIn: SignedIn): Promise<void> {
    await session.begin(signedIn);
    await setToken(null);
    toast.success(t('onboarding.approved.welcome'));
  }

  const onStillSignedIn = useEffectEvent(enter);
  useEffect(() => {
    if (firstSession && !isIdleSince(firstSession.at)) {
      void onStillSignedIn(firstSession);
    }
  }, [firstSession]);

  return useSignIn(enter);
}
