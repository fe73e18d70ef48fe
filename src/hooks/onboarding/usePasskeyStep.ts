import { useTransition } from 'react';
import {
  saveFirstPasskey,
  startFirstPasskey,
} from '../../services/application';
import { useCommand } from '../useCommand';
import { usePasskeys } from '../usePasskeys';
import type { Applying } from './useApplication';

interface PasskeyStep {
  busy: boolean;
  offline: boolean;
  create(): void;
}

export function usePasskeyStep(applying: Applying): PasskeyStep {
  const passkeys = usePasskeys();
  const start = useCommand(startFirstPasskey);
  const save = useCommand(saveFirstPasskey);
  const [busy, whileBusy] = useTransition();

  async function create(): Promise<void> {
    const options = await start.run({});
    const body =
      options.status === 'done' && (await passkeys.create(options.data));
    const outcome = body && (await save.run({ body }));
    if (outcome && outcome.status === 'done') {
      applying.keepSession(outcome.data);
    }
    await applying.reload();
  }
  return { busy, offline: start.offline, create: () => whileBusy(create) };
}
