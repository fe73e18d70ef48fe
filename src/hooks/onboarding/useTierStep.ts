import { useState } from 'react';
import type { PlanCode } from '@galet/contract/plans';
import { changeTier, startApplication } from '../../services/application';
import { useCommand, type CommandState } from '../useCommand';
import type { Applying } from './useApplication';

interface TierStep {
  plan: PlanCode;
  command: CommandState;
  choose(plan: PlanCode): void;
  submit(): Promise<void>;
}

export function useTierStep(applying: Applying, wanted?: PlanCode): TierStep {
  const application = applying.remote.data;
  const [plan, choose] = useState(application?.plan ?? wanted ?? 'basic');
  const start = useCommand(startApplication);
  const change = useCommand(changeTier);

  async function submit(): Promise<void> {
    if (application) {
      applying.advance(await change.run({ body: { plan } }));
      return;
    }
    const outcome = await start.run({ body: { plan } });
    if (outcome.status === 'done') {
      await applying.setToken(outcome.data.token);
    }
  }
  return { plan, command: application ? change : start, choose, submit };
}
