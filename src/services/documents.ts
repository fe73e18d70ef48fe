import { defineMutation, definePagedQuery, defineQuery } from './define';

export const getBankDetails = defineQuery('GET /receive', [], {
  keep: ({ query }) => !query,
});
export const downloadRib = defineMutation('GET /rib');
export const listStatements = definePagedQuery('GET /statements', ['account']);
export const downloadStatement = defineMutation('GET /statements/:month');
