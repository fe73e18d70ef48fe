import { defineMutation, definePagedQuery, defineQuery } from './define';

export const getHome = defineQuery('GET /home', [
  'account',
  'alerts',
  'cards',
  'coach',
  'plan',
  'profile',
  'savings',
  'security',
]);
export const listTransactions = definePagedQuery(
  'GET /transactions',
  ['account', 'savings'],
  { keep: ({ query }) => !query?.q },
);
export const getTransaction = defineQuery('GET /transactions/:id', [
  'account',
  'cards',
]);
export const correctCategory = defineMutation('PATCH /transactions/:id', [
  'account',
  'coach',
]);
export const downloadReceipt = defineMutation('GET /transfers/:id/receipt');
