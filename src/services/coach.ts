import { defineMutation, defineQuery } from './define';

export const getCoachMonth = defineQuery('GET /coach', ['coach', 'account']);
export const getForecast = defineQuery('GET /coach/forecast', [
  'coach',
  'account',
  'debits',
  'plan',
  'savings',
  'transfers',
]);
export const listGoals = defineQuery('GET /goals', [
  'coach',
  'account',
  'savings',
]);
export const createGoal = defineMutation('POST /goals', ['coach']);
export const editGoal = defineMutation('PATCH /goals/:id', ['coach']);
export const deleteGoal = defineMutation('DELETE /goals/:id', ['coach']);
