import { defineMutation, definePagedQuery, defineQuery } from './define';

export const listMandates = defineQuery('GET /mandates', ['debits']);
export const listDebits = definePagedQuery('GET /debits', ['debits']);
export const getDebit = defineQuery('GET /debits/:id', ['debits']);
export const setCreditorRule = defineMutation('PATCH /mandates/:id', [
  'debits',
]);
export const refuseDebit = defineMutation('POST /debits/:id/refusal', [
  'debits',
]);
export const refundDebit = defineMutation('POST /debits/:id/refund', [
  'account',
  'debits',
]);
