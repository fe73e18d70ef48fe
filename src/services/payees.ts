import { defineMutation, defineQuery } from './define';

export const listPayees = defineQuery('GET /payees', ['payees']);
export const checkPayeeName = defineMutation('POST /payees/check');
export const addPayee = defineMutation('POST /payees', ['payees']);
export const renamePayee = defineMutation('PATCH /payees/:id', ['payees']);
export const deletePayee = defineMutation('DELETE /payees/:id', ['payees']);
