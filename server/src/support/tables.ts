import type { Closure, SavedReply, ThreadSummary } from '@galet/contract/api';

export interface SupportTables {
  supportThreads: Pick<
    ThreadSummary,
    'id' | 'customerId' | 'status' | 'agentId' | 'preview'
  > & {
    waitingSince: Date | null;
    /** When its agent last acted on it. */
    attendedAt: Date | null;
    closedAt: Date | null;
  };
  supportMessages: {
    id: string;
    threadId: string;
    customerId: string;
    /** Null when the customer wrote it. */
    agentId: string | null;
    text: string;
    privateNote: boolean;
    transactionId: string | null;
    createdAt: Date;
  };
  savedReplies: SavedReply;
  supportClosures: Closure;
}
