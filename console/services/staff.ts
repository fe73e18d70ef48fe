import {
  defineMutation,
  definePagedQuery,
  defineQuery,
} from '../../src/services/define';

/** An invitation's token is kept where the app keeps an application's. */
const INVITED = { caller: 'draft' } as const;

export const getInvitee = defineQuery('GET /staff/me', [], INVITED);
export const startStaffPasskey = defineMutation(
  'POST /staff/passkey-options',
  [],
  INVITED,
);

export const getMe = defineQuery('GET /staff/me', []);
export const listMembers = defineQuery('GET /staff/members', ['staff']);
export const inviteMember = defineMutation('POST /staff/members', ['staff']);
export const removeMember = defineMutation('DELETE /staff/members/:id', [
  'staff',
]);
export const listLog = definePagedQuery('GET /staff/log', ['staff']);
export const getReconciliation = defineQuery('GET /staff/reconciliation', [
  'staff',
]);
