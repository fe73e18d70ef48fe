import { wholeList } from '../db/paging';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { refundDebit, refuseDebit, setCreditorRule } from './controls';
import { debitOf, listDebits, listMandates, presentDebit } from './list';

const OWN_DEBIT = { access: CUSTOMER, owns: 'debits' } as const;

export const debitRoutes: Route[] = [
  query('GET /mandates', {
    access: CUSTOMER,
    run: async (bank, { userId }) =>
      wholeList(await listMandates(bank, userId)),
  }),
  command('PATCH /mandates/:id', {
    access: CUSTOMER,
    owns: 'mandates',
    run: (tx, { userId, params, body }) =>
      setCreditorRule(tx, userId, params.id, body),
  }),
  query('GET /debits', {
    access: CUSTOMER,
    run: (bank, call) =>
      listDebits(bank, call.userId, call.query, call.language),
  }),
  query('GET /debits/:id', {
    ...OWN_DEBIT,
    run: async (bank, { params, language }) =>
      presentDebit(await debitOf(bank, params.id), bank.now, language),
  }),
  command('POST /debits/:id/refusal', {
    ...OWN_DEBIT,
    run: async (tx, { userId, params, language }) =>
      presentDebit(await refuseDebit(tx, userId, params.id), tx.now, language),
  }),
  command('POST /debits/:id/refund', {
    ...OWN_DEBIT,
    movesMoney: true,
    run: async (tx, { userId, params, language }) =>
      presentDebit(await refundDebit(tx, userId, params.id), tx.now, language),
  }),
];
