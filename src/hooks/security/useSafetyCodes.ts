import { useState } from 'react';
import type { EmergencyCode } from '@galet/contract/api';
import {
  downloadEmergencySheet,
  makeEmergencyCode,
  makeRecoveryCode,
} from '../../services/security';
import {
  useCommand,
  type Command,
  type CommandState,
  type Outcome,
} from '../data/useCommand';
import { useDownload } from '../data/useDownload';

export interface CodeMaking<Code> extends CommandState {
  /** It lives as long as its screen, and nowhere else on the phone. */
  made: Code | undefined;
  make(): Promise<void>;
}

function useShownOnce<Code>(
  command: CommandState & { run(parts: {}): Promise<Outcome<Code>> },
): CodeMaking<Code> {
  const [made, setMade] = useState<Code>();
  async function make(): Promise<void> {
    const outcome = await command.run({});
    if (outcome.status === 'done') {
      setMade(outcome.data);
    }
  }
  return { ...command, made, make };
}

export function useRecoveryCode(): CodeMaking<{ code: string }> {
  return useShownOnce(useCommand(makeRecoveryCode));
}

export function useEmergencyCode(): CodeMaking<EmergencyCode> {
  return useShownOnce(useCommand(makeEmergencyCode));
}

export function useEmergencySheet(): Command<'POST /security/emergency-sheet'> {
  return useDownload(downloadEmergencySheet);
}
