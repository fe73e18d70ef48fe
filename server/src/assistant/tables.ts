import type { Generated, Selectable } from 'kysely';
import type {
  ActionCard,
  AssistantMessage,
  ProposedAction,
  Shortcut,
} from '@galet/contract/api';
import type { Memory } from './dialogue/turn';
import type { Topic } from './topics';

export interface AssistantTables {
  assistantMessages: {
    id: string;
    customerId: string;
    sender: 'user' | 'assistant';
    text: string;
    topic: Topic | null;
    offersSupport: Generated<boolean>;
    suggestions: Generated<string[]>;
    shortcut: Shortcut | null;
    proposedAction: ProposedAction | null;
    card: Omit<ActionCard, 'expired'> | null;
    actionStatus: Generated<AssistantMessage['actionStatus']>;
    memory: Memory | null;
    createdAt: Date;
  };
}

export type MessageRow = Selectable<AssistantTables['assistantMessages']>;
