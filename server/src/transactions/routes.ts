import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { correctCategory, transactionDetail } from './detail';
import { searchTransactions } from './search';

export const transactionRoutes: Route[] = [
  query('GET /transactions', {
    access: CUSTOMER,
    run: (bank, call) =>
      searchTransactions(bank, call.userId, call.query, call.language),
  }),
  query('GET /transactions/:id', {
    access: CUSTOMER,
    owns: 'transactions',
    run: (bank, { params, language }) =>
      transactionDetail(bank, params.id, language),
  }),
  command('PATCH /transactions/:id', {
    access: CUSTOMER,
    owns: 'transactions',
    async run(tx, { userId, params, body, language }) {
      await correctCategory(tx, userId, params.id, body);
      return transactionDetail(tx, params.id, language);
    },
  }),
];
