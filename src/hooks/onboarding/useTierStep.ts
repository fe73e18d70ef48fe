import { useState } from 'react';
import type { PlanCode } from '@galet/contract/plans';
import { changeTier, startApplication } from '../../services/application';
import { useCommand, whenDone, type CommandState } from '../data/useCommand';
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

  function submit(): Promise<void> {
    const body = { plan };
    return application
      ? change.run({ body }).then(whenDone(applying.advance))
      : start
          .run({ body })
          .then(whenDone(({ token }) => applying.setToken(token)));
  }
  return { plan, command: application ? change : start, choose, submit };
}
