import { defineMutation, definePagedQuery, defineQuery } from './define';

export const getSupportStatus = defineQuery('GET /support', ['support']);
export const listSupportMessages = definePagedQuery('GET /support/messages', [
  'support',
]);
export const writeToSupport = defineMutation('POST /support/messages', [
  'support',
]);
