import type { AssistantMessage, List } from '@galet/contract/api';
import type { Reader } from '../bank';
import { newestFirst, type Page } from '../db/paging';

export function listAssistantMessages(
  { db }: Reader,
  customerId: string,
  page: Page,
): Promise<List<AssistantMessage>> {
  return newestFirst(
    db
      .selectFrom('assistantMessages')
      .selectAll()
      .where('customerId', '=', customerId),
    'id',
    page,
    row => ({
      id: row.id,
      threadId: row.customerId,
      channel: 'assistant',
      sender: row.sender,
      text: row.text,
      proposedAction: null,
      actionStatus: 'none',
      createdAt: row.createdAt.toISOString(),
      topic: null,
      offersSupport: false,
      suggestions: [],
      shortcut: null,
      card: null,
    }),
  );
}
