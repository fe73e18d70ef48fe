import { useCallback, useEffect, useRef, useState } from 'react';
import type { DictationEnd } from '../../device/Device';
import { useDevice } from '../common/useDevice';
import { useLanguage } from '../common/useLanguage';
import { useActivity } from '../session/useActivity';

interface Dictating {
  state: DictationEnd | 'listening';
  /** What is heard goes after `typed`. */
  start(typed: string): void;
  /** Stops listening, and lets the last words come in. */
  stop(): void;
  /** Stops listening, and takes no more words. */
  abandon(): void;
  openSettings(): void;
}

export function useDictation(onText: (text: string) => void): Dictating {
  const { dictation, pages } = useDevice();
  const [language] = useLanguage();
  const noteActivity = useActivity();
  const [state, setState] = useState<Dictating['state']>('finished');
  const wanted = useRef(false);

  const abandon = useCallback(() => {
    if (wanted.current) {
      wanted.current = false;
      dictation.stop();
    }
  }, [dictation]);
  useEffect(() => abandon, [abandon]);

  return {
    state,
    async start(typed) {
      wanted.current = true;
      setState('listening');
      const end = await dictation.listen(language, heard => {
        if (wanted.current) {
          noteActivity();
          onText(`${typed.trim()} ${heard}`.trim());
        }
      });
      wanted.current = false;
      setState(end);
    },
    stop: () => dictation.stop(),
    abandon,
    async openSettings() {
      await pages.openSettings();
      setState('finished');
    },
  };
}
