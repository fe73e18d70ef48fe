import { defineMutation, defineQuery } from './define';

export const getClosing = defineQuery('GET /me/closing', [
  'profile',
  'account',
  'payees',
  'savings',
  'transfers',
]);
export const requestClosing = defineMutation('POST /me/closing', [
  'profile',
  'account',
  'savings',
]);
export const withdrawClosing = defineMutation('DELETE /me/closing', [
  'profile',
]);
export const getDeletion = defineQuery('GET /me/deletion', [
  'profile',
  'account',
  'savings',
]);
export const requestDeletion = defineMutation('POST /me/deletion', [
  'profile',
  'alerts',
  'assistant',
  'coach',
]);
