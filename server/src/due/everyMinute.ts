import { setTimeout as sleep } from 'node:timers/promises';
import { runDue } from '../background';
import type { Bank } from '../bank';

const MINUTE_MS = 60_000;

/** Runs due work now, then as each minute starts. Stopping waits for the batch in hand, not for the rest. */
export function runDueEveryMinute(bank: Bank): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      await runDue(bank, bank.now, signal).catch(error =>
        bank.log.error({ err: error }, 'due work failed'),
      );
      await sleep(MINUTE_MS - (bank.now.getTime() % MINUTE_MS) + 1, null, {
        signal,
      }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
