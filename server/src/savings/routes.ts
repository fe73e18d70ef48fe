import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { dayOf } from '../time/paris';
import { rateOn } from './interest';
import {
  checkMove,
  closeSavings,
  moveSavings,
  openSavings,
  savingsOf,
  setAutoSaving,
} from './savings';

export const savingsRoutes: Route[] = [
  query('GET /savings/offer', {
    access: CUSTOMER,
    run: bank => ({ rateBps: rateOn(dayOf(bank.now)) }),
  }),
  query('GET /savings', {
    access: CUSTOMER,
    run: (bank, { userId }) => savingsOf(bank, userId),
  }),
  command('POST /savings', {
    access: CUSTOMER,
    run: (tx, { userId }) => openSavings(tx, userId),
  }),
  command('DELETE /savings', {
    access: CUSTOMER,
    run: (tx, { userId }) => closeSavings(tx, userId),
  }),
  command('POST /savings/move', {
    access: CUSTOMER,
    movesMoney: true,
    check: (tx, { userId, body }) => checkMove(tx, userId, body),
    run: (tx, _, move) => moveSavings(tx, move),
  }),
  command('PUT /savings/auto', {
    access: CUSTOMER,
    run: (tx, { userId, body }) => setAutoSaving(tx, userId, body),
  }),
  command('DELETE /savings/auto', {
    access: CUSTOMER,
    run: (tx, { userId }) => setAutoSaving(tx, userId, null),
  }),
];
