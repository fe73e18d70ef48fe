import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recovery } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { isRefusedWith } from '../../api/ApiClient';
import {
  getRecovery,
  saveRecoveryPasskey,
  startRecoveryPasskey,
} from '../../services/recovery';
import { toast } from '../../utils/toast';
import { useCommand } from '../data/useCommand';
import { useLiveUpdates } from '../data/useLiveUpdates';
import { useRemote, type Remote } from '../data/useRemote';
import {
  usePasskeyCreation,
  type PasskeyCreation,
} from '../session/usePasskeyCreation';
import { useSession } from '../session/useSession';
import { useToken } from '../session/useToken';

export interface Recovering {
  /** Undefined until the keychain has answered. */
  isStarted: boolean | undefined;
  remote: Remote<Recovery>;
  newPasskey: PasskeyCreation;
  setToken(token: string | null): Promise<void>;
}

/** Follows the recovery whose token this phone holds, up to the new passkey that signs in. */
export function useRecovery(): Recovering {
  const { t } = useTranslation();
  const session = useSession();
  const { held, set: setToken } = useToken('recovery');
  const remote = useRemote(getRecovery, held ? {} : null);
  useLiveUpdates(held ? 'recovery' : null);

  const save = useCommand(saveRecoveryPasskey);
  const newPasskey = usePasskeyCreation(
    useCommand(startRecoveryPasskey),
    async body => {
      const outcome = await save.run({ body });
      if (outcome.status === 'done') {
        await session.begin(outcome.data);
        await setToken(null);
        toast.success(t('recovery.done', { hours: TERMS.recoveryHoldHours }));
      }
    },
  );

  // Saving the passkey spends the token too, which is no expiry.
  const hasExpired = isRefusedWith(401, remote.failure) && !newPasskey.busy;
  useEffect(() => {
    if (hasExpired) {
      toast.info(t('recovery.expired'));
      void setToken(null);
    }
  }, [hasExpired, setToken, t]);

  return { isStarted: held, remote, newPasskey, setToken };
}
