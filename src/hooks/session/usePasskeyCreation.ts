import { useTransition } from 'react';
import type { Registration, RegistrationOptions } from '@galet/contract/api';
import type { CommandState, Outcome } from '../data/useCommand';
import { usePasskeys } from './usePasskeys';

interface Start extends CommandState {
  run(parts: {}): Promise<Outcome<RegistrationOptions>>;
}

export interface PasskeyCreation extends CommandState {
  create(): void;
}

/** Asks the server for its options, has the phone make the passkey, and hands it to `save`. */
export function usePasskeyCreation(
  start: Start,
  save: (body: Registration) => Promise<unknown>,
): PasskeyCreation {
  const passkeys = usePasskeys();
  const [busy, whileBusy] = useTransition();

  async function create(): Promise<void> {
    const options = await start.run({});
    const body =
      options.status === 'done' && (await passkeys.create(options.data));
    if (body) {
      await save(body);
    }
  }
  return { ...start, busy, create: () => whileBusy(create) };
}
