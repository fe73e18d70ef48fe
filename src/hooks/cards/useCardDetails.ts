import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { CardSecrets } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { fetchCardSecrets } from '../../services/cards';
import { useCommand, type CommandState } from '../data/useCommand';
import { useCovered } from '../session/useCovered';

interface CardDetails {
  command: CommandState;
  secrets: CardSecrets | undefined;
  secondsLeft: number;
  show(): Promise<void>;
  hide(): void;
}

const TICK_MS = 250;

/** The number and the code live here alone, and go when time is up or the user looks away. */
export function useCardDetails(id: string): CardDetails {
  const command = useCommand(fetchCardSecrets);
  const focused = useIsFocused();
  const covered = useCovered();
  const [secrets, setSecrets] = useState<CardSecrets>();
  const [secondsLeft, setSecondsLeft] = useState(0);

  if (secrets && (covered || !focused || secondsLeft <= 0)) {
    setSecrets(undefined);
  }

  useEffect(() => {
    if (!secrets) {
      return undefined;
    }
    const until = Date.now() + TERMS.cardDetailsSeconds * 1000;
    const timer = setInterval(
      () => setSecondsLeft(Math.ceil((until - Date.now()) / 1000)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [secrets]);

  return {
    command,
    secrets,
    secondsLeft,
    async show() {
      const outcome = await command.run({ params: { id }, body: {} });
      if (outcome.status === 'done') {
        setSecondsLeft(TERMS.cardDetailsSeconds);
        setSecrets(outcome.data);
      }
    },
    hide: () => setSecrets(undefined),
  };
}
