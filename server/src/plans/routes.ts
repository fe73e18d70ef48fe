import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import {
  checkOption,
  checkPlanChange,
  setOption,
  setPendingPlan,
} from './changes';
import { planOverviewOf } from './overview';
import { lockRenewedPlan } from './renewal';
import { planWorthOf } from './worth';

export const planRoutes: Route[] = [
  query('GET /plan', {
    access: CUSTOMER,
    run: (bank, { userId }) => planOverviewOf(bank, userId),
  }),
  command('PUT /plan', {
    access: CUSTOMER,
    check: (tx, { userId, body }) => checkPlanChange(tx, userId, body.plan),
    passkey: change => change.prompt,
    run: (tx, _, { customerId, plan }) => setPendingPlan(tx, customerId, plan),
  }),
  command('DELETE /plan/pending', {
    access: CUSTOMER,
    check: (tx, { userId }) => lockRenewedPlan(tx, userId),
    run: (tx, { userId }) => setPendingPlan(tx, userId, null),
  }),
  query('GET /plan/worth', {
    access: CUSTOMER,
    run: (bank, { userId, language }) => planWorthOf(bank, userId, language),
  }),
  command('PUT /options/:code', {
    access: CUSTOMER,
    check: (tx, { userId, params, body }) =>
      checkOption(tx, userId, params.code, body.active),
    passkey: option => option.prompt,
    run: (tx, _, option) => setOption(tx, option),
  }),
];
