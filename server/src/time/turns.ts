import { setImmediate } from 'node:timers/promises';

let ending: Promise<void> | undefined;

/** Waits until the requests that have already arrived are read. All who waited then go on back to back. */
export function endOfTurn(): Promise<void> {
  return (ending ??= setImmediate().then(() => (ending = undefined)));
}
