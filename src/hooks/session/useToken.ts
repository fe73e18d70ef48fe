import { useCallback, useEffect, useState } from 'react';
import type { SecretName } from '../../device/Device';
import { bankApi } from '../../services/bankApi';
import { useAppDispatch } from '../data/useStore';

interface Token {
  /** Undefined until the keychain has answered. */
  held: boolean | undefined;
  /** Null forgets it. A new one drops what was read with the last. */
  set(token: string | null): Promise<void>;
}

/** The token of an application or a recovery, kept in the keychain. */
export function useToken(name: Exclude<SecretName, 'session'>): Token {
  const dispatch = useAppDispatch();
  const [secrets] = useState(() =>
    dispatch((_, __, outside) => outside.secrets),
  );
  const [held, setHeld] = useState<boolean>();

  useEffect(() => {
    void secrets.read(name).then(token => setHeld(token !== null));
  }, [name, secrets]);

  const set = useCallback(
    async (token: string | null) => {
      if (token) {
        await secrets.write(name, token);
        dispatch(bankApi.util.resetApiState());
      } else {
        await secrets.remove(name);
      }
      setHeld(token !== null);
    },
    [dispatch, name, secrets],
  );
  return { held, set };
}
