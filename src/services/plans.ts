import { defineMutation, defineQuery } from './define';

export const getPlan = defineQuery('GET /plan', [
  'plan',
  'account',
  'cards',
  'savings',
]);
export const changePlan = defineMutation('PUT /plan', ['plan']);
export const withdrawPlanChange = defineMutation('DELETE /plan/pending', [
  'plan',
]);
export const getPlanWorth = defineQuery('GET /plan/worth', ['plan', 'account']);
export const switchOption = defineMutation('PUT /options/:code', ['plan']);
