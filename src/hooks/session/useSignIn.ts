import { useState } from 'react';
import type { SignedIn } from '@galet/contract/api';
import { finishSignIn, startSignIn } from '../../services/auth';
import { useCommand } from '../data/useCommand';
import { usePasskeys } from './usePasskeys';

export interface SignIn {
  busy: boolean;
  offline: boolean;
  /** Why the last try was refused: a wrong passkey, or the lock. */
  refusal: string | null;
  run(): Promise<void>;
}

/** The passkey ceremony. What the proved identity opens is up to `onProved`. */
export function useSignIn(
  onProved: (signedIn: SignedIn) => Promise<void>,
): SignIn {
  const passkeys = usePasskeys();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  function onRefusal({ message }: { message: string }): boolean {
    setRefusal(message);
    return true;
  }
  const start = useCommand(startSignIn, { onRefusal });
  const finish = useCommand(finishSignIn, { onRefusal });

  async function prove(): Promise<void> {
    const options = await start.run({});
    const body =
      options.status === 'done' && (await passkeys.sign(options.data));
    const outcome = body && (await finish.run({ body }));
    if (outcome && outcome.status === 'done') {
      await onProved(outcome.data);
    }
  }

  return {
    busy,
    offline: start.offline,
    refusal,
    run() {
      setBusy(true);
      setRefusal(null);
      return prove().finally(() => setBusy(false));
    },
  };
}
