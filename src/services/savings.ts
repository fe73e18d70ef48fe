import { defineMutation, defineQuery } from './define';

export const getSavingsOffer = defineQuery('GET /savings/offer', []);
export const getSavings = defineQuery('GET /savings', ['savings']);
export const openSavings = defineMutation('POST /savings', ['savings']);
export const closeSavings = defineMutation('DELETE /savings', [
  'savings',
  'account',
]);
export const moveSavings = defineMutation('POST /savings/move', [
  'savings',
  'account',
]);
export const setAutoSaving = defineMutation('PUT /savings/auto', ['savings']);
export const stopAutoSaving = defineMutation('DELETE /savings/auto', [
  'savings',
]);
