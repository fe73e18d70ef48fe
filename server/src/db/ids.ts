import { v7 } from 'uuid';

/** Time-ordered, so that indexes grow at their end and id order is creation order. */
export function newId(): string {
  return v7();
}
