import type { Step } from '../errands/errand';
import type { Focus } from '../slots/focus';
import { NEEDS_A_PERSON, type Subject } from '../topics';
import type { Pending } from './followUp';

/** What one reply leaves for the next message to build on. */
export type Memory =
  Pending | { topic: 'spending' | 'transactions'; focus: Focus };

export type Move =
  | {
      kind: 'answer';
      topic: Subject;
      phrase: string;
      focus: Focus;
      /** Null when the topic is sure. */
      guesses: Subject[] | null;
    }
  | { kind: 'step'; topic: Subject; step: Step; repeated?: true }
  | {
      kind: 'called_off' | 'put_off' | 'conditional' | 'one_at_a_time';
      topic: Subject;
    }
  | { kind: 'unsure'; topic: null; guesses: Subject[] }
  | { kind: 'lost'; topic: null };

export interface Turn {
  move: Move;
  memory?: Memory;
  /** The open card no longer stands. */
  withdraws?: boolean;
}

export function offersSupport(move: Move): boolean {
  switch (move.kind) {
    case 'answer':
      return move.guesses !== null || NEEDS_A_PERSON.includes(move.topic);
    case 'step':
      return move.repeated === true;
    default:
      return move.topic === null;
  }
}
