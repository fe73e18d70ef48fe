import {
  saveFirstPasskey,
  startFirstPasskey,
} from '../../services/application';
import { useCommand, whenDone } from '../data/useCommand';
import {
  usePasskeyCreation,
  type PasskeyCreation,
} from '../session/usePasskeyCreation';
import type { Applying } from './useApplication';

export function usePasskeyStep(applying: Applying): PasskeyCreation {
  const save = useCommand(saveFirstPasskey);
  return usePasskeyCreation(useCommand(startFirstPasskey), async body => {
    await save.run({ body }).then(whenDone(applying.keepSession));
    await applying.reload();
  });
}
