import { defineMutation, defineQuery } from '../../src/services/define';
import { defineLoggedQuery } from './loggedQuery';

export const listThreads = defineQuery('GET /staff/threads', ['support']);
export const getThread = defineLoggedQuery('GET /staff/threads/:id');
export const claimThread = defineMutation('POST /staff/threads/:id/claim', [
  'support',
]);
export const writeInThread = defineMutation(
  'POST /staff/threads/:id/messages',
  ['support'],
);
export const closeThread = defineMutation('POST /staff/threads/:id/close', [
  'support',
]);

export const getCustomer = defineLoggedQuery('GET /staff/customers/:id');
export const blockCard = defineMutation('POST /staff/cards/:id/block');

export const listSavedReplies = defineQuery('GET /staff/saved-replies', [
  'support',
]);
export const addSavedReply = defineMutation('POST /staff/saved-replies', [
  'support',
]);
export const removeSavedReply = defineMutation(
  'DELETE /staff/saved-replies/:id',
  ['support'],
);

export const listClosures = defineQuery('GET /staff/closures', ['support']);
export const addClosure = defineMutation('POST /staff/closures', ['support']);
export const removeClosure = defineMutation('DELETE /staff/closures/:day', [
  'support',
]);
