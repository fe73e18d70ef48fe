import type { Consent } from '@galet/contract/api';
import { getConsent, giveConsent } from '../../services/application';
import { useCommand, type CommandState } from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';
import type { Applying } from './useApplication';

interface ConsentStep {
  consent: Remote<Consent>;
  command: CommandState;
  agree(version: string): Promise<void>;
}

export function useConsentStep(applying: Applying): ConsentStep {
  const consent = useRemote(getConsent, {});
  const command = useCommand(giveConsent);
  return {
    consent,
    command,
    async agree(version) {
      const outcome = await command.run({ body: { version } });
      if (outcome.status === 'done') {
        applying.advance(outcome.data);
      } else if (outcome.status === 'refused') {
        // The text may have changed since it was shown.
        await consent.refresh();
      }
    },
  };
}
