import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { createGoal, deleteGoal, editGoal, listGoals } from './goals';
import { forecastOf } from './monthAhead';
import { coachMonthOf } from './totals';

const OWN_GOAL = { access: CUSTOMER, owns: 'goals' } as const;

export const coachRoutes: Route[] = [
  query('GET /coach', {
    access: CUSTOMER,
    run: (bank, call) => coachMonthOf(bank, call.userId, call.query.month),
  }),
  query('GET /coach/forecast', {
    access: CUSTOMER,
    run: (bank, { userId, language }) => forecastOf(bank, userId, language),
  }),
  query('GET /goals', {
    access: CUSTOMER,
    run: (bank, { userId }) => listGoals(bank, userId),
  }),
  command('POST /goals', {
    access: CUSTOMER,
    run: (tx, { userId, body }) => createGoal(tx, userId, body),
  }),
  command('PATCH /goals/:id', {
    ...OWN_GOAL,
    run: (tx, { userId, params, body }) =>
      editGoal(tx, userId, params.id, body),
  }),
  command('DELETE /goals/:id', {
    ...OWN_GOAL,
    run: (tx, { userId, params }) => deleteGoal(tx, userId, params.id),
  }),
];
