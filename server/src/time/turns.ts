import { setImmediate, setTimeout } from 'node:timers/promises';

let ending: Promise<void> | undefined;

/** Waits until the requests that have already arrived are read. All who waited then go on back to back. */
export function endOfTurn(): Promise<void> {
  return (ending ??= setImmediate().then(() => (ending = undefined)));
}

const IDLE_TURN_MS = 0.25;
const PAUSE_MS = 1;

/** Between the steps of long work: lets others run, and leaves them more room if there were any. */
export async function giveWay(): Promise<void> {
  const start = performance.now();
  await setImmediate();
  if (performance.now() - start > IDLE_TURN_MS) {
    await setTimeout(PAUSE_MS);
  }
}
