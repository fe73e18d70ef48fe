import { defineMutation, defineQuery } from './define';

export const getTransfer = defineQuery('GET /transfers/:id', ['transfers']);
export const getUpcoming = defineQuery('GET /upcoming', [
  'debits',
  'plan',
  'transfers',
]);
export const sendTransfer = defineMutation('POST /transfers', [
  'account',
  'payees',
  'transfers',
]);
export const cancelTransfer = defineMutation('DELETE /transfers/:id', [
  'transfers',
]);
export const skipTransfer = defineMutation('POST /transfers/:id/skip', [
  'transfers',
]);
