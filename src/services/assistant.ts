import { defineMutation, definePagedQuery } from './define';

export const listAssistantMessages = definePagedQuery(
  'GET /assistant/messages',
  ['assistant'],
);
export const askAssistant = defineMutation('POST /assistant/messages', [
  'assistant',
]);
export const confirmAction = defineMutation(
  'POST /assistant/messages/:id/confirm',
  ['assistant', 'account', 'cards', 'payees', 'plan', 'savings', 'transfers'],
);
export const rejectAction = defineMutation(
  'POST /assistant/messages/:id/reject',
  ['assistant'],
);
export const handOver = defineMutation('POST /assistant/handover', ['support']);
